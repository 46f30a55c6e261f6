import { expect, test } from 'vitest';

import { buildCall } from '../../../../../tests/support/documents';
import { groupCallsByDay, selectAttentionCalls } from './callSelectors';

test('groupCallsByDay splits at midnight in the given time zone', () => {
  const calls = ['2027-01-12T08:00:00Z', '2027-01-11T23:00:00Z', '2027-01-11T22:59:00Z'].map(
    (time) => buildCall({ startedAt: new Date(time) }),
  );

  const days = groupCallsByDay(calls, 'Europe/Amsterdam');

  expect(days.map((day) => [day.localDate, day.calls.length])).toEqual([
    ['2027-01-12', 2],
    ['2027-01-11', 1],
  ]);
});

test("selectAttentionCalls returns the user's own calls, newest first", () => {
  const calls = [
    buildCall({ id: 'older', needsAttention: true, startedAt: new Date(1000) }),
    buildCall({ id: 'newer', needsAttention: true, startedAt: new Date(2000) }),
    buildCall({ id: 'colleague', needsAttention: true, userId: 'user-2' }),
    buildCall({ id: 'reviewed', needsAttention: false }),
  ];

  expect(selectAttentionCalls(calls, 'user-1').map((call) => call.id)).toEqual(['newer', 'older']);
});
