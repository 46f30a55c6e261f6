import type { Transition } from './automaton';

/**
 * A set of words by their length and their first and last letter. It has false positives and no
 * false negatives, so one array read rules out most tokens before any phrase is tried.
 */
export interface WordFilter {
  /** The first letter and the length select an element, and the last letter a bit of it. */
  elements: Int32Array;
  /** A word of at least this length passes whatever its letters, because it can hold an infix. */
  minUnfilteredLength: number;
}

/** The position of a word in every WordFilter. A token is tested against hundreds of filters. */
export interface FilterKey {
  elementIndex: number;
  bitIndex: number;
  length: number;
}

const LETTER_CODE_COUNT = 32;
const LENGTH_CODE_COUNT = 4;
const ALL_BITS = ~0;

function getLetterCode(text: string, index: number): number {
  return text.length === 0 ? 0 : text.charCodeAt(index) % LETTER_CODE_COUNT;
}

export function getFilterKey(word: string): FilterKey {
  return {
    elementIndex: getLetterCode(word, 0) * LENGTH_CODE_COUNT + (word.length % LENGTH_CODE_COUNT),
    bitIndex: getLetterCode(word, word.length - 1),
    length: word.length,
  };
}

/** Returns the filter of the words that `transitions` read, numbers excepted. */
export function createWordFilter(transitions: Transition[]): WordFilter {
  const elements = new Int32Array(LETTER_CODE_COUNT * LENGTH_CODE_COUNT);
  let suffixBits = 0;
  let minUnfilteredLength = Infinity;
  for (const { kind, text } of transitions) {
    const { elementIndex, bitIndex } = getFilterKey(text);
    if (kind === 'word') {
      elements[elementIndex] = (elements[elementIndex] ?? 0) | (1 << bitIndex);
    } else if (kind === 'prefix') {
      const firstIndex = getLetterCode(text, 0) * LENGTH_CODE_COUNT;
      elements.fill(ALL_BITS, firstIndex, firstIndex + LENGTH_CODE_COUNT);
    } else if (kind === 'suffix') {
      suffixBits |= 1 << bitIndex;
    } else if (kind === 'infix' || kind === 'any') {
      minUnfilteredLength = Math.min(minUnfilteredLength, text.length);
    }
  }
  return { elements: elements.map((bits) => bits | suffixBits), minUnfilteredLength };
}

export function mayContainWord(filter: WordFilter, key: FilterKey): boolean {
  if (key.length >= filter.minUnfilteredLength) return true;
  return ((filter.elements[key.elementIndex] ?? 0) & (1 << key.bitIndex)) !== 0;
}
