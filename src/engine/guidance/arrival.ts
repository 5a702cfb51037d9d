import type {Wgs84} from '@/engine/geo/coordinate';
import {distanceM} from '@/engine/geo/measure';
import type {CarState} from '@/engine/matching/CarState';

import type {Progress} from './Progress';

export const ARRIVAL_M = 30;
/** A pin marks a building or a car park, so parking at it is looser. */
const PARKED_AT_PIN_M = 50;
const PARKED_S = 5;
/** Standing on the route itself is more likely a red light. */
const PARKED_ON_ROUTE_S = 120;
const ON_THE_LINE_M = 15;
/** An estimate may bring the car to the end only this far, as into an underground car park. */
const GARAGE_M = 200;

/** Near the end both along the route and in a straight line. A fix may overshoot. */
export function reachedEnd(
  car: CarState,
  progress: Progress,
  end: Wgs84,
): boolean {
  if (!car.trusted) {
    return (
      car.estimated &&
      progress.onRoute &&
      progress.remainingM < 1 &&
      progress.unsureM <= GARAGE_M
    );
  }
  const overshootM = progress.remainingM < 1 ? 2 * (car.speedMs ?? 0) : 0;
  return (
    progress.remainingM <= ARRIVAL_M &&
    distanceM(car.position, end) <= ARRIVAL_M + overshootM
  );
}

export function parkedAtPin(
  car: CarState,
  stoodS: number,
  progress: Progress | null,
  pin: Wgs84,
): boolean {
  if (!car.trusted || stoodS < PARKED_S) {
    return false;
  }
  const queueing =
    progress &&
    stoodS < PARKED_ON_ROUTE_S &&
    progress.remainingM > ARRIVAL_M &&
    progress.offM <= Math.max(ON_THE_LINE_M, 2 * (car.accuracyM ?? 0));
  return (
    !queueing &&
    Math.min(distanceM(car.position, pin), distanceM(car.measured, pin)) <=
      PARKED_AT_PIN_M
  );
}
