import type {ReactElement} from 'react';

import {Page} from '@/components/Page';

export function ObdPairScreen(): ReactElement {
  return <Page title="ObdPair">{null}</Page>;
}
