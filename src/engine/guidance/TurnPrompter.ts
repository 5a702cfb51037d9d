import {clamp} from '@/engine/geo/measure';
import type {CarState} from '@/engine/matching/CarState';
import type {Step} from '@/models/Route';

import type {NextTurn} from './GuidanceView';
import type {Prompt, TurnPrompt} from './Prompt';
import {LEAD_IN_S, type SpeechQueue} from './SpeechQueue';

const TOWN_MS = 12;
const MOTORWAY_MS = 30;
/** Seconds before the turn, in town and on a motorway. */
const EARLY_S = [55, 65] as const;
const NEAR_S = [18, 30] as const;
/** Left for the driver once the last prompt has ended. */
const REACT_S = [2.5, 4] as const;
const NOW_MIN_M = 30;
const NOW_MAX_M = 270;
/** A queue may move off at any moment, so prompts assume at least this speed. */
const MIN_PACE_MS = 8;
/** Between two prompts with a distance for the same turn. */
const REPEAT_GAP_S = 12;
/** "Continue for…" is for stretches longer than this. */
const LONG_STRETCH_M = 2500;
/** The same manoeuvre, derived again from better road data, lies within this. */
const SAME_STEP_M = 30;

const Stage = {none: 0, continue: 1, early: 2, near: 3, now: 4} as const;

interface Told {
  step: Step;
  stage: number;
  /** When a prompt for it last began, and whether one has named the road. */
  at: number;
  named: boolean;
}

const bySpeed = (
  [town, motorway]: readonly [number, number],
  speedMs: number,
): number =>
  town +
  (motorway - town) *
    clamp((speedMs - TOWN_MS) / (MOTORWAY_MS - TOWN_MS), 0, 1);

const kindOf = ({maneuver}: Step): string => maneuver.replace(/^\w+-/, '');

/**
 * Decides, afresh on each fix, whether the next turn is due a prompt. Nothing
 * is queued, so what is said always carries the distance of that moment.
 */
export class TurnPrompter {
  private told: Told | null = null;
  private repeating = false;

  constructor(private readonly speech: SpeechQueue) {}

  /** Forgets what was said, for a new route. */
  reset(): void {
    this.told = null;
  }

  /** Has the current instruction said again, as after a call. */
  repeat(): void {
    this.repeating = true;
  }

  /** Speaks if a prompt is due. Returns the seconds free for other sentences. */
  update(next: NextTurn, alongM: number, car: CarState): number {
    const told = this.toldOf(next.step);
    if (!this.speech.free) {
      return 0;
    }
    const speedMs = car.moving ? (car.speedMs ?? TOWN_MS) : 0;
    const paceMs = Math.max(speedMs, MIN_PACE_MS);
    const toTurnM = next.step.atM - alongM;
    const turn = (distanceM: number | null): TurnPrompt => ({
      kind: 'turn',
      step: next.step,
      distanceM,
      brief: false,
      laneHint: false,
      then: null,
    });
    const say = (stage: number, prompt: Prompt): number => {
      this.speech.say(prompt);
      this.repeating = false;
      told.stage = Math.max(told.stage, stage);
      if (prompt.kind === 'turn') {
        told.at = car.at;
        told.named = true;
      }
      return 0;
    };
    if ((told.stage === Stage.now && !this.repeating) || toTurnM < 0) {
      return Infinity;
    }

    const heardAtM = toTurnM - speedMs * LEAD_IN_S;
    const nearM = paceMs * bySpeed(NEAR_S, paceMs);
    const earlyM = paceMs * bySpeed(EARLY_S, paceMs);
    const last = {
      ...turn(null),
      brief: told.named && car.at - told.at < 4 * REPEAT_GAP_S * 1000,
      then: next.then,
    };
    const arriving = next.step.maneuver === 'arrive';
    const nowM =
      arriving || toTurnM > 2 * nearM
        ? NOW_MIN_M
        : clamp(
            speedMs *
              (this.speech.secondsFor({...last, then: null}) +
                bySpeed(REACT_S, speedMs)),
            NOW_MIN_M,
            NOW_MAX_M,
          );
    if (toTurnM <= nowM) {
      if (arriving) {
        return Infinity;
      }
      // With another street still to pass, "turn left" alone would mean that one.
      const toDecoyM = (next.step.decoyAtM ?? -Infinity) - alongM;
      const ambiguous = toDecoyM > speedMs * LEAD_IN_S + speedMs;
      return say(Stage.now, ambiguous ? {...last, distanceM: heardAtM} : last);
    }

    const quietS = (toTurnM - nowM) / Math.max(speedMs, MIN_PACE_MS / 2);
    const stage =
      toTurnM <= nearM
        ? Stage.near
        : toTurnM <= Math.max(earlyM, told.stage ? 0 : LONG_STRETCH_M)
          ? Stage.early
          : Stage.continue;
    const rested = car.at - told.at >= REPEAT_GAP_S * 1000;
    if (!this.repeating && (stage <= told.stage || !rested)) {
      return quietS;
    }
    if (stage === Stage.continue && !this.repeating) {
      return toTurnM > 1.3 * earlyM
        ? say(stage, {kind: 'continue', distanceM: heardAtM})
        : quietS;
    }
    const nearSoon = toTurnM - nearM < paceMs * REPEAT_GAP_S;
    if (stage === Stage.early && nearSoon && told.stage && !this.repeating) {
      return quietS;
    }
    // The fullest wording that will be over before the last prompt is due.
    const plain = turn(heardAtM);
    const near = stage === Stage.near || nearSoon;
    const wordings = near
      ? [
          {...plain, laneHint: true, then: next.then},
          {...plain, laneHint: true},
          plain,
        ]
      : [plain];
    const prompt = wordings.find(
      wording => this.speech.secondsFor(wording) + 1 <= quietS,
    );
    return prompt
      ? say(
          near ? Stage.near : toTurnM > 1.3 * earlyM ? Stage.continue : stage,
          prompt,
        )
      : quietS;
  }

  private toldOf(step: Step): Told {
    const {told} = this;
    if (told?.step === step) {
      return told;
    }
    const same =
      told &&
      Math.abs(told.step.atM - step.atM) <= SAME_STEP_M &&
      kindOf(told.step) === kindOf(step) &&
      step.atM < told.step.atM + told.step.distanceM;
    this.told = same
      ? {...told, step}
      : {step, stage: Stage.none, at: -Infinity, named: false};
    return this.told;
  }
}
