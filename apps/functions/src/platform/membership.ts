import type { Organization, User } from '@callega/core/documents';
import type { Firestore } from 'firebase-admin/firestore';

import { getCollection, getOrganizations } from './firestore';
import { createRefusal } from './refusals';

export interface Member {
  user: User;
  organization: Organization;
}

/** Reads the User document, because a removed member's claims stay valid for up to an hour. */
export async function loadMember(
  firestore: Firestore,
  orgId: string,
  userId: string,
): Promise<Member> {
  const [userSnapshot, organizationSnapshot] = await Promise.all([
    getCollection(firestore, orgId, 'users').doc(userId).get(),
    getOrganizations(firestore).doc(orgId).get(),
  ]);
  const user = userSnapshot.data();
  const organization = organizationSnapshot.data();
  if (user === undefined || organization === undefined) {
    throw createRefusal('notMember', `userId ${userId} is not a member of orgId ${orgId}`);
  }
  return { user, organization };
}

export function assertAdmin(user: User): void {
  if (!user.isAdmin) throw createRefusal('notAdmin', `isAdmin is false for userId ${user.id}`);
}

export function assertOwner(user: User, ownerId: string): void {
  if (user.id !== ownerId) {
    throw createRefusal('notOwner', `userId ${user.id} does not equal ownerId ${ownerId}`);
  }
}

export function assertSubscriptionActive(organization: Organization): void {
  if (!organization.subscriptionActive) {
    const message = `subscriptionActive is false for orgId ${organization.id}`;
    throw createRefusal('subscriptionInactive', message);
  }
}
