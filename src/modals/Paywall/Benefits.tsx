import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Label} from '@/components/Label';
import {useColors} from '@/hooks/useColors';
import {PRO_FEATURES, type ProFeature} from '@/models/Entitlement';

/** What Pro unlocks, led by the feature that the driver reached for. */
export function Benefits({wanted}: {wanted: ProFeature | null}): ReactElement {
  const {t} = useTranslation('paywall');
  const colors = useColors();
  const features = new Set([wanted ?? PRO_FEATURES[0], ...PRO_FEATURES]);
  return (
    <View className="gap-1">
      {[...features].map(feature => (
        <View key={feature} className="flex-row items-center gap-2">
          <Check size={18} color={colors.accent} />
          <Label
            weight={feature === wanted ? 'bold' : 'regular'}
            className="flex-1 text-[15px]">
            {t(`feature.${feature}`)}
          </Label>
        </View>
      ))}
    </View>
  );
}
