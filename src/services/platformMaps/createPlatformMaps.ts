import type {Services} from '@/services/Services';

import type {PlatformMaps} from './PlatformMaps';

export function createPlatformMaps(_services: Services): PlatformMaps {
  throw new Error('platformMaps is not built yet');
}
