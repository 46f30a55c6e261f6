import { expect, test } from 'vitest';

import {
  createAnsweredDialog,
  createIdentifiedDialog,
  getSpokenTexts,
  playSteps,
} from '../../../../../tests/support/dialog';

test('honours an opt-out that follows a refusal', () => {
  expect(playSteps(createIdentifiedDialog(), 'No.', 'And never call me again').ending).toBe(
    'optedOut',
  );
});

test('keeps an opt-out when a weaker refusal follows', () => {
  expect(playSteps(createIdentifiedDialog(), 'Stop calling me', 'I hate robots').ending).toBe(
    'optedOut',
  );
});

test('keeps a refusal of the recording that comes with an opt-out', () => {
  const state = playSteps(createIdentifiedDialog(), 'Stop recording and never call me again');

  expect(state).toMatchObject({ ending: 'optedOut', isRecordingRefused: true });
});

test('repeats a farewell that was interrupted', () => {
  const farewell = playSteps(createIdentifiedDialog(), 'Stop calling me');

  const state = playSteps(farewell, { text: 'I mean it', playedCount: 0.2 });

  expect(state.utterances).toEqual(farewell.utterances);
});

test('hangs up when the farewell is interrupted twice', () => {
  const interruption = { text: 'I mean it', playedCount: 0.2 };

  const state = playSteps(createIdentifiedDialog(), 'No.', interruption, interruption);

  expect(state.phase).toBe('ended');
});

test('passes on a question that interrupts the farewell', () => {
  const state = playSteps(createAnsweredDialog(), 'Yes', {
    text: 'What does it pay?',
    playedCount: 0.5,
  });

  expect(getSpokenTexts(state)).toEqual([
    expect.stringContaining('pass your question on'),
    'Goodbye.',
  ]);
});
