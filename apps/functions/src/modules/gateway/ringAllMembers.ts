import type { CallKey, GatewayResponses } from '@callega/core/api';

import { getCollection, listDocuments } from '../../platform/firestore';
import type { Dependencies } from '../../services/Dependencies';
import { getSessionReference, loadCallState } from '../calls/callSession';
import { ringUsers } from '../notifications/ringUsers';

/** Returns every member while the call rings, and pushes once to those not yet ringing. */
export async function ringAllMembers(
  dependencies: Dependencies,
  callKey: CallKey,
): Promise<GatewayResponses['ringAllMembers']> {
  const { firestore } = dependencies;
  const members = await listDocuments(getCollection(firestore, callKey.orgId, 'users'));
  const userIds = members.map((member) => member.id);

  const { call, session } = await firestore.runTransaction(async (transaction) => {
    const previous = await loadCallState(firestore, transaction, callKey);
    const sessionReference = getSessionReference(firestore, callKey);
    transaction.set(sessionReference, { ...previous.session, hasRungAllMembers: true });
    return previous;
  });
  if (call.direction !== 'in' || call.status !== 'ringing') return { userIds: [] };

  if (!session.hasRungAllMembers) {
    const otherUserIds = userIds.filter((userId) => userId !== call.userId);
    await ringUsers(dependencies, call, otherUserIds);
  }
  return { userIds };
}
