import {useCallback} from 'react';

import type {DrivePlan} from '@/atoms/drive';
import {askAtom} from '@/atoms/prompts';
import {settingsAtom} from '@/atoms/settings';
import {navigationRef} from '@/navigation/navigationRef';

import {useLocationAccess} from './useLocationAccess';
import {usePro} from './usePro';
import {useServices} from './useServices';

/**
 * The one way onto the HUD, for taps, links and shortcuts alike: Pro, the safety
 * notes, then location. During a drive it changes the plan and keeps the trip.
 * Resolves to false if the driver backed out.
 */
export function useStartDrive(): (plan: DrivePlan) => Promise<boolean> {
  const services = useServices();
  const {requirePro} = usePro();
  const askForLocation = useLocationAccess();
  return useCallback(
    async plan => {
      const {store} = services;
      if (plan.kind === 'guided' && !(await requirePro('navigation'))) {
        return false;
      }
      if (!store.get(settingsAtom).safetyNotesSeen) {
        if (!(await store.set(askAtom, {kind: 'safetyNotes'}))) {
          return false;
        }
        store.set(settingsAtom, {safetyNotesSeen: true});
      }
      if (plan.kind !== 'demo') {
        await askForLocation();
      }
      services.drive.start(plan);
      navigationRef.navigate('Hud', undefined, {pop: true});
      return true;
    },
    [services, requirePro, askForLocation],
  );
}
