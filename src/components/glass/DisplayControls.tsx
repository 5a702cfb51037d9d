import {useAtom} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {settingsAtom} from '@/atoms/settings';
import {ChoiceChips} from '@/components/ChoiceChips';
import {Label} from '@/components/Label';
import {SliderRow} from '@/components/SliderRow';
import {MIN_BRIGHTNESS, settingsSchema} from '@/models/Settings';

const BRIGHTNESS = {min: MIN_BRIGHTNESS, max: 1, step: 0.05};

/** Brightness, the map, and what this phone shows: on the HUD and in Settings. */
export function DisplayControls(): ReactElement {
  const {t} = useTranslation('hud');
  const [settings, change] = useAtom(settingsAtom);
  return (
    <>
      <SliderRow
        title={t('menu.brightness')}
        reading={t('percent', {value: Math.round(settings.brightness * 100)})}
        range={BRIGHTNESS}
        value={settings.brightness}
        onChange={brightness => change({brightness})}
      />
      <View className="gap-2 px-5 py-2">
        <Label>{t('menu.map')}</Label>
        <ChoiceChips
          label={t('menu.map')}
          choices={settingsSchema.shape.mapMode.options.map(value => ({
            value,
            title: t(`menu.mapMode.${value}`),
          }))}
          value={settings.mapMode}
          onChange={mapMode => change({mapMode})}
        />
      </View>
      <View className="gap-2 px-5 py-2">
        <Label>{t('menu.role')}</Label>
        <ChoiceChips
          label={t('menu.role')}
          choices={settingsSchema.shape.hudRole.options.map(value => ({
            value,
            title: t(`menu.hudRole.${value}`),
          }))}
          value={settings.hudRole}
          onChange={hudRole => change({hudRole})}
        />
      </View>
    </>
  );
}
