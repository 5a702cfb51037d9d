import {pass, phone, phoneServices} from '@testing/phone/phoneServices';

const GLASS = {orientation: 'landscape', brightness: 1, hdr: true};

let display;
beforeEach(() => {
  display = phoneServices().display;
});

const screen = () => ({
  level: phone.windowBrightness ?? phone.brightness,
  awake: phone.awake,
  orientation: phone.orientation,
  hdr: phone.hdr,
});

async function set(...modes) {
  modes.forEach(mode => display.setGlassMode(mode));
  await pass();
}

test('takes the screen over, and gives all of it back', async () => {
  const before = screen();
  await set(GLASS);
  expect(screen()).toEqual({
    level: 1,
    awake: true,
    orientation: 'LANDSCAPE_RIGHT',
    hdr: true,
  });
  await set({...GLASS, brightness: 0.7, hdr: false});
  expect(screen()).toMatchObject({level: 0.7, hdr: false});
  await set(null, GLASS, null);
  expect(screen()).toEqual(before);
  expect(phone.navigationBarHidden).toBe(false);
});

test('another app gets the driver’s own brightness, which may change meanwhile', async () => {
  await set(GLASS);
  phone.setAppState('inactive');
  await pass();
  phone.setAppState('background');
  await pass();
  expect(screen()).toMatchObject({level: 0.4, hdr: false});
  phone.brightness = 0.2;
  phone.setAppState('active');
  await pass();
  expect(screen()).toMatchObject({level: 1, hdr: true});
  await set(null);
  expect(screen().level).toBe(0.2);
});

test('a boost that fails leaves the rest untouched', async () => {
  phone.hdrFails = true;
  await set(GLASS);
  expect(screen()).toMatchObject({level: 1, awake: true, hdr: false});
  await set(null);
  expect(screen()).toMatchObject({level: 0.4, awake: false});
});
