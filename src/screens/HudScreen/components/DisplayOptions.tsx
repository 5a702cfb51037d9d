import {useAtom} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {settingsAtom} from '@/atoms/settings';
import {Section} from '@/components/Section';
import {SwitchRow} from '@/components/SwitchRow';
import {DisplayControls} from '@/components/glass/DisplayControls';

import {ColorChoices} from './ColorChoices';

export function DisplayOptions(): ReactElement {
  const {t} = useTranslation('settings');
  const [settings, change] = useAtom(settingsAtom);
  return (
    <>
      <Section first>
        <ColorChoices />
        <DisplayControls />
      </Section>
      <Section>
        <SwitchRow
          title={t('sound.voice')}
          value={settings.voice}
          onChange={voice => change({voice})}
        />
        <SwitchRow
          title={t('sound.beep')}
          value={settings.beep}
          onChange={beep => change({beep})}
        />
      </Section>
    </>
  );
}
