import { doc, runTransaction, serverTimestamp } from 'firebase/firestore';

import { limitDuration } from '../../adapters/limitDuration';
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
  });
  try {
    await limitDuration(commit, TIMEOUT_MS, 'Transaction');
  } catch (error) {
    console.warn(`Clearing push tokens failed for ${reference.path}`, error);
  }
}
