import type { Contact } from '@callega/core/documents';
import { compareAsc } from 'date-fns';
import type { Firestore } from 'firebase-admin/firestore';

import { getCollection } from '../../platform/firestore';

/** Returns the undeleted contacts that have `phoneNumber`, oldest first. */
export async function findContactsByNumber(
  firestore: Firestore,
  orgId: string,
  phoneNumber: string,
): Promise<Contact[]> {
  const snapshot = await getCollection(firestore, orgId, 'contacts')
    .where('phones', 'array-contains', phoneNumber)
    .get();
  return snapshot.docs
    .map((document) => document.data())
    .filter((contact) => contact.deletedAt === null)
    .sort((left, right) => compareAsc(left.createdAt, right.createdAt));
}
