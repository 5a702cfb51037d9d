import {useMutation} from '@tanstack/react-query';
import {useAtom} from 'jotai';

import {settingsAtom} from '@/atoms/settings';
import {useServices} from '@/hooks/useServices';
import type {CarDevice} from '@/services/car/CarLink';

interface CarChoice {
  chosen: CarDevice | null;
  listing: boolean;
  devices: CarDevice[];
  problem: 'noBluetooth' | 'nonePaired' | 'noNotifications' | null;
  /** Asks for Bluetooth if need be. */
  list(): void;
  choose(device: CarDevice): void;
  forget(): void;
}

export function useCarChoice(): CarChoice {
  const {car} = useServices();
  const [{carDevice}, changeSettings] = useAtom(settingsAtom);
  const paired = useMutation({mutationFn: () => car.pairedDevices()});
  const notifying = useMutation({mutationFn: () => car.allowNotifications()});

  function problem(): CarChoice['problem'] {
    if (paired.isError || paired.data === null) {
      return 'noBluetooth';
    }
    if (paired.data?.length === 0) {
      return 'nonePaired';
    }
    return carDevice && notifying.data === false ? 'noNotifications' : null;
  }

  return {
    chosen: carDevice,
    listing: paired.isPending,
    devices: paired.data ?? [],
    problem: problem(),
    list: () => paired.mutate(),
    choose(device) {
      changeSettings({carDevice: device});
      paired.reset();
      notifying.mutate();
    },
    forget: () => changeSettings({carDevice: null}),
  };
}
