import { type ActionItem, isActionItemOpen } from '@callega/core/documents';

export function isActionItemDue(item: ActionItem, today: string): boolean {
  return item.dueDate !== null && item.dueDate <= today;
}

export function isActionItemOverdue(item: ActionItem, today: string): boolean {
  return !item.done && item.dueDate !== null && item.dueDate < today;
}

/** Orders items by creation; the extracted items of one call follow the conversation. */
function compareByCreation(left: ActionItem, right: ActionItem): number {
  return (
    left.createdAt.getTime() - right.createdAt.getTime() ||
    (left.evidence?.startMs ?? 0) - (right.evidence?.startMs ?? 0)
  );
}

export function compareByDueDate(left: ActionItem, right: ActionItem): number {
  if (left.dueDate === right.dueDate) return compareByCreation(left, right);
  if (left.dueDate === null) return 1;
  if (right.dueDate === null) return -1;
  return left.dueDate < right.dueDate ? -1 : 1;
}

/** Returns the user's open items, earliest due date first and undated items last. */
export function selectOpenActionItems(items: readonly ActionItem[], userId: string): ActionItem[] {
  return items
    .filter((item) => item.ownerId === userId && isActionItemOpen(item))
    .sort(compareByDueDate);
}

export function selectCallActionItems(items: readonly ActionItem[], callId: string): ActionItem[] {
  return items
    .filter((item) => item.callId === callId && item.deletedAt === null)
    .sort(compareByCreation);
}
