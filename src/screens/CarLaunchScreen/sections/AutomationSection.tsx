import {useSetAtom} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, View} from 'react-native';

import {toastAtom} from '@/atoms/toast';
import {Button} from '@/components/Button';
import {Label} from '@/components/Label';
import {Section} from '@/components/Section';

const STEPS = [1, 2, 3, 4] as const;

/** iOS lets no app open itself, but Shortcuts may open it. */
export function AutomationSection(): ReactElement {
  const {t} = useTranslation('native');
  const toast = useSetAtom(toastAtom);
  const openShortcuts = (): void => {
    void Linking.openURL('shortcuts://').catch(() =>
      toast({message: t('car.ios.missing')}),
    );
  };
  return (
    <Section title={t('car.ios.heading')}>
      <View className="gap-4 px-5 pb-3 pt-1">
        <Label className="text-sm text-muted">{t('car.ios.how')}</Label>
        {STEPS.map(step => (
          <View key={step} className="flex-row items-start gap-3">
            <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-tint">
              <Label weight="bold" className="text-sm text-accent">
                {step}
              </Label>
            </View>
            <Label className="flex-1">
              {t(`car.ios.step${step}`, {action: t('shortcut.hud')})}
            </Label>
          </View>
        ))}
        <Button title={t('car.ios.open')} onPress={openShortcuts} />
      </View>
    </Section>
  );
}
