import { expect, test } from 'vitest';

import { listActionItems } from '../../../../../tests/support/transcripts';

test.each([
  ['en', "U: I'll tell the yard today that", 'user 01-13 Tell the yard'],
  ['nl', 'U: ik bel vandaag de aannemer dat', 'user 01-13 Aannemer bellen'],
] as const)('drops a conjunction without a clause (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual([expected]);
});

test('drops a participle that repeats the verb', () => {
  const script = 'U: I need your diploma uploaded today. R: Okay.';

  expect(listActionItems(script, 'en')).toEqual(['remote 01-13 Send diploma']);
});

test('drops an infinitive that has lost its preposition', () => {
  const script = "U: I'll send you three vacancies to look at today.";

  expect(listActionItems(script, 'en')).toEqual(['user 01-13 Send three vacancies']);
});
