import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {Label} from '@/components/Label';
import {Tappable} from '@/components/Tappable';
import {useColors} from '@/hooks/useColors';

const GLOW = '#3DFFB0';
/** A windshield, and a turn arrow reflected in it. */
const GLASS = 'M13 13Q28 9 43 13L50 39Q28 35 6 39Z';
const ARROW = 'M23 32V25Q23 22 26 22H34M30 17.5 34.5 22 30 26.5';

export function SetUpCard(): ReactElement {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const colors = useColors();
  return (
    <Tappable
      label={t('setUp.title')}
      className="flex-row items-center gap-3.5 rounded-[14px] border border-outline p-3"
      onPress={() => navigation.navigate('Calibration')}>
      <View className="rounded-[10px] bg-black">
        <Svg
          width={56}
          height={50}
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round">
          <Path d={GLASS} stroke={colors.faint} strokeWidth={1.5} />
          <Path d={ARROW} stroke={GLOW} strokeWidth={3} />
        </Svg>
      </View>
      <View className="flex-1 gap-0.5">
        <Label weight="bold">{t('setUp.title')}</Label>
        <Label className="text-sm text-muted">{t('setUp.detail')}</Label>
      </View>
      <ChevronRight size={18} color={colors.faint} />
    </Tappable>
  );
}
