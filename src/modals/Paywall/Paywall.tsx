import type {ReactElement} from 'react';

import {Sheet, type SheetState} from '@/modals/Sheet';
import type {ProFeature} from '@/models/Entitlement';

export function Paywall(
  props: SheetState & {feature: ProFeature | null; onUnlocked: () => void},
): ReactElement {
  return <Sheet {...props} title="Pro" />;
}
