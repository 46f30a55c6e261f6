import { randomUUID } from 'node:crypto';

import type { ProvisioningRequest } from '@callega/core/api';
import type { User } from '@callega/core/documents';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { getCollection, SERVER_UPDATED_AT } from '../../platform/firestore';
import { queryUserByEmail } from '../auth/queryUserByEmail';
import { startMemberRemoval } from './memberRemovals';

export type UserFields = Omit<User, 'serverUpdatedAt'>;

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
export async function saveMembers(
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
