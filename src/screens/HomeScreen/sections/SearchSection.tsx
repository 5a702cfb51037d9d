import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import Car from 'lucide-react-native/icons/car';
import Mic from 'lucide-react-native/icons/mic';
import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {activeProfileAtom} from '@/atoms/profiles';
import {IconButton} from '@/components/IconButton';
import {Label} from '@/components/Label';
import {Tappable} from '@/components/Tappable';
import {useColors} from '@/hooks/useColors';

/** The blue top: the active car, and the way into search. */
export function SearchSection(): ReactElement {
  const {t} = useTranslation(['home', 'search', 'common']);
  const navigation = useNavigation();
  const colors = useColors();
  const name = useAtomValue(activeProfileAtom).name || t('common:myCar');
  return (
    <View className="gap-3 px-5 pb-6 pt-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Label
          role="heading"
          weight="bold"
          className="shrink text-[22px] leading-7 text-white">
          {t('whereTo')}
        </Label>
        <Tappable
          label={t('car', {name})}
          className="max-w-full justify-center"
          onPress={() => navigation.navigate('CarProfiles')}>
          <View className="min-h-8 flex-row items-center gap-1.5 rounded-full bg-[#0A4FA8] px-3">
            <Car size={16} color={colors.white} style={{flexShrink: 0}} />
            <Label
              weight="medium"
              numberOfLines={1}
              className="shrink text-sm text-white">
              {name}
            </Label>
          </View>
        </Tappable>
      </View>
      <View className="flex-row items-center rounded-[10px] bg-surface pr-1">
        <Tappable
          label={t('search:placeholder')}
          className="min-h-[52px] flex-1 flex-row items-center gap-2.5 pl-4"
          onPress={() => navigation.navigate('Search')}>
          <Search size={20} color={colors.faint} />
          <Label numberOfLines={1} className="flex-1 text-muted">
            {t('search:placeholder')}
          </Label>
        </Tappable>
        <IconButton
          icon={Mic}
          tone="accent"
          label={t('search:voice.start')}
          onPress={() => navigation.navigate('Search', {listen: true})}
        />
      </View>
    </View>
  );
}
