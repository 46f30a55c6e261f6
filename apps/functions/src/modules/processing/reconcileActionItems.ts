import { createHash } from 'node:crypto';

import type { ActionItem, Call } from '@callega/core/documents';
import type { ExtractedActionItem } from '@callega/core/summary';

/** The id depends on what was agreed and not on its position, which reprocessing can change. */
function getActionItemId(callId: string, { text, assignee, dueDate }: ExtractedActionItem): string {
  const identity = JSON.stringify([callId, assignee, dueDate, text.toLowerCase()]);
  return createHash('sha256').update(identity).digest('hex').slice(0, 32);
}

function createActionItem(call: Call, extractedItem: ExtractedActionItem, now: Date): ActionItem {
  const { text, assignee, dueDate, evidence } = extractedItem;
  return {
    id: getActionItemId(call.id, extractedItem),
    orgId: call.orgId,
    ownerId: call.userId,
    callId: call.id,
    contactId: call.contactId,
    text,
    assignee,
    dueDate,
    evidence,
    done: false,
    source: 'ai',
    deletedAt: null,
    createdAt: now,
    updatedAt: null,
    serverUpdatedAt: now,
  };
}

/**
 * Returns the documents to write so that the call has `extractedItems`. An item that its owner
 * ticked, edited, added or deleted is never among them, and neither is a reworded copy of one.
 */
export function reconcileActionItems(
  call: Call,
  existingItems: ActionItem[],
  extractedItems: ExtractedActionItem[],
  now: Date,
): ActionItem[] {
  const currentItems = extractedItems.map((item) => createActionItem(call, item, now));
  const currentIds = new Set(currentItems.map(({ id }) => id));
  const existingIds = new Set(existingItems.map(({ id }) => id));
  const editedItems = existingItems.filter((item) => item.updatedAt !== null);

  function isSameAgreement(editedItem: ActionItem, item: ActionItem): boolean {
    if (currentIds.has(editedItem.id) || existingIds.has(item.id)) return editedItem.id === item.id;
    return editedItem.evidence?.startMs === item.evidence?.startMs;
  }

  const obsoleteItems = existingItems.filter(
    ({ id, source, updatedAt, deletedAt }) =>
      source === 'ai' && updatedAt === null && deletedAt === null && !currentIds.has(id),
  );
  return [
    ...currentItems.filter((item) => !editedItems.some((edited) => isSameAgreement(edited, item))),
    ...obsoleteItems.map((item) => ({ ...item, deletedAt: now })),
  ];
}
