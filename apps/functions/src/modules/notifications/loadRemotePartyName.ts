import { formatPhoneNumber, getDefaultCountry } from '@callega/core/contacts';
import type { Call } from '@callega/core/documents';
import type { Firestore } from 'firebase-admin/firestore';

import { getCollection, getOrganizations } from '../../platform/firestore';

/** Returns the contact's name, else the formatted number, else "Private number". */
export async function loadRemotePartyName(
  firestore: Firestore,
  { orgId, contactId, remoteNumber }: Pick<Call, 'orgId' | 'contactId' | 'remoteNumber'>,
): Promise<string> {
  if (contactId !== null) {
    const contact = (await getCollection(firestore, orgId, 'contacts').doc(contactId).get()).data();
    if (contact !== undefined) return contact.deletedAt === null ? contact.name : 'Deleted contact';
  }
  if (remoteNumber === null) return 'Private number';
  const organization = (await getOrganizations(firestore).doc(orgId).get()).data();
  if (organization === undefined) throw new Error(`orgId ${orgId} does not exist`);
  return formatPhoneNumber(remoteNumber, getDefaultCountry(organization.businessNumber));
}
