import {LANGUAGES} from '@/models/Language';

import {resolveLocale} from '../resolveLocale';
import {RESOURCES} from '../resources';

const PLURAL = /(_ordinal)?_(zero|one|two|few|many|other)$/;

const flatten = (tree, path = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[path + key, value]]
      : flatten(value, `${path}${key}.`),
  );

const stringsOf = locale => flatten({...RESOURCES[locale]()});

/** The placeholders of each key, with its plural forms taken together. */
function shapeOf(locale) {
  const shape = {};
  for (const [key, text] of stringsOf(locale)) {
    const base = key.replace(PLURAL, '');
    const names = [...text.matchAll(/{{\s*(\w+)/g)].map(([, name]) => name);
    shape[base] = [...new Set([...(shape[base] ?? []), ...names])].sort();
  }
  return shape;
}

test.each(LANGUAGES)(
  '%s has every key, with the same placeholders',
  language => {
    expect(shapeOf(language)).toEqual(shapeOf('en'));
  },
);

test("Hong Kong's wording overrides only keys that exist", () => {
  expect(shapeOf('zh-Hant')).toMatchObject(shapeOf('zh-HK'));
});

test.each(LANGUAGES)(
  '%s has every plural form that its numbers need',
  language => {
    const keys = stringsOf(language).map(([key]) => key);
    const missing = keys
      .filter(key => PLURAL.test(key))
      .flatMap(key => {
        const rules = new Intl.PluralRules(language, {
          type: key.includes('_ordinal_') ? 'ordinal' : 'cardinal',
        });
        return Array.from({length: 30}, (_, count) =>
          key.replace(/[a-z]+$/, rules.select(count)),
        );
      })
      .filter(key => !keys.includes(key));
    expect([...new Set(missing)]).toEqual([]);
  },
);

test.each([
  ['zh', 'zh-Hans'],
  ['zh-CN', 'zh-Hans'],
  ['zh-SG', 'zh-Hans'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh-TW', 'zh-Hant'],
  ['zh-Hant-CN', 'zh-Hant'],
  ['zh-HK', 'zh-HK'],
  ['zh_MO_#Hant', 'zh-HK'],
  ['yue-HK', 'zh-HK'],
  ['pt-BR', 'pt'],
  ['en-HK', 'en'],
  ['nl-NL', 'en'],
])('a phone set to %s gets %s', (tag, locale) => {
  expect(resolveLocale('system', [tag])).toBe(locale);
});

test('the first language that the app speaks wins, and the setting wins over it', () => {
  expect(resolveLocale('system', ['nl-NL', 'de-DE', 'en-GB'])).toBe('de');
  expect(resolveLocale('ja', ['de-DE'])).toBe('ja');
  expect(resolveLocale('zh-Hant', ['en-HK'])).toBe('zh-HK');
});
