const LETTER_CODE_COUNT = 32;
const ALL_LETTER_CODES = Array.from({ length: LETTER_CODE_COUNT }, (_, code) => code);

/**
 * A set of words by their first and last letter. It has false positives and no false negatives,
 * so one array read rules out most tokens before any phrase is tried.
 */
export type WordFilter = Uint8Array;

/** The known start and end of a word. An empty string stands for any. */
export interface WordShape {
  prefix: string;
  suffix: string;
}

function getLetterCode(text: string, index: number): number {
  return text.charCodeAt(index) & (LETTER_CODE_COUNT - 1);
}

export function createWordFilter(shapes: WordShape[]): WordFilter {
  const filter = new Uint8Array(LETTER_CODE_COUNT ** 2);
  for (const { prefix, suffix } of shapes) {
    for (const first of prefix ? [getLetterCode(prefix, 0)] : ALL_LETTER_CODES) {
      for (const last of suffix ? [getLetterCode(suffix, suffix.length - 1)] : ALL_LETTER_CODES) {
        filter[first * LETTER_CODE_COUNT + last] = 1;
      }
    }
  }
  return filter;
}

export function mayContainWord(filter: WordFilter, word: string): boolean {
  return (
    filter[getLetterCode(word, 0) * LETTER_CODE_COUNT + getLetterCode(word, word.length - 1)] === 1
  );
}
