import type { Transition } from './automaton';

/**
 * A set of words, as a table of bits. A word's length and first letters select a row, and its last
 * letters a column. The set has false positives and no false negatives, so one array read rules out
 * most tokens before any phrase is tried.
 */
export type WordFilter = Int32Array;

/** The position of a word in every WordFilter. A token is tested against hundreds of filters. */
export interface FilterKey {
  rowIndex: number;
  columnBit: number;
}

/** How many letters at each end of a word are hashed. */
const HASHED_LETTER_COUNT = 3;
const HASH_MULTIPLIER = 37;
/** Each group of rows holds the words up to one of these lengths. */
const MAX_GROUP_LENGTHS = [3, 5, 7, Infinity];
const ROWS_PER_GROUP = 61;
const ROW_COUNT = MAX_GROUP_LENGTHS.length * ROWS_PER_GROUP;
const COLUMN_COUNT = 29;
const ALL_COLUMNS = ~0;

function hashLetters(word: string, start: number, end: number): number {
  let hash = 0;
  for (let index = start; index < end; index += 1) {
    hash = hash * HASH_MULTIPLIER + word.charCodeAt(index);
  }
  return hash;
}

function getGroupStart({ length }: string): number {
  return MAX_GROUP_LENGTHS.findIndex((maxLength) => length <= maxLength) * ROWS_PER_GROUP;
}

export function getFilterKey(word: string): FilterKey {
  const letterCount = Math.min(word.length, HASHED_LETTER_COUNT);
  const prefixHash = hashLetters(word, 0, letterCount);
  const suffixHash = hashLetters(word, word.length - letterCount, word.length);
  return {
    rowIndex: getGroupStart(word) + (prefixHash % ROWS_PER_GROUP),
    columnBit: 1 << (suffixHash % COLUMN_COUNT),
  };
}

function addColumn(filter: WordFilter, rowIndex: number, columnBit: number): void {
  filter[rowIndex] = (filter[rowIndex] ?? 0) | columnBit;
}

/** Adds the words with the stem `text`. They are in its group of rows or in a later one. */
function addStem(filter: WordFilter, { kind, text }: Transition): void {
  const { rowIndex, columnBit } = getFilterKey(text);
  if (kind === 'infix' || text.length < HASHED_LETTER_COUNT) {
    filter.fill(ALL_COLUMNS, getGroupStart(text));
  } else if (kind === 'prefix') {
    for (let index = rowIndex; index < ROW_COUNT; index += ROWS_PER_GROUP) {
      filter[index] = ALL_COLUMNS;
    }
  } else {
    for (let index = getGroupStart(text); index < ROW_COUNT; index += 1) {
      addColumn(filter, index, columnBit);
    }
  }
}

/** Returns the filter of the words that `transitions` read, numbers excepted. */
export function createWordFilter(transitions: Transition[]): WordFilter {
  const filter = new Int32Array(ROW_COUNT);
  for (const transition of transitions) {
    const { kind, text } = transition;
    if (kind === 'word') {
      const { rowIndex, columnBit } = getFilterKey(text);
      addColumn(filter, rowIndex, columnBit);
    } else if (kind === 'any') {
      filter.fill(ALL_COLUMNS);
    } else if (kind === 'prefix' || kind === 'suffix' || kind === 'infix') {
      addStem(filter, transition);
    }
  }
  return filter;
}

export function mayContainWord(filter: WordFilter, { rowIndex, columnBit }: FilterKey): boolean {
  return ((filter[rowIndex] ?? 0) & columnBit) !== 0;
}
