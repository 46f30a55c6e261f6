import type { RefusalReason } from '@callega/core/api';
import type { AiTask, Contact, OptOut, Organization } from '@callega/core/documents';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { getCollection, loadDocuments } from '../../platform/firestore';
import { loadOrganization } from '../../platform/loadOrganization';
import { getNumberRefusalReason } from '../calls/getNumberRefusalReason';

export type TaskContext =
  | { isCallable: true; organization: Organization; contact: Contact }
  | { isCallable: false; refusalReason: RefusalReason };

interface ContextDocuments {
  organization: Organization;
  contacts: Contact[];
  optOuts: OptOut[];
}

/** Reads the documents of any number of contacts in three requests. */
export async function loadContextDocuments(
  firestore: Firestore,
  transaction: Transaction,
  orgId: string,
  contactIds: string[],
): Promise<ContextDocuments> {
  const organization = await loadOrganization(firestore, orgId, transaction);
  const contacts = await loadDocuments(
    transaction,
    getCollection(firestore, orgId, 'contacts'),
    contactIds,
  );
  const phones = contacts.flatMap((contact) => contact.phones);
  const optOuts = await loadDocuments(
    transaction,
    getCollection(firestore, orgId, 'optOuts'),
    phones,
  );
  return { organization, contacts, optOuts };
}

/** Returns whether the digital colleague may call the contact at all. */
export function getTaskContext(
  { organization, contacts, optOuts }: ContextDocuments,
  contactId: string,
): TaskContext {
  const contact = contacts.find(({ id }) => id === contactId);
  if (contact?.deletedAt !== null) return { isCallable: false, refusalReason: 'notFound' };
  if (contact.kind !== 'candidate') return { isCallable: false, refusalReason: 'notCandidate' };

  const refusalReason = getNumberRefusalReason(contact.phones[0]);
  if (refusalReason !== null) return { isCallable: false, refusalReason };
  // A person who opted out on one number is not called on another.
  if (optOuts.some(({ id, deletedAt }) => deletedAt === null && contact.phones.includes(id))) {
    return { isCallable: false, refusalReason: 'optedOut' };
  }
  return { isCallable: true, organization, contact };
}

export async function loadTaskContext(
  firestore: Firestore,
  transaction: Transaction,
  { orgId, contactId }: Pick<AiTask, 'orgId' | 'contactId'>,
): Promise<TaskContext> {
  const documents = await loadContextDocuments(firestore, transaction, orgId, [contactId]);
  return getTaskContext(documents, contactId);
}
