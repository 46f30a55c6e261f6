import { expect, test } from 'vitest';

import { summarizeScript } from '../../../../../tests/support/transcripts';

test('writes the facts first, then the next steps and the job', () => {
  const { summary } = summarizeScript(`
    U: I'm calling about the order picker job. When could you start?
    R: From 1 February. I'd like 32 hours. I'll send my CV tomorrow.
    U: Can you come for an interview on Monday at ten?
    R: Yes.`);

  expect(summary.text).toBe(
    'Mila is available from 1 February and wants to work 32 hours a week. ' +
      'The interview is on 18 January at 10:00. Mila will send the CV by 14 January. ' +
      'The call was about the order picker job.',
  );
});

test('writes a Dutch call in Dutch', () => {
  const script =
    'U: Wanneer kun je beginnen? R: Per direct. Ik wil 24 uur. Ik stuur morgen mijn cv.';

  expect(summarizeScript(script, 'nl').summary.text).toBe(
    'Mila is per direct beschikbaar en wil 24 uur per week werken. ' +
      'Mila zal uiterlijk 14 januari het cv sturen.',
  );
});

test("states a client's request", () => {
  const script = 'R: I need six forklift drivers from the first of March.';

  const { summary } = summarizeScript(script, 'en', { contactKind: 'client', contactName: null });

  expect(summary.text).toContain('The client is looking for six forklift drivers from 1 March.');
});

test('says that the candidate declined the digital colleague', () => {
  const { summary } = summarizeScript(
    "A: May I ask a few questions? R: I don't want to talk to a robot.",
  );

  expect(summary.text).toContain('Mila preferred not to talk to the digital colleague.');
});

test('says so when nothing was agreed', () => {
  const { summary } = summarizeScript('R: Thank you for the flowers! U: Enjoy them.');

  expect(summary.text).toBe(
    'No new details came up in the call with Mila. No follow-up was agreed.',
  );
});

test('writes each agreement as a sentence with who and when', () => {
  const { summary } = summarizeScript(
    "R: I'll send my CV tomorrow. U: And I'll reset your password today.",
  );

  expect(summary.agreements).toEqual([
    'Mila will send the CV by 14 January.',
    "The recruiter will reset Mila's password on 13 January.",
  ]);
});

test('the text without facts keeps the next steps', () => {
  const { summary } = summarizeScript("R: I'd like 32 hours. I'll send my CV tomorrow. U: Great.");

  expect(summary.textWithoutFacts).toBe(
    'Mila will send the CV by 14 January. Nothing else was agreed.',
  );
});

test('the text without facts names the subject of a call that had only facts', () => {
  const { summary } = summarizeScript("R: I'd like 32 hours.");

  expect(summary.textWithoutFacts).toBe(
    'The call was about the work that Mila is looking for. No follow-up was agreed.',
  );
});

test('lists the next steps in the order of the call', () => {
  const { summary } = summarizeScript("U: I'll send the form today. R: I'll sign it tomorrow.");

  expect(summary.text).toBe(
    'The recruiter will send the form on 13 January. Mila will sign the form by 14 January.',
  );
});

test('says that a private question is open without quoting it', () => {
  const { summary } = summarizeScript("R: Can I work with diabetes? U: I don't know.");

  expect(summary.text).toContain('A question about a personal matter is still open.');
});

test.each([
  ['en', 'R: Is my payslip right? U: Yes, it is.', 'The call was about the pay.'],
  ['en', 'U: How was your first day? R: Lovely.', 'The call was about how the work is going.'],
  ['nl', 'R: Hoeveel vakantiedagen heb ik nog? U: Twaalf.', 'Het gesprek ging over het verlof.'],
] as const)(
  'names the subject of a call without results (%s): %s',
  (language, script, expected) => {
    expect(summarizeScript(script, language).summary.text).toContain(expected);
  },
);

test('does not take the hours of a hobby for the subject', () => {
  const { summary } = summarizeScript('U: How many hours a week did you train? R: A lot.');

  expect(summary.text).not.toContain('The call was about');
});

test('says that the caller wanted another business', () => {
  const { summary } = summarizeScript("R: Is this the garage? U: No, we're a staffing agency.");

  expect(summary.text).toContain('The caller had the wrong number.');
});

test('writes a shared due date once', () => {
  const { summary } = summarizeScript(
    "U: I'll ring the planner today. And I'll order the boots today.",
  );

  expect(summary.text).toContain('will ring the planner and order the boots on 13 January.');
});

test('puts a Dutch pronoun before the date', () => {
  const { summary } = summarizeScript('U: Ik vraag het morgen aan de planner.', 'nl');

  expect(summary.text).toContain(
    'De recruiter zal dit uiterlijk 14 januari vragen aan de planner.',
  );
});
