import type { ProvisioningRequest, ProvisioningResponse } from '@callega/core/api';
import pLimit from 'p-limit';

import type { Dependencies } from '../../services/Dependencies';
import { rescheduleReadyTasks } from '../ai-tasks/rescheduleReadyTasks';
import { saveAuthUser } from '../auth/authUsers';
import { completeMemberRemovals } from './memberRemovals';
import { saveOrganization } from './saveOrganization';

const AUTH_REQUEST_CONCURRENCY = 10;

/** Runs every step even when nothing changed, so that repeating a failed request completes it. */
export async function provisionOrganization(
  dependencies: Dependencies,
  request: ProvisioningRequest,
  signedAtMs: number,
): Promise<ProvisioningResponse> {
  const { orgId } = request;
  const users = await saveOrganization(dependencies.firestore, request, signedAtMs);
  await completeMemberRemovals(dependencies, orgId);
  await pLimit(AUTH_REQUEST_CONCURRENCY).map(users, (user) =>
    saveAuthUser(dependencies.auth, user),
  );
  await rescheduleReadyTasks(dependencies, orgId);
  return { orgId, userIds: Object.fromEntries(users.map((user) => [user.email, user.id])) };
}
