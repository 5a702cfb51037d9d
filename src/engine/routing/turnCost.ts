import {wrapDeg} from '@/engine/geo/measure';
import {ROAD_CLASSES} from '@/engine/roads/cell';

import {degreeOf} from './network';
import type {Search} from './search';
import {TICKS_PER_S, U_TURN_TICKS, turnTicks} from './travelTime';

const TRUNK = ROAD_CLASSES.indexOf('trunk');

/** Beyond the time it takes, how much of a detour a driver prefers to turning round. */
const AT_JUNCTION_TICKS = 90 * TICKS_PER_S;
const MID_ROAD_TICKS = 240 * TICKS_PER_S;
const ON_FAST_ROAD_TICKS = 1800 * TICKS_PER_S;

/** The time lost in going from one arc to the next. */
export function turnTime(
  {network: {graph}, drivingSide}: Search,
  from: number,
  to: number,
): number {
  if (to === (from ^ 1)) {
    return U_TURN_TICKS;
  }
  if (degreeOf(graph, graph.head(from)) < 3) {
    return 0;
  }
  const clockwise = wrapDeg(graph.startBearing(to) - graph.endBearing(from));
  return turnTicks(drivingSide === 'left' ? clockwise : -clockwise);
}

export function turnCost(search: Search, from: number, to: number): number {
  if (to !== (from ^ 1)) {
    return turnTime(search, from, to);
  }
  const {graph, edgeClass} = search.network;
  if (edgeClass[from >> 1] <= TRUNK) {
    return ON_FAST_ROAD_TICKS;
  }
  const isMidRoad = degreeOf(graph, graph.head(from)) === 2;
  return U_TURN_TICKS + (isMidRoad ? MID_ROAD_TICKS : AT_JUNCTION_TICKS);
}
