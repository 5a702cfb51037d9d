import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {G, Path} from 'react-native-svg';

import {glowAtom} from '@/atoms/glass';

const LAYERS = [1, 0.8, 0.62, 0.46, 0.32, 0.2];
const LAYER_OPACITY = 0.045;

/**
 * A phosphor halo under a path. Faint strokes of falling width stand in for a
 * blur filter, which react-native-svg draws on the CPU.
 */
export function Glow({
  d,
  color,
  reach,
  around = 0,
}: {
  d: string;
  color: string;
  /** How far the halo spreads. */
  reach: number;
  /** The width of the path's own stroke. */
  around?: number;
}): ReactElement | null {
  return useAtomValue(glowAtom) ? (
    <G
      fill="none"
      stroke={color}
      strokeOpacity={LAYER_OPACITY}
      strokeLinejoin="round">
      {LAYERS.map(share => (
        <Path key={share} d={d} strokeWidth={around + 2 * reach * share} />
      ))}
    </G>
  ) : null;
}
