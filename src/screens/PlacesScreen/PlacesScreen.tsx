import type {ReactElement} from 'react';

import {Page} from '@/components/Page';

export function PlacesScreen(): ReactElement {
  return <Page title="Places">{null}</Page>;
}
