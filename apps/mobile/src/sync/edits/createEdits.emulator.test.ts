import { createSearchKey } from '@callega/core/contacts';
import { describe, expect, test } from 'vitest';

import {
  buildActionItem,
  buildAiTask,
  buildCall,
  buildContact,
  buildUser,
} from '../../../../../tests/support/documents';
import { ACTION_ITEM_FIELDS, CONTACT_FIELDS } from '../../../../../tests/support/sync/formFields';
import { setUpSync } from '../../../../../tests/support/sync/setUpSync';
import { countPendingEdits } from '../store/SyncState';

const SEED = {
  contacts: [buildContact()],
  calls: [
    buildCall({ taskId: 'task-1', needsAttention: true, summaryCorrections: { hoursPerWeek: 24 } }),
  ],
  aiTasks: [buildAiTask({ status: 'returned', lastCallId: 'call-1' })],
};
const REVIEW = { needsAttention: false, reviewedAt: expect.any(Date) };
const TOKENS = { deviceCallToken: 'a', notificationToken: 'b', platform: 'ios' } as const;

test('createContact stores the fields with their owner and searchKey', async () => {
  const { project, phone } = await setUpSync();

  const id = await phone.edits.createContact(CONTACT_FIELDS);
  await phone.drainQueue();

  expect(await project.readDocument('contacts', id)).toMatchObject({
    ...CONTACT_FIELDS,
    ownerId: 'user-1',
    searchKey: createSearchKey(CONTACT_FIELDS),
  });
});

test('createActionItem stores an open item from the user', async () => {
  const { project, phone } = await setUpSync();

  const id = await phone.edits.createActionItem(ACTION_ITEM_FIELDS);
  await phone.drainQueue();

  expect(await project.readDocument('actionItems', id)).toMatchObject({
    ...ACTION_ITEM_FIELDS,
    done: false,
    source: 'user',
  });
});

test('an edit of an extracted item sets updatedAt, which protects it from reprocessing', async () => {
  const { project, phone } = await setUpSync({
    actionItems: [buildActionItem({ source: 'ai', updatedAt: null })],
  });

  await phone.edits.deleteActionItem('action-item-1');
  await phone.drainQueue();

  expect(await project.readDocument('actionItems', 'action-item-1')).toMatchObject({
    deletedAt: expect.any(Date),
    updatedAt: expect.any(Date),
  });
});

test('edits that are not awaited apply in call order', async () => {
  const { project, phone } = await setUpSync({ actionItems: [buildActionItem()] });

  await Promise.all([
    phone.edits.deleteActionItem('action-item-1'),
    phone.edits.restoreActionItem('action-item-1'),
  ]);
  await phone.drainQueue();

  expect((await project.readDocument('actionItems', 'action-item-1'))?.deletedAt).toBeNull();
});

test('an edit that changes no field is not queued', async () => {
  const { phone } = await setUpSync(SEED);

  await phone.edits.updateContact('contact-1', { phones: ['+31612345678'], name: undefined });

  expect(phone.state.queuedEdits).toEqual([]);
});

test('an edit that violates the schema is rejected and not stored', async () => {
  const { phone } = await setUpSync({ actionItems: [buildActionItem()] });

  await expect(
    phone.edits.updateActionItem('action-item-1', { dueDate: 'Friday' }),
  ).rejects.toThrow('dueDate');

  expect(phone.storage.findKeys('queue')).toEqual([]);
});

test('reviewCall clears needsAttention', async () => {
  const { project, phone } = await setUpSync(SEED);

  await phone.edits.reviewCall('call-1');
  await phone.drainQueue();

  expect(await project.readDocument('calls', 'call-1')).toMatchObject(REVIEW);
});

test.each([
  [32, { hoursPerWeek: 32 }],
  [null, { hoursPerWeek: null }],
  [undefined, {}],
])('correctSummary with %s stores %j after a restart', async (value, expectedCorrections) => {
  const { project, phone } = await setUpSync(SEED);
  phone.setOnline(false);

  await phone.edits.correctSummary('call-1', 'hoursPerWeek', value);
  await phone.restartApp();
  await phone.drainQueue();

  const call = await project.readDocument('calls', 'call-1');
  expect(call?.summaryCorrections).toStrictEqual(expectedCorrections);
});

describe('decideTask', () => {
  test('reviews the task and its call', async () => {
    const { project, phone } = await setUpSync(SEED);

    await phone.edits.decideTask('task-1', 'proceed');
    await phone.drainQueue();

    expect(await project.readDocument('aiTasks', 'task-1')).toMatchObject({
      status: 'reviewed',
      decision: 'proceed',
    });
    expect(await project.readDocument('calls', 'call-1')).toMatchObject(REVIEW);
    expect(phone.documents.actionItems.size).toBe(0);
  });

  test("with callback adds an item due today in the organization's time zone", async () => {
    const { phone } = await setUpSync(SEED);
    phone.clockOffsetMs = Date.parse('2027-01-12T23:30:00Z') - Date.now();

    await phone.edits.decideTask('task-1', 'callback');
    await phone.drainQueue();

    expect([...phone.documents.actionItems.values()]).toMatchObject([
      { text: 'Call Mila de Vries back', dueDate: '2027-01-13', callId: 'call-1' },
    ]);
  });

  test.each(['Call Mila back', 'Mila terugbellen'])(
    'with callback dates the extracted item %j',
    async (text) => {
      const { phone } = await setUpSync({
        ...SEED,
        actionItems: [buildActionItem({ text, source: 'ai' })],
      });
      phone.clockOffsetMs = Date.parse('2027-01-12T10:00:00Z') - Date.now();

      await phone.edits.decideTask('task-1', 'callback');
      await phone.drainQueue();

      expect([...phone.documents.actionItems.values()]).toMatchObject([
        { text, dueDate: '2027-01-12' },
      ]);
    },
  );

  test('adds one item for a double tap', async () => {
    const { phone } = await setUpSync(SEED);

    await Promise.all([
      phone.edits.decideTask('task-1', 'callback'),
      phone.edits.decideTask('task-1', 'callback'),
    ]);

    expect(phone.documents.actionItems.size).toBe(1);
  });

  test('is refused as a whole', async () => {
    const { project, phone } = await setUpSync(SEED);
    phone.setOnline(false);
    await phone.edits.decideTask('task-1', 'callback');
    await project.writeDocument('aiTasks', 'task-1', { createdBy: 'user-2' });

    await phone.drainQueue();

    expect(phone.refusals).toEqual([{ collectionName: 'aiTasks', documentId: 'task-1' }]);
    expect(phone.documents.actionItems.size).toBe(0);
    expect(phone.documents.calls.get('call-1')?.needsAttention).toBe(true);
  });
});

describe('savePushTokens', () => {
  test('writes the tokens during a subscription lapse', async () => {
    const { project, phone } = await setUpSync();
    await project.setSubscriptionActive(false);

    await phone.edits.savePushTokens(TOKENS);
    await phone.drainQueue();

    expect(await project.readDocument('users', 'user-1')).toMatchObject(TOKENS);
  });

  test('does not write unchanged tokens', async () => {
    const { project, phone } = await setUpSync({ users: [buildUser(TOKENS)] });
    const previousUser = await project.readDocument('users', 'user-1');

    await phone.edits.savePushTokens(TOKENS);
    await phone.drainQueue();

    expect(await project.readDocument('users', 'user-1')).toEqual(previousUser);
  });

  test('restores a token that the cache has and the server no longer has', async () => {
    const { project, phone } = await setUpSync({ users: [buildUser(TOKENS)] });
    phone.setOnline(false);
    await project.writeDocument('users', 'user-1', { deviceCallToken: null });

    await phone.edits.savePushTokens(TOKENS);
    await phone.drainQueue();

    expect(await project.readDocument('users', 'user-1')).toMatchObject(TOKENS);
  });

  test('does not count as a pending edit', async () => {
    const { phone } = await setUpSync();
    phone.setOnline(false);

    await phone.edits.savePushTokens(TOKENS);

    expect(countPendingEdits(phone.state)).toBe(0);
  });
});
