import { setImmediate } from 'node:timers/promises';

import { expect, test, vi } from 'vitest';

import type { PcmAudio } from '../../audio/PcmAudio';
import { CallListener } from './CallListener';
import { SpeechSegmenter } from './SpeechSegmenter';

function createListener() {
  const recognizeSpeech = vi.fn<(audio: PcmAudio) => Promise<string>>(async () => 'Yes');
  const listener = new CallListener(
    new SpeechSegmenter({ isSpeech: (frame) => frame[0] === 1 }),
    recognizeSpeech,
  );
  async function pushAudio(kind: 'speech' | 'silence', durationMs: number) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 20) {
      listener.pushFrame({
        sampleRate: 8000,
        samples: new Int16Array(160).fill(kind === 'speech' ? 1 : 0),
      });
      await setImmediate();
    }
  }
  return { listener, recognizeSpeech, pushAudio };
}

test.each([
  [380, 0],
  [400, 1],
])('after %i ms of silence, has started %i recognitions', async (silenceMs, expectedCount) => {
  const { recognizeSpeech, pushAudio } = createListener();

  await pushAudio('speech', 300);
  await pushAudio('silence', silenceMs);

  expect(recognizeSpeech).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  [60, false],
  [120, true],
])('after %i ms of sound, barge-in is %s', async (durationMs, expected) => {
  const { listener, pushAudio } = createListener();

  await pushAudio('speech', durationMs);

  expect(listener.bargeInSignal.aborted).toBe(expected);
});

test('joins speech that resumes while its first part is being recognized', async () => {
  const { listener, recognizeSpeech, pushAudio } = createListener();
  let finishRecognition;
  recognizeSpeech
    .mockReturnValueOnce(new Promise((resolve) => (finishRecognition = resolve)))
    .mockResolvedValueOnce('but no recording');
  const reply = listener.awaitReply(6000);

  await pushAudio('silence', 1000);
  await pushAudio('speech', 300);
  await pushAudio('silence', 600);
  await pushAudio('speech', 300);
  finishRecognition('Yes');
  await pushAudio('silence', 400);

  expect(await reply).toEqual({ startMs: 1000, text: 'Yes but no recording' });
});

test('keeps waiting after a sound without words', async () => {
  const { listener, recognizeSpeech, pushAudio } = createListener();
  recognizeSpeech.mockResolvedValueOnce('');
  const reply = listener.awaitReply(6000);

  await pushAudio('speech', 200);
  await pushAudio('silence', 1000);
  await pushAudio('speech', 300);
  await pushAudio('silence', 400);

  expect(await reply).toEqual({ startMs: 1200, text: 'Yes' });
});

test('sends a monologue to the recognizer in parts of less than 30 s', async () => {
  const { recognizeSpeech, pushAudio } = createListener();

  await pushAudio('speech', 60_000);

  expect(recognizeSpeech.mock.calls.map(([{ samples }]) => samples.length / 8000)).toEqual([
    28, 28,
  ]);
});
