import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {Page} from '@/components/Page';
import {usePro} from '@/hooks/usePro';
import type {ScreenProps} from '@/navigation/ScreenParams';

import {LiveSection} from './sections/LiveSection';
import {OptionsSection} from './sections/OptionsSection';
import {ScanSection} from './sections/ScanSection';
import {usePairing} from './usePairing';
import {useScan} from './useScan';

export function ObdPairScreen({route}: ScreenProps<'ObdPair'>): ReactElement {
  const {t} = useTranslation(['obd', 'common']);
  const {isPro, requirePro} = usePro();
  const scan = useScan();
  const {profile, candidate, status, rpm, choose, change} = usePairing(
    route.params?.profileId,
    isPro,
  );

  if (!isPro) {
    return (
      <Page title={t('title')}>
        <EmptyState
          icon={Lock}
          title={t('locked.title')}
          message={t('locked.message')}>
          <Button
            title={t('locked.unlock')}
            onPress={() => requirePro('obd')}
          />
        </EmptyState>
      </Page>
    );
  }
  if (candidate) {
    return (
      <Page
        title={t('title')}
        footer={
          <Button
            look="secondary"
            title={t('common:cancel')}
            className="flex-1"
            onPress={() => choose(null)}
          />
        }>
        <LiveSection name={candidate.name} status={status} rpm={rpm} />
      </Page>
    );
  }
  if (profile.obdDeviceId !== null) {
    return (
      <Page title={t('title')}>
        <LiveSection
          name={profile.obdDeviceName ?? t('title')}
          status={status}
          rpm={rpm}
        />
        <OptionsSection profile={profile} change={change} />
      </Page>
    );
  }
  const isScanning = scan.state === 'scanning';
  return (
    <Page
      title={t('title')}
      footer={
        <Button
          title={t(
            isScanning
              ? 'scanning'
              : scan.state === 'idle'
                ? 'scan'
                : 'scanAgain',
          )}
          busy={isScanning}
          className="flex-1"
          onPress={scan.start}
        />
      }>
      <ScanSection
        scan={scan}
        onChoose={adapter => {
          scan.stop();
          choose(adapter);
        }}
      />
    </Page>
  );
}
