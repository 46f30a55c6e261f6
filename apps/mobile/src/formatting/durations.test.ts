import { expect, test } from 'vitest';

import { formatDuration, formatTimer } from './durations';

test.each([
  [45, '45 sec'],
  [252, '4 min'],
  [3900, '1 h 5 min'],
])('formatDuration formats %i s as %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});

test.each([
  [-500, '0:00'],
  [86_900, '1:26'],
  [3_723_000, '1:02:03'],
])('formatTimer formats %i ms as %s', (elapsedMs, expectedText) => {
  expect(formatTimer(elapsedMs)).toBe(expectedText);
});
