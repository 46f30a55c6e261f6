import { expect, test } from 'vitest';

import { addRawVariants, listActionItems } from '../../../../../tests/support/transcripts';

test.each([
  ...addRawVariants('en', [
    ['R: Can you supply office people? U: We do both.'],
    ['U: Will you win it? R: We might.'],
  ]),
  ...addRawVariants('nl', [['U: Dat moet je hem zelf vragen. R: Ja.']]),
])('ignores an undated request that has no result (%s): %s', (language, script) => {
  expect(listActionItems(script, language)).toEqual([]);
});

test.each([
  ...addRawVariants('en', [['U: Could you send your CV? R: Yes.', 'remote Send CV']]),
  ...addRawVariants('nl', [['U: Wil je je cv sturen? R: Ja.', 'remote Cv sturen']]),
])('keeps an undated request for a document (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual([expected]);
});

test.each([
  ...addRawVariants('en', [['R: I want to ask about more work. U: Sure.']]),
  ...addRawVariants('nl', [['R: Ik wil graag mijn diploma halen. U: Zeker.']]),
])('ignores a wish (%s): %s', (language, script) => {
  expect(listActionItems(script, language)).toEqual([]);
});

test.each([
  ...addRawVariants('en', [
    ['U: When can you start? R: I must return the truck on Monday. U: Fine.'],
  ]),
  ...addRawVariants('nl', [['U: Wanneer kun je beginnen? R: Vrijdag lever ik de sleutel in.']]),
])('ignores the work of leaving the current job (%s): %s', (language, script) => {
  expect(listActionItems(script, language)).toEqual([]);
});

test('does not take a first working day for an appointment', () => {
  expect(listActionItems('R: I can come on Monday. U: Great.', 'en')).toEqual([]);
});

test('keeps a visit that has no time yet', () => {
  expect(listActionItems('U: Can you come by on Monday? R: Yes.', 'en')).toEqual([
    'both 01-18 Meeting',
  ]);
});

test.each(
  addRawVariants('en', [
    ["R: Do you need my passport? U: Yes. R: I'll text it.", 'remote Text passport'],
  ]),
)(
  'keeps an undated promise to send a document that was just named (%s): %s',
  (language, script, expected) => {
    expect(listActionItems(script, language)).toEqual([expected]);
  },
);
