import { expect, test } from 'vitest';

import {
  createSummaryInput,
  parseScript,
  summarizeScript,
} from '../../../../../tests/support/transcripts';
import { extractCandidateFacts } from './extractFacts';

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

test.each([
  ['32 hours a week.', { hoursPerWeek: 32 }],
  ['We are open 60 hours a week.', { hoursPerWeek: null }],
])('extractCandidateFacts reads the reply %j as %j', (reply, expectedFacts) => {
  const transcript = parseScript(`A: How many hours a week would you like to work? R: ${reply}`);

  expect(extractCandidateFacts(createSummaryInput({ transcript }))).toMatchObject(expectedFacts);
});
