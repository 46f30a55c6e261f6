import { expect, test } from 'vitest';

import { addRawVariants, summarizeScript } from '../../../../../tests/support/transcripts';
import { WORDING } from '../text/wording';

test.each([
  ...addRawVariants('en', [
    ["R: Are the boots okay for my bunions? U: I don't know."],
    ["R: Can I drive a forklift with bunions? U: I don't know."],
    ["R: Will the graffiti show up on the screening? U: I don't know."],
    ["R: I saw the doctor. Is there a stool? U: I don't know."],
  ]),
  ...addRawVariants('nl', [
    ['R: Mag ik heftruck rijden met likdoorns? U: Dat weet ik niet.'],
    ['R: Moet ik die graffiti melden? U: Dat weet ik niet.'],
  ]),
])('does not quote a private question without a sensitive term (%s): %s', (language, script) => {
  const { openQuestions } = summarizeScript(script, language).summary;

  expect(openQuestions).toMatchObject([{ text: WORDING[language].personalQuestion }]);
});

test('quotes a question about work next to a private remark', () => {
  const { summary } = summarizeScript("R: I saw the doctor. Is overtime paid? U: I don't know.");

  expect(summary.openQuestions).toMatchObject([{ text: 'Is overtime paid?' }]);
});
