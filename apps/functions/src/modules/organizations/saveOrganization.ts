import type { ProvisioningRequest } from '@callega/core/api';
import { DEFAULT_CALLING_WINDOW } from '@callega/core/scheduling';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { getOrganizations, SERVER_UPDATED_AT } from '../../platform/firestore';
import { saveMembers, type UserFields } from './saveMembers';

function assertLatestRequest(signedAtMs: number, latestSignedAtMs = 0): void {
  if (signedAtMs < latestSignedAtMs) {
    const message = `timestamp ${signedAtMs} precedes the last applied timestamp ${latestSignedAtMs}`;
    throw new HttpsError('aborted', message);
  }
}

async function assertNumberAvailable(
  firestore: Firestore,
  transaction: Transaction,
  { orgId, businessNumber }: ProvisioningRequest,
): Promise<void> {
  const query = getOrganizations(firestore).where('businessNumber', '==', businessNumber);
  const { docs: organizations } = await transaction.get(query);
  if (organizations.some((organization) => organization.id !== orgId)) {
    const message = `businessNumber ${businessNumber} belongs to another organization`;
    throw new HttpsError('already-exists', message);
  }
}

/** Writes the Organization and its User documents in one transaction, and returns the users. */
export function saveOrganization(
  firestore: Firestore,
  request: ProvisioningRequest,
  signedAtMs: number,
): Promise<UserFields[]> {
  const { orgId, members, ...organizationFields } = request;
  const organizationReference = getOrganizations(firestore).doc(orgId);
  const latestRequestReference = organizationReference.collection('provisioning').doc('latest');
  return firestore.runTransaction(async (transaction) => {
    const latestRequest = await transaction.get(latestRequestReference);
    assertLatestRequest(signedAtMs, latestRequest.get('signedAtMs'));
    const currentOrganization = (await transaction.get(organizationReference)).data();
    await assertNumberAvailable(firestore, transaction, request);
    const users = await saveMembers(firestore, transaction, request);
    // An admin can edit the time zone too, so only a changed `timeZone` replaces the current one.
    const isTimeZoneRepeated = request.timeZone === latestRequest.get('timeZone');
    const keptTimeZone = isTimeZoneRepeated ? currentOrganization?.timeZone : undefined;
    transaction.set(organizationReference, {
      ...organizationFields,
      id: orgId,
      timeZone: keptTimeZone ?? request.timeZone,
      callingWindow: currentOrganization?.callingWindow ?? DEFAULT_CALLING_WINDOW,
      memberNames: Object.fromEntries(users.map((user) => [user.id, user.displayName])),
      ...SERVER_UPDATED_AT,
    });
    transaction.set(latestRequestReference, { signedAtMs, timeZone: request.timeZone });
    return users;
  });
}
