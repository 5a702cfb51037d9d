import {test as base, expect} from '@playwright/test';
import {OverpassStandIn} from '@testing/overpassStandIn';

import {Phone} from './Phone';

const LOOPBACK =
  /^(blob:|data:|(https?|wss?):\/\/(127\.0\.0\.1|localhost)[:/])/;

/** Every test fails on a console error or a request beyond loopback. */
export const test = base.extend({
  /** Serves a built map as the road data server, until the test ends. */
  serve: async ({phone: _}, provide) => {
    const servers = [];
    await provide(async map => {
      const standIn = new OverpassStandIn(map);
      servers.push({standIn, ...(await standIn.listen())});
      return servers.at(-1);
    });
    await Promise.all(servers.map(server => server.close()));
  },
  phone: [
    async ({page, context}, provide) => {
      const phone = new Phone(page);
      const faults: string[] = [];
      page.on('pageerror', error => faults.push(`thrown: ${error.stack}`));
      page.on('console', message => {
        const text = message.text();
        if (
          message.type() === 'error' &&
          !phone.expectedErrors.some(known => known.test(text))
        ) {
          faults.push(`console: ${text}`);
        }
      });
      await context.route(
        url => !LOOPBACK.test(url.href),
        route => {
          faults.push(`request: ${route.request().url()}`);
          return route.abort();
        },
      );
      await provide(phone);
      expect(faults).toEqual([]);
    },
    {auto: true},
  ],
});

export {expect};
