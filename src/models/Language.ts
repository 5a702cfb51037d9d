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
