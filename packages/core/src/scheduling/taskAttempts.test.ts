import { expect, test } from 'vitest';

import { aiTaskSchema } from '../documents';
import { getAttemptCountToday, isTaskOpen } from './taskAttempts';

test('only ready and underway tasks are open', () => {
  const openStatuses = aiTaskSchema.shape.status.options.filter((status) => isTaskOpen({ status }));

  expect(openStatuses).toEqual(['ready', 'underway']);
});

test.each([
  ['until local midnight', '2027-01-12T23:59+01:00', 2],
  ['from local midnight', '2027-01-13T00:00+01:00', 0],
])("counts today's attempts %s", (_name, now, expectedCount) => {
  const task = { attemptsToday: 2, lastAttemptAt: new Date('2027-01-12T12:00+01:00') };

  expect(getAttemptCountToday(task, new Date(now), 'Europe/Amsterdam')).toBe(expectedCount);
});
