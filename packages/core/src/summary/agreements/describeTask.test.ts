import { expect, test } from 'vitest';

import { addRawVariants, listActionItems } from '../../../../../tests/support/transcripts';

test.each([
  ...addRawVariants('en', [
    ["R: I was paid too little. U: I'll correct it today.", 'user 01-13 Correct the pay'],
  ]),
  ...addRawVariants('nl', [
    [
      'R: Ik wil naar 20 uur. U: Ik bespreek het vandaag met de planner.',
      'user 01-13 De uren bespreken met de planner',
    ],
  ]),
])(
  'names the subject under discussion when no noun does (%s): %s',
  (language, script, expected) => {
    expect(listActionItems(script, language)).toEqual([expected]);
  },
);

test.each([
  ...addRawVariants('en', [
    [
      "U: Do you have a diploma? R: Yes. I'll send a copy today.",
      'remote 01-13 Send a copy (diploma)',
    ],
  ]),
  ...addRawVariants('nl', [
    [
      'U: Heb je een rijbewijs? R: Ja. Ik stuur vandaag een kopie.',
      'remote 01-13 Kopie sturen (rijbewijs)',
    ],
  ]),
])('says which document is copied (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual([expected]);
});

test.each(
  addRawVariants('en', [
    ["R: I have a ganglion. I'll send a scan today.", 'remote 01-13 Send a scan'],
  ]),
)('does not name an unlisted subject of a scan (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual([expected]);
});

test.each([
  ...addRawVariants('en', [
    [
      "R: I can start on Monday. U: I'll confirm it with the owner today.",
      'user 01-13 Confirm the start date with the owner',
    ],
  ]),
  ...addRawVariants('nl', [
    [
      'R: Ik kan maandag beginnen. U: Ik geef het vandaag door aan de voorman.',
      'user 01-13 De startdatum doorgeven aan de voorman',
    ],
  ]),
])('names the start date that is passed on (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual([expected]);
});

test('shortens a long question instead of leaving it out', () => {
  const script =
    'R: Do I get an allowance for warm meals in roadside restaurants on the long routes ' +
    "through Germany, Austria and the north of Italy? U: I don't know. I'll find out today.";

  expect(listActionItems(script, 'en')[0]).toMatch(/Find out: “Do I get .*…”$/);
});

test.each(
  addRawVariants('en', [
    [
      "R: I left my scarf there. U: It's here. R: I'll collect it tomorrow.",
      'remote 01-14 Collect scarf',
    ],
  ]),
)('resolves a pronoun to a belonging (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual([expected]);
});

test('omits the question when the task text leaves too few characters for it', () => {
  const script =
    "R: Is there parking near the site for temps? U: I don't know. I'll ask the regional " +
    'logistics planning department team leader and the assistant warehouse operations ' +
    'supervisor tomorrow.';

  expect(listActionItems(script, 'en')).toEqual([
    'user 01-14 Ask the regional logistics planning department team leader and the assistant ' +
      'warehouse operations supervisor',
  ]);
});
