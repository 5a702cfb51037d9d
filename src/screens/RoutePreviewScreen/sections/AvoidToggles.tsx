import {useAtom} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {settingsAtom} from '@/atoms/settings';
import {Chip} from '@/components/Chip';

const OPTIONS = ['avoidTolls', 'avoidHighways'] as const;

export function AvoidToggles({onChange}: {onChange: () => void}): ReactElement {
  const {t} = useTranslation('route');
  const [settings, change] = useAtom(settingsAtom);
  return (
    <View className="flex-1 flex-row flex-wrap gap-2">
      {OPTIONS.map(option => (
        <Chip
          key={option}
          title={t(option)}
          selected={settings[option]}
          onPress={() => {
            change({[option]: !settings[option]});
            onChange();
          }}
        />
      ))}
    </View>
  );
}
