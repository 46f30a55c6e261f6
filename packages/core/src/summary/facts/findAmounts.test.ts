import { expect, test } from 'vitest';

import { addRawVariants, summarizeScript } from '../../../../../tests/support/transcripts';

const HOURS_QUESTION = {
  en: 'U: How many hours would you like?',
  nl: 'U: Hoeveel uur wil je werken?',
};
const TRAVEL_QUESTION = { en: 'U: How long would you travel?', nl: 'U: Hoe lang wil je reizen?' };

test.each([
  ...addRawVariants('en', [
    [`${HOURS_QUESTION.en} R: Thirty-two.`, 32],
    [`${HOURS_QUESTION.en} U: Just roughly. R: Let me think. R: 32.`, 32],
  ]),
  ...addRawVariants('nl', [[`${HOURS_QUESTION.nl} R: Een stuk of twintig.`, 20]]),
])('reads a bare answer as hours (%s): %s', (language, script, expected) => {
  expect(summarizeScript(script, language).summary.hoursPerWeek).toBe(expected);
});

test.each([
  ...addRawVariants('en', [
    [`${HOURS_QUESTION.en} R: Between 24 and 32.`, 32],
    [`${HOURS_QUESTION.en} R: 20, maybe 24.`, 24],
    ['R: I want to cut my hours from 40 to 32.', 32],
    ['R: I want to go from 40 to 32 hours.', 32],
  ]),
  ...addRawVariants('nl', [[`${HOURS_QUESTION.nl} R: Zo'n 20 à 24 uur.`, 24]]),
])('takes the end of a range of hours (%s): %s', (language, script, expected) => {
  expect(summarizeScript(script, language).summary.hoursPerWeek).toBe(expected);
});

test.each([
  ...addRawVariants('en', [
    ['U: Can you do 24 hours? R: Yes, no problem.', 24],
    ['U: There is a bakery for 40 hours and a library for 28. R: The library, please.', 28],
    ['U: Do you want 24 or 32 hours? R: The first one.', 24],
    ['U: One job is 24 hours and one is 36. R: The bigger one.', 36],
  ]),
  ...addRawVariants('nl', [['U: Het gaat om 36 uur per week. Zie je dat zitten? R: Ja hoor.', 36]]),
])('accepts proposed hours (%s): %s', (language, script, expected) => {
  expect(summarizeScript(script, language).summary.hoursPerWeek).toBe(expected);
});

test.each([
  ...addRawVariants('en', [[`${HOURS_QUESTION.en} R: Twenty-four. No, make that thirty.`, 30]]),
  ...addRawVariants('nl', [
    ['U: Veertig uur dus? R: Nee, 32.', 32],
    [`${HOURS_QUESTION.nl} R: Doe maar 36. Of nee, maak er 32 van.`, 32],
  ]),
])('lets the last correction win (%s): %s', (language, script, expected) => {
  expect(summarizeScript(script, language).summary.hoursPerWeek).toBe(expected);
});

test('applies a bare correction to the fact that was named before it', () => {
  const { summary } = summarizeScript(
    'U: Your form says 40 hours and 60 minutes of travel. Is that right? R: The hours, yes. The travel, no. Make that thirty.',
  );

  expect(summary.travelTimeMin).toBe(30);
});

test.each([
  ...addRawVariants('en', [
    [`${HOURS_QUESTION.en} R: Thirty-two, not forty.`, 32],
    [`${HOURS_QUESTION.en} R: 40 hours rather than 36.`, 40],
    [`${HOURS_QUESTION.en} R: 24. U: Could you stretch to 28? R: No, sorry.`, 24],
  ]),
  ...addRawVariants('nl', [[`${HOURS_QUESTION.nl} R: Veertig red ik niet, tweeëndertig wel.`, 32]]),
])('skips negated hours (%s): %s', (language, script, expected) => {
  expect(summarizeScript(script, language).summary.hoursPerWeek).toBe(expected);
});

test.each([
  ...addRawVariants('en', [
    [`${HOURS_QUESTION.en} R: I'd like 28. At the moment I work 40.`, 28],
    [`${HOURS_QUESTION.en} R: I work 32 hours now and I want to keep it that way.`, 32],
  ]),
  ...addRawVariants('nl', [
    [`${HOURS_QUESTION.nl} R: Nu doe ik er veertig, maar ik wil terug naar 36.`, 36],
  ]),
])('prefers requested hours to current ones (%s): %s', (language, script, expected) => {
  expect(summarizeScript(script, language).summary.hoursPerWeek).toBe(expected);
});

test.each([
  ...addRawVariants('en', [[`${HOURS_QUESTION.en} R: Ideally 36, but at least 24.`, 36]]),
  ...addRawVariants('nl', [
    [`${HOURS_QUESTION.nl} R: 32, en als het druk is mag het ook 40 zijn.`, 32],
  ]),
])('prefers a wish to a bound (%s): %s', (language, script, expected) => {
  expect(summarizeScript(script, language).summary.hoursPerWeek).toBe(expected);
});

test.each([
  ...addRawVariants('en', [[`${HOURS_QUESTION.en} R: Thirty-seven and a half.`, 37.5]]),
  ...addRawVariants('nl', [[`${HOURS_QUESTION.nl} R: Zeventien en een half.`, 17.5]]),
])('keeps half an hour of the week (%s): %s', (language, script, expected) => {
  expect(summarizeScript(script, language).summary.hoursPerWeek).toBe(expected);
});

test.each([
  ...addRawVariants('en', [
    [`${HOURS_QUESTION.en} R: Three days of eight hours.`, 24],
    [`${HOURS_QUESTION.en} R: Four days of nine.`, 36],
  ]),
  ...addRawVariants('nl', [[`${HOURS_QUESTION.nl} R: Vier dagen van negen uur.`, 36]]),
])('multiplies days by their length (%s): %s', (language, script, expected) => {
  expect(summarizeScript(script, language).summary.hoursPerWeek).toBe(expected);
});

test.each([
  ...addRawVariants('en', [
    [`${HOURS_QUESTION.en} R: Full time, four days.`],
    [`${HOURS_QUESTION.en} R: I earn 15 euros now and I want 17.`],
    ['U: How many hours do you work at the moment? R: Forty.'],
    ['R: My payslip shows 30 hours and I worked 38.'],
    ["U: It's a 40-hour contract. Do you have a car? R: Yes, sure."],
  ]),
  ...addRawVariants('nl', [
    ['U: De dienst is van zeven tot vier uur. Lukt dat? R: Ja hoor.'],
    ['U: Wanneer kun je beginnen? R: Binnen 24 uur.'],
    ['U: Het is 40 uur. R: Dat is me te veel.'],
  ]),
])('gives no hours (%s): %s', (language, script) => {
  expect(summarizeScript(script, language).summary.hoursPerWeek).toBeNull();
});

test.each([
  ...addRawVariants('en', [
    [`${TRAVEL_QUESTION.en} R: Up to an hour, although I'd prefer thirty minutes.`, 60],
    [`${TRAVEL_QUESTION.en} R: Anything over half an hour is too much.`, 30],
    [
      `${TRAVEL_QUESTION.en} R: 45 minutes. U: This one is only 20 minutes from you. R: Perfect.`,
      45,
    ],
    ["U: Would you mind a commute of 50 minutes? R: No, that's fine.", 50],
  ]),
  ...addRawVariants('nl', [
    [`${TRAVEL_QUESTION.nl} R: Een uur vind ik te lang, drie kwartier kan nog wel.`, 45],
    [`${TRAVEL_QUESTION.nl} R: Langer dan een half uur wil ik niet.`, 30],
  ]),
])('takes the longest accepted travel time (%s): %s', (language, script, expected) => {
  expect(summarizeScript(script, language).summary.travelTimeMin).toBe(expected);
});

test.each([
  ...addRawVariants('en', [
    ["U: The site is in Tilburg. R: That's a quarter of an hour from me.", 15],
  ]),
  ...addRawVariants('nl', [['U: Het is in Breda. R: O, dat is tien minuutjes fietsen.', 10]]),
])('falls back to the stated travel time (%s): %s', (language, script, expected) => {
  expect(summarizeScript(script, language).summary.travelTimeMin).toBe(expected);
});

test.each([
  ...addRawVariants('en', [
    [`${TRAVEL_QUESTION.en} R: 20 km, no more.`],
    [`${HOURS_QUESTION.en} R: Two hours.`],
    [`${TRAVEL_QUESTION.en} R: Eight, ten kilometres.`],
    [`${TRAVEL_QUESTION.en} R: Fifty. U: Minutes? R: No, kilometres.`],
    ["R: I'll send my CV within the hour."],
    ['U: Do you have five minutes? R: Yes, I have ten minutes.'],
    ['R: Sorry, my train is 20 minutes late.'],
  ]),
  ...addRawVariants('nl', [[`${TRAVEL_QUESTION.nl} R: Twintig kilometer.`]]),
])('gives no travel time (%s): %s', (language, script) => {
  expect(summarizeScript(script, language).summary.travelTimeMin).toBeNull();
});
