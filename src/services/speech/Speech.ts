import type {Locale} from '@/models/Language';
import type {Unsubscribe} from '@/services/Unsubscribe';

export type SpeechAccess = 'unasked' | 'granted' | 'denied' | 'unavailable';
export type SpeechFailure = 'denied' | 'unavailable' | 'silence' | 'offline';

export interface SpeechListener {
  onText(text: string, final: boolean): void;
  onFailure(failure: SpeechFailure): void;
}

export interface Speech {
  access(): Promise<SpeechAccess>;
  /** Asks for the microphone if need be, and ends with one final text or one failure. */
  listen(locale: Locale, listener: SpeechListener): Unsubscribe;
}
