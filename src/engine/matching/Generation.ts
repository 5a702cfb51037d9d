import type {Road} from './Road';
import type {RouteHint} from './RouteHint';
import type {Evidence} from './evidence';
import {sharesOf} from './exits';
import {type Guess, absorb, onSegment} from './guess';
import type {Neighbourhood} from './neighbourhood';

const TRAIL_ROADS = 4;
const REACH_SIGMAS = 3;
const REACH_MARGIN_M = 2;
/** A branch this much less likely than the guess it grew from is not followed. */
const LEAST_BRANCH = 1e-5;
const LEAST_WEIGHT = 1e-12;
/** Bounds the work for one fix, however tangled the junction. */
const MOST_SEGMENTS = 250;
const SAME_PLACE_M = 25;
/** Each second on a road that cars may not use counts against a guess. */
const ILLEGAL_FIT = 0.5;

type Place = Pick<Guess, 'road' | 'alongM' | 'trail'>;

/** The guesses that one fix gives rise to. Those that meet on a road become one. */
export class Generation {
  readonly guesses: Guess[] = [];
  private segmentsLeft = MOST_SEGMENTS;
  private readonly shares = new Map<Road, number[]>();

  constructor(
    private readonly roads: Neighbourhood,
    private readonly evidence: Evidence,
    private readonly hint: RouteHint | null,
  ) {}

  /** Tries an advanced guess on every segment that it may have reached, or not yet left. */
  spread(guess: Guess): void {
    const reachM = REACH_SIGMAS * Math.sqrt(guess.ss) + REACH_MARGIN_M;
    this.forward(guess, guess, guess.weight, reachM);
    let {alongM, trail}: Place = guess;
    while (alongM < reachM && trail.length) {
      const road = trail[0];
      alongM += road.lengthM;
      trail = trail.slice(1);
      this.tryRoad(guess, {road, alongM, trail}, guess.weight, reachM);
    }
  }

  /** Tries a fresh guess on its own road alone, since its neighbours get their own. */
  plant(guess: Guess): void {
    this.tryRoad(guess, guess, guess.weight, Math.sqrt(guess.ss));
  }

  private forward(
    guess: Guess,
    place: Place,
    weight: number,
    reachM: number,
  ): void {
    const {road, alongM} = place;
    this.tryRoad(guess, place, weight, reachM);
    if (alongM + reachM <= road.lengthM || this.segmentsLeft <= 0) {
      return;
    }
    const exits = this.roads.exitsOf(road);
    const shares =
      this.shares.get(road) ??
      sharesOf(exits, this.evidence.speedMs, this.hint);
    this.shares.set(road, shares);
    const trail = [road, ...place.trail.slice(0, TRAIL_ROADS - 1)];
    for (let index = 0; index < exits.length; index++) {
      const branch = weight * shares[index];
      if (branch > Math.max(LEAST_WEIGHT, guess.weight * LEAST_BRANCH)) {
        const onward = {
          road: exits[index].road,
          alongM: alongM - road.lengthM,
          trail,
        };
        this.forward(guess, onward, branch, reachM);
      }
    }
  }

  private tryRoad(
    guess: Guess,
    place: Place,
    weight: number,
    reachM: number,
  ): void {
    const {evidence} = this;
    const {road, alongM} = place;
    const {segments} = road;
    if (alongM - reachM > road.lengthM) {
      this.segmentsLeft--;
      return;
    }
    const lawful = road.drivable ? weight : weight * ILLEGAL_FIT;
    for (
      let index = road.indexAt(alongM - reachM);
      index < segments.length &&
      segments[index].fromM < alongM + reachM &&
      this.segmentsLeft-- > 0;
      index++
    ) {
      const segment = segments[index];
      const next = onSegment(
        guess,
        place,
        segment,
        lawful * evidence.headingFit(segment.headingDeg),
        evidence,
      );
      if (next) {
        next.weight *= evidence.offsetFit(next);
        this.add(next);
      }
    }
  }

  private add(next: Guess): void {
    if (!(next.weight > 0)) {
      return;
    }
    const {guesses} = this;
    for (let index = 0; index < guesses.length; index++) {
      const guess = guesses[index];
      if (
        guess.road === next.road &&
        Math.abs(guess.alongM - next.alongM) < SAME_PLACE_M
      ) {
        absorb(guess, next);
        return;
      }
    }
    guesses.push(next);
  }
}
