import type {TFunction} from 'i18next';

import {drivePlanAtom} from '@/atoms/drive';
import {entitlementAtom} from '@/atoms/entitlement';
import {settingsAtom} from '@/atoms/settings';
import type {Share, SharedShortLink} from '@/engine/shares/Share';
import {parseShare} from '@/engine/shares/parseShare';
import {hasPro} from '@/models/Entitlement';
import type {Destination} from '@/models/Place';
import {failureOf} from '@/services/ServiceError';
import type {Store} from '@/services/Services';

export const readShare = (store: Store, text: string): Share =>
  parseShare(text, store.get(settingsAtom).appleMainlandDatum);

/** With Pro, an open HUD needs no Route Preview. */
export const hudTakesShares = (store: Store): boolean =>
  store.get(drivePlanAtom) !== null &&
  hasPro(store.get(entitlementAtom), Date.now());

/** A bare position. Its coordinates stand in for an address, so that two can be told apart. */
export const pinnedDestination = (
  t: TFunction<'places'>,
  {lat, lon, name}: {lat: number; lon: number; name?: string},
): Destination => ({
  label: name ?? t('pin'),
  address: name ? '' : `${lat.toFixed(5)}, ${lon.toFixed(5)}`,
  lat,
  lon,
});

export const linkFailureText = (
  t: TFunction<'places'>,
  error: Error,
  {host}: SharedShortLink,
): string =>
  failureOf(error) === 'offline'
    ? t('share.offline')
    : t('share.noAnswer', {host});
