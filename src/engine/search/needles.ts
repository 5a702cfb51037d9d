import {MIN_INSIDE_LETTERS, MIN_TYPO_LETTERS} from './matchWords';
import type {Word} from './query';

/** Strings of which a matching name must hold one, so that few names need a closer look. */
export interface Needles {
  anywhere: string[];
  /** For places with an address, in which the first word may be found instead. */
  withAddress: string[];
}

const MIN_SECOND_LETTERS = 3;

const weightOf = ({stems, unspaced}: Word): number =>
  stems[0].length * (unspaced ? 3 : 1);

function needlesOf({stems, wholes, unspaced}: Word): string[] {
  const starts = stems.map(stem =>
    unspaced || stems[0].length >= MIN_INSIDE_LETTERS ? stem : ` ${stem}`,
  );
  return [
    ...starts,
    ...wholes.filter(whole => !starts.some(start => whole.includes(start))),
  ];
}

/** One typo leaves a half of the word whole, unless it swaps the two letters in the middle. */
function halvesOf({stems: [text], unspaced}: Word): string[] {
  const middle = text.length >> 1;
  if (unspaced) {
    return [text[0], text.slice(middle)];
  }
  if (text.length < MIN_TYPO_LETTERS) {
    return [];
  }
  const [head, tail] = [text.slice(0, middle), text.slice(middle)];
  const swapped = head.slice(0, -1) + tail[0] + head.slice(-1) + tail.slice(1);
  return [` ${head}`, tail, swapped];
}

export function needlesFor(words: Word[], forgiving: boolean): Needles {
  const named = words.filter(word => !word.number);
  const rare = named.filter(word => !word.generic && !word.filler);
  const pool = [rare, named, words].find(some => some.length) ?? [];
  const [first, second] = [...pool].sort((a, b) => weightOf(b) - weightOf(a));
  if (!first) {
    return {anywhere: [], withAddress: []};
  }
  const others =
    second && weightOf(second) >= MIN_SECOND_LETTERS
      ? needlesOf(pool[0] === first ? second : pool[0])
      : [];
  if (!forgiving) {
    return {anywhere: needlesOf(first), withAddress: others};
  }
  // Of two words, one is spelled right.
  const spare = others.length && !first.unspaced ? others : halvesOf(first);
  return {anywhere: [...needlesOf(first), ...spare], withAddress: []};
}
