import { getLocalDate } from '@callega/core/dates';
import { type AiTask, isActionItemOpen, type TaskDecision } from '@callega/core/documents';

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

/** Matches "Call Eva back" and "Eva terugbellen". */
const CALLBACK_PATTERN = /^call\b|bellen\b/i;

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

/** Reuses the item from the digital colleague's promise that the recruiter will call. */
function buildCallbackWrite(
  options: SyncOptions,
  state: SyncState,
  fields: NewActionItemFields,
): DocumentWrite {
  const promisedItem = [...state.documents.actionItems.values()]
    .filter(
      (item) => item.callId === fields.callId && item.source === 'ai' && isActionItemOpen(item),
    )
    .find((item) => item.assignee === 'user' && CALLBACK_PATTERN.test(item.text));
  return promisedItem
    ? buildUpdate('actionItems', promisedItem, { dueDate: fields.dueDate })
    : buildActionItemCreate(options, fields);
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
    writes.push(buildCallbackWrite(options, state, getCallbackFields(state, task, now)));
  }
  return writes;
}
