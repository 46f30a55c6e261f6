import type { TokenRange } from '../../language';
import {
  COMPLETE_REJECTION,
  CONTRAST,
  NEGATION,
  RESTART,
  VALUE_LEAD_IN,
} from '../vocabulary/replies';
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

/** Skips a negation that is about something earlier: "that is too much | ideally 28". */
function findRestartIndex(before: Segment): number {
  if (!NEGATION.occursIn(before)) return 0;
  return RESTART.matchBefore(before)?.start ?? COMPLETE_REJECTION.findAll(before).at(-1)?.end ?? 0;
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
    scopeStart += findRestartIndex(sliceSegment(clause, scopeStart, value.start));
    const context = {
      before: sliceSegment(clause, scopeStart, value.start),
      after: sliceSegment(clause, value.end, scopeEnd),
      scope: sliceSegment(clause, scopeStart, scopeEnd),
    };
    scopeStart = scopeEnd;
    return { ...value, ...context };
  });
}
