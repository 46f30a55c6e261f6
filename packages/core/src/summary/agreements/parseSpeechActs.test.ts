import { expect, test } from 'vitest';

import { addRawVariants, listActionItems } from '../../../../../tests/support/transcripts';

test.each([
  ...addRawVariants('en', [
    ["U: I'll widen the search today.", 'user 01-13 Widen the search'],
    ["U: I'll withdraw you from the job today.", 'user 01-13 Withdraw Mila from the job'],
    ["R: I'll have the gear inspected on Friday.", 'remote 01-15 Have the gear inspected'],
  ]),
])('reads a dated promise whose verb is not listed (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual([expected]);
});

test('reads a promise after an unpunctuated exclamation', () => {
  expect(listActionItems('U: wat leuk ik maak morgen een contract voor je', 'nl')).toEqual([
    'user 01-14 Contract maken',
  ]);
});

test('does not take a name for a request to call', () => {
  expect(listActionItems('R: Call me Hans. U: Good morning.', 'en')).toEqual([]);
});

test.each([
  ...addRawVariants('en', [["U: I'll only note the afternoons."]]),
  ...addRawVariants('nl', [['U: Dat leg ik nergens vast.']]),
])('ignores remarks about the notes of this call (%s): %s', (language, script) => {
  expect(listActionItems(script, language)).toEqual([]);
});

test("ignores the digital colleague's request for consent", () => {
  expect(listActionItems('A: I am an AI. May I update your profile? R: Yes.', 'en')).toEqual([]);
});

test('does not take the preposition before a date for a particle', () => {
  expect(listActionItems('R: Ik kan op 14 juni starten. U: Prima.', 'nl')).toEqual([]);
});

test('does not take an irregular past form for a promise', () => {
  expect(listActionItems('U: Ik stond maandag voor een dichte deur.', 'nl')).toEqual([]);
});

test.each([
  ...addRawVariants('en', [["U: I'll only note the Friday afternoons."]]),
  ...addRawVariants('nl', [
    ['A: Ik ben een AI en ik maak een opname.'],
    ['U: Dat hou ik buiten je dossier.'],
  ]),
])('does not take note-taking for a task (%s): %s', (language, script) => {
  expect(listActionItems(script, language)).toEqual([]);
});

test.each([
  ...addRawVariants('en', [['U: I can offer you 20 hours a week. R: Great.']]),
  ...addRawVariants('nl', [['U: De opdracht gaat in op 5 juli. R: Prima.']]),
])('does not take a job offer for a task (%s): %s', (language, script) => {
  expect(listActionItems(script, language)).toEqual([]);
});

test.each([
  ...addRawVariants('en', [["R: I'll do the laundry tomorrow."]]),
  ...addRawVariants('nl', [['R: Dan ga ik nu snoep kopen.']]),
])('does not take a household chore for a task (%s): %s', (language, script) => {
  expect(listActionItems(script, language)).toEqual([]);
});

test.each(
  addRawVariants('en', [
    ["U: I'll ask the planner, and tell you tomorrow.", 'user 01-14 Ask the planner and tell Mila'],
  ]),
)('reads "and tell you" as the speaker\'s promise (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual([expected]);
});

test.each(addRawVariants('en', [["U: Then I've mixed up my lists."]]))(
  'does not take the present perfect for a promise (%s): %s',
  (language, script) => {
    expect(listActionItems(script, language)).toEqual([]);
  },
);
