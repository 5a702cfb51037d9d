import {FREE_TIER, entitlementSchema} from '@/models/Entitlement';

import {storedAtom} from './stored';

export const entitlementAtom = storedAtom(
  'entitlement',
  entitlementSchema,
  FREE_TIER,
);
