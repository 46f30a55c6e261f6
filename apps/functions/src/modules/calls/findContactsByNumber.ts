import type { Contact } from '@callega/core/documents';
import { compareAsc } from 'date-fns/compareAsc';
import type { Firestore } from 'firebase-admin/firestore';

import { getCollection, listDocuments } from '../../platform/firestore';

/** Returns the undeleted contacts that have `phoneNumber`, oldest first. */
export async function findContactsByNumber(
  firestore: Firestore,
  orgId: string,
  phoneNumber: string,
): Promise<Contact[]> {
  const contacts = getCollection(firestore, orgId, 'contacts');
  const matches = await listDocuments(contacts.where('phones', 'array-contains', phoneNumber));
  return matches
    .filter((contact) => contact.deletedAt === null)
    .sort((left, right) => compareAsc(left.createdAt, right.createdAt));
}
