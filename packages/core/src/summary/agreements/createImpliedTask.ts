import type { Clause, Conversation } from '../conversation/Conversation';
import { getUtteranceDistance, listOpeningClauses, sliceSegment } from '../conversation/segments';
import { getStance, isNegated } from '../conversation/stance';
import type { SpeechActKind } from '../vocabulary/Frame';
import { COPULA, DISCOURSE_MARKER, PERSONAL_SUBJECT } from '../vocabulary/grammar';
import { MEETING } from '../vocabulary/meetings';
import { DELIVERABLE } from '../vocabulary/nouns';
import { NEGATION } from '../vocabulary/replies';
import { MISSING_ITEM, SIGNING } from '../vocabulary/speechActs';
import { IMPLIED_VERBS } from '../vocabulary/verbIdioms';
import { COMPLIANCE, REQUEST_CUE } from '../vocabulary/verblessTasks';
import { type Agreement, createAgreement, MAX_FOLLOW_UP_DISTANCE } from './Agreement';
import { hasDeadline } from './findDueDate';
import { findReferent } from './findReferent';
import { type Action, findFollowingVerb, parseAction } from './parseAction';
import { listKeywords, listPrecedingClauses } from './references';
import { getAssignee, type SpeechAct } from './SpeechAct';

/** A longer clause is a statement about a document, and no request for it. */
const MAX_FRAGMENT_WORD_COUNT = 2;

function createHandover(kind: SpeechActKind, clause: Clause, action: Action): Agreement {
  const act: SpeechAct = { ...action, kind, clause, start: 0, end: clause.tokens.length };
  return {
    ...createAgreement(getAssignee(act), clause),
    acts: [act],
    keywords: listKeywords(action.complement),
  };
}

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
  return createHandover('need', lack, { verb, verbClass: 'transfer', complement });
}

/** Returns true when the reply to `clause` takes its work on: "You'll get it." */
export function isCompliedWith({ utterance }: Clause): boolean {
  return listOpeningClauses(utterance.next).some(
    (reply) => COMPLIANCE.occursIn(reply) && !isNegated(reply),
  );
}

/** Returns true for a statement of only a document and its deadline: "CV by Wednesday". */
function isDatedDocument(clause: Clause): boolean {
  const start = DISCOURSE_MARKER.skipForward(clause, 0);
  const head = DELIVERABLE.matchAt(clause, start);
  if (!head || clause.contentWords.length > MAX_FRAGMENT_WORD_COUNT || !hasDeadline(clause)) {
    return false;
  }
  return ![PERSONAL_SUBJECT, COPULA, MEETING, NEGATION].some((cue) => cue.occursIn(clause));
}

/** Starts the task in "CV by Wednesday." "Will do." */
export function createVerblessRequest(clause: Clause): Agreement | null {
  if (!isDatedDocument(clause)) return null;
  const isComplied = isCompliedWith(clause);
  if (!isComplied && !REQUEST_CUE.occursIn(clause.sentence)) return null;
  const { language } = clause;
  const complement = sliceSegment(clause, DISCOURSE_MARKER.skipForward(clause, 0));
  // Dutch can add an infinitive: "id uploaden vandaag".
  const action =
    language === 'nl' ? parseAction(complement, findFollowingVerb(complement, 1)) : null;
  const verb = IMPLIED_VERBS.send[language];
  return {
    ...createHandover('request', clause, action ?? { verb, verbClass: 'transfer', complement }),
    isAgreed: isComplied,
  };
}
