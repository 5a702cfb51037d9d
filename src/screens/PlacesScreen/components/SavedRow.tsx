import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/IconButton';
import {PlaceRow} from '@/components/places/PlaceRow';
import {PLACE_ICONS} from '@/components/places/placeIcons';
import {useGoTo} from '@/hooks/useGoTo';
import {usePlaceNames} from '@/hooks/usePlaceNames';
import type {Place} from '@/models/Place';

export function SavedRow({
  place,
  onOptions,
}: {
  place: Place;
  onOptions: (place: Place) => void;
}): ReactElement {
  const {t} = useTranslation('places');
  const goTo = useGoTo();
  const destination = usePlaceNames()(place);
  return (
    <PlaceRow
      icon={PLACE_ICONS[place.kind]}
      title={destination.label}
      detail={destination.address}
      onPress={() => goTo(destination)}
      onLongPress={() => onOptions(place)}
      end={
        <IconButton
          icon={Ellipsis}
          tone="faint"
          label={t('options', {name: destination.label})}
          onPress={() => onOptions(place)}
        />
      }
    />
  );
}
