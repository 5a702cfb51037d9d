import {phone, phoneServices} from '@testing/phone/phoneServices';

let incoming;
let items;
const subscribe = () => incoming.subscribe(item => items.push(item));

beforeEach(() => {
  incoming = phoneServices().incoming;
  items = [];
});

test('the link that launched the app is delivered once', () => {
  phone.openLink('windshieldhud://drive?to=home');
  subscribe()();
  subscribe();
  expect(items).toEqual([{kind: 'link', url: 'windshieldhud://drive?to=home'}]);
});

test('the same shortcut works twice', () => {
  subscribe();
  phone.openLink('windshieldhud://hud');
  phone.openLink('windshieldhud://hud');
  expect(items).toHaveLength(2);
});

test('acceptance 8: shared text arrives as it was written', () => {
  const text = '外滩 A+B & 100% #1\nhttps://maps.example/?q=31.24,121.49&z=1';
  subscribe();
  phone.share(text);
  expect(items).toEqual([{kind: 'share', text}]);
});

test('a development build’s own launch is not a link', () => {
  phone.openLink('windshieldhud://expo-development-client/?url=x');
  subscribe();
  expect(items).toEqual([]);
});
