import { expect, test } from 'vitest';

import { addRawVariants, listActionItems } from '../../../../../tests/support/transcripts';

test.each([
  ...addRawVariants('en', [
    ["U: Could you write a review? R: No, I'd rather not."],
    ['U: Shall I send the address? R: No need.'],
  ]),
  ...addRawVariants('nl', [['U: Mag ik je oude werkgever bellen? R: Liever niet.']]),
])('ignores a refused request or offer (%s): %s', (language, script) => {
  expect(listActionItems(script, language)).toEqual([]);
});

test.each([
  ...addRawVariants('en', [["U: I'll send the link. Actually, no, you already have it."]]),
  ...addRawVariants('nl', [
    ['U: Dan stuur ik een creditnota. R: Er is niets gefactureerd. U: Vergeet die creditnota.'],
  ]),
])('ignores a retracted promise (%s): %s', (language, script) => {
  expect(listActionItems(script, language)).toEqual([]);
});

test.each([
  ...addRawVariants('en', [
    ["U: If anything comes up, I'll call you."],
    ['R: I sent my CV yesterday.'],
  ]),
  ...addRawVariants('nl', [
    ['U: Als er iets voorbijkomt, bel ik je.'],
    ['R: Ik heb gisteren mijn cv gestuurd.'],
  ]),
])('ignores hypotheticals and past events (%s): %s', (language, script) => {
  expect(listActionItems(script, language)).toEqual([]);
});

test.each([
  ...addRawVariants('en', [
    ['U: Let me know if you have any questions. R: Will do.'],
    ["U: I'll let you go."],
  ]),
  ...addRawVariants('nl', [
    ['U: Ik bel je over de vacature.'],
    ['U: Bel me gerust als er iets is. R: Doe ik.'],
  ]),
])('ignores pleasantries (%s): %s', (language, script) => {
  expect(listActionItems(script, language)).toEqual([]);
});

test.each([
  ...addRawVariants('en', [
    ['A: Can you tell me whether you have safety shoes? R: Yes, no problem.'],
  ]),
  ...addRawVariants('nl', [['A: Kunt u mij vertellen of u een auto heeft? R: Ja, geen probleem.']]),
])('ignores a question that is phrased as a request (%s): %s', (language, script) => {
  expect(listActionItems(script, language)).toEqual([]);
});
