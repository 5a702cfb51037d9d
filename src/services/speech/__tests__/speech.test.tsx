import {onIos, pass, phone, phoneServices} from '@testing/phone/phoneServices';

let speech;
beforeEach(() => {
  speech = phoneServices().speech;
});

async function listen(locale = 'en') {
  const heard = [];
  const stop = speech.listen(locale, {
    onText: (text, final) => heard.push(final ? `${text}.` : text),
    onFailure: failure => heard.push(`failed: ${failure}`),
  });
  await pass(100);
  return {heard, stop};
}

test('hears on the device, ends once, and gives the sound back', async () => {
  phone.microphone = 'unasked';
  expect(await speech.access()).toBe('unasked');
  const {heard} = await listen('zh-Hant');
  phone.hear('台北', false);
  phone.hear('台北車站');
  await pass(100);
  expect(heard).toEqual(['台北', '台北車站.']);
  expect(phone.recognizer.starts).toMatchObject([
    {lang: 'zh-TW', requiresOnDeviceRecognition: true},
  ]);
  expect(phone.recording).toBe(false);
});

test('uses the system’s service only where the phone has no model', async () => {
  phone.recognizer.hasModel = false;
  const {heard} = await listen();
  phone.hear('Harbour Street');
  expect(heard).toEqual(['Harbour Street.']);
  expect(phone.recognizer.starts).toMatchObject([
    {requiresOnDeviceRecognition: true},
    {requiresOnDeviceRecognition: false},
  ]);
});

test('a pause ends a recognizer that never does', async () => {
  const {heard} = await listen();
  phone.hear('Airport', false);
  await pass(2500);
  expect(heard).toEqual(['Airport', 'Airport.']);
});

test.each([
  ['silence', () => pass(9000)],
  ['offline', () => phone.emit('error', {error: 'network'})],
  ['unavailable', () => phone.emit('error', {error: 'busy'})],
])('fails with %s', async (failure, provoke) => {
  phone.recognizer.hasModel = false;
  const {heard} = await listen();
  await provoke();
  await pass(100);
  expect(heard).toEqual([`failed: ${failure}`]);
});

test('a refused microphone is never opened', async () => {
  phone.microphone = 'denied';
  expect(await speech.access()).toBe('denied');
  expect((await listen()).heard).toEqual(['failed: denied']);
  expect(phone.recognizer.starts).toEqual([]);
});

test('an Android phone may have no recognizer', async () => {
  phone.recognizer.available = false;
  expect(await speech.access()).toBe(onIos ? 'granted' : 'unavailable');
});

test('the end of a cancelled attempt does not end the next', async () => {
  const first = await listen();
  first.stop();
  const second = await listen();
  phone.hear('Museum');
  expect([first.heard, second.heard]).toEqual([[], ['Museum.']]);
});
