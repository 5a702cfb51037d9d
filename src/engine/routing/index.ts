import type {Wgs84} from '@/engine/geo/coordinate';
import type {RoadGraph} from '@/engine/graph';
import type {Job} from '@/engine/jobs/job';
import {routeAlongPath} from '@/engine/steps/routeOf';
import type {Route} from '@/models/Route';

import {type PathRequest, type TimedPath, findPaths} from './findPaths';

export {type PathRequest, type TimedPath, findPaths};

export function* describePaths(
  graph: RoadGraph,
  paths: TimedPath[],
): Job<Route[]> {
  const routes: Route[] = [];
  for (const path of paths) {
    routes.push(yield* routeAlongPath(graph, path, path.durationS));
  }
  return routes;
}

/** Up to three routes, best first; none if the two points are not connected. */
export function* findRoutes(
  graph: RoadGraph,
  from: Wgs84,
  to: Wgs84,
  request: PathRequest,
): Job<Route[]> {
  return yield* describePaths(
    graph,
    yield* findPaths(graph, from, to, request),
  );
}
