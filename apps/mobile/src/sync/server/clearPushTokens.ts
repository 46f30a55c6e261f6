import { doc, runTransaction, serverTimestamp } from 'firebase/firestore';

import type { SyncOptions } from '../SyncOptions';
import { getCollectionReference } from './firestoreAccess';

const TIMEOUT_MS = 3000;

/** Never rejects, because an unreachable server must not prevent a sign-out. */
export async function clearPushTokens(options: SyncOptions): Promise<void> {
  const reference = doc(getCollectionReference(options, 'users'), options.userId);
  // The SDK would keep a timed-out updateDoc and send it after this user's next sign-in.
  const commit = runTransaction(options.firestore, async (transaction) => {
    transaction.update(reference, {
      deviceCallToken: null,
      notificationToken: null,
      platform: null,
      serverUpdatedAt: serverTimestamp(),
    });
  }).catch((error) => console.warn(`Clearing push tokens failed for ${reference.path}`, error));

  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(resolve, TIMEOUT_MS);
  });
  await Promise.race([commit, timeout]);
  clearTimeout(timer);
}
