import {type DrivePlan, driveHasProAtom, drivePlanAtom} from '@/atoms/drive';
import {entitlementAtom} from '@/atoms/entitlement';
import {localeAtom, unitsAtom} from '@/atoms/settings';
import {hasPro} from '@/models/Entitlement';
import type {Services} from '@/services/Services';

import type {Drive} from './Drive';
import {RunningDrive} from './RunningDrive';
import {demoWorld} from './demo/demoWorld';
import {realWorld} from './realWorld';

export function createDrive(services: Services): Drive {
  const {store} = services;
  let running: RunningDrive | null = null;

  const isPaidFor = (): boolean =>
    hasPro(store.get(entitlementAtom), Date.now());
  const release = (): void => {
    running?.close();
    running = null;
  };
  const stop = (): void => {
    release();
    store.set(drivePlanAtom, null);
  };
  const startDemo = (): void => {
    release();
    store.set(driveHasProAtom, true);
    const world = demoWorld(store.get(unitsAtom), store.get(localeAtom));
    running = new RunningDrive(services, world, stop);
    running.send({type: 'guide', destination: world.destination, route: null});
  };
  const startReal = (plan: DrivePlan): void => {
    if (!running?.world.real) {
      release();
      store.set(driveHasProAtom, isPaidFor());
      running = new RunningDrive(services, realWorld(services), stop);
    }
    if (plan.kind === 'guided') {
      running.send({
        type: 'guide',
        destination: plan.destination,
        route: plan.route ?? null,
      });
    }
  };

  // Pro bought on the way applies at once; one that lapses on the way lasts the drive.
  store.sub(
    entitlementAtom,
    () => isPaidFor() && store.set(driveHasProAtom, true),
  );

  return {
    start(plan) {
      // During a real drive, "Start HUD" or a demo link must not drop the route.
      if (plan.kind !== 'guided' && running?.world.real) {
        return;
      }
      if (plan.kind === 'demo') {
        startDemo();
      } else {
        startReal(plan);
      }
      store.set(drivePlanAtom, plan);
    },
    endGuidance() {
      running?.send({type: 'endGuidance'});
      if (running?.world.real) {
        store.set(drivePlanAtom, {kind: 'free'});
      }
    },
    endTrip: () => running?.send({type: 'endTrip'}),
    stop,
  };
}
