import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '@/components/IconButton';
import {Label} from '@/components/Label';
import {usePlaceEdits} from '@/hooks/usePlaceEdits';
import type {Place} from '@/models/Place';

/** Buttons serve a screen reader and a list of hundreds, where dragging serves neither. */
export function ReorderRow({
  place,
  index,
  total,
}: {
  place: Place;
  index: number;
  total: number;
}): ReactElement {
  const {t} = useTranslation('places');
  const edits = usePlaceEdits();
  const moves = [
    {key: 'moveTop', icon: ArrowUpToLine, to: 0},
    {key: 'moveUp', icon: ArrowUp, to: Math.max(0, index - 1)},
    {key: 'moveDown', icon: ArrowDown, to: Math.min(total - 1, index + 1)},
  ] as const;
  return (
    <View className="min-h-16 flex-row items-center border-b border-line py-2 pl-5 pr-2">
      <Label numberOfLines={2} className="flex-1 text-[17px]">
        {place.label}
      </Label>
      {moves.map(({key, icon, to}) => (
        <IconButton
          key={key}
          icon={icon}
          tone="accent"
          label={t(key, {name: place.label})}
          disabled={to === index}
          onPress={() => edits.move(place, to)}
        />
      ))}
    </View>
  );
}
