import type {ReactElement} from 'react';

import {Page} from '@/components/Page';

export function CalibrationScreen(): ReactElement {
  return <Page title="Calibration">{null}</Page>;
}
