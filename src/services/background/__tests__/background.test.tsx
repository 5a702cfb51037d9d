import {onIos, pass, phone, phoneServices} from '@testing/phone/phoneServices';

import {settingsAtom} from '@/atoms/settings';

const listener = () => ({onTick: jest.fn(), onStop: jest.fn()});

test('fixes and ticks go on out of sight, and stop with the drive', async () => {
  const {background, location} = phoneServices();
  const drive = listener();
  const onFix = jest.fn();
  const stops = [background.keepRunning(drive), location.watch(onFix)];
  await pass();
  phone.setAppState('background');
  await pass(3000);
  phone.moveTo({lat: 1, lon: 1});
  expect(background.isInFront()).toBe(false);
  expect(phone.inBackgroundMode).toBe(true);
  expect(drive.onTick).toHaveBeenCalledTimes(3);
  expect(onFix).toHaveBeenCalledTimes(1);
  stops.forEach(stop => stop());
  await pass();
  expect([phone.inBackgroundMode, phone.locating]).toEqual([false, false]);
  expect(jest.getTimerCount()).toBe(0);
});

test('a drive begun without location ticks, and is kept running once it is allowed', async () => {
  const {background} = phoneServices();
  phone.location = 'blocked';
  const drive = listener();
  background.keepRunning(drive);
  await pass(1000);
  expect(drive.onTick).toHaveBeenCalled();
  phone.location = 'granted';
  phone.setAppState('active');
  expect(phone.inBackgroundMode).toBe(true);
});

if (!onIos) {
  test('the notification is in the app’s language, and ends the drive', () => {
    const {background, store} = phoneServices();
    store.set(settingsAtom, {language: 'zh-Hans'});
    const drive = listener();
    background.keepRunning(drive);
    expect(phone.notification).toContain('结束行驶');
    phone.emit('onDriveStop');
    expect(drive.onStop).toHaveBeenCalledTimes(1);
  });
}
