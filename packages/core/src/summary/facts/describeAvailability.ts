import { MAX_AVAILABILITY_LENGTH, type TranscriptSpan } from '../../documents';
import { capitalize } from '../../language';
import type { Clause } from '../conversation/Conversation';
import { getSentenceSpan, listClosingClauses, sliceSegment } from '../conversation/segments';
import { isNegated } from '../conversation/stance';
import { isAsked, isStartStatement } from '../conversation/topics';
import { decapitalize, formatDate, formatPhrase, joinList, truncateText } from '../text/formatting';
import { isSensitive } from '../text/sensitiveData';
import { WORDING } from '../text/wording';
import {
  AWAITED_EVENT,
  END_PREPOSITION,
  EVENT_LEAD_IN,
  NOTICE_PERIOD,
  PERIOD_LENGTH,
  START_STATEMENT,
  UNAVAILABILITY,
  UNAVAILABLE_PERIOD,
} from '../vocabulary/availability';
import { PREPOSITION } from '../vocabulary/grammar';
import { DELIVERABLE } from '../vocabulary/nouns';
import { DIRECT_NEGATION } from '../vocabulary/schedule';
import { extractSchedule, type ScheduleRule } from './extractSchedule';
import type { StartMention } from './Mention';

export interface Availability {
  /** A short display phrase, such as "From 1 February, no weekends". */
  text: string;
  evidence: TranscriptSpan;
}

interface AvailabilityPart {
  text: string;
  clause: Clause;
}

function describeStart(
  { clause, date, relation, value }: StartMention,
  today: string,
): AvailabilityPart {
  const { language } = clause;
  const wording = WORDING[language];
  if (value === today) return { clause, text: wording.rightAway };
  if (relation === 'from' && value === null && date.startDate) {
    return { clause, text: `${wording.inWeekOf} ${formatDate(date.startDate, language)}` };
  }
  const day = relation === 'from' ? value : date.dueDate;
  const phrase = sliceSegment(clause, date.start, date.end);
  if (day) return { clause, text: `${wording[relation]} ${formatDate(day, language)}` };
  const hasPreposition =
    PREPOSITION.occursIn(sliceSegment(phrase, 0, 1)) || phrase.tokens[1]?.word === 'in';
  const text = decapitalize(formatPhrase(phrase));
  const isUnavailable =
    relation !== 'before' && relation !== 'until' && END_PREPOSITION.matchAt(phrase, 0);
  if (isUnavailable) return { clause, text: wording.unavailable(text) };
  return { clause, text: hasPreposition ? text : `${wording[relation]} ${text}` };
}

function describeNotice(clause: Clause): AvailabilityPart | null {
  const isMentioned = NOTICE_PERIOD.occursIn(clause);
  if (!isMentioned && !NOTICE_PERIOD.occursIn(clause.utterance.prompt.question)) return null;
  const length = PERIOD_LENGTH.findFirst(clause);
  const wording = WORDING[clause.language];
  if (length) {
    return {
      clause,
      text: wording.afterNotice(
        formatPhrase(sliceSegment(clause, length.start, length.end))
          .replace(/^(?!a |one |1 )(\S+ (week|month))$/, '$1s')
          .replace(/['’]s$/, ''),
      ),
    };
  }
  const hasNotice =
    isMentioned &&
    clause.utterance.prompt.topics.includes('start') &&
    !isNegated(clause) &&
    !DIRECT_NEGATION.occursIn(clause);
  return hasNotice ? { clause, text: wording.afterNotice(null) } : null;
}

/** Describes a start that waits for something: "after my exams", "once my permit arrives". */
function describeEvent(clause: Clause): AvailabilityPart | null {
  const leadIn = EVENT_LEAD_IN.findFirst(clause);
  const isAboutStart =
    clause.utterance.prompt.topics.includes('start') || START_STATEMENT.occursIn(clause.sentence);
  if (!leadIn || !isAboutStart || (!AWAITED_EVENT.occursIn(clause) && !isSensitive(clause))) {
    return null;
  }
  const wording = WORDING[clause.language];
  const event = AWAITED_EVENT.findFirst(clause, leadIn.end);
  if (!event || isSensitive(clause)) return { clause, text: wording.later };
  const name = formatPhrase(sliceSegment(clause, event.start, event.end));
  return {
    clause,
    text: DELIVERABLE.matchBefore(clause, event.end)
      ? wording.afterReceiving(name)
      : `${wording.after} ${name}`,
  };
}

/** "Can you start on Monday?" "Monday won't work." */
function refusesStartDate(clause: Clause): boolean {
  const { dates, contentWords, utterance } = clause;
  const isShortDenial = dates.length === 1 && contentWords.length <= 1 && isNegated(clause);
  if (!isShortDenial || END_PREPOSITION.occursIn(clause)) return false;
  const followsProposal =
    isAsked(clause, 'start') &&
    listClosingClauses(utterance.previous).some((other) => other.dates.length > 0);
  return followsProposal || isStartStatement(clause);
}

function describeUnavailability(clause: Clause, rules: ScheduleRule[]): AvailabilityPart | null {
  if (!UNAVAILABILITY.occursIn(clause) && !refusesStartDate(clause)) return null;
  const wording = WORDING[clause.language];
  const [date] = clause.dates;
  if (date?.kind === 'immediate') return { clause, text: wording.notRightAway };
  if (date?.dueDate && date.dueDate === date.startDate) {
    const days = clause.dates.flatMap(({ dueDate }) =>
      dueDate ? formatDate(dueDate, clause.language) : [],
    );
    const period = days.length === 1 ? `${wording.on} ${days.join()}` : days.join(' – ');
    return { clause, text: wording.unavailable(period) };
  }
  const period = date ?? UNAVAILABLE_PERIOD.findFirst(clause);
  if (period) {
    return {
      clause,
      text: wording.unavailable(formatPhrase(sliceSegment(clause, period.start, period.end))),
    };
  }
  // Beside a schedule, a bare "I can't work" is about one of its days.
  if (rules.length > 0) return null;
  // "I can't work 40 hours" and "I can't work with computers" are not about when.
  const isUnqualified =
    clause.tokens.every(({ value }) => value === undefined) &&
    (clause.contentWords.length <= 1 || !clause.utterance.isPunctuated);
  return isUnqualified ? { clause, text: wording.unavailable('').trim() } : null;
}

function describeRule({ clause, periods, polarity }: ScheduleRule): AvailabilityPart {
  const wording = WORDING[clause.language];
  if (polarity === 'cannot') {
    return { clause, text: wording.exclude(joinList(periods, wording.or)) };
  }
  const list = joinList(periods, wording.and);
  return { clause, text: polarity === 'only' ? wording.only(list) : list };
}

/** Describes a start that has no date: a notice period, or not being available. */
function describeUndatedStart(
  clauses: Clause[],
  rules: ScheduleRule[],
): AvailabilityPart | undefined {
  const ruleClauses = new Set(rules.map(({ clause }) => clause));
  const statements = clauses.filter(
    (clause) => clause.side === 'remote' && !clause.isQuestion && !ruleClauses.has(clause),
  );
  return [describeNotice, describeEvent, describeUnavailability].flatMap((describe) =>
    statements.flatMap((clause) => describe(clause, rules) ?? []),
  )[0];
}

/** Returns when the candidate can or cannot work, or null when the call does not say. */
export function describeAvailability(
  clauses: Clause[],
  start: StartMention | null,
  today: string,
): Availability | null {
  const rules = extractSchedule(clauses);
  const startPart = start ? describeStart(start, today) : describeUndatedStart(clauses, rules);
  // Exclusions come last, so that their "no" does not seem to cover the rest.
  const exclusions = rules.filter(({ polarity }) => polarity === 'cannot');
  const orderedRules = [...rules.filter((rule) => !exclusions.includes(rule)), ...exclusions];
  const parts = [startPart ?? [], orderedRules.map(describeRule)].flat();
  if (!parts[0]) return null;
  const text = capitalize(parts.map((part) => part.text).join(', '));
  return {
    text: truncateText(text, MAX_AVAILABILITY_LENGTH),
    evidence: getSentenceSpan(parts[0].clause, start?.start),
  };
}
