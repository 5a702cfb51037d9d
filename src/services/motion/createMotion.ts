import {Accelerometer} from 'expo-sensors';
import {Platform} from 'react-native';

import type {Services} from '@/services/Services';

import type {Motion} from './Motion';

const SAMPLE_MS = 200;

export function createMotion(_services: Services): Motion {
  // iOS reports gravity, and Android the force that holds the phone up against it.
  const sign = Platform.OS === 'ios' ? -1 : 1;
  return {
    watch(listener) {
      Accelerometer.setUpdateInterval(SAMPLE_MS);
      const samples = Accelerometer.addListener(({x, y, z}) =>
        listener({x: sign * x, y: sign * y, z: sign * z, at: Date.now()}),
      );
      return () => samples.remove();
    },
  };
}
