import type {Wgs84} from '@/engine/geo/coordinate';
import {countryAt} from '@/engine/geo/region';
import type {Reader} from '@/engine/search/results';
import {namesOf} from '@/engine/steps/names';
import {nameFor} from '@/i18n/names';
import type {Locale} from '@/models/Language';

export const readerAt = (near: Wgs84, locale: Locale): Reader => ({
  country: countryAt(near),
  nameOf(tags) {
    const names = namesOf(tags);
    return names ? nameFor(names, locale) : '';
  },
});
