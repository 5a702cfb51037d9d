import {wgs84} from '@/engine/geo/coordinate';
import {distanceM} from '@/engine/geo/measure';
import type {Fix} from '@/models/Fix';

import {geoidHeightM} from './geoid';
import {type Reading, toFix} from './toFix';

/** Faster than a standing receiver's position wanders. */
const SURELY_MOVING_MS = 4;
const COMPARABLE_WITHIN_MS = 5000;
/** A fix that seems to have taken longer than this to arrive means that a clock was set. */
const LONGEST_DELIVERY_MS = 3000;

/**
 * Reads one watch's positions. Android gives 0 for whatever it does not know,
 * the height above the ellipsoid, and the satellites' time instead of the phone's.
 */
export function androidFixes(): (reading: Reading, timestamp: number) => Fix {
  let previous: Fix | null = null;
  let clockOffsetMs: number | null = null;

  function onPhoneClock(timestamp: number): number {
    const offset = Date.now() - timestamp;
    if (
      clockOffsetMs === null ||
      offset < clockOffsetMs ||
      offset - clockOffsetMs > LONGEST_DELIVERY_MS
    ) {
      clockOffsetMs = offset;
    }
    return timestamp + clockOffsetMs;
  }

  function isMoving({latitude, longitude}: Reading, at: number): boolean {
    if (!previous || at - previous.at > COMPARABLE_WITHIN_MS) {
      return false;
    }
    const seconds = Math.max(1, (at - previous.at) / 1000);
    const metres = distanceM(previous, wgs84(latitude, longitude));
    return metres / seconds > SURELY_MOVING_MS;
  }

  return (reading, timestamp) => {
    const {latitude, longitude, accuracy, speed, heading, altitude} = reading;
    const at = onPhoneClock(timestamp);
    previous = toFix(
      {
        latitude,
        longitude,
        accuracy: accuracy || null,
        speed: speed === 0 && isMoving(reading, at) ? null : speed,
        heading: heading || null,
        altitude: altitude
          ? altitude - geoidHeightM(latitude, longitude)
          : null,
      },
      at,
    );
    return previous;
  };
}
