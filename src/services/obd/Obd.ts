import type {ObdSample} from '@/models/ObdSample';
import type {Unsubscribe} from '@/services/Unsubscribe';

export interface Obd {
  /** Connects, and reconnects by itself. Null says that no reading is fresh. */
  watch(
    deviceId: string,
    listener: (sample: ObdSample | null) => void,
  ): Unsubscribe;
  /** Call once a second from a clock that runs in the background, where Android pauses timers. */
  tick(): void;
}
