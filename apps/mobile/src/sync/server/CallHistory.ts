import { type Call, idSchema } from '@callega/core/documents';
import { documentId, limit, orderBy, startAfter, startAt, where } from 'firebase/firestore';
import { createStore } from 'zustand/vanilla';

import type { SyncContext } from '../SyncOptions';
import { fetchDocuments } from './firestoreAccess';
import { loadCallTasks } from './loadCallTasks';

export const CALL_PAGE_SIZE = 50;

interface Pagination {
  status: 'idle' | 'loading' | 'failed' | 'complete';
  lastCall?: Call;
}

/** Fetches calls and action items that are older than the cached ones into the store. */
export class CallHistory {
  /** By contact id; the key null is the history of the whole organization. */
  readonly paginations = createStore<ReadonlyMap<string | null, Pagination>>(() => new Map());

  constructor(private readonly context: SyncContext) {}

  /** `callId` may come from a link, so a malformed one is treated as an unknown call. */
  async loadCall(callId: string): Promise<void> {
    if (!idSchema.safeParse(callId).success) return;
    const calls = await fetchDocuments(this.context, 'calls', where(documentId(), '==', callId));
    await this.addCalls(calls);
  }

  async loadActionItems(callId: string): Promise<void> {
    const items = await fetchDocuments(this.context, 'actionItems', where('callId', '==', callId));
    this.context.store.mergeFetchedDocuments('actionItems', items);
  }

  async loadNextPage(contactId: string | null): Promise<void> {
    const { store } = this.context;
    const truncatedAtMs = store.getState().replicas.calls?.truncatedAtMs ?? null;
    const { status, lastCall } = this.paginations.getState().get(contactId) ?? {};
    if (truncatedAtMs === null || status === 'loading' || status === 'complete') return;

    this.setPagination(contactId, { status: 'loading', lastCall });
    try {
      const calls = await fetchDocuments(
        this.context,
        'calls',
        ...(contactId === null ? [] : [where('contactId', '==', contactId)]),
        orderBy('startedAt', 'desc'),
        orderBy(documentId(), 'desc'),
        lastCall ? startAfter(lastCall.startedAt, lastCall.id) : startAt(new Date(truncatedAtMs)),
        limit(CALL_PAGE_SIZE),
      );
      await this.addCalls(calls);
      const nextStatus = calls.length < CALL_PAGE_SIZE ? 'complete' : 'idle';
      this.setPagination(contactId, { status: nextStatus, lastCall: calls.at(-1) });
    } catch {
      this.setPagination(contactId, { status: 'failed', lastCall });
    }
  }

  /** Loads the tasks first, so that an AI call never shows without its result and decision. */
  private async addCalls(calls: Call[]): Promise<void> {
    await loadCallTasks(this.context, calls);
    this.context.store.mergeFetchedDocuments('calls', calls);
  }

  private setPagination(contactId: string | null, pagination: Pagination): void {
    this.paginations.setState((state) => new Map(state).set(contactId, pagination), true);
  }
}
