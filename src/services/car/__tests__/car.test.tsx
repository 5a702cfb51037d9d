import {onIos, pass, phone, phoneServices} from '@testing/phone/phoneServices';

import {settingsAtom} from '@/atoms/settings';
import {setUpPhone} from '@/services/setUpPhone';

test('a car opens the HUD, but not earphones and not with auto-start off', () => {
  const {car, store} = phoneServices();
  const opened = jest.fn();
  car.onConnect(opened);
  phone.emit('onCarConnect', {name: 'CarPlay'});
  phone.emit('onCarConnect', {name: 'Mia’s AirPods Pro'});
  store.set(settingsAtom, {autoStart: false});
  phone.emit('onCarConnect', {name: 'CarPlay'});
  expect(opened).toHaveBeenCalledTimes(1);
});

test('Android is kept told of the car, the setting and the language', async () => {
  const services = phoneServices();
  setUpPhone(services);
  const carDevice = {address: '00:11:22:33:44:55', name: 'Golf'};
  services.store.set(settingsAtom, {carDevice, language: 'zh-Hant'});
  await pass();
  expect([phone.textLocale, phone.carLaunch]).toMatchObject(
    onIos
      ? [null, {enabled: false}]
      : [
          'zh-Hant-TW',
          {enabled: true, address: carDevice.address, title: '已連上汽車'},
        ],
  );
  services.store.set(settingsAtom, {autoStart: false});
  expect(phone.carLaunch.enabled).toBe(false);
});
