import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '@/components/IconButton';
import {Label} from '@/components/Label';
import {ProgressBar} from '@/components/ProgressBar';

export function ImportProgress({
  name,
  share,
  onCancel,
}: {
  name: string;
  share: number;
  onCancel: () => void;
}): ReactElement {
  const {t} = useTranslation(['roads', 'common']);
  const title = t('import.running', {name});
  return (
    <View className="min-h-14 flex-row items-center gap-2 rounded-[14px] bg-tint py-2 pl-4 pr-1">
      <View className="flex-1 gap-2">
        <Label weight="medium" numberOfLines={2} className="text-[15px]">
          {title}
        </Label>
        <ProgressBar label={title} fraction={share} />
      </View>
      <IconButton icon={X} label={t('common:cancel')} onPress={onCancel} />
    </View>
  );
}
