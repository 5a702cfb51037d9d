import type {ReactElement} from 'react';

import {Page} from '@/components/Page';

export function RoutePreviewScreen(): ReactElement {
  return <Page title="RoutePreview">{null}</Page>;
}
