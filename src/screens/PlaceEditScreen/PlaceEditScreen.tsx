import {useAtomValue} from 'jotai';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {placesAtom} from '@/atoms/places';
import {EmptyState} from '@/components/EmptyState';
import {Page} from '@/components/Page';
import type {ScreenProps} from '@/navigation/ScreenParams';

import {PlaceForm} from './components/PlaceForm';

export function PlaceEditScreen({
  route,
}: ScreenProps<'PlaceEdit'>): ReactElement {
  const {t} = useTranslation('places');
  const places = useAtomValue(placesAtom);
  // The form outlives a deletion by the moment that it takes to slide away.
  const [place] = useState(places.find(({id}) => id === route.params.placeId));
  return place ? (
    <PlaceForm place={place} />
  ) : (
    <Page title={t('edit.title')}>
      <EmptyState icon={MapPinOff} title={t('edit.gone')} />
    </Page>
  );
}
