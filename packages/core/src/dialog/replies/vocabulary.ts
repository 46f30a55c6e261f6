import type { Language } from '../../documents';
import type { PhraseSet, Token } from '../../language';
import { createPhraseTable } from '../../language/createPhraseTable';
import { DUTCH_PATTERNS } from './dutch';
import { ENGLISH_PATTERNS } from './english';

/**
 * The name of a set of phrases. A cue that is named after an intent decides it in any reply. One
 * that ends in `Hint` also occurs in answers, so it counts only in a reply that holds no answer.
 * `unrelated` phrases use a cue's words in another sense, and are masked first.
 */
export type Cue = keyof typeof ENGLISH_PATTERNS;

const PHRASE_TABLES = {
  en: createPhraseTable<Cue>(ENGLISH_PATTERNS),
  nl: createPhraseTable<Cue>(DUTCH_PATTERNS),
};

/** Words that can be inserted anywhere in a phrase without changing its meaning. */
const PARTICLES = {
  en: new Set(
    `oh ah well really actually even quite very totally absolutely perfectly completely exactly
    honestly seriously basically literally simply currently kindly mate pal sir madam`.split(/\s+/),
  ),
  nl: new Set(
    `o oh ach nou eigenlijk even effe eventjes efkes gewoon helemaal toch soms toevallig precies
    echt serieus dus dan ook hoor joh vast momenteel`.split(/\s+/),
  ),
};

export function getCuePhrases(language: Language, cue: Cue): PhraseSet {
  return PHRASE_TABLES[language](cue);
}

export function isParticle({ word }: Token, language: Language): boolean {
  return PARTICLES[language].has(word);
}
