import {MapBuilder} from '../tools/maps/MapBuilder';

export const START = [0, 0] as const;
export const GOAL = [3000, 0] as const;

/** Three ways from `START` to `GOAL`: a toll bridge, a motorway a little longer, and a slower street. */
export function tollTown(map = new MapBuilder()) {
  map.road([START, [200, 0]], {highway: 'primary', name: 'West Street'});
  map.road([[2800, 0], GOAL], {highway: 'primary', name: 'East Street'});
  const across = (north, tags) =>
    map.road(
      [
        [200, 0],
        [500, north],
        [2500, north],
        [2800, 0],
      ],
      tags,
    );
  across(0, {
    highway: 'trunk',
    toll: 'yes',
    name: 'Harbour Bridge',
    'name:zh': '海港大桥',
    'name:zh-Hant': '海港大橋',
    maxspeed: '100',
  });
  across(700, {
    highway: 'motorway',
    name: 'North Freeway',
    'name:zh': '北环高速',
    'name:zh-Hant': '北環高速',
  });
  across(-300, {highway: 'primary', name: 'Mill Road', 'name:zh': '磨坊路'});
  return map;
}
