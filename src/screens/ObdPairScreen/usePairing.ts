import {useAtomValue, useSetAtom} from 'jotai';
import {useEffect, useState} from 'react';

import {
  activeProfileAtom,
  profilesAtom,
  saveProfileAtom,
} from '@/atoms/profiles';
import type {CarProfile} from '@/models/CarProfile';
import type {Adapter} from '@/services/obd/Obd';

import {type AdapterState, useAdapter} from './useAdapter';

export interface Pairing extends AdapterState {
  profile: CarProfile;
  /** The adapter being tried. It joins the profile once the car has answered through it. */
  candidate: Adapter | null;
  choose(adapter: Adapter | null): void;
  change(fields: Partial<CarProfile>): void;
}

export function usePairing(
  profileId: string | undefined,
  isPro: boolean,
): Pairing {
  const active = useAtomValue(activeProfileAtom);
  const profile =
    useAtomValue(profilesAtom).find(({id}) => id === profileId) ?? active;
  const save = useSetAtom(saveProfileAtom);
  const [candidate, choose] = useState<Adapter | null>(null);
  const {status, rpm} = useAdapter(
    isPro ? (candidate?.id ?? profile.obdDeviceId) : null,
  );

  useEffect(() => {
    if (candidate && status === 'connected') {
      save({
        ...profile,
        obdDeviceId: candidate.id,
        obdDeviceName: candidate.name,
      });
      choose(null);
    }
  }, [candidate, status, profile, save]);

  const change = (fields: Partial<CarProfile>): void => {
    save({...profile, ...fields});
  };
  return {profile, candidate, status, rpm, choose, change};
}
