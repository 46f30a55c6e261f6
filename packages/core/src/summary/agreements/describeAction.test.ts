import { expect, test } from 'vitest';

import { addRawVariants, listActionItems } from '../../../../../tests/support/transcripts';

test.each([
  ...addRawVariants('en', [
    ["R: Today I'll send two newsletters I made.", 'remote 01-13 Send two newsletters'],
    ["U: I'll mail you two vacancies near you today.", 'user 01-13 Mail two vacancies'],
    ["U: I'll check the overtime rate with them today.", 'user 01-13 Check the overtime rate'],
  ]),
  ...addRawVariants('nl', [
    ['U: Ik bel vandaag de planner om het te vragen.', 'user 01-13 Planner bellen'],
  ]),
])('ends a to-do after its object (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual([expected]);
});

test.each(
  addRawVariants('en', [
    ["R: I'll get you the names today.", 'remote 01-13 Send the names'],
    ['U: Could you let me have your CV today? R: Yes.', 'remote 01-13 Send CV'],
  ]),
)('writes a handover as "send" (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual([expected]);
});

test('replaces a pronoun that refers to nothing', () => {
  expect(listActionItems("U: I'll raise it with the planner today.", 'en')).toEqual([
    'user 01-13 Raise the matter with the planner',
  ]);
});

test('does not take the adjective before "one" for the object', () => {
  const script = "U: Do you have a reference? R: I have a written one. I'll send it today.";

  expect(listActionItems(script, 'en')).toEqual(['remote 01-13 Send reference']);
});

test.each(
  addRawVariants('nl', [
    ['U: Ik laat de toeslag vandaag herstellen.', 'user 01-13 Toeslag laten herstellen'],
    ['U: Ik vraag vandaag na of er een toeslag is.', 'user 01-13 Navragen of er een toeslag is'],
    ['U: Dan verwittig ik de traiteur vandaag.', 'user 01-13 Traiteur verwittigen'],
  ]),
)('writes grammatical Dutch (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual([expected]);
});

test('prefers a form as the thing that is completed', () => {
  const script = "U: For the pass there's a screening form. Could you complete it today? R: Yes.";

  expect(listActionItems(script, 'en')).toEqual(['remote 01-13 Complete screening form']);
});

test('reads the Dutch "wat" before a plural as "some"', () => {
  expect(listActionItems('U: Ik zoek vandaag wat vacatures voor je uit.', 'nl')).toEqual([
    'user 01-13 Vacatures uitzoeken',
  ]);
});

test('keeps a date that is passed on', () => {
  expect(listActionItems('U: Ik meld morgen bij de klant dat het 1 juni wordt.', 'nl')).toEqual([
    'user 01-14 Melden bij de klant dat het 1 juni wordt',
  ]);
});

test('drops the capital of a noun that opened a sentence', () => {
  expect(listActionItems("R: Rota ready? U: I'll send it today.", 'en')).toEqual([
    'user 01-13 Send rota',
  ]);
});

test.each(
  addRawVariants('nl', [
    ['U: Ik ga vandaag voor je rondbellen.', 'user 01-13 Rondbellen voor Mila'],
    ['R: Morgen laat ik het je weten.', 'remote 01-14 De recruiter het antwoord laten weten'],
  ]),
)('says who a bare verb concerns (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual([expected]);
});

test.each(
  addRawVariants('nl', [
    ['A: Dan belt Olaf je morgen.', 'user 01-14 Mila bellen'],
    ['A: Je wordt morgen gebeld door een recruiter.', 'user 01-14 Mila bellen'],
  ]),
)(
  'does not take the calling colleague for the person who is called (%s): %s',
  (language, script, expected) => {
    expect(listActionItems(script, language)).toEqual([expected]);
  },
);

test.each(
  addRawVariants('nl', [
    [
      'U: Ik breng je morgen met de planner in contact.',
      'user 01-14 Mila met de planner in contact brengen',
    ],
  ]),
)('keeps an idiom before its verb (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual([expected]);
});

test.each(
  addRawVariants('nl', [
    ['U: Ik vraag morgen of ze plek hebben.', 'user 01-14 Vragen of ze plek hebben'],
  ]),
)('keeps an embedded clause whole (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual([expected]);
});

test.each(
  addRawVariants('nl', [
    ['U: Ik licht de planner vandaag in zonder details.', 'user 01-13 Planner inlichten'],
  ]),
)('joins a particle that precedes a side remark (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual([expected]);
});

test('keeps a messaging verb whose object is private', () => {
  const script = "R: I'll upload my prescription today.";

  expect(listActionItems(script, 'en')).toEqual(['remote 01-13 Upload the requested information']);
});

test('keeps a delivery verb whose object is private', () => {
  const script = "R: I'll bring my inhaler today.";

  expect(listActionItems(script, 'en')).toEqual(['remote 01-13 Bring the item']);
});

test('names the person after "check in"', () => {
  const script = "U: I'll check in with you today.";

  expect(listActionItems(script, 'en')).toEqual(['user 01-13 Check in with Mila']);
});
