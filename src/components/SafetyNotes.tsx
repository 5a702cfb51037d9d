import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Glasses from 'lucide-react-native/icons/glasses';
import Grip from 'lucide-react-native/icons/grip';
import Scale from 'lucide-react-native/icons/scale';
import Signpost from 'lucide-react-native/icons/signpost';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ListRow} from './ListRow';

const NOTES = [
  ['low', ArrowDownToLine],
  ['mat', Grip],
  ['laws', Scale],
  ['sunglasses', Glasses],
  ['mapData', Signpost],
] as const;

export function SafetyNotes(): ReactElement {
  const {t} = useTranslation();
  return (
    <View>
      {NOTES.map(([note, icon]) => (
        <ListRow key={note} icon={icon} title={t(`safety.${note}`)} />
      ))}
    </View>
  );
}
