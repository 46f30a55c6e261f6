import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteField } from 'firebase/firestore';
import { describe, test } from 'vitest';

import { buildOrganization, buildUser, TEST_TIME } from '../support/documents';
import { NON_OWNERS, ORGANIZATION_PATH, setUpRulesProject } from './rulesProject';

const USER_PATH = `${ORGANIZATION_PATH}/users/user-1`;
const TOKENS = { deviceCallToken: 'call-token', notificationToken: 'token', platform: 'ios' };

const { getClient, seedDocuments } = setUpRulesProject();

describe('the organization', () => {
  test.each([
    { subscriptionActive: true },
    { businessNumber: '+31207654321' },
    { callingWindow: [] },
  ])('denies an admin the update %j', async (fields) => {
    await assertFails(getClient('an admin').updateDocument(ORGANIZATION_PATH, fields));
  });

  test('cannot be created by a client', async () => {
    await assertFails(
      getClient('an admin').setDocument('organizations/org-3', buildOrganization({ id: 'org-3' })),
    );
  });

  test('cannot be deleted by an admin', async () => {
    await assertFails(getClient('an admin').deleteDocument(ORGANIZATION_PATH));
  });
});

describe('push tokens', () => {
  test('are writable by their user', async () => {
    await assertSucceeds(getClient('the owner').updateDocument(USER_PATH, TOKENS));
  });

  test('stay writable during a subscription lapse', async () => {
    await seedDocuments({ [ORGANIZATION_PATH]: buildOrganization({ subscriptionActive: false }) });

    await assertSucceeds(getClient('the owner').updateDocument(USER_PATH, TOKENS));
  });

  test.each(NON_OWNERS)('are not writable by %s', async (actor) => {
    await assertFails(getClient(actor).updateDocument(USER_PATH, TOKENS));
  });

  test.each([
    { deviceCallToken: 1 },
    { notificationToken: deleteField() },
    { platform: 'web' },
    { serverUpdatedAt: TEST_TIME },
  ])('are denied with %j', async (fields) => {
    await assertFails(getClient('the owner').updateDocument(USER_PATH, { ...TOKENS, ...fields }));
  });
});

describe('membership', () => {
  test.each([
    { isAdmin: true },
    { orgId: 'org-2' },
    { email: 'other@example.com' },
    { displayName: 'Other' },
  ])('denies a user the update %j of their own document', async (fields) => {
    await assertFails(getClient('the owner').updateDocument(USER_PATH, fields));
  });

  test('denies an admin the promotion of a colleague', async () => {
    await assertFails(getClient('an admin').updateDocument(USER_PATH, { isAdmin: true }));
  });

  test('denies an admin the removal of a colleague', async () => {
    await assertFails(getClient('an admin').deleteDocument(USER_PATH));
  });

  test('denies a removed member the recreation of their document', async () => {
    const path = `${ORGANIZATION_PATH}/users/user-4`;

    await assertFails(getClient('a removed member').setDocument(path, buildUser({ id: 'user-4' })));
  });
});
