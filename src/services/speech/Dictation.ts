import type {SpeechFailure, SpeechListener} from './Speech';

const FIRST_WORD_WITHIN_MS = 8000;
/** Some recognizers never decide that the driver has finished. */
const PAUSE_MS = 2000;

/** Turns a recognizer's events into exactly one final text or one failure. */
export class Dictation {
  isOver = false;
  private text = '';
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly listener: SpeechListener,
    private readonly stopRecognizer: () => void,
  ) {}

  started(): void {
    this.endAfter(FIRST_WORD_WITHIN_MS);
  }

  heard(words: string, final: boolean): void {
    if (this.isOver) {
      return;
    }
    const text = words.trim();
    if (final) {
      this.text = text || this.text;
      this.end('silence');
    } else if (text && text !== this.text) {
      this.text = text;
      this.endAfter(PAUSE_MS);
      this.listener.onText(text, false);
    }
  }

  /** What was heard so far outranks the failure. */
  end(failure: SpeechFailure): void {
    if (this.isOver) {
      return;
    }
    this.cancel();
    if (this.text) {
      this.listener.onText(this.text, true);
    } else {
      this.listener.onFailure(failure);
    }
  }

  cancel(): void {
    if (!this.isOver) {
      this.isOver = true;
      clearTimeout(this.timer);
      this.stopRecognizer();
    }
  }

  private endAfter(ms: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.end('silence'), ms);
  }
}
