import { initializeEmulatorApp } from '@callega/dev/functions/initializeEmulatorApp';
import { DEV_PROJECT_ID } from '@callega/dev/shared/settings';
import { getCollection, SERVER_UPDATED_AT } from '@callega/functions/src/platform/firestore';
import { getFirestore } from 'firebase-admin/firestore';

const firestore = getFirestore(initializeEmulatorApp(DEV_PROJECT_ID));

/** Stores a state that a simulated call passes too quickly, or takes too long to reach. */
export async function writeDocument(collectionName, document) {
  await getCollection(firestore, document.orgId, collectionName)
    .doc(document.id)
    .set({ ...document, ...SERVER_UPDATED_AT });
}
