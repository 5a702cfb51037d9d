import type {Services} from '@/services/Services';

import type {RoutingService} from './RoutingService';

export function createRouting(_services: Services): RoutingService {
  throw new Error('routing is not built yet');
}
