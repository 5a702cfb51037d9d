import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';

import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {Page} from './Page';

export function CrashFallback({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Page>
      <EmptyState icon={TriangleAlert} title={t('crashed')}>
        <Button title={t('retry')} onPress={resetErrorBoundary} />
      </EmptyState>
    </Page>
  );
}
