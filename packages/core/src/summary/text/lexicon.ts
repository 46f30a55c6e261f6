import type { Language } from '../../documents';
import ordinaryWords from '../vocabulary/ordinaryWords.json' with { type: 'json' };
import { BASE_FORMS } from '../vocabulary/verbs';
import { COMPOUND_PARTS } from '../vocabulary/workTerms';

const ORDINARY_WORDS = { en: new Set(ordinaryWords.en), nl: new Set(ordinaryWords.nl) };
/** In Dutch, "s", "e" and "en" also link the parts of a compound. */
const SUFFIXES = {
  en: ['', 's', 'es', 'ed', 'ing', 'er', 'ly', 'ment', 'ation'],
  nl: ['', 's', 'e', 'en', 't', 'je', 'tje', 'jes', 'tjes', 'er', 'erij', 'ing', 'ings'],
};
/** The endings with which a stem is looked up: "slic" of "slicing" is listed as "slice". */
const BASE_ENDINGS = { en: ['', 's', 'e'], nl: ['', 's', 'e', 'en'] };
/** Shorter stems occur inside unrelated words by chance. */
const MIN_STEM_LENGTH = 4;

function listStems(word: string, language: Language): string[] {
  return SUFFIXES[language]
    .filter((suffix) => word.endsWith(suffix) && word.length - suffix.length >= MIN_STEM_LENGTH)
    .map((suffix) => word.slice(0, word.length - suffix.length));
}

/** Returns true for a word in `ordinaryWords.json`, another form of one, or a listed verb. */
export function isOrdinaryWord(word: string, language: Language): boolean {
  const words = ORDINARY_WORDS[language];
  // Dutch borrows many terms of work from English.
  if (words.has(word) || ORDINARY_WORDS.en.has(word) || BASE_FORMS[language].has(word)) return true;
  return listStems(word, language).some((stem) =>
    BASE_ENDINGS[language].some((ending) => words.has(stem + ending)),
  );
}

function isCompoundPart(part: string, language: Language): boolean {
  return (
    COMPOUND_PARTS.has(part) || (part.length >= MIN_STEM_LENGTH && isOrdinaryWord(part, language))
  );
}

/** Returns each ordinary word that can be the last part of a Dutch compound, the longest first. */
export function listCompoundHeads(word: string, language: Language): string[] {
  if (language !== 'nl') return [];
  return [...word]
    .map((_, index) => word.slice(index + 1))
    .filter((head) => isCompoundPart(head, language));
}

/** Returns both parts of each way to read `word` as a compound of two ordinary words. */
export function listCompoundParts(word: string, language: Language): string[] {
  return listCompoundHeads(word, language).flatMap((head) => {
    const modifier = word.slice(0, -head.length);
    return isCompoundPart(modifier, language) ? [modifier, head] : [];
  });
}
