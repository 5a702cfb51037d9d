import type {Services} from '@/services/Services';

import type {Billing} from './Billing';

export function createBilling(_services: Services): Billing {
  throw new Error('billing is not built yet');
}
