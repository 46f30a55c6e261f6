import { MAX_HOURS_PER_WEEK } from '../../documents';
import { type Duration, findDurations, type TokenRange } from '../../language';
import type { Clause, Utterance } from '../conversation/Conversation';
import {
  isContentWord,
  isInRanges,
  listContentWords,
  overlapsRanges,
  sliceSegment,
} from '../conversation/segments';
import { isAsked } from '../conversation/topics';
import { addValueContexts, type ValueContext } from '../conversation/valueContexts';
import {
  CLOCK_LEAD_IN,
  COUNTED_NOUN,
  DAY_COUNT,
  DAY_LENGTH_LEAD_IN,
  HOUR_UNIT,
  LABEL_NOUN,
  NON_AMOUNT_LEAD_IN,
  NUMBER_ALTERNATIVE,
  ONE_WAY,
  OTHER_UNIT,
  PER_DAY,
  PER_WEEK,
  ROUND_TRIP,
} from '../vocabulary/amounts';
import { SUBJECT_PRONOUN } from '../vocabulary/grammar';
import { UPPER_LIMIT, WISH } from '../vocabulary/modality';
import { HOURS_TOPIC, TRAVEL_TOPIC } from '../vocabulary/topics';
import { findWorkingTimes } from './extractSchedule';
import { findLingeringTopic, inferAmountTopic } from './inferAmountTopic';

export type AmountTopic = 'hours' | 'travel';

/** A number that can be weekly hours or a travel time in minutes. */
export interface Amount extends TokenRange, ValueContext {
  topic: AmountTopic;
  value: number;
  hasUnit: boolean;
  /** The topic was asked about, or is still under discussion. */
  isPrompted: boolean;
  clause: Clause;
}

type Reading = Pick<Amount, 'topic' | 'value'>;

const PLAUSIBLE_RANGES: Record<AmountTopic, { min: number; max: number }> = {
  hours: { min: 3, max: MAX_HOURS_PER_WEEK },
  travel: { min: 3, max: 180 },
};
const MAX_SPOKEN_CLOCK_HOUR = 12;
const MAX_HOURS_PER_DAY = 13;

function isPlausible({ topic, value }: Reading): boolean {
  return value >= PLAUSIBLE_RANGES[topic].min && value <= PLAUSIBLE_RANGES[topic].max;
}

/** Returns true when a neighbouring word gives a number its meaning: "bus 22", "30 kilometres". */
function isQualified(clause: Clause, index: number): boolean {
  if (OTHER_UNIT.matchAt(clause, index + 1) || NON_AMOUNT_LEAD_IN.matchBefore(clause, index))
    return true;
  // In "six or seven kilometres", the unit of the second number is that of the first.
  const secondNumber = NUMBER_ALTERNATIVE.matchAt(clause, index + 1);
  if (
    secondNumber &&
    isContentWord(clause, secondNumber.end) &&
    COUNTED_NOUN.matchAt(clause, secondNumber.end)
  )
    return true;
  if (secondNumber && OTHER_UNIT.matchAt(clause, secondNumber.end)) return true;
  const precedesContent = isContentWord(clause, index + 1);
  const followsContent =
    isContentWord(clause, index - 1) &&
    (!(isAsked(clause, 'hours') || isAsked(clause, 'travel')) ||
      LABEL_NOUN.matchAt(clause, index - 1) !== null) &&
    ![WISH, UPPER_LIMIT, HOURS_TOPIC, TRAVEL_TOPIC].some((cue) => cue.matchBefore(clause, index));
  // Without punctuation, anything can follow the number that opens an answer.
  const opensAnswer =
    clause === clause.utterance.clauses[0] &&
    listContentWords(sliceSegment(clause, 0, index)).length === 0;
  // "Thirty. Three oh." spells a number out.
  const isDigit =
    (clause.tokens[index]?.value ?? 0) < 10 &&
    !(
      opensAnswer &&
      clause.utterance.prompt.topics.length > 0 &&
      clause.tokens.slice(0, index).every(({ value }) => value === undefined)
    );
  return (
    isDigit ||
    followsContent ||
    (precedesContent && (!opensAnswer || COUNTED_NOUN.matchAt(clause, index + 1) !== null))
  );
}

/** Finds the numbers that no unit, noun or date claims. */
function findBareNumbers(clause: Clause, claimedRanges: TokenRange[]): TokenRange[] {
  return clause.tokens.flatMap(({ value, isOrdinal }, index) => {
    if (value === undefined || isOrdinal || isInRanges(index, claimedRanges)) return [];
    return isQualified(clause, index) ? [] : [{ start: index, end: index + 1 }];
  });
}

/** "Four days of eight hours" gives 32; a day's length alone gives nothing. */
function multiplyByDayCount({ sentence }: Clause, hoursPerDay: number): Reading | null {
  const dayCount = sentence.tokens[DAY_COUNT.findFirst(sentence)?.start ?? -1]?.value;
  return dayCount ? { topic: 'hours', value: dayCount * hoursPerDay } : null;
}

function readDuration(clause: Clause, duration: Duration & ValueContext): Reading | null {
  const { start, end, minutes, scope } = duration;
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
  return isInHours ? { topic: 'hours', value: hours } : null;
}

function findClauseAmounts(clause: Clause, earlier: Amount[]): Amount[] {
  const durations = findDurations(clause.tokens, clause.language).filter(
    (duration) => !overlapsRanges(duration, clause.clockTimes),
  );
  const numbers = findBareNumbers(clause, [
    ...durations,
    ...clause.dates,
    ...clause.clockTimes,
    ...findWorkingTimes(clause),
  ]);
  const ranges = [...durations, ...numbers].sort((left, right) => left.start - right.start);
  const amounts: Amount[] = [];
  for (const range of addValueContexts(clause, ranges)) {
    const duration = durations.find(({ start }) => start === range.start);
    let reading: Reading | null;
    if (duration) {
      const isOtherUnit =
        OTHER_UNIT.matchAt(clause, range.end) && !PER_DAY.matchAt(clause, range.end);
      reading = isOtherUnit ? null : readDuration(clause, { ...range, ...duration });
    } else {
      const value = clause.tokens[range.start]?.value ?? 0;
      const topic = inferAmountTopic(clause, { ...range, value }, [...earlier, ...amounts]);
      reading = topic && { topic, value };
    }
    if (reading && isPlausible(reading)) {
      const isPrompted =
        isAsked(clause, reading.topic) ||
        findLingeringTopic(clause, earlier) === reading.topic ||
        (!duration &&
          listContentWords(range.before).length === 0 &&
          (clause.contentWords.length === 0 || WISH.occursIn(clause.utterance.prompt.question)) &&
          (!SUBJECT_PRONOUN.occursIn(clause) || WISH.occursIn(clause.utterance.prompt.question)));
      amounts.push({ ...range, ...reading, clause, isPrompted, hasUnit: duration !== undefined });
    }
  }
  return amounts;
}

/** How many earlier amounts can lend their unit to a bare number. */
const CONTEXT_AMOUNT_COUNT = 4;

/** Finds every amount that either side mentions, in order. */
export function findAmounts(utterances: Utterance[]): Amount[] {
  const amounts: Amount[] = [];
  for (const clause of utterances.flatMap(({ clauses }) => clauses)) {
    amounts.push(...findClauseAmounts(clause, amounts.slice(-CONTEXT_AMOUNT_COUNT)));
  }
  return amounts;
}
