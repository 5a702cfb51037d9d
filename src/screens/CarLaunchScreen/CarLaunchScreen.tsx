import type {ReactElement} from 'react';

import {Page} from '@/components/Page';

export function CarLaunchScreen(): ReactElement {
  return <Page title="CarLaunch">{null}</Page>;
}
