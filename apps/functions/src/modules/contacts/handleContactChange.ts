import { isDeepStrictEqual } from 'node:util';

import type { Contact } from '@callega/core/documents';

import type { Dependencies } from '../../services/Dependencies';
import { cancelOpenTasks } from '../ai-tasks/cancelOpenTasks';
import { rescheduleReadyTasks } from '../ai-tasks/rescheduleReadyTasks';
import { linkEarlierCalls } from './linkEarlierCalls';
import { recomputeLatestFacts } from './updateLatestFacts';

function getActivePhoneNumbers(contact: Contact | undefined): string[] {
  return contact === undefined || contact.deletedAt !== null ? [] : contact.phones;
}

function affectsScheduling(before: Contact, after: Contact): boolean {
  return before.kind !== after.kind || !isDeepStrictEqual(before.phones, after.phones);
}

/** Updates the calls and tasks that depend on a contact. `before` is undefined for a new one. */
export async function handleContactChange(
  dependencies: Dependencies,
  before: Contact | undefined,
  after: Contact,
): Promise<void> {
  if (after.deletedAt !== null) {
    if (before?.deletedAt === null) await cancelOpenTasks(dependencies, after.orgId, after.id);
    return;
  }
  const previousNumbers = getActivePhoneNumbers(before);
  if (after.phones.some((phoneNumber) => !previousNumbers.includes(phoneNumber))) {
    await linkEarlierCalls(dependencies.firestore, after);
  }
  if (before === undefined) {
    // `startCall` accepts the id of a contact that is still in the phone's write queue.
    await recomputeLatestFacts(dependencies.firestore, after.orgId, after.id);
  } else if (affectsScheduling(before, after)) {
    await rescheduleReadyTasks(dependencies, after.orgId, after.id);
  }
}
