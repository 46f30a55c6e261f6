import { expect, test } from 'vitest';

import { summarizeScript } from '../../../../../tests/support/transcripts';

test.each([
  ['en', '32 hours a week.', { hoursPerWeek: 32 }],
  ['nl', '32 uur per week', { hoursPerWeek: 32 }],
  ['en', '20 minutes travel', { travelTimeMin: 20 }],
  ['en', 'We are open 60 hours a week.', { hoursPerWeek: null }],
  ['en', 'Open 24 hours.', { hoursPerWeek: null }],
  ['en', 'Delivery takes 40 minutes.', { travelTimeMin: null }],
])('the only turn of a call in %s, %j, gives %j', (language, text, expectedFacts) => {
  expect(summarizeScript(`R: ${text}`, language).summary).toMatchObject(expectedFacts);
});
