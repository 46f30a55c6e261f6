import { expect, test } from 'vitest';

import { buildActionItem, TEST_TIME } from '../../../../../tests/support/documents';
import { isActionItemDue, selectOpenActionItems } from './actionItemSelectors';

test('orders open items by due date, undated items last', () => {
  const items = [null, '2027-01-15', '2027-01-11'].map((dueDate) => buildActionItem({ dueDate }));

  const dueDates = selectOpenActionItems(items, 'user-1').map((item) => item.dueDate);

  expect(dueDates).toEqual(['2027-01-11', '2027-01-15', null]);
});

test.each([{ done: true }, { deletedAt: TEST_TIME }, { ownerId: 'user-2' }])(
  'omits an item with %j',
  (overrides) => {
    expect(selectOpenActionItems([buildActionItem(overrides)], 'user-1')).toEqual([]);
  },
);

test.each([
  ['2027-01-11', true],
  ['2027-01-12', true],
  ['2027-01-13', false],
  [null, false],
])('on 2027-01-12, isActionItemDue for %s is %s', (dueDate, expected) => {
  expect(isActionItemDue(buildActionItem({ dueDate }), '2027-01-12')).toBe(expected);
});
