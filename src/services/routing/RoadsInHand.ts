import type {RoadCell} from '@/engine/roads/cell';
import type {ServiceFailure} from '@/services/ServiceError';
import type {Loaded, RoadData} from '@/services/roadData/RoadData';

/** Optional cells are read until the graph has this many edges, which bounds its time and memory. */
const EDGE_BUDGET = 150_000;
const KEYS_PER_READ = 24;

/** The cells gathered for one trip, and which keys they account for. */
export class RoadsInHand {
  /** Goes up whenever the cells change. */
  version = 0;
  private readonly held = new Map<string, RoadCell>();
  private readonly covered = new Set<string>();

  constructor(private readonly roadData: RoadData) {}

  get cells(): RoadCell[] {
    return [...this.held.values()];
  }

  covers(layer: RoadCell['layer'], keys: string[]): boolean {
    return keys.every(key => this.covered.has(layer + key));
  }

  async read(layer: RoadCell['layer'], keys: string[]): Promise<void> {
    const wanted = keys.filter(key => !this.covered.has(layer + key));
    this.add(layer, wanted, await this.roadData.stored(layer, wanted));
  }

  /** Also completes the cells at an imported area's edge. Resolves to why some are still missing. */
  async download(
    layer: RoadCell['layer'],
    keys: string[],
  ): Promise<ServiceFailure | null> {
    const loaded = await this.roadData.load(layer, keys, 'asked');
    this.add(layer, keys, loaded);
    return loaded.missing.length ? (loaded.failure ?? 'refused') : null;
  }

  /** Reads stored streets in the order given, as far as the budget goes. */
  async readWhileRoom(keys: string[]): Promise<void> {
    for (let i = 0; i < keys.length && this.hasRoom(); i += KEYS_PER_READ) {
      await this.read('roads', keys.slice(i, i + KEYS_PER_READ));
    }
  }

  private hasRoom(): boolean {
    const edges = this.cells.reduce((sum, cell) => sum + cell.edgeTo.length, 0);
    return edges < EDGE_BUDGET;
  }

  private add(
    layer: string,
    keys: string[],
    {cells, missing}: Loaded<RoadCell['layer']>,
  ): void {
    for (const cell of cells) {
      const place = `${layer} ${cell.datum} ${cell.key}`;
      if (this.held.get(place) !== cell) {
        this.held.set(place, cell);
        this.version++;
      }
    }
    const absent = new Set(missing);
    for (const key of keys.filter(wanted => !absent.has(wanted))) {
      this.covered.add(layer + key);
    }
  }
}
