import type {Wgs84} from '@/engine/geo/coordinate';
import {metresBetween} from '@/engine/geo/measure';
import type {Job} from '@/engine/jobs/job';
import {fold, hasHan} from '@/engine/search/fold';
import {lineOf, matchWords} from '@/engine/search/matchWords';
import {
  loadPinyin,
  matchPinyin,
  syllablesOf,
  withoutV,
} from '@/engine/search/pinyin';
import {parseQuery} from '@/engine/search/query';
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

/** A place's text as it is compared, worked out once and not at each keystroke. */
interface Folded {
  name: string;
  address: string;
  /** Filled in when first needed, for a name in Han characters. */
  syllables?: string[];
}

const foldedRows = new WeakMap<SearchRow, Folded>();

function foldedOf(row: SearchRow): Folded {
  let folded = foldedRows.get(row);
  if (!folded) {
    const {label, address} = row.destination;
    folded = {name: lineOf(fold(label)), address: lineOf(fold(address))};
    foldedRows.set(row, folded);
  }
  return folded;
}

const syllablesIn = (folded: Folded): string[] =>
  (folded.syllables ??= hasHan(folded.name)
    ? syllablesOf(folded.name.trim())
    : []);

/** Does the first keystroke's work beforehand. The dictionary loads only if a name needs it. */
export function* prepareKnown(known: SearchRow[]): Job<void> {
  for (const row of known) {
    yield;
    if (hasHan(foldedOf(row).name)) {
      yield* loadPinyin();
      syllablesIn(foldedOf(row));
    }
  }
}

enum Rank {
  wholeName,
  inName,
  inAddress,
}

/** Names that are the query, then names that hold it, then addresses; the nearer first. */
export function knownMatches(
  known: SearchRow[],
  query: string,
  near: Wgs84 | null,
  byAddress: boolean,
): SearchRow[] {
  const {words, pinyin} = parseQuery(query);
  const letters = pinyin && withoutV(pinyin);
  const whole = lineOf(fold(query));
  // Most places lack a word that every match must have, which is quick to see.
  const needed = words.find(word => !word.filler);
  const clues = needed && [...needed.stems, ...needed.wholes];
  const holds = (line: string): boolean =>
    !clues || clues.some(clue => line.includes(clue));

  function rankOf(folded: Folded): Rank | null {
    const {name, address} = folded;
    const inName = holds(name);
    if (inName && matchWords(name, words, false)) {
      return name === whole ? Rank.wholeName : Rank.inName;
    }
    if (
      letters &&
      syllablesIn(folded).length &&
      matchPinyin(syllablesIn(folded), letters)
    ) {
      return Rank.inName;
    }
    return byAddress &&
      (inName || holds(address)) &&
      matchWords(name + address.slice(1), words, false)
      ? Rank.inAddress
      : null;
  }

  const found: {row: SearchRow; rank: Rank; awayM: number}[] = [];
  for (const row of known) {
    const rank = rankOf(foldedOf(row));
    if (rank !== null) {
      const {lat, lon} = row.destination;
      const awayM = near ? metresBetween(near.lat, near.lon, lat, lon) : 0;
      found.push({row, rank, awayM});
    }
  }
  return found
    .sort((a, b) => a.rank - b.rank || a.awayM - b.awayM)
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
    const name = foldedOf(row).name.trim();
    return (
      isSaved(row) &&
      name.includes(query) &&
      sentence.includes(name) &&
      query !== ''
    );
  });
}
