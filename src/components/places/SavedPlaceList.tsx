import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {placesAtom} from '@/atoms/places';
import {Chip} from '@/components/Chip';
import {Label} from '@/components/Label';
import {usePlaceNames} from '@/hooks/usePlaceNames';
import type {Destination} from '@/models/Place';

import {PLACE_ICONS} from './placeIcons';

/** As many as a sheet shows without becoming a list to read through. */
const SHOWN = 12;

/** Home, Work and the first favourites, for a sheet. */
export function SavedPlaceList({
  onChoose,
}: {
  onChoose: (destination: Destination) => void;
}): ReactElement {
  const {t} = useTranslation('places');
  const named = usePlaceNames();
  const places = useAtomValue(placesAtom);
  return (
    <View className="flex-row flex-wrap gap-2 px-5 py-2">
      {places.length === 0 && (
        <Label className="text-sm text-muted">{t('noneSaved')}</Label>
      )}
      {places.slice(0, SHOWN).map(place => (
        <Chip
          key={place.id}
          icon={PLACE_ICONS[place.kind]}
          title={named(place).label}
          onPress={() => onChoose(named(place))}
        />
      ))}
    </View>
  );
}
