import { isDeepStrictEqual } from 'node:util';

import type { Call } from '@callega/core/documents';
import type { Firestore } from 'firebase-admin/firestore';

import { getCollection, SERVER_UPDATED_AT } from '../../platform/firestore';
import type { Dependencies } from '../../services/Dependencies';
import { getLatestFacts } from './getLatestFacts';

/** Reads the stored calls, so the result does not depend on the order of trigger deliveries. */
export function recomputeLatestFacts(
  firestore: Firestore,
  orgId: string,
  contactId: string,
): Promise<void> {
  const contactReference = getCollection(firestore, orgId, 'contacts').doc(contactId);
  const calls = getCollection(firestore, orgId, 'calls').where('contactId', '==', contactId);
  return firestore.runTransaction(async (transaction) => {
    const contact = (await transaction.get(contactReference)).data();
    if (contact === undefined) return;
    const callsSnapshot = await transaction.get(calls);
    const latestFacts = getLatestFacts(callsSnapshot.docs.map((snapshot) => snapshot.data()));
    if (isDeepStrictEqual(latestFacts, contact.latestFacts)) return;
    transaction.update(contactReference, { latestFacts, ...SERVER_UPDATED_AT });
  });
}

/** Updates `latestFacts` of the contacts that a change to a call concerns. */
export async function updateLatestFacts(
  { firestore }: Dependencies,
  before: Call | undefined,
  after: Call,
): Promise<void> {
  const previousFacts = before === undefined ? null : getLatestFacts([before]);
  const facts = getLatestFacts([after]);
  const haveFactsChanged = !isDeepStrictEqual(previousFacts, facts);
  const haveFactsMoved = facts !== null && before?.contactId !== after.contactId;
  if (!haveFactsChanged && !haveFactsMoved) return;

  for (const contactId of new Set([before?.contactId ?? null, after.contactId])) {
    if (contactId !== null) await recomputeLatestFacts(firestore, after.orgId, contactId);
  }
}
