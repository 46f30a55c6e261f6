import type { CallableRequest } from '@callega/core/api';

import { getOrganizations, SERVER_UPDATED_AT } from '../../platform/firestore';
import { assertAdmin, assertSubscriptionActive, type Member } from '../../platform/membership';
import type { Dependencies } from '../../services/Dependencies';
import { rescheduleReadyTasks } from '../ai-tasks/rescheduleReadyTasks';

export async function updateCallingWindow(
  dependencies: Dependencies,
  { user, organization }: Member,
  { callingWindow, timeZone }: CallableRequest<'updateCallingWindow'>,
): Promise<void> {
  assertAdmin(user);
  assertSubscriptionActive(organization);
  await getOrganizations(dependencies.firestore)
    .doc(organization.id)
    .update({ callingWindow, timeZone, ...SERVER_UPDATED_AT });
  await rescheduleReadyTasks(dependencies, organization.id);
}
