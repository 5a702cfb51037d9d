import NetInfo from '@react-native-community/netinfo';

import type {Services} from '@/services/Services';

import type {Network} from './Network';

/**
 * Online means connected. Reachability is decided by asking Google, which tells
 * Google of the driver and always fails in mainland China.
 */
export function createNetwork(_services: Services): Network {
  const listeners = new Set<(online: boolean) => void>();
  let online = true;
  NetInfo.configure({reachabilityShouldRun: () => false});
  NetInfo.addEventListener(({isConnected}) => {
    if (online !== (isConnected ?? true)) {
      online = !online;
      [...listeners].forEach(listener => listener(online));
    }
  });
  return {
    isOnline: () => online,
    onChange(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
