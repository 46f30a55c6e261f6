import type { User } from '@callega/core/documents';
import type {
  Firestore,
  Query,
  QueryDocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';

import { getCollectionGroup, SERVER_UPDATED_AT } from '../../platform/firestore';

export const TOKEN_FIELDS = ['deviceCallToken', 'notificationToken'] as const;
export type TokenField = (typeof TOKEN_FIELDS)[number];

const NO_DEVICE = { deviceCallToken: null, notificationToken: null, platform: null };

export function queryUsersByToken(
  firestore: Firestore,
  tokenField: TokenField,
  token: string,
): Query<User, User> {
  return getCollectionGroup(firestore, 'users').where(tokenField, '==', token);
}

/** Clears both tokens of each user, because they belong to one phone. */
export function clearPushTokens(
  transaction: Transaction,
  users: QueryDocumentSnapshot<User, User>[],
): void {
  for (const { ref } of users) transaction.update(ref, { ...NO_DEVICE, ...SERVER_UPDATED_AT });
}
