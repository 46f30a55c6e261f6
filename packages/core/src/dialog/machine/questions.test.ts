import { expect, test } from 'vitest';

import {
  createAnsweredDialog,
  createConsentedDialog,
  createIdentifiedDialog,
  FACT_REPLIES,
  getFacts,
  getSpokenTexts,
  playSteps,
} from '../../../../../tests/support/dialog';
import { getDialogAnswers } from './getDialogAnswers';

const TRAVEL_QUESTION = 'How long are you willing to travel, one way?';

function createHoursQuestion() {
  return playSteps(createConsentedDialog(), ...FACT_REPLIES.en.slice(0, 2));
}

test.each(['en', 'nl'] as const)(
  'collects the facts of an availability check in %s',
  (language) => {
    expect(getFacts(createAnsweredDialog({ language }))).toMatchObject({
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
  expect(getFacts(createAnsweredDialog())?.evidence).toMatchObject({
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

test.each(['Um...', 'Hang on, let me think', 'One moment please'])(
  'waits without speaking after %j',
  (text) => {
    expect(playSteps(createHoursQuestion(), text).utterances).toEqual([]);
  },
);

test('takes the answer that follows a pause', () => {
  expect(getFacts(playSteps(createHoursQuestion(), 'Um...', '24'))?.hoursPerWeek).toBe(24);
});

test.each(['Hello?', 'Are you still there?', "Okay, I'm back"])(
  'repeats the question after %j',
  (text) => {
    const dialog = createHoursQuestion();

    expect(playSteps(dialog, text).utterances).toEqual(dialog.utterances);
  },
);

test('does not let the reply to one question replace the answer to another', () => {
  expect(getFacts(playSteps(createHoursQuestion(), '40', '5 hours'))?.hoursPerWeek).toBe(40);
});

test('does not take a promise to call someone for a hand-over', () => {
  const state = playSteps(createConsentedDialog(), "My boss decides, I'll call him on Monday");

  expect(state.phase).toBe('item');
});

test('takes a "no" that interrupts the first question as a withdrawal of consent', () => {
  const state = playSteps(createConsentedDialog(), { text: 'Actually, no', playedCount: 0.2 });

  expect(state.ending).toBe('declinedAi');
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
