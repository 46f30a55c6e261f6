import { describe, expect, test } from 'vitest';

import {
  createConsentedDialog,
  createIdentifiedDialog,
  getSpokenTexts,
  playSteps,
} from '../../../../../tests/support/dialog';
import type { DialogState } from './DialogState';
import { getDialogAnswers } from './getDialogAnswers';

const HOURS_QUESTION = 'How many hours a week would you like to work?';
const TRAVEL_QUESTION = 'How long are you willing to travel, one way?';
const ANSWERS = {
  en: ['From the first of March.', 'Monday to Thursday.', 'Thirty-two.', 'Half an hour.'],
  nl: ['Vanaf 1 maart.', 'Maandag tot en met donderdag.', 'Tweeëndertig.', 'Een half uur.'],
};

function getFacts(state: DialogState) {
  return getDialogAnswers(state).confirmedFacts;
}

function createHoursQuestion() {
  return playSteps(createConsentedDialog(), ...ANSWERS.en.slice(0, 2));
}

function createReadBack(language: 'en' | 'nl' = 'en') {
  return playSteps(createConsentedDialog({ language }), ...ANSWERS[language]);
}

test.each(['en', 'nl'] as const)(
  'collects the facts of an availability check in %s',
  (language) => {
    expect(getFacts(createReadBack(language))).toMatchObject({
      availableFrom: '2027-03-01',
      hoursPerWeek: 32,
      travelTimeMin: 30,
    });
  },
);

test('joins the start and the days into one availability', () => {
  const state = playSteps(createConsentedDialog(), 'From 1 March', 'No weekends');

  expect(getFacts(state)?.availability).toBe('From 1 March, no weekends');
});

test('keeps a medical reason out of the availability', () => {
  const state = playSteps(
    createConsentedDialog(),
    'From 1 March, after my surgery',
    'Not on Tuesdays, I have chemo',
  );

  expect(getFacts(state)?.availability).not.toMatch(/surgery|chemo/);
});

test('points each fact to the turn of its reply', () => {
  expect(getFacts(createReadBack())?.evidence).toMatchObject({
    availability: { turnIndex: 0 },
    hoursPerWeek: { turnIndex: 2, startMs: 2000 },
    travelTimeMin: { turnIndex: 3 },
  });
});

test('skips the questions that an earlier reply answered', () => {
  const state = playSteps(
    createConsentedDialog(),
    'I can start on 1 March. I can work Monday to Friday, 32 hours a week.',
  );

  expect(getSpokenTexts(state)).toEqual([TRAVEL_QUESTION]);
});

test('skips the remaining questions for someone who has found work', () => {
  expect(playSteps(createConsentedDialog(), 'I have found another job').phase).toBe('readBack');
});

test('asks once more, for a number, after an answer without one', () => {
  expect(getSpokenTexts(playSteps(createHoursQuestion(), 'Full time'))).toEqual([
    'About how many hours a week, as a number?',
  ]);
});

test('moves on without a value after two silences', () => {
  const state = playSteps(createHoursQuestion(), null, null);

  expect(getSpokenTexts(state)).toEqual([TRAVEL_QUESTION]);
  expect(getFacts(state)?.hoursPerWeek).toBeNull();
});

test.each(['Um...', 'Hang on, let me think'])('waits without speaking after %j', (text) => {
  const state = playSteps(createHoursQuestion(), text);

  expect(state.utterances).toEqual([]);
  expect(getFacts(playSteps(state, '24'))?.hoursPerWeek).toBe(24);
});

test('takes the answer from a reply that also asks a question', () => {
  const state = playSteps(createHoursQuestion(), '32 hours. What does it pay?');

  expect(getSpokenTexts(state)).toEqual([
    expect.stringContaining('pass your question on'),
    TRAVEL_QUESTION,
  ]);
});

test('adds speech that interrupts a question to the previous answer', () => {
  const state = playSteps(createHoursQuestion(), '32', { text: 'No wait, 36', playedCount: 0.1 });

  expect(getFacts(state)).toMatchObject({ hoursPerWeek: 36, travelTimeMin: null });
});

test('does not take a candidate who mentions voicemail for a mailbox', () => {
  const state = playSteps(
    createHoursQuestion(),
    '32 hours, and just leave a message if I miss a call',
  );

  expect(getSpokenTexts(state)).toEqual([TRAVEL_QUESTION]);
});

test.each(['hungUp', 'timeLimit', 'speechFailed'] as const)(
  'keeps the last answer after %s',
  (termination) => {
    const state = playSteps(createHoursQuestion(), { text: '32 hours', termination });

    expect(state.ending).toBe(termination);
    expect(getFacts(state)?.hoursPerWeek).toBe(32);
  },
);

test('has no answers without consent', () => {
  const state = playSteps(
    createIdentifiedDialog({ taskType: 'intake' }),
    'No, though I want 32 hours',
  );

  expect(getDialogAnswers(state)).toEqual({ confirmedFacts: null, answers: [] });
});

describe('the read-back', () => {
  test('states each answer and asks for confirmation', () => {
    expect(getSpokenTexts(createReadBack())).toEqual([
      'Thank you. This is what you told me.',
      'Availability: From 1 March.',
      'Days: Monday to Thursday.',
      '32 hours a week.',
      'Travel time: up to 30 minutes.',
      'Is that correct?',
    ]);
  });

  test.each(['Yes.', "That's right, bye", 'Yes, 32 hours is right', 'Nothing to change'])(
    'is confirmed by %j',
    (text) => {
      expect(playSteps(createReadBack(), text).ending).toBe('completed');
    },
  );

  test.each([
    ['en', 'No, 36 hours.', { hoursPerWeek: 36, travelTimeMin: 30 }],
    ['en', 'Yes, but make it 45 minutes', { hoursPerWeek: 32, travelTimeMin: 45 }],
    ['en', 'No, I can start on the first of April', { availableFrom: '2027-04-01' }],
    ['en', 'No, the first of April', { availableFrom: '2027-04-01' }],
    ['nl', 'Nee, geen 32 maar 24 uur', { hoursPerWeek: 24, travelTimeMin: 30 }],
    ['nl', 'Nee, drie kwartier', { hoursPerWeek: 32, travelTimeMin: 45 }],
  ] as const)('is corrected in %s by %j', (language, text, expected) => {
    expect(getFacts(playSteps(createReadBack(language), text))).toMatchObject(expected);
  });

  test('does not guess what a bare number corrects', () => {
    expect(getSpokenTexts(playSteps(createReadBack(), 'No, forty'))).toEqual([
      'What should I change?',
    ]);
  });

  test('repeats only what was corrected', () => {
    expect(getSpokenTexts(playSteps(createReadBack(), 'No, 36 hours')).slice(1)).toEqual([
      '36 hours a week.',
      'Is that correct?',
    ]);
  });

  test('asks the question of the topic that a correction names', () => {
    const state = playSteps(createReadBack(), 'No.', 'The hours');

    expect(getSpokenTexts(state)).toEqual([HOURS_QUESTION]);
    expect(getFacts(state)?.hoursPerWeek).toBeNull();
  });

  test('continues from the line that a "yes" interrupted', () => {
    const state = playSteps(createReadBack(), { text: 'Yes', playedCount: 3.5 });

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
});

describe('intake and instruction questions', () => {
  test('are all listed, answered or not', () => {
    const dialog = createConsentedDialog({
      taskType: 'intake',
      instructions: 'Do you have safety shoes?',
    });

    const { answers } = getDialogAnswers(playSteps(dialog, 'Warehouse work', null, null, 'No'));

    expect(answers).toEqual([
      { question: 'What kind of work are you looking for?', answer: 'Warehouse work', startMs: 0 },
      { question: 'What work experience do you have?', answer: null, startMs: null },
      { question: 'Which licences or certificates do you have?', answer: 'No', startMs: 3000 },
      { question: 'How would you get to work?', answer: null, startMs: null },
      { question: 'Do you have safety shoes?', answer: null, startMs: null },
    ]);
  });

  test('do not change a fact', () => {
    const dialog = createConsentedDialog({ instructions: 'How many hours do you study?' });

    expect(getFacts(playSteps(dialog, ...ANSWERS.en, '10 hours a week'))?.hoursPerWeek).toBe(32);
  });

  test('play an interrupted message again', () => {
    const dialog = playSteps(
      createConsentedDialog({ instructions: 'Say parking is free' }),
      ...ANSWERS.en,
    );

    expect(getSpokenTexts(playSteps(dialog, { playedCount: 0.3 }))).toEqual([
      'A message from Sanne: parking is free.',
    ]);
  });
});
