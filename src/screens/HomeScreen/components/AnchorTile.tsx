import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '@/components/IconButton';
import {Label} from '@/components/Label';
import {Tappable} from '@/components/Tappable';
import {PLACE_ICONS} from '@/components/places/placeIcons';
import {useColors} from '@/hooks/useColors';
import type {Anchor, Place} from '@/models/Place';

import {useJourney} from '../useJourney';

export function AnchorTile({
  kind,
  place,
  className,
  onPress,
  onOptions,
}: {
  kind: Anchor;
  place?: Place;
  className?: string;
  onPress: () => void;
  onOptions?: () => void;
}): ReactElement {
  const {t} = useTranslation('places');
  const colors = useColors();
  const Icon = PLACE_ICONS[kind];
  const name = t(`kind.${kind}`);
  const detail = useJourney(place) ?? place?.label ?? t('tapToSet');
  return (
    <View className={className}>
      <Tappable
        label={`${name}, ${detail}`}
        className="min-h-[112px] grow justify-between gap-3 rounded-[14px] bg-tint p-4"
        onPress={onPress}
        onLongPress={onOptions}>
        <Icon size={26} color={colors.accent} />
        <View>
          <Label weight="bold" className="text-lg leading-6">
            {name}
          </Label>
          <Label numberOfLines={2} className="text-sm text-muted">
            {detail}
          </Label>
        </View>
      </Tappable>
      {onOptions && (
        <IconButton
          icon={Ellipsis}
          tone="faint"
          label={t('options', {name})}
          className="absolute right-1 top-1.5"
          onPress={onOptions}
        />
      )}
    </View>
  );
}
