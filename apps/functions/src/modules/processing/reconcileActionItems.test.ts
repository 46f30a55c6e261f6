import { expect, test } from 'vitest';

import { buildActionItem, buildCall, TEST_TIME } from '../../../../../tests/support/documents';
import { reconcileActionItems } from './reconcileActionItems';

function buildExtractedItem(text, startMs) {
  const evidence = { turnIndex: 0, startOffset: 0, endOffset: 10, startMs };
  return { text, assignee: 'user' as const, dueDate: null, evidence };
}

const SEND_CONTRACT = buildExtractedItem('Send the contract', 1000);
const CALL_CLIENT = buildExtractedItem('Call the client', 9000);

function getWrites(existingItems, extractedItems) {
  return reconcileActionItems(buildCall(), existingItems, extractedItems, TEST_TIME);
}

test('an item keeps its id when another is found before it', () => {
  const [item] = getWrites([], [CALL_CLIENT]);

  const writes = getWrites([item], [SEND_CONTRACT, CALL_CLIENT]);

  expect(writes).toMatchObject([{ text: 'Send the contract' }, { id: item.id }]);
});

test('the same text in another call gets another id', () => {
  const [item] = getWrites([], [SEND_CONTRACT]);

  const [otherItem] = reconcileActionItems(
    buildCall({ id: 'call-2' }),
    [],
    [SEND_CONTRACT],
    TEST_TIME,
  );

  expect(otherItem.id).not.toBe(item.id);
});

test.each([
  ['ticked', { done: true }],
  ['edited', { text: 'Post the contract' }],
  ['deleted', { deletedAt: TEST_TIME }],
])('an item that the owner %s is not written again', (_, edit) => {
  const [item] = getWrites([], [SEND_CONTRACT]);

  expect(getWrites([{ ...item, ...edit, updatedAt: TEST_TIME }], [SEND_CONTRACT])).toEqual([]);
});

test('an item that the owner added is not removed', () => {
  expect(getWrites([buildActionItem({ source: 'user' })], [])).toEqual([]);
});

test('a reworded copy of a ticked item is not added', () => {
  const [item] = getWrites([], [SEND_CONTRACT]);
  const rewordedItem = { ...SEND_CONTRACT, text: 'Send contract' };

  expect(getWrites([{ ...item, done: true, updatedAt: TEST_TIME }], [rewordedItem])).toEqual([]);
});

test('an unedited item that is no longer found is deleted', () => {
  const [item] = getWrites([], [SEND_CONTRACT]);

  expect(getWrites([item], [])).toEqual([{ ...item, deletedAt: TEST_TIME }]);
});
