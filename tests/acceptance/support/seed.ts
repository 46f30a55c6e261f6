import type { ActionItem, AiTask, Call, Contact } from '@callega/core/documents';

import {
  buildActionItem,
  buildAiTask,
  buildCall,
  buildContact,
  buildSummary,
} from '../../support/documents';
import { organization, writeDocument } from './backend';

/** Seeds the admin's candidate Mila de Vries, +31612345678. */
export function seedContact(overrides: Partial<Contact> = {}) {
  return writeDocument('contacts', buildContact({ ownerId: organization.adminId, ...overrides }));
}

/** Seeds the admin's summarized call with Mila at 9:00 today, and its transcript. */
export async function seedCall(overrides: Partial<Call> = {}) {
  const call = buildCall({
    userId: organization.adminId,
    startedAt: new Date('2027-01-12T09:00:00+01:00'),
    answeredAt: new Date('2027-01-12T09:00:10+01:00'),
    endedAt: new Date('2027-01-12T09:01:10+01:00'),
    durationSec: 60,
    status: 'completed',
    endReason: 'hangUp',
    processing: 'done',
    language: 'en',
    summary: buildSummary(),
    ...overrides,
  });
  await writeDocument('transcripts', {
    id: call.id,
    turns: [
      { speaker: 'user', startMs: 1000, text: 'How much would you like to work?' },
      { speaker: 'remote', startMs: 4000, text: '32 hours would be ideal.' },
    ],
  });
  await writeDocument('calls', call);
}

/** Seeds an unknown caller's call at 9:30 today, which is in the admin's Needs you. */
export function seedMissedCall(overrides: Partial<Call> = {}) {
  const call = buildCall({
    userId: organization.adminId,
    contactId: null,
    direction: 'in',
    remoteNumber: '+31687654321',
    startedAt: new Date('2027-01-12T09:30:00+01:00'),
    status: 'missed',
    endReason: 'noAnswer',
    processing: 'done',
    needsAttention: true,
    attentionReasons: ['missed'],
    ...overrides,
  });
  return writeDocument('calls', call);
}

/** Seeds "Send the job description" on the seeded call. */
export function seedActionItem(overrides: Partial<ActionItem> = {}) {
  const item = buildActionItem({ ownerId: organization.adminId, ...overrides });
  return writeDocument('actionItems', item);
}

/** Seeds an availability check for Mila that waits until 14:00 today. */
export function seedTask(overrides: Partial<AiTask> = {}) {
  const notBefore = new Date('2027-01-12T14:00:00+01:00');
  const task = buildAiTask({
    createdBy: organization.adminId,
    notBefore,
    nextAttemptAt: notBefore,
    waitReason: 'notBefore',
    ...overrides,
  });
  return writeDocument('aiTasks', task);
}
