import { mock } from 'node:test';

import { DocumentSnapshot } from 'firebase/firestore';

/** Returns the sorted ids of the documents that client SDKs delivered during `operation`. */
export async function listDocumentReads(operation: () => Promise<unknown>) {
  const dataMethod = mock.method(DocumentSnapshot.prototype, 'data');
  try {
    await operation();
    const snapshots = dataMethod.mock.calls.map((call) => call.this as DocumentSnapshot);
    return [...new Set(snapshots.map((snapshot) => snapshot.id))].sort();
  } finally {
    dataMethod.mock.restore();
  }
}
