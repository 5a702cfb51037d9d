import {isSameLimit} from '@/engine/limits/limitValue';
import type {SpeedLimit} from '@/models/SpeedLimit';

import type {Spot} from './Road';
import type {RoadMatcher} from './RoadMatcher';
import type {Guess} from './guess';

/** The share of the weight that must agree before a limit is shown. */
const LIMIT_AGREEMENT = 0.85;
/** Guesses this near each other along one path differ only on when a junction is passed. */
const SAME_PATH_M = 12;
const NEGLIGIBLE = 0.002;

/** Whether `ahead` came by the road of `behind`, moments ago. */
function justPassed(ahead: Guess, behind: Guess): boolean {
  let gapM = ahead.alongM;
  for (const road of ahead.trail) {
    if (road === behind.road) {
      return (
        gapM + road.lengthM - behind.alongM <=
        SAME_PATH_M + Math.sqrt(ahead.ss) + Math.sqrt(behind.ss)
      );
    }
    gapM += road.lengthM;
  }
  return false;
}

const support = (
  guesses: Guess[],
  chosen: Guess,
  agrees: (other: Guess) => boolean,
): number =>
  guesses.reduce(
    (sum, other) =>
      agrees(other) || justPassed(other, chosen) || justPassed(chosen, other)
        ? sum + other.weight
        : sum,
    0,
  );

/** The guess whose way most of the weight is on or next to. Null when the car is off the map. */
export function likeliest({guesses, offRoad}: RoadMatcher): Guess | null {
  const serious = guesses.filter(({weight}) => weight > NEGLIGIBLE);
  let best: Guess | null = null;
  let most = 0;
  for (const guess of offRoad > 0.5 ? [] : serious.slice(0, 6)) {
    const score =
      support(serious, guess, ({road}) => road.wayId === guess.road.wayId) +
      0.5 * guess.weight;
    if (score > most) {
      [best, most] = [guess, score];
    }
  }
  return best;
}

/** The chosen road's limit, unless the roads that it could be confused with have another. */
export function agreedLimit(
  {guesses, roads}: RoadMatcher,
  chosen: Guess,
  at: number,
): SpeedLimit | null {
  const limitAt = ({road}: Spot): SpeedLimit | null => roads.limitOn(road, at);
  const limit = limitAt(chosen);
  const serious = guesses.filter(({weight}) => weight > NEGLIGIBLE);
  return limit &&
    support(serious, chosen, other => isSameLimit(limitAt(other), limit)) >=
      LIMIT_AGREEMENT
    ? limit
    : null;
}
