import { expect, test } from 'vitest';

import { addRawVariants, listActionItems } from '../../../../../tests/support/transcripts';

test.each([
  ...addRawVariants('en', [
    ["R: I'll send my forklift certificate tomorrow.", ['remote 01-14 Send forklift certificate']],
    ["U: You'll have a quote from me next week.", ['user 01-22 Send a quote']],
    ['A: A recruiter will call you on Monday.', ['user 01-18 Call Mila']],
  ]),
  ...addRawVariants('nl', [
    ['R: Ik stuur morgen mijn cv.', ['remote 01-14 Cv sturen']],
    ['U: Ik bel je zo terug.', ['user 01-13 Mila terugbellen']],
    ['U: Dan meld ik je aan bij de opleider.', ['user Mila aanmelden bij de opleider']],
  ]),
])('turns a promise into a to-do (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual(expected);
});

test.each([
  ...addRawVariants('en', [
    ["U: Can you send me your CV? R: Sure, I'll do it tonight.", ['remote 01-13 Send CV']],
    [
      'U: Would you mind signing the form before Friday? R: No, not at all.',
      ['remote 01-15 Sign the form'],
    ],
  ]),
  ...addRawVariants('nl', [
    ['U: Ik heb je diploma nog nodig. R: Dat mail ik morgen.', ['remote 01-14 Diploma sturen']],
    ['U: Zal ik je de route appen? R: Ja, graag.', ['user Route appen']],
  ]),
])('makes one item of a request and its acceptance (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual(expected);
});

test.each([
  ...addRawVariants('en', [
    [
      "U: Have you signed the contract? R: Not yet, I'll sign it tonight.",
      ['remote 01-13 Sign contract'],
    ],
  ]),
  ...addRawVariants('nl', [
    [
      'U: Heb je al een rooster? R: Bijna. Dat mail ik je vrijdag.',
      ['remote 01-15 Rooster mailen'],
    ],
  ]),
])('resolves a pronoun (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual(expected);
});

test.each([
  ...addRawVariants('en', [
    [
      "U: I'll send the contract today and the schedule on Friday.",
      ['user 01-13 Send the contract', 'user 01-15 Send the schedule'],
    ],
  ]),
  ...addRawVariants('nl', [
    [
      'U: Ik stuur vandaag het contract en bel morgen de klant.',
      ['user 01-13 Contract sturen', 'user 01-14 Klant bellen'],
    ],
  ]),
])('splits two tasks in one sentence (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual(expected);
});

test.each([
  ...addRawVariants('en', [
    [
      "U: I'll email you the R: Yes. U: job description U: on Friday.",
      ['user 01-15 E-mail the job description'],
    ],
  ]),
  ...addRawVariants('nl', [['R: Ik stuur eh R: morgen mijn cv.', ['remote 01-14 Cv sturen']]]),
])('joins a sentence that is split over turns (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual(expected);
});

test.each([
  ...addRawVariants('en', [
    [
      'U: Can you send your CV today? R: Today is difficult. Friday? U: Friday is fine.',
      ['remote 01-15 Send CV'],
    ],
  ]),
  ...addRawVariants('nl', [
    [
      'U: Lukt het om het contract vandaag te tekenen? R: Vandaag niet, morgen wel.',
      ['remote 01-14 Contract tekenen'],
    ],
  ]),
])('moves a due date (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual(expected);
});

test.each([
  ...addRawVariants('en', [
    [
      "R: I'll send my CV tomorrow. U: Do you have a car? R: Yes. U: So you'll send the CV tomorrow. R: Yes.",
      ['remote 01-14 Send CV'],
    ],
  ]),
  ...addRawVariants('nl', [
    [
      'U: Ik mail vrijdag de offerte. R: Fijn. U: Goed, dan stuur ik vrijdag de offerte.',
      ['user 01-15 Offerte mailen'],
    ],
  ]),
])('adds nothing for a recap (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual(expected);
});

test.each([
  ...addRawVariants('en', [
    [
      "U: I'll send the roster for next week today.",
      ['user 01-13 Send the roster for the week of 18 January'],
    ],
  ]),
  ...addRawVariants('nl', [
    ['U: Ik stuur vandaag het rooster van morgen.', ['user 01-13 Rooster van 14 januari sturen']],
  ]),
])('spells out a date that is not the deadline (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual(expected);
});

test.each([
  ...addRawVariants('en', [
    [
      "R: Is there parking? U: I'll find out tomorrow.",
      ['user 01-14 Find out: “Is there parking?”'],
    ],
  ]),
  ...addRawVariants('nl', [
    [
      'R: Krijg ik reiskosten? U: Dat vraag ik morgen na.',
      ['user 01-14 Navragen: “Krijg ik reiskosten?”'],
    ],
  ]),
])('names the question that a task answers (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual(expected);
});

test('a question that the digital colleague passes on is for the recruiter to answer', () => {
  const script =
    'R: What is the pay? A: I cannot answer that myself. I will pass your question on to Iris.';

  expect(listActionItems(script, 'en')).toEqual([
    "user Answer Mila's question: “What is the pay?”",
  ]);
});

test.each([
  ...addRawVariants('en', [["U: I'll call you in three months. R: Fine.", 'user 04-13 Call Mila']]),
  ...addRawVariants('nl', [
    ['U: Dan bel ik je over een half jaar nog eens. R: Prima.', 'user 07-13 Mila bellen'],
    ['U: Ik bel je over twee weken. R: Prima.', 'user 01-27 Mila bellen'],
  ]),
])('dates a call that is weeks or months ahead (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual([expected]);
});

test('leaves "have to" out of a to-do', () => {
  const script = "R: Is there a company car? U: I don't know, I'll have to check.";

  expect(listActionItems(script, 'en')).toEqual(['user Check: “Is there a company car?”']);
});
