import { MAX_HOURS_PER_WEEK } from '../../documents';
import { type Duration, findDurations } from '../../language';
import type { Clause } from '../conversation/Conversation';
import {
  getUtteranceDistance,
  listSiblingClauses,
  overlapsRanges,
  sliceSegment,
} from '../conversation/segments';
import { isAsked } from '../conversation/topics';
import { addValueContexts, type ValueContext } from '../conversation/valueContexts';
import {
  CLOCK_LEAD_IN,
  DAY_COUNT,
  DAY_LENGTH_LEAD_IN,
  DELAY_LEAD_IN,
  FIRST_OPTION,
  HOUR_UNIT,
  MONEY,
  ONE_WAY,
  OTHER_UNIT,
  PER_DAY,
  PER_WEEK,
  ROUND_TRIP,
} from '../vocabulary/amounts';
import { HOURS_TOPIC } from '../vocabulary/topics';
import { isDistance } from './distances';
import { type BareNumber, findBareNumbers } from './findBareNumbers';
import { findWorkingTimes, MAX_SPOKEN_CLOCK_HOUR } from './findPeriods';
import { findActiveTopic, inferAmountTopic } from './inferAmountTopic';
import { type Amount, AMOUNT_TOPICS, type AmountTopic } from './Mention';

type Reading = Pick<Amount, 'topic' | 'value' | 'source'>;

const PLAUSIBLE_RANGES: Record<AmountTopic, { min: number; max: number }> = {
  hours: { min: 3, max: MAX_HOURS_PER_WEEK },
  travel: { min: 2, max: 180 },
};

const MAX_HOURS_PER_DAY = 13;
const MAX_HOURLY_WAGE = 30;
/** How many earlier amounts can lend their unit to a bare number. */
const CONTEXT_AMOUNT_COUNT = 8;

function isPlausible({ topic, value }: Reading): boolean {
  return value >= PLAUSIBLE_RANGES[topic].min && value <= PLAUSIBLE_RANGES[topic].max;
}

/** "Four days of eight hours" gives 32; a day's length alone gives nothing. */
function multiplyByDayCount(clause: Clause, hoursPerDay: number): Reading[] {
  const dayCount = [clause.sentence, ...listSiblingClauses(clause, -1, -1)].flatMap(
    (words) => words.tokens[DAY_COUNT.findFirst(words)?.start ?? -1]?.value ?? [],
  )[0];
  return dayCount ? [{ topic: 'hours', value: dayCount * hoursPerDay, source: 'calculation' }] : [];
}

function readTravelTime(
  { sentence }: Clause,
  { minutes, scope }: Duration & ValueContext,
): Reading[] {
  const whole: Reading = { topic: 'travel', value: Math.round(minutes), source: 'unit' };
  const half: Reading = { topic: 'travel', value: Math.round(minutes / 2), source: 'calculation' };
  if (ONE_WAY.occursIn(scope) || !ROUND_TRIP.occursIn(sentence)) return [whole];
  return ROUND_TRIP.occursIn(scope) ? [half] : [whole, half];
}

function readDuration(clause: Clause, duration: Duration & ValueContext): Reading[] {
  const { start, end, minutes, before } = duration;
  if (OTHER_UNIT.matchAt(clause, end) && !PER_DAY.matchAt(clause, end)) return [];
  const isHourlyRate = minutes === 60 && MONEY.occursIn(before);
  if (isHourlyRate) return [];
  const hours = minutes / 60;
  const weeklyHours: Reading = { topic: 'hours', value: hours, source: 'unit' };
  const isInHours = HOUR_UNIT.occursIn(sliceSegment(clause, start, end));
  if (isInHours && PER_WEEK.matchAt(clause, end)) return [weeklyHours];
  const isClockHour =
    isInHours && Number.isInteger(hours) && hours > 1 && hours <= MAX_SPOKEN_CLOCK_HOUR;
  const isDayLength = PER_DAY.matchAt(clause, end) ?? DAY_LENGTH_LEAD_IN.matchBefore(clause, start);
  if (isClockHour && !isDayLength && CLOCK_LEAD_IN.matchBefore(clause, start)) return [];
  if (isDayLength && hours >= PLAUSIBLE_RANGES.hours.min && hours <= MAX_HOURS_PER_DAY) {
    return multiplyByDayCount(clause, hours);
  }
  // "Three hours" is a travel time, except as the whole answer to "how many hours?".
  const isHoursAnswer =
    isInHours &&
    isAsked(clause, 'hours') &&
    !isAsked(clause, 'travel') &&
    clause.utterance.tokens.length === end - start;
  if (minutes <= PLAUSIBLE_RANGES.travel.max && !isHoursAnswer) {
    return readTravelTime(clause, duration);
  }
  return isInHours && !DELAY_LEAD_IN.matchBefore(clause, start) ? [weeklyHours] : [];
}

function isUnderDiscussion(clause: Clause, topic: AmountTopic, earlier: Amount[]): boolean {
  return (
    isAsked(clause, topic) ||
    earlier.some(
      (amount) => amount.topic === topic && getUtteranceDistance(amount.clause, clause) <= 1,
    )
  );
}

/** "I earn 15 euros and I want 17." */
function isWage(clause: Clause, { value, before, scope }: BareNumber & ValueContext): boolean {
  if (value > MAX_HOURLY_WAGE || HOURS_TOPIC.occursIn(scope)) return false;
  return [...listSiblingClauses(clause, -1, -1), before].some((words) => MONEY.occursIn(words));
}

function readBareNumber(
  clause: Clause,
  number: BareNumber & ValueContext,
  earlier: Amount[],
): Reading[] {
  const { value, start } = number;
  if (value <= MAX_HOURS_PER_DAY && DAY_LENGTH_LEAD_IN.matchBefore(clause, start)) {
    return multiplyByDayCount(clause, value);
  }
  if (isWage(clause, number) || isDistance(clause)) return [];
  const likelyTopic = inferAmountTopic(clause, number, earlier);
  return AMOUNT_TOPICS.flatMap((topic): Reading[] => {
    if (topic === likelyTopic) return [{ topic, value, source: 'context' }];
    const isPossible = likelyTopic === null || isUnderDiscussion(clause, topic, earlier);
    return isPossible ? [{ topic, value, source: 'guess' }] : [];
  });
}

/** The user's "24 or 32 hours?" offers two amounts, so the first number is left out of the duration. */
function detachFirstOption(clause: Clause, duration: Duration): Duration {
  const firstOption = clause.side === 'user' && FIRST_OPTION.matchAt(clause, duration.start);
  return firstOption && clause.tokens[firstOption.end]?.value
    ? { ...duration, start: firstOption.end }
    : duration;
}

function findQuantities(clause: Clause): ((Duration | BareNumber) & ValueContext)[] {
  const durations = findDurations(clause.tokens, clause.language)
    .filter(
      (duration) => !overlapsRanges(duration, [...clause.clockTimes, ...findWorkingTimes(clause)]),
    )
    .map((duration) => detachFirstOption(clause, duration));
  const quantities = [...durations, ...findBareNumbers(clause, durations)];
  return addValueContexts(
    clause,
    quantities.sort((left, right) => left.start - right.start),
  );
}

/** Finds every amount that either side mentions, in order. */
export function findAmounts(clauses: Clause[]): Amount[] {
  const amounts: Amount[] = [];
  for (const clause of clauses) {
    for (const quantity of findQuantities(clause)) {
      const earlier = amounts
        .slice(-CONTEXT_AMOUNT_COUNT)
        .filter(({ source }) => source !== 'guess');
      const readings =
        'minutes' in quantity
          ? readDuration(clause, quantity)
          : readBareNumber(clause, quantity, earlier);
      const { start, end, before, after, scope } = quantity;
      for (const { topic, value, source } of readings.filter(isPlausible)) {
        const isPrompted = isAsked(clause, topic) || findActiveTopic(clause, earlier) === topic;
        amounts.push({
          topic,
          clause,
          start,
          end,
          before,
          after,
          scope,
          value,
          source,
          isPrompted,
        });
      }
    }
  }
  return amounts;
}
