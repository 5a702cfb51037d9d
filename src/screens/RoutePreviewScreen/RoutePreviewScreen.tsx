import type {ReactElement} from 'react';

import type {ScreenProps} from '@/navigation/ScreenParams';

import {RoutePreview} from './RoutePreview';

export function RoutePreviewScreen({
  route: {params},
}: ScreenProps<'RoutePreview'>): ReactElement {
  // Another destination starts afresh: no old routes, choice or countdown.
  return <RoutePreview key={JSON.stringify(params)} {...params} />;
}
