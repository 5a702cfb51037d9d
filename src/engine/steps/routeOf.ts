import type {LatLon} from '@/engine/geo/coordinate';
import type {RoadGraph} from '@/engine/graph';
import type {Job} from '@/engine/jobs/job';
import type {Route} from '@/models/Route';

import {RouteLine} from './RouteLine';
import {type Draft, linkSteps, stepOf} from './draft';
import {turnsOfShape} from './turnsOfShape';

/** For a line that comes without a duration. */
const ASSUMED_MS = 12;

export interface ArcPath {
  arcs: ArrayLike<number>;
  /** Metres into the first arc, and into the last. */
  startM: number;
  endM: number;
}

/** The route along a bare WGS-84 line, with what the roads under it add. */
export function* routeAlongLine(
  polyline: readonly LatLon[],
  _graph: RoadGraph | null,
  durationS?: number,
): Job<Route> {
  const line = new RouteLine(polyline);
  const drafts: Draft[] = [
    {maneuver: 'depart', atM: 0, turnDeg: 0},
    ...(yield* turnsOfShape(line, 0, line.lengthM)),
    {maneuver: 'arrive', atM: line.lengthM, turnDeg: 0},
  ];
  return {
    id: `${polyline.length}-${line.lengthM.toFixed(2)}`,
    distanceM: line.lengthM,
    durationS: durationS ?? line.lengthM / ASSUMED_MS,
    polyline: [...polyline],
    steps: linkSteps(drafts.map(draft => stepOf(draft, line))),
    hasTolls: false,
    hasHighways: false,
    via: null,
  };
}

export function* routeAlongPath(
  graph: RoadGraph,
  {arcs, startM, endM}: ArcPath,
  durationS: number,
): Job<Route> {
  const polyline: LatLon[] = [];
  for (let i = 0; i < arcs.length; i++) {
    const shape = new RouteLine(graph.shape(arcs[i]));
    const points = shape.slice(
      i ? 0 : startM,
      i === arcs.length - 1 ? endM : Infinity,
    );
    polyline.push(...points.slice(i ? 1 : 0));
  }
  const route = yield* routeAlongLine(polyline, graph, durationS);
  return {...route, hasTolls: Array.from(arcs).some(arc => graph.isToll(arc))};
}
