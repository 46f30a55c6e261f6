import { type FilterKey, getFilterKey } from './wordFilter';

export interface Token {
  /** The spelling in the source, for display. A contraction is spelled out. */
  text: string;
  /** The form that phrases match: lowercase, without accents, hyphens or apostrophes. */
  word: string;
  /** Follows from `word`, so change both through `replaceWord`. */
  filterKey: FilterKey;
  startOffset: number;
  endOffset: number;
  /** The punctuation after the token. "!" and ";" read as ".", and ":" and dashes as ",". */
  punctuation: '' | ',' | '.' | '?';
  /** The value of a number, whether it is written in digits or in words. */
  value?: number;
  isOrdinal?: boolean;
}

/** The tokens `tokens.slice(start, end)`. */
export interface TokenRange {
  start: number;
  end: number;
}

export function replaceWord<Item extends Token>(token: Item, word: string): Item {
  return { ...token, word, filterKey: getFilterKey(word) };
}
