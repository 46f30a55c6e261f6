import { describe, expect, test } from 'vitest';

import { NULL_FACTS, summarizeScript } from '../../../../../tests/support/transcripts';

test.each([
  ['en', 'R: We need three packers. U: For how many hours? R: Forty.'],
  [
    'en',
    'R: My quote for painting your hallway is 900 euros. U: When could you start? R: I can start Monday.',
  ],
  [
    'nl',
    'R: De reparatie van uw auto kost 600 euro. U: Wanneer kunt u beginnen? R: Ik kan morgen beginnen.',
  ],
] as const)(
  'a supplier or an employer at an unknown number gives no facts (%s): %s',
  (language, script) => {
    const { summary } = summarizeScript(script, language, { contactKind: null });

    expect(summary).toMatchObject(NULL_FACTS);
  },
);

describe.each(['candidate', null] as const)('with contactKind %s', (contactKind) => {
  test.each([
    ['en', "U: What are your opening hours? R: We're open 60 hours a week, Monday to Saturday."],
    ['en', 'U: How long does delivery take? R: About 45 minutes by car.'],
    ['en', 'U: When can you deliver? R: From Monday.'],
    ['en', 'U: When is the part available? R: From Monday.'],
    ['en', 'U: How many hours does the battery last? R: Thirty. No, 36.'],
    ['nl', 'U: Hoeveel uur is de winkel open? R: 54 uur per week, van maandag tot zaterdag.'],
    ['nl', 'U: Wat is de bezorgtijd? R: Drie kwartier, het is twintig minuten rijden.'],
    ['nl', 'U: Hoeveel uur moet de verf drogen? R: Minstens 24.'],
  ] as const)('a call about something else gives no facts (%s): %s', (language, script) => {
    const { summary } = summarizeScript(script, language, { contactKind });

    expect(summary).toMatchObject(NULL_FACTS);
  });

  test.each([
    ['en', 'U: Can you do 32 hours? R: Yes, no problem.'],
    ['en', 'U: How many hours? R: 32.'],
    ['en', 'R: 32 hours, 40 minutes travel'],
    ['nl', 'U: Veertig uur dus? R: Nee, 32.'],
    ['nl', 'R: Ik wil 32 uur per week.'],
  ] as const)('an exchange that names no subject is about work (%s): %s', (language, script) => {
    const { summary } = summarizeScript(script, language, { contactKind });

    expect(summary.hoursPerWeek).toBe(32);
  });

  test('a screening between long stretches of small talk keeps its facts', () => {
    const smallTalk = `U: How was the wedding? R: Lovely, the cake was huge and the band played late.
      U: Did your dog come? R: No, my neighbour walked him. U: I need a restaurant for a birthday.
      R: Try the Italian one, their pizza is great. U: I have tickets for the concert too. R: Lucky you. `;
    const screening = `U: I have a vacancy in a warehouse. R: I'm interested in that job.
      U: What contract are you after? R: I want 32 hours a week. U: The client has day shifts. R: Good. `;

    const script = smallTalk.repeat(2) + screening + smallTalk.repeat(2);

    expect(summarizeScript(script, 'en', { contactKind }).summary.hoursPerWeek).toBe(32);
  });

  test('a screening that opens with an aside keeps its facts', () => {
    const script =
      'R: Sorry, there is a delivery at the door. U: How many hours do you want to work? R: 32.';

    expect(summarizeScript(script, 'en', { contactKind }).summary.hoursPerWeek).toBe(32);
  });
});

test('a call of the digital colleague about something else gives no facts', () => {
  const script = `A: May I ask about our new website? R: Sure. A: Did the confirmation e-mail arrive?
    R: Only after 20 hours, and the chat is not available on Saturdays.`;

  expect(summarizeScript(script).summary).toMatchObject(NULL_FACTS);
});

test.each([
  ['en', "R: It's Dan, I've got a new number. I can do 28 hours from next Monday. U: Thanks Dan."],
  ['nl', 'R: Met Daan, ik heb een nieuw nummer. Ik kan vanaf maandag 28 uur. U: Dank je.'],
] as const)("a saved candidate's offer of hours is about work (%s): %s", (language, script) => {
  expect(summarizeScript(script, language).summary.hoursPerWeek).toBe(28);
});

test('a phone menu that follows a screening question gives no facts', () => {
  const script = `A: How long are you willing to travel? R: We are twenty minutes from Utrecht by car.
    For directions, press one.`;

  expect(summarizeScript(script).summary).toMatchObject(NULL_FACTS);
});
