import type { Transition } from './automaton';

const LETTER_CODE_COUNT = 32;
const ALL_BITS = ~0;

/**
 * A set of words by their first and last letter. It has false positives and no false negatives,
 * so one array read rules out most tokens before any phrase is tried.
 */
export interface WordFilter {
  /** The first letter selects an element, and the last letter a bit of it. */
  letterBits: Int32Array;
  /** A word of at least this length passes whatever its letters, because it can hold an infix. */
  minUnfilteredLength: number;
}

function getLetterCode(text: string, index: number): number {
  return text.length === 0 ? 0 : text.charCodeAt(index) % LETTER_CODE_COUNT;
}

function getLastLetterBit(text: string): number {
  return 1 << getLetterCode(text, text.length - 1);
}

/** Returns the filter of the words that `transitions` read, numbers excepted. */
export function createWordFilter(transitions: Transition[]): WordFilter {
  const letterBits = new Int32Array(LETTER_CODE_COUNT);
  let suffixBits = 0;
  let minUnfilteredLength = Infinity;
  for (const { kind, text } of transitions) {
    const firstCode = getLetterCode(text, 0);
    if (kind === 'word') {
      letterBits[firstCode] = (letterBits[firstCode] ?? 0) | getLastLetterBit(text);
    } else if (kind === 'prefix') {
      letterBits[firstCode] = ALL_BITS;
    } else if (kind === 'suffix') {
      suffixBits |= getLastLetterBit(text);
    } else if (kind === 'infix' || kind === 'any') {
      minUnfilteredLength = Math.min(minUnfilteredLength, text.length);
    }
  }
  return { letterBits: letterBits.map((bits) => bits | suffixBits), minUnfilteredLength };
}

export function mayContainWord(filter: WordFilter, word: string): boolean {
  if (word.length >= filter.minUnfilteredLength) return true;
  return ((filter.letterBits[getLetterCode(word, 0)] ?? 0) & getLastLetterBit(word)) !== 0;
}
