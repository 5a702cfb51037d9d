import {useEffect, useEffectEvent} from 'react';

import {drivePlanAtom} from '@/atoms/drive';
import {noteRecentAtom} from '@/atoms/places';
import {useServices} from '@/hooks/useServices';

import {parseLink} from './parseLink';
import {useIncoming} from './useIncoming';

/** Mounted once navigation is ready, so that nothing that arrives early is lost. */
export function IncomingHandler(): null {
  const services = useServices();
  const follow = useEffectEvent(useIncoming());
  useEffect(() => {
    const {store, incoming, car} = services;
    const subscriptions = [
      store.sub(drivePlanAtom, () => {
        const plan = store.get(drivePlanAtom);
        if (plan?.kind === 'guided') {
          store.set(noteRecentAtom, plan.destination);
        }
      }),
      incoming.subscribe(item =>
        follow(item.kind === 'link' ? parseLink(item.url) : item),
      ),
      car.onConnect(() => follow({kind: 'hud'})),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [services]);
  return null;
}
