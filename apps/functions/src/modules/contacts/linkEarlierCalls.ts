import type { Contact } from '@callega/core/documents';
import type { Firestore } from 'firebase-admin/firestore';

import { getCollection, SERVER_UPDATED_AT } from '../../platform/firestore';

/** Reads the contact again, because a trigger can arrive after a later edit or a deletion. */
function linkCall(
  firestore: Firestore,
  { orgId, id: contactId }: Contact,
  callId: string,
): Promise<void> {
  const contactReference = getCollection(firestore, orgId, 'contacts').doc(contactId);
  const callReference = getCollection(firestore, orgId, 'calls').doc(callId);
  const actionItems = getCollection(firestore, orgId, 'actionItems').where('callId', '==', callId);
  return firestore.runTransaction(async (transaction) => {
    const [contactSnapshot, callSnapshot, actionItemsSnapshot] = await Promise.all([
      transaction.get(contactReference),
      transaction.get(callReference),
      transaction.get(actionItems),
    ]);
    const contact = contactSnapshot.data();
    const call = callSnapshot.data();
    if (contact === undefined || contact.deletedAt !== null) return;
    if (call === undefined || call.contactId !== null) return;
    if (!contact.phones.some((phoneNumber) => phoneNumber === call.remoteNumber)) return;

    transaction.update(callReference, { contactId, ...SERVER_UPDATED_AT });
    for (const { ref } of actionItemsSnapshot.docs) {
      transaction.update(ref, { contactId, ...SERVER_UPDATED_AT });
    }
  });
}

/** Links the unlinked calls with any of the contact's numbers, and their action items. */
export async function linkEarlierCalls(firestore: Firestore, contact: Contact): Promise<void> {
  const { docs: unlinkedCalls } = await getCollection(firestore, contact.orgId, 'calls')
    .where('remoteNumber', 'in', contact.phones)
    .where('contactId', '==', null)
    .select()
    .get();
  for (const call of unlinkedCalls) await linkCall(firestore, contact, call.id);
}
