import type { Organization } from '@callega/core/documents';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { getOrganizations } from '../../platform/firestore';
import { createRefusal } from '../../platform/refusals';

export async function loadOrganization(
  firestore: Firestore,
  transaction: Transaction,
  orgId: string,
): Promise<Organization> {
  const snapshot = await transaction.get(getOrganizations(firestore).doc(orgId));
  const organization = snapshot.data();
  if (organization === undefined) {
    throw createRefusal('notFound', `No organization has orgId ${orgId}`);
  }
  return organization;
}
