import {type MapDatum, wgs84} from '@/engine/geo/coordinate';
import {convert} from '@/engine/geo/datum';

import type {Layer} from './cell';
import {boxOfKey, keysInBox} from './grid';

/**
 * The cells of a source that hold what lies in a WGS-84 cell. A source's cells
 * are on the grid of its own coordinates, so its datum can be declared anew.
 */
export function sourceKeys(
  layer: Layer,
  key: string,
  datum: MapDatum,
): string[] {
  if (datum === 'wgs84') {
    return [key];
  }
  const {south, west, north, east} = boxOfKey(layer, key);
  const from = convert(wgs84(south, west), datum);
  const to = convert(wgs84(north, east), datum);
  return from.lat === south && to.lat === north
    ? [key]
    : keysInBox(layer, {
        south: from.lat,
        west: from.lon,
        north: to.lat,
        east: to.lon,
      });
}
