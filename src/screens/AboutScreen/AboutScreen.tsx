import type {ReactElement} from 'react';

import {Page} from '@/components/Page';

export function AboutScreen(): ReactElement {
  return <Page title="About">{null}</Page>;
}
