import type { NotificationData } from '@callega/core/api';
import { expect, test, vi } from 'vitest';

import { createTestBackend } from '../../../../../tests/support/backend';
import {
  buildAiTask,
  buildCall,
  buildContact,
  buildSummary,
  buildUser,
  TEST_TIME,
} from '../../../../../tests/support/documents';
import type { PushSender } from '../../services/PushSender';
import { notifyUser } from './notifyUser';
import { ringUsers } from './ringUsers';

const IOS_USER = buildUser({
  platform: 'ios',
  deviceCallToken: 'voip',
  notificationToken: 'alert',
});
const ANDROID_USER = buildUser({ id: 'user-2', platform: 'android', deviceCallToken: 'fcm' });
const MISSED_CALL: NotificationData = { type: 'missedCall', callId: 'call-1' };

async function createBackend() {
  const pushSender = {
    sendNotification: vi.fn<PushSender['sendNotification']>().mockResolvedValue('sent'),
    sendIncomingCall: vi.fn<PushSender['sendIncomingCall']>().mockResolvedValue('sent'),
  };
  const backend = await createTestBackend({ pushSender });
  await Promise.all([
    backend.writeDocuments('users', IOS_USER, ANDROID_USER),
    backend.writeDocuments('contacts', buildContact()),
    backend.writeDocuments('calls', buildCall({ summary: buildSummary() })),
  ]);

  /** Returns the notification that was sent, if any. */
  async function notifyMember(data: NotificationData, userId = 'user-1') {
    await notifyUser(backend.dependencies, { orgId: 'org-1', userId, data });
    return pushSender.sendNotification.mock.lastCall?.[1];
  }

  return { ...backend, ...pushSender, notifyMember };
}

test('sends a missed call to the notification token', async () => {
  const backend = await createBackend();

  await backend.notifyMember(MISSED_CALL);

  expect(backend.sendNotification).toHaveBeenCalledExactlyOnceWith(
    { platform: 'ios', token: 'alert' },
    { title: 'Missed call', body: 'Mila de Vries', badgeCount: 0, data: MISSED_CALL },
  );
});

test.each([
  { body: '06 12 34 56 78', overrides: { contactId: null } },
  { body: 'Private number', overrides: { contactId: null, remoteNumber: null } },
  { body: 'Deleted contact', overrides: { contactId: 'contact-2' } },
])('names a caller without a contact $body', async ({ body, overrides }) => {
  const backend = await createBackend();
  await backend.writeDocuments('contacts', buildContact({ id: 'contact-2', deletedAt: TEST_TIME }));
  await backend.writeDocuments('calls', buildCall(overrides));

  expect(await backend.notifyMember(MISSED_CALL)).toMatchObject({ body });
});

test('reports failed processing without text from the call', async () => {
  const backend = await createBackend();
  const data = { type: 'processingFailed', callId: 'call-1' } as const;

  expect(await backend.notifyMember(data)).toEqual({
    title: 'Processing failed',
    body: 'Open the call with Mila de Vries to try again.',
    badgeCount: 0,
    data,
  });
});

test.each([
  {
    task: buildAiTask({ status: 'returned', outcome: 'reached' }),
    title: 'Availability check returned',
    body: 'Mila de Vries was reached. Read the result and decide.',
  },
  {
    task: buildAiTask({ status: 'failed', type: 'intake' }),
    title: 'Intake failed',
    body: 'The call to Mila de Vries could not be completed.',
  },
])('reports $title', async ({ task, title, body }) => {
  const backend = await createBackend();
  await backend.writeDocuments('aiTasks', task);

  const notification = await backend.notifyMember({ type: 'taskReturned', taskId: task.id });

  expect(notification).toMatchObject({ title, body });
});

test("sets the badge to the number of the user's own calls that need attention", async () => {
  const backend = await createBackend();
  await backend.writeDocuments(
    'calls',
    buildCall({ id: 'call-2', needsAttention: true }),
    buildCall({ id: 'call-3', needsAttention: true }),
    buildCall({ id: 'call-4', needsAttention: true, userId: 'user-2' }),
  );

  expect(await backend.notifyMember(MISSED_CALL)).toMatchObject({ badgeCount: 2 });
});

test.each([
  ['has no notification token', 'user-2'],
  ['was removed', 'user-3'],
])('sends nothing to a user who %s', async (_description, userId) => {
  const backend = await createBackend();

  expect(await backend.notifyMember(MISSED_CALL, userId)).toBeUndefined();
});

test('removes a stale token and keeps the other token', async () => {
  const backend = await createBackend();
  backend.sendNotification.mockResolvedValue('staleToken');

  await backend.notifyMember(MISSED_CALL);

  const user = await backend.readDocument('users', 'user-1');
  expect(user).toMatchObject({ notificationToken: null, deviceCallToken: 'voip' });
});

test('keeps a token that replaced the stale one during the push', async () => {
  const backend = await createBackend();
  backend.sendNotification.mockImplementation(async () => {
    await backend.writeDocuments('users', { ...IOS_USER, notificationToken: 'new' });
    return 'staleToken';
  });

  await backend.notifyMember(MISSED_CALL);

  expect(await backend.readDocument('users', 'user-1')).toMatchObject({ notificationToken: 'new' });
});

test('resolves and keeps the token when the push service fails', async () => {
  const backend = await createBackend();
  backend.sendNotification.mockRejectedValue(new Error('unavailable'));

  await backend.notifyMember(MISSED_CALL);

  expect(await backend.readDocument('users', 'user-1')).toEqual(IOS_USER);
});

test('rings the call token of every user, also when one push fails', async () => {
  const backend = await createBackend();
  backend.sendIncomingCall.mockRejectedValueOnce(new Error('unavailable'));

  await ringUsers(backend.dependencies, buildCall({ direction: 'in' }), ['user-1', 'user-2']);

  const push = {
    orgId: 'org-1',
    callId: 'call-1',
    remoteNumber: '+31612345678',
    displayName: 'Mila de Vries',
  };
  expect(backend.sendIncomingCall).toHaveBeenCalledWith({ platform: 'ios', token: 'voip' }, push);
  expect(backend.sendIncomingCall).toHaveBeenCalledWith(
    { platform: 'android', token: 'fcm' },
    push,
  );
});
