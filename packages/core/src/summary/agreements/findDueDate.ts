import type { DateMention } from '../../language';
import type { Clause, Segment } from '../conversation/Conversation';
import { createDayMention, getNextDay } from '../conversation/days';
import {
  getSiblingClause,
  listClosingClauses,
  overlapsRanges,
  removeRanges,
} from '../conversation/segments';
import { isCondition } from '../conversation/sentences';
import { isNegated } from '../conversation/stance';
import { addValueContexts } from '../conversation/valueContexts';
import { DEADLINE_LEAD_IN, LISTENER_PRONOUN, OWN_OCCASION, THEN } from '../vocabulary/actionWords';
import { UNAVAILABLE_PERIOD } from '../vocabulary/availability';
import {
  NEXT_MORNING,
  SHORTLY,
  STRANDED_PREPOSITION,
  SUBJECT_DATE_LEAD_IN,
} from '../vocabulary/deadlines';
import { DISCOURSE_MARKER, EMBEDDED_QUESTION_START } from '../vocabulary/grammar';
import { MEETING_NAME } from '../vocabulary/meetings';
import { NEGATION } from '../vocabulary/replies';
import { LACK } from '../vocabulary/speechActs';
import { hasPronounObject } from './complements';
import type { SpeechAct } from './SpeechAct';

/** Subject, auxiliary and verb: "I will ask". */
const MIN_ACT_LENGTH = 3;

/** Returns true for a date that says what a task is about: "the roster for next week". */
export function isSubjectDate(segment: Segment, date: DateMention): boolean {
  if (STRANDED_PREPOSITION.matchBefore(segment, date.start)) return date.kind === 'past';
  return date.kind === 'past' || SUBJECT_DATE_LEAD_IN.matchBefore(segment, date.start) !== null;
}

function isDeadline(clause: Clause, date: DateMention): boolean {
  return date.dueDate !== null && !isSubjectDate(clause, date);
}

export function hasDeadline(clause: Clause): boolean {
  return clause.dates.some((date) => isDeadline(clause, date));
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

/** Returns true for "tomorrow," and "so by Friday,". */
function consistsOfDate(clause: Clause, date: DateMention): boolean {
  const start = DEADLINE_LEAD_IN.skipForward(clause, DISCOURSE_MARKER.skipForward(clause, 0));
  return start >= date.start && date.end === clause.tokens.length;
}

function hasThen(clause: Clause): boolean {
  return (THEN.matchAt(clause, 0) ?? THEN.matchBefore(clause)) !== null;
}

/** Returns true for the second clause of "we pay on Tuesday, | then I'll transfer it". */
function resumesOwnPlan(act: SpeechAct, previous: Clause): boolean {
  const { clause, complement, kind } = act;

  if (kind !== 'commitment' || !(hasThen(clause) || complement.tokens.length === 1)) return false;
  const otherSubjects = [MEETING_NAME, LISTENER_PRONOUN];
  if (isCondition(previous) || otherSubjects.some((subject) => subject.occursIn(previous))) {
    return false;
  }
  return (
    hasPronounObject(act) || previous.sentence === clause.sentence || !clause.utterance.isPunctuated
  );
}

/** Returns a date that the clause before sets: "Tomorrow, | I'll send it". */
function getLeadingDate(act: SpeechAct): DateMention | undefined {
  const previous = getSiblingClause(act.clause, -1);
  const isNewSentence = previous?.tokens.at(-1)?.punctuation === '.' && !hasThen(act.clause);
  if (!previous || isNewSentence || previous.isQuestion) return undefined;
  const date = partitionDates(previous).proposed.find(
    (mention) => !isSubjectDate(previous, mention),
  );
  return date && (consistsOfDate(previous, date) || resumesOwnPlan(act, previous))
    ? date
    : undefined;
}

/** Returns the deadline that a promise answers: "It has to be in by tonight." "I'll submit it." */
function getImposedDeadline(act: SpeechAct): DateMention | undefined {
  if (act.kind !== 'commitment' || !hasPronounObject(act)) return undefined;
  return listClosingClauses(act.clause.utterance.previous)
    .filter((clause) => LACK.occursIn(clause))
    .flatMap((clause) =>
      clause.dates.filter(
        (date) => isDeadline(clause, date) && DEADLINE_LEAD_IN.matchBefore(clause, date.start),
      ),
    )[0];
}

function listOwnDates(act: SpeechAct): DateMention[] {
  const { clause } = act;
  // "I'll ask if Friday works" has no deadline; "I'll ask when I see them on Friday" has.
  const embedded = EMBEDDED_QUESTION_START.findFirst(clause, act.start + MIN_ACT_LENGTH);
  const embeddedStart =
    embedded && !OWN_OCCASION.matchAt(clause, embedded.start) ? embedded.start : act.end;
  const dates = clause.dates
    .filter((date) => isDeadline(clause, date) && overlapsRanges(date, [act]))
    .filter((date) => date.start < embeddedStart || isFinalDeadline(clause, date))
    .filter((date) => !NEGATION.matchBefore(clause, date.start));
  // In "third of november i'll ring them today", the first date repeats the last answer.
  const startsWithEcho =
    clause.language === 'en' && dates.length > 1 && (dates[0]?.start ?? 0) <= 1;
  return startsWithEcho ? dates.slice(1) : dates;
}

/** "First thing" means tomorrow; "in a minute" and "at three" mean today. */
function inferUnnamedDay(clause: Clause, today: string): DateMention | null {
  const { dates, clockTimes } = clause;
  if (dates.some(({ kind }) => kind === 'earliest')) return null;
  if (dates.length === 0 && NEXT_MORNING.occursIn(clause)) {
    return createDayMention('tomorrow', getNextDay(today));
  }
  const adverb = SHORTLY.findFirst(removeRanges(clause, UNAVAILABLE_PERIOD.findAll(clause)), 1);
  const hasOnlyClockTime = dates.length === 0 && clockTimes.length > 0;
  return adverb || hasOnlyClockTime ? createDayMention('immediate', today) : null;
}

export function findDueDate(act: SpeechAct, today: string): DateMention | null {
  const dates = listOwnDates(act);
  return (
    // "By close of play tomorrow" is tomorrow.
    dates.find(({ dueDate }) => dueDate !== today) ??
    dates.find(({ kind }) => kind === 'today') ??
    getLeadingDate(act) ??
    dates[0] ??
    getImposedDeadline(act) ??
    inferUnnamedDay(act.clause, today)
  );
}
