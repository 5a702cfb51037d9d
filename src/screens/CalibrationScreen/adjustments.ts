import type {Format} from '@/i18n/format';
import {
  type CarProfile,
  OFFSET_Y,
  type Range,
  SPEED_FACTOR,
  STRETCH,
  TILT_DEG,
} from '@/models/CarProfile';

/** The ones that show on the glass. */
export const OPTICAL = ['stretchX', 'tiltDeg', 'offsetY'] as const;

export type Adjustment = (typeof OPTICAL)[number] | 'speedFactor';

/** The part of a profile that this screen edits. */
export type Setup = Pick<CarProfile, Adjustment | 'orientation' | 'mirrorAxis'>;

export const setupOf = (profile: CarProfile): Setup => ({
  orientation: profile.orientation,
  mirrorAxis: profile.mirrorAxis,
  stretchX: profile.stretchX,
  tiltDeg: profile.tiltDeg,
  offsetY: profile.offsetY,
  speedFactor: profile.speedFactor,
});

export const flipped = ({mirrorAxis}: Setup): Partial<Setup> => ({
  mirrorAxis: mirrorAxis === 'vertical' ? 'horizontal' : 'vertical',
});

function signed(value: number): string {
  const whole = Math.round(value);
  return whole < 0 ? `−${-whole}` : whole > 0 ? `+${whole}` : '0';
}

export const ADJUSTMENTS: Record<
  Adjustment,
  {range: Range; read: (value: number, format: Format) => string}
> = {
  stretchX: {
    range: STRETCH,
    read: (value, format) => `${format.decimal(value, 2)}×`,
  },
  tiltDeg: {range: TILT_DEG, read: value => `${signed(value)}°`},
  offsetY: {range: OFFSET_Y, read: value => signed(value * 100)},
  speedFactor: {
    range: SPEED_FACTOR,
    read: value => `${signed((value - 1) * 100)}\u00a0%`,
  },
};
