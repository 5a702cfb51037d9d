import 'intl-pluralrules';

import {type BackendModule, createInstance, type i18n} from 'i18next';

import type {Locale} from '@/models/Language';

import {type Namespace, RESOURCES} from './resources';

const bundled: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read: (locale, namespace, done) =>
    done(null, RESOURCES[locale as Locale]()[namespace as Namespace]),
};

export function createI18n(locale: Locale): i18n {
  const instance = createInstance().use(bundled);
  void instance.init({
    lng: locale,
    load: 'currentOnly',
    fallbackLng: {'zh-HK': ['zh-Hant', 'en'], default: ['en']},
    ns: Object.keys(RESOURCES.en()),
    defaultNS: 'common',
    initAsync: false,
    // Nothing here is HTML, and a driver's text is never read as a key or a placeholder.
    interpolation: {escapeValue: false, skipOnVariables: true},
  });
  return instance;
}
