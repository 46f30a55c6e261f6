import type { Call } from '@callega/core/documents';

import type { Dependencies } from '../../services/Dependencies';
import { loadRemotePartyName } from './loadRemotePartyName';
import { pushToUser } from './pushToUser';

/** Opens the native call screen on each user's phone. One failed push does not stop the others. */
export async function ringUsers(
  { firestore, pushSender }: Dependencies,
  call: Omit<Call, 'serverUpdatedAt'>,
  userIds: string[],
): Promise<void> {
  const { orgId, id: callId, remoteNumber } = call;
  const displayName = await loadRemotePartyName(firestore, call);
  await Promise.all(
    userIds.map((userId) =>
      pushToUser(firestore, { orgId, userId, tokenField: 'deviceCallToken' }, (target) =>
        pushSender.sendIncomingCall(target, { orgId, callId, remoteNumber, displayName }),
      ),
    ),
  );
}
