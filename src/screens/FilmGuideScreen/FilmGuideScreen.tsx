import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Label} from '@/components/Label';
import {Page} from '@/components/Page';
import {SafetyNotes} from '@/components/SafetyNotes';
import {Section} from '@/components/Section';

import {NumberedLine} from './components/NumberedLine';
import {PlacementDiagram} from './components/PlacementDiagram';

const PARTS = ['phone', 'film', 'view'] as const;
const STEPS = ['place', 'mark', 'clean', 'wet', 'press', 'dry'] as const;

export function FilmGuideScreen(): ReactElement {
  const {t} = useTranslation(['glass', 'common']);
  return (
    <Page title={t('film.title')}>
      <Section first>
        <View className="gap-3 pb-2">
          <Label className="px-5 text-muted">{t('film.why')}</Label>
          <PlacementDiagram />
        </View>
        {PARTS.map((part, index) => (
          <NumberedLine
            key={part}
            number={index + 1}
            text={t(`film.part.${part}`)}
          />
        ))}
      </Section>
      <Section title={t('film.stepsTitle')}>
        {STEPS.map((step, index) => (
          <NumberedLine
            key={step}
            number={index + 1}
            text={t(`film.step.${step}`)}
          />
        ))}
      </Section>
      <Section title={t('common:safety.title')}>
        <SafetyNotes />
      </Section>
    </Page>
  );
}
