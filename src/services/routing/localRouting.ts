import type {Route} from '@/models/Route';

import type {RoutingService} from './RoutingService';

/** Answers every question with one canned route: for tests and the demo. */
export const localRouting = (route: Route): RoutingService => ({
  routes: async () => [route],
});
