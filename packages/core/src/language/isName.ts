import { MONTH_NAMES, WEEKDAY_NAMES } from './datePhrases';
import type { Token } from './Token';

const CAPITALIZED_WORDS = [
  ...WEEKDAY_NAMES.en,
  ...MONTH_NAMES.en,
  'english',
  'dutch',
  'engels',
  'nederlands',
  'alexa',
  'siri',
  'chatgpt',
];

/** Returns true for a word that only a name would capitalize inside a sentence. */
export function isName({ text, word }: Token): boolean {
  return /^\p{Lu}\p{Ll}/u.test(text) && !CAPITALIZED_WORDS.includes(word);
}
