import { getCollectionPath, getOrganizationPath } from '@callega/core/documents';
import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';

import { getCollection, SERVER_UPDATED_AT } from '../../platform/firestore';
import type { Dependencies } from '../../services/Dependencies';
import { deleteAuthUser } from '../auth/authUsers';

const BATCH_SIZE = 500;

const OWNED_COLLECTIONS = [
  { collectionName: 'contacts', ownerField: 'ownerId' },
  // A task creates calls and a call creates action items, so they are transferred in that order.
  { collectionName: 'aiTasks', ownerField: 'createdBy' },
  { collectionName: 'calls', ownerField: 'userId' },
  { collectionName: 'actionItems', ownerField: 'ownerId' },
] as const;

/** One document per unfinished removal, so that a repeated request completes it. */
function getMemberRemovals(firestore: Firestore, orgId: string): CollectionReference {
  return firestore.collection(`${getOrganizationPath(orgId)}/memberRemovals`);
}

/** Deletes the User document, which ends the member's access. */
export function startMemberRemoval(
  firestore: Firestore,
  transaction: Transaction,
  orgId: string,
  userId: string,
): void {
  transaction.delete(getCollection(firestore, orgId, 'users').doc(userId));
  transaction.set(getMemberRemovals(firestore, orgId).doc(userId), {});
}

async function transferDocuments(
  firestore: Firestore,
  orgId: string,
  previousOwnerId: string,
  newOwnerId: string,
): Promise<void> {
  for (const { collectionName, ownerField } of OWNED_COLLECTIONS) {
    const query = firestore
      .collection(getCollectionPath(orgId, collectionName))
      .where(ownerField, '==', previousOwnerId)
      .select()
      .limit(BATCH_SIZE);
    let snapshot = await query.get();
    while (!snapshot.empty) {
      const batch = firestore.batch();
      for (const { ref } of snapshot.docs) {
        batch.update(ref, { [ownerField]: newOwnerId, ...SERVER_UPDATED_AT });
      }
      await batch.commit();
      snapshot = await query.get();
    }
  }
}

/** Deletes the Auth users of removed members and transfers their documents to `adminId`. */
export async function completeMemberRemovals(
  { firestore, auth }: Dependencies,
  orgId: string,
  adminId: string,
): Promise<void> {
  const { docs: removals } = await getMemberRemovals(firestore, orgId).get();
  // A transfer can take long, so every session ends first.
  for (const removal of removals) await deleteAuthUser(auth, removal.id);
  for (const removal of removals) {
    await transferDocuments(firestore, orgId, removal.id, adminId);
    await removal.ref.delete();
  }
}
