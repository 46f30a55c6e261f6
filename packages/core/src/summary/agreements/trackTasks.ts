import type { Clause, Conversation } from '../conversation/Conversation';
import { refineDate } from '../conversation/refineDate';
import { getStance, isNegative, isPositive, precedesOtherQuestion } from '../conversation/stance';
import { DATE_INTERROGATIVE, DISCOURSE_MARKER, QUESTION_WORD } from '../vocabulary/grammar';
import { BRINGING, INSTEAD } from '../vocabulary/speechActs';
import { type Agreement, listRecentAgreements } from './Agreement';
import { isCompliedWith } from './createImpliedTask';
import { createTask } from './createTask';
import { findContinuedTask, isPromised, type TaskMention } from './findContinuedTask';
import { findDueDate } from './findDueDate';
import { findReferent } from './findReferent';
import { listKeywords } from './references';
import { getAssignee, type SpeechAct } from './SpeechAct';
import { trimComplement } from './trimComplement';

/** Later repetitions add nothing to the description of a task. */
const MAX_ACT_COUNT = 6;
/** The index of the digital colleague's introduction when the remote party speaks first. */
const LAST_OPENING_INDEX = 1;

function isAccepted({ kind, clause }: SpeechAct, isContinuation: boolean): boolean {
  const reply = clause.utterance.next;
  const stance = getStance(reply);
  if (kind === 'need' && QUESTION_WORD.matchAt(clause, 0)) return false;
  if (kind === 'commitment' || kind === 'mention') return kind === 'commitment';
  // "When could you send it?" is agreed by the date in its answer.
  if (kind === 'request') {
    const asksForDate = DATE_INTERROGATIVE.matchAt(clause, DISCOURSE_MARKER.skipForward(clause, 0));
    if (asksForDate) return false;
    return reply !== undefined && (!isNegative(stance) || precedesOtherQuestion(clause));
  }
  if (kind === 'need' && isCompliedWith(clause)) return true;
  return isPositive(stance) || (kind === 'offer' && isContinuation && !isNegative(stance));
}

function findAppointmentDate(agreements: Agreement[], clause: Clause): Agreement['date'] {
  return (
    listRecentAgreements(agreements, clause).find(({ assignee }) => assignee === 'both')?.date ??
    null
  );
}

/** The digital colleague takes on only what it explicitly promises. */
function isUnpromisedByAi({ isAiCall }: Conversation, act: SpeechAct): boolean {
  if (!isAiCall || getAssignee(act) !== 'user') return false;
  // "May I update your details?" asks for consent to the screening itself.
  const asksConsent = act.kind === 'offer' && act.clause.utterance.index <= LAST_OPENING_INDEX;
  return asksConsent || act.clause.side === 'remote';
}

function updateTask(
  task: Agreement,
  { act, date, keywords }: TaskMention,
  isAgreed: boolean,
): void {
  // "And I'll forward it right away" follows the promised step, and does not move its date.
  const isFollowingStep =
    date?.kind === 'immediate' && (isPromised(task) || act.clause.clockTimes.length > 0);
  const keepsDate = task.isAgreed && task.date !== null && (!isAgreed || isFollowingStep);
  if (date && !keepsDate) task.date = refineDate(task.date, date);
  task.isAgreed ||= isAgreed;
  if (task.acts.length < MAX_ACT_COUNT) {
    task.acts.push(act);
    task.keywords.push(...keywords.filter((keyword) => !task.keywords.includes(keyword)));
  }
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
  if (tasks[0] && act.kind === 'commitment' && INSTEAD.occursIn(act.clause)) {
    tasks[0].isAgreed = false;
  }
  const continuedTask = findContinuedTask(tasks, mention);
  const task = continuedTask ?? createTask(mention, conversation);
  if (!task) return;
  if (continuedTask) task.clauses.push(act.clause);
  else agreements.push(task);

  const isAgreed =
    !isUnpromisedByAi(conversation, act) && isAccepted(act, continuedTask !== undefined);
  updateTask(task, mention, isAgreed);
  if (BRINGING.occursIn(act.clause)) task.date ??= findAppointmentDate(agreements, act.clause);
}
