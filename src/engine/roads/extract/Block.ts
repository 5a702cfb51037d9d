import {PbfReader} from 'pbf';

import type {Job} from '@/engine/jobs/job';

import {type Tags, UNITS_PER_DEGREE} from '../cell';
import type {MapEncoder} from '../encode/MapEncoder';
import type {OsmMember} from '../osm';
import {isReadKey} from '../tags/kept';
import type {NodeStore} from './NodeStore';

const NODES_PER_STEP = 1024;
const ELEMENTS_PER_STEP = 64;
const NANODEGREES_PER_UNIT = 1e9 / UNITS_PER_DEGREE;
const MAX_LAT = 90 * UNITS_PER_DEGREE;
const MAX_LON = 180 * UNITS_PER_DEGREE;
const MEMBER_TYPES: OsmMember['type'][] = ['node', 'way', 'relation'];
const NO_TAGS: Tags = {};

export type ElementKind = 'nodes' | 'ways' | 'relations';

/** By the field that a group's elements are stored in. */
const KINDS: Partial<Record<number, ElementKind>> = {
  1: 'nodes',
  2: 'nodes',
  3: 'ways',
  4: 'relations',
};
const DENSE_NODES = 2;

export interface Group {
  kind: ElementKind;
  bytes: Uint8Array;
}

/** Throws where a length in a damaged file points past the end. */
function endOfField(pbf: PbfReader): number {
  const end = pbf.readVarint() + pbf.pos;
  if (!(end <= pbf.length)) {
    throw new RangeError('A field runs past its block.');
  }
  return end;
}

function readVarints(pbf: PbfReader): number[] {
  const values: number[] = [];
  for (let i = 0, end = endOfField(pbf); pbf.pos < end; i++) {
    values[i] = pbf.readVarint();
  }
  return values;
}

function readDeltas(pbf: PbfReader): number[] {
  const values: number[] = [];
  for (let i = 0, sum = 0, end = endOfField(pbf); pbf.pos < end; i++) {
    values[i] = sum += pbf.readSVarint();
  }
  return values;
}

/** One `PrimitiveBlock` of the OSM PBF format. Its strings are decoded only when a kept tag uses them. */
export class Block {
  readonly groups: Group[] = [];
  private readonly pbf: PbfReader;
  private readonly stringAt: number[] = [];
  private readonly strings = new Map<number, string>();
  private readonly keys = new Map<number, string>();
  private scale = 1;
  private latOffset = 0;
  private lonOffset = 0;

  private constructor(bytes: Uint8Array) {
    this.pbf = new PbfReader(bytes);
  }

  static *open(bytes: Uint8Array): Job<Block> {
    const block = new Block(bytes);
    const {pbf, stringAt} = block;
    for (let field; (field = pbf.nextField());) {
      if (field === 1) {
        for (const end = endOfField(pbf); pbf.nextField(end);) {
          if (stringAt.push(pbf.pos) % (8 * NODES_PER_STEP) === 0) {
            yield;
          }
        }
      } else if (field === 2) {
        const group = pbf.readBytes();
        const kind = KINDS[group[0] >> 3];
        if (kind) {
          block.groups.push({kind, bytes: group});
        }
      } else if (field === 17) {
        block.scale = pbf.readVarint() / NANODEGREES_PER_UNIT;
      } else if (field === 19) {
        block.latOffset = pbf.readVarint(true) / NANODEGREES_PER_UNIT;
      } else if (field === 20) {
        block.lonOffset = pbf.readVarint(true) / NANODEGREES_PER_UNIT;
      }
    }
    if (!stringAt.length) {
      throw new RangeError('A block has no string table.');
    }
    return block;
  }

  *read({kind, bytes}: Group, nodes: NodeStore, into: MapEncoder): Job<void> {
    const pbf = new PbfReader(bytes);
    for (let field, count = 1; (field = pbf.nextField()); count++) {
      const end = endOfField(pbf);
      if (field === DENSE_NODES) {
        yield* this.readDenseNodes(pbf, end, nodes, into);
      } else {
        this.readElement(kind, pbf, end, nodes, into);
      }
      pbf.pos = end;
      if (count % ELEMENTS_PER_STEP === 0) {
        yield;
      }
    }
  }

  private *readDenseNodes(
    pbf: PbfReader,
    end: number,
    nodes: NodeStore,
    into: MapEncoder,
  ): Job<void> {
    const columns: Partial<Record<number, PbfReader>> = {};
    for (let field; (field = pbf.nextField(end));) {
      columns[field] = new PbfReader(pbf.readBytes());
    }
    const {1: ids, 8: lats, 9: lons, 10: pairs} = columns;
    if (!ids || !lats || !lons) {
      return;
    }
    for (let id = 0, lat = 0, lon = 0, i = 1; ids.pos < ids.length; i++) {
      id += ids.readSVarint();
      lat += lats.readSVarint();
      lon += lons.readSVarint();
      let tags: Record<string, string> | undefined;
      if (pairs) {
        for (let key; pairs.pos < pairs.length && (key = pairs.readVarint());) {
          tags = this.withTag(tags, key, pairs.readVarint());
        }
      }
      this.addNode(id, lat, lon, tags, nodes, into);
      if (i % NODES_PER_STEP === 0) {
        yield;
      }
    }
  }

  private addNode(
    id: number,
    rawLat: number,
    rawLon: number,
    tags: Tags | undefined,
    nodes: NodeStore,
    into: MapEncoder,
  ): void {
    const lat = this.latOffset + this.scale * rawLat;
    const lon = this.lonOffset + this.scale * rawLon;
    if (
      lat >= -MAX_LAT &&
      lat <= MAX_LAT &&
      lon >= -MAX_LON &&
      lon <= MAX_LON
    ) {
      nodes.add(id, lat, lon);
      if (tags) {
        into.addNode(id, {lat: Math.trunc(lat), lon: Math.trunc(lon)}, tags);
      }
    }
  }

  /** Nodes, ways and relations number their fields alike: id, keys, values, then their own from 8. */
  private readElement(
    kind: ElementKind,
    pbf: PbfReader,
    end: number,
    nodes: NodeStore,
    into: MapEncoder,
  ): void {
    let id = 0;
    let keys: number[] = [];
    let values: number[] = [];
    const own = [0, 0, 0];
    for (let field; (field = pbf.nextField(end));) {
      if (field === 1) {
        id = kind === 'nodes' ? pbf.readSVarint() : pbf.readVarint(true);
      } else if (field === 2) {
        keys = readVarints(pbf);
      } else if (field === 3) {
        values = readVarints(pbf);
      } else if (field >= 8 && field <= 10) {
        own[field - 8] = pbf.pos;
      }
    }
    let tags: Record<string, string> | undefined;
    for (let i = 0; i < keys.length; i++) {
      tags = this.withTag(tags, keys[i], values[i]);
    }
    const at = (field: number): PbfReader => {
      pbf.pos = own[field];
      return pbf;
    };
    if (kind === 'ways') {
      if (own[0] && into.needsWay(id, tags ?? NO_TAGS)) {
        const refs = readDeltas(at(0));
        const {lat, lon} = nodes.lineOf(refs);
        into.addWay({id, tags: tags ?? NO_TAGS, nodes: refs, lat, lon});
      }
    } else if (kind === 'nodes') {
      const lat = at(0).readSVarint();
      this.addNode(id, lat, at(1).readSVarint(), tags, nodes, into);
    } else if (tags && tags.type !== 'route' && own.every(Boolean)) {
      const roles = readVarints(at(0));
      const types = readVarints(at(2));
      const members = readDeltas(at(1)).map((ref, i) => ({
        type: MEMBER_TYPES[types[i]],
        ref,
        role: this.string(roles[i]),
      }));
      into.addRelation({id, tags, members});
    }
  }

  private withTag(
    tags: Record<string, string> | undefined,
    keyIndex: number,
    valueIndex: number,
  ): Record<string, string> | undefined {
    let key = this.keys.get(keyIndex);
    if (key === undefined) {
      key = this.string(keyIndex);
      this.keys.set(keyIndex, (key = isReadKey(key) ? key : ''));
    }
    if (key) {
      (tags ??= {})[key] = this.string(valueIndex);
    }
    return tags;
  }

  private string(index: number): string {
    let string = this.strings.get(index);
    if (string === undefined) {
      if (!(index < this.stringAt.length)) {
        throw new RangeError('A string is missing from its block.');
      }
      this.pbf.pos = this.stringAt[index];
      this.strings.set(index, (string = this.pbf.readString()));
    }
    return string;
  }
}
