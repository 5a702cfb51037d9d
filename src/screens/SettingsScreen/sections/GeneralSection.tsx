import {useAtom} from 'jotai';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {settingsAtom} from '@/atoms/settings';
import {ChoiceChips} from '@/components/ChoiceChips';
import {Label} from '@/components/Label';
import {ListRow} from '@/components/ListRow';
import {Section} from '@/components/Section';
import {LANGUAGE_NAMES} from '@/models/Language';

import {LanguageSheet} from '../modals/LanguageSheet';

export function GeneralSection(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const [{units, language}, change] = useAtom(settingsAtom);
  const [choosing, setChoosing] = useState(false);
  return (
    <Section>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-5 py-1">
        <Label>{t('units')}</Label>
        <ChoiceChips
          label={t('units')}
          value={units}
          choices={[
            {value: 'kmh', title: t('common:unit.kmh')},
            {value: 'mph', title: t('common:unit.mph')},
          ]}
          onChange={chosen => change({units: chosen})}
        />
      </View>
      <ListRow
        title={t('language')}
        value={
          language === 'system' ? t('systemLanguage') : LANGUAGE_NAMES[language]
        }
        onPress={() => setChoosing(true)}
      />
      <LanguageSheet visible={choosing} onClose={() => setChoosing(false)} />
    </Section>
  );
}
