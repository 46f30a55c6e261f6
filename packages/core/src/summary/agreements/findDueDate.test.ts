import { expect, test } from 'vitest';

import { addRawVariants, listActionItems } from '../../../../../tests/support/transcripts';

test.each([
  ...addRawVariants('en', [
    ["U: Can you send your CV? R: You'll have it before lunch.", 'remote 01-13 Send CV'],
  ]),
  ...addRawVariants('nl', [
    ['U: Wil je je cv mailen? R: Doe ik voor de lunch.', 'remote 01-13 Cv mailen'],
  ]),
])('reads a mealtime as today (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual([expected]);
});

test('skips a date that only repeats the last answer', () => {
  const script = "U: third of march i'll ring the planner today";

  expect(listActionItems(script, 'en')).toEqual(['user 01-13 Ring the planner']);
});

test('keeps the due date when the other side names a day that suits them', () => {
  const script = "U: I'll forward the diploma today. R: I can do the 1st of March. U: Good.";

  expect(listActionItems(script, 'en')).toEqual(['user 01-13 Forward the diploma']);
});
