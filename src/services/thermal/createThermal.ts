import type {Services} from '@/services/Services';

import {phoneModule} from '../../../modules/windshield';
import type {Thermal} from './Thermal';

export function createThermal(_services: Services): Thermal {
  const native = phoneModule();
  return {
    watch(listener) {
      const changes = native.addListener('onThermal', ({state}) =>
        listener(state),
      );
      listener(native.thermalState());
      return () => changes.remove();
    },
  };
}
