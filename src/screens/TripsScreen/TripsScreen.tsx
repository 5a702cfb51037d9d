import type {ReactElement} from 'react';

import {Page} from '@/components/Page';

export function TripsScreen(): ReactElement {
  return <Page title="Trips">{null}</Page>;
}
