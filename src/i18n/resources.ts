import type {Locale} from '@/models/Language';

import * as de from './locales/de';
import * as en from './locales/en';
import * as es from './locales/es';
import * as fr from './locales/fr';
import * as ja from './locales/ja';
import * as ko from './locales/ko';
import * as pt from './locales/pt';
import * as zhHK from './locales/zh-HK';
import * as zhHans from './locales/zh-Hans';
import * as zhHant from './locales/zh-Hant';

export type Namespace = keyof typeof en;

/** Thunks, so that only the languages in use are loaded. */
export const RESOURCES: Record<Locale, () => Record<Namespace, object>> = {
  en: () => en,
  'zh-Hans': () => zhHans,
  'zh-Hant': () => zhHant,
  'zh-HK': () => zhHK,
  ja: () => ja,
  ko: () => ko,
  de: () => de,
  fr: () => fr,
  es: () => es,
  pt: () => pt,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}
