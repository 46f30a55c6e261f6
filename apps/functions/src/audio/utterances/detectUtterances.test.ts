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

async function synthesizeSpeech(text, language, gainDb = 0) {
  const audio = resampleAudio(await synthesizeVoice(text, language, 'remote'), 8000);
  return { ...audio, samples: audio.samples.map((sample) => sample * 10 ** (gainDb / 20)) };
}

function containsTime(ranges, timeMs) {
  return ranges.some(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs);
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
  ['short beeps', repeatEverySecond(createTone(200, 425))],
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
  const quietWord = await synthesizeSpeech(text, language, -20);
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

test.each([
  ['after a beep', createTone(1000, 425), [6900]],
  ['before a beep', createTone(1000, 425), [8400]],
  ['before a busy tone', createTone(500, 425), [9000, 10_000, 11_000, 12_000, 13_000]],
  [
    'between bursts of noise',
    createNoise(400, 3000),
    Array.from({ length: 15 }, (_, index) => 500 + index * 1000),
  ],
])('finds a short word %s', async (_, audio, startTimesMs) => {
  const word = { startMs: 8000, audio: await synthesizeSpeech('Ja.', 'nl') };
  const line = mixAudio([word, ...startTimesMs.map((startMs) => ({ startMs, audio }))], 16_000);

  expect(containsTime(await detectRanges(line), 8100)).toBe(true);
});

test.each([
  ['at -56 dBFS', -30, createNoise(9000, 8)],
  ['under hum that is 10 dB louder', -10, createSignal(9000, getHum)],
  ['4 dB above hiss', 0, createNoise(9000, 2000)],
  ['with a DC offset', -10, createSignal(9000, () => 5000)],
])('finds a whole sentence %s', async (_, gainDb, background) => {
  const text = 'I want to work thirty two hours a week and I can travel forty minutes.';
  const sentence = { startMs: 2000, audio: await synthesizeSpeech(text, 'en', gainDb) };

  const ranges = await detectRanges(mixAudio([{ startMs: 0, audio: background }, sentence], 9000));

  expect(ranges).toEqual([{ startMs: expect.closeTo(2000, -3), endMs: expect.closeTo(6600, -3) }]);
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
