import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Label} from '@/components/Label';
import {ProgressBar} from '@/components/ProgressBar';

export function DownloadProgress({
  done,
  total,
}: {
  done: number;
  total: number;
}): ReactElement {
  const {t} = useTranslation('search');
  return (
    <View className="gap-2 px-5 py-2">
      <Label className="text-sm text-muted">{t('downloading')}</Label>
      <ProgressBar label={t('downloading')} fraction={done / total} />
    </View>
  );
}
