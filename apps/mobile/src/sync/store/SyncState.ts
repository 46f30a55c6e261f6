import type { Organization, User } from '@callega/core/documents';

import type { QueuedEdit } from '../queue/QueuedEdit';
import { type DocumentMaps, type Replicas, SYNCED_COLLECTION_NAMES } from './collections';

export type SyncStatus = 'loading' | 'ready' | 'error' | 'accessRevoked';

export interface Member {
  user: User;
  organization: Organization;
}

export interface SyncState {
  member: Member | null;
  replicas: Replicas;
  queuedEdits: readonly QueuedEdit[];
  /** `replicas` with `queuedEdits` applied. */
  documents: DocumentMaps;
  failure: 'unreachable' | 'accessRevoked' | null;
}

export function getSyncStatus({ member, replicas, failure }: SyncState): SyncStatus {
  if (failure === 'accessRevoked') return 'accessRevoked';
  if (member !== null && SYNCED_COLLECTION_NAMES.every((name) => replicas[name])) return 'ready';
  return failure === null ? 'loading' : 'error';
}

/** Push tokens are not counted, because the user did not edit them. */
export function countPendingEdits({ queuedEdits }: SyncState): number {
  return queuedEdits.filter((edit) => edit.writes[0].collectionName !== 'users').length;
}

export function getRequiredMember({ member }: SyncState): Member {
  if (member === null) throw new Error('member is null until the cache or the server provides it');
  return member;
}
