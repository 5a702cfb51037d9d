import type {SpeechFailure} from './Speech';

/** The browser and the phones share the Web Speech error codes. */
const FAILURES: Record<string, SpeechFailure> = {
  'not-allowed': 'denied',
  network: 'offline',
  'no-speech': 'silence',
  'speech-timeout': 'silence',
  aborted: 'silence',
  interrupted: 'silence',
};

export const failureFor = (code: string): SpeechFailure =>
  FAILURES[code] ?? 'unavailable';
