import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {MapCredit} from '@/components/MapCredit';
import {Page} from '@/components/Page';

import {AreasSection} from './sections/AreasSection';
import {CacheSection} from './sections/CacheSection';
import {ServerSection} from './sections/ServerSection';

export function RoadDataScreen(): ReactElement {
  const {t} = useTranslation('roads');
  return (
    <Page title={t('title')}>
      <AreasSection />
      <CacheSection />
      <ServerSection />
      <MapCredit />
    </Page>
  );
}
