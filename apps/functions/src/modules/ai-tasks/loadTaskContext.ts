import type { RefusalReason } from '@callega/core/api';
import type { AiTask, Contact, Organization } from '@callega/core/documents';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { getCollection } from '../../platform/firestore';
import { getNumberRefusalReason } from '../calls/getNumberRefusalReason';
import { loadOrganization } from '../../platform/loadOrganization';

export type TaskContext =
  | { isCallable: true; organization: Organization; contact: Contact }
  | { isCallable: false; refusalReason: RefusalReason };

/** A person who opted out on one number is not called on another. */
async function hasOptedOut(
  firestore: Firestore,
  transaction: Transaction,
  contact: Contact,
): Promise<boolean> {
  const optOuts = getCollection(firestore, contact.orgId, 'optOuts');
  const snapshots = await transaction.getAll(...contact.phones.map((phone) => optOuts.doc(phone)));
  return snapshots.some((snapshot) => snapshot.data()?.deletedAt === null);
}

/** Reads whether the digital colleague may call the task's contact at all. */
export async function loadTaskContext(
  firestore: Firestore,
  transaction: Transaction,
  { orgId, contactId }: Pick<AiTask, 'orgId' | 'contactId'>,
): Promise<TaskContext> {
  const organization = await loadOrganization(firestore, orgId, transaction);
  const contactReference = getCollection(firestore, orgId, 'contacts').doc(contactId);
  const contact = (await transaction.get(contactReference)).data();
  if (contact?.deletedAt !== null) return { isCallable: false, refusalReason: 'notFound' };
  if (contact.kind !== 'candidate') return { isCallable: false, refusalReason: 'notCandidate' };

  const refusalReason = getNumberRefusalReason(contact.phones[0]);
  if (refusalReason !== null) return { isCallable: false, refusalReason };
  if (await hasOptedOut(firestore, transaction, contact)) {
    return { isCallable: false, refusalReason: 'optedOut' };
  }
  return { isCallable: true, organization, contact };
}
