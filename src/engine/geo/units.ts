export type SpeedUnit = 'kmh' | 'mph';

export const KMH_PER_MS = 3.6;
export const METRES_PER_MILE = 1609.344;
export const METRES_PER_FOOT = 0.3048;

const KMH_PER: Record<SpeedUnit, number> = {
  kmh: 1,
  mph: METRES_PER_MILE / 1000,
};

export const toKmh = (value: number, unit: SpeedUnit): number =>
  value * KMH_PER[unit];

export const fromKmh = (kmh: number, unit: SpeedUnit): number =>
  kmh / KMH_PER[unit];
