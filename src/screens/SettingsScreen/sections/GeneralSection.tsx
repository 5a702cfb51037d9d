import {useAtom} from 'jotai';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {settingsAtom} from '@/atoms/settings';
import {ChoiceChips} from '@/components/ChoiceChips';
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
      <ListRow
        title={t('units')}
        end={
          <ChoiceChips
            label={t('units')}
            value={units}
            choices={[
              {value: 'kmh', title: t('common:unit.kmh')},
              {value: 'mph', title: t('common:unit.mph')},
            ]}
            onChange={chosen => change({units: chosen})}
          />
        }
      />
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
