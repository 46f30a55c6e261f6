import type { Conversation, Segment } from '../conversation/Conversation';
import { isContentWord, listContentWords, sliceSegment } from '../conversation/segments';
import { BACK_REFERENCE } from '../vocabulary/actionWords';
import { PREPOSITION } from '../vocabulary/grammar';
import {
  BARE_RELATIVE_START,
  DANGLING_END,
  EMPTY_CLAUSE,
  RESULT_PARTICIPLE,
  RUN_ON_START,
} from '../vocabulary/todoWords';
import { CLAUSE_TAKING_VERBS } from '../vocabulary/verbIdioms';
import { getMainClause, takesInanimateObject } from './complements';
import type { Action } from './parseAction';
import { removePrivatePhrase } from './removePrivatePhrase';
import type { SpeechAct } from './SpeechAct';
import { trimComplement } from './trimComplement';

/** Cuts the speech that follows the object: "send two newsletters | I made". */
function removeRunOn(words: Segment, { verb, verbClass }: Action): Segment {
  if (CLAUSE_TAKING_VERBS.has(verb)) return words;
  const relativeClause = BARE_RELATIVE_START.findAll(words).find(
    ({ start }) => verbClass === 'transfer' && isContentWord(words, start - 1),
  );
  const runOn = RUN_ON_START.findFirst(getMainClause(words)) ?? relativeClause;
  return runOn ? sliceSegment(words, 0, runOn.start) : words;
}

/** Returns the start of a final participle or conjunction that adds nothing to the verb. */
function findRedundantEnd(words: Segment, action: Action): number | undefined {
  if (action.verbClass === 'transfer') return RESULT_PARTICIPLE.findFirst(words, 1)?.start;
  const clause = takesInanimateObject(action)
    ? null
    : EMPTY_CLAUSE.findFirst(getMainClause(words), 1);
  return clause && !PREPOSITION.matchBefore(words, clause.start) ? clause.start : undefined;
}

/** Drops last words that lead nowhere: "mail two vacancies | near". */
function removeDanglingEnd(words: Segment, action: Action): Segment {
  // The preposition in "ik stuur er een foto van" gets its object from the referent.
  if (BACK_REFERENCE.occursIn(action.complement)) return words;
  const end = findRedundantEnd(words, action) ?? words.tokens.length;
  return sliceSegment(words, 0, DANGLING_END.skipBackward(words, end));
}

function hasObject({ verbClass }: Action, words: Segment): boolean {
  if (listContentWords(words).length > 0) return true;
  return verbClass !== 'transfer' && words.tokens.length > 0;
}

function reduceComplement(act: SpeechAct, conversation: Conversation): Segment | null {
  const spokenWords = removeRunOn(trimComplement(act, conversation.today), act);
  const safeWords = removePrivatePhrase(spokenWords, act, conversation);
  const isObjectPrivate = safeWords !== spokenWords && !hasObject(act, safeWords);
  return isObjectPrivate ? null : removeDanglingEnd(safeWords, act);
}

/** A task is written as a to-do, as an agreement and in the summary's text. */
const wordsByComplement = new WeakMap<Segment, Segment | null>();

/** Returns the speaker's words that a to-do repeats, or null when the whole object is private. */
export function selectWords(act: SpeechAct, conversation: Conversation): Segment | null {
  const words = wordsByComplement.get(act.complement) ?? reduceComplement(act, conversation);
  wordsByComplement.set(act.complement, words);
  return words;
}
