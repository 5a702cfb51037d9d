import type {Job} from '@/engine/jobs/job';

import type {Line, Point} from '../osm';

const PAGE_BITS = 14;
const PAGE_SIZE = 1 << PAGE_BITS;
const PAGE_MASK = PAGE_SIZE - 1;
const SLOTS_PER_NODE = 1.3;
const SCATTER = 0x9e3779b1;
const WORD = 2 ** 32;

/** A page holds the low word of each node's id, then the latitudes, then the longitudes. */
const LAT = PAGE_SIZE;
const LON = 2 * PAGE_SIZE;

/** Every node's position in 18 bytes, in whatever order the ids come. */
export class NodeStore {
  private count = 0;
  private readonly pages: Int32Array[] = [];
  /** The rest of each id, which tells ids apart up to 10¹². */
  private readonly highs: Uint8Array[] = [];
  /** An open-addressed table of node numbers, counted from 1. */
  private slots = new Uint32Array(1);

  add(id: number, lat: number, lon: number): void {
    const at = this.count & PAGE_MASK;
    if (at === 0) {
      this.pages.push(new Int32Array(3 * PAGE_SIZE));
      this.highs.push(new Uint8Array(PAGE_SIZE));
    }
    const number = this.count++ >> PAGE_BITS;
    const page = this.pages[number];
    page[at] = id;
    page[LAT + at] = lat;
    page[LON + at] = lon;
    this.highs[number][at] = id / WORD;
  }

  /** Call after the last `add` and before the first look-up. */
  *index(): Job<void> {
    const {count, pages} = this;
    const size = Math.ceil(count * SLOTS_PER_NODE) + 1;
    const slots = (this.slots = new Uint32Array(size));
    const {imul} = Math;
    for (let node = 0; node < count;) {
      const page = pages[node >> PAGE_BITS];
      for (let at = 0; at < PAGE_SIZE && node < count; at++) {
        let slot = (imul(page[at], SCATTER) >>> 1) % size;
        while (slots[slot]) {
          slot = (slot + 1) % size;
        }
        slots[slot] = ++node;
      }
      yield;
    }
  }

  lineOf(nodeIds: number[]): Line {
    const {pages, highs, count} = this;
    const lat: number[] = [];
    const lon: number[] = [];
    for (let i = 0, node = -1, end = nodeIds.length; i < end; i++) {
      const low = nodeIds[i] | 0;
      const high = (nodeIds[i] / WORD) & 0xff;
      // A way's nodes were mostly drawn one after another.
      const isNext =
        ++node < count &&
        pages[node >> PAGE_BITS][node & PAGE_MASK] === low &&
        highs[node >> PAGE_BITS][node & PAGE_MASK] === high;
      if (!isNext) {
        node = this.find(low, high);
      }
      if (node < 0) {
        lat[i] = lon[i] = NaN;
      } else {
        const page = pages[node >> PAGE_BITS];
        lat[i] = page[LAT + (node & PAGE_MASK)];
        lon[i] = page[LON + (node & PAGE_MASK)];
      }
    }
    return {lat, lon};
  }

  locate(id: number): Point | undefined {
    const {lat, lon} = this.lineOf([id]);
    return Number.isNaN(lat[0]) ? undefined : {lat: lat[0], lon: lon[0]};
  }

  /** The node's number, or -1. */
  private find(low: number, high: number): number {
    const {slots, pages, highs} = this;
    const size = slots.length;
    for (let slot = (Math.imul(low, SCATTER) >>> 1) % size; ;) {
      const node = slots[slot] - 1;
      if (
        node < 0 ||
        (pages[node >> PAGE_BITS][node & PAGE_MASK] === low &&
          highs[node >> PAGE_BITS][node & PAGE_MASK] === high)
      ) {
        return node;
      }
      slot = (slot + 1) % size;
    }
  }
}
