import { addHours } from 'date-fns/addHours';
import { expect, test } from 'vitest';

import { createTestBackend } from '../../../../../tests/support/backend';
import { buildUser, TEST_TIME } from '../../../../../tests/support/documents';
import { releasePushTokens } from './releasePushTokens';
import { removeDuplicatePushTokens } from './removeDuplicatePushTokens';

const DEVICE = { platform: 'ios', deviceCallToken: 'voip', notificationToken: 'alert' } as const;
const NO_DEVICE = { platform: null, deviceCallToken: null, notificationToken: null };
const PREVIOUS_USER = buildUser(DEVICE);
const NEXT_USER = buildUser({ ...DEVICE, id: 'user-2', serverUpdatedAt: addHours(TEST_TIME, 1) });

test.each([
  ['a colleague', NEXT_USER],
  ['a member of another organization', { ...NEXT_USER, orgId: 'org-2' }],
  ['a colleague without a call token', { ...NEXT_USER, deviceCallToken: null }],
])("clears the previous user's tokens when %s registers the phone", async (_name, nextUser) => {
  const { dependencies, writeDocuments, readDocument } = await createTestBackend();
  await writeDocuments('users', PREVIOUS_USER, nextUser);

  await removeDuplicatePushTokens(dependencies, { ...nextUser, ...NO_DEVICE }, nextUser);

  expect(await readDocument('users', 'user-1')).toMatchObject(NO_DEVICE);
});

test("keeps the latest registration when the previous user's trigger arrives late", async () => {
  const { dependencies, writeDocuments, readCollection } = await createTestBackend();
  await writeDocuments('users', PREVIOUS_USER, NEXT_USER);

  await removeDuplicatePushTokens(dependencies, buildUser(), PREVIOUS_USER);

  expect(await readCollection('users')).toMatchObject([NO_DEVICE, DEVICE]);
});

test('keeps the tokens of another phone', async () => {
  const { dependencies, writeDocuments, readCollection } = await createTestBackend();
  const otherUser = { ...NEXT_USER, deviceCallToken: 'voip-2', notificationToken: 'alert-2' };
  await writeDocuments('users', PREVIOUS_USER, otherUser);

  await removeDuplicatePushTokens(dependencies, { ...otherUser, ...NO_DEVICE }, otherUser);

  expect(await readCollection('users')).toEqual([PREVIOUS_USER, otherUser]);
});

test.each([
  { tokens: ['voip', 'alert'], expectedFields: NO_DEVICE },
  { tokens: ['alert'], expectedFields: NO_DEVICE },
  { tokens: ['another-token'], expectedFields: DEVICE },
  { tokens: [], expectedFields: DEVICE },
])('releasing $tokens leaves $expectedFields', async ({ tokens, expectedFields }) => {
  const { dependencies, writeDocuments, readDocument } = await createTestBackend();
  await writeDocuments('users', PREVIOUS_USER);

  await releasePushTokens(dependencies, { tokens });

  expect(await readDocument('users', 'user-1')).toMatchObject(expectedFields);
});
