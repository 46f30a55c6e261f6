import { MAX_HOURS_PER_WEEK } from '../../documents';
import { type Duration, findDurations, type TokenRange } from '../../language';
import type { Clause, Utterance } from '../conversation/Conversation';
import { listContentWords, overlapsRanges, sliceSegment } from '../conversation/segments';
import { isAsked } from '../conversation/topics';
import { addValueContexts, type ValueContext } from '../conversation/valueContexts';
import {
  CLOCK_LEAD_IN,
  DAY_COUNT,
  DAY_LENGTH_LEAD_IN,
  HOUR_UNIT,
  MONEY,
  ONE_WAY,
  OTHER_UNIT,
  PER_DAY,
  PER_WEEK,
  ROUND_TRIP,
} from '../vocabulary/amounts';
import { SUBJECT_PRONOUN } from '../vocabulary/grammar';
import { WISH } from '../vocabulary/modality';
import type { Amount, AmountTopic } from './Amount';
import { findBareNumbers } from './findBareNumbers';
import { MAX_SPOKEN_CLOCK_HOUR } from './findPeriods';
import { findLingeringTopic, inferAmountTopic } from './inferAmountTopic';

type Reading = Pick<Amount, 'topic' | 'value'>;

const PLAUSIBLE_RANGES: Record<AmountTopic, { min: number; max: number }> = {
  hours: { min: 3, max: MAX_HOURS_PER_WEEK },
  travel: { min: 3, max: 180 },
};

const MAX_HOURS_PER_DAY = 13;
/** How many earlier amounts can lend their unit to a bare number. */
const CONTEXT_AMOUNT_COUNT = 4;

function isPlausible({ topic, value }: Reading): boolean {
  return value >= PLAUSIBLE_RANGES[topic].min && value <= PLAUSIBLE_RANGES[topic].max;
}

/** "Four days of eight hours" gives 32; a day's length alone gives nothing. */
function multiplyByDayCount({ sentence }: Clause, hoursPerDay: number): Reading | null {
  const dayCount = sentence.tokens[DAY_COUNT.findFirst(sentence)?.start ?? -1]?.value;
  return dayCount ? { topic: 'hours', value: dayCount * hoursPerDay } : null;
}

function readDuration(clause: Clause, duration: Duration & ValueContext): Reading | null {
  const { start, end, minutes, scope, before } = duration;
  if (OTHER_UNIT.matchAt(clause, end) && !PER_DAY.matchAt(clause, end)) return null;
  const isHourlyRate = minutes === 60 && MONEY.occursIn(before);
  if (isHourlyRate) return null;
  const hours = minutes / 60;
  const isInHours = HOUR_UNIT.occursIn(sliceSegment(clause, start, end));
  if (isInHours && PER_WEEK.matchAt(clause, end)) return { topic: 'hours', value: hours };
  const isClockHour =
    isInHours && Number.isInteger(hours) && hours > 1 && hours <= MAX_SPOKEN_CLOCK_HOUR;
  const isDayLength = PER_DAY.matchAt(clause, end) ?? DAY_LENGTH_LEAD_IN.matchBefore(clause, start);
  if (isClockHour && !isDayLength && CLOCK_LEAD_IN.matchBefore(clause, start)) return null;
  if (minutes <= PLAUSIBLE_RANGES.travel.max) {
    const isRoundTrip = ROUND_TRIP.occursIn(scope) && !ONE_WAY.occursIn(scope);
    return { topic: 'travel', value: Math.round(isRoundTrip ? minutes / 2 : minutes) };
  }
  if (isDayLength && hours <= MAX_HOURS_PER_DAY) return multiplyByDayCount(clause, hours);
  return isInHours && !PER_DAY.matchAt(clause, end) ? { topic: 'hours', value: hours } : null;
}

/** Returns true for a number that makes up a reply: "Twenty-four", or "I think thirty" to a wish. */
function standsAlone(clause: Clause, { before }: ValueContext): boolean {
  if (listContentWords(before).length > 0) return false;
  if (WISH.occursIn(clause.utterance.prompt.question)) return true;
  return clause.contentWords.length === 0 && !SUBJECT_PRONOUN.occursIn(clause);
}

function readBareNumber(
  clause: Clause,
  number: TokenRange & ValueContext,
  earlier: Amount[],
): Reading | null {
  const value = clause.tokens[number.start]?.value ?? 0;
  const topic = inferAmountTopic(clause, { ...number, value }, earlier);
  return topic && { topic, value };
}

function findClauseAmounts(clause: Clause, earlier: Amount[]): Amount[] {
  const durations = findDurations(clause.tokens, clause.language).filter(
    (duration) => !overlapsRanges(duration, clause.clockTimes),
  );
  const ranges = [...durations, ...findBareNumbers(clause, durations)].sort(
    (left, right) => left.start - right.start,
  );
  const amounts: Amount[] = [];
  for (const range of addValueContexts(clause, ranges)) {
    const duration = durations.find(({ start }) => start === range.start);
    const reading = duration
      ? readDuration(clause, { ...range, ...duration })
      : readBareNumber(clause, range, [...earlier, ...amounts]);
    if (!reading || !isPlausible(reading)) continue;
    const isPrompted =
      isAsked(clause, reading.topic) ||
      findLingeringTopic(clause, earlier) === reading.topic ||
      (!duration && standsAlone(clause, range));
    amounts.push({ ...range, ...reading, clause, isPrompted, hasUnit: duration !== undefined });
  }
  return amounts;
}

/** Finds every amount that either side mentions, in order. */
export function findAmounts(utterances: Utterance[]): Amount[] {
  const amounts: Amount[] = [];
  for (const clause of utterances.flatMap(({ clauses }) => clauses)) {
    amounts.push(...findClauseAmounts(clause, amounts.slice(-CONTEXT_AMOUNT_COUNT)));
  }
  return amounts;
}
