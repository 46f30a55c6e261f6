import type { Clause, Conversation, Segment } from '../conversation/Conversation';
import { namesDay } from '../conversation/days';
import { getUtteranceDistance, removeRanges, sliceSegment } from '../conversation/segments';
import { isNegated } from '../conversation/stance';
import { isAsked } from '../conversation/topics';
import {
  DATE_EXPLANATION,
  LISTENER_ABILITY,
  POSSESSIVE,
  SPEAKER_ABILITY,
} from '../vocabulary/actionWords';
import { TIME_RANGE } from '../vocabulary/deadlines';
import { DATE_INTERROGATIVE } from '../vocabulary/grammar';
import { MEETING, OCCUPIED } from '../vocabulary/meetings';
import { CARRIER } from '../vocabulary/nouns';
import { FAREWELL, NEGATION } from '../vocabulary/replies';
import {
  type Agreement,
  getLastClause,
  listRecentAgreements,
  MAX_FOLLOW_UP_DISTANCE,
} from './Agreement';
import { applyDates } from './applyDates';
import { createImpliedTask, createVerblessRequest } from './createImpliedTask';
import { isPromised } from './findContinuedTask';
import { hasDeadline, isSubjectDate } from './findDueDate';
import { countSharedKeywords, listKeywords } from './references';

function isAvailabilityAnswer(clause: Clause): boolean {
  return isAsked(clause, 'start') || isAsked(clause, 'schedule');
}

/** "And when do you need it back?" asks for another date than the one that is settled. */
function answersNewDateQuestion(agreement: Agreement, clause: Clause): boolean {
  const question = clause.utterance.previous?.clauses.at(-1);
  if (!question?.isQuestion || !DATE_INTERROGATIVE.occursIn(question)) return false;
  return agreement.date !== null && isPromised(agreement);
}

/** Returns false once the conversation has turned to another subject. */
function isUnderDiscussion(agreement: Agreement, clause: Clause): boolean {
  const { acts, assignee } = agreement;
  const distance = getUtteranceDistance(getLastClause(agreement), clause);
  if (distance === 0) return acts.length === 0 || acts.some(({ kind }) => kind !== 'mention');
  if (answersNewDateQuestion(agreement, clause) || isAvailabilityAnswer(clause)) return false;
  return distance === 1 || clause.contentWords.length === 0 || assignee === 'both';
}

function listDiscussedAgreements(agreements: Agreement[], clause: Clause): Agreement[] {
  return listRecentAgreements(agreements, clause, MAX_FOLLOW_UP_DISTANCE).filter((agreement) =>
    isUnderDiscussion(agreement, clause),
  );
}

/** In "yes, tonight when the kids sleep", the words after the date only explain it. */
function removeDateExplanation(clause: Clause): Segment {
  const explanation = DATE_EXPLANATION.matchAt(clause, clause.dates[0]?.end ?? -1);
  return sliceSegment(clause, 0, explanation?.start);
}

/** "Your e-mail on Monday" dates a message that was already sent. */
function namesSentMessage(words: Segment): boolean {
  return CARRIER.findAll(words).some(({ start }) => POSSESSIVE.matchBefore(words, start));
}

/** A recap such as "the CV on Friday" dates the task that it names. */
function findAgreementByKeywords(
  agreements: Agreement[],
  clause: Clause,
  keywords: string[],
): Agreement | undefined {
  const [named, ...others] = listRecentAgreements(agreements, clause).filter(
    (agreement) => countSharedKeywords(keywords, agreement.keywords) === keywords.length,
  );
  if (named?.isAgreed && others.length === 0 && clause.dates.length === 1) return named;
  if (clause.clockTimes.length === 0) return undefined;
  const appointment = listDiscussedAgreements(agreements, clause).find(
    ({ assignee }) => assignee === 'both',
  );
  const addsTime = appointment?.time === null && namesDay(clause, appointment.date);
  return appointment?.isAgreed && !addsTime ? undefined : appointment;
}

function findDatedAgreement(agreements: Agreement[], clause: Clause): Agreement | undefined {
  const words = removeDateExplanation(clause);
  const keywords = listKeywords(
    removeRanges(words, [...MEETING.findAll(words), ...clause.clockTimes]),
  );
  const isRejection = NEGATION.occursIn(clause) || OCCUPIED.occursIn(clause);
  if (keywords.length === 0 && namesSentMessage(words)) return undefined;
  if (keywords.length > 0 && !isRejection) {
    return findAgreementByKeywords(agreements, clause, keywords);
  }

  const discussed = listDiscussedAgreements(agreements, clause);
  // A rejected day concerns the latest agreement or an appointment, and no earlier task.
  const sameDay = discussed
    .filter(({ assignee }, index) => !isRejection || index === 0 || assignee === 'both')
    .find(({ date }) => date && clause.dates.some(({ dueDate }) => dueDate === date.dueDate));
  if (keywords.length > 1) return sameDay;
  const appointment = discussed.find(({ assignee }) => assignee === 'both');
  if (appointment && clause.clockTimes.length > 0) return appointment;
  return sameDay ?? discussed[0];
}

function addImpliedTask(
  conversation: Conversation,
  agreements: Agreement[],
  clause: Clause,
): Agreement | null {
  const isBareDate = clause.contentWords.length === 0 && hasDeadline(clause);
  if (isBareDate && isAvailabilityAnswer(clause)) return null;
  const task = isBareDate ? createImpliedTask(conversation, clause) : createVerblessRequest(clause);
  if (!task) return null;
  const isKnown = listRecentAgreements(agreements, clause).some(
    ({ keywords }) => countSharedKeywords(task.keywords, keywords) > 0,
  );
  if (isKnown) return null;
  agreements.push(task);
  return task;
}

/** "I'll know in five minutes" does not move a meeting. */
function isRemarkAboutToday(clause: Clause): boolean {
  if (clause.isQuestion || clause.clockTimes.length > 0 || isNegated(clause)) return false;
  return clause.dates.every(({ kind }) => kind === 'today');
}

/** After "I'll send it today", the other side's "I can do the 13th" is not about that task. */
function hasOtherAgent({ assignee }: Agreement, clause: Clause): boolean {
  const otherAgentCue = clause.side === assignee ? LISTENER_ABILITY : SPEAKER_ABILITY;
  return otherAgentCue.occursIn(clause);
}

function canChangeDate(agreement: Agreement, clause: Clause): boolean {
  const { assignee, isAgreed } = agreement;
  if (clause.dates.length === 0 && TIME_RANGE.occursIn(clause)) return false;
  if (assignee === 'both') return !isAgreed || !isRemarkAboutToday(clause);
  if (hasOtherAgent(agreement, clause)) return false;
  return clause.dates.some((date) => !isSubjectDate(clause, date));
}

/** Applies a clause such as "Tuesday is fine" or "no, not tomorrow" to the agreement it is about. */
export function trackDates(
  conversation: Conversation,
  agreements: Agreement[],
  clause: Clause,
): void {
  if (clause.dates.length + clause.clockTimes.length === 0 || FAREWELL.occursIn(clause)) return;
  const agreement =
    findDatedAgreement(agreements, clause) ?? addImpliedTask(conversation, agreements, clause);
  if (!agreement || !canChangeDate(agreement, clause)) return;
  applyDates(agreement, clause);
  agreement.clauses.push(clause);
}
