import type { TokenRange } from '../../language';
import type { Clause, Segment } from '../conversation/Conversation';
import { isContentWord, sliceSegment } from '../conversation/segments';
import { NOUN_LEAD_IN } from '../vocabulary/actionWords';
import { VERB_SUBJECT } from '../vocabulary/clauseCores';
import { DETERMINER } from '../vocabulary/grammar';
import {
  CARRIER,
  DELIVERABLE,
  MODIFIER_WORD,
  NOUN_SUBSTITUTE,
  WORKED_HOURS,
} from '../vocabulary/nouns';
import { BASE_FORMS } from '../vocabulary/verbs';
import { Vocabulary } from '../vocabulary/Vocabulary';

/** A pronoun refers to something at most this many clauses back. */
const MAX_REFERENCE_DISTANCE = 16;
const MAX_MODIFIER_COUNT = 3;
/** Shorter words occur inside unrelated words by chance. */
const MIN_COMPOUND_PART_LENGTH = 4;

/** Returns the words that identify the subject of a task: no verbs, and no "copy" or "e-mail". */
export function listKeywords(segment: Segment): string[] {
  return segment.tokens
    .filter(({ word }, index) => {
      if (CARRIER.matchAt(segment, index)) return false;
      const isDeliverable = DELIVERABLE.matchAt(segment, index)?.end === index + 1;
      if (isDeliverable || WORKED_HOURS.matchBefore(segment, index + 1)) return true;
      const isVerb =
        BASE_FORMS[segment.language].has(word) && !NOUN_LEAD_IN.matchAt(segment, index - 1);
      return isContentWord(segment, index) && !isVerb;
    })
    .map(({ word }) => word);
}

/** Treats a plural or a compound as the same word: "rooster" and "ploegenrooster". */
function isSameKeyword(left: string, right: string): boolean {
  const [shorter, longer] = left.length < right.length ? [left, right] : [right, left];
  if (shorter.length < MIN_COMPOUND_PART_LENGTH) return [shorter, `${shorter}s`].includes(longer);
  return longer.startsWith(shorter) || longer.endsWith(shorter);
}

export function countSharedKeywords(keywords: string[], otherKeywords: string[]): number {
  return keywords.filter((word) => otherKeywords.some((other) => isSameKeyword(word, other)))
    .length;
}

/** Returns the clauses before `clause`, the nearest first. */
export function listPrecedingClauses(clauses: Clause[], { index }: Clause): Clause[] {
  return clauses.slice(Math.max(0, index - MAX_REFERENCE_DISTANCE), index).reverse();
}

/** Extends a noun with its modifiers: "certificate" gives "valid welding certificate". */
export function expandNounPhrase(clause: Segment, head: TokenRange): Segment {
  let start = head.start;
  while (
    head.start - start < MAX_MODIFIER_COUNT &&
    (isContentWord(clause, start - 1) || MODIFIER_WORD.matchAt(clause, start - 1))
  ) {
    start -= 1;
  }
  // Without a determiner, the words before the noun can be a verb or a name.
  if (!DETERMINER.matchAt(clause, start - 1)) start = head.start;
  // "Sample lesson plan" has its head two words on.
  const hasLaterHead = isContentWord(clause, head.end) && DELIVERABLE.matchAt(clause, head.end + 1);
  const end = DELIVERABLE.skipForward(clause, head.end + (hasLaterHead ? 1 : 0));
  return sliceSegment(clause, DETERMINER.skipForward(clause, start), end);
}

/** Returns the first phrase in `clauses` whose head is one of `nouns`. */
export function findNounPhrase(clauses: Clause[], nouns: Vocabulary): Segment | null {
  for (const clause of clauses) {
    const head = nouns.findAll(clause).find(({ start }) => !CARRIER.matchAt(clause, start));
    if (head) return expandNounPhrase(clause, head);
  }
  return null;
}

function canBeNoun(clause: Clause, index: number): boolean {
  const isDutchVerb =
    clause.language === 'nl' && BASE_FORMS.nl.has(clause.tokens[index]?.word ?? '');
  return isContentWord(clause, index) && !isDutchVerb && !VERB_SUBJECT.matchAt(clause, index);
}

/** Returns an unlisted noun by its position: "do you have a | hygiene logbook". */
export function findPhraseAfter(clause: Clause, leadIn: Vocabulary): Segment | null {
  const start = leadIn.findFirst(clause)?.end;
  if (start === undefined) return null;
  let end = start;
  while (end - start < MAX_MODIFIER_COUNT && canBeNoun(clause, end)) end += 1;
  const isAdjective = NOUN_SUBSTITUTE.matchAt(clause, end) !== null;
  return end > start && !isAdjective ? sliceSegment(clause, start, end) : null;
}
