import type {Services} from '@/services/Services';

import type {Motion} from './Motion';

const GRAVITY_MS2 = 9.80665;

export function createMotion(_services: Services): Motion {
  return {
    watch(listener) {
      const report = (event: DeviceMotionEvent): void => {
        const {x, y, z} = event.accelerationIncludingGravity ?? {};
        if (x != null && y != null && z != null) {
          listener({
            x: x / GRAVITY_MS2,
            y: y / GRAVITY_MS2,
            z: z / GRAVITY_MS2,
            at: Date.now(),
          });
        }
      };
      window.addEventListener('devicemotion', report);
      return () => window.removeEventListener('devicemotion', report);
    },
  };
}
