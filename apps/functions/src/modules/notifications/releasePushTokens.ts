import type { CallableRequest } from '@callega/core/api';

import type { Dependencies } from '../../services/Dependencies';
import { clearPushTokens, queryUsersByToken, TOKEN_FIELDS } from './pushTokens';

/** Stops the pushes to a phone that has signed out. Only that phone knows its `tokens`. */
export async function releasePushTokens(
  { firestore }: Dependencies,
  { tokens }: CallableRequest<'releasePushTokens'>,
): Promise<void> {
  const queries = tokens.flatMap((token) =>
    TOKEN_FIELDS.map((tokenField) => queryUsersByToken(firestore, tokenField, token)),
  );
  await firestore.runTransaction(async (transaction) => {
    const snapshots = await Promise.all(queries.map((query) => transaction.get(query)));
    for (const snapshot of snapshots) clearPushTokens(transaction, snapshot.docs);
  });
}
