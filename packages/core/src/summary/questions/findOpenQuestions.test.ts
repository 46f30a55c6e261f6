import { expect, test } from 'vitest';

import { addRawVariants, summarizeScript } from '../../../../../tests/support/transcripts';

test.each([
  ...addRawVariants('en', [
    ["R: Okay, and is there a pension? U: I honestly don't know.", 'Is there a pension?'],
    [
      'R: How much is the night allowance? A: I will pass that question on.',
      'How much is the night allowance?',
    ],
  ]),
  ...addRawVariants('nl', [
    ['R: Wordt de pauze doorbetaald? U: Dat moet ik even navragen.', 'Wordt de pauze doorbetaald?'],
  ]),
])('keeps a question that the user cannot answer (%s): %s', (language, script, expected) => {
  const { openQuestions } = summarizeScript(script, language).summary;

  expect(openQuestions.map(({ text }) => text)).toEqual([expected]);
});

test.each([
  ...addRawVariants('en', [
    ['R: Is the training paid? U: When could you start?', 'Is the training paid?'],
  ]),
  ...addRawVariants('nl', [
    ['R: Wat is het uurloon? U: Hoeveel uur wil je werken?', 'Wat is het uurloon?'],
  ]),
])('keeps a question that the user skips (%s): %s', (language, script, expected) => {
  const { openQuestions } = summarizeScript(script, language).summary;

  expect(openQuestions.map(({ text }) => text)).toEqual([expected]);
});

test.each([
  ...addRawVariants('en', [
    ["R: Do I get maternity leave? U: I'm not sure.", 'A question about a personal matter'],
  ]),
  ...addRawVariants('nl', [
    [
      'R: Krijg ik vrij voor het Suikerfeest? U: Dat weet ik niet.',
      'Een vraag over een persoonlijke kwestie',
    ],
  ]),
])('hides the subject of a sensitive question (%s): %s', (language, script, expected) => {
  const { openQuestions } = summarizeScript(script, language).summary;

  expect(openQuestions.map(({ text }) => text)).toEqual([expected]);
});

test.each([
  ...addRawVariants('en', [
    ["R: What's the hourly wage? U: 14.50 gross."],
    ["R: Is there parking? U: I'm not sure. Ah, here it is, yes."],
    ["R: How are you today? U: I don't know where to begin."],
  ]),
  ...addRawVariants('nl', [['R: Is er een kantine? U: Even kijken. Ja, die is er.']]),
])('drops an answered or social question (%s): %s', (language, script) => {
  expect(summarizeScript(script, language).summary.openQuestions).toEqual([]);
});

test('keeps an unpunctuated either-or question whole', () => {
  const { summary } = summarizeScript("R: is there a bus or do i have to drive U: i don't know");

  expect(summary.openQuestions).toMatchObject([{ text: 'Is there a bus or do I have to drive?' }]);
});

test('leaves out the answer before an unpunctuated question', () => {
  const { summary } = summarizeScript(
    "R: twenty minutes cycling do the temps get tips U: i don't know",
  );

  expect(summary.openQuestions).toMatchObject([{ text: 'Do the temps get tips?' }]);
});

test('quotes both halves of an either-or question', () => {
  const script = 'R: Slaap je aan boord of ga je naar huis? U: Dat weet ik niet.';

  const [question] = summarizeScript(script, 'nl').summary.openQuestions;

  expect(question?.text).toBe('Slaap je aan boord of ga je naar huis?');
});
