import type {ReactElement} from 'react';

import {Page} from '@/components/Page';

export function CarProfilesScreen(): ReactElement {
  return <Page title="CarProfiles">{null}</Page>;
}
