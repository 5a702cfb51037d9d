import type {Unsubscribe} from '@/services/Unsubscribe';

export type ThermalState = 'nominal' | 'fair' | 'serious' | 'critical';

export interface Thermal {
  /** Reports the present state, then each change. */
  watch(listener: (state: ThermalState) => void): Unsubscribe;
}
