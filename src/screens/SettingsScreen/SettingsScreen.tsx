import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Page} from '@/components/Page';
import {Section} from '@/components/Section';
import {DisplayControls} from '@/components/glass/DisplayControls';

import {SettingSwitch} from './components/SettingSwitch';
import {AboutSection} from './sections/AboutSection';
import {AlertsSection} from './sections/AlertsSection';
import {CarSection} from './sections/CarSection';
import {GeneralSection} from './sections/GeneralSection';
import {ProSection} from './sections/ProSection';
import {SoundSection} from './sections/SoundSection';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation('settings');
  return (
    <Page title={t('title')}>
      <ProSection />
      <GeneralSection />
      <SoundSection />
      <AlertsSection />
      <Section title={t('display.title')}>
        <DisplayControls />
        <SettingSwitch name="dimAtNight" title={t('display.nightDim')} />
        <SettingSwitch name="glow" title={t('display.glow')} />
        <SettingSwitch
          name="pixelShift"
          title={t('display.pixelShift')}
          detail={t('display.pixelShiftDetail')}
        />
      </Section>
      <CarSection />
      <AboutSection />
    </Page>
  );
}
