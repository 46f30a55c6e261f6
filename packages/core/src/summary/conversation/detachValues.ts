import { type DateKind, findDates, findDurations, type TokenRange } from '../../language';
import {
  CLAUSE_FINAL_WORD,
  HEDGE,
  NEW_STATEMENT_START,
  VALUE_GOVERNOR,
} from '../vocabulary/clauseBoundaries';
import { DISCOURSE_MARKER } from '../vocabulary/grammar';
import { VALUE_LEAD_IN } from '../vocabulary/valueScopes';
import type { Segment } from './Conversation';
import { isContentWord, isInRanges, sliceSegment } from './segments';

/** Other dates attach to any verb without a preposition: "I'll send it Friday". */
const DETACHABLE_DATE_KINDS: DateKind[] = ['calendarDay', 'dayOfMonth', 'immediate'];
/** A subject, a verb and an object make a clause that is complete without the value after it. */
const MIN_COMPLETE_CLAUSE_LENGTH = 4;

function findValues({ tokens, language }: Segment, today: string): TokenRange[] {
  const dates = findDates(tokens, language, today);
  const durations = findDurations(tokens, language);
  const numbers = tokens
    .map((_, start) => ({ start, end: start + 1 }))
    .filter(
      ({ start }) =>
        (tokens[start]?.value ?? 0) > 12 && !isInRanges(start, [...dates, ...durations]),
    );
  return [
    ...dates.filter(({ kind }) => DETACHABLE_DATE_KINDS.includes(kind)),
    ...durations,
    ...numbers,
  ];
}

function findDetachIndex(clause: Segment, value: TokenRange): number | undefined {
  const start = VALUE_LEAD_IN.skipBackward(clause, value.start);
  if (start <= DISCOURSE_MARKER.skipForward(clause, 0)) {
    return NEW_STATEMENT_START.matchAt(clause, value.end) ? value.end : undefined;
  }
  const hedgeStart = HEDGE.skipBackward(clause, value.start);
  const isGoverned = VALUE_GOVERNOR.matchBefore(clause, hedgeStart) !== null;
  const hasNumber = clause.tokens
    .slice(value.start, value.end)
    .some((token) => token.value !== undefined);
  const isFinal = value.end === clause.tokens.length && hedgeStart >= MIN_COMPLETE_CLAUSE_LENGTH;
  const followsCompleteClause =
    isContentWord(clause, hedgeStart - 1) || CLAUSE_FINAL_WORD.matchBefore(clause, hedgeStart);
  return isFinal && followsCompleteClause && !isGoverned && hasNumber ? hedgeStart : undefined;
}

/**
 * Makes a clause of a value that punctuation would have set apart:
 * "twenty eight | my eyes have had enough", "i have had a rethink on that | thirty four".
 */
export function detachValues(clause: Segment, today: string): Segment[] {
  const [index] = findValues(clause, today).flatMap(
    (value) => findDetachIndex(clause, value) ?? [],
  );
  return index === undefined
    ? [clause]
    : [sliceSegment(clause, 0, index), sliceSegment(clause, index)];
}
