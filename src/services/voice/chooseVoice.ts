import type {Locale} from '@/models/Language';

export interface SystemVoice {
  identifier: string;
  language: string;
  quality: string;
}

/**
 * The spoken languages that can read each locale's text, best first. Hong Kong
 * prefers Cantonese, which must never read for the other two.
 */
export const SPOKEN_TAGS: Record<Locale, string[]> = {
  en: ['en-US', 'en-GB', 'en'],
  'zh-Hans': ['zh-CN', 'cmn-CN', 'zh-SG', 'zh-TW', 'cmn', 'zh'],
  'zh-Hant': ['zh-TW', 'cmn-TW', 'zh-CN', 'cmn', 'zh'],
  'zh-HK': ['zh-HK', 'yue', 'zh-TW', 'cmn-TW', 'zh-CN', 'cmn', 'zh'],
  ja: ['ja-JP', 'ja'],
  ko: ['ko-KR', 'ko'],
  de: ['de-DE', 'de'],
  fr: ['fr-FR', 'fr'],
  es: ['es-ES', 'es'],
  pt: ['pt-BR', 'pt'],
};

export function chooseVoice<Candidate extends SystemVoice>(
  voices: Candidate[],
  locale: Locale,
): Candidate | undefined {
  return SPOKEN_TAGS[locale]
    .flatMap(tag => voices.filter(({language}) => language.startsWith(tag)))
    .at(0);
}
