import type {ReactElement} from 'react';

import {Page} from '@/components/Page';

export function TripDetailScreen(): ReactElement {
  return <Page title="TripDetail">{null}</Page>;
}
