import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Label} from '@/components/Label';

import type {AdapterState} from '../useAdapter';
import {ProblemNotice} from './ProblemNotice';

export function LiveSection({
  name,
  status,
  rpm,
}: AdapterState & {name: string}): ReactElement {
  const {t} = useTranslation('obd');
  const isWell = status === 'connecting' || status === 'connected';
  return (
    <>
      <View className="items-center gap-1 px-5 py-5">
        <Label weight="bold" className="text-center text-lg">
          {name}
        </Label>
        <Label
          aria-live="polite"
          className="text-center text-[15px] text-muted">
          {t(isWell ? status : 'retrying')}
        </Label>
        <Label
          testID="obd-rpm"
          weight="bold"
          className="pt-3 text-[56px] leading-[64px] text-accent"
          style={{fontVariant: ['tabular-nums']}}>
          {rpm === null ? '--' : Math.round(rpm)}
        </Label>
        <Label className="text-sm text-muted">{t('rpm')}</Label>
      </View>
      {!isWell && <ProblemNotice problem={status} />}
    </>
  );
}
