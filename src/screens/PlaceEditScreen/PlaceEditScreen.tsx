import type {ReactElement} from 'react';

import {Page} from '@/components/Page';

export function PlaceEditScreen(): ReactElement {
  return <Page title="PlaceEdit">{null}</Page>;
}
