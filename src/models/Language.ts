export const LANGUAGES = [
  'en',
  'zh-Hans',
  'zh-Hant',
  'ja',
  'ko',
  'de',
  'fr',
  'es',
  'pt',
] as const;

export type Language = (typeof LANGUAGES)[number];

/** Traditional Chinese has Taiwan's wording, with Hong Kong's laid over it as `zh-HK`. */
export const LOCALES = [...LANGUAGES, 'zh-HK'] as const;

export type Locale = (typeof LOCALES)[number];

/** Each in its own words, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
  ja: '日本語',
  ko: '한국어',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  pt: 'Português',
};
