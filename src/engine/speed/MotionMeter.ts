import {wrapDeg} from '@/engine/geo/measure';
import type {Fix} from '@/models/Fix';

import {type Course, CourseFinder, STANDSTILL_MS} from './CourseFinder';
import {MAX_ACCELERATION_MS2, accuracyOf} from './FixGate';

/** A parked receiver reports more speed as its accuracy worsens. */
const STANDSTILL_MS_PER_ACCURACY_M = 0.04;
/** Below this speed a receiver's course is noise. */
const HEADING_MIN_MS = 1.5;
/** An older fix says nothing of the next. */
const FORGET_AFTER_MS = 10_000;
/** A receiver that gave a speed within this means it when it says 0. */
const ZERO_BELIEVED_FOR_MS = 5000;

export interface Motion {
  /** Exactly 0 at a standstill. */
  speedMs: number | null;
  /** Null at a standstill. */
  headingDeg: number | null;
  /** Worked out from positions, so it lags and shares their errors. */
  derivedSpeed: boolean;
  derivedHeading: boolean;
  /** How far a derived speed may be off. 0 for the receiver's own. */
  doubtMs: number;
}

/** Speed and heading: the receiver's where they are believable, otherwise from positions. */
export class MotionMeter {
  private readonly finder = new CourseFinder();
  private previous: {fix: Fix; speedMs: number | null} | null = null;
  private reportedSpeedAt = -Infinity;

  reset(): void {
    this.finder.reset();
    this.previous = null;
    this.reportedSpeedAt = -Infinity;
  }

  measure(fix: Fix): Motion {
    const course = this.finder.courseTo(fix);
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
    this.previous = {fix, speedMs};
    this.reportedSpeedAt = fix.speedMs ? fix.at : this.reportedSpeedAt;
    this.finder.settle(fix, speedMs === 0);
    return {
      speedMs,
      headingDeg: (speedMs ?? 0) >= HEADING_MIN_MS ? headingDeg : null,
      derivedSpeed,
      derivedHeading,
      doubtMs: derivedSpeed ? this.finder.noiseMs : 0,
    };
  }

  private isBelievable({speedMs, at}: Fix, course: Course): boolean {
    const {previous} = this;
    if (
      speedMs === null ||
      !previous ||
      at - previous.fix.at > FORGET_AFTER_MS
    ) {
      return speedMs !== null;
    }
    // Android reports an unknown speed as 0, however fast the positions move.
    if (
      speedMs === 0 &&
      course.speedMs !== 0 &&
      !previous.fix.speedMs &&
      at - this.reportedSpeedAt > ZERO_BELIEVED_FOR_MS
    ) {
      return false;
    }
    const reachMs =
      MAX_ACCELERATION_MS2 * Math.max(0.5, (at - previous.fix.at) / 1000);
    return [
      previous.speedMs ?? speedMs,
      speedMs ? previous.fix.speedMs : null,
      course.speedMs,
    ].some(
      witness => witness !== null && Math.abs(witness - speedMs) <= reachMs,
    );
  }
}
