import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { describe, test } from 'vitest';

import {
  buildActionItem,
  buildAiTask,
  buildCall,
  buildContact,
  buildOrganization,
  TEST_TIME,
} from '../support/documents';
import { NON_OWNERS, ORGANIZATION_PATH, setUpRulesProject } from './rulesProject';

const LAPSE = { [ORGANIZATION_PATH]: buildOrganization({ subscriptionActive: false }) };
const OWNER_REMOVAL = { [`${ORGANIZATION_PATH}/users/user-1`]: null };

const { getClient, seedDocuments } = setUpRulesProject({
  [`${ORGANIZATION_PATH}/contacts/contact-1`]: buildContact(),
  [`${ORGANIZATION_PATH}/calls/call-1`]: buildCall(),
  [`${ORGANIZATION_PATH}/actionItems/action-item-1`]: buildActionItem(),
  [`${ORGANIZATION_PATH}/aiTasks/task-1`]: buildAiTask({ status: 'returned' }),
});

describe.each([
  ['a contact edit', 'contacts/contact-1', { name: 'Mila Jansen' }],
  ['a summary correction', 'calls/call-1', { 'summaryCorrections.hoursPerWeek': 24 }],
  ['an action item edit', 'actionItems/action-item-1', { done: true }],
  ['a task decision', 'aiTasks/task-1', { status: 'reviewed', decision: 'proceed' }],
])('%s', (_, relativePath, fields) => {
  const path = `${ORGANIZATION_PATH}/${relativePath}`;
  const editAsOwner = (overrides = {}) =>
    getClient('the owner').editDocument(path, { ...fields, ...overrides });

  test('is allowed for the owner', async () => {
    await assertSucceeds(editAsOwner());
  });

  test('is allowed from a phone whose clock is in the past', async () => {
    await assertSucceeds(editAsOwner({ updatedAt: new Date('2001-01-01') }));
  });

  test.each(NON_OWNERS)('is denied for %s', async (actor) => {
    await assertFails(getClient(actor).editDocument(path, fields));
  });

  test('is denied for an owner who was removed', async () => {
    await seedDocuments(OWNER_REMOVAL);

    await assertFails(editAsOwner());
  });

  test('is denied during a subscription lapse', async () => {
    await seedDocuments(LAPSE);

    await assertFails(editAsOwner());
  });

  test.each([
    { serverUpdatedAt: TEST_TIME },
    { updatedAt: null },
    { id: 'other-id' },
    { orgId: 'org-2' },
    { unknownField: true },
  ])('is denied with %j', async (overrides) => {
    await assertFails(editAsOwner(overrides));
  });

  test('cannot be a hard delete', async () => {
    await assertFails(getClient('the owner').deleteDocument(path));
  });
});

describe.each([
  ['contacts', buildContact({ id: 'new-id' })],
  ['actionItems', buildActionItem({ id: 'new-id' })],
])('a creation in %s', (collectionName, document) => {
  const path = `${ORGANIZATION_PATH}/${collectionName}/new-id`;

  test('is allowed for the owner', async () => {
    await assertSucceeds(getClient('the owner').setDocument(path, document));
  });

  test.each(NON_OWNERS)("is denied for %s in the owner's name", async (actor) => {
    await assertFails(getClient(actor).setDocument(path, document));
  });

  test('is denied for another organization in its own name', async () => {
    await assertFails(
      getClient('another organization').setDocument(path, document, { ownerId: 'user-5' }),
    );
  });

  test('is denied for an owner who was removed', async () => {
    await seedDocuments(OWNER_REMOVAL);

    await assertFails(getClient('the owner').setDocument(path, document));
  });

  test('is denied during a subscription lapse', async () => {
    await seedDocuments(LAPSE);

    await assertFails(getClient('the owner').setDocument(path, document));
  });

  test("cannot overwrite a colleague's document", async () => {
    await seedDocuments({ [path]: document });

    await assertFails(getClient('a colleague').setDocument(path, document, { ownerId: 'user-2' }));
  });

  test('is denied when any one field is missing', async () => {
    const { serverUpdatedAt, ...clientFields } = document;
    const client = getClient('the owner');

    for (const missingField of Object.keys(clientFields)) {
      const entries = Object.entries(clientFields).filter(([field]) => field !== missingField);
      await assertFails(client.setDocument(path, Object.fromEntries(entries)));
    }
  });

  test.each([
    { serverUpdatedAt: TEST_TIME },
    { createdAt: '2027-01-12' },
    { updatedAt: null },
    { deletedAt: TEST_TIME },
    { id: 'other-id' },
    { orgId: 'org-2' },
    { unknownField: true },
  ])('is denied with %j', async (overrides) => {
    await assertFails(getClient('the owner').setDocument(path, document, overrides));
  });
});
