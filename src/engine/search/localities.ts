import {METRES_PER_DEGREE, RADIANS, metresBetween} from '@/engine/geo/measure';
import {type Tags, UNITS_PER_DEGREE} from '@/engine/roads/cell';

import type {CellIndex} from './indexCell';
import type {Kind} from './placeKinds';

export interface Settlement {
  kind: Kind;
  lat: number;
  lon: number;
  tags(): Tags;
}

/** Where a place lies, as far as the nearest settlements tell. */
export interface Locality {
  town?: Settlement;
  district?: Settlement;
}

/** A town lends its name to the country around it; a district does not. */
const TOWN_REACH = 1.5;

const reachOf = ({radiusM, isTown}: Kind): number =>
  isTown ? radiusM * TOWN_REACH : radiusM;

const settlementsOf = (indexes: CellIndex[]): Settlement[] =>
  indexes.flatMap(({cell, settlements}) =>
    settlements.map(({kind, places: [place]}) => {
      let tags: Tags | undefined;
      return {
        kind,
        lat: cell.lat[place] / UNITS_PER_DEGREE,
        lon: cell.lon[place] / UNITS_PER_DEGREE,
        tags: () => (tags ??= cell.tagsOf(place)),
      };
    }),
  );

interface Gazetteer {
  all: Settlement[];
  reaching: Map<CellIndex, Settlement[]>;
}

/** Kept for as long as searches are given the same list of cells. */
const gazetteers = new WeakMap<CellIndex[], Gazetteer>();

function settlementsReaching(
  index: CellIndex,
  indexes: CellIndex[],
): Settlement[] {
  let gazetteer = gazetteers.get(indexes);
  if (!gazetteer) {
    gazetteer = {all: settlementsOf(indexes), reaching: new Map()};
    gazetteers.set(indexes, gazetteer);
  }
  let reaching = gazetteer.reaching.get(index);
  if (!reaching) {
    const {south, north, west, east} = index.box;
    const stretch = 1 / Math.cos(south * RADIANS);
    reaching = gazetteer.all.filter(({kind, lat, lon}) => {
      const deg = reachOf(kind) / METRES_PER_DEGREE;
      return (
        lat > south - deg &&
        lat < north + deg &&
        lon > west - deg * stretch &&
        lon < east + deg * stretch
      );
    });
    gazetteer.reaching.set(index, reaching);
  }
  return reaching;
}

/** Nearness is measured in each settlement's own size. */
export function localityOf(
  index: CellIndex,
  place: number,
  indexes: CellIndex[],
): Locality {
  const lat = index.cell.lat[place] / UNITS_PER_DEGREE;
  const lon = index.cell.lon[place] / UNITS_PER_DEGREE;
  const locality: Locality = {};
  const nearest = {town: 1, district: 1};
  for (const settlement of settlementsReaching(index, indexes)) {
    const {kind} = settlement;
    const level = kind.isTown ? 'town' : 'district';
    const share =
      metresBetween(lat, lon, settlement.lat, settlement.lon) / reachOf(kind);
    // At 0 it is the settlement itself.
    if (share > 0 && share < nearest[level]) {
      nearest[level] = share;
      locality[level] = settlement;
    }
  }
  return locality;
}
