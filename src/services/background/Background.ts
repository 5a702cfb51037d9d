import type {Unsubscribe} from '@/services/Unsubscribe';

export interface BackgroundListener {
  /** Once a second, also with the screen off. */
  onTick(): void;
  /** The driver ended the drive from its notification. */
  onStop(): void;
}

export interface Background {
  isInFront(): boolean;
  /** Keeps location, audio and the clock running until it is unsubscribed. */
  keepRunning(listener: BackgroundListener): Unsubscribe;
}

export const TICK_MS = 1000;
