import {fireEvent, screen} from '@testing-library/react-native';
import {HOME, openPlacesApp, pass} from '@testing/openPlacesApp';

const stored = {'place/home': HOME};
const HOUR_MS = 3_600_000;
const AIRPORT = {label: 'Airport', address: '', lat: 53.4, lon: -6.2};
const unfinished = hoursAgo => ({
  guidance: {destination: AIRPORT, at: Date.now() - hoursAgo * HOUR_MS},
});

test('with Pro, one tap on Home starts guidance', async () => {
  const app = await openPlacesApp({pro: true, stored});
  await app.tap(/^Home/);
  expect(app.route().name).toBe('Hud');
  expect(app.plan().destination).toMatchObject({label: 'Home', lat: HOME.lat});
});

test('the tap does not wait for a receiver that has no fix', async () => {
  const app = await openPlacesApp({pro: true, stored});
  app.services.location.current = () => new Promise(() => undefined);
  await app.tap(/^Home/);
  expect(app.route().name).toBe('Hud');
});

test('without Pro it opens Route Preview, and Home has made no request', async () => {
  const app = await openPlacesApp({
    stored: {...stored, 'place/work': {...AIRPORT, id: 'work', kind: 'work'}},
  });
  await pass(5000);
  await app.tap(/^Home/);
  expect(app.route().name).toBe('RoutePreview');
  const asked = app.services.routing.routes.mock.calls;
  expect(asked.map(([, , {storedOnly}]) => storedOnly)).toEqual([true, true]);
  expect(app.services.roadData.keepFresh).not.toHaveBeenCalled();
});

test('a tile shows the time and distance that stored roads give', async () => {
  const routes = async () => [{durationS: 1080, distanceM: 9200}];
  await openPlacesApp({stored, given: {routing: {routes}}});
  expect(screen.getByText('18 min · 9.2 km')).toBeTruthy();
});

test('tapping the place where the car stands says so', async () => {
  const app = await openPlacesApp({pro: true, stored, at: HOME});
  await app.tap('Home, You’re here');
  expect(screen.getByText('You’re already there: Home')).toBeTruthy();
  expect(app.plan()).toBeNull();
});

test('an unset tile is set from the current position', async () => {
  const app = await openPlacesApp();
  await app.tap('Work, Tap to set');
  await app.tap('Use current position');
  expect(app.route().name).toBe('Home');
  expect(screen.getByLabelText('Work, You’re here')).toBeTruthy();
});

test('a long press removes a place, and Undo brings it back', async () => {
  const app = await openPlacesApp({stored});
  fireEvent(screen.getByLabelText(/^Home,/), 'longPress');
  await pass(600);
  await app.tap('Remove Home');
  expect(screen.getByLabelText('Home, Tap to set')).toBeTruthy();
  await app.tap('Undo');
  expect(screen.getByLabelText('Home, 5 Mill Lane')).toBeTruthy();
});

test('report 34: a destination outlives the app, and is offered again', async () => {
  const app = await openPlacesApp({pro: true, stored: unfinished(1)});
  await app.tap('Resume guidance, Airport');
  expect(app.plan()).toEqual({kind: 'guided', destination: AIRPORT});
});

test('yesterday’s destination is not offered', async () => {
  await openPlacesApp({pro: true, stored: unfinished(14)});
  expect(screen.queryByText('Resume guidance')).toBeNull();
});

test.each([
  ['starts a free drive', {}, 'free'],
  ['takes up the offer to resume', unfinished(1), 'guided'],
])('laying the phone flat %s', async (_, records, kind) => {
  const app = await openPlacesApp({pro: true, stored: records});
  for (let at = 0; at <= 3000; at += 200) {
    await app.accelerate({x: 0, y: 0, z: 1, at});
  }
  expect(app.plan().kind).toBe(kind);
});
