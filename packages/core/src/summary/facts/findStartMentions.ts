import { type DateMention, findDurations } from '../../language';
import type { Clause, Conversation } from '../conversation/Conversation';
import { createDayMention, getNextDay } from '../conversation/days';
import { refineDate } from '../conversation/refineDate';
import { getUtteranceDistance, overlapsRanges } from '../conversation/segments';
import { isNegated } from '../conversation/stance';
import { isStartStatement } from '../conversation/topics';
import { addValueContexts, type ValueContext } from '../conversation/valueContexts';
import {
  AFTER_PREPOSITION,
  AFTERWARDS,
  AVAILABLE_NOW_QUESTION,
  BEFORE_PREPOSITION,
  DAY_AFTER,
  END_PREPOSITION,
  ENDING,
  NOW,
  SAME_DAY_START,
  START_PREPOSITION,
} from '../vocabulary/availability';
import { FAREWELL } from '../vocabulary/replies';
import type { StartMention } from './Mention';

type ContextualDate = DateMention & ValueContext;

/** A date stays under discussion for this many utterances, and while it is among the last few. */
const MAX_UTTERANCE_DISTANCE = 4;
const RECENT_MENTION_COUNT = 3;

/** Returns the date that "the 12th" or "the day after" in `clause` is relative to. */
function findDiscussedDate(clause: Clause, earlier: StartMention[]): DateMention | null {
  const latest = earlier
    .slice(-RECENT_MENTION_COUNT)
    // The day on which the job ends says nothing about the month in which it starts.
    .filter((mention) => mention.clause.side === 'remote' || mention.relation === 'from')
    .findLast(({ date }) => date.kind !== 'immediate' && (date.startDate ?? date.monthStart));
  const isRecent = latest && getUtteranceDistance(latest.clause, clause) <= MAX_UTTERANCE_DISTANCE;
  return isRecent ? latest.date : null;
}

/** Returns the day that "the day after", "I can start then" or "I am free now" stands for. */
function findImpliedDate(
  clause: Clause,
  discussed: DateMention | null,
  today: string,
): DateMention | null {
  const dayAfter = DAY_AFTER.findFirst(clause);
  if (dayAfter && discussed?.dueDate && !overlapsRanges(dayAfter, listNamedDates(clause))) {
    return { ...createDayMention('calendarDay', getNextDay(discussed.dueDate)), ...dayAfter };
  }
  if (clause.dates.some(({ kind }) => kind !== 'past')) return null;
  const sameDay = SAME_DAY_START.findFirst(clause);
  if (sameDay && discussed?.startDate) {
    return { ...createDayMention('calendarDay', discussed.startDate), ...sameDay };
  }
  const now = (clause.side === 'user' ? AVAILABLE_NOW_QUESTION : NOW).findFirst(clause);
  return now && { ...createDayMention('immediate', today), ...now };
}

/** "Within half an hour" parses as today, and is far more often a travel time than a start. */
function isDuration({ tokens, language }: Clause, date: DateMention): boolean {
  return date.kind === 'today' && overlapsRanges(date, findDurations(tokens, language));
}

function listNamedDates(clause: Clause): DateMention[] {
  if (clause.dates.length === 0 || FAREWELL.occursIn(clause)) return [];
  const dates = clause.dates.filter((date) => date.kind !== 'past' && !isDuration(clause, date));
  const laterDates = dates.filter(({ kind }) => kind !== 'immediate');
  if (laterDates.length === dates.length) return dates;
  // In "on 1 March I can start right away" and "after that, right away", the start is not today.
  const isPostponed =
    laterDates.length > 0 || AFTERWARDS.occursIn(clause) || DAY_AFTER.occursIn(clause);
  return isPostponed ? laterDates : dates;
}

function listRelations(clause: Clause, date: ContextualDate): StartMention['relation'][] {
  const { before, scope, start, dueDate } = date;
  if (AFTER_PREPOSITION.matchBefore(before)) return ['after'];
  const endPreposition =
    END_PREPOSITION.matchBefore(clause, start) ?? END_PREPOSITION.matchAt(clause, start);
  if (endPreposition) {
    // "Not before 1 March" starts on that day.
    if (isNegated(scope)) return [dueDate ? 'from' : 'notBefore'];
    if (BEFORE_PREPOSITION.matchAt(clause, endPreposition.start)) return ['before'];
    // "I am available until June", as opposed to "I am away until June".
    return [isStartStatement(clause) ? 'until' : 'after'];
  }
  // "I am back on the 16th" names either the first working day or the day before it.
  return clause.side === 'remote' && ENDING.occursIn(scope) ? ['after', 'from'] : ['from'];
}

/** Returns true for the date of a task or an appointment that the user proposes. */
function isUserDeadline({ clause, isInAgreement, before }: StartMention): boolean {
  return clause.side === 'user' && isInAgreement && !START_PREPOSITION.matchBefore(before);
}

/** Finds the future dates that either side names or implies, except the user's deadlines. */
export function findStartMentions(
  { clauses, today }: Conversation,
  agreementClauses: Set<Clause>,
): StartMention[] {
  const mentions: StartMention[] = [];
  const addMentions = (clause: Clause, date: ContextualDate): void => {
    const { start, end, before, after, scope } = date;
    const isInAgreement = agreementClauses.has(clause);
    for (const relation of listRelations(clause, date)) {
      // "Next week" names no day, whereas "from next week" means its Monday.
      const namesDay = date.kind !== 'nextWeek' || START_PREPOSITION.matchBefore(before) !== null;
      const value = relation === 'from' && namesDay ? date.startDate : null;
      mentions.push({
        topic: 'start',
        clause,
        start,
        end,
        before,
        after,
        scope,
        date,
        relation,
        value,
        isInAgreement,
      });
    }
  };
  for (const clause of clauses) {
    for (const date of addValueContexts(clause, listNamedDates(clause))) {
      addMentions(clause, { ...date, ...refineDate(findDiscussedDate(clause, mentions), date) });
    }
    const implied = findImpliedDate(clause, findDiscussedDate(clause, mentions), today);
    for (const date of addValueContexts(clause, implied ? [implied] : [])) {
      addMentions(clause, date);
    }
  }
  return mentions.filter((mention) => !isUserDeadline(mention));
}
