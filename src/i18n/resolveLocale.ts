import {LANGUAGES, type Language, type Locale} from '@/models/Language';

const CANTONESE_REGIONS = ['hk', 'mo'];

const subtagsOf = (tag: string): string[] => tag.toLowerCase().split(/[-_#]+/);

const inHongKongOrMacau = (tag: string): boolean =>
  subtagsOf(tag).some(subtag => CANTONESE_REGIONS.includes(subtag));

function languageOf(tag: string): Language | undefined {
  const [language, ...rest] = subtagsOf(tag);
  if (language !== 'zh' && language !== 'yue') {
    return LANGUAGES.find(known => known === language);
  }
  const traditional =
    rest.includes('hant') ||
    rest.includes('tw') ||
    language === 'yue' ||
    inHongKongOrMacau(tag);
  return traditional && !rest.includes('hans') ? 'zh-Hant' : 'zh-Hans';
}

/** The chosen language, or the first of the phone's that the app speaks. */
export function resolveLocale(
  chosen: Language | 'system',
  languageTags: string[],
): Locale {
  const language =
    chosen === 'system'
      ? (languageTags.map(languageOf).find(Boolean) ?? 'en')
      : chosen;
  const regional =
    languageTags.find(tag => languageOf(tag) === 'zh-Hant') ?? languageTags[0];
  return language === 'zh-Hant' && inHongKongOrMacau(regional ?? '')
    ? 'zh-HK'
    : language;
}
