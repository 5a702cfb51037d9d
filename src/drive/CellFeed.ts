import type {CellOf, Layer} from '@/engine/roads/cell';
import {ANSWER_WITHIN_MS, type ServiceFailure} from '@/services/ServiceError';
import type {Unsubscribe} from '@/services/Unsubscribe';
import type {Need} from '@/services/roadData/RoadData';

import type {World} from './World';

const ASK_AGAIN_MS = 15_000;

export interface FeedListener<L extends Layer> {
  onCells?(cells: CellOf[L][]): void;
  onFailure?(failure: ServiceFailure | null): void;
}

const sameItems = <Item>(a: Item[], b: Item[]): boolean =>
  a.length === b.length && a.every(item => b.includes(item));

/** Keeps a changing set of cells supplied: what is stored at once, and the rest as it downloads. */
export class CellFeed<L extends Layer> {
  private keys: string[] = [];
  private need: Need | null = null;
  private cells: CellOf[L][] | null = null;
  private reads = 0;
  private download: AbortController | null = null;
  private timer?: ReturnType<typeof setTimeout>;
  private readonly unsubscribe: Unsubscribe;

  constructor(
    private readonly roadData: World['roadData'],
    private readonly layer: L,
    private readonly listener: FeedListener<L>,
  ) {
    this.unsubscribe = roadData.onChange(() => this.read());
  }

  /** Without a `need`, only stored cells are used and no request is made. */
  want(keys: string[], need: Need | null): void {
    if (need !== this.need || !sameItems(keys, this.keys)) {
      [this.keys, this.need] = [keys, need];
      this.cancel();
      void this.read();
    }
  }

  /** As `want`, but reports the cells even if they are the same. */
  renew(keys: string[], need: Need | null): void {
    this.cells = null;
    this.want(keys, need);
    void this.read();
  }

  close(): void {
    this.unsubscribe();
    this.cancel();
    this.reads++;
  }

  private async read(): Promise<void> {
    const read = ++this.reads;
    const {cells, missing} = await this.roadData.stored(this.layer, this.keys);
    if (read !== this.reads) {
      return;
    }
    if (!this.cells || !sameItems(cells, this.cells)) {
      this.cells = cells;
      this.listener.onCells?.(cells);
    }
    if (!missing.length || !this.need) {
      this.listener.onFailure?.(null);
    } else if (!this.download) {
      await this.fetch(missing, this.need);
    }
  }

  private async fetch(keys: string[], need: Need): Promise<void> {
    const download = new AbortController();
    this.download = download;
    this.timer = setTimeout(
      () => this.cells?.length || this.listener.onFailure?.('slow'),
      ANSWER_WITHIN_MS,
    );
    const {failure} = await this.roadData.load(
      this.layer,
      keys,
      need,
      download.signal,
    );
    if (download.signal.aborted) {
      return;
    }
    clearTimeout(this.timer);
    this.listener.onFailure?.(failure);
    this.timer = setTimeout(() => {
      this.download = null;
      void this.read();
    }, ASK_AGAIN_MS);
  }

  private cancel(): void {
    clearTimeout(this.timer);
    this.download?.abort();
    this.download = null;
  }
}
