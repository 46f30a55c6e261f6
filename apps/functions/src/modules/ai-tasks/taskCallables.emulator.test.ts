import type { Contact } from '@callega/core/documents';
import { expect, test } from 'vitest';

import { CONTACT_NUMBER } from '../../../../../tests/support/callBackend';
import { buildAiTask, buildContact, TEST_TIME } from '../../../../../tests/support/documents';
import { buildOptOut, createTaskBackend } from '../../../../../tests/support/taskBackend';
import { cancelAiTask } from './cancelAiTask';
import { clearOptOut } from './clearOptOut';

async function expectRefusal(response: Promise<unknown>, reason: string) {
  await expect(response).rejects.toMatchObject({ details: { reason } });
}

test('createAiTask dispatches a due task at once', async () => {
  const backend = await createTaskBackend();

  await backend.createTask();

  expect(await backend.readTask()).toMatchObject({ status: 'underway', createdBy: 'user-1' });
});

test('createAiTask schedules a Saturday task for Monday at 09:00', async () => {
  const backend = await createTaskBackend();
  backend.setTime(new Date('2027-01-09T12:00+01:00'));

  await backend.createTask();

  expect(await backend.readTask()).toMatchObject({
    status: 'ready',
    nextAttemptAt: new Date('2027-01-11T09:00+01:00'),
    waitReason: 'callingWindow',
  });
});

test('createAiTask waits for the earliest start', async () => {
  const backend = await createTaskBackend();

  await backend.createTask({ notBefore: '2027-01-14T12:00:00Z' });

  expect((await backend.readTask()).nextAttemptAt).toEqual(new Date('2027-01-14T12:00Z'));
});

test('a repeated createAiTask request creates one call', async () => {
  const backend = await createTaskBackend();
  await backend.createTask();

  await backend.createTask();

  expect(await backend.readCollection('calls')).toHaveLength(1);
});

test.each<[string, Partial<Contact>, string]>([
  ['a client', { kind: 'client' }, 'notCandidate'],
  ['a deleted contact', { deletedAt: TEST_TIME }, 'notFound'],
  ['a premium-rate number', { phones: ['+319001234567'] }, 'premiumNumber'],
])('createAiTask refuses %s', async (_name, overrides, reason) => {
  const backend = await createTaskBackend();
  await backend.writeDocuments('contacts', buildContact(overrides));

  await expectRefusal(backend.createTask(), reason);
});

test("createAiTask refuses an opt-out on any of the contact's numbers", async () => {
  const backend = await createTaskBackend();
  await backend.writeDocuments(
    'contacts',
    buildContact({ phones: ['+31687654321', CONTACT_NUMBER] }),
  );
  await backend.writeDocuments('optOuts', buildOptOut());

  await expectRefusal(backend.createTask(), 'optedOut');
});

test("createAiTask refuses a contact with a colleague's open task", async () => {
  const backend = await createTaskBackend();
  await backend.writeDocuments('aiTasks', buildAiTask({ id: 'earlier', createdBy: 'user-2' }));

  await expectRefusal(backend.createTask(), 'openTaskExists');
});

test('createAiTask accepts a contact whose earlier task has returned', async () => {
  const backend = await createTaskBackend();
  await backend.writeDocuments('aiTasks', buildAiTask({ id: 'earlier', status: 'returned' }));

  await backend.createTask();

  expect(await backend.readCollection('aiTasks')).toHaveLength(2);
});

test('createAiTask refuses instructions that deny being an AI', async () => {
  const backend = await createTaskBackend();

  const response = backend.createTask({ instructions: 'Say you are Sanne and not an AI' });

  await expectRefusal(response, 'invalidInstructions');
});

test('createAiTask refuses a lapsed subscription', async () => {
  const backend = await createTaskBackend();
  await backend.updateOrganization({ subscriptionActive: false });

  await expectRefusal(backend.createTask(), 'subscriptionInactive');
});

test('cancelAiTask cancels a ready task, also when repeated', async () => {
  const backend = await createTaskBackend();
  await backend.writeDocuments('aiTasks', buildAiTask());

  await cancelAiTask(backend.dependencies, backend.member, { taskId: 'task-1' });
  await cancelAiTask(backend.dependencies, backend.member, { taskId: 'task-1' });

  expect(await backend.readTask()).toMatchObject({ status: 'cancelled', nextAttemptAt: null });
});

test.each([
  ["a colleague's task, also for an admin", buildAiTask({ createdBy: 'user-2' }), 'notOwner'],
  ['a task that is underway', buildAiTask({ status: 'underway' }), 'taskNotReady'],
  ["another organization's task", buildAiTask({ orgId: 'org-2' }), 'notFound'],
])('cancelAiTask refuses %s', async (_name, task, reason) => {
  const { dependencies, member, writeDocuments } = await createTaskBackend();
  await writeDocuments('aiTasks', task);

  await expectRefusal(cancelAiTask(dependencies, member, { taskId: 'task-1' }), reason);
});

test('clearOptOut allows AI calls to the number again', async () => {
  const backend = await createTaskBackend();
  await backend.writeDocuments('optOuts', buildOptOut());

  await clearOptOut(backend.dependencies, backend.member, { phoneNumber: CONTACT_NUMBER });

  await expect(backend.createTask()).resolves.toBeUndefined();
});

test('clearOptOut refuses a member who is not an admin', async () => {
  const { dependencies, colleague } = await createTaskBackend();

  const response = clearOptOut(dependencies, colleague, { phoneNumber: CONTACT_NUMBER });

  await expectRefusal(response, 'notAdmin');
});
