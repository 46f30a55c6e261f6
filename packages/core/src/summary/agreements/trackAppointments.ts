import type { Clause, Conversation } from '../conversation/Conversation';
import { namesDay } from '../conversation/days';
import { isNegated } from '../conversation/stance';
import { isPastTense } from '../conversation/topics';
import {
  BOOKING,
  CANCELLATION,
  MEETING,
  MEETING_NAME,
  MEETING_PROPOSAL,
  SEE_YOU,
  SHARED_CALL,
  UNRELATED_MEETING,
} from '../vocabulary/meetings';
import { DELIVERABLE, PARTY } from '../vocabulary/nouns';
import {
  type Agreement,
  createAgreement,
  listRecentAgreements,
  MAX_FOLLOW_UP_DISTANCE,
} from './Agreement';
import { applyDates } from './applyDates';
import { isAboutWork } from './isTask';
import { isHypothetical } from './parseSpeechActs';
import { hasClockTime, mentionsMeeting, proposesSlot } from './proposesSlot';
import { countSharedKeywords } from './references';
import type { SpeechAct } from './SpeechAct';

function listMeetingNames(clause: Clause): string[] {
  return MEETING_NAME.findAll(clause).flatMap(({ start, end }) =>
    clause.tokens.slice(start, end).map(({ word }) => word),
  );
}

/** "I'll book you in at ten" arranges a meeting; "I'll e-mail the address for it" is a task. */
function arrangesMeeting(act: SpeechAct, hasAppointment: boolean): boolean {
  const { clause, verbClass, complement } = act;
  const isMention = MEETING.occursIn(clause);
  if (isMention && CANCELLATION.occursIn(clause)) return !hasAppointment && !PARTY.occursIn(clause);
  const hasDay = clause.dates.some(({ startDate, dueDate }) => dueDate && startDate === dueDate);
  const hasSlot = hasAppointment || hasClockTime(clause) || (isMention && hasDay);
  if (hasSlot && BOOKING.occursIn(clause)) return !UNRELATED_MEETING.occursIn(clause);
  if (verbClass === 'transfer' || verbClass === 'contact') return SHARED_CALL.occursIn(clause);
  if (verbClass === 'light') return isMention || !DELIVERABLE.occursIn(complement);
  const isPurposeOfVisit = !isAboutWork(act) && !MEETING_NAME.occursIn(clause);
  return isMention && (hasClockTime(clause) || isPurposeOfVisit);
}

/** Returns the appointment that a clause is about, unless it proposes a meeting of another kind. */
function findAppointment(agreements: Agreement[], clause: Clause): Agreement | undefined {
  const appointments = listRecentAgreements(agreements, clause).filter(
    ({ assignee }) => assignee === 'both',
  );
  const names = listMeetingNames(clause);
  const isNamedProposal =
    names.length > 0 &&
    (clause.isQuestion || clause.dates.length > 0 || MEETING_PROPOSAL.occursIn(clause));
  return (
    appointments.find(({ date }) => namesDay(clause, date)) ??
    appointments.find(({ keywords }) => countSharedKeywords(names, keywords) > 0) ??
    appointments.find(
      ({ keywords, isAgreed }) => !isNamedProposal || keywords.length === 0 || !isAgreed,
    )
  );
}

function cancelsAppointment(
  clause: Clause,
  appointment: Agreement,
  isReferenced: boolean,
): boolean {
  const isSameDay = clause.dates.length === 0 || namesDay(clause, appointment.date);
  return isReferenced && isSameDay && CANCELLATION.occursIn(clause);
}

/** Returns true when a clause that mentions a meeting puts it forward, or says it has to move. */
function raisesMeeting(clause: Clause): boolean {
  return (
    clause.dates.length > 0 ||
    hasClockTime(clause) ||
    MEETING_PROPOSAL.occursIn(clause) ||
    (isNegated(clause) && MEETING_NAME.occursIn(clause))
  );
}

/** "Can you pick them up?" "I'll swing by tomorrow." */
function datesOwnTask(clause: Clause, task: Agreement | undefined): boolean {
  if (task?.assignee !== clause.side || task.date) return false;
  return !clause.isQuestion && !hasClockTime(clause) && !MEETING_NAME.occursIn(clause);
}

/** Adds or updates an appointment, and returns false when the clause is not about one. */
export function trackAppointment(
  conversation: Conversation,
  agreements: Agreement[],
  clause: Clause,
  acts: SpeechAct[],
): boolean {
  const isMention = mentionsMeeting(clause) && !isPastTense(clause);
  const isReference =
    isMention || [BOOKING, SEE_YOU, CANCELLATION].some((cue) => cue.occursIn(clause));
  if (!isReference && clause.dates.length === 0) return false;
  const [focus] = listRecentAgreements(agreements, clause, MAX_FOLLOW_UP_DISTANCE);
  let appointment = findAppointment(agreements, clause);
  if (appointment && cancelsAppointment(clause, appointment, isMention || focus === appointment)) {
    Object.assign(appointment, { isAgreed: false, date: null });
    appointment.clauses.push(clause);
    return acts.length === 0;
  }
  const hasAppointment = appointment?.isAgreed ?? false;
  if (isHypothetical(clause) || !acts.every((act) => arrangesMeeting(act, hasAppointment))) {
    return false;
  }

  if (appointment) {
    if (!isReference) return false;
    appointment.clauses.push(clause);
  } else {
    const isProposal = isMention
      ? raisesMeeting(clause)
      : proposesSlot(conversation, clause, focus);
    if (!isProposal || datesOwnTask(clause, focus)) return false;
    appointment = createAgreement('both', clause);
    agreements.push(appointment);
  }
  if (appointment.keywords.length === 0) appointment.keywords = listMeetingNames(clause);
  if (!isPastTense(clause) && !CANCELLATION.occursIn(clause)) applyDates(appointment, clause);
  return true;
}
