import {useAtomValue, useStore} from 'jotai';
import {useCallback} from 'react';

import {entitlementAtom} from '@/atoms/entitlement';
import {askAtom} from '@/atoms/prompts';
import {type ProFeature, hasPro} from '@/models/Entitlement';

interface Pro {
  isPro: boolean;
  /** True at once with Pro; otherwise opens the paywall and tells whether it was bought. */
  requirePro: (feature: ProFeature) => Promise<boolean>;
}

export function usePro(): Pro {
  const store = useStore();
  const requirePro = useCallback(
    async (feature: ProFeature) =>
      hasPro(store.get(entitlementAtom), Date.now()) ||
      store.set(askAtom, {kind: 'paywall', feature}),
    [store],
  );
  return {isPro: hasPro(useAtomValue(entitlementAtom), Date.now()), requirePro};
}
