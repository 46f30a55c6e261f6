import { expect, test } from 'vitest';

import { addRawVariants, summarizeScript } from '../../../../../tests/support/transcripts';

const START_QUESTION = { en: 'U: When could you start?', nl: 'U: Wanneer kun je beginnen?' };

test.each([
  ...addRawVariants('en', [
    [`${START_QUESTION.en} R: I'm free now.`, '2027-01-13'],
    [`${START_QUESTION.en} R: Not before the first of March.`, '2027-03-01'],
    [`${START_QUESTION.en} R: My contract ends on 31 January, so the day after.`, '2027-02-01'],
    [`${START_QUESTION.en} R: The first of April. No, sorry, the eighth.`, '2027-04-08'],
    ["U: Could you start on Monday? R: Yes, that's fine.", '2027-01-18'],
  ]),
  ...addRawVariants('nl', [
    [`${START_QUESTION.nl} R: Deze week niet, maar vanaf maandag wel.`, '2027-01-18'],
    ['U: Kun je maandag beginnen? R: Nee, maandag lukt niet. Woensdag wel.', '2027-01-20'],
  ]),
])('reads the start date (%s): %s', (language, script, expected) => {
  expect(summarizeScript(script, language).summary.availableFrom).toBe(expected);
});

test.each([
  ...addRawVariants('en', [
    [`${START_QUESTION.en} R: From the 1st of February.`, 'From 1 February'],
    [`${START_QUESTION.en} R: Right away, but I can't work weekends.`, 'Right away, no weekends'],
    [`${START_QUESTION.en} R: I have two months' notice.`, 'After a notice period of two months'],
    [`${START_QUESTION.en} R: After my exams.`, 'After exams'],
    ['U: Which days can you work? R: All but Friday.', 'Not on Friday'],
    ['U: Which days can you work? R: Monday to Thursday.', 'Monday to Thursday'],
    ["U: Are there days when you can't work? R: Fridays.", 'Not on Fridays'],
  ]),
  ...addRawVariants('nl', [
    [`${START_QUESTION.nl} R: Per direct.`, 'Per direct'],
    ['U: Welke dagen kun je werken? R: Maandag tot vrijdag.', 'Maandag t/m vrijdag'],
    [`${START_QUESTION.nl} R: Half februari.`, 'Vanaf half februari'],
    [
      `${START_QUESTION.nl} R: Vanaf 1 maart, alleen geen nachtdiensten.`,
      'Vanaf 1 maart, geen nachten',
    ],
  ]),
])('describes the availability (%s): %s', (language, script, expected) => {
  expect(summarizeScript(script, language).summary.availability).toBe(expected);
});

test.each([
  ...addRawVariants('en', [
    [`${START_QUESTION.en} R: Mid February.`],
    [`${START_QUESTION.en} R: Some time next month.`],
    ['U: And how far from home? R: Within half an hour.'],
    [`${START_QUESTION.en} R: Some time after the 20th.`],
  ]),
  ...addRawVariants('nl', [[`${START_QUESTION.nl} R: Na de zomer.`]]),
])('gives no start date for words that name no day (%s): %s', (language, script) => {
  expect(summarizeScript(script, language).summary.availableFrom).toBeNull();
});

test.each([
  ...addRawVariants('en', [
    [`${START_QUESTION.en} R: I don't know yet.`],
    ['U: When are you available for an interview? R: Friday at ten.'],
  ]),
  ...addRawVariants('nl', [['U: Kun je vrijdag op gesprek komen? R: Nee, vrijdag kan ik niet.']]),
])('gives no availability (%s): %s', (language, script) => {
  expect(summarizeScript(script, language).summary.availability).toBeNull();
});

test.each([
  ...addRawVariants('en', [
    [
      'U: When can you start? R: Right away, except on Wednesdays.',
      'Right away, not on Wednesdays',
    ],
  ]),
  ...addRawVariants('nl', [
    [
      'U: Wanneer kun je beginnen? R: Per direct, behalve op woensdag.',
      'Per direct, niet op woensdag',
    ],
  ]),
])('keeps a day that is an exception to the start (%s): %s', (language, script, expected) => {
  expect(summarizeScript(script, language).summary.availability).toBe(expected);
});

test('"I can start then" accepts the day that was just named', () => {
  const { summary } = summarizeScript('U: The season opens on 5 April. R: I can start then.');

  expect(summary.availableFrom).toBe('2027-04-05');
});

test("a shop's opening date is no start date", () => {
  const { summary } = summarizeScript(
    'U: Hello. R: We are closed this week. U: And after that? R: From 18 May.',
  );

  expect(summary.availableFrom).toBeNull();
});

test.each([
  ['R: I am not available on 3 May.', 'Not available on 3 May'],
  ['U: Can you start on 8 February? R: Not on 8 February.', 'Not available on 8 February'],
  ["U: Can you start this week? R: I can't start right away.", 'Not right away'],
])('says when the candidate cannot work: %s', (script, expected) => {
  expect(summarizeScript(script).summary.availability).toBe(expected);
});

test.each([
  ['R: I am not available until March.', 'Not before March'],
  ["R: I'm available until June.", 'Until June'],
  [`${START_QUESTION.en} R: Before the summer.`, 'Before the summer'],
  [`${START_QUESTION.en} R: Next week.`, 'In the week of 18 January'],
  [`${START_QUESTION.en} R: My contract ends on 31 January.`, 'After 31 January'],
])('keeps the meaning of an answer without a start date: %s', (script, expected) => {
  expect(summarizeScript(script).summary).toMatchObject({
    availability: expected,
    availableFrom: null,
  });
});

test('a month in which the candidate is unavailable is no start date', () => {
  const { summary } = summarizeScript('R: I am not available in the last week of May.');

  expect(summary.availableFrom).toBeNull();
});
