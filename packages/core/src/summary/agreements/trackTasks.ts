import type { Clause, Conversation } from '../conversation/Conversation';
import { refineDate } from '../conversation/refineDate';
import { getUtteranceDistance } from '../conversation/segments';
import { getStance, isNegative, isPositive, precedesOtherQuestion } from '../conversation/stance';
import { isSensitive } from '../text/sensitiveData';
import { ADDRESSEE } from '../vocabulary/actionWords';
import { DATE_INTERROGATIVE, DISCOURSE_MARKER, QUESTION_WORD } from '../vocabulary/grammar';
import { DELIVERABLE } from '../vocabulary/nouns';
import { BRINGING, INSTEAD, LACK } from '../vocabulary/speechActs';
import { type Agreement, createAgreement, listRecentAgreements } from './Agreement';
import { findContinuedTask, isPromised, type TaskMention } from './findContinuedTask';
import { findDueDate } from './findDueDate';
import { findReferent } from './findReferent';
import { isAboutWork } from './isTask';
import { hasPronounObject, takesThing } from './parseAction';
import { listKeywords, listPrecedingClauses } from './references';
import { getAssignee, type SpeechAct } from './SpeechAct';
import { trimComplement } from './trimComplement';

/** Later repetitions add nothing to the description of a task. */
const MAX_ACT_COUNT = 6;
/** "I'll do it" responds to a lack that was named at most this many utterances ago. */
const MAX_LACK_DISTANCE = 3;

function isAccepted({ kind, clause }: SpeechAct, isContinuation: boolean): boolean {
  const reply = clause.utterance.next;
  const stance = getStance(reply);
  if (kind === 'need' && QUESTION_WORD.matchAt(clause, 0)) return false;
  if (kind === 'commitment' || kind === 'mention') return kind === 'commitment';
  // "When could you send it?" is agreed by the date in its answer.
  if (
    kind === 'request' &&
    DATE_INTERROGATIVE.matchAt(clause, DISCOURSE_MARKER.skipForward(clause, 0))
  )
    return false;
  if (kind === 'request')
    return reply !== undefined && (!isNegative(stance) || precedesOtherQuestion(clause));
  return isPositive(stance) || (kind === 'offer' && isContinuation && !isNegative(stance));
}

/** Returns true when "I'll do it" has something to refer to. */
function isGrounded(
  { act, date, referent, keywords }: TaskMention,
  conversation: Conversation,
): boolean {
  if (!referent || (isSensitive(referent.phrase) && date === null)) return false;
  if (keywords.length > 0 && getUtteranceDistance(referent.clause, act.clause) > 1) return false;
  if (date !== null || act.verbClass === 'transfer') return true;
  return listPrecedingClauses(conversation.clauses, act.clause).some(
    (clause) =>
      getUtteranceDistance(clause, act.clause) <= MAX_LACK_DISTANCE && LACK.occursIn(clause),
  );
}

/** Starts a task, or returns null when the act has no subject of its own and refers to none. */
function createTask(mention: TaskMention, conversation: Conversation): Agreement | null {
  const { act, keywords, referent } = mention;
  const isVague =
    act.verbClass === 'light' || act.kind === 'need' || act.complement.tokens.length === 0;
  const isOwnPlan = act.clause.side === 'remote' && getAssignee(act) === 'remote';
  // The user's plans are work; the remote party's can be private.
  const isWork = !isOwnPlan || ADDRESSEE.occursIn(act.complement);
  const namesObject =
    DELIVERABLE.occursIn(act.complement) ||
    (isWork &&
      (mention.date !== null || (keywords.length > 0 && !hasPronounObject(act))) &&
      (keywords.length > 0 || hasPronounObject(act)));
  if (takesThing(act) && isVague && !namesObject && !isGrounded(mention, conversation)) return null;
  if (isOwnPlan && mention.date === null && act.verbClass !== 'transfer' && !isAboutWork(act))
    return null;
  const usesReferent =
    takesThing(act) && (keywords.length === 0 || hasPronounObject(act) || !namesObject);
  return {
    ...createAgreement(getAssignee(act), act.clause),
    referent: referent?.phrase ?? null,
    keywords: referent && usesReferent ? listKeywords(referent.phrase) : [],
  };
}

function findAppointmentDate(agreements: Agreement[], clause: Clause): Agreement['date'] {
  return (
    listRecentAgreements(agreements, clause).find(({ assignee }) => assignee === 'both')?.date ??
    null
  );
}

/** Adds a task to `agreements`, or updates the one that `act` accepts, repeats or reschedules. */
export function trackTask(
  conversation: Conversation,
  agreements: Agreement[],
  act: SpeechAct,
): void {
  const date = findDueDate(act, conversation.today);
  const keywords = listKeywords(trimComplement(act, conversation.today));
  const mention = { act, date, keywords, referent: findReferent(conversation, act) };
  const tasks = listRecentAgreements(agreements, act.clause).filter(
    ({ assignee }) => assignee === getAssignee(act),
  );
  // "I'll e-mail you instead" replaces the speaker's last promise.
  if (tasks[0] && act.kind === 'commitment' && INSTEAD.occursIn(act.clause))
    tasks[0].isAgreed = false;
  const continuedTask = findContinuedTask(tasks, mention);
  const task = continuedTask ?? createTask(mention, conversation);
  if (!task) return;
  if (continuedTask) task.clauses.push(act.clause);
  else agreements.push(task);

  // The digital colleague takes on only what it promises in so many words.
  const isRequestToAi =
    conversation.isAiCall && act.clause.side === 'remote' && task.assignee === 'user';
  const isAgreed = !isRequestToAi && isAccepted(act, continuedTask !== undefined);
  // "And I'll forward it right away" follows the promised step, and does not move its date.
  const isFollowingStep =
    date?.kind === 'immediate' && (isPromised(task) || act.clause.clockTimes.length > 0);
  const keepsDate = task.isAgreed && task.date !== null && (!isAgreed || isFollowingStep);
  if (date && !keepsDate) task.date = refineDate(task.date, date);
  if (BRINGING.occursIn(act.clause)) task.date ??= findAppointmentDate(agreements, act.clause);
  task.isAgreed ||= isAgreed;
  if (task.acts.length < MAX_ACT_COUNT) {
    task.acts.push(act);
    task.keywords.push(...keywords.filter((keyword) => !task.keywords.includes(keyword)));
  }
}
