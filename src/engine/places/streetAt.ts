import type {Wgs84} from '@/engine/geo/coordinate';
import {buildGraph, nearestEdges} from '@/engine/graph';
import type {Job} from '@/engine/jobs/job';
import type {RoadCell} from '@/engine/roads/cell';
import {namesOf} from '@/engine/steps/names';
import type {Names} from '@/models/Route';

/** As far as a driveway or a car park runs from its street. */
export const STREET_WITHIN_M = 80;

/** The nearest street that has a name. */
export function* streetAt(cells: RoadCell[], at: Wgs84): Job<Names | null> {
  const graph = yield* buildGraph(cells);
  return (
    nearestEdges(graph, at, STREET_WITHIN_M)
      .map(({arc}) => namesOf(graph.tags(arc)))
      .find(Boolean) ?? null
  );
}
