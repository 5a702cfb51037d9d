import {useAtomValue} from 'jotai';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {unitsAtom} from '@/atoms/settings';
import {type Format, createFormat} from '@/i18n/format';

import {useServices} from './useServices';

export function useFormat(): Format {
  const {t, i18n} = useTranslation();
  const {language} = i18n;
  const units = useAtomValue(unitsAtom);
  const {uses24HourClock, regionCode} = useServices().device;
  return useMemo(
    () => createFormat({t, language}, units, uses24HourClock, regionCode),
    [t, language, units, uses24HourClock, regionCode],
  );
}
