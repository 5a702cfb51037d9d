import {type LatLon, type Wgs84, wgs84} from '@/engine/geo/coordinate';
import {bearingDeg, distanceM, travel, wrapDeg} from '@/engine/geo/measure';
import {KMH_PER_MS} from '@/engine/geo/units';
import type {Fix} from '@/models/Fix';

import {seededRandom} from './random';

export interface Journey {
  /** In WGS-84. */
  line: readonly LatLon[];
  /** The speed the driver aims for. The car slows for corners by itself. */
  kmh: number | ((alongM: number) => number);
  /** Starts and ends at a standstill. Otherwise the car is at speed throughout. */
  fromRest?: boolean;
  stops?: {atM: number; seconds: number}[];
  /** Stretches without fixes. */
  gaps?: [fromM: number, toM: number][];
  /** The standard deviation of the position's drift: 4 under open sky, 12 among towers. */
  driftM?: number;
  seed?: number;
  /** Epoch milliseconds of the first fix. */
  startAt?: number;
}

export interface Moment {
  at: number;
  alongM: number;
  speedMs: number;
  position: Wgs84;
}

export interface SimulatedDrive {
  /** One a second, but for the gaps. */
  fixes: Fix[];
  /** One a second, gaps included. */
  truth: Moment[];
}

export const DEFAULT_START_AT = Date.UTC(2026, 5, 3, 12);
const STEPS_A_SECOND = 10;
const ACCELERATION_MS2 = 2;
const SLOWEST_CORNER_MS = 3;
/** How much of the position's error is left a second later. */
const DRIFT_KEPT = 0.95;

interface Leg {
  from: Wgs84;
  startM: number;
  endM: number;
  headingDeg: number;
}

/** A point that the car passes no faster than `speedMs`, and where it waits. */
interface Brake {
  atM: number;
  speedMs: number;
  seconds: number;
}

function legsOf(line: readonly LatLon[]): Leg[] {
  const points = line.map(([lat, lon]) => wgs84(lat, lon));
  let endM = 0;
  return points
    .slice(1)
    .map((to, index) => {
      const [from, startM] = [points[index], endM];
      endM += distanceM(from, to);
      return {from, startM, endM, headingDeg: bearingDeg(from, to)};
    })
    .filter(leg => leg.endM > leg.startM);
}

function brakesOf({stops = [], fromRest}: Journey, legs: Leg[]): Brake[] {
  const corners = legs.slice(1).map((leg, index) => {
    const turnDeg = Math.abs(wrapDeg(leg.headingDeg - legs[index].headingDeg));
    const speedMs = Math.max(SLOWEST_CORNER_MS, 450 / turnDeg);
    return {atM: leg.startM, speedMs, seconds: 0};
  });
  const end = fromRest ? [{atM: legs[legs.length - 1].endM, seconds: 3}] : [];
  return [
    ...corners,
    ...[...stops, ...end].map(stop => ({...stop, speedMs: 0})),
  ].sort((a, b) => a.atM - b.atM);
}

function* drive(
  plan: Journey,
  legs: Leg[],
): Generator<[alongM: number, speedMs: number]> {
  const {kmh} = plan;
  const aimMs = (alongM: number): number =>
    (typeof kmh === 'number' ? kmh : kmh(alongM)) / KMH_PER_MS;
  const brakes = brakesOf(plan, legs);
  const changeMs = ACCELERATION_MS2 / STEPS_A_SECOND;
  let [alongM, speedMs, next] = [0, plan.fromRest ? 0 : aimMs(0), 0];
  while (alongM < legs[legs.length - 1].endM) {
    yield [alongM, speedMs];
    const sightM = alongM + speedMs ** 2 / ACCELERATION_MS2 + 10;
    speedMs = Math.max(
      speedMs - changeMs,
      Math.min(speedMs + changeMs, aimMs(alongM)),
    );
    for (let index = next; brakes[index]?.atM < sightM; index++) {
      const roomM = Math.max(0, brakes[index].atM - alongM);
      speedMs = Math.min(
        speedMs,
        Math.sqrt(brakes[index].speedMs ** 2 + 2 * ACCELERATION_MS2 * roomM),
      );
    }
    alongM += speedMs / STEPS_A_SECOND;
    for (; brakes[next]?.atM <= alongM; next++) {
      const {atM, seconds} = brakes[next];
      for (let step = 0; step < seconds * STEPS_A_SECOND; step++) {
        [alongM, speedMs] = [atM, 0];
        yield [alongM, speedMs];
      }
    }
  }
}

/** Drives along a line, and reports it as a phone's receiver would. */
export function simulateDrive(plan: Journey): SimulatedDrive {
  const {gaps = [], driftM = 0, seed = 1, startAt = DEFAULT_START_AT} = plan;
  const {normal} = seededRandom(seed);
  const legs = legsOf(plan.line);
  const fixes: Fix[] = [];
  const truth: Moment[] = [];
  const freshM = driftM * Math.sqrt(1 - DRIFT_KEPT ** 2);
  let [eastM, northM] = [driftM * normal(), driftM * normal()];
  let [step, leg] = [0, 0];
  for (const [alongM, speedMs] of drive(plan, legs)) {
    if (step++ % STEPS_A_SECOND) {
      continue;
    }
    while (alongM > legs[leg].endM) {
      leg++;
    }
    const {from, startM, headingDeg} = legs[leg];
    const position = travel(from, headingDeg, alongM - startM);
    const at = startAt + truth.length * 1000;
    truth.push({at, alongM, speedMs, position});
    eastM = DRIFT_KEPT * eastM + freshM * normal();
    northM = DRIFT_KEPT * northM + freshM * normal();
    if (gaps.some(([fromM, toM]) => alongM > fromM && alongM < toM)) {
      continue;
    }
    const headingErrorDeg = normal() * driftM * (0.3 + 3 / (speedMs + 1));
    fixes.push({
      ...travel(travel(position, 90, eastM), 0, northM),
      at,
      speedMs: Math.abs(speedMs + (normal() * driftM) / 30),
      headingDeg:
        speedMs > 0 ? (headingDeg + headingErrorDeg + 720) % 360 : null,
      accuracyM: Math.max(3, 1.5 * driftM),
      altitudeM: null,
    });
  }
  return {fixes, truth};
}
