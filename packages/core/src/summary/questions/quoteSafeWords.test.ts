import { expect, test } from 'vitest';

import { addRawVariants, summarizeScript } from '../../../../../tests/support/transcripts';

function listQuestions(...parameters: Parameters<typeof summarizeScript>): string[] {
  return summarizeScript(...parameters).summary.openQuestions.map(({ text }) => text);
}

test.each([
  ...addRawVariants('en', [
    [
      "R: Do the early shifts clash with Fajr? U: I don't know.",
      'Do the early shifts clash with […]?',
    ],
  ]),
  ...addRawVariants('nl', [
    ['R: Is daar een plek voor de salat? U: Dat weet ik niet.', 'Is daar een plek voor de […]?'],
  ]),
])('masks a word that is not in the lexicon (%s): %s', (language, script, expected) => {
  expect(listQuestions(script, language)).toEqual([expected]);
});

test.each([
  ...addRawVariants('en', [
    ["R: Is the depot in Wellingborough? U: I don't know.", /in wellingborough\?$/i],
  ]),
  ...addRawVariants('nl', [
    ['R: Is het project in Zwartsluis? U: Dat weet ik niet.', /in zwartsluis\?$/i],
  ]),
])('keeps the unknown town of a workplace (%s): %s', (language, script, expected) => {
  expect(listQuestions(script, language)).toEqual([expect.stringMatching(expected)]);
});

test('masks consecutive unsafe words once', () => {
  const script = "R: Is the site closed on Shemini Atzeret? U: I don't know.";

  expect(listQuestions(script)).toEqual(['Is the site closed on […]?']);
});

test('masks a circumstance that has no word of work', () => {
  const script = "R: Is the warehouse okay for somebody who can't read? U: I don't know.";

  expect(listQuestions(script)).toEqual(['Is the warehouse okay for somebody who […]?']);
});

test('keeps a circumstance that has a word of work', () => {
  const script = "R: Is the warehouse okay for somebody who has no car? U: I don't know.";

  expect(listQuestions(script)).toEqual(['Is the warehouse okay for somebody who has no car?']);
});
