import type {Wgs84} from '@/engine/geo/coordinate';
import {metresBetween} from '@/engine/geo/measure';
import {fold} from '@/engine/search/fold';
import {matchesQuery} from '@/engine/search/highlight';
import type {Destination, PlaceKind, SearchResult} from '@/models/Place';

import {isSamePlace} from './savedPlaces';
import type {VoiceCommand} from './voiceCommand';

/** More would push the search's own results off the screen. */
const MAX_KNOWN_MATCHES = 5;

/** A line of the Search screen. */
export interface SearchRow {
  source: PlaceKind | 'recent' | 'result';
  destination: Destination;
}

export const isSaved = ({source}: SearchRow): boolean =>
  source !== 'recent' && source !== 'result';

/** Names that are the query, then names that hold it, then addresses; the nearer first. */
export function knownMatches(
  known: SearchRow[],
  query: string,
  near: Wgs84 | null,
  byAddress: boolean,
): SearchRow[] {
  const folded = fold(query);
  const rankOf = ({label, address}: Destination): number => {
    if (matchesQuery(label, query)) {
      return fold(label) === folded ? 0 : 1;
    }
    return byAddress && address && matchesQuery(`${label} ${address}`, query)
      ? 2
      : -1;
  };
  const awayM = ({destination: {lat, lon}}: SearchRow): number =>
    near ? metresBetween(near.lat, near.lon, lat, lon) : 0;
  return known
    .map(row => ({row, rank: rankOf(row.destination)}))
    .filter(({rank}) => rank >= 0)
    .sort((a, b) => a.rank - b.rank || awayM(a.row) - awayM(b.row))
    .slice(0, MAX_KNOWN_MATCHES)
    .map(({row}) => row);
}

/** The known places first, and no place twice. */
export const withResults = (
  matches: SearchRow[],
  results: SearchResult[],
): SearchRow[] => [
  ...matches,
  ...results
    .map(({name, address, lat, lon}) => ({label: name, address, lat, lon}))
    .filter(found => !matches.some(row => isSamePlace(row.destination, found)))
    .map(destination => ({source: 'result' as const, destination})),
];

/** The saved place that a spoken sentence names outright. */
export function namedBy(
  known: SearchRow[],
  command: VoiceCommand,
): SearchRow | undefined {
  if (command.kind === 'anchor') {
    return known.find(({source}) => source === command.anchor);
  }
  const [sentence, query] = [command.sentence, command.query].map(fold);
  // The name may begin with words that were taken for the frame, as "The Pool" does.
  return known.find(row => {
    const name = fold(row.destination.label);
    return (
      isSaved(row) &&
      name.includes(query) &&
      sentence.includes(name) &&
      query !== ''
    );
  });
}
