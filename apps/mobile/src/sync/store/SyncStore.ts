import { createStore } from 'zustand/vanilla';

import { applyQueuedEdits } from './applyQueuedEdits';
import type { Replica, SyncedCollectionName, SyncedDocument } from './collections';
import type { SyncState } from './SyncState';

function getVersion(document: SyncedDocument): number {
  return document.serverUpdatedAt.getTime();
}

/** The zustand store, and the rules for which version of a document it keeps. */
export class SyncStore {
  readonly api = createStore<SyncState>(() => ({
    member: null,
    replicas: {},
    queuedEdits: [],
    documents: {
      contacts: new Map(),
      calls: new Map(),
      actionItems: new Map(),
      aiTasks: new Map(),
      optOuts: new Map(),
    },
    failure: null,
  }));

  /** Commit results. Each has the serverUpdatedAt of the version that its transaction read. */
  private readonly committedDocuments = new WeakSet<SyncedDocument>();

  getState(): SyncState {
    return this.api.getState();
  }

  setState(changes: Partial<Omit<SyncState, 'documents'>>): void {
    this.api.setState((state) => ({
      ...changes,
      documents: applyQueuedEdits({ ...state, ...changes }, state),
    }));
  }

  setReplica(name: SyncedCollectionName, replica: Replica): void {
    this.setState({ replicas: { ...this.getState().replicas, [name]: replica } });
  }

  advanceCursor(name: SyncedCollectionName, cursorMs: number): void {
    const replica = this.getState().replicas[name];
    if (replica === undefined || cursorMs <= (replica.cursorMs ?? Infinity)) return;
    this.setReplica(name, { ...replica, cursorMs });
  }

  /** The listener is authoritative, except while it lags behind a commit from this phone. */
  mergeListenerDocuments(name: SyncedCollectionName, documents: SyncedDocument[]): void {
    this.mergeDocuments(name, documents, (stored, received) =>
      this.committedDocuments.has(stored)
        ? getVersion(received) > getVersion(stored)
        : getVersion(received) !== getVersion(stored),
    );
  }

  /** Adds absent documents only, because the listener keeps stored documents current. */
  mergeFetchedDocuments(name: SyncedCollectionName, documents: SyncedDocument[]): void {
    this.mergeDocuments(name, documents, () => false);
  }

  /** Keeps a committed edit visible until the listener delivers it. */
  mergeCommittedDocument(name: SyncedCollectionName, document: SyncedDocument): void {
    this.committedDocuments.add(document);
    this.mergeDocuments(name, [document], (stored) => getVersion(document) >= getVersion(stored));
  }

  private mergeDocuments(
    name: SyncedCollectionName,
    receivedDocuments: SyncedDocument[],
    shouldReplace: (stored: SyncedDocument, received: SyncedDocument) => boolean,
  ): void {
    const replica: Replica | undefined = this.getState().replicas[name];
    if (replica === undefined) return;
    const changedDocuments = receivedDocuments.filter((received) => {
      const stored = replica.documents.get(received.id);
      return stored === undefined || shouldReplace(stored, received);
    });
    if (changedDocuments.length === 0) return;
    const documents = new Map(replica.documents);
    for (const document of changedDocuments) documents.set(document.id, document);
    this.setReplica(name, { ...replica, documents });
  }
}
