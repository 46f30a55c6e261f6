import type { User } from '@callega/core/documents';
import type { Firestore, Query } from 'firebase-admin/firestore';

import { getCollectionGroup } from '../../platform/firestore';

/** An address belongs to at most one organization; `provisionOrganization` enforces that. */
export function queryUserByEmail(firestore: Firestore, email: string): Query<User, User> {
  return getCollectionGroup(firestore, 'users').where('email', '==', email).limit(1);
}
