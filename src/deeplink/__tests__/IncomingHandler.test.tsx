import {screen} from '@testing-library/react-native';
import {HOME, happen, openPlacesApp, pass, phone} from '@testing/openPlacesApp';

import {recentsAtom} from '@/atoms/places';
import {ServiceError} from '@/services/ServiceError';

const link = path => () => phone.openLink(`windshieldhud://${path}`);
const share = text => () => phone.share(text);
const stored = {'place/home': HOME};
const SHORT = share('https://maps.app.goo.gl/abc123');

test('“Drive Home” from a cold start shows the safety notes first', async () => {
  const app = await openPlacesApp({
    pro: true,
    stored,
    settings: {safetyNotesSeen: false},
    prepare: link('drive?to=home'),
  });
  await pass(600);
  expect(app.plan()).toBeNull();
  await app.tap('I understand');
  expect(app.plan().destination.label).toBe('Home');
});

test('without Pro a link to a destination opens Route Preview', async () => {
  const app = await openPlacesApp({prepare: link('drive?to=53.4,-6.2')});
  expect(app.route().name).toBe('RoutePreview');
  expect(app.plan()).toBeNull();
});

test('“Start HUD” and the car’s connecting keep a running drive’s destination', async () => {
  const car = {onConnect: tell => phone.addListener('car', tell).remove};
  const app = await openPlacesApp({pro: true, stored, given: {car}});
  await happen(() => phone.emit('car'));
  expect(app.plan()).toEqual({kind: 'free'});
  await happen(link('drive?to=home'), 500);
  await happen(link('hud'));
  await happen(() => phone.emit('car'));
  expect(app.plan().kind).toBe('guided');
  expect(app.route().name).toBe('Hud');
});

test('a shortcut to an unset place leads to setting it, and a bad link says so', async () => {
  const app = await openPlacesApp({prepare: link('drive?to=work')});
  expect(app.route().params).toEqual({saveAs: 'work'});
  await happen(link('drive?to=0,0'));
  expect(screen.getByText(/no valid destination/)).toBeTruthy();
});

test('a share opens Route Preview, and with Pro an open HUD takes it directly', async () => {
  const app = await openPlacesApp({
    pro: true,
    prepare: () => phone.openLink('geo:53.4,-6.2?q=53.4,-6.2(Pier)'),
  });
  expect(app.route()).toMatchObject({
    name: 'RoutePreview',
    params: {destination: {label: 'Pier'}, autoStart: true},
  });
  await happen(link('hud'));
  await happen(share('geo:0,0?q=53.5,-6.1(Beach)'));
  expect(app.route().name).toBe('Hud');
  expect(app.plan().destination.label).toBe('Beach');
  expect(app.services.store.get(recentsAtom)).toMatchObject([{label: 'Beach'}]);
});

test('a share with only an address searches for it, and chooses nothing', async () => {
  const app = await openPlacesApp({prepare: share('geo:0,0?q=5+Mill+Lane')});
  await pass(6000);
  expect(app.route()).toMatchObject({params: {query: '5 Mill Lane'}});
});

test('a short link names its host, and can be tried again', async () => {
  let refuse;
  const resolve = jest
    .fn(async () => ({kind: 'point', lat: 53, lon: -6}))
    .mockImplementationOnce(() => new Promise((_, no) => (refuse = no)));
  const app = await openPlacesApp({
    prepare: SHORT,
    given: {shortLinks: {resolve}},
  });
  expect(screen.getByText(/asks maps.app.goo.gl/)).toBeTruthy();
  refuse(new ServiceError('offline'));
  await pass(100);
  expect(screen.getByText('A short link needs a connection.')).toBeTruthy();
  await app.tap('Try again');
  expect(app.route().name).toBe('RoutePreview');
});

test('a megabyte of text gets a message, and no destination', async () => {
  await openPlacesApp({prepare: share('word '.repeat(200_000))});
  expect(screen.getByText('That text is too long to be a place.')).toBeTruthy();
});
