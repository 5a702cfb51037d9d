import {toByteArray} from 'base64-js';

import grid from '@/assets/geoid.json';

let heights: Int8Array | undefined;

/** How far sea level lies above the WGS-84 ellipsoid, from a coarse grid of the EGM96 model. */
export function geoidHeightM(lat: number, lon: number): number {
  const metres = (heights ??= new Int8Array(toByteArray(grid.metres).buffer));
  const columns = 360 / grid.stepDeg;
  const x = (lon + 180) / grid.stepDeg;
  const y = (lat + 90) / grid.stepDeg;
  const column = Math.floor(x);
  const row = Math.min(Math.floor(y), 180 / grid.stepDeg - 1);
  const along = (line: number): number =>
    metres[line * columns + (column % columns)] * (column + 1 - x) +
    metres[line * columns + ((column + 1) % columns)] * (x - column);
  return along(row) * (row + 1 - y) + along(row + 1) * (y - row);
}
