import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from './IconButton';
import {Label} from './Label';

export function Header({
  title,
  children,
}: {
  title?: string;
  /** Follows the title, or takes its place. */
  children?: ReactNode;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-14 flex-row items-center gap-1 pl-2 pr-3">
      <IconButton
        icon={ArrowLeft}
        label={t('back')}
        onPress={navigation.goBack}
      />
      {title !== undefined && (
        <Label
          role="heading"
          weight="bold"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          className="flex-1 text-xl">
          {title}
        </Label>
      )}
      {children}
    </View>
  );
}
