import { expect, test } from 'vitest';

import { formatAmounts } from './summaryFields';

test.each([
  [32, 40, '32 h · 40 min'],
  [32, null, '32 h'],
  [null, 40, '40 min travel'],
  [null, null, ''],
])('formats %s hours and %s minutes as "%s"', (hoursPerWeek, travelTimeMin, expectedText) => {
  expect(formatAmounts({ hoursPerWeek, travelTimeMin })).toBe(expectedText);
});
