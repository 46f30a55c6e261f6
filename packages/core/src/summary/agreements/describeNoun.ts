import type { Segment } from '../conversation/Conversation';
import { isContentWord, sliceSegment } from '../conversation/segments';
import { decapitalize, formatPhrase } from '../text/formatting';
import { isPrivateNoun } from '../text/privateWords';
import { removeUnsafeModifiers } from '../text/unsafeWords';
import { WORDING } from '../text/wording';
import { DELIVERABLE, DEPARTMENT, NEUTER_NOUN } from '../vocabulary/nouns';
import { NEUTER_DETERMINER, PERIOD_POSSESSIVE } from '../vocabulary/todoWords';

function getDefiniteArticle(segment: Segment, nounStart: number): string {
  if (segment.language === 'en') return 'the';
  let head = nounStart;
  while (isContentWord(segment, head + 1) && !DELIVERABLE.matchAt(segment, head)) head += 1;
  return NEUTER_NOUN.matchAt(segment, head) ? 'het' : 'de';
}

/** Returns the definite article that replaces the determiner at token `index`. */
export function getReplacementArticle(words: Segment, index: number): string {
  return NEUTER_DETERMINER.matchAt(words, index) ? 'het' : getDefiniteArticle(words, index + 1);
}

/** Without the determiner at token `index`, "het nieuwe contract" would need "nieuw". */
export function governsAdjective(words: Segment, index: number): boolean {
  const isInflected = words.tokens[index + 1]?.word.endsWith('e') ?? false;
  return (
    isInflected && isContentWord(words, index + 2) && getReplacementArticle(words, index) === 'het'
  );
}

/** A common noun has a capital only because it opened a sentence. An acronym keeps its capitals. */
export function formatNoun(noun: Segment): string {
  const phrase = formatPhrase(noun);
  const isCommonNoun = DELIVERABLE.matchAt(noun, 0) !== null && /^[A-Z][a-z]+( |$)/.test(phrase);
  return isCommonNoun ? decapitalize(phrase) : phrase;
}

export function describeNoun(noun: Segment, hasArticle: boolean): string {
  if (isPrivateNoun(noun)) return WORDING[noun.language].requestedInformation;
  const words = sliceSegment(noun, PERIOD_POSSESSIVE.skipForward(noun, 0));
  const phrase = formatNoun(removeUnsafeModifiers(words));
  // The ending is a verb in "the offer's too low", and a plural in "foto's".
  const text = noun.language === 'en' ? phrase.replace(/'s$/, '') : phrase;
  return hasArticle && !DEPARTMENT.occursIn(noun) ? `${getDefiniteArticle(noun, 0)} ${text}` : text;
}
