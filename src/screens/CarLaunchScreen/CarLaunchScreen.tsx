import {useAtom} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';

import {settingsAtom} from '@/atoms/settings';
import {Notice} from '@/components/Notice';
import {Page} from '@/components/Page';
import {Section} from '@/components/Section';
import {SwitchRow} from '@/components/SwitchRow';

import {AutomationSection} from './sections/AutomationSection';
import {BluetoothSection} from './sections/BluetoothSection';
import {ShortcutsSection} from './sections/ShortcutsSection';

export function CarLaunchScreen(): ReactElement {
  const {t} = useTranslation(['native', 'settings']);
  const [{autoStart}, changeSettings] = useAtom(settingsAtom);
  return (
    <Page title={t('car.title')}>
      <Section first>
        <SwitchRow
          title={t('settings:car.autoStart')}
          detail={t('settings:car.autoStartDetail')}
          value={autoStart}
          onChange={value => changeSettings({autoStart: value})}
        />
      </Section>
      {autoStart && Platform.OS === 'android' && <BluetoothSection />}
      {autoStart && Platform.OS === 'ios' && <AutomationSection />}
      {Platform.OS === 'web' ? (
        <Notice tone="info" message={t('car.browser')} />
      ) : (
        <ShortcutsSection />
      )}
    </Page>
  );
}
