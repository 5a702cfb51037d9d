import camera from '@/assets/sounds/camera.wav';
import overspeed from '@/assets/sounds/overspeed.wav';
import turn from '@/assets/sounds/turn.wav';

import type {Tone} from './Voice';

export const TONES: Record<Tone, number> = {overspeed, camera, turn};
