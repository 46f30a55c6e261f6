import { MAX_ACTION_ITEM_LENGTH } from '@callega/core/documents';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteField } from 'firebase/firestore';
import { test } from 'vitest';

import { buildActionItem, TEST_TIME } from '../support/documents';
import { ORGANIZATION_PATH, setUpRulesProject } from './rulesProject';

const ITEM_PATH = `${ORGANIZATION_PATH}/actionItems/action-item-1`;
const EVIDENCE = { turnIndex: 0, startOffset: 0, endOffset: 8, startMs: 0 };
const EXTRACTED_ITEM = buildActionItem({ source: 'ai', evidence: EVIDENCE, updatedAt: null });

const { getClient, seedDocuments } = setUpRulesProject({ [ITEM_PATH]: EXTRACTED_ITEM });

function editItem(fields: object) {
  return getClient('the owner').editDocument(ITEM_PATH, fields);
}

function createItem(fields: object) {
  const path = `${ORGANIZATION_PATH}/actionItems/new-id`;
  return getClient('the owner').setDocument(path, buildActionItem({ id: 'new-id' }), fields);
}

test.each([
  { text: 'Send forklift certificate' },
  { assignee: 'both' },
  { dueDate: '2027-08-09' },
  { dueDate: '2028-02-29' },
  { deletedAt: TEST_TIME },
])('allows the edit %j', async (fields) => {
  await assertSucceeds(editItem(fields));
});

test.each([
  { ownerId: 'user-2' },
  { callId: 'call-2' },
  { contactId: 'contact-2' },
  { source: 'user' },
  { evidence: null },
  { text: '' },
  { text: null },
  { assignee: 'ai' },
  { done: 'yes' },
  { deletedAt: true },
  { dueDate: 'tomorrow' },
  { dueDate: '2027-02-29' },
  { dueDate: '2027-04-31' },
  { dueDate: '2027-13-01' },
  { dueDate: '2027-01-00' },
  { dueDate: TEST_TIME },
  { dueDate: deleteField() },
])('denies the edit %j', async (fields) => {
  await assertFails(editItem(fields));
});

test('limits the length of the text', async () => {
  await assertSucceeds(editItem({ text: 'a'.repeat(MAX_ACTION_ITEM_LENGTH) }));
  await assertFails(editItem({ text: 'a'.repeat(MAX_ACTION_ITEM_LENGTH + 1) }));
});

test('allows ticking an extracted item whose text is over the limit', async () => {
  const text = 'a'.repeat(MAX_ACTION_ITEM_LENGTH + 1);
  await seedDocuments({ [ITEM_PATH]: { ...EXTRACTED_ITEM, text } });

  await assertSucceeds(editItem({ done: true }));
});

test('allows restoring a deleted item', async () => {
  await seedDocuments({ [ITEM_PATH]: { ...EXTRACTED_ITEM, deletedAt: TEST_TIME } });

  await assertSucceeds(editItem({ deletedAt: null }));
});

test('allows a creation without a contact', async () => {
  await assertSucceeds(createItem({ contactId: null }));
});

test.each([
  { source: 'ai' },
  { evidence: EVIDENCE },
  { callId: null },
  { callId: 'calls/call-1' },
  { contactId: 1 },
  { text: '' },
])('denies a creation with %j', async (fields) => {
  await assertFails(createItem(fields));
});
