import type { DateMention } from '../../language';
import type { Clause, Segment } from '../conversation/Conversation';
import { getSiblingClause, overlapsRanges } from '../conversation/segments';
import { isNegated } from '../conversation/stance';
import { addValueContexts } from '../conversation/valueContexts';
import { DEADLINE_LEAD_IN } from '../vocabulary/actionWords';
import { DISCOURSE_MARKER, EMBEDDED_QUESTION_START } from '../vocabulary/grammar';
import { SHORTLY, SUBJECT_DATE_LEAD_IN } from '../vocabulary/speechActs';
import type { SpeechAct } from './parseSpeechActs';

/** Returns true for a date that says what a task is about: "the roster for next week". */
export function isSubjectDate(segment: Segment, date: DateMention): boolean {
  return date.kind === 'past' || SUBJECT_DATE_LEAD_IN.matchBefore(segment, date.start) !== null;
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

/** Returns the date of a clause that is nothing but a date: "Tomorrow, | I'll send it". */
function getBareDate(clause: Clause | undefined): DateMention | undefined {
  const date = clause?.dates[0];
  if (!clause || !date?.dueDate || date.end < clause.tokens.length) return undefined;
  const start = DEADLINE_LEAD_IN.skipForward(clause, DISCOURSE_MARKER.skipForward(clause, 0));
  return start >= date.start && clause.tokens.at(-1)?.punctuation !== '.' ? date : undefined;
}

export function findDueDate(act: SpeechAct, today: string): DateMention | null {
  const { clause } = act;
  const embeddedStart = EMBEDDED_QUESTION_START.findFirst(clause, act.start + 3)?.start ?? act.end;
  const dates = partitionDates(clause).proposed.filter(
    (date) =>
      overlapsRanges(date, [act]) && date.start < embeddedStart && !isSubjectDate(clause, date),
  );
  const date =
    dates.find(({ kind }) => kind !== 'immediate') ??
    getBareDate(getSiblingClause(clause, -1)) ??
    dates[0];
  if (date || clause.dates.some(({ kind }) => kind === 'earliest')) return date ?? null;
  const adverb =
    SHORTLY.findFirst(clause, 1) ?? (clause.dates.length === 0 ? clause.clockTimes[0] : null);
  return adverb ? { ...adverb, kind: 'immediate', startDate: today, dueDate: today } : null;
}
