import type { DateMention } from '../../language';
import type { Clause } from '../conversation/Conversation';
import { refineDate } from '../conversation/refineDate';
import { getStance, isNegative, isPositive, precedesOtherQuestion } from '../conversation/stance';
import { COMPARATIVE_CHOICE } from '../vocabulary/amounts';
import { OCCUPIED } from '../vocabulary/meetings';
import { NEGATION } from '../vocabulary/replies';
import type { Agreement } from './Agreement';
import { partitionDates } from './findDueDate';
import { countSharedKeywords, listKeywords } from './references';

/** The day and the time of day that a clause puts forward. */
interface Slot {
  date: DateMention | undefined;
  time: Agreement['time'] | undefined;
}

function isCurrentDay({ date }: Agreement, mention: DateMention): boolean {
  return refineDate(date, mention).dueDate === date?.dueDate;
}

/** Returns true when the date that `clause` puts forward stands after the reply to it. */
function isDateAccepted(agreement: Agreement, clause: Clause): boolean {
  const reply = clause.utterance.next;
  const stance = getStance(reply);
  if (agreement.assignee === clause.side && !clause.isQuestion) return true;
  if (agreement.assignee !== 'both') {
    return isPositive(stance) || (agreement.isAgreed && !agreement.date);
  }
  const isAnswer = agreement.clauses[0].utterance !== clause.utterance;
  // The last words of a call settle a day when they answer a proposal or state a time.
  if (!reply) return (isAnswer || clause.clockTimes.length > 0) && !clause.isQuestion;
  return !isNegative(stance) || precedesOtherQuestion(clause);
}

/** "Not Tuesday" reopens an appointment on that day, and clears the due date of a task. */
function withdrawDay(agreement: Agreement, clause: Clause): void {
  if (agreement.assignee === 'both') agreement.isAgreed = false;
  else if (countSharedKeywords(listKeywords(clause), agreement.keywords) === 0) {
    agreement.date = null;
  }
}

/** "Monday or Tuesday?" "The first one." */
function isFirstOptionChosen(clause: Clause, options: DateMention[]): boolean {
  const reply = clause.utterance.next?.clauses[0];
  return options.length > 1 && reply !== undefined && COMPARATIVE_CHOICE.first.occursIn(reply);
}

function selectSlot(agreement: Agreement, clause: Clause, options: DateMention[]): Slot {
  if (isFirstOptionChosen(clause, options)) {
    return { date: options[0], time: clause.clockTimes[0]?.time };
  }
  const namedDay = options
    .filter(({ kind }) => kind !== 'immediate')
    .reduce<DateMention | null>(refineDate, null);
  // "Right away" does not replace a day that is already set.
  const fallback = agreement.date ? undefined : options[0];
  return { date: namedDay ?? fallback, time: clause.clockTimes.at(-1)?.time };
}

function applySlot(agreement: Agreement, clause: Clause, { date, time }: Slot): void {
  const isRepeated = agreement.isAgreed && (!date || isCurrentDay(agreement, date));
  const isAccepted = isRepeated || isDateAccepted(agreement, clause);
  if (!isAccepted && agreement.isAgreed) return;
  if (date) agreement.date = refineDate(agreement.date, date);
  agreement.time = time ?? agreement.time;
  agreement.isAgreed = isAccepted;
}

/** Updates an agreement with the days and times that a clause about it proposes or rules out. */
export function applyDates(agreement: Agreement, clause: Clause): void {
  const { proposed, rejected } = partitionDates(clause);
  const isOccupied = OCCUPIED.occursIn(clause);
  const ruledOut = isOccupied ? proposed : rejected;
  if (ruledOut.some((date) => isCurrentDay(agreement, date))) withdrawDay(agreement, clause);
  if (isOccupied) return;
  const slot = selectSlot(agreement, clause, proposed);
  const isNewTime = slot.time !== undefined && rejected.length === 0 && !NEGATION.occursIn(clause);
  if (slot.date || (isNewTime && agreement.date)) applySlot(agreement, clause, slot);
}
