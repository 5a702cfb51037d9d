import {FlashList} from '@shopify/flash-list';
import {useAtomValue} from 'jotai';
import Lock from 'lucide-react-native/icons/lock';
import Route from 'lucide-react-native/icons/route';
import Share from 'lucide-react-native/icons/share';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {tripIdsAtom} from '@/atoms/trips';
import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {Notice} from '@/components/Notice';
import {Page} from '@/components/Page';
import {usePro} from '@/hooks/usePro';
import {useStartDrive} from '@/hooks/useStartDrive';

import {TripRow} from './components/TripRow';
import {useExportTrips} from './useExportTrips';

export function TripsScreen(): ReactElement {
  const {t} = useTranslation('trips');
  const ids = useAtomValue(tripIdsAtom);
  const {isPro} = usePro();
  const startDrive = useStartDrive();
  const csv = useExportTrips();

  if (!ids.length) {
    return (
      <Page title={t('title')}>
        <EmptyState
          icon={Route}
          title={t('empty.title')}
          message={t('empty.message')}>
          <Button
            title={t('empty.drive')}
            onPress={() => startDrive({kind: 'free'})}
          />
        </EmptyState>
      </Page>
    );
  }
  return (
    <Page
      title={t('title')}
      scrolls={false}
      footer={
        <Button
          look="secondary"
          icon={isPro ? Share : Lock}
          title={t('export')}
          busy={csv.busy}
          className="flex-1"
          onPress={csv.start}
        />
      }>
      {csv.failed && <Notice message={t('exportFailed')} />}
      <FlashList
        data={ids}
        keyExtractor={id => id}
        renderItem={({item}) => <TripRow tripId={item} />}
      />
    </Page>
  );
}
