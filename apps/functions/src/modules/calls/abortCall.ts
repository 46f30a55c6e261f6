import type { CallableRequest } from '@callega/core/api';

import { assertOwner, type Member } from '../../platform/membership';
import type { Dependencies } from '../../services/Dependencies';
import { getFailedEnd } from './applyCallProgress';
import { recordCallProgress } from './recordCallProgress';

/** Fails a call that the gateway never dialed. The gateway reports the end of any other call. */
export async function abortCall(
  dependencies: Dependencies,
  { user }: Member,
  { callId }: CallableRequest<'abortCall'>,
): Promise<void> {
  await recordCallProgress(dependencies, { orgId: user.orgId, callId }, ({ call, session }) => {
    assertOwner(user, call.userId);
    const isStartedByPhone = call.direction === 'out' && call.agent === 'human';
    const isUndialed = call.status === 'ringing' && session.sipCallId === null;
    return isStartedByPhone && isUndialed ? { end: getFailedEnd(call) } : {};
  });
}
