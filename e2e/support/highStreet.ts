import {OverpassStandIn} from '@testing/overpassStandIn';

import {MapBuilder} from '../../tools/maps/MapBuilder';
import {test as base} from './test';

const map = new MapBuilder();
map.road(
  [
    [0, -200],
    [0, 3000],
  ],
  {highway: 'primary', maxspeed: '50'},
);

/** A fix a second, northwards along a straight road whose limit is 50. */
export const northbound = (kmh: number, seconds: number, fromM = 0) =>
  Array.from({length: seconds}, (_, second) => ({
    ...map.at([0, fromM + (second * kmh) / 3.6]),
    speedMs: kmh / 3.6,
    headingDeg: 0,
    altitudeM: 120,
  }));

/** Serves any built map as the road data server, until the test ends. */
export const test = base.extend({
  serve: async ({}, use) => {
    const servers = [];
    await use(async (served = map) => {
      const standIn = new OverpassStandIn(served);
      const server = await standIn.listen();
      servers.push(server);
      return {standIn, roadServerUrl: server.url};
    });
    await Promise.all(servers.map(server => server.close()));
  },
});
