import type {Services} from '@/services/Services';

import type {CarLink} from './CarLink';

/** A page is never told about a car. */
export function createCarLink(_services: Services): CarLink {
  return {
    pairedDevices: async () => [],
    allowNotifications: async () => false,
    onConnect: () => () => undefined,
  };
}
