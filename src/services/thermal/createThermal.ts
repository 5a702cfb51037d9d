import type {Services} from '@/services/Services';

import type {Thermal} from './Thermal';

export function createThermal(_services: Services): Thermal {
  throw new Error('thermal is not built yet');
}
