import type {Services} from '@/services/Services';

import type {Incoming} from './Incoming';

export function createIncoming(_services: Services): Incoming {
  throw new Error('incoming is not built yet');
}
