import type { User } from '@callega/core/documents';
import { compareDesc } from 'date-fns/compareDesc';
import type { Firestore } from 'firebase-admin/firestore';

import type { Dependencies } from '../../services/Dependencies';
import { clearPushTokens, queryUsersByToken, TOKEN_FIELDS, type TokenField } from './pushTokens';

/** Compares the stored users, so the result does not depend on the order of trigger deliveries. */
function keepLatestRegistration(
  firestore: Firestore,
  tokenField: TokenField,
  token: string,
): Promise<void> {
  const query = queryUsersByToken(firestore, tokenField, token);
  return firestore.runTransaction(async (transaction) => {
    const [, ...earlierUsers] = (await transaction.get(query)).docs.toSorted((left, right) =>
      compareDesc(left.data().serverUpdatedAt, right.data().serverUpdatedAt),
    );
    clearPushTokens(transaction, earlierUsers);
  });
}

/** Stops the pushes to a phone's previous user, whose offline sign-out left the tokens stored. */
export async function removeDuplicatePushTokens(
  { firestore }: Dependencies,
  before: User | undefined,
  after: User,
): Promise<void> {
  for (const tokenField of TOKEN_FIELDS) {
    const token = after[tokenField];
    if (token !== null && token !== before?.[tokenField]) {
      await keepLatestRegistration(firestore, tokenField, token);
    }
  }
}
