import type { TokenRange } from '../../language';
import type { Clause } from '../conversation/Conversation';
import {
  isContentWord,
  isInRanges,
  listContentWords,
  sliceSegment,
} from '../conversation/segments';
import { isAsked } from '../conversation/topics';
import {
  COUNTED_NOUN,
  LABEL_NOUN,
  NON_AMOUNT_LEAD_IN,
  NUMBER_ALTERNATIVE,
  OTHER_UNIT,
} from '../vocabulary/amounts';
import { UPPER_LIMIT, WISH } from '../vocabulary/modality';
import { HOURS_TOPIC, TRAVEL_TOPIC } from '../vocabulary/topics';
import { findWorkingTimes } from './findPeriods';

const MAX_DIGIT = 9;

function opensReply(clause: Clause, index: number): boolean {
  return (
    clause === clause.utterance.clauses[0] &&
    listContentWords(sliceSegment(clause, 0, index)).length === 0
  );
}

/** Returns true for "30 kilometres", and for the "six" in "six or seven kilometres". */
function countsOtherUnit(clause: Clause, index: number): boolean {
  const unitIndex = NUMBER_ALTERNATIVE.matchAt(clause, index + 1)?.end ?? index + 1;
  if (OTHER_UNIT.matchAt(clause, unitIndex)) return true;
  if (!isContentWord(clause, unitIndex)) return false;
  // Without punctuation, any word can follow the number that opens a reply.
  const mayEndPhrase = opensReply(clause, index) || unitIndex > index + 1;
  return !mayEndPhrase || COUNTED_NOUN.matchAt(clause, unitIndex) !== null;
}

/** Returns true for an age or an identifier: "I am 58", "bus 22". */
function isLabel(clause: Clause, index: number): boolean {
  if (NON_AMOUNT_LEAD_IN.matchBefore(clause, index)) return true;
  if (!isContentWord(clause, index - 1)) return false;
  const amountLeadIns = [WISH, UPPER_LIMIT, HOURS_TOPIC, TRAVEL_TOPIC];
  if (amountLeadIns.some((leadIn) => leadIn.matchBefore(clause, index))) return false;
  const isAnswer = isAsked(clause, 'hours') || isAsked(clause, 'travel');
  return !isAnswer || LABEL_NOUN.matchAt(clause, index - 1) !== null;
}

/** A single digit is an amount only as a direct answer, and not in "thirty, three oh". */
function isStrayDigit(clause: Clause, index: number, value: number): boolean {
  if (value > MAX_DIGIT) return false;
  const isSpelledOut = (clause.tokens[index + 1]?.value ?? Infinity) <= MAX_DIGIT;
  if (isSpelledOut) return true;
  const isFirstNumber = clause.tokens.findIndex((token) => token.value !== undefined) === index;
  return (
    !isFirstNumber || !opensReply(clause, index) || clause.utterance.prompt.topics.length === 0
  );
}

/** Finds the numbers outside `durations` that no unit, noun, date or time claims. */
export function findBareNumbers(clause: Clause, durations: TokenRange[]): TokenRange[] {
  return clause.tokens.flatMap(({ value, isOrdinal }, index) => {
    if (value === undefined || isOrdinal) return [];
    const isClaimed =
      isInRanges(index, [
        ...durations,
        ...clause.dates,
        ...clause.clockTimes,
        ...findWorkingTimes(clause),
      ]) ||
      countsOtherUnit(clause, index) ||
      isLabel(clause, index) ||
      isStrayDigit(clause, index, value);
    return isClaimed ? [] : [{ start: index, end: index + 1 }];
  });
}
