import type {Settings} from '@/models/Settings';
import type {Unsubscribe} from '@/services/Unsubscribe';

export type CarDevice = NonNullable<Settings['carDevice']>;

export interface CarLink {
  /** Android's paired Bluetooth devices, or null if the permission is refused. */
  pairedDevices(): Promise<CarDevice[] | null>;
  /** Asks Android to let the tap-to-start notification show. */
  allowNotifications(): Promise<boolean>;
  /** The car connects while the app is in front. Follows the auto-start setting. */
  onConnect(listener: () => void): Unsubscribe;
}
