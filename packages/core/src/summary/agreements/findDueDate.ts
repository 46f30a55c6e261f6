import type { DateMention } from '../../language';
import type { Clause, Segment } from '../conversation/Conversation';
import { createDayMention, getNextDay } from '../conversation/impliedDates';
import { getSiblingClause, overlapsRanges } from '../conversation/segments';
import { isCondition } from '../conversation/sentences';
import { isNegated } from '../conversation/stance';
import { addValueContexts } from '../conversation/valueContexts';
import { DEADLINE_LEAD_IN, LISTENER_PRONOUN, OWN_OCCASION, THEN } from '../vocabulary/actionWords';
import { DISCOURSE_MARKER, EMBEDDED_QUESTION_START } from '../vocabulary/grammar';
import { MEETING_NAME } from '../vocabulary/meetings';
import { NEGATION } from '../vocabulary/replies';
import { LACK, NEXT_MORNING, SHORTLY, SUBJECT_DATE_LEAD_IN } from '../vocabulary/speechActs';
import { hasPronounObject } from './parseAction';
import type { SpeechAct } from './SpeechAct';

/** Returns true for a date that says what a task is about: "the roster for next week". */
export function isSubjectDate(segment: Segment, date: DateMention): boolean {
  return date.kind === 'past' || SUBJECT_DATE_LEAD_IN.matchBefore(segment, date.start) !== null;
}

/** Returns true for the last words of "I'll find out which desk it is | on Thursday". */
export function isFinalDeadline(segment: Segment, date: DateMention): boolean {
  return segment.language === 'en' && date.end === segment.tokens.length;
}

/** Splits the days in a clause into those that it puts forward and those that it rules out. */
export function partitionDates(clause: Clause): {
  proposed: DateMention[];
  rejected: DateMention[];
} {
  const dates = addValueContexts(clause, clause.dates).filter(({ dueDate }) => dueDate !== null);
  const rejected = dates.filter(({ scope }) => isNegated(scope));
  return { proposed: dates.filter((date) => !rejected.includes(date)), rejected };
}

/** Returns a date that the clause before sets: "Tomorrow, | I'll send it", "We pay on Tuesday, | then I'll transfer it". */
function getLeadingDate(act: SpeechAct): DateMention | undefined {
  const previous = getSiblingClause(act.clause, -1);
  const isNewSentence =
    previous?.tokens.at(-1)?.punctuation === '.' && !THEN.matchAt(act.clause, 0);
  if (!previous || isNewSentence || previous.isQuestion) return undefined;
  const date = partitionDates(previous).proposed.find(
    (mention) => !isSubjectDate(previous, mention),
  );
  if (!date) return undefined;
  const start = DEADLINE_LEAD_IN.skipForward(previous, DISCOURSE_MARKER.skipForward(previous, 0));
  const isBare = start >= date.start && date.end === previous.tokens.length;
  const isResumed =
    THEN.matchAt(act.clause, 0) !== null ||
    THEN.matchBefore(act.clause) !== null ||
    act.complement.tokens.length === 1;
  const isOwnPlan =
    act.kind === 'commitment' &&
    (hasPronounObject(act) || previous.sentence === act.clause.sentence) &&
    !MEETING_NAME.occursIn(previous) &&
    !isCondition(previous) &&
    !LISTENER_PRONOUN.occursIn(previous);
  return isBare || (isResumed && isOwnPlan) ? date : undefined;
}

/** Returns the deadline that a promise responds to: "It has to be in by tonight." "I'll submit it." */
function getImposedDeadline(act: SpeechAct): DateMention | undefined {
  if (act.kind !== 'commitment' || !hasPronounObject(act)) return undefined;
  return act.clause.utterance.previous?.clauses
    .slice(-3)
    .filter((clause) => LACK.occursIn(clause))
    .flatMap((clause) =>
      clause.dates.filter(
        (date) =>
          date.dueDate &&
          DEADLINE_LEAD_IN.matchBefore(clause, date.start) &&
          !isSubjectDate(clause, date),
      ),
    )[0];
}

export function findDueDate(act: SpeechAct, today: string): DateMention | null {
  const { clause } = act;
  // "I'll ask if Friday works" has no deadline; "I'll ask when I see them on Friday" has.
  const embedded = EMBEDDED_QUESTION_START.findFirst(clause, act.start + 3);
  const embeddedStart =
    embedded && !OWN_OCCASION.matchAt(clause, embedded.start) ? embedded.start : act.end;
  const dates = clause.dates.filter(
    (date) =>
      date.dueDate !== null &&
      overlapsRanges(date, [act]) &&
      (date.start < embeddedStart || isFinalDeadline(clause, date)) &&
      !isSubjectDate(clause, date) &&
      !NEGATION.matchBefore(clause, date.start),
  );
  const date =
    // "By close of play tomorrow" is tomorrow.
    dates.find(({ dueDate }) => dueDate !== today) ??
    dates.find(({ kind }) => kind === 'today') ??
    getLeadingDate(act) ??
    dates[0] ??
    getImposedDeadline(act);
  if (date || clause.dates.some(({ kind }) => kind === 'earliest')) return date ?? null;
  if (clause.dates.length === 0 && NEXT_MORNING.occursIn(clause))
    return createDayMention('tomorrow', getNextDay(today));
  const adverb =
    SHORTLY.findFirst(clause, 1) ?? (clause.dates.length === 0 ? clause.clockTimes[0] : null);
  return adverb ? createDayMention('immediate', today) : null;
}
