import { Readable } from 'node:stream';

import { synthesizeVoice } from '@callega/dev/fakes/functions/synthesizeVoice';
import { expect, test } from 'vitest';

import {
  createNoise,
  createSignal,
  createTone,
  createVoice,
  getSine,
  mixAudio,
} from '../../../../../tests/support/audioSignals';
import { decodeAlaw, encodeAlaw } from '../g711';
import { getDurationMs } from '../PcmAudio';
import { resampleAudio } from '../resample';
import { detectUtterances } from './detectUtterances';

async function detectRanges(audio) {
  const silence = { ...audio, samples: new Int16Array(audio.samples.length) };
  const utterances = await Readable.from(
    detectUtterances(Readable.from([[audio, silence]])),
  ).toArray();
  return utterances.map((utterance) => ({
    startMs: utterance.startMs,
    endMs: utterance.startMs + Math.round(getDurationMs(utterance.audio)),
  }));
}

function repeatEverySecond(audio) {
  return mixAudio(
    [1000, 2000, 3000, 4000].map((startMs) => ({ startMs, audio })),
    6000,
  );
}

function getHum(timeSec) {
  return 2000 * getSine(50, timeSec) + 800 * getSine(150, timeSec) + 400 * getSine(250, timeSec);
}

function createRingback(lowHz, highHz) {
  const audio = createSignal(
    2000,
    (timeSec) => 4000 * (getSine(lowHz, timeSec) + getSine(highHz, timeSec)),
  );
  return mixAudio([{ startMs: 1000, audio }], 5000);
}

test.each([
  ['digital silence', mixAudio([], 10_000)],
  ['loud hiss', createNoise(10_000, 8000)],
  [
    'hum that starts suddenly',
    mixAudio([{ startMs: 3000, audio: createSignal(7000, getHum) }], 10_000),
  ],
  ['bursts of noise', repeatEverySecond(createNoise(400, 8000))],
  ['clicks', repeatEverySecond(createNoise(5, 30_000))],
  ['a busy tone', repeatEverySecond(createTone(500, 425))],
  ['North American ringback', createRingback(440, 480)],
  ['British ringback', createRingback(400, 450)],
  ['Australian ringback', createRingback(400, 425)],
])('finds no utterance in %s', async (_, audio) => {
  expect(await detectRanges(audio)).toEqual([]);
});

test.each([
  ['Ja.', 'nl'],
  ['Acht.', 'nl'],
  ['No.', 'en'],
  ['Six.', 'en'],
  ['Eight.', 'en'],
] as const)('finds a quiet "%s" on a noisy telephone line', async (text, language) => {
  const word = resampleAudio(await synthesizeVoice(text, language, 'remote'), 8000);
  const quietWord = { ...word, samples: word.samples.map((sample) => sample / 10) };
  const line = mixAudio(
    [
      { startMs: 0, audio: createNoise(6000, 100) },
      { startMs: 3000, audio: quietWord },
    ],
    6000,
  );

  const ranges = await detectRanges({ ...line, samples: decodeAlaw(encodeAlaw(line.samples)) });

  expect(ranges).toEqual([{ startMs: expect.closeTo(3000, -3), endMs: expect.closeTo(3600, -3) }]);
});

test('keeps a short pause inside one utterance', async () => {
  const ranges = await detectRanges(repeatEverySecond(createVoice(500)));

  expect(ranges).toHaveLength(1);
});

test('splits long speech without losing or repeating audio', async () => {
  const ranges = await detectRanges(createVoice(45_000));

  expect(ranges).toHaveLength(3);
  expect([...ranges.map(({ startMs }) => startMs), 45_000]).toEqual([
    0,
    ...ranges.map(({ endMs }) => endMs),
  ]);
});
