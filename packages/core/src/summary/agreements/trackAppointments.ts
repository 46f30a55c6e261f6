import type { Clause, Conversation } from '../conversation/Conversation';
import { joinTokens, sliceSegment } from '../conversation/segments';
import { isNegated } from '../conversation/stance';
import { isPastTense } from '../conversation/topics';
import { isSensitive } from '../text/sensitiveData';
import { START_STATEMENT } from '../vocabulary/availability';
import { COLLECTIVE_SUBJECT } from '../vocabulary/grammar';
import {
  BOOKING,
  CANCELLATION,
  MEETING,
  MEETING_NAME,
  MEETING_PROPOSAL,
  SEE_YOU,
  SHARED_CALL,
  SLOT_QUESTION,
  UNRELATED_MEETING,
} from '../vocabulary/meetings';
import { HABIT } from '../vocabulary/modality';
import { DELIVERABLE } from '../vocabulary/nouns';
import {
  type Agreement,
  createAgreement,
  getLastClause,
  listRecentAgreements,
  MAX_FOLLOW_UP_DISTANCE,
} from './Agreement';
import { isAboutWork } from './isTask';
import { isHypothetical } from './parseSpeechActs';
import { countSharedKeywords, listPrecedingClauses } from './references';
import type { SpeechAct } from './SpeechAct';
import { applyDates } from './trackDates';

export function mentionsMeeting(clause: Clause): boolean {
  return (
    MEETING.occursIn(clause) &&
    !UNRELATED_MEETING.occursIn(clause) &&
    !isSensitive(clause) &&
    !HABIT.occursIn(clause)
  );
}

function listMeetingNames(clause: Clause): string[] {
  return MEETING_NAME.findAll(clause).flatMap(({ start, end }) =>
    joinTokens(sliceSegment(clause, start, end))
      .toLowerCase()
      .split(' '),
  );
}

/** "I'll e-mail the address for the interview" is a task; "I'll book you in at ten" is not. */
function isSeparateTask(clause: Clause, acts: SpeechAct[], hasAppointment: boolean): boolean {
  if (acts.length === 0) return false;
  if (
    MEETING.occursIn(clause) &&
    acts.every(
      (act) => act.verbClass === 'task' && !isAboutWork(act) && !MEETING_NAME.occursIn(clause),
    )
  )
    return false;
  if (BOOKING.occursIn(clause) && (hasAppointment || clause.clockTimes.length > 0)) return false;
  return acts.some(({ verbClass, complement }) => {
    if (verbClass === 'transfer' || verbClass === 'contact') return !SHARED_CALL.occursIn(clause);
    if (verbClass === 'light') return !MEETING.occursIn(clause) && DELIVERABLE.occursIn(complement);
    return clause.clockTimes.length === 0 || !MEETING.occursIn(clause);
  });
}

/** Returns true for a bare time slot, such as "How about Tuesday at ten?", after talk of meeting. */
function proposesSlot(
  conversation: Conversation,
  clause: Clause,
  focus: Agreement | undefined,
): boolean {
  if (!clause.dates.some(({ dueDate }) => dueDate) || START_STATEMENT.occursIn(clause.sentence))
    return false;
  const hasTime = clause.sentence.clauses.some(({ clockTimes }) => clockTimes.length > 0);
  const isBooking = BOOKING.occursIn(clause) || SEE_YOU.occursIn(clause);
  if (
    !isBooking &&
    ((clause.contentWords.length > 1 && !COLLECTIVE_SUBJECT.occursIn(clause)) ||
      clause.utterance.prompt.topics.length > 0)
  )
    return false;
  const isInvitation = hasTime && SLOT_QUESTION.occursIn(clause);
  if (isInvitation && !focus?.acts.some(({ verbClass }) => verbClass === 'contact')) return true;
  const mention = listPrecedingClauses(conversation.clauses, clause).find(mentionsMeeting);
  if (!mention) return hasTime && !focus && (clause.isQuestion || BOOKING.occursIn(clause));
  const isLatestSubject = !focus || getLastClause(focus).index <= mention.index;
  return hasTime ? isLatestSubject || isBooking : isBooking && isLatestSubject;
}

/** Returns the appointment that a clause is about, unless it names another meeting on another day. */
function findAppointment(agreements: Agreement[], clause: Clause): Agreement | undefined {
  const appointments = listRecentAgreements(agreements, clause).filter(
    ({ assignee }) => assignee === 'both',
  );
  const names = listMeetingNames(clause);
  const days = clause.dates.map(({ dueDate }) => dueDate);
  return (
    appointments.find(({ date }) => date && days.includes(date.dueDate)) ??
    appointments.find(({ keywords }) => countSharedKeywords(names, keywords) > 0) ??
    appointments.find(
      ({ keywords, isAgreed }) =>
        names.length === 0 ||
        keywords.length === 0 ||
        !isAgreed ||
        !(clause.isQuestion || days.length > 0 || MEETING_PROPOSAL.occursIn(clause)),
    )
  );
}

/** Adds or updates an appointment, and returns false when the clause is not about one. */
export function trackAppointment(
  conversation: Conversation,
  agreements: Agreement[],
  clause: Clause,
  acts: SpeechAct[],
): boolean {
  const isMention = mentionsMeeting(clause) && !isPastTense(clause);
  const isBooking = [BOOKING, SEE_YOU, CANCELLATION].some((cue) => cue.occursIn(clause));
  if (!isMention && !isBooking && clause.dates.length === 0) return false;
  const [focus] = listRecentAgreements(agreements, clause, MAX_FOLLOW_UP_DISTANCE);
  let appointment = findAppointment(agreements, clause);
  if (appointment && CANCELLATION.occursIn(clause) && (isMention || focus === appointment)) {
    Object.assign(appointment, { isAgreed: false, date: null });
    appointment.clauses.push(clause);
    return acts.length === 0;
  }
  if (isSeparateTask(clause, acts, appointment?.isAgreed ?? false) || isHypothetical(clause))
    return false;
  if (appointment) {
    if (!isMention && !isBooking) return false;
    appointment.clauses.push(clause);
  } else {
    const isProposal =
      clause.dates.length > 0 || isNegated(clause) || MEETING_PROPOSAL.occursIn(clause);
    const isOpened = isMention ? isProposal : proposesSlot(conversation, clause, focus);
    if (!isOpened) return false;
    appointment = createAgreement('both', clause);
    agreements.push(appointment);
  }
  if (appointment.keywords.length === 0) appointment.keywords = listMeetingNames(clause);
  if (!isPastTense(clause) && !CANCELLATION.occursIn(clause)) applyDates(appointment, clause);
  return true;
}
