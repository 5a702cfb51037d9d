import type {Job} from '@/engine/jobs/job';

import type {Line, Point} from '../osm';

const PAGE_BITS = 14;
const PAGE_SIZE = 1 << PAGE_BITS;
const PAGE_MASK = PAGE_SIZE - 1;
const SLOTS_PER_NODE = 1.5;
const SCATTER = 0x9e3779b1;

/** Every node's position in 22 bytes, in whatever order the ids come. */
export class NodeStore {
  private count = 0;
  private readonly ids: Float64Array[] = [];
  private readonly positions: Int32Array[] = [];
  /** An open-addressed table of node numbers, counted from 1. */
  private slots = new Uint32Array(1);

  add(id: number, lat: number, lon: number): void {
    const page = this.count >> PAGE_BITS;
    const at = this.count++ & PAGE_MASK;
    if (at === 0) {
      this.ids.push(new Float64Array(PAGE_SIZE));
      this.positions.push(new Int32Array(2 * PAGE_SIZE));
    }
    const positions = this.positions[page];
    this.ids[page][at] = id;
    positions[2 * at] = lat;
    positions[2 * at + 1] = lon;
  }

  /** Call after the last `add` and before the first look-up. */
  *index(): Job<void> {
    const size = Math.ceil(this.count * SLOTS_PER_NODE) + 1;
    this.slots = new Uint32Array(size);
    for (let node = 0; node < this.count; node++) {
      const id = this.ids[node >> PAGE_BITS][node & PAGE_MASK];
      this.slots[this.slotOf(id)] = node + 1;
      if ((node & PAGE_MASK) === PAGE_MASK) {
        yield;
      }
    }
  }

  lineOf(nodeIds: number[]): Line {
    const lat: number[] = [];
    const lon: number[] = [];
    for (let i = 0; i < nodeIds.length; i++) {
      const node = this.slots[this.slotOf(nodeIds[i])] - 1;
      if (node < 0) {
        lat[i] = lon[i] = NaN;
      } else {
        const positions = this.positions[node >> PAGE_BITS];
        lat[i] = positions[2 * (node & PAGE_MASK)];
        lon[i] = positions[2 * (node & PAGE_MASK) + 1];
      }
    }
    return {lat, lon};
  }

  locate(id: number): Point | undefined {
    const {lat, lon} = this.lineOf([id]);
    return Number.isNaN(lat[0]) ? undefined : {lat: lat[0], lon: lon[0]};
  }

  /** The slot that holds the id, or the empty one where it belongs. */
  private slotOf(id: number): number {
    const {slots, ids} = this;
    const size = slots.length;
    let slot = (Math.imul(id, SCATTER) >>> 1) % size;
    for (let node; (node = slots[slot] - 1) >= 0; slot = (slot + 1) % size) {
      if (ids[node >> PAGE_BITS][node & PAGE_MASK] === id) {
        break;
      }
    }
    return slot;
  }
}
