import type {Job} from '@/engine/jobs/job';
import type {PlaceCell} from '@/engine/roads/cell';
import {type CellIndex, indexCell} from '@/engine/search/indexCell';
import {runJob} from '@/services/jobs/runJob';
import type {Loaded} from '@/services/roadData/RoadData';

export type PlaceLayer = PlaceCell['layer'];

type Read = (keys: string[]) => Promise<Loaded<PlaceLayer>>;

const idOf = ({layer, key, sourceId, datum, fetchedAt}: PlaceCell): string =>
  `${layer} ${key} ${sourceId} ${datum} ${fetchedAt}`;

/** The indexed cells in memory. */
export class IndexShelf {
  /** A new list whenever a cell is added. */
  indexes: CellIndex[] = [];
  places = 0;
  private readonly byId = new Map<string, CellIndex>();
  private readonly covered = {
    places: new Set<string>(),
    towns: new Set<string>(),
  };
  private building: Promise<void> = Promise.resolve();
  /** An older shelf's indexes, which serve again if their cells are still stored. */
  private readonly spare?: Map<string, CellIndex>;

  constructor(older?: IndexShelf) {
    this.spare = older?.byId;
  }

  /** Whether a source has answered for the key, if only that nothing is there. */
  covers(layer: PlaceLayer, key: string): boolean {
    return this.covered[layer].has(key);
  }

  /** Reads and indexes those of the keys that are not covered yet. */
  async fill(
    layer: PlaceLayer,
    keys: string[],
    read: Read,
  ): Promise<Loaded<PlaceLayer>['failure']> {
    const wanted = keys.filter(key => !this.covers(layer, key));
    if (!wanted.length) {
      return null;
    }
    const {cells, missing, failure} = await read(wanted);
    if (cells.length) {
      // One at a time, so that no cell is indexed twice.
      const add = (): Promise<void> => runJob(this.add(cells));
      await (this.building = this.building.then(add, add));
    }
    const absent = new Set(missing);
    for (const key of wanted.filter(each => !absent.has(each))) {
      this.covered[layer].add(key);
    }
    return missing.length ? failure : null;
  }

  private *add(cells: PlaceCell[]): Job<void> {
    for (const cell of cells) {
      const id = idOf(cell);
      if (!this.byId.has(id)) {
        this.byId.set(id, this.spare?.get(id) ?? (yield* indexCell(cell)));
        this.places += cell.lat.length;
      }
    }
    if (this.byId.size > this.indexes.length) {
      this.indexes = [...this.byId.values()];
    }
  }
}
