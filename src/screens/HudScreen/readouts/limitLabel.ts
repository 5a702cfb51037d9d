import type {TFunction} from 'i18next';

import type {SpeedLimit} from '@/models/SpeedLimit';

export function limitLabel(
  t: TFunction<['hud', 'common']>,
  limit: SpeedLimit,
): string {
  if (limit.kind !== 'posted') {
    return t(`limit.${limit.kind}`);
  }
  const value = t('common:quantity', {
    value: limit.value,
    unit: t(`common:unit.${limit.unit}`),
  });
  return t(limit.variable ? 'limit.variable' : 'limit.posted', {value});
}
