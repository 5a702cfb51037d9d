import type {ReactElement} from 'react';

import {Page} from '@/components/Page';

export function RoadDataScreen(): ReactElement {
  return <Page title="RoadData">{null}</Page>;
}
