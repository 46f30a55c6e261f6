import type { CallKey } from '@callega/core/api';
import type { Call, Contact, Organization } from '@callega/core/documents';
import type { Firestore } from 'firebase-admin/firestore';

import { getCollection, getOrganizations } from '../../platform/firestore';
import { createRefusal } from '../../platform/refusals';

export interface CallContext {
  call: Call;
  organization: Organization;
  contact: Contact | undefined;
}

export async function loadCallContext(
  firestore: Firestore,
  { orgId, callId }: CallKey,
): Promise<CallContext> {
  const [callSnapshot, organizationSnapshot] = await Promise.all([
    getCollection(firestore, orgId, 'calls').doc(callId).get(),
    getOrganizations(firestore).doc(orgId).get(),
  ]);
  const call = callSnapshot.data();
  const organization = organizationSnapshot.data();
  if (call === undefined || organization === undefined) {
    throw createRefusal('notFound', `callId ${callId} does not exist in orgId ${orgId}`);
  }
  if (call.contactId === null) return { call, organization, contact: undefined };
  const contactSnapshot = await getCollection(firestore, orgId, 'contacts')
    .doc(call.contactId)
    .get();
  return { call, organization, contact: contactSnapshot.data() };
}
