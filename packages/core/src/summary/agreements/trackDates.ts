import type { Clause, Conversation } from '../conversation/Conversation';
import { refineDate } from '../conversation/refineDate';
import { getUtteranceDistance, removeRanges, sliceSegment } from '../conversation/segments';
import {
  getStance,
  isNegated,
  isNegative,
  isPositive,
  precedesOtherQuestion,
} from '../conversation/stance';
import { isAsked } from '../conversation/topics';
import { DATE_EXPLANATION, POSSESSIVE } from '../vocabulary/actionWords';
import { COMPARATIVE_CHOICE } from '../vocabulary/amounts';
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
import { createImpliedTask } from './createImpliedTask';
import { isPromised } from './findContinuedTask';
import { isSubjectDate, partitionDates } from './findDueDate';
import { countSharedKeywords, listKeywords } from './references';

/** Returns true when the date that `clause` puts forward stands after the reply to it. */
function isDateAccepted(agreement: Agreement, clause: Clause): boolean {
  const reply = clause.utterance.next;
  const stance = getStance(reply);
  if (agreement.assignee === clause.side && !clause.isQuestion) return true;
  if (agreement.assignee !== 'both')
    return isPositive(stance) || (agreement.isAgreed && !agreement.date);
  const isAnswer = agreement.clauses[0].utterance !== clause.utterance;
  if (!reply) return isAnswer && !clause.isQuestion;
  return !isNegative(stance) || precedesOtherQuestion(clause);
}

/** Updates an agreement with the days and times that a clause about it proposes or rules out. */
export function applyDates(agreement: Agreement, clause: Clause): void {
  const { proposed: options, rejected } = partitionDates(clause);
  // "Monday or Tuesday?" "The first one."
  const reply = clause.utterance.next?.clauses[0];
  const picksFirst =
    options.length > 1 && reply !== undefined && COMPARATIVE_CHOICE.first.occursIn(reply);
  const proposed = picksFirst ? options.slice(0, 1) : options;
  const isOccupied = OCCUPIED.occursIn(clause);
  const isCurrentDay = (mention: (typeof proposed)[number]): boolean =>
    refineDate(agreement.date, mention).dueDate === agreement.date?.dueDate;
  if ((isOccupied ? proposed : rejected).some(isCurrentDay)) {
    if (agreement.assignee === 'both') agreement.isAgreed = false;
    else if (countSharedKeywords(listKeywords(clause), agreement.keywords) === 0)
      agreement.date = null;
  }
  if (isOccupied) return;
  const mention =
    proposed
      .filter(({ kind }) => kind !== 'immediate')
      .reduce<Agreement['date']>(refineDate, null) ?? (agreement.date ? undefined : proposed[0]);
  const time = clause.clockTimes.at(picksFirst ? 0 : -1)?.time;
  const isNewTime = time !== undefined && rejected.length === 0 && !NEGATION.occursIn(clause);
  if (!mention && !(isNewTime && agreement.date)) return;
  const isRepeated = agreement.isAgreed && (!mention || isCurrentDay(mention));
  const isAccepted = isRepeated || isDateAccepted(agreement, clause);
  if (!isAccepted && agreement.isAgreed) return;
  if (mention) agreement.date = refineDate(agreement.date, mention);
  agreement.time = time ?? agreement.time;
  agreement.isAgreed = isAccepted;
}

/** Returns false once the conversation has turned to another subject. */
function isUnderDiscussion(agreement: Agreement, clause: Clause): boolean {
  const distance = getUtteranceDistance(getLastClause(agreement), clause);
  if (
    agreement.acts.length > 0 &&
    agreement.acts.every(({ kind }) => kind === 'mention') &&
    distance === 0
  )
    return false;
  if (distance === 0) return true;
  // "And when do you need it back?" asks for another date than the one that is settled.
  const question = clause.utterance.previous?.clauses.at(-1);
  if (
    agreement.date &&
    isPromised(agreement) &&
    question?.isQuestion &&
    DATE_INTERROGATIVE.occursIn(question)
  )
    return false;
  if (isAsked(clause, 'start') || isAsked(clause, 'schedule')) return false;
  return distance === 1 || clause.contentWords.length === 0 || agreement.assignee === 'both';
}

function findDatedAgreement(agreements: Agreement[], clause: Clause): Agreement | undefined {
  // In "yes, tonight when the kids sleep", the words after the date only explain it.
  const explanation = DATE_EXPLANATION.matchAt(clause, clause.dates[0]?.end ?? -1);
  const core = sliceSegment(clause, 0, explanation?.start);
  const keywords = listKeywords(removeRanges(core, MEETING.findAll(core)));
  if (
    keywords.length === 0 &&
    CARRIER.findAll(core).some(({ start }) => POSSESSIVE.matchBefore(core, start))
  )
    return undefined;
  const days = clause.dates.map(({ dueDate }) => dueDate);
  const isRejection = NEGATION.occursIn(clause) || OCCUPIED.occursIn(clause);
  if (keywords.length > 0 && !isRejection) {
    // A recap such as "the CV on Friday" dates the task that it names.
    const named = listRecentAgreements(agreements, clause).filter(
      (agreement) => countSharedKeywords(keywords, agreement.keywords) === keywords.length,
    );
    if (named.length === 1 && days.length === 1 && named[0]?.isAgreed) return named[0];
    if (clause.clockTimes.length === 0) return undefined;
  }
  const recent = listRecentAgreements(agreements, clause, MAX_FOLLOW_UP_DISTANCE).filter(
    (agreement) => isUnderDiscussion(agreement, clause),
  );
  const appointment = recent.find(({ assignee }) => assignee === 'both');
  if (keywords.length > 0 && !isRejection) return appointment?.isAgreed ? undefined : appointment;
  const sameDay = recent.find(
    (agreement) =>
      agreement.date &&
      days.includes(agreement.date.dueDate) &&
      (!isRejection || agreement === recent[0] || agreement.assignee === 'both'),
  );
  if (keywords.length > 1) return sameDay;
  return (clause.clockTimes.length > 0 ? appointment : undefined) ?? sameDay ?? recent[0];
}

function addImpliedTask(
  conversation: Conversation,
  agreements: Agreement[],
  clause: Clause,
): Agreement | null {
  const isBareDate =
    clause.contentWords.length === 0 &&
    clause.dates.some((date) => date.dueDate && !isSubjectDate(clause, date));
  if (!isBareDate || isAsked(clause, 'start') || isAsked(clause, 'schedule')) return null;
  const task = createImpliedTask(conversation, clause);
  const isKnown = listRecentAgreements(agreements, clause).some(
    ({ keywords }) => countSharedKeywords(task?.keywords ?? [], keywords) > 0,
  );
  if (!task || isKnown) return null;
  agreements.push(task);
  return task;
}

/** Applies a clause such as "Tuesday is fine" or "no, not tomorrow" to the agreement that it is about. */
export function trackDates(
  conversation: Conversation,
  agreements: Agreement[],
  clause: Clause,
): void {
  if (clause.dates.length + clause.clockTimes.length === 0 || FAREWELL.occursIn(clause)) return;
  const agreement =
    findDatedAgreement(agreements, clause) ?? addImpliedTask(conversation, agreements, clause);
  if (!agreement) return;
  if (agreement.assignee !== 'both' && clause.dates.every((date) => isSubjectDate(clause, date)))
    return;
  // "I'll know in five minutes" does not move a meeting.
  const isPassingRemark =
    clause.clockTimes.length === 0 &&
    clause.dates.every(({ kind }) => kind === 'today') &&
    !clause.isQuestion &&
    !isNegated(clause);
  if (agreement.assignee === 'both' && agreement.isAgreed && isPassingRemark) return;
  applyDates(agreement, clause);
  agreement.clauses.push(clause);
}
