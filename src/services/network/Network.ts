import type {Unsubscribe} from '@/services/Unsubscribe';

export interface Network {
  isOnline(): boolean;
  onChange(listener: (online: boolean) => void): Unsubscribe;
}
