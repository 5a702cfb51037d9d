import type {ReactElement} from 'react';

import {Page} from '@/components/Page';

export function SharedPlaceScreen(): ReactElement {
  return <Page title="SharedPlace">{null}</Page>;
}
