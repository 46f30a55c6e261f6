import type { Clause, Conversation } from '../conversation/Conversation';
import { getUtteranceDistance } from '../conversation/segments';
import { getStance } from '../conversation/stance';
import { DELIVERABLE } from '../vocabulary/nouns';
import { MISSING_ITEM, SIGNING } from '../vocabulary/speechActs';
import { IMPLIED_VERBS } from '../vocabulary/verbIdioms';
import { type Agreement, createAgreement, MAX_FOLLOW_UP_DISTANCE } from './Agreement';
import { findReferent } from './findReferent';
import { listKeywords, listPrecedingClauses } from './references';
import { getAssignee, type SpeechAct } from './SpeechAct';

/**
 * Starts the task that a bare date agrees to: "Your bank card is missing." "Tomorrow, I promise."
 * The task is not agreed until its date is.
 */
export function createImpliedTask(conversation: Conversation, clause: Clause): Agreement | null {
  const context = listPrecedingClauses(conversation.clauses, clause).filter(
    (earlier) => getUtteranceDistance(earlier, clause) <= MAX_FOLLOW_UP_DISTANCE,
  );
  const lack = context.find(
    (earlier) => MISSING_ITEM.occursIn(earlier) && DELIVERABLE.occursIn(earlier.sentence),
  );
  if (!lack || (lack.isQuestion && getStance(lack.utterance.next) === 'refused')) return null;
  const { language } = lack;
  const verb = IMPLIED_VERBS[SIGNING.occursIn(lack) ? 'sign' : 'send'][language];
  const complement = findReferent(conversation, { clause, verb, verbClass: 'task' })?.phrase;
  if (!complement) return null;
  const act: SpeechAct = {
    kind: 'need',
    verb,
    verbClass: 'transfer',
    complement,
    clause: lack,
    start: 0,
    end: lack.tokens.length,
  };
  return {
    ...createAgreement(getAssignee(act), lack),
    acts: [act],
    keywords: listKeywords(complement),
  };
}
