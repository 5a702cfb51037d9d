import type {Wgs84} from '@/engine/geo/coordinate';

/** One location update. What the receiver does not know is null. */
export interface Fix extends Wgs84 {
  /** Epoch milliseconds. */
  at: number;
  speedMs: number | null;
  headingDeg: number | null;
  accuracyM: number | null;
  /** Above sea level. */
  altitudeM: number | null;
}
