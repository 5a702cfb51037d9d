import type {LatLon, Wgs84} from '@/engine/geo/coordinate';
import {
  METRES_PER_DEGREE,
  RADIANS,
  bearingOf,
  clamp,
  wrapDeg,
} from '@/engine/geo/measure';
import type {CarState} from '@/engine/matching/CarState';
import {RouteLine} from '@/engine/steps/RouteLine';

export const OFF_ROUTE_M = 50;
/** Heading this far from the line's is driving against it. */
const AGAINST_DEG = 120;
/** Below this speed a heading says little. */
const HEADING_MIN_MS = 2;
const LOOK_BEHIND_M = 60;
const LOOK_AHEAD_M = 60;
/** No fix searches more of the line than this, however long the route. */
const MAX_SEARCH_M = 8000;
/** A place that faces the other way counts as this much further off. */
const REVERSED_COST_M = 45;
/** And so does each metre between it and where the odometer puts the car. */
const SURPRISE_COST = 0.15;
/** A car this near the line keeps the search window tight. */
const LOCKED_M = 25;

/** Where a point lies against the line. */
export interface Foot {
  alongM: number;
  offM: number;
  /** Between the car's heading and the line's; 0 when the car has none. */
  headingOffDeg: number;
}

/**
 * How far along its route the car is. Only a short window around the last
 * progress is searched, so a route that overlaps itself skips nothing. Route and
 * car are both WGS-84 here, whatever datum the roads are in.
 */
export class Progress {
  /** Negative on the lead-in. */
  alongM: number;
  offM = Infinity;
  headingOffDeg = 0;
  private readonly line: RouteLine;
  private readonly leadInM: number;
  private odometerM: number | null = null;
  /** Driven since the car was last plainly on the line. */
  private unsureM: number;

  /**
   * `leadIn` is where the car was when a route was asked for from further ahead.
   * The car may be up to `unsureM` along the route already.
   */
  constructor(
    points: readonly LatLon[],
    leadIn: Wgs84 | null,
    unsureM: number,
  ) {
    this.line = new RouteLine(
      leadIn ? [[leadIn.lat, leadIn.lon], ...points] : points,
    );
    this.leadInM = leadIn ? this.line.alongM[1] : 0;
    this.alongM = -this.leadInM || 0;
    this.unsureM = unsureM;
  }

  get remainingM(): number {
    return this.line.lengthM - this.leadInM - this.alongM;
  }

  get against(): boolean {
    return this.headingOffDeg > AGAINST_DEG;
  }

  get onRoute(): boolean {
    return this.offM <= OFF_ROUTE_M && !this.against;
  }

  ahead(metres: number): LatLon[] {
    const fromM = this.alongM + this.leadInM;
    return this.line.slice(fromM, fromM + metres);
  }

  /** With `wide`, the car may have come back to the route anywhere it could have reached. */
  update(car: CarState, wide: boolean): void {
    const first = this.odometerM === null;
    const drivenM = Math.max(
      0,
      car.odometerM - (this.odometerM ?? car.odometerM),
    );
    this.odometerM = car.odometerM;
    if (!first && !car.trusted) {
      this.unsureM += drivenM;
      if (this.onRoute) {
        this.alongM += Math.min(drivenM, this.remainingM);
      }
      return;
    }
    const atM = this.alongM + this.leadInM;
    const doubtM = this.unsureM * (wide ? 3 : 1);
    const toM = atM + 1.5 * drivenM + LOOK_AHEAD_M + doubtM;
    const fromM = Math.max(atM - LOOK_BEHIND_M - doubtM, toM - MAX_SEARCH_M);
    const headingDeg =
      car.moving && (car.speedMs ?? Infinity) >= HEADING_MIN_MS
        ? car.headingDeg
        : null;
    const foot = this.nearest(
      car.position,
      headingDeg,
      fromM,
      toM,
      atM + drivenM,
    );
    const wasOnRoute = this.onRoute;
    this.offM = foot.offM;
    if (headingDeg !== null || !this.against) {
      this.headingOffDeg = foot.headingOffDeg;
    }
    // A standing car's fixes creep, so they move it only when it had been lost.
    if (this.onRoute && (car.moving || !wasOnRoute || this.unsureM > 0)) {
      this.alongM = foot.alongM - this.leadInM;
    }
    this.unsureM =
      this.onRoute && foot.offM <= LOCKED_M ? 0 : this.unsureM + drivenM;
  }

  /** Metres from the stretch of line around the car to `point`. */
  offsetOf(point: Wgs84): number {
    const atM = this.alongM + this.leadInM;
    const reachM = Math.min(LOOK_AHEAD_M + this.unsureM, MAX_SEARCH_M / 2);
    return this.nearest(point, null, atM - reachM, atM + reachM, atM).offM;
  }

  private nearest(
    {lat, lon}: Wgs84,
    headingDeg: number | null,
    fromM: number,
    toM: number,
    expectedM: number,
  ): Foot {
    const {points, alongM} = this.line;
    const metresPerLon = METRES_PER_DEGREE * Math.cos(lat * RADIANS);
    const surpriseCost = SURPRISE_COST / (1 + this.unsureM / LOOK_AHEAD_M);
    const last = points.length - 1;
    let best: Foot = {alongM: expectedM, offM: Infinity, headingOffDeg: 0};
    let bestCost = Infinity;
    let i = Math.max(0, Math.min(this.line.indexAt(fromM), last - 1));
    do {
      const next = Math.min(i + 1, last);
      const x = wrapDeg(points[i][1] - lon) * metresPerLon;
      const y = (points[i][0] - lat) * METRES_PER_DEGREE;
      const dx = wrapDeg(points[next][1] - points[i][1]) * metresPerLon;
      const dy = (points[next][0] - points[i][0]) * METRES_PER_DEGREE;
      const spanM = alongM[next] - alongM[i];
      if (spanM > 0 || this.line.lengthM === 0) {
        const share =
          spanM > 0
            ? clamp(
                -(x * dx + y * dy) / (dx * dx + dy * dy),
                clamp((fromM - alongM[i]) / spanM, 0, 1),
                clamp((toM - alongM[i]) / spanM, 0, 1),
              )
            : 0;
        const offM = Math.hypot(x + share * dx, y + share * dy);
        if (offM < bestCost) {
          const footM = alongM[i] + share * spanM;
          const headingOffDeg =
            headingDeg === null || spanM === 0
              ? 0
              : Math.abs(wrapDeg(headingDeg - bearingOf(dx, dy)));
          const cost =
            offM +
            (REVERSED_COST_M * (1 - Math.cos(headingOffDeg * RADIANS))) / 2 +
            surpriseCost * Math.abs(footM - expectedM);
          if (cost < bestCost) {
            bestCost = cost;
            best = {alongM: footM, offM, headingOffDeg};
          }
        }
      }
      i++;
    } while (i < last && alongM[i] <= toM);
    return best;
  }
}
