import type {Services} from '@/services/Services';

import type {Network} from './Network';

export function createNetwork(_services: Services): Network {
  throw new Error('network is not built yet');
}
