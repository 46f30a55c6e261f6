import type { CallableRequest } from '@callega/core/api';

import { assertOwner, assertSubscriptionActive, type Member } from '../../platform/membership';
import type { Dependencies } from '../../services/Dependencies';
import { eraseRecording } from './eraseRecording';
import { loadCallContext } from './loadCallContext';

export async function deleteRecording(
  dependencies: Dependencies,
  { user, organization }: Member,
  { callId }: CallableRequest<'deleteRecording'>,
): Promise<void> {
  assertSubscriptionActive(organization);
  const callKey = { orgId: organization.id, callId };
  const { call } = await loadCallContext(dependencies.firestore, callKey);
  assertOwner(user, call.userId);
  await eraseRecording(dependencies, callKey);
}
