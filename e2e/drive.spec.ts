import {DEFAULT_PROFILE} from '@/models/CarProfile';

import {SIDEWAYS} from './support/Phone';
import {highStreet, northbound} from './support/highStreet';
import {expect, test} from './support/test';

test.use({viewport: SIDEWAYS});

test('acceptance 1: on a fresh install the demo shows a moving speed, a turn and lanes, mirrored', async ({
  page,
  phone,
}) => {
  await page.clock.install();
  await page.goto('/');
  await phone.tap('Demo drive');
  await phone.tap('I understand');

  const speed = page.getByTestId('hud-speed');
  await expect(speed).toHaveAccessibleName(/Speed \d/);
  const first = await speed.getAttribute('aria-label');
  await phone.skip(14);
  await expect(speed).not.toHaveAccessibleName(first);
  await expect(page.getByTestId('hud-turn')).toHaveAccessibleName('Turn right');
  await expect(page.getByTestId('hud-lanes')).toHaveAccessibleName(
    'Lanes: ○ ○ ○ ●',
  );
  await expect(page.getByTestId('hud-map')).toBeVisible();

  const lanesAreAboveSpeed = async () =>
    (await page.getByTestId('hud-lanes').boundingBox()).y <
    (await speed.boundingBox()).y;
  expect(await lanesAreAboveSpeed()).toBe(true);
  await phone.tap('View as in the glass');
  await expect.poll(lanesAreAboveSpeed).toBe(false);
});

test('acceptance 4: 60 in a 50 gives a warning and one beep within 3 s', async ({
  page,
  phone,
  serve,
}) => {
  const {url: roadServerUrl} = await serve(highStreet);
  await phone.moveTo(northbound(50, 1)[0]);
  await phone.open('/hud', {pro: true, clock: true, settings: {roadServerUrl}});
  await phone.driveUntil(northbound(50, 60), page.getByTestId('hud-limit'));
  const fromM = phone.fixesDriven * (50 / 3.6);
  await expect(page.getByTestId('hud-overspeed')).toBeHidden();

  const speeding = northbound(60, 15, fromM);
  await phone.drive(speeding.slice(0, 3));
  await expect(page.getByTestId('hud-overspeed')).toBeVisible({timeout: 1000});
  await phone.drive(speeding.slice(3));
  expect(
    (await phone.sounds()).filter(sound => sound === 'overspeed'),
  ).toHaveLength(1);
});

test('acceptance 5: with a speed factor of 1.05, 100 km/h shows as 105', async ({
  page,
  phone,
}) => {
  const fixes = northbound(100, 5);
  await phone.moveTo(fixes[0]);
  await phone.open('/hud', {
    stored: {'profile/default': {...DEFAULT_PROFILE, speedFactor: 1.05}},
  });
  await phone.driveUntil(fixes, page.getByLabel(/^Speed 105/));
  await expect(page.getByTestId('hud-speed')).toHaveAccessibleName(
    /^Speed 105\skm\/h/,
  );
});

test('acceptance 9: in airplane mode speed and trip carry on under a banner', async ({
  page,
  context,
  phone,
}) => {
  await phone.moveTo(northbound(72, 1)[0]);
  await phone.open('/hud', {clock: true});
  await expect(page.getByTestId('hud-speed')).toBeVisible();
  await phone.drive(northbound(72, 10));
  await expect(page.getByTestId('hud-banner')).toBeHidden();

  await context.setOffline(true);
  await phone.drive(northbound(90, 33, 200));
  await expect(page.getByTestId('hud-banner')).toHaveAccessibleName(/Offline/);
  await expect(page.getByTestId('hud-speed')).toHaveAccessibleName(/^Speed 90/);
  await expect(page.getByTestId('hud-compass')).toHaveAccessibleName(
    'Heading N',
  );
  await expect(page.getByTestId('hud-trip')).toHaveAccessibleName(
    /\b1\.[0-3]\b/,
  );
});

test('acceptance 10: 121 minutes of driving bring one break reminder', async ({
  page,
  context,
  phone,
}) => {
  await context.grantPermissions(['geolocation']);
  // Seven thousand fixes are too many to send from outside the page.
  await page.addInitScript(() => {
    navigator.geolocation.watchPosition = listener => {
      const start = Date.now();
      return setInterval(() => {
        const latitude = 52.5 + (Date.now() - start) / 5_560_000;
        listener({
          coords: {
            latitude,
            longitude: -7.7,
            accuracy: 5,
            speed: 20,
            heading: 0,
            altitude: null,
          },
        });
      }, 2000);
    };
  });
  await phone.open('/hud', {clock: true, settings: {mapMode: 'off'}});
  await expect(page.getByTestId('hud-speed')).toHaveAccessibleName(/^Speed 72/);
  const reminders = async () =>
    (await phone.spoken()).filter(text => /break/.test(text));

  await phone.wait(117 * 60);
  expect(await reminders()).toEqual([]);
  await expect(async () => {
    await phone.wait(20);
    expect(await page.getByTestId('hud-break').isVisible()).toBe(true);
  }).toPass({intervals: [0]});
  await phone.wait(5 * 60);
  await expect(page.getByTestId('hud-break')).toBeHidden();
  expect(await reminders()).toHaveLength(1);
});

test('acceptance 11: with location denied the HUD shows "--" and a settings button', async ({
  page,
  context,
  phone,
}) => {
  await context.grantPermissions([]);
  await phone.open('/');
  await phone.tap('Free drive');
  await expect(page.getByTestId('hud-speed')).toHaveAccessibleName('Speed --');
  await expect(page.getByRole('button', {name: 'Open settings'})).toBeVisible();
});

test('when the road server fails, speed and compass carry on under a banner', async ({
  page,
  phone,
  serve,
}) => {
  const {standIn, url: roadServerUrl} = await serve(highStreet);
  standIn.intercept = () => ({status: 504, text: '<html>busy</html>'});
  phone.expectedErrors.push(/504/);
  await phone.moveTo(northbound(45, 1)[0]);
  await phone.open('/hud', {pro: true, clock: true, settings: {roadServerUrl}});
  await phone.driveUntil(northbound(45, 60), page.getByTestId('hud-banner'));
  await expect(page.getByTestId('hud-speed')).toHaveAccessibleName(/^Speed 45/);
  await expect(page.getByTestId('hud-compass')).toBeVisible();
  await expect(page.getByTestId('hud-limit')).toBeHidden();
});

test('without GL the HUD carries on', async ({page, phone}) => {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  phone.expectedErrors.push(/GL/);
  await phone.open('/demo', {clock: true});
  await expect(page.getByTestId('hud-turn')).toBeVisible();
  await phone.skip(10);
  await expect(page.getByTestId('hud-speed')).toHaveAccessibleName(/Speed 4\d/);
  await expect(page.getByTestId('hud-map')).toBeHidden();
});
