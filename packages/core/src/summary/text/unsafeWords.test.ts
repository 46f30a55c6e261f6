import { expect, test } from 'vitest';

import { addRawVariants, listActionItems } from '../../../../../tests/support/transcripts';

test.each([
  ...addRawVariants('en', [
    ["R: I'll send the Optegra letter today.", 'remote 01-13 Send the letter'],
  ]),
  ...addRawVariants('nl', [
    ['U: Ik vraag vandaag palliatief verlof aan.', 'user 01-13 Verlof aanvragen'],
  ]),
])('leaves out an unknown modifier (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual([expected]);
});

test('leaves out an unknown modifier of the noun that "it" refers to', () => {
  const script = "R: I have the Optegra letter here. I'll scan it today.";

  expect(listActionItems(script, 'en')).toEqual(['remote 01-13 Scan letter']);
});

test('makes the article agree with the remaining noun', () => {
  const script = "U: I'll book a BSL interpreter today.";

  expect(listActionItems(script, 'en')).toEqual(['user 01-13 Book an interpreter']);
});

test('reduces a Dutch compound with an unknown modifier to its head', () => {
  const script = 'R: Ik mail vandaag het dotterschema.';

  expect(listActionItems(script, 'nl')).toEqual(['remote 01-13 Schema mailen']);
});

test('keeps an unlisted Dutch compound of ordinary words of work', () => {
  const script = 'R: Ik mail vandaag het magazijnschema.';

  expect(listActionItems(script, 'nl')).toEqual(['remote 01-13 Magazijnschema mailen']);
});

test('keeps the unknown name of a qualification', () => {
  const script = "R: I'll send my IPAF certificate today.";

  expect(listActionItems(script, 'en')).toEqual(['remote 01-13 Send IPAF certificate']);
});

test('leaves out the unsafe purpose of a meeting', () => {
  const script = 'U: Kun je maandag om tien uur langskomen voor het saneringsplan? R: Ja.';

  expect(listActionItems(script, 'nl')).toEqual(['both 01-18 Afspraak om 10:00']);
});

test.each(['apotheekbrief', 'uitkeringsbrief'])('leaves out the ambiguous part of %s', (noun) => {
  const script = `R: Ik mail vandaag de ${noun}.`;

  expect(listActionItems(script, 'nl')).toEqual(['remote 01-13 Brief mailen']);
});

test('keeps no letters of the modifier in the head of a compound', () => {
  const script = 'U: Ik stuur vandaag de spiraaltijden.';

  expect(listActionItems(script, 'nl')).toEqual(['user 01-13 Tijden sturen']);
});

test('keeps the unknown name of a trade', () => {
  const script = "U: I'll send the millwright vacancy today.";

  expect(listActionItems(script, 'en')).toEqual(['user 01-13 Send the millwright vacancy']);
});
