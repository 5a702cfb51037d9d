import {drivePlanAtom} from '@/atoms/drive';
import type {Services} from '@/services/Services';

import type {Drive} from './Drive';

export function createDrive({store}: Services): Drive {
  return {
    start: plan => store.set(drivePlanAtom, plan),
    endGuidance: () => store.set(drivePlanAtom, {kind: 'free'}),
    endTrip: () => undefined,
    stop: () => store.set(drivePlanAtom, null),
  };
}
