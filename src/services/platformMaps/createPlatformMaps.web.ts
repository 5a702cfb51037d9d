import type {Services} from '@/services/Services';

import type {PlatformMaps} from './PlatformMaps';

export const createPlatformMaps = (_services: Services): PlatformMaps | null =>
  null;
