import { expect, test } from 'vitest';

import { addRawVariants, listActionItems } from '../../../../../tests/support/transcripts';

test.each([
  ...addRawVariants('en', [
    ['U: Could you do an interview on Tuesday at ten? R: Yes.', ['both 01-19 Interview at 10:00']],
  ]),
  ...addRawVariants('nl', [
    ['U: Kun je vrijdag om half elf op gesprek komen? R: Ja.', ['both 01-15 Gesprek om 10:30']],
  ]),
])('books an accepted appointment (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual(expected);
});

test.each([
  ...addRawVariants('en', [
    [
      "R: I can't make the interview tomorrow. U: How about Monday at two? R: That works.",
      ['both 01-18 Interview at 14:00'],
    ],
  ]),
  ...addRawVariants('nl', [
    [
      'U: Zullen we maandag om negen uur kennismaken? R: Maandag lukt niet, dinsdag wel. U: Prima.',
      ['both 01-19 Kennismaking om 09:00'],
    ],
  ]),
])('keeps only the new day of a moved appointment (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual(expected);
});

test.each([
  ...addRawVariants('en', [
    [
      "U: Let's meet next week. R: Sure. U: Thursday at three? R: Fine.",
      ['both 01-21 Meeting at 15:00'],
    ],
  ]),
  ...addRawVariants('nl', [
    [
      'U: Laten we volgende week afspreken. R: Prima. U: Donderdag om drie uur? R: Goed.',
      ['both 01-21 Afspraak om 15:00'],
    ],
  ]),
])('reads a weekday within the week under discussion (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual(expected);
});

test.each([
  ...addRawVariants('en', [
    ["U: Can you come in on Friday? R: No, I can't."],
    ['R: I have to cancel the interview on Friday. U: Pity.'],
  ]),
  ...addRawVariants('nl', [['U: Kun je vanmiddag langskomen? R: Nee, vanmiddag red ik niet.']]),
])('ignores a refused or cancelled appointment (%s): %s', (language, script) => {
  expect(listActionItems(script, language)).toEqual([]);
});

test.each([
  ...addRawVariants('en', [
    ['U: How did the interview go on Monday? R: Very well.'],
    ['R: I have an interview with another agency on Friday. U: Okay.'],
  ]),
  ...addRawVariants('nl', [['R: Ik heb vrijdag een afspraak bij de gemeente. U: Oké.']]),
])('ignores past and unrelated appointments (%s): %s', (language, script) => {
  expect(listActionItems(script, language)).toEqual([]);
});

test('a meeting that is stated with its time in the last words of a call stands', () => {
  const script = 'U: Dat was alles. R: Mooi, dan plannen we dinsdag om half drie een gesprek.';

  expect(listActionItems(script, 'nl')).toEqual(['both 01-19 Gesprek om 14:30']);
});

test('titles an unnamed appointment by its purpose', () => {
  expect(listActionItems('U: Can you come and register on Friday at ten? R: Yes.', 'en')).toEqual([
    'both 01-15 Registration appointment at 10:00',
  ]);
});

test('keeps an invitation and drops its private reason', () => {
  const script = 'U: Shall we meet on Friday at ten about the relapse? R: Yes.';

  expect(listActionItems(script, 'en')).toEqual(['both 01-15 Meeting at 10:00']);
});

test("does not title an appointment after the remote party's own", () => {
  const script = 'R: I have a bunion appointment on Monday. U: Come by on Friday at ten. R: Fine.';

  expect(listActionItems(script, 'en')).toEqual(['both 01-15 Meeting at 10:00']);
});

test.each(
  addRawVariants('en', [
    ['U: Could we have a video call on Monday at ten? R: Yes.', 'both 01-18 Video call at 10:00'],
  ]),
)('reads "could we have" with a meeting as a proposal (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual([expected]);
});

test.each([
  ...addRawVariants('en', [
    [
      'U: Can you come in on Monday at ten for the swimming test? R: Yes.',
      'both 01-18 Swimming test at 10:00',
    ],
  ]),
  ...addRawVariants('nl', [
    ['U: Kom maandag om tien uur langs voor de tiltest. R: Prima.', 'both 01-18 Tiltest om 10:00'],
  ]),
])('names a meeting after its activity (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual([expected]);
});

test.each(
  addRawVariants('en', [
    [
      'U: Can you come for an intake on Friday at ten? R: Could it be the afternoon? U: Friday at half past two, then. R: That works.',
      'both 01-15 Intake at 14:30',
    ],
  ]),
)('moves a meeting to a time that is said in words (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual([expected]);
});

test.each(
  addRawVariants('en', [
    [
      'U: Can you come for an intake on Friday at ten? R: Yes. Is it days only? U: Seven to half past three.',
      'both 01-15 Intake at 10:00',
    ],
  ]),
)('does not move a meeting to the hours of a shift (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual([expected]);
});

test.each(
  addRawVariants('en', [
    [
      'U: Shall we meet at the brewery on Monday at ten? R: Yes.',
      'both 01-18 Meeting (brewery) at 10:00',
    ],
  ]),
)('says where an unnamed meeting is (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual([expected]);
});
