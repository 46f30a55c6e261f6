import type { TranscriptTurn } from '@callega/core/documents';

import { Emitter } from '../adapters/Emitter';
import type { Unsubscribe } from '../services/Unsubscribe';
import { createEdits } from './edits/createEdits';
import type { Edits } from './edits/Edits';
import { EditQueue } from './queue/EditQueue';
import type { DocumentKey } from './queue/QueuedEdit';
import { replayEdits } from './queue/replayEdits';
import { CallHistory } from './server/CallHistory';
import { hasErrorCode, isAuthenticated } from './server/firestoreAccess';
import { followNetwork } from './server/followNetwork';
import { loadTranscript } from './server/loadTranscript';
import { syncCollection } from './server/syncCollection';
import { syncMember } from './server/syncMember';
import { syncReferencedDocuments } from './server/syncReferencedDocuments';
import { SyncCache } from './storage/SyncCache';
import { SYNCED_COLLECTION_NAMES } from './store/collections';
import { SyncStore } from './store/SyncStore';
import type { Connection, SyncContext, SyncOptions } from './SyncOptions';

const RECONNECT_DELAY_MS = 5000;

/** Owns the store, cache and queue of one user, and connects them to Firestore while online. */
export class SyncEngine {
  readonly store = new SyncStore();
  readonly edits: Edits;
  readonly callHistory: CallHistory;

  private readonly context: SyncContext;
  private readonly cache: SyncCache;
  private readonly queue: EditQueue;
  private readonly refusals = new Emitter<DocumentKey>();
  private cacheHydration: Promise<void> | undefined;
  /** Defined while the engine is started. */
  private unfollowNetwork: Unsubscribe | undefined;
  private connectionController: AbortController | undefined;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: SyncOptions) {
    this.context = { ...options, store: this.store };
    this.cache = new SyncCache(this.context);
    this.queue = new EditQueue(this.context);
    this.edits = createEdits(options, this.queue);
    this.callHistory = new CallHistory(this.context);
  }

  start(): void {
    this.unfollowNetwork ??= followNetwork(this.context, () => this.retry());
    this.reconnect();
  }

  stop(): void {
    this.disconnect();
    this.unfollowNetwork?.();
    this.unfollowNetwork = undefined;
  }

  /** Reconnects at once. Unlike the automatic reconnect, it shows as loading again. */
  retry(): void {
    if (this.unfollowNetwork === undefined) return;
    this.store.setState({ failure: null });
    this.reconnect();
  }

  loadTranscript(callId: string): Promise<TranscriptTurn[]> {
    return loadTranscript(this.context, this.cache, callId);
  }

  onEditRefused(listener: (refusal: DocumentKey) => void): Unsubscribe {
    return this.refusals.subscribe(listener);
  }

  async prepareSignOut(): Promise<void> {
    this.stop();
    await Promise.all([this.cache.deleteAll(), this.queue.deleteAll()]);
  }

  private reconnect(): void {
    this.disconnect();
    this.connectionController = new AbortController();
    const { signal } = this.connectionController;
    const onError = (error: unknown): void => {
      if (!signal.aborted) this.handleConnectionError(error);
    };
    this.runConnection({ ...this.context, signal, onError }).catch(onError);
  }

  private disconnect(): void {
    clearTimeout(this.reconnectTimer);
    this.connectionController?.abort();
  }

  private async runConnection(connection: Connection): Promise<void> {
    // The queue loads first, so cached documents never appear without their queued edits.
    const queueHydration = this.queue.hydrateStore();
    this.cacheHydration ??= this.cache.hydrateStore();
    await Promise.all([queueHydration, this.cacheHydration]);
    if (connection.signal.aborted) return;
    if (!connection.networkService.isOnline()) {
      this.store.setState({ failure: 'unreachable' });
      return;
    }

    syncMember(connection, () => this.revokeAccess());
    const loads = SYNCED_COLLECTION_NAMES.map((name) => syncCollection(connection, name));
    await Promise.all([
      Promise.all(loads).then(() => syncReferencedDocuments(connection)),
      replayEdits(connection, this.queue, (refusal) => this.refusals.emit(refusal)),
    ]);
  }

  private handleConnectionError(error: unknown): void {
    if (hasErrorCode(error, 'permission-denied') && isAuthenticated(this.context)) {
      this.revokeAccess();
      return;
    }
    if (!hasErrorCode(error, 'unavailable')) console.warn('Sync connection failed', error);
    this.disconnect();
    this.store.setState({ failure: 'unreachable' });
    this.reconnectTimer = setTimeout(() => this.reconnect(), RECONNECT_DELAY_MS);
  }

  private revokeAccess(): void {
    this.stop();
    this.cache.deleteAll().catch((error) => console.warn('Deleting the cache failed', error));
    this.store.setState({ failure: 'accessRevoked' });
  }
}
