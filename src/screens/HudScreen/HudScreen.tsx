import type {ReactElement} from 'react';

import {Page} from '@/components/Page';

export function HudScreen(): ReactElement {
  return <Page title="Hud">{null}</Page>;
}
