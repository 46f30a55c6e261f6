import type { Clause } from '../conversation/Conversation';
import { getUtteranceDistance, sliceSegment } from '../conversation/segments';
import { COORDINATOR } from '../vocabulary/actionWords';
import { DELIVERABLE } from '../vocabulary/nouns';
import type { Agreement } from './Agreement';
import { countSharedKeywords, listKeywords } from './references';

/**
 * Divides a request for two things once the reply treats them apart:
 * "Can you send your passport and your bank card?" "The passport today, the card on Friday."
 */
export function splitTask(agreements: Agreement[], clause: Clause): void {
  const task = agreements.at(-1);
  const [act] = task?.acts ?? [];
  if (!task || !act || task.acts.length > 1 || getUtteranceDistance(act.clause, clause) !== 1) {
    return;
  }
  const coordinator = COORDINATOR.findFirst(act.complement);
  if (!coordinator || task.assignee !== clause.side) return;
  const parts = [
    sliceSegment(act.complement, 0, coordinator.start),
    sliceSegment(act.complement, coordinator.end),
  ];
  const namedParts = parts.filter(
    (part) => countSharedKeywords(listKeywords(clause), listKeywords(part)) > 0,
  );
  if (namedParts.length !== 1 || !parts.every((part) => DELIVERABLE.occursIn(part))) return;
  const tasks = parts.map((complement): Agreement => ({
    ...task,
    clauses: [...task.clauses],
    acts: [{ ...act, complement }],
    keywords: listKeywords(complement),
  }));
  agreements.splice(-1, 1, ...tasks);
}
