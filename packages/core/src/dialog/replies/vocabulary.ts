import type { Language } from '../../documents';
import type { PhraseSet } from '../../language';
import { createPhraseTable } from '../../language/createPhraseTable';
import { DUTCH_INTERRUPTIONS } from './dutch/interruptions';
import { DUTCH_REFUSALS } from './dutch/refusals';
import { DUTCH_RESPONSES } from './dutch/responses';
import { DUTCH_SUBJECTS } from './dutch/subjects';
import { ENGLISH_INTERRUPTIONS } from './english/interruptions';
import { ENGLISH_REFUSALS } from './english/refusals';
import { ENGLISH_RESPONSES } from './english/responses';
import { ENGLISH_SUBJECTS } from './english/subjects';

const ENGLISH_PATTERNS = {
  ...ENGLISH_REFUSALS,
  ...ENGLISH_INTERRUPTIONS,
  ...ENGLISH_RESPONSES,
  ...ENGLISH_SUBJECTS,
};

/**
 * The name of a set of phrases. A cue that is named after an intent decides it in any reply. One
 * that ends in `Hint` also occurs in answers, so it counts only in a reply that holds no answer.
 * `unrelated` phrases use a cue's words in another sense, and are masked first.
 */
export type Cue = keyof typeof ENGLISH_PATTERNS;

const PHRASE_TABLES = {
  en: createPhraseTable<Cue>(ENGLISH_PATTERNS),
  nl: createPhraseTable<Cue>({
    ...DUTCH_REFUSALS,
    ...DUTCH_INTERRUPTIONS,
    ...DUTCH_RESPONSES,
    ...DUTCH_SUBJECTS,
  }),
};

export function getCuePhrases(language: Language, cue: Cue): PhraseSet {
  return PHRASE_TABLES[language](cue);
}
