import type { Clause, Conversation } from '../conversation/Conversation';
import { joinTokens, sliceSegment } from '../conversation/segments';
import { isNegated } from '../conversation/stance';
import { isAsked, isPastTense } from '../conversation/topics';
import { isSensitive } from '../text/sensitiveData';
import { DEADLINE_PREPOSITION, LISTENER_PRONOUN } from '../vocabulary/actionWords';
import { START_STATEMENT } from '../vocabulary/availability';
import {
  BOOKING,
  CANCELLATION,
  JOINT_PROPOSAL,
  MEETING,
  MEETING_NAME,
  MEETING_PROPOSAL,
  SEE_YOU,
  SHARED_CALL,
  SLOT_QUESTION,
  UNRELATED_MEETING,
} from '../vocabulary/meetings';
import { HABIT } from '../vocabulary/modality';
import { DELIVERABLE, PARTY } from '../vocabulary/nouns';
import { WORKING } from '../vocabulary/topics';
import {
  type Agreement,
  createAgreement,
  getLastClause,
  listRecentAgreements,
  MAX_FOLLOW_UP_DISTANCE,
} from './Agreement';
import { isAboutWork } from './isTask';
import { takesThing } from './parseAction';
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

function hasClockTime({ sentence }: Clause): boolean {
  return sentence.clauses.some(({ clockTimes }) => clockTimes.length > 0);
}

/** "I'll book you in at ten" arranges a meeting; "I'll e-mail the address for it" is a task. */
function arrangesMeeting(act: SpeechAct, hasAppointment: boolean): boolean {
  const { clause, verbClass, complement } = act;
  const isMention = MEETING.occursIn(clause);
  if (isMention && CANCELLATION.occursIn(clause)) return !hasAppointment && !PARTY.occursIn(clause);
  const hasDay = clause.dates.some(({ startDate, dueDate }) => dueDate && startDate === dueDate);
  if (BOOKING.occursIn(clause) && (hasAppointment || hasClockTime(clause) || (isMention && hasDay)))
    return true;
  if (verbClass === 'transfer' || verbClass === 'contact') return SHARED_CALL.occursIn(clause);
  if (verbClass === 'light') return isMention || !DELIVERABLE.occursIn(complement);
  return (
    isMention && (hasClockTime(clause) || (!isAboutWork(act) && !MEETING_NAME.occursIn(clause)))
  );
}

/** Returns true when a clause that names no meeting proposes a slot: "How about Tuesday at ten?". */
function proposesSlot(
  conversation: Conversation,
  clause: Clause,
  focus: Agreement | undefined,
): boolean {
  const { sentence, utterance } = clause;
  if (!clause.dates.some(({ dueDate }) => dueDate) || isPastTense(clause) || HABIT.occursIn(clause))
    return false;
  if (WORKING.occursIn(sentence) && !SLOT_QUESTION.occursIn(clause)) return false;
  if (
    START_STATEMENT.occursIn(sentence) ||
    UNRELATED_MEETING.occursIn(clause) ||
    isSensitive(clause)
  )
    return false;
  const isBooking = BOOKING.occursIn(clause) || SEE_YOU.occursIn(clause);
  if (!isBooking && (isAsked(clause, 'start') || isAsked(clause, 'schedule'))) return false;
  const mention = listPrecedingClauses(conversation.clauses, clause).find(mentionsMeeting);
  const isLatestSubject =
    mention !== undefined && (!focus || getLastClause(focus).index <= mention.index);
  if (!hasClockTime(clause))
    return (
      (isBooking && isLatestSubject) ||
      (JOINT_PROPOSAL.occursIn(clause) && clause.contentWords.length > 0)
    );
  // A day that both sides name, with a time, is an appointment whatever its purpose.
  const days = clause.dates.map(({ dueDate }) => dueDate);
  const isEchoed = [utterance.previous, utterance.next].some((neighbor) =>
    neighbor?.clauses
      .slice(0, 4)
      .some(({ dates }) => dates.some(({ dueDate }) => days.includes(dueDate))),
  );
  if (
    isEchoed &&
    (!focus ||
      (focus.date !== null && !days.includes(focus.date.dueDate) && focus.acts.every(takesThing)))
  )
    return true;
  if (isLatestSubject) return clause.contentWords.length <= 1 || clause.side === 'user';
  // A day and a time can also be the deadline of the task under discussion.
  const isDeadline =
    focus !== undefined &&
    (focus.acts.some(({ verbClass }) => verbClass === 'contact') ||
      (!focus.date && !SLOT_QUESTION.occursIn(clause)));
  const opensSubject = utterance.clauses
    .slice(0, 6)
    .some(
      (other) => other.index < clause.index && other.isQuestion && other.contentWords.length > 0,
    );
  if (
    isDeadline &&
    ((clause.contentWords.length === 0 && !opensSubject) ||
      getLastClause(focus).utterance === utterance)
  )
    return false;
  if (focus && DEADLINE_PREPOSITION.occursIn(clause)) return false;
  const isConfirmation = clause.side === 'user' && clause.contentWords.length === 0;
  const addressesListener = [LISTENER_PRONOUN, SLOT_QUESTION, BOOKING].some((cue) =>
    cue.occursIn(clause),
  );
  return (
    addressesListener || isConfirmation || (clause.isQuestion && clause.contentWords.length <= 1)
  );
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
  const namesOtherDay =
    clause.dates.length > 0 &&
    clause.dates.every(({ dueDate }) => dueDate !== appointment?.date?.dueDate);
  if (
    appointment &&
    CANCELLATION.occursIn(clause) &&
    !namesOtherDay &&
    (isMention || focus === appointment)
  ) {
    Object.assign(appointment, { isAgreed: false, date: null });
    appointment.clauses.push(clause);
    return acts.length === 0;
  }
  if (
    !acts.every((act) => arrangesMeeting(act, appointment?.isAgreed ?? false)) ||
    isHypothetical(clause)
  )
    return false;
  if (appointment) {
    if (!isMention && !isBooking) return false;
    appointment.clauses.push(clause);
  } else {
    const isProposal =
      clause.dates.length > 0 ||
      (isNegated(clause) && MEETING_NAME.occursIn(clause)) ||
      MEETING_PROPOSAL.occursIn(clause);
    const isOpened = isMention ? isProposal : proposesSlot(conversation, clause, focus);
    // "Can you pick them up?" "I'll swing by tomorrow."
    const datesTask =
      focus?.assignee === clause.side &&
      !focus.date &&
      !hasClockTime(clause) &&
      !MEETING_NAME.occursIn(clause) &&
      !clause.isQuestion;
    if (!isOpened || datesTask) return false;
    appointment = createAgreement('both', clause);
    agreements.push(appointment);
  }
  if (appointment.keywords.length === 0) appointment.keywords = listMeetingNames(clause);
  if (!isPastTense(clause) && !CANCELLATION.occursIn(clause)) applyDates(appointment, clause);
  return true;
}
