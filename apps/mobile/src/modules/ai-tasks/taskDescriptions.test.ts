import { expect, test } from 'vitest';

import { getWaitLine } from './taskDescriptions';

const dateContext = { timeZone: 'Europe/Amsterdam', today: '2027-01-12' };

test.each([
  [null, '2027-01-12T09:00:00Z', 'Next in line'],
  ['attemptSpacing', '2027-01-12T10:25:00Z', 'Not reached, tries again at 11:25'],
  ['dailyLimit', '2027-01-13T08:00:00Z', 'Called twice today, calls tomorrow at 9:00'],
  ['dailyLimit', '2027-01-12T08:00:00Z', 'Outside calling hours, calls at 9:00'],
  ['notBefore', '2027-01-18T08:00:00Z', 'Calls Monday at 9:00'],
  ['callingWindow', null, 'Waits until calling hours are set'],
  [null, null, 'Paused until the subscription is active'],
])('describes waitReason %s with nextAttemptAt %s', (waitReason, time, expectedText) => {
  const nextAttemptAt = time && new Date(time);

  expect(getWaitLine({ waitReason, nextAttemptAt }, dateContext).text).toBe(expectedText);
});
