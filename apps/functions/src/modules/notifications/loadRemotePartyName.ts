import { formatPhoneNumber, getDefaultCountry } from '@callega/core/contacts';
import type { Call } from '@callega/core/documents';
import type { Firestore } from 'firebase-admin/firestore';

import { getCollection } from '../../platform/firestore';
import { loadOrganization } from '../../platform/loadOrganization';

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
  const organization = await loadOrganization(firestore, orgId);
  return formatPhoneNumber(remoteNumber, getDefaultCountry(organization.businessNumber));
}
