import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import type {Destination, Place} from '@/models/Place';

/** A place as it is shown and driven to: Home and Work go by those words, in the app's language. */
export function usePlaceNames(): (place: Place) => Destination {
  const {t} = useTranslation('places');
  return useMemo(
    () =>
      ({kind, label, address, lat, lon}) =>
        kind === 'favorite'
          ? {label, address, lat, lon}
          : {
              label: t(`kind.${kind}`),
              address: address.includes(label)
                ? address
                : [label, address].filter(Boolean).join(' · '),
              lat,
              lon,
            },
    [t],
  );
}
