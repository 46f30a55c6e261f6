import type { TokenRange } from '../../language';
import { NEGATION } from '../vocabulary/replies';
import {
  COMPLETE_APPROVAL,
  COMPLETE_REJECTION,
  CONTRAST,
  CONTRAST_START,
  NEXT_ITEM,
  RESTART,
  VALUE_LEAD_IN,
} from '../vocabulary/valueScopes';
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
  const gap = sliceSegment(clause, left.end, right.start);
  if (CONTRAST.occursIn(gap)) return left.end;
  const nextItem = NEXT_ITEM.findAll(gap).at(-1);
  if (nextItem) return left.end + nextItem.start;
  return VALUE_LEAD_IN.skipBackward(clause, right.start, left.end);
}

/** Skips a negation that is about something earlier: "that is too much | ideally 28". */
function findRestartIndex(before: Segment): number {
  const conclusion = CONTRAST_START.findAll(before).at(-1);
  if (conclusion && conclusion.start > 1) return conclusion.start;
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
    // In "half an hour is okay more is difficult", the verdict on the value ends at "okay".
    const verdictEnd = Math.min(
      scopeEnd,
      COMPLETE_APPROVAL.findFirst(clause, value.end)?.end ?? scopeEnd,
    );
    const valueWithContext = {
      before: sliceSegment(clause, scopeStart, value.start),
      after: sliceSegment(clause, value.end, verdictEnd),
      scope: sliceSegment(clause, scopeStart, verdictEnd),
      // The spread is last, because V8 is slow to add properties after one.
      ...value,
    };
    scopeStart = scopeEnd;
    return valueWithContext;
  });
}
