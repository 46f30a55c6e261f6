import type { Clause, Conversation } from '../conversation/Conversation';
import { namesDay } from '../conversation/days';
import { listOpeningClauses } from '../conversation/segments';
import { isAsked, isPastTense } from '../conversation/topics';
import { isSensitive } from '../text/sensitiveData';
import { LISTENER_PRONOUN } from '../vocabulary/actionWords';
import { START_STATEMENT } from '../vocabulary/availability';
import {
  BOOKING,
  INVITATION,
  MEETING,
  SLOT_QUESTION,
  UNRELATED_MEETING,
} from '../vocabulary/meetings';
import { HABIT } from '../vocabulary/modality';
import { WORKING } from '../vocabulary/topics';
import { type Agreement, getLastClause } from './Agreement';
import { takesInanimateObject } from './complements';
import { listPrecedingClauses } from './references';

/** An invitation stands, whatever its reason. Any other meeting beside a sensitive term is private. */
function isPrivateOccasion(clause: Clause): boolean {
  return isSensitive(clause) && !(clause.side === 'user' && INVITATION.occursIn(clause));
}

/** Returns true when a clause speaks of a meeting between the two parties. */
export function mentionsMeeting(clause: Clause): boolean {
  return (
    MEETING.occursIn(clause) &&
    !UNRELATED_MEETING.occursIn(clause) &&
    !isPrivateOccasion(clause) &&
    !HABIT.occursIn(clause)
  );
}

export function hasClockTime({ sentence }: Clause): boolean {
  return sentence.clauses.some(({ clockTimes }) => clockTimes.length > 0);
}

/** Returns true when the day is a working day, a routine, a past event or a private appointment. */
function hasOtherOccasion(clause: Clause): boolean {
  if (isPastTense(clause) || HABIT.occursIn(clause) || START_STATEMENT.occursIn(clause.sentence)) {
    return true;
  }
  if (UNRELATED_MEETING.occursIn(clause) || isPrivateOccasion(clause)) return true;
  if (WORKING.occursIn(clause.sentence) && !SLOT_QUESTION.occursIn(clause)) return true;
  return isAsked(clause, 'start') || isAsked(clause, 'schedule');
}

/** Returns true when the other side names the same day, and it is not the due date of `task`. */
function isSharedDay(clause: Clause, task: Agreement | undefined): boolean {
  const { previous, next } = clause.utterance;
  if (
    task &&
    (!task.date || namesDay(clause, task.date) || !task.acts.every(takesInanimateObject))
  ) {
    return false;
  }
  return [previous, next]
    .flatMap(listOpeningClauses)
    .some(({ dates }) => dates.some((date) => namesDay(clause, date)));
}

function isAddressedToListener(clause: Clause): boolean {
  const { side, isQuestion, contentWords } = clause;
  if ([LISTENER_PRONOUN, SLOT_QUESTION, BOOKING].some((cue) => cue.occursIn(clause))) return true;
  return isQuestion ? contentWords.length <= 1 : side === 'user' && contentWords.length === 0;
}

/**
 * Returns true when a clause that names no meeting proposes one: "How about Tuesday at ten?".
 * `task` is the task under discussion, if any.
 */
export function proposesSlot(
  { clauses }: Conversation,
  clause: Clause,
  task: Agreement | undefined,
): boolean {
  const hasSlot = clause.dates.some(({ dueDate }) => dueDate) && hasClockTime(clause);
  if (!hasSlot || hasOtherOccasion(clause)) return false;
  if (isSharedDay(clause, task)) return true;
  const mention = listPrecedingClauses(clauses, clause).find(mentionsMeeting);
  const followsMeeting =
    mention !== undefined && (!task || getLastClause(task).index <= mention.index);
  if (followsMeeting) return clause.side === 'user' || clause.contentWords.length <= 1;
  return isAddressedToListener(clause);
}
