import { randomUUID } from 'node:crypto';

import type { ProvisioningRequest } from '@callega/core/api';
import type { User } from '@callega/core/documents';
import { DEFAULT_CALLING_WINDOW } from '@callega/core/scheduling';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { getCollection, getOrganizations, SERVER_UPDATED_AT } from '../../platform/firestore';
import { queryUserByEmail } from '../auth/queryUserByEmail';
import { startMemberRemoval } from './memberRemovals';

type UserFields = Omit<User, 'serverUpdatedAt'>;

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

async function assertEmailAvailable(
  firestore: Firestore,
  transaction: Transaction,
  email: string,
): Promise<void> {
  const snapshot = await transaction.get(queryUserByEmail(firestore, email));
  if (!snapshot.empty) {
    throw new HttpsError('already-exists', `email ${email} belongs to another organization`);
  }
}

function createUser(orgId: string, member: ProvisioningRequest['members'][number]): UserFields {
  return {
    ...member,
    id: randomUUID(),
    orgId,
    deviceCallToken: null,
    notificationToken: null,
    platform: null,
  };
}

/** Makes the User documents equal to `members`. A current member keeps their id and tokens. */
async function saveMembers(
  firestore: Firestore,
  transaction: Transaction,
  { orgId, members }: ProvisioningRequest,
): Promise<UserFields[]> {
  const collection = getCollection(firestore, orgId, 'users');
  const currentUsers = (await transaction.get(collection)).docs.map((snapshot) => snapshot.data());
  const users = await Promise.all(
    members.map(async (member) => {
      const currentUser = currentUsers.find((user) => user.email === member.email);
      if (currentUser !== undefined) return { ...currentUser, ...member };
      await assertEmailAvailable(firestore, transaction, member.email);
      return createUser(orgId, member);
    }),
  );

  for (const user of users) {
    transaction.set(collection.doc(user.id), { ...user, ...SERVER_UPDATED_AT });
  }
  const removedUsers = currentUsers.filter(({ id }) => !users.some((user) => user.id === id));
  for (const { id } of removedUsers) startMemberRemoval(firestore, transaction, orgId, id);
  return users;
}

/** Writes the Organization and its User documents in one transaction, and returns the users. */
export function saveOrganization(
  firestore: Firestore,
  request: ProvisioningRequest,
): Promise<UserFields[]> {
  const { orgId, members, ...organizationFields } = request;
  const organizationReference = getOrganizations(firestore).doc(orgId);
  return firestore.runTransaction(async (transaction) => {
    const currentOrganization = (await transaction.get(organizationReference)).data();
    await assertNumberAvailable(firestore, transaction, request);
    const users = await saveMembers(firestore, transaction, request);
    transaction.set(organizationReference, {
      ...organizationFields,
      id: orgId,
      callingWindow: currentOrganization?.callingWindow ?? DEFAULT_CALLING_WINDOW,
      memberNames: Object.fromEntries(users.map((user) => [user.id, user.displayName])),
      ...SERVER_UPDATED_AT,
    });
    return users;
  });
}
