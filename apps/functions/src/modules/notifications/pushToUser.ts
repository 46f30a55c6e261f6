import type { User } from '@callega/core/documents';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { getCollection, SERVER_UPDATED_AT } from '../../platform/firestore';
import type { PushResult, PushTarget } from '../../services/PushSender';
import type { TokenField } from './pushTokens';

interface PushRecipient {
  orgId: string;
  userId: string;
  tokenField: TokenField;
}

/** Keeps a token that the phone registered while the push was in flight. */
function removeStaleToken(
  userReference: DocumentReference<User, User>,
  tokenField: TokenField,
  staleToken: string,
): Promise<void> {
  return userReference.firestore.runTransaction(async (transaction) => {
    const user = (await transaction.get(userReference)).data();
    if (user?.[tokenField] !== staleToken) return;
    transaction.update(userReference, { [tokenField]: null, ...SERVER_UPDATED_AT });
  });
}

/**
 * Calls `sendPush` when the user has a token. Errors are logged and not thrown, because a failed
 * push must not fail the call or task that caused it.
 */
export async function pushToUser(
  firestore: Firestore,
  { orgId, userId, tokenField }: PushRecipient,
  sendPush: (target: PushTarget) => Promise<PushResult>,
): Promise<void> {
  try {
    const userReference = getCollection(firestore, orgId, 'users').doc(userId);
    const user = (await userReference.get()).data();
    if (user === undefined) return;
    const { platform, [tokenField]: token } = user;
    if (platform === null || token === null) return;

    const result = await sendPush({ platform, token });
    if (result === 'staleToken') await removeStaleToken(userReference, tokenField, token);
  } catch (error) {
    logger.error(`Push to the ${tokenField} of userId ${userId} failed`, error);
  }
}
