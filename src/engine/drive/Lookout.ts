import {
  CAMERA_AHEAD_M,
  type CameraAhead,
  CameraWatch,
} from '@/engine/alerts/CameraWatch';
import type {Guidance} from '@/engine/guidance/Guidance';
import {type NextLimit, nextLimitOn} from '@/engine/limits/nextLimit';
import type {CarState} from '@/engine/matching/CarState';
import type {CarTracker} from '@/engine/matching/CarTracker';
import {DatumWatch} from '@/engine/matching/DatumWatch';
import {RouteHint} from '@/engine/matching/RouteHint';
import {roadAhead} from '@/engine/matching/roadAhead';
import type {SpeedLimit} from '@/models/SpeedLimit';

import type {DriveConfig} from './DriveConfig';

const HINT_RENEWED_EVERY_M = 200;
const HINT_M = CAMERA_AHEAD_M + HINT_RENEWED_EVERY_M + 50;

export interface Outlook {
  limit: SpeedLimit | null;
  nextLimit: NextLimit | null;
  camera: (CameraAhead & {limit: SpeedLimit | null}) | null;
}

export const NOTHING: Outlook = {limit: null, nextLimit: null, camera: null};

/** Reads the road under the car and ahead of it: limits and cameras. */
export class Lookout {
  readonly datums = new DatumWatch();
  private readonly cameras = new CameraWatch();
  /** What the tracker's hint was made from. */
  private hinted: unknown[] = [];

  constructor(
    private readonly tracker: CarTracker,
    private readonly guidance: Guidance,
  ) {}

  /** Keeps the tracker supplied with the next stretch of the route. */
  renewHint(): void {
    const {tracker, guidance} = this;
    const {view} = guidance;
    const {roads} = tracker;
    const inputs = [
      roads,
      view?.route,
      view?.state,
      Math.floor((view?.alongM ?? 0) / HINT_RENEWED_EVERY_M),
    ];
    if (
      !tracker.hint ||
      inputs.some((input, index) => input !== this.hinted[index])
    ) {
      const line = guidance.lineAhead(HINT_M);
      tracker.hint =
        roads && line.length > 1 ? new RouteHint(line, roads.frame) : null;
      this.hinted = inputs;
    }
  }

  /** `wallAt` gives the time of day. */
  look(car: CarState, wallAt: number, {limits, cameras}: DriveConfig): Outlook {
    const {roads, spot, hint} = this.tracker;
    if (!roads || !(limits || cameras)) {
      return NOTHING;
    }
    this.datums.update(car, roads);
    if (!spot || this.datums.doubts(roads.graph.cellOf(spot.road.arc))) {
      return NOTHING;
    }
    // A car that has yet to move may face either way.
    const ahead =
      car.headingDeg === null
        ? []
        : roadAhead(spot, roads, hint, CAMERA_AHEAD_M);
    const withinM =
      (hint && this.guidance.view?.remaining?.distanceM) ?? Infinity;
    const camera = cameras
      ? this.cameras.update(car.position, ahead, roads, withinM)
      : null;
    const limit = limits ? this.tracker.limitAt(wallAt) : null;
    const nextLimit =
      limits && !this.tracker.inDoubt
        ? nextLimitOn(ahead, roads, wallAt)
        : null;
    return {
      limit,
      nextLimit: nextLimit && nextLimit.distanceM <= withinM ? nextLimit : null,
      camera: camera && {
        ...camera,
        limit: limits ? roads.limitOn(camera.road, wallAt) : null,
      },
    };
  }
}
