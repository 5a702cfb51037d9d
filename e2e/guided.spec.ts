import {simulateDrive} from '../tools/drives/simulate';
import {MapBuilder} from '../tools/maps/MapBuilder';
import {SIDEWAYS} from './support/Phone';
import {importMap} from './support/importMap';
import {expect, test} from './support/test';

const town = new MapBuilder();
town.road(
  [
    [0, -100],
    [0, 300],
  ],
  {
    highway: 'secondary',
    maxspeed: '50',
    'turn:lanes:forward': 'left|through|through|right',
  },
);
town.road(
  [
    [0, 300],
    [0, 700],
  ],
  {highway: 'secondary', maxspeed: '50'},
);
town.road(
  [
    [-200, 300],
    [0, 300],
    [400, 300],
    [600, 300],
  ],
  {name: 'Harbour Street', maxspeed: '30'},
);
town.road(
  [
    [400, 300],
    [400, 520],
    [400, 800],
  ],
  {highway: 'tertiary', maxspeed: '70'},
);
town.camera([400, 520]);

const ROUTE = [
  [0, 0],
  [0, 300],
  [400, 300],
  [400, 620],
];
const line = ROUTE.map(spot => town.at(spot)).map(({lat, lon}) => [lat, lon]);
const {fixes, truth} = simulateDrive({
  line,
  kmh: 45,
  fromRest: true,
  driftM: 3,
});
const link = `/drive?to=${line.at(-1).join(',')}`;

test.use({viewport: SIDEWAYS});

async function expectGuidance(page, phone) {
  const hud = id => expect(page.getByTestId(`hud-${id}`));
  const driveTo = metres =>
    phone.drive(
      fixes.slice(
        phone.fixesDriven,
        truth.findLastIndex(({alongM}) => alongM <= metres) + 1,
      ),
    );

  await phone.driveUntil(fixes, page.getByTestId('hud-turn'));
  await driveTo(220);
  await hud('speed').toHaveAccessibleName(/^Speed 4[4-6]/);
  await hud('limit').toHaveAccessibleName(/50/);
  await hud('turn').toHaveAccessibleName('Turn right');
  await hud('countdown').toHaveAccessibleName(/^(70|80|90|100)\sm/);
  await hud('street').toHaveAccessibleName('Harbour Street');
  await hud('lanes').toHaveAccessibleName('Lanes: ○ ○ ○ ●');
  await hud('credit').toBeVisible();

  await driveTo(550);
  await hud('limit').toHaveAccessibleName(/30/);
  await hud('turn').toHaveAccessibleName('Turn left');

  await driveTo(800);
  await hud('limit').toHaveAccessibleName(/70/);
  await hud('camera').toBeVisible();

  await driveTo(Infinity);
  await hud('status').toHaveAccessibleName('You have arrived');
  expect(await phone.spoken()).toContainEqual(
    expect.stringContaining('turn right onto Harbour Street'),
  );
}

test('a link leads through an imported area to arrival', async ({
  page,
  phone,
}) => {
  await phone.moveTo(fixes[0]);
  await phone.open('/settings', {pro: true, clock: true});
  await phone.tap(/^Road data/);
  await importMap(phone, town);
  await page.goto(link);
  await expectGuidance(page, phone);
});

test('a link leads through downloaded roads to arrival', async ({
  page,
  phone,
  serve,
}) => {
  const {url: roadServerUrl} = await serve(town);
  await phone.moveTo(fixes[0]);
  await phone.open(link, {pro: true, clock: true, settings: {roadServerUrl}});
  await expectGuidance(page, phone);
});
