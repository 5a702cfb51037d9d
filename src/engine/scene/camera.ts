import type {Wgs84} from '@/engine/geo/coordinate';
import {clamp, distanceM, travel, wrapDeg} from '@/engine/geo/measure';
import type {CarState} from '@/engine/matching/CarState';

/** A glide lasts as long as the wait for the next fix. */
export const GLIDE_MS = 1000;
const NEAREST_RANGE_M = 150;
const FARTHEST_RANGE_M = 420;
const RANGE_PER_SPEED_S = 8;
/** Further than this the camera cuts instead of gliding. */
const CUT_M = 200;

/** The camera looks at `target` from `rangeM` behind and above it. */
export interface Shot {
  target: Wgs84;
  headingDeg: number;
  rangeM: number;
}

/** Where the camera should be when the next fix is due: wider with speed, closer for a turn. */
export function nextShot(car: CarState, nextTurnM: number | null): Shot {
  const speedMs = car.moving ? (car.speedMs ?? 0) : 0;
  const headingDeg = car.headingDeg ?? 0;
  const forSpeed = NEAREST_RANGE_M + speedMs * RANGE_PER_SPEED_S;
  const forTurn = NEAREST_RANGE_M * 0.8 + (nextTurnM ?? Infinity) / 2;
  return {
    target: travel(car.position, headingDeg, (speedMs * GLIDE_MS) / 1000),
    headingDeg,
    rangeM: Math.min(forSpeed, forTurn, FARTHEST_RANGE_M),
  };
}

export function shotBetween(from: Shot, to: Shot, progress: number): Shot {
  if (progress >= 1 || distanceM(from.target, to.target) > CUT_M) {
    return to;
  }
  const share = clamp(progress, 0, 1);
  return {
    target: {
      datum: 'wgs84',
      lat: from.target.lat + (to.target.lat - from.target.lat) * share,
      lon: from.target.lon + wrapDeg(to.target.lon - from.target.lon) * share,
    },
    headingDeg:
      from.headingDeg + wrapDeg(to.headingDeg - from.headingDeg) * share,
    rangeM: from.rangeM + (to.rangeM - from.rangeM) * share,
  };
}
