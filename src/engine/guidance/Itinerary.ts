import type {CarState} from '@/engine/matching/CarState';
import {isFollowedClosely} from '@/engine/steps/maneuver';
import type {Route} from '@/models/Route';

import type {NextTurn} from './GuidanceView';
import type {Progress} from './Progress';

/** A turn is done this far beyond it, moving along the new road. */
const PASSED_M = 10;
const ALIGNED_DEG = 45;
/** Or this far beyond it, whatever the heading. */
const LONG_PASSED_M = 40;
/** Lanes show from this far before a turn, and before a motorway's exit or fork. */
const LANES_M = 300;
const FAST_LANES_M = 1000;

/** Which of a route's steps is next. The voice, arrow and countdown all read this. */
export class Itinerary {
  /** Steps that begin at or before this are done. */
  private doneM = -Infinity;
  private index = 0;

  constructor(public route: Route) {}

  /** Takes the same route with its steps derived again. */
  revise(route: Route): void {
    this.route = route;
    this.index = Math.max(
      0,
      route.steps.findIndex(step => step.atM > this.doneM + 1),
    );
  }

  update(progress: Progress, car: CarState): NextTurn | null {
    const {steps} = this.route;
    const {alongM} = progress;
    while (
      this.index > 0 &&
      steps[this.index - 1].atM > alongM + LONG_PASSED_M &&
      steps[this.index - 1].maneuver !== 'depart'
    ) {
      this.doneM = steps[--this.index].atM - 2;
    }
    const underWay =
      car.moving && (!car.trusted || progress.headingOffDeg <= ALIGNED_DEG);
    for (; this.index < steps.length - 1; this.index++) {
      const {maneuver, atM, endM} = steps[this.index];
      const roomM = (steps[this.index + 1].atM - endM) / 2;
      const passedM = underWay ? Math.min(PASSED_M, roomM) : LONG_PASSED_M;
      if (maneuver !== 'depart' && alongM < endM + passedM) {
        break;
      }
      this.doneM = maneuver === 'depart' ? -Infinity : atM;
    }
    const step = steps[this.index];
    if (!step) {
      return null;
    }
    const following = steps[this.index + 1];
    const inside = step.maneuver === 'roundabout' && alongM > step.atM;
    const distanceM = Math.max(0, (inside ? step.endM : step.atM) - alongM);
    const lanesM = /^(exit|keep)/.test(step.maneuver) ? FAST_LANES_M : LANES_M;
    return {
      step,
      distanceM,
      lanes: !inside && distanceM <= lanesM ? step.lanes : null,
      then: following && isFollowedClosely(step, following) ? following : null,
    };
  }
}
