import type { Organization } from '@callega/core/documents';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { getOrganizations } from './firestore';
import { createRefusal } from './refusals';

export async function loadOrganization(
  firestore: Firestore,
  orgId: string,
  transaction?: Transaction,
): Promise<Organization> {
  const reference = getOrganizations(firestore).doc(orgId);
  const snapshot = await (transaction?.get(reference) ?? reference.get());
  const organization = snapshot.data();
  if (organization === undefined) {
    throw createRefusal('notFound', `No organization has orgId ${orgId}`);
  }
  return organization;
}
