import type { Segment } from '../conversation/Conversation';
import { isContentWord, sliceSegment } from '../conversation/segments';
import { BACK_REFERENCE, SUBORDINATOR } from '../vocabulary/actionWords';
import { EMBEDDED_QUESTION_START } from '../vocabulary/grammar';
import { BARE_RELATIVE_START, DANGLING_END, RUN_ON_START } from '../vocabulary/todoWords';
import { CLAUSE_TAKING_VERBS } from '../vocabulary/verbIdioms';
import type { Action } from './parseAction';

/** Cuts the speech that follows the object: "send two newsletters | I made". */
export function removeRunOn(words: Segment, { verb, verbClass }: Action): Segment {
  if (CLAUSE_TAKING_VERBS.has(verb)) return words;
  const embedded = EMBEDDED_QUESTION_START.findFirst(words) ?? SUBORDINATOR.findFirst(words);
  const mainClause = sliceSegment(words, 0, embedded?.start);
  const relativeClause = BARE_RELATIVE_START.findAll(words).find(
    ({ start }) => verbClass === 'transfer' && isContentWord(words, start - 1),
  );
  const runOn = RUN_ON_START.findFirst(mainClause) ?? relativeClause;
  return runOn ? sliceSegment(words, 0, runOn.start) : words;
}

/** Drops last words that lead nowhere: "mail two vacancies | near". */
export function removeDanglingEnd(words: Segment, { complement }: Action): Segment {
  // The preposition in "ik stuur er een foto van" gets its object from the referent.
  if (BACK_REFERENCE.occursIn(complement)) return words;
  return sliceSegment(words, 0, DANGLING_END.skipBackward(words, words.tokens.length));
}
