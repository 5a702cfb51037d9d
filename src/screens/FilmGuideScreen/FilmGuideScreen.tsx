import type {ReactElement} from 'react';

import {Page} from '@/components/Page';

export function FilmGuideScreen(): ReactElement {
  return <Page title="FilmGuide">{null}</Page>;
}
