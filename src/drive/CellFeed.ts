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
  private failure: ServiceFailure | null = null;
  private download = new AbortController();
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
      if (need) {
        void this.fetch(need);
      }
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
    // Where every cell is at hand, a server that fails is of no concern to the driver.
    this.listener.onFailure?.(missing.length ? this.failure : null);
  }

  private async fetch(need: Need): Promise<void> {
    const {signal} = this.download;
    this.timer = setTimeout(
      () => this.cells?.length || this.settle('slow'),
      ANSWER_WITHIN_MS,
    );
    const {failure} = await this.roadData.load(
      this.layer,
      this.keys,
      need,
      signal,
    );
    if (!signal.aborted) {
      clearTimeout(this.timer);
      this.settle(failure);
      if (failure) {
        this.timer = setTimeout(() => this.fetch(need), ASK_AGAIN_MS);
      }
    }
  }

  private settle(failure: ServiceFailure | null): void {
    this.failure = failure;
    void this.read();
  }

  private cancel(): void {
    clearTimeout(this.timer);
    this.download.abort();
    this.download = new AbortController();
  }
}
