import {clamp} from '@/engine/geo/measure';

/** Timings are given for a town's speed and a motorway's, and vary evenly between. */
export const TOWN_MS = 12;
const MOTORWAY_MS = 30;
/** Seconds before the turn. */
const EARLY_S = [55, 65] as const;
const NEAR_S = [18, 30] as const;
/** Left for the driver once the last prompt has ended. */
const REACT_S = [2.5, 4] as const;
const NOW_MIN_M = 30;
const NOW_MAX_M = 270;
/** A queue may move off at any moment, so the earlier prompts assume at least this speed. */
const MIN_PACE_MS = 8;

const bySpeed = (
  [town, motorway]: readonly [number, number],
  speedMs: number,
): number =>
  town +
  (motorway - town) *
    clamp((speedMs - TOWN_MS) / (MOTORWAY_MS - TOWN_MS), 0, 1);

export const paceOf = (speedMs: number): number =>
  Math.max(speedMs, MIN_PACE_MS);

/** The distances before a turn at which its three prompts fall due. */
export const earlyM = (speedMs: number): number =>
  paceOf(speedMs) * bySpeed(EARLY_S, speedMs);

export const nearM = (speedMs: number): number =>
  paceOf(speedMs) * bySpeed(NEAR_S, speedMs);

export const nowM = (speedMs: number, sentenceS: number): number =>
  clamp(
    speedMs * (sentenceS + bySpeed(REACT_S, speedMs)),
    NOW_MIN_M,
    NOW_MAX_M,
  );
