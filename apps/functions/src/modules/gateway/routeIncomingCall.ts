import type { Call, Contact } from '@callega/core/documents';
import type { Firestore } from 'firebase-admin/firestore';

import { getCollection, listDocuments } from '../../platform/firestore';
import { createRefusal } from '../../platform/refusals';
import { findContactsByNumber } from '../calls/findContactsByNumber';

interface IncomingRoute {
  userId: string;
  contact: Contact | undefined;
}

async function findLastOutgoingCall(
  firestore: Firestore,
  orgId: string,
  remoteNumber: string,
): Promise<Call | undefined> {
  const snapshot = await getCollection(firestore, orgId, 'calls')
    .where('remoteNumber', '==', remoteNumber)
    .where('direction', '==', 'out')
    .orderBy('startedAt', 'desc')
    .limit(1)
    .get();
  return snapshot.docs[0]?.data();
}

/** Selects the first current member of: the last caller, the contact's owner, an admin. */
export async function routeIncomingCall(
  firestore: Firestore,
  orgId: string,
  remoteNumber: string | null,
): Promise<IncomingRoute> {
  const [members, lastCall, contacts] = await Promise.all([
    listDocuments(getCollection(firestore, orgId, 'users')),
    remoteNumber === null ? undefined : findLastOutgoingCall(firestore, orgId, remoteNumber),
    remoteNumber === null ? [] : findContactsByNumber(firestore, orgId, remoteNumber),
  ]);
  const contact = contacts.find(({ id }) => id === lastCall?.contactId) ?? contacts[0];
  const owner =
    members.find(({ id }) => id === lastCall?.userId) ??
    members.find(({ id }) => id === contact?.ownerId) ??
    members.find(({ isAdmin }) => isAdmin);
  if (owner === undefined) throw createRefusal('notFound', `orgId ${orgId} has no admin`);
  return { userId: owner.id, contact };
}
