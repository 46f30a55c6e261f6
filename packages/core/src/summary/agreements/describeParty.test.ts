import { expect, test } from 'vitest';

import { addRawVariants, listActionItems } from '../../../../../tests/support/transcripts';

test.each([
  ...addRawVariants('en', [
    [
      "U: How many hours do you want? R: Thirty. U: I'll ring them today.",
      'user 01-13 Ring the client',
    ],
  ]),
  ...addRawVariants('nl', [
    [
      'U: Hoeveel uur wil je werken? R: Dertig. U: Ik bel ze vandaag.',
      'user 01-13 De klant bellen',
    ],
  ]),
])('calls the hiring company the client (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual([expected]);
});

test.each([
  ...addRawVariants('en', [
    ["R: Your fitter says he is bored. U: I'll talk to him today.", 'user 01-13 Talk to the temp'],
  ]),
  ...addRawVariants('nl', [
    [
      'R: Die afwasser van jullie is te laat. U: Ik bel hem vandaag.',
      'user 01-13 De uitzendkracht bellen',
    ],
  ]),
])('calls a placed worker the temp (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language, { contactKind: 'client' })).toEqual([expected]);
});

test('does not take "them" for the client in a call with a client', () => {
  const script = "U: How many hours do you want? R: Thirty. U: I'll ring them today.";

  expect(listActionItems(script, 'en', { contactKind: 'client' })).toEqual([
    'user 01-13 Ring them',
  ]);
});

test.each(
  addRawVariants('en', [
    ["R: The sign blew down. U: I'll ring them today.", 'user 01-13 Ring them'],
  ]),
)('keeps a pronoun when nothing shows who is meant (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual([expected]);
});

test.each(
  addRawVariants('en', [
    [
      "R: My old manager knows me well. I'll text you her number today.",
      'remote 01-13 Text her number (manager)',
    ],
  ]),
)('says whose number is meant (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual([expected]);
});

test.each(
  addRawVariants('en', [
    [
      "R: My specialist knows more. I'll text you his number today.",
      'remote 01-13 Text his number',
    ],
  ]),
)('does not name a party who can be a doctor (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual([expected]);
});
