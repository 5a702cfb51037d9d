import {useMutation, useQuery} from '@tanstack/react-query';

import {useServices} from '@/hooks/useServices';
import type {Plan} from '@/models/Entitlement';
import type {Product} from '@/services/billing/Billing';

interface Purchase {
  products: Product[];
  busy: boolean;
  /** Why the driver is still on free, unless they cancelled. */
  problem: 'failed' | 'nothing' | 'noProducts' | null;
  buy: (plan: Plan) => void;
  restore: () => void;
  reload: () => void;
}

export function usePurchase(onUnlocked: () => void): Purchase {
  const {billing} = useServices();
  const products = useQuery({
    queryKey: ['products'],
    queryFn: () => billing.products(),
  });
  const order = useMutation({
    mutationFn: async (what: Plan | 'restore') =>
      what === 'restore' ? billing.restore() : billing.purchase(what),
    onSuccess: outcome => {
      if (outcome === 'purchased' || outcome === 'restored') {
        onUnlocked();
      }
    },
  });
  const outcome = order.isError ? 'failed' : order.data;
  const refusal =
    outcome === 'failed' || outcome === 'nothing' ? outcome : null;
  return {
    products: products.data ?? [],
    busy: order.isPending || products.isPending,
    problem: products.isError ? 'noProducts' : refusal,
    buy: order.mutate,
    restore: () => order.mutate('restore'),
    reload: () => products.refetch(),
  };
}
