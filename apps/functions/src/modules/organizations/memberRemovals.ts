import { getCollectionPath, getOrganizationPath } from '@callega/core/documents';
import type {
  CollectionReference,
  Firestore,
  QuerySnapshot,
  Transaction,
} from 'firebase-admin/firestore';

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

/** Reads the admin in the transaction, because a concurrent request can remove that member too. */
function transferBatch(
  firestore: Firestore,
  orgId: string,
  snapshot: QuerySnapshot,
  ownerField: string,
): Promise<void> {
  const adminQuery = getCollection(firestore, orgId, 'users').where('isAdmin', '==', true).limit(1);
  return firestore.runTransaction(async (transaction) => {
    const [admin] = (await transaction.get(adminQuery)).docs;
    if (admin === undefined) throw new Error(`orgId ${orgId} has no admin`);
    for (const { ref } of snapshot.docs) {
      transaction.update(ref, { [ownerField]: admin.id, ...SERVER_UPDATED_AT });
    }
  });
}

async function transferDocuments(
  firestore: Firestore,
  orgId: string,
  previousOwnerId: string,
): Promise<void> {
  for (const { collectionName, ownerField } of OWNED_COLLECTIONS) {
    const query = firestore
      .collection(getCollectionPath(orgId, collectionName))
      .where(ownerField, '==', previousOwnerId)
      .select()
      .limit(BATCH_SIZE);
    let snapshot = await query.get();
    while (!snapshot.empty) {
      await transferBatch(firestore, orgId, snapshot, ownerField);
      snapshot = await query.get();
    }
  }
}

/** Deletes the Auth users of removed members and transfers their documents to an admin. */
export async function completeMemberRemovals(
  { firestore, auth }: Dependencies,
  orgId: string,
): Promise<void> {
  const { docs: removals } = await getMemberRemovals(firestore, orgId).get();
  // A transfer can take long, so every session ends first.
  for (const removal of removals) await deleteAuthUser(auth, removal.id);
  for (const removal of removals) {
    await transferDocuments(firestore, orgId, removal.id);
    await removal.ref.delete();
  }
}
