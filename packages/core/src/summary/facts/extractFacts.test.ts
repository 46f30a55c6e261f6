import { expect, test } from 'vitest';

import { extractCandidateFacts } from './extractFacts';

test.each([
  ['en', '32 hours a week.', { hoursPerWeek: 32 }],
  ['nl', '32 uur per week', { hoursPerWeek: 32 }],
  ['en', '20 minutes travel', { travelTimeMin: 20 }],
  ['en', 'We are open 60 hours a week.', { hoursPerWeek: null }],
  ['en', 'Open 24 hours.', { hoursPerWeek: null }],
  ['en', 'Delivery takes 40 minutes.', { travelTimeMin: null }],
])('the only turn of a call in %s, %j, gives %j', (language, text, expectedFacts) => {
  const facts = extractCandidateFacts({
    transcript: [{ speaker: 'remote', startMs: 0, text }],
    language,
    startedAt: new Date('2027-01-12T10:00:00+01:00'),
    timeZone: 'Europe/Amsterdam',
  });

  expect(facts).toMatchObject(expectedFacts);
});
