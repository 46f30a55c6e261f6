import { getLocalDate } from '@callega/core/dates';
import type { AiTask, TaskDecision } from '@callega/core/documents';

import type { DocumentWrite } from '../queue/QueuedEdit';
import { getRequiredMember, type SyncState } from '../store/SyncState';
import type { SyncOptions } from '../SyncOptions';
import {
  buildActionItemCreate,
  buildCallReviews,
  buildUpdate,
  getRequiredDocument,
} from './documentWrites';
import type { NewActionItemFields } from './Edits';

function getCallbackFields(state: SyncState, task: AiTask, now: Date): NewActionItemFields {
  const contact = getRequiredDocument(state.documents, 'contacts', task.contactId);
  if (task.lastCallId === null) throw new Error(`lastCallId is null for taskId ${task.id}`);
  return {
    callId: task.lastCallId,
    contactId: contact.id,
    text: `Call ${contact.name} back`,
    assignee: 'user',
    dueDate: getLocalDate(now, getRequiredMember(state).organization.timeZone),
  };
}

export function buildDecisionWrites(
  options: SyncOptions,
  state: SyncState,
  { taskId, decision, now }: { taskId: string; decision: TaskDecision; now: Date },
): DocumentWrite[] {
  const task = getRequiredDocument(state.documents, 'aiTasks', taskId);
  // A double tap must not add a second action item.
  if (task.decision === decision) return [];

  const calls = [...state.documents.calls.values()].filter(
    (call) => call.taskId === taskId && call.userId === options.userId,
  );
  const writes: DocumentWrite[] = [
    buildUpdate('aiTasks', task, { status: 'reviewed', decision }),
    ...buildCallReviews(calls, now),
  ];
  if (decision === 'callback') {
    writes.push(buildActionItemCreate(options, getCallbackFields(state, task, now)));
  }
  return writes;
}
