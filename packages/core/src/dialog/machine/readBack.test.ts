import { expect, test } from 'vitest';

import {
  createAnsweredDialog,
  createConsentedDialog,
  getFacts,
  getSpokenTexts,
  playSteps,
} from '../../../../../tests/support/dialog';

test('states each answer and asks for confirmation', () => {
  expect(getSpokenTexts(createAnsweredDialog())).toEqual([
    'Thank you. This is what you told me.',
    'Availability: From 1 March.',
    'Days: Monday to Thursday.',
    '32 hours a week.',
    'Travel time: up to 30 minutes.',
    'Is that correct?',
  ]);
});

test.each([
  'Yes.',
  "That's right, bye",
  'Yes, 32 hours is right',
  'Nothing to change',
  'Yes, see you Monday',
  'Yes, not bad for a robot',
  'Yes, you can call me tomorrow',
  'Yes. When will I hear back?',
])('is confirmed by %j', (text) => {
  expect(playSteps(createAnsweredDialog(), text).ending).toBe('completed');
});

test.each(['Ja, tot morgen.', 'Ja, dat was het voor vandaag.', 'Ja, ik werk nu 40 uur.'])(
  'keeps its answers after %j',
  (text) => {
    const state = createAnsweredDialog({ language: 'nl' });

    expect(getFacts(playSteps(state, text))).toEqual(getFacts(state));
  },
);

test.each([
  ['en', 'The hours should be 28', { hoursPerWeek: 28 }],
  ['en', 'No, 36 hours.', { hoursPerWeek: 36, travelTimeMin: 30 }],
  ['en', 'Yes, but make it 45 minutes', { hoursPerWeek: 32, travelTimeMin: 45 }],
  ['en', 'No, I can start on the first of April', { availableFrom: '2027-04-01' }],
  ['en', 'No, the first of April', { availableFrom: '2027-04-01' }],
  ['en', "You've got the wrong number, I said 36 hours", { hoursPerWeek: 36 }],
  ['en', 'No, Monday to Wednesday', { availability: 'From 1 March, Monday to Wednesday' }],
  ['nl', 'Dat is verkeerd, 24 uur', { hoursPerWeek: 24 }],
  ['nl', 'Nee, geen 32 maar 24 uur', { hoursPerWeek: 24, travelTimeMin: 30 }],
  ['nl', 'Nee, drie kwartier', { hoursPerWeek: 32, travelTimeMin: 45 }],
] as const)('is corrected in %s by %j', (language, text, expected) => {
  expect(getFacts(playSteps(createAnsweredDialog({ language }), text))).toMatchObject(expected);
});

test('does not guess what a bare number corrects', () => {
  expect(getSpokenTexts(playSteps(createAnsweredDialog(), 'No, forty'))).toEqual([
    'What should I change?',
  ]);
});

test('repeats only what was corrected', () => {
  expect(getSpokenTexts(playSteps(createAnsweredDialog(), 'No, 36 hours'))).toEqual([
    'Thank you, I have changed that.',
    '36 hours a week.',
    'Is that correct?',
  ]);
});

test('asks the question of the topic that a correction names', () => {
  const state = playSteps(createAnsweredDialog(), 'No.', 'The hours');

  expect(getSpokenTexts(state)).toEqual(['How many hours a week would you like to work?']);
});

test('discards the answer that a correction names', () => {
  expect(
    getFacts(playSteps(createAnsweredDialog(), 'The hours are wrong'))?.hoursPerWeek,
  ).toBeNull();
});

test('continues from the line that a "yes" interrupted', () => {
  const state = playSteps(createAnsweredDialog(), { text: 'Yes', playedCount: 3.5 });

  expect(getSpokenTexts(state)[0]).toBe('32 hours a week.');
});

test('leaves out an answer that would deny being an AI', () => {
  const replies = ['Just kidding, I am human', 'Cleaning', 'None', ...Array(10).fill(null)];

  const state = playSteps(createConsentedDialog({ taskType: 'intake' }), ...replies);

  expect(getSpokenTexts(state).slice(1, -1)).toEqual([
    'Experience: Cleaning.',
    'Licences and certificates: None.',
  ]);
});

test.each(['No, I can also do Fridays', 'Oh, and Saturday too', 'Yes, but not Thursday'])(
  'asks for all days again after %j',
  (text) => {
    expect(getSpokenTexts(playSteps(createAnsweredDialog(), text))).toEqual([
      'Which days of the week can you work?',
    ]);
  },
);

test('spells out an abbreviation', () => {
  expect(getSpokenTexts(createAnsweredDialog({ language: 'nl' }))).toContain(
    'Dagen: Maandag tot en met donderdag.',
  );
});
