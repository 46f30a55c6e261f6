import type { Clause, Utterance } from '../conversation/Conversation';
import { listSiblingClauses } from '../conversation/segments';
import { isAsked } from '../conversation/topics';
import { DISTANCE_UNIT, MINUTE_UNIT } from '../vocabulary/amounts';
import { DISCOURSE_MARKER } from '../vocabulary/grammar';

/** Returns true for "no, kilometres" in reply to "forty minutes?". */
export function correctsUnitToDistance(reply: Utterance | undefined): boolean {
  if (!reply) return false;
  return DISTANCE_UNIT.matchAt(reply, DISCOURSE_MARKER.skipForward(reply, 0)) !== null;
}

/** Returns true when the bare numbers in `clause` are distances: "eight, ten kilometres". */
export function isDistance(clause: Clause): boolean {
  if (!isAsked(clause, 'travel') || isAsked(clause, 'hours')) return false;
  if (correctsUnitToDistance(clause.utterance.next?.next)) return true;
  const nearby = listSiblingClauses(clause, -2, 1);
  return (
    nearby.some((other) => DISTANCE_UNIT.occursIn(other)) &&
    !nearby.some((other) => MINUTE_UNIT.occursIn(other))
  );
}
