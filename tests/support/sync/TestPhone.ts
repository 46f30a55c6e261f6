import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import { runExclusive } from '@callega/mobile/src/sync/storage/runExclusive';
import { getSyncStatus, type SyncState } from '@callega/mobile/src/sync/store/SyncState';
import { SyncEngine } from '@callega/mobile/src/sync/SyncEngine';
import { deleteApp, type FirebaseApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';

import { MemoryStorage } from './MemoryStorage';

const ORG_ID = 'org-1';
const WAIT_TIMEOUT_MS = 50_000;
const POLL_INTERVAL_MS = 2;

/** Runs the real engine against the emulator, with a settable network, clock and storage. */
export class TestPhone {
  storage = new MemoryStorage();
  clockOffsetMs = 0;
  emulatorHost = process.env.FIRESTORE_EMULATOR_HOST;
  authenticatedUserId: string | undefined;
  engine!: SyncEngine;
  readonly refusals: unknown[] = [];
  readonly networkService = {
    isOnline: () => this.isOnline,
    onChange: (listener: (isOnline: boolean) => void) => {
      this.networkListeners.add(listener);
      return () => void this.networkListeners.delete(listener);
    },
  };

  private isOnline = true;
  private readonly networkListeners = new Set<(isOnline: boolean) => void>();
  private readonly apps: FirebaseApp[] = [];

  constructor(private readonly projectId: string) {}

  get state() {
    return this.engine.store.getState();
  }

  get status() {
    return getSyncStatus(this.state);
  }

  get documents() {
    return this.state.documents;
  }

  get edits() {
    return this.engine.edits;
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    for (const listener of this.networkListeners) listener(isOnline);
  }

  /** Starts a new app process. Storage writes that the previous one has not made yet are lost. */
  launchApp(userId = 'user-1') {
    this.engine?.stop();
    this.storage = new MemoryStorage(new Map(this.storage.values));
    this.authenticatedUserId = userId;
    this.engine = new SyncEngine({
      orgId: ORG_ID,
      userId,
      firestore: this.createFirestore(userId),
      storage: this.storage,
      networkService: this.networkService,
      clock: { now: () => new Date(Date.now() + this.clockOffsetMs) },
      generateId: randomUUID,
      getAuthenticatedUserId: () => this.authenticatedUserId,
    });
    this.engine.onEditRefused((refusal) => this.refusals.push(refusal));
    this.engine.start();
  }

  /** Completes the pending storage writes, launches the app and waits until it has loaded. */
  async restartApp(userId?: string) {
    await this.flushStorage();
    this.launchApp(userId);
    await this.waitUntil(() => this.status !== 'loading');
  }

  flushStorage() {
    return runExclusive(this.storage, () => Promise.resolve());
  }

  async waitUntil(predicate: (state: SyncState) => unknown) {
    const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
    while (!predicate(this.state)) {
      if (Date.now() > deadlineMs) throw new Error(`Timeout waiting for predicate ${predicate}`);
      await delay(POLL_INTERVAL_MS);
    }
  }

  /** Goes online and waits until the queue is empty. */
  async drainQueue() {
    this.setOnline(true);
    await this.waitUntil(({ queuedEdits }) => this.status === 'ready' && queuedEdits.length === 0);
  }

  /** Waits until each cursor has reached the newest document of its collection. */
  waitForCursors() {
    return this.waitUntil(({ replicas }) =>
      Object.values(replicas).every(({ documents, cursorMs }) =>
        [...documents.values()].every(
          ({ serverUpdatedAt }) => serverUpdatedAt.getTime() <= (cursorMs ?? 0),
        ),
      ),
    );
  }

  async dispose() {
    this.engine?.stop();
    await Promise.all(this.apps.splice(0).map((app) => deleteApp(app)));
  }

  private createFirestore(userId: string) {
    const app = initializeApp({ projectId: this.projectId }, randomUUID());
    this.apps.push(app);
    const firestore = getFirestore(app);
    const { hostname, port } = new URL(`http://${this.emulatorHost}`);
    const mockUserToken = { sub: userId, orgId: ORG_ID };
    connectFirestoreEmulator(firestore, hostname, Number(port), { mockUserToken });
    return firestore;
  }
}
