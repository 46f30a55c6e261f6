import { expect, test } from 'vitest';

import { addRawVariants, summarizeScript } from '../../../../../tests/support/transcripts';

test.each([
  ...addRawVariants('en', [
    ["U: I'll call the client about your surgery tomorrow.", 'surgery'],
    ["R: I'll send the letter from my midwife tonight.", 'midwife'],
    ["R: I can't work on Fridays because I go to the mosque.", 'mosque'],
    ['U: When could you start? R: After my chemotherapy.', 'chemo'],
    ["U: I'll add number 999993653 to your file today.", '999993653'],
    ["R: I'll send the form with 9999-93653 tomorrow.", '9999'],
    ['R: Can I get time off for Hanukkah? U: I will have to ask.', 'hanukkah'],
    ["U: I'll call the client about your biopsy tomorrow.", 'biopsy'],
  ]),
  ...addRawVariants('nl', [
    ['U: Ik geef vandaag aan de planner door dat je zwanger bent.', 'zwanger'],
    ['R: Mag ik dan op de lijst van D66 staan? U: Dat weet ik niet.', 'd66'],
    ['R: Ik mail morgen het nummer van mijn referent bij het COC.', 'coc'],
    ['R: Ik mail morgen mijn BSN.', 'bsn'],
    ['R: Ik mail morgen mijn B.S.N. naar je.', 'b.s.n'],
    ['R: Ik stuur morgen mijn nummer 9999.93.653 door.', '9999'],
    ['R: Op zondag werk ik niet, want dan gaan we naar de kerk.', 'kerk'],
  ]),
])('leaves a sensitive term out (%s): %s', (language, script, term) => {
  expect(JSON.stringify(summarizeScript(script, language)).toLowerCase()).not.toContain(term);
});

test('keeps the date and drops the reason', () => {
  const { summary } = summarizeScript(
    'U: When could you start? R: I have an operation on 20 January, so from 15 February.',
  );

  expect(summary.availability).toBe('From 15 February');
});

test('keeps a task whose object is sensitive', () => {
  const { actionItems } = summarizeScript("R: I'll send my BSN tomorrow.");

  expect(actionItems).toMatchObject([
    { text: 'Send the requested information', dueDate: '2027-01-14' },
  ]);
});

test('does not take a range of years for a citizen service number', () => {
  const { actionItems } = summarizeScript("R: I'll send the roster 2026-2027 tomorrow.");

  expect(actionItems[0]?.text).toContain('2027');
});
