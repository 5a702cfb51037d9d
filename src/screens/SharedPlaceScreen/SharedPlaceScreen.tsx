import Link from 'lucide-react-native/icons/link';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {Page} from '@/components/Page';
import {useColors} from '@/hooks/useColors';
import type {ScreenProps} from '@/navigation/ScreenParams';

import {useSharedPlace} from './useSharedPlace';

export function SharedPlaceScreen(
  props: ScreenProps<'SharedPlace'>,
): ReactElement {
  const {t} = useTranslation(['places', 'common']);
  const colors = useColors();
  const {share, failure, retry} = useSharedPlace(props);
  const search = (look: 'primary' | 'secondary'): ReactElement => (
    <Button
      look={look}
      title={t('share.search')}
      onPress={() => props.navigation.replace('Search')}
    />
  );
  return (
    <Page title={t('share.title')}>
      {share.kind === 'none' && (
        <EmptyState
          icon={MapPinOff}
          title={t('share.noneTitle')}
          message={t(`share.none.${share.reason}`)}>
          {search('primary')}
        </EmptyState>
      )}
      {share.kind === 'short-link' &&
        (failure ? (
          <EmptyState
            icon={WifiOff}
            title={t('share.failedTitle')}
            message={failure}>
            <Button title={t('common:retry')} onPress={retry} />
            {search('secondary')}
          </EmptyState>
        ) : (
          <EmptyState
            icon={Link}
            title={t('share.opening')}
            message={t('share.contacts', {host: share.host})}>
            <ActivityIndicator aria-hidden color={colors.accent} />
          </EmptyState>
        ))}
    </Page>
  );
}
