import { expect, test } from 'vitest';

import { createTestBackend } from '../../../../../tests/support/backend';
import { buildAiTask, buildContact } from '../../../../../tests/support/documents';
import { loadMember } from '../../platform/membership';
import { updateCallingWindow } from './updateCallingWindow';

const REQUEST = {
  callingWindow: [{ weekday: 3, start: '13:00', end: '15:00' }],
  timeZone: 'Europe/London',
};

test('saves the window and the time zone', async () => {
  const { dependencies, member } = await createTestBackend();

  await updateCallingWindow(dependencies, member, REQUEST);

  const { organization } = await loadMember(dependencies.firestore, 'org-1', 'user-1');
  expect(organization).toMatchObject(REQUEST);
});

test('moves Ready tasks to the new window', async () => {
  const { dependencies, member, writeDocuments, readDocument } = await createTestBackend();
  await writeDocuments('contacts', buildContact());
  await writeDocuments('aiTasks', buildAiTask());

  await updateCallingWindow(dependencies, member, REQUEST);

  expect(await readDocument('aiTasks', 'task-1')).toMatchObject({
    nextAttemptAt: new Date('2027-01-13T13:00:00Z'),
    waitReason: 'callingWindow',
  });
});

test('refuses a member who is not an admin', async () => {
  const { dependencies, colleague } = await createTestBackend();

  await expect(updateCallingWindow(dependencies, colleague, REQUEST)).rejects.toMatchObject({
    details: { reason: 'notAdmin' },
  });
});

test('refuses during a subscription lapse', async () => {
  const { dependencies, member } = await createTestBackend({}, { subscriptionActive: false });

  await expect(updateCallingWindow(dependencies, member, REQUEST)).rejects.toMatchObject({
    details: { reason: 'subscriptionInactive' },
  });
});
