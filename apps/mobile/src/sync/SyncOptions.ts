import type { Clock } from '@callega/core/dates';
import type { Firestore } from 'firebase/firestore';

import type { KeyValueStorage } from '../services/KeyValueStorage';
import type { NetworkService } from '../services/NetworkService';
import type { SyncStore } from './store/SyncStore';

export interface SyncOptions {
  orgId: string;
  userId: string;
  firestore: Firestore;
  storage: KeyValueStorage;
  networkService: NetworkService;
  clock: Clock;
  generateId(): string;
  /** The user whose credentials `firestore` sends now, which can change before the engine stops. */
  getAuthenticatedUserId(): string | undefined;
}

export interface SyncContext extends SyncOptions {
  store: SyncStore;
}

/** One period of being online. Its listeners and requests end when `signal` aborts. */
export interface Connection extends SyncContext {
  signal: AbortSignal;
  onError(error: unknown): void;
}
