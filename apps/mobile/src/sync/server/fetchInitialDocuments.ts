import { limit, orderBy, where } from 'firebase/firestore';

import { indexById, type Replica, type SyncedCollectionName } from '../store/collections';
import { UNREVIEWED_TASK_STATUSES } from '../store/retention';
import {
  RECENT_ACTION_ITEM_LIMIT,
  RECENT_CALL_LIMIT,
  RECENT_TASK_LIMIT,
} from '../store/retentionLimits';
import type { SyncOptions } from '../SyncOptions';
import { fetchAllDocuments, fetchDocuments } from './firestoreAccess';

type InitialDocuments = Omit<Replica, 'cursorMs'>;

async function fetchInitialCalls(options: SyncOptions): Promise<InitialDocuments> {
  const isOwned = where('userId', '==', options.userId);
  const [recentCalls, attentionCalls] = await Promise.all([
    fetchDocuments(options, 'calls', orderBy('startedAt', 'desc'), limit(RECENT_CALL_LIMIT)),
    fetchDocuments(options, 'calls', isOwned, where('needsAttention', '==', true)),
  ]);
  return {
    documents: indexById([...recentCalls, ...attentionCalls]),
    truncatedAtMs: recentCalls[RECENT_CALL_LIMIT - 1]?.startedAt.getTime() ?? null,
  };
}

async function fetchInitialActionItems(options: SyncOptions): Promise<InitialDocuments> {
  const newestFirst = orderBy('serverUpdatedAt', 'desc');
  const [recentItems, openItems] = await Promise.all([
    fetchDocuments(options, 'actionItems', newestFirst, limit(RECENT_ACTION_ITEM_LIMIT)),
    fetchDocuments(
      options,
      'actionItems',
      where('done', '==', false),
      where('deletedAt', '==', null),
    ),
  ]);
  return {
    documents: indexById([...recentItems, ...openItems]),
    truncatedAtMs: recentItems[RECENT_ACTION_ITEM_LIMIT - 1]?.serverUpdatedAt.getTime() ?? null,
  };
}

async function fetchInitialTasks(options: SyncOptions): Promise<InitialDocuments> {
  const newestFirst = orderBy('serverUpdatedAt', 'desc');
  const [recentTasks, unreviewedTasks] = await Promise.all([
    fetchDocuments(options, 'aiTasks', newestFirst, limit(RECENT_TASK_LIMIT)),
    fetchDocuments(options, 'aiTasks', where('status', 'in', UNREVIEWED_TASK_STATUSES)),
  ]);
  return {
    documents: indexById([...recentTasks, ...unreviewedTasks]),
    truncatedAtMs: recentTasks[RECENT_TASK_LIMIT - 1]?.serverUpdatedAt.getTime() ?? null,
  };
}

/** Of the collections that grow with every call, only the recent and pinned part is loaded. */
export async function fetchInitialDocuments(
  options: SyncOptions,
  name: SyncedCollectionName,
): Promise<InitialDocuments> {
  if (name === 'calls') return fetchInitialCalls(options);
  if (name === 'actionItems') return fetchInitialActionItems(options);
  if (name === 'aiTasks') return fetchInitialTasks(options);
  return { documents: indexById(await fetchAllDocuments(options, name)), truncatedAtMs: null };
}
