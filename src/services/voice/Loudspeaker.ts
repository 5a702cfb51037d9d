import type {Locale} from '@/models/Language';

import type {Tone} from './Voice';

/** What differs between a phone's sound and the browser's. */
export interface Loudspeaker {
  /** Silence before a sentence, in which an idle Bluetooth link wakes. */
  leadInMs: number;
  /** How long other audio stays ducked after a sound, so that its end is not cut. */
  holdMs: number;
  /** The identifier of a voice for the locale. */
  findVoice(locale: Locale): Promise<string | undefined>;
  /** `onEnd` may never come. */
  speak(
    text: string,
    voice: string,
    volume: number,
    onEnd: (finished: boolean) => void,
  ): void;
  hush(): void;
  play(tone: Tone): void;
  setDucking(ducking: boolean): void;
  isInCall(): boolean;
}
