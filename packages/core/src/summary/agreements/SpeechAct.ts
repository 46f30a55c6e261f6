import type { TokenRange } from '../../language';
import type { Clause, Side } from '../conversation/Conversation';
import { getOtherSide } from '../conversation/segments';
import type { SpeechActKind } from '../vocabulary/Frame';
import type { Action } from './parseAction';

/** A promise, offer or request, and the tokens of its clause that express it. */
export interface SpeechAct extends Action, TokenRange {
  kind: SpeechActKind;
  clause: Clause;
}

/** Lists the fields, because object spread is slower and this runs for every clause with an act. */
export function createSpeechAct(
  { verb, verbClass, complement }: Action,
  { start, end }: TokenRange,
  kind: SpeechActKind,
  clause: Clause,
): SpeechAct {
  return { kind, verb, verbClass, complement, clause, start, end };
}

export function getAssignee({ kind, clause }: SpeechAct): Side {
  return kind === 'request' || kind === 'need' ? getOtherSide(clause.side) : clause.side;
}
