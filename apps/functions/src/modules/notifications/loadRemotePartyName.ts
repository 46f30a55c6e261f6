import { getRemotePartyName } from '@callega/core/calls';
import { getDefaultCountry } from '@callega/core/contacts';
import type { Call } from '@callega/core/documents';
import type { Firestore } from 'firebase-admin/firestore';

import { getCollection } from '../../platform/firestore';
import { loadOrganization } from '../../platform/loadOrganization';

export async function loadRemotePartyName(
  firestore: Firestore,
  { orgId, contactId, remoteNumber }: Pick<Call, 'orgId' | 'contactId' | 'remoteNumber'>,
): Promise<string> {
  const contacts = getCollection(firestore, orgId, 'contacts');
  const [contactSnapshot, organization] = await Promise.all([
    contactId === null ? undefined : contacts.doc(contactId).get(),
    loadOrganization(firestore, orgId),
  ]);
  const defaultCountry = getDefaultCountry(organization.businessNumber);
  return getRemotePartyName(contactSnapshot?.data(), remoteNumber, defaultCountry);
}
