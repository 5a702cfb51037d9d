import type {LatLon} from '@/engine/geo/coordinate';
import type {Frame} from '@/engine/geo/frame';
import {metresBetween} from '@/engine/geo/measure';

import {type Mesh, Ribbons} from './mesh';

const BEHIND_M = 10;
const AHEAD_M = 1200;

/** Draws the stretch of a route that lies ahead, at a cost that does not grow with the route. */
export class RouteRibbon {
  private segment = 0;
  private segmentStartM = 0;

  constructor(readonly line: LatLon[]) {}

  meshFrom(alongM: number, frame: Frame, widthM: number): Mesh {
    const startM = Math.max(0, alongM - BEHIND_M);
    this.seek(startM);
    const points = [];
    let atM = this.segmentStartM;
    for (let i = this.segment; i < this.line.length; i++) {
      points.push(frame.enter('wgs84', ...this.line[i]));
      if (atM > alongM + AHEAD_M) {
        break;
      }
      atM += this.lengthOf(i);
    }
    const ribbons = new Ribbons(frame, points.length);
    let skipped = Math.min(
      1,
      (startM - this.segmentStartM) / (this.lengthOf(this.segment) || 1),
    );
    for (let i = 1; i < points.length; i++, skipped = 0) {
      const [from, to] = [points[i - 1], points[i]];
      const x = from.x + (to.x - from.x) * skipped;
      const y = from.y + (to.y - from.y) * skipped;
      ribbons.add(x, y, to.x, to.y, widthM, 1);
    }
    return ribbons.toMesh();
  }

  private seek(atM: number): void {
    while (this.segment > 0 && atM < this.segmentStartM) {
      this.segmentStartM -= this.lengthOf(--this.segment);
    }
    while (
      this.segment < this.line.length - 2 &&
      this.segmentStartM + this.lengthOf(this.segment) <= atM
    ) {
      this.segmentStartM += this.lengthOf(this.segment++);
    }
  }

  private lengthOf(segment: number): number {
    const to = this.line[segment + 1];
    return to ? metresBetween(...this.line[segment], ...to) : 0;
  }
}
