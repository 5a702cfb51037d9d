import type {Locale} from '@/models/Language';
import type {Names} from '@/models/Route';

export const nameFor = (names: Names, locale: Locale): string =>
  names[locale] ?? names.name;
