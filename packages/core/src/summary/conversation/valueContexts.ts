import type { TokenRange } from '../../language';
import { CONTRAST, NEGATION, RESTART, VALUE_LEAD_IN } from '../vocabulary/replies';
import type { Segment } from './Conversation';
import { sliceSegment } from './segments';

/** The part of a clause that is about one of its values. */
export interface ValueContext {
  before: Segment;
  after: Segment;
  /** `before`, the value and `after`. */
  scope: Segment;
}

function findSplitIndex(clause: Segment, left: TokenRange, right: TokenRange): number {
  if (CONTRAST.occursIn(sliceSegment(clause, left.end, right.start))) return left.end;
  return VALUE_LEAD_IN.skipBackward(clause, right.start, left.end);
}

/** Divides a clause among its values: "Monday does not work | but Tuesday does". */
export function addValueContexts<Value extends TokenRange>(
  clause: Segment,
  values: Value[],
): (Value & ValueContext)[] {
  let scopeStart = 0;
  return values.map((value, index) => {
    const next = values[index + 1];
    const scopeEnd = next ? findSplitIndex(clause, value, next) : clause.tokens.length;
    // Without punctuation, "that is too much ideally 28" is one clause.
    const restart = RESTART.matchBefore(clause, value.start);
    const isRestarted =
      restart && NEGATION.occursIn(sliceSegment(clause, scopeStart, restart.start));
    if (isRestarted) scopeStart = restart.start;
    const context = {
      before: sliceSegment(clause, scopeStart, value.start),
      after: sliceSegment(clause, value.end, scopeEnd),
      scope: sliceSegment(clause, scopeStart, scopeEnd),
    };
    scopeStart = scopeEnd;
    return { ...value, ...context };
  });
}
