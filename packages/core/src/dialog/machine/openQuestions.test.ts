import { expect, test } from 'vitest';

import {
  createAnsweredDialog,
  createConsentedDialog,
  getFacts,
  getSpokenTexts,
  playSteps,
} from '../../../../../tests/support/dialog';
import { getDialogAnswers } from './getDialogAnswers';

test('lists every intake and instruction question, answered or not', () => {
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

test('takes no fact from the reply to an instruction', () => {
  const dialog = createAnsweredDialog({ instructions: 'How many hours do you study?' });

  expect(getFacts(playSteps(dialog, '10 hours a week'))?.hoursPerWeek).toBe(32);
});

test('plays an interrupted message again', () => {
  const dialog = createAnsweredDialog({ instructions: 'Say parking is free' });

  expect(getSpokenTexts(playSteps(dialog, { playedCount: 0.3 }))).toEqual([
    'A message from Sanne: parking is free.',
  ]);
});

test('does not take the hours of a past job for the preferred hours', () => {
  const dialog = createConsentedDialog({ taskType: 'intake' });

  const state = playSteps(dialog, 'Packing', 'Three years at a bakery, 40 hours a week');

  expect(getFacts(state)?.hoursPerWeek).toBeNull();
});

test.each([
  ['Ask when I can call her', 'Call me tomorrow afternoon'],
  ['Can you come in on Tuesday?', 'No, can we do it on Wednesday?'],
  ['Ask if she has a car', 'Yes, I do. Is that needed?'],
  ['Ask if she has experience with AI tools', 'No, I have never used AI'],
])('after the instruction %j, takes %j as the answer', (instructions, text) => {
  const state = playSteps(createAnsweredDialog({ instructions }), text);

  expect(getDialogAnswers(state).answers[0]?.answer).toBe(text);
});

test('ends the call when the candidate has no time for an instruction question', () => {
  const dialog = createAnsweredDialog({ instructions: 'Ask if she has a car' });

  expect(playSteps(dialog, "I can't talk now, call back later").ending).toBe('callLater');
});
