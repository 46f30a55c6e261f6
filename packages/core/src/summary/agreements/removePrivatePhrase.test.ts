import { expect, test } from 'vitest';

import { addRawVariants, listActionItems } from '../../../../../tests/support/transcripts';

// "Bunions", "woozy", "likdoorns" and "draaierig" are in no list of sensitive terms.

test.each([
  ...addRawVariants('en', [
    ["U: I'll call the client about your bunions today.", ['user 01-13 Call the client']],
  ]),
  ...addRawVariants('nl', [
    ['U: Ik bel vandaag de klant over je likdoorns.', ['user 01-13 Klant bellen']],
  ]),
])('leaves out an unknown noun that belongs to a person (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual(expected);
});

test.each([
  ['en', "U: I'll tell the planner today that you are woozy.", 'user 01-13 Tell the planner'],
  [
    'nl',
    'U: Ik meld vandaag aan de planner dat je draaierig bent.',
    'user 01-13 Melden aan de planner',
  ],
] as const)(
  'leaves out an unknown statement about a person (%s): %s',
  (language, script, expected) => {
    expect(listActionItems(script, language)).toEqual([expected]);
  },
);

test.each([
  ...addRawVariants('en', [
    ["U: I'll order boots today due to the bunions.", ['user 01-13 Order boots']],
  ]),
  ...addRawVariants('nl', [
    ['U: Ik bestel vandaag laarzen vanwege de likdoorns.', ['user 01-13 Laarzen bestellen']],
  ]),
])('leaves out the reason for a task (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual(expected);
});

test('leaves out an unknown subject next to a private remark', () => {
  const script = "R: I saw the doctor. U: I'll call the client about the bunions today.";

  expect(listActionItems(script, 'en')).toEqual(['user 01-13 Call the client']);
});

test('keeps an ordinary subject when nothing suggests a private matter', () => {
  const script = "U: I'll call the client about the lockers today.";

  expect(listActionItems(script, 'en')).toEqual(['user 01-13 Call the client about the lockers']);
});

test('uses neutral wording when the whole object is private', () => {
  const script = "U: I'll mention your bunions today.";

  expect(listActionItems(script, 'en')).toEqual(['user 01-13 Follow up on the matter discussed']);
});

test('keeps a hospital that is a workplace', () => {
  const script = "R: I'm a nurse. U: I'll ring the hospital today.";

  expect(listActionItems(script, 'en')).toEqual(['user 01-13 Ring the hospital']);
});

test('leaves out a hospital where a nurse is the patient', () => {
  const script = "R: I'm a nurse. I'll send the letter from the hospital today.";

  expect(listActionItems(script, 'en')).toEqual(['remote 01-13 Send the requested information']);
});

test('leaves out the reason for a day off', () => {
  const script = "U: I'll book your day off for Samhain today.";

  expect(listActionItems(script, 'en')).toEqual(["user 01-13 Book Mila's day off"]);
});

test('leaves out what is reported about somebody else', () => {
  const script = "U: I'll tell the client today that Marek felt woozy.";

  expect(listActionItems(script, 'en')).toEqual(['user 01-13 Tell the client']);
});

test.each([
  ...addRawVariants('en', [
    ["U: I'll call the client about the kirpan today.", 'user 01-13 Call the client'],
  ]),
  ...addRawVariants('nl', [
    ['U: Ik bel vandaag de klant over de vernevelaar.', 'user 01-13 Klant bellen'],
  ]),
])('leaves out a subject that is not in the lexicon (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual([expected]);
});

test('leaves out an ambiguous subject', () => {
  const script = "U: I'll call the client about the twins today.";

  expect(listActionItems(script, 'en')).toEqual(['user 01-13 Call the client']);
});

test('leaves out a subject that repeats a remark about a person', () => {
  const script = "R: He hears voices. U: I'll call the client about the voices today.";

  expect(listActionItems(script, 'en')).toEqual(['user 01-13 Call the client']);
});

test('leaves out a subject next to a self-description with an unknown word', () => {
  const script = "R: I'm on Humira. U: I'll call the client about the fridge today.";

  expect(listActionItems(script, 'en')).toEqual(['user 01-13 Call the client']);
});

test("leaves out the unknown object of the remote party's personal commitment", () => {
  const script = "R: I'll collect the Antabuse today.";

  expect(listActionItems(script, 'en')).toEqual(['remote 01-13 Follow up on the matter discussed']);
});

test('keeps the unknown name of a party that the user contacts', () => {
  const script = "U: I'll send the contract to Zwartendijk today.";

  expect(listActionItems(script, 'en')).toEqual(['user 01-13 Send the contract to Zwartendijk']);
});

test('keeps a company name that ends in a noun of work', () => {
  const script = "U: I'll send the contract to Brogan Access today.";

  expect(listActionItems(script, 'en')).toEqual(['user 01-13 Send the contract to Brogan Access']);
});

test("keeps the unknown company after a contact's name", () => {
  const script = "U: I'll ask Tomasz from Eddisons about the rate today.";

  expect(listActionItems(script, 'en')).toEqual([
    'user 01-13 Ask Tomasz from Eddisons about the rate',
  ]);
});
