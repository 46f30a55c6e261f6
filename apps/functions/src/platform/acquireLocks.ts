import { getOrganizationPath } from '@callega/core/documents';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

/**
 * Serializes `transaction` with every transaction of `orgId` that shares one of `keys`, so a plain
 * query that follows sees all their writes. A query inside the transaction would instead block
 * unrelated updates of the documents that it scans.
 *
 * This writes, so it must follow the transaction's other reads.
 */
export async function acquireLocks(
  firestore: Firestore,
  transaction: Transaction,
  orgId: string,
  keys: string[],
): Promise<void> {
  const locks = firestore.collection(`${getOrganizationPath(orgId)}/locks`);
  const references = [...new Set(keys)].map((key) => locks.doc(key));
  await transaction.getAll(...references);
  for (const reference of references) {
    transaction.set(reference, { acquiredAt: FieldValue.serverTimestamp() });
  }
}
