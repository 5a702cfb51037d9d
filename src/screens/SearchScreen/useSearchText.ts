import {useEffect, useState} from 'react';

const DEBOUNCE_MS = 300;

export interface SearchText {
  /** What the field holds. */
  text: string;
  /** What is searched for: the text, once the driver has paused. */
  settled: string;
  /** What the app last put in the field. A new `key` makes a new field. */
  filled: {text: string; key: number};
  type: (text: string) => void;
  fill: (text: string) => void;
}

/** The field keeps its own text, since rewriting it would break pinyin composition. */
export function useSearchText(initial: string): SearchText {
  const [text, setText] = useState(initial);
  const [settled, setSettled] = useState(initial);
  const [filled, setFilled] = useState({text: initial, key: 0});
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return {
    text,
    settled,
    filled,
    type(typed) {
      setText(typed);
      if (!typed) {
        setSettled('');
      }
    },
    fill(given) {
      setText(given);
      setSettled(given);
      setFilled(({key}) => ({text: given, key: key + 1}));
    },
  };
}
