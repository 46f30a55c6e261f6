import { expect, test } from 'vitest';

import { addRawVariants, summarizeScript } from '../../../../../../tests/support/transcripts';
import { MONTH_NAMES } from '../../../language';

function listNumbers(first: number, last: number) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

test.each([
  ...addRawVariants('en', [
    ['A: How many hours a week would you like to work? R: About #.'],
    ['U: Can you do # hours? R: Yes, no problem.'],
    ['R: # hours, 40 minutes travel'],
  ]),
  ...addRawVariants('nl', [
    ['A: Hoeveel uur per week wil je werken? R: #.'],
    ['U: Kun je # uur werken? R: Ja.'],
    ['R: # uur, 40 minuten reizen'],
  ]),
])('reads every number of hours from 4 to 60 (%s): %s', (language, template) => {
  const numbers = listNumbers(4, 60);

  const values = numbers.map(
    (hours) => summarizeScript(template.replace('#', `${hours}`), language).summary.hoursPerWeek,
  );

  expect(values).toEqual(numbers);
});

test.each([
  ...addRawVariants('en', [
    ['A: How long would you travel? R: About #.'],
    ['R: 32 hours, # minutes travel'],
  ]),
  ...addRawVariants('nl', [['A: Hoe lang wil je reizen? R: #.']]),
])('reads every travel time from 4 to 120 minutes (%s): %s', (language, template) => {
  const numbers = listNumbers(4, 120);

  const values = numbers.map(
    (minutes) =>
      summarizeScript(template.replace('#', `${minutes}`), language).summary.travelTimeMin,
  );

  expect(values).toEqual(numbers);
});

test.each([
  ['en', 'A: When can you start? R: From #.'],
  ['nl', 'A: Wanneer kun je beginnen? R: Vanaf #.'],
] as const)('reads every later month as its first day (%s): %s', (language, template) => {
  const expected = listNumbers(2, 12).map((month) => `2027-${String(month).padStart(2, '0')}-01`);

  const dates = MONTH_NAMES[language]
    .slice(1)
    .map((month) => summarizeScript(template.replace('#', month), language).summary.availableFrom);

  expect(dates).toEqual(expected);
});
