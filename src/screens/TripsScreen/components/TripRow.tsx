import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {tripLogAtom} from '@/atoms/trips';
import {ListRow} from '@/components/ListRow';
import {useFormat} from '@/hooks/useFormat';

export function TripRow({tripId}: {tripId: string}): ReactElement | null {
  const {t} = useTranslation('trips');
  const format = useFormat();
  const navigation = useNavigation();
  const log = useAtomValue(tripLogAtom);
  const trip = useMemo(() => log.read(tripId), [log, tripId]);
  if (!trip) {
    return null;
  }
  const figures = [
    format.duration(trip.movingS),
    t('averageOf', {speed: format.speed(trip.avgKmh).text}),
    trip.destinationLabel,
  ];
  return (
    <ListRow
      title={`${format.date(trip.startedAt)} · ${format.time(trip.startedAt)}`}
      detail={figures.filter(Boolean).join(' · ')}
      value={format.mileage(trip.distanceM).text}
      onPress={() => navigation.navigate('TripDetail', {tripId})}
    />
  );
}
