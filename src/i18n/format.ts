import dayjs from 'dayjs';
import type {i18n} from 'i18next';

import {
  METRES_PER_FOOT,
  METRES_PER_MILE,
  type SpeedUnit,
  fromKmh,
} from '@/engine/geo/units';
import type {Locale} from '@/models/Language';

const DECIMAL_COMMA: Locale[] = ['de', 'fr', 'es', 'pt'];

/** A figure and its unit, apart for layouts that size them differently. */
export interface Quantity {
  value: string;
  unit: string;
  text: string;
}

/** Figures as the driver's language and units write them. */
export interface Format {
  decimal(value: number, digits: number): string;
  /** Rounded for a glance: 10 m steps, then tenths, then whole kilometres or miles. */
  distance(metres: number): Quantity;
  /** Always in kilometres or miles, to a tenth. */
  mileage(metres: number): Quantity;
  altitude(metres: number): Quantity;
  speed(kmh: number): Quantity;
  duration(seconds: number): string;
  time(at: number | string): string;
  date(at: number | string): string;
}

export function createFormat(
  {t, language}: Pick<i18n, 't' | 'language'>,
  units: SpeedUnit,
  uses24HourClock: boolean,
): Format {
  const comma = DECIMAL_COMMA.includes(language as Locale);
  const decimal = (value: number, digits: number): string =>
    value.toFixed(digits).replace('.', comma ? ',' : '.');
  const quantity = (
    amount: number,
    digits: number,
    name: 'm' | 'km' | 'ft' | 'mi' | SpeedUnit,
  ): Quantity => {
    const value = decimal(amount, digits);
    const unit = t(`unit.${name}`);
    return {value, unit, text: t('quantity', {value, unit})};
  };
  const {short, long, shortM, longM, shortBelow} =
    units === 'mph'
      ? ({
          short: 'ft',
          long: 'mi',
          shortM: METRES_PER_FOOT,
          longM: METRES_PER_MILE,
          shortBelow: 1000,
        } as const)
      : ({
          short: 'm',
          long: 'km',
          shortM: 1,
          longM: 1000,
          shortBelow: 1000,
        } as const);

  return {
    decimal,
    distance(metres) {
      const small = Math.max(0, metres) / shortM;
      const step = small < 300 ? 10 : 50;
      const rounded = Math.round(small / step) * step;
      const large = metres / longM;
      return rounded < shortBelow
        ? quantity(rounded, 0, short)
        : quantity(large, large < 9.95 ? 1 : 0, long);
    },
    mileage: metres => quantity(metres / longM, 1, long),
    altitude: metres => quantity(Math.round(metres / shortM) + 0, 0, short),
    speed: kmh => quantity(fromKmh(kmh, units), 0, units),
    duration(seconds) {
      const total = Math.max(seconds > 0 ? 1 : 0, Math.round(seconds / 60));
      const parts = {hours: Math.floor(total / 60), minutes: total % 60};
      if (!parts.hours) {
        return t('duration.minutes', parts);
      }
      return t(parts.minutes ? 'duration.both' : 'duration.hours', parts);
    },
    time(at) {
      const moment = dayjs(at);
      return uses24HourClock
        ? moment.format('H:mm')
        : t(moment.hour() < 12 ? 'clock.am' : 'clock.pm', {
            time: moment.format('h:mm'),
          });
    },
    date: at =>
      new Date(at).toLocaleDateString(language, {
        year: 'numeric',
        month: 'short',
        day: 'numeric',
      }),
  };
}
