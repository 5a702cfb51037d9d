import {
  driveViewAtom,
  lastPositionAtom,
  locationAccessAtom,
} from '@/atoms/drive';
import type {Wgs84} from '@/engine/geo/coordinate';
import {distanceM} from '@/engine/geo/measure';
import type {Services} from '@/services/Services';

import type {World} from './World';

/** Longer than a break, a level crossing or a queue: the driver has walked away. */
export const PARKED_UNSEEN_S = 15 * 60;
const NOTE_POSITION_EVERY_M = 500;

export function realWorld(services: Services): World {
  const {store, location, background} = services;
  return {
    real: true,
    roadData: services.roadData,
    routing: {routes: (...request) => services.routing.routes(...request)},
    run({onFix, onTick, onEnd}) {
      let parkedUnseenS = 0;
      let noted: Wgs84 | null = null;
      const notePosition = (everyM: number): void => {
        const position = store.get(driveViewAtom).car?.position;
        if (position && (!noted || distanceM(noted, position) >= everyM)) {
          noted = position;
          store.set(lastPositionAtom, {lat: position.lat, lon: position.lon});
        }
      };
      const stopWatching = location.watch(onFix, access =>
        store.set(locationAccessAtom, access),
      );
      const stopRunning = background.keepRunning({
        onStop: onEnd,
        onTick() {
          onTick();
          notePosition(NOTE_POSITION_EVERY_M);
          const inUse =
            background.isInFront() || store.get(driveViewAtom).car?.moving;
          parkedUnseenS = inUse ? 0 : parkedUnseenS + 1;
          if (parkedUnseenS >= PARKED_UNSEEN_S) {
            onEnd();
          }
        },
      });
      return () => {
        stopWatching();
        stopRunning();
        notePosition(0);
        store.set(locationAccessAtom, 'granted');
      };
    },
  };
}
