import type { Contact } from '@callega/core/documents';
import { beforeEach, expect, test, vi } from 'vitest';

import { createTestBackend } from '../../../../../tests/support/backend';
import {
  buildActionItem,
  buildAiTask,
  buildCall,
  buildContact,
  buildSummary,
  TEST_TIME,
} from '../../../../../tests/support/documents';
import { rescheduleReadyTasks } from '../ai-tasks/rescheduleReadyTasks';
import { handleContactChange } from './handleContactChange';

vi.mock('../ai-tasks/rescheduleReadyTasks', { spy: true });

beforeEach(() => {
  vi.clearAllMocks();
});

const OTHER_NUMBER = '+31687654321';

async function createBackend() {
  const backend = await createTestBackend();

  async function saveContact(before: Contact | undefined, after: Contact) {
    await backend.writeDocuments('contacts', after);
    await handleContactChange(backend.dependencies, before, after);
  }

  return { ...backend, saveContact };
}

test('links an earlier call and its action items to a new contact, keeping updatedAt', async () => {
  const backend = await createBackend();
  await backend.writeDocuments('calls', buildCall({ contactId: null, userId: 'user-2' }));
  await backend.writeDocuments(
    'actionItems',
    buildActionItem({ contactId: null, updatedAt: null }),
  );

  await backend.saveContact(undefined, buildContact());

  const call = await backend.readDocument('calls', 'call-1');
  const actionItem = await backend.readDocument('actionItems', 'action-item-1');
  for (const document of [call, actionItem]) {
    expect(document).toMatchObject({ contactId: 'contact-1', updatedAt: null });
    expect(document?.serverUpdatedAt).not.toEqual(TEST_TIME);
  }
});

test('links the earlier calls of an added number', async () => {
  const backend = await createBackend();
  await backend.writeDocuments('calls', buildCall({ contactId: null, remoteNumber: OTHER_NUMBER }));

  await backend.saveContact(
    buildContact(),
    buildContact({ phones: ['+31612345678', OTHER_NUMBER] }),
  );

  expect(await backend.readDocument('calls', 'call-1')).toMatchObject({ contactId: 'contact-1' });
});

test.each([
  ['of another contact', buildCall({ contactId: 'contact-2' })],
  ['with another number', buildCall({ contactId: null, remoteNumber: OTHER_NUMBER })],
  ['with a withheld number', buildCall({ contactId: null, remoteNumber: null })],
])('leaves a call %s unchanged', async (_description, call) => {
  const backend = await createBackend();
  await backend.writeDocuments('calls', call);

  await backend.saveContact(undefined, buildContact());

  expect(await backend.readDocument('calls', call.id)).toEqual(call);
});

test.each([
  ['was deleted', buildContact({ deletedAt: TEST_TIME })],
  ['got another number', buildContact({ phones: [OTHER_NUMBER] })],
])('links nothing when the contact %s before the trigger ran', async (_description, contact) => {
  const backend = await createBackend();
  await backend.writeDocuments('calls', buildCall({ contactId: null }));
  await backend.writeDocuments('contacts', contact);

  await handleContactChange(backend.dependencies, undefined, buildContact());

  expect(await backend.readDocument('calls', 'call-1')).toMatchObject({ contactId: null });
});

test('takes the facts of a call that was summarized before its contact synced', async () => {
  const backend = await createBackend();
  await backend.writeDocuments('calls', buildCall({ summary: buildSummary({ hoursPerWeek: 32 }) }));

  await backend.saveContact(undefined, buildContact());

  const contact = await backend.readDocument('contacts', 'contact-1');
  expect(contact?.latestFacts).toMatchObject({ hoursPerWeek: 32 });
});

test("cancels a deleted contact's open task", async () => {
  const backend = await createBackend();
  await backend.writeDocuments('aiTasks', buildAiTask());

  await backend.saveContact(buildContact(), buildContact({ deletedAt: TEST_TIME }));

  expect(await backend.readDocument('aiTasks', 'task-1')).toMatchObject({ status: 'cancelled' });
});

test.each([
  ['numbers', buildContact({ phones: [OTHER_NUMBER] })],
  ['kind', buildContact({ kind: 'client' })],
])("reschedules the contact's tasks after a change of %s", async (_description, contact) => {
  const backend = await createBackend();

  await backend.saveContact(buildContact(), contact);

  expect(rescheduleReadyTasks).toHaveBeenCalledExactlyOnceWith(
    expect.anything(),
    'org-1',
    'contact-1',
  );
});

test('does not access Firestore after a change of notes', async () => {
  const { dependencies } = await createBackend();
  const collectionSpy = vi.spyOn(dependencies.firestore, 'collection');

  await handleContactChange(dependencies, buildContact(), buildContact({ notes: 'Has a car' }));

  expect(collectionSpy).not.toHaveBeenCalled();
});
