import type {ReactElement} from 'react';

import {Page} from '@/components/Page';

export function SearchScreen(): ReactElement {
  return <Page title="Search">{null}</Page>;
}
