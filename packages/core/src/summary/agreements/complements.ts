import type { Segment } from '../conversation/Conversation';
import { isContentWord, listContentWords, sliceSegment } from '../conversation/segments';
import {
  MANNER_ADVERB,
  NOUN_PHRASE_WORD,
  SUBORDINATOR,
  THING_PRONOUN,
  TIME_NOUN,
} from '../vocabulary/actionWords';
import { DETERMINER, EMBEDDED_QUESTION_START, PREPOSITION } from '../vocabulary/grammar';
import { PREVERBAL_IDIOM } from '../vocabulary/todoWords';
import type { Action } from './parseAction';

/** Returns true when the verb's object is a thing rather than a person or a question. */
export function takesInanimateObject({ verbClass }: Action): boolean {
  return verbClass !== 'contact' && verbClass !== 'inquiry';
}

export function startsNounPhrase(segment: Segment, index: number): boolean {
  if (PREPOSITION.matchAt(segment, index) ?? MANNER_ADVERB.matchAt(segment, index)) return false;
  return isContentWord(segment, index) || NOUN_PHRASE_WORD.matchAt(segment, index) !== null;
}

/** Returns true for "send it to the client", and false for "send that form". */
export function hasPronounObject({ complement }: Action): boolean {
  const pronoun = THING_PRONOUN.findFirst(complement);
  if (!pronoun) return false;
  const isDeterminer =
    DETERMINER.matchAt(complement, pronoun.start) && startsNounPhrase(complement, pronoun.end);
  if (isDeterminer || TIME_NOUN.matchAt(complement, pronoun.end)) return false;
  return listContentWords(sliceSegment(complement, 0, pronoun.start)).length === 0;
}

/** Returns the words before an embedded clause: "the planner | whether there is room". */
export function getMainClause(words: Segment): Segment {
  const embedded = EMBEDDED_QUESTION_START.findFirst(words) ?? SUBORDINATOR.findFirst(words);
  return sliceSegment(words, 0, embedded?.start);
}

/** Returns true when a noun or "it" comes before the first preposition. */
export function hasInanimateObject(words: Segment): boolean {
  const boundary =
    PREVERBAL_IDIOM.matchAt(words, 1) ??
    PREPOSITION.findFirst(words) ??
    EMBEDDED_QUESTION_START.findFirst(words);
  const object = sliceSegment(words, 0, boundary?.start);
  return (
    THING_PRONOUN.occursIn(object) ||
    object.tokens.some((_, index) => startsNounPhrase(object, index))
  );
}
