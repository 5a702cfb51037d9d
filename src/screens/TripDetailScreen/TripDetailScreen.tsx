import {useAtomValue, useSetAtom} from 'jotai';
import Route from 'lucide-react-native/icons/route';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {profilesAtom} from '@/atoms/profiles';
import {toastAtom} from '@/atoms/toast';
import {deleteTripAtom, saveTripAtom, tripLogAtom} from '@/atoms/trips';
import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {Label} from '@/components/Label';
import {ListRow} from '@/components/ListRow';
import {Page} from '@/components/Page';
import {Section} from '@/components/Section';
import {useFormat} from '@/hooks/useFormat';
import type {ScreenProps} from '@/navigation/ScreenParams';

export function TripDetailScreen({
  navigation,
  route: {
    params: {tripId},
  },
}: ScreenProps<'TripDetail'>): ReactElement {
  const {t} = useTranslation(['trips', 'common']);
  const format = useFormat();
  const log = useAtomValue(tripLogAtom);
  const trip = useMemo(() => log.read(tripId), [log, tripId]);
  const car = useAtomValue(profilesAtom).find(({id}) => id === trip?.profileId);
  const [remove, restore] = [
    useSetAtom(deleteTripAtom),
    useSetAtom(saveTripAtom),
  ];
  const toast = useSetAtom(toastAtom);

  if (!trip) {
    return (
      <Page title={t('title')}>
        <EmptyState icon={Route} title={t('deleted')} />
      </Page>
    );
  }
  const deleteTrip = (): void => {
    navigation.goBack();
    remove(trip.id);
    toast({
      message: t('deleted'),
      action: {label: t('common:undo'), onPress: () => restore(trip)},
    });
  };
  return (
    <Page
      title={format.date(trip.startedAt)}
      footer={
        <Button
          look="danger"
          title={t('delete')}
          className="flex-1"
          onPress={deleteTrip}
        />
      }>
      <Section first>
        <Label
          weight="bold"
          maxFontSizeMultiplier={1.3}
          className="px-5 py-3 text-4xl text-accent">
          {format.mileage(trip.distanceM).text}
        </Label>
        <ListRow
          title={t('drivingTime')}
          value={format.duration(trip.movingS)}
        />
        <ListRow title={t('average')} value={format.speed(trip.avgKmh).text} />
        <ListRow title={t('top')} value={format.speed(trip.maxKmh).text} />
      </Section>
      <Section>
        <ListRow title={t('start')} value={format.time(trip.startedAt)} />
        <ListRow title={t('end')} value={format.time(trip.endedAt)} />
        {!!trip.destinationLabel && (
          <ListRow title={t('destination')} value={trip.destinationLabel} />
        )}
        {car && (
          <ListRow title={t('car')} value={car.name || t('common:myCar')} />
        )}
      </Section>
    </Page>
  );
}
