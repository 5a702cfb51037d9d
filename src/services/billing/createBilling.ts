import {entitlementAtom} from '@/atoms/entitlement';
import type {Services} from '@/services/Services';

import type {Billing} from './Billing';
import {localBilling} from './localBilling';

export function createBilling({store}: Pick<Services, 'store'>): Billing {
  const billing = localBilling(store);
  billing.onEntitlement(entitlement => store.set(entitlementAtom, entitlement));
  return billing;
}
