import type {DrivePlan} from '@/atoms/drive';

/** The running drive. Screens start it through `useStartDrive` and read it from `atoms/drive`. */
export interface Drive {
  start(plan: DrivePlan): void;
  /** Drops the destination and drives on. */
  endGuidance(): void;
  endTrip(): void;
  /** Ends guidance and the trip, and releases the device. */
  stop(): void;
}
