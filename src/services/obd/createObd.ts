import type {Services} from '@/services/Services';

import type {Obd} from './Obd';

export function createObd(_services: Services): Obd {
  throw new Error('obd is not built yet');
}
