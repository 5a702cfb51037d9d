import type {CellOf, Layer} from '@/engine/roads/cell';

const MAX_BYTES = 48 * 2 ** 20;
/** Counted for each cell on top of its file, so that empty cells are bounded too. */
const OVERHEAD_BYTES = 4096;

export interface Decoded<L extends Layer> {
  cell: CellOf[L];
  size: number;
}

interface Held {
  cell: Promise<CellOf[Layer] | null>;
  size: number;
}

/** The decoded cells that were used last. */
export class CellMemory {
  private readonly held = new Map<string, Held>();
  private bytes = 0;

  /** `name` changes whenever the content does. Null if the cell cannot be read. */
  get<L extends Layer>(
    name: string,
    read: () => Promise<Decoded<L> | null>,
  ): Promise<CellOf[L] | null> {
    const held = this.held.get(name) ?? this.begin(name, read);
    this.held.delete(name);
    this.held.set(name, held);
    return held.cell as Promise<CellOf[L] | null>;
  }

  clear(): void {
    this.held.clear();
    this.bytes = 0;
  }

  private begin<L extends Layer>(
    name: string,
    read: () => Promise<Decoded<L> | null>,
  ): Held {
    const held: Held = {
      size: 0,
      cell: read()
        .catch(() => null)
        .then(decoded => {
          if (!decoded) {
            this.held.delete(name);
            return null;
          }
          if (this.held.get(name) === held) {
            held.size = decoded.size + OVERHEAD_BYTES;
            this.bytes += held.size;
            this.trim();
          }
          return decoded.cell;
        }),
    };
    return held;
  }

  private trim(): void {
    for (const [name, {size}] of this.held) {
      if (this.bytes <= MAX_BYTES) {
        return;
      }
      this.held.delete(name);
      this.bytes -= size;
    }
  }
}
