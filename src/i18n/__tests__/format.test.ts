import {createI18n} from '../createI18n';
import {createFormat} from '../format';

const format = (locale, units = 'kmh', uses24 = true, region = null) =>
  createFormat(createI18n(locale), units, uses24, region);
const plain = text => text.replaceAll('\u00a0', ' ');

test.each([
  ['en', 'kmh', 4, '0 m'],
  ['en', 'kmh', 124, '120 m'],
  ['en', 'kmh', 440, '450 m'],
  ['en', 'kmh', 990, '1.0 km'],
  ['en', 'kmh', 9960, '10 km'],
  ['de', 'kmh', 1240, '1,2 km'],
  ['en', 'mph', 150, '500 ft'],
  ['en', 'mph', 800, '0.5 mi'],
  ['zh-Hans', 'kmh', 200, '200 米'],
  ['zh-Hant', 'kmh', 200, '200 公尺'],
  ['zh-HK', 'kmh', 200, '200 米'],
  ['zh-HK', 'kmh', 3200, '3.2 公里'],
])('%s, %s: %d m reads %s', (locale, units, metres, text) => {
  expect(plain(format(locale, units).distance(metres).text)).toBe(text);
});

test('in Britain short distances are in yards, and heights still in feet', () => {
  const british = format('en', 'mph', true, 'GB');
  expect(
    [150, 500, 800].map(metres => plain(british.distance(metres).text)),
  ).toEqual(['160 yd', '550 yd', '0.5 mi']);
  expect(plain(british.altitude(100).text)).toBe('328 ft');
  expect(format('en', 'kmh', true, 'GB').distance(150).unit).toBe('m');
});

test.each([
  [20, '1 min'],
  [3590, '1 h'],
  [4020, '1 h 7 min'],
])('%d s reads %s', (seconds, text) => {
  expect(plain(format('en').duration(seconds))).toBe(text);
});

test('times follow the clock setting, and dates the language', () => {
  const at = new Date(2027, 0, 6, 14, 5).getTime();
  expect(format('en').time(at)).toBe('14:05');
  expect(format('zh-Hant', 'kmh', false).time(at)).toBe('下午2:05');
  expect(format('zh-Hans').date(at)).toBe('2027年1月6日');
});

test("a driver's text is never read as a placeholder or a key", () => {
  const name = '{{name}} $t(appName) <b>';
  expect(createI18n('en').t('less', {name})).toBe(`Decrease: ${name}`);
});
