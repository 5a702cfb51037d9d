import Briefcase from 'lucide-react-native/icons/briefcase';
import Gauge from 'lucide-react-native/icons/gauge';
import House from 'lucide-react-native/icons/house';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';

import {Label} from '@/components/Label';
import {ListRow} from '@/components/ListRow';
import {Section} from '@/components/Section';

const SHORTCUTS = [
  ['hud', Gauge],
  ['home', House],
  ['work', Briefcase],
] as const;

export function ShortcutsSection(): ReactElement {
  const {t} = useTranslation(['native', 'common']);
  const app = t('common:appName');
  return (
    <Section title={t('car.shortcuts')}>
      <Label className="px-5 py-1 text-sm text-muted">
        {t('car.shortcutsHow')}
      </Label>
      {SHORTCUTS.map(([name, icon]) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`shortcut.${name}`)}
          detail={
            Platform.OS === 'ios'
              ? t('car.siri', {phrase: t(`siri.${name}`, {app})})
              : undefined
          }
        />
      ))}
    </Section>
  );
}
