import type {Unsubscribe} from '@/services/Unsubscribe';

export type IncomingItem =
  /** Our own links, `geo:` links, quick actions and shortcuts; in the browser, the page's address. */
  {kind: 'link'; url: string} | {kind: 'share'; text: string};

export interface Incoming {
  /** Delivers each item once, beginning with the one that launched the app. */
  subscribe(listener: (item: IncomingItem) => void): Unsubscribe;
}
