import { expect, test } from 'vitest';

import { addRawVariants, listActionItems } from '../../../../../tests/support/transcripts';

test.each([
  ...addRawVariants('en', [
    ["U: I'll explain it to the client today.", 'user 01-13 Explain the situation to the client'],
  ]),
  ...addRawVariants('nl', [['U: Ik maak het vandaag over.', 'user 01-13 Het bedrag overmaken']]),
])(
  'replaces an unresolved "it" with a noun that fits the verb (%s): %s',
  (language, script, expected) => {
    expect(listActionItems(script, language)).toEqual([expected]);
  },
);

test('names the speaker in an embedded clause', () => {
  const script = "U: I'll tell you today how many I can get.";

  expect(listActionItems(script, 'en')).toEqual([
    'user 01-13 Tell Mila how many the recruiter can get',
  ]);
});

test('keeps "het" before an inflected adjective', () => {
  const script = 'R: Ik mail vandaag mijn nieuwe adres.';

  expect(listActionItems(script, 'nl')).toEqual(['remote 01-13 Het nieuwe adres mailen']);
});

test('takes the gender of an unlisted noun from its demonstrative', () => {
  const script = 'U: Ik stuur vandaag het contract naar dat atelier.';

  expect(listActionItems(script, 'nl')).toEqual(['user 01-13 Contract sturen naar het atelier']);
});
