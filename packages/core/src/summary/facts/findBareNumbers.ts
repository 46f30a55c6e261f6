import type { TokenRange } from '../../language';
import type { Clause } from '../conversation/Conversation';
import { isContentWord, isInRanges, overlapsRanges } from '../conversation/segments';
import { isAsked } from '../conversation/topics';
import {
  AND_A_HALF,
  COUNTED_NOUN,
  LABEL_NOUN,
  NON_AMOUNT_LEAD_IN,
  NUMBER_ALTERNATIVE,
  OTHER_UNIT,
  TIME_LEAD_IN,
  VERB_AFTER_AMOUNT,
} from '../vocabulary/amounts';
import { findWorkingTimes, MAX_SPOKEN_CLOCK_HOUR } from './findPeriods';

export interface BareNumber extends TokenRange {
  value: number;
}

const MAX_DIGIT = 9;
/** Up to this number, a longer answer about the working week counts days. */
const MAX_WORKING_DAY_COUNT = 5;
const MAX_BARE_ANSWER_LENGTH = 2;

/** Returns true for "30 kilometres", and for the "six" in "six or seven colleagues". */
function countsOtherUnit(clause: Clause, { end, value }: BareNumber): boolean {
  const alternativeEnd = NUMBER_ALTERNATIVE.matchAt(clause, end)?.end ?? end;
  const isRange = (clause.tokens[alternativeEnd - 1]?.value ?? 0) > value;
  const unitIndex = isRange ? alternativeEnd : end;
  if (OTHER_UNIT.matchAt(clause, unitIndex)) return true;
  if (!isContentWord(clause, unitIndex) || VERB_AFTER_AMOUNT.matchAt(clause, unitIndex)) {
    return false;
  }
  return value <= MAX_DIGIT || COUNTED_NOUN.matchAt(clause, unitIndex) !== null;
}

/** Returns true for an age, an identifier or a time: "I am 58", "bus 22", "after ten". */
function isLabel(clause: Clause, { start, value }: BareNumber): boolean {
  if (value <= MAX_SPOKEN_CLOCK_HOUR && TIME_LEAD_IN.matchBefore(clause, start)) return true;
  return [NON_AMOUNT_LEAD_IN, LABEL_NOUN].some((leadIn) => leadIn.matchBefore(clause, start));
}

/** A single digit is an amount only in an answer, and not in "thirty-two, three two". */
function isNonAmountDigit(clause: Clause, { start, end, value }: BareNumber): boolean {
  if (value > MAX_DIGIT) return false;
  const isSpelledOut = [clause.tokens[start - 1], clause.tokens[end]].some(
    (token) => token?.value !== undefined && token.value <= MAX_DIGIT && token.value !== value,
  );
  const isHoursAnswer =
    isAsked(clause, 'hours') &&
    (value > MAX_WORKING_DAY_COUNT || clause.utterance.tokens.length <= MAX_BARE_ANSWER_LENGTH);
  return isSpelledOut || !(isHoursAnswer || isAsked(clause, 'travel'));
}

/** "Twenty" after "when can you start?" is a day or a misunderstanding. */
function answersStartQuestion({ utterance: { prompt, tokens } }: Clause): boolean {
  const asksAmount = prompt.topics.includes('hours') || prompt.topics.includes('travel');
  return prompt.topics.includes('start') && !asksAmount && tokens.length <= MAX_BARE_ANSWER_LENGTH;
}

/** Finds the numbers outside `durations` that no unit, noun, date or time claims. */
export function findBareNumbers(clause: Clause, durations: TokenRange[]): BareNumber[] {
  const numbers: BareNumber[] = [];
  clause.tokens.forEach(({ value, isOrdinal }, start) => {
    if (value !== undefined && !isOrdinal) numbers.push({ start, end: start + 1, value });
  });
  if (numbers.length === 0 || answersStartQuestion(clause)) return [];
  const claimed = [
    ...durations,
    ...clause.dates,
    ...clause.clockTimes,
    ...findWorkingTimes(clause),
  ];
  return numbers
    .filter(({ start }) => !isInRanges(start, claimed))
    .map((number) => {
      const half = AND_A_HALF.matchAt(clause, number.end);
      const hasHalf = half && !overlapsRanges(half, claimed);
      return hasHalf ? { ...number, end: half.end, value: number.value + 0.5 } : number;
    })
    .filter(
      (number) =>
        ![countsOtherUnit, isLabel, isNonAmountDigit].some((test) => test(clause, number)),
    );
}
