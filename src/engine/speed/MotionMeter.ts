import type {Wgs84} from '@/engine/geo/coordinate';
import {bearingDeg, distanceM, travel, wrapDeg} from '@/engine/geo/measure';
import type {Fix} from '@/models/Fix';

import {MAX_ACCELERATION_MS2, MAX_SPEED_MS, accuracyOf} from './FixGate';

/** A parked receiver reports up to this speed, and more as its accuracy worsens. */
const STANDSTILL_MS = 0.5;
const STANDSTILL_MS_PER_ACCURACY_M = 0.04;
/** Below this speed a receiver's course is noise. */
const HEADING_MIN_MS = 1.5;
/** How far back positions are compared when a fix has no speed. */
const WINDOW_MS = 5000;
const SHORTEST_BASELINE_MS = 800;
// How far positions must move, in accuracies: within the window, or from where the car stood.
const KEEPS_MOVING_ACCURACIES = 0.6;
const SETS_OFF_ACCURACIES = 2.2;
const CREEPS_OFF_ACCURACIES = 3;
/** How far each fix pulls the standing place towards itself. */
const REST_PULL = 0.03;

export interface Motion {
  /** Exactly 0 at a standstill. */
  speedMs: number | null;
  /** Null at a standstill. */
  headingDeg: number | null;
  /** Worked out from positions, so it lags and shares their errors. */
  derivedSpeed: boolean;
  derivedHeading: boolean;
}

type Course = Pick<Motion, 'speedMs' | 'headingDeg'>;

const UNKNOWN: Course = {speedMs: null, headingDeg: null};
const STANDING: Course = {speedMs: 0, headingDeg: null};

const speedBetween = (from: Fix, to: Fix): number =>
  (distanceM(from, to) * 1000) / (to.at - from.at);

/** Speed and heading: the receiver's where they are believable, otherwise from positions. */
export class MotionMeter {
  /** Newest first. */
  private recent: Fix[] = [];
  private speedMs: number | null = null;
  /** The middle of the drift, while the car stands. */
  private rest: Wgs84 | null = null;

  reset(): void {
    this.recent = [];
  }

  measure(fix: Fix): Motion {
    this.recent = this.recent.filter(
      (old, index) => fix.at - old.at <= WINDOW_MS * (index ? 1 : 2),
    );
    if (!this.recent.length) {
      this.speedMs = this.rest = null;
    }
    const course = this.courseTo(fix);
    const derivedSpeed = !this.isBelievable(fix, course);
    const rawMs = derivedSpeed ? course.speedMs : fix.speedMs;
    const floorMs =
      STANDSTILL_MS +
      STANDSTILL_MS_PER_ACCURACY_M * Math.min(20, accuracyOf(fix));
    const speedMs = rawMs !== null && rawMs < floorMs ? 0 : rawMs;
    // Android reports an unknown heading as north.
    const derivedHeading =
      fix.headingDeg === null ||
      (fix.headingDeg === 0 &&
        (fix.speedMs === 0 || Math.abs(wrapDeg(course.headingDeg ?? 0)) > 45));
    const headingDeg = derivedHeading
      ? course.headingDeg
      : fix.headingDeg! % 360;
    this.recent.unshift(fix);
    this.speedMs = speedMs;
    const rest = this.rest ?? fix;
    this.rest =
      speedMs === 0
        ? travel(rest, bearingDeg(rest, fix), REST_PULL * distanceM(rest, fix))
        : null;
    return {
      speedMs,
      headingDeg: (speedMs ?? 0) >= HEADING_MIN_MS ? headingDeg : null,
      derivedSpeed,
      derivedHeading,
    };
  }

  private isBelievable({speedMs, at}: Fix, course: Course): boolean {
    const previous = this.recent[0];
    if (speedMs === null || !previous) {
      return speedMs !== null;
    }
    // Android reports an unknown speed as 0, however fast the positions move.
    if (
      speedMs === 0 &&
      course.speedMs !== 0 &&
      this.recent.every(old => !old.speedMs)
    ) {
      return false;
    }
    const reachMs =
      MAX_ACCELERATION_MS2 * Math.max(0.5, (at - previous.at) / 1000);
    return [
      this.speedMs ?? speedMs,
      speedMs ? previous.speedMs : null,
      course.speedMs,
    ].some(
      witness => witness !== null && Math.abs(witness - speedMs) <= reachMs,
    );
  }

  /** Measured over the shortest stretch that is longer than the error of its ends. */
  private courseTo(fix: Fix): Course {
    const earlier = this.recent.filter(
      old => fix.at - old.at >= SHORTEST_BASELINE_MS,
    );
    if (!earlier.length) {
      return UNKNOWN;
    }
    const accuracyM = accuracyOf(fix);
    const stepMs = speedBetween(earlier[0], fix);
    const clear = earlier.find(old => distanceM(old, fix) >= accuracyM);
    const from = clear ?? earlier[earlier.length - 1];
    const speedMs = speedBetween(from, fix);
    const farthestM = Math.max(...earlier.map(old => distanceM(old, fix)));
    const moving = this.rest
      ? stepMs >= speedMs / 2 &&
        (farthestM >= SETS_OFF_ACCURACIES * accuracyM ||
          distanceM(this.rest, fix) >= CREEPS_OFF_ACCURACIES * accuracyM)
      : farthestM >= KEEPS_MOVING_ACCURACIES * accuracyM;
    if (!moving || stepMs < STANDSTILL_MS) {
      const tooEarly =
        this.speedMs === null && stepMs >= STANDSTILL_MS && earlier.length < 3;
      return tooEarly ? UNKNOWN : STANDING;
    }
    // No car changes speed so fast: the position has slipped, unless the step before was alike.
    const priorMs = earlier[1] ? speedBetween(earlier[1], earlier[0]) : null;
    const reachMs = (MAX_ACCELERATION_MS2 / 2) * ((fix.at - from.at) / 1000);
    // Fixes that come seldom have no step before them, and a slip matters less.
    const seldom = fix.at - earlier[0].at >= WINDOW_MS / 2;
    const vouched = [this.speedMs ?? (seldom ? speedMs : null), priorMs].some(
      witness => witness !== null && Math.abs(witness - speedMs) <= reachMs,
    );
    return vouched && speedMs <= MAX_SPEED_MS
      ? {speedMs, headingDeg: bearingDeg(from, fix)}
      : {speedMs: this.speedMs, headingDeg: null};
  }
}
