import {readFile} from 'node:fs/promises';

import {northbound} from './support/highStreet';
import {expect, test} from './support/test';

function storedTrips(...changes) {
  return Object.fromEntries(
    changes.map((change, index) => {
      const startedAt = new Date(
        Date.UTC(2026, 6, 1, 7, 30) + index * 3_600_000,
      ).toISOString();
      const trip = {
        id: startedAt,
        profileId: 'default',
        startedAt,
        endedAt: new Date(Date.parse(startedAt) + 1_200_000).toISOString(),
        distanceM: 15_000,
        movingS: 1080,
        avgKmh: 50,
        maxKmh: 82,
        destinationLabel: null,
        state: 'finished',
        ...change,
      };
      return [`trip/${startedAt}`, trip];
    }),
  );
}

test('acceptance 6: a trip of 2 km is recorded, listed and deleted', async ({
  page,
  phone,
}) => {
  await phone.moveTo(northbound(0, 1)[0]);
  await phone.open('/', {clock: true});
  await phone.tap('Free drive');
  await expect(page.getByTestId('hud-speed')).toBeVisible();
  await page.clock.pauseAt('2027-01-06T12:11:00Z');
  await phone.drive(northbound(108, 68));
  await page.clock.resume();
  await phone.tap('HUD options');
  await phone.tap('Exit HUD');

  await phone.tap('Trips');
  await phone.tap(/2\.0\skm$/);
  await expect(page.getByText('Top speed')).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Delete trip');
  await expect(page.getByText('No trips yet')).toBeVisible();
  await phone.tap('Undo');
  await expect(page.getByRole('button', {name: /2\.0\skm$/})).toBeVisible();
});

test('acceptance 7: with Pro, two trips export as a header and two rows', async ({
  page,
  phone,
}) => {
  const stored = storedTrips(
    {destinationLabel: '=虹桥, "T2"'},
    {distanceM: 2500},
  );
  await phone.open('/trips', {pro: true, stored});
  const download = page.waitForEvent('download');
  await phone.tap('Export CSV');
  expect(await readFile(await (await download).path(), 'utf8')).toBe(
    '\uFEFFdate,start,end,distance_km,duration_min,avg_kmh,max_kmh,destination\r\n' +
      '2026-07-01,08:30,08:50,15.00,18.0,50.0,82.0,"\'=虹桥, ""T2"""\r\n' +
      '2026-07-01,09:30,09:50,2.50,18.0,50.0,82.0,\r\n',
  );
  await phone.expectAccessible();
});

test('a lapsed plan keeps the trips and locks the export', async ({
  page,
  phone,
}) => {
  const entitlement = {
    pro: true,
    plan: 'monthly',
    expiresAt: '2026-08-01T00:00:00.000Z',
  };
  await phone.open('/trips', {stored: {...storedTrips({}), entitlement}});
  await expect(page.getByRole('button', {name: /15\.0\skm$/})).toBeVisible();
  await phone.tap('Export CSV');
  await expect(page.getByRole('button', {name: /Restore/})).toBeVisible();
});

test('ten thousand trips draw only the rows in view', async ({page, phone}) => {
  await phone.open('/trips', {
    pro: true,
    stored: storedTrips(...Array(10_000).fill({})),
  });
  const rows = page.getByRole('button', {name: /15\.0\skm$/});
  await expect(rows.first()).toBeVisible();
  expect(await rows.count()).toBeLessThan(40);
  const download = page.waitForEvent('download');
  await phone.tap('Export CSV');
  expect(
    (await readFile(await (await download).path(), 'utf8')).split('\r\n'),
  ).toHaveLength(10_002);
});
