import { organizationSchema, type TranscriptTurn, userSchema } from '@callega/core/documents';
import { z } from 'zod';

import { type Replicas, SYNCED_COLLECTION_NAMES } from '../store/collections';
import { getRetainedReplicas } from '../store/retention';
import type { SyncState } from '../store/SyncState';
import type { SyncContext } from '../SyncOptions';
import { parseStoredValue } from './parseStoredValue';
import { ReplicaCache } from './ReplicaCache';
import { runExclusive } from './runExclusive';
import { CACHE_ROOT_PREFIX, getCachePrefix, removeKeys } from './storageKeys';
import { TranscriptCache } from './TranscriptCache';

const memberSchema = z.object({ user: userSchema, organization: organizationSchema });

/** Mirrors the store's server data to storage. */
export class SyncCache {
  private readonly prefix: string;
  private readonly memberKey: string;
  private readonly replicaCaches: ReplicaCache[];
  private readonly transcriptCache: TranscriptCache;
  private savedState: Pick<SyncState, 'member' | 'replicas'> = { member: null, replicas: {} };
  private isSaveScheduled = false;
  private isDeleted = false;

  constructor(private readonly context: SyncContext) {
    this.prefix = getCachePrefix(context);
    this.memberKey = `${this.prefix}member`;
    this.replicaCaches = SYNCED_COLLECTION_NAMES.map((name) => new ReplicaCache(context, name));
    this.transcriptCache = new TranscriptCache(context);
  }

  /** Fills the store, removes the caches of other users and versions, and saves later changes. */
  async hydrateStore(): Promise<void> {
    const { storage, store } = this.context;
    await this.runBestEffort(async () => {
      const member = parseStoredValue(memberSchema, await storage.getItem(this.memberKey)) ?? null;
      const entries = await Promise.all(
        this.replicaCaches.map(async (cache) => [cache.name, await cache.loadReplica()]),
      );
      this.savedState = { member, replicas: Object.fromEntries(entries) as Replicas };
      store.setState(this.savedState);
      await removeKeys(storage, CACHE_ROOT_PREFIX, (key) => key.startsWith(this.prefix));
    });
    store.api.subscribe(() => this.scheduleSave());
  }

  loadTranscript(callId: string): Promise<TranscriptTurn[] | undefined> {
    return this.transcriptCache.loadTurns(callId);
  }

  saveTranscript(callId: string, turns: TranscriptTurn[]): Promise<void> {
    return this.runBestEffort(() => this.transcriptCache.saveTurns(callId, turns));
  }

  /** Removes this user's cache and disables further saves. */
  deleteAll(): Promise<void> {
    const { storage } = this.context;
    this.isDeleted = true;
    return runExclusive(storage, () => removeKeys(storage, this.prefix));
  }

  private scheduleSave(): void {
    if (this.isSaveScheduled) return;
    this.isSaveScheduled = true;
    void this.runBestEffort(async () => {
      this.isSaveScheduled = false;
      const state = this.context.store.getState();
      await this.saveChanges(state);
      this.savedState = state;
    });
  }

  private async saveChanges({ member, replicas, documents }: SyncState): Promise<void> {
    const { storage, userId } = this.context;
    if (replicas.calls?.documents !== this.savedState.replicas.calls?.documents) {
      await this.transcriptCache.removeObsoleteTurns();
    }
    if (member !== this.savedState.member) {
      await storage.setItem(this.memberKey, JSON.stringify(member));
    }
    const retainedReplicas = getRetainedReplicas(replicas, documents, userId);
    for (const cache of this.replicaCaches) {
      const replica = retainedReplicas[cache.name];
      if (replica !== undefined) await cache.saveReplica(replica);
    }
  }

  /** The server holds everything that the cache does, so a storage error is only logged. */
  private async runBestEffort(operation: () => Promise<void>): Promise<void> {
    try {
      await runExclusive(this.context.storage, async () => {
        if (!this.isDeleted) await operation();
      });
    } catch (error) {
      console.warn(`Cache operation failed for prefix ${this.prefix}`, error);
    }
  }
}
