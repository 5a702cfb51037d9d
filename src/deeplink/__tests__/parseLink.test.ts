import fc from 'fast-check';

import {parseLink} from '../parseLink';

const BAD_DESTINATION = {kind: 'bad', fault: 'destination'};

test.each([
  ['windshieldhud://hud', {kind: 'hud'}],
  [' WindshieldHUD:///HUD/ ', {kind: 'hud'}],
  ['http://127.0.0.1:8421/demo', {kind: 'demo'}],
  ['windshieldhud://drive?to=Home', {kind: 'anchor', anchor: 'home'}],
  ['https://localhost/drive?x=1&to=work#y', {kind: 'anchor', anchor: 'work'}],
  [
    'windshieldhud://drive?to=-33.9%2C%20151.2&name=Caf%C3%A9+Blue',
    {kind: 'point', lat: -33.9, lon: 151.2, name: 'Café Blue'},
  ],
  [
    'windshieldhud://drive?to=31.2，121.4',
    {kind: 'point', lat: 31.2, lon: 121.4},
  ],
  ['windshieldhud://drive', BAD_DESTINATION],
  ['windshieldhud://drive?to=0,0', BAD_DESTINATION],
  ['windshieldhud://drive?to=91,10', BAD_DESTINATION],
  ['windshieldhud://drive?to=53.3,', BAD_DESTINATION],
  ['windshieldhud://drive?to=53,3,-7,7', BAD_DESTINATION],
  ['windshieldhud://drive?to=%E0%A4%A', BAD_DESTINATION],
  ['windshieldhud://fly', {kind: 'bad', fault: 'unknown'}],
  ['windshieldhud://', {kind: 'none'}],
  ['http://127.0.0.1:8421/settings', {kind: 'none'}],
  ['geo:53.3,-7.7', {kind: 'share', text: 'geo:53.3,-7.7'}],
])('%s', (url, link) => {
  expect(parseLink(url)).toEqual(link);
});

test('no text yields a position off the earth', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[-+\d.,% e]{0,12}$/), to => {
      const {lat = 1, lon = 1} = parseLink(`windshieldhud://drive?to=${to}`);
      expect(Math.abs(lat) <= 90 && Math.abs(lon) <= 180).toBe(true);
    }),
    {seed: 5, numRuns: 500},
  );
});
