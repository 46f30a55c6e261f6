import { Readable } from 'node:stream';

import { expect, test } from 'vitest';

import { createTone } from '../../../../tests/support/audioSignals';
import { decodeRecording } from './decodeRecording';
import { RecordingTooLongError } from './RecordingTooLongError';
import { encodeWav } from './wav';
import { encodeWavHeader } from './wavHeader';

function decodeParts(parts) {
  return Readable.from(decodeRecording(Readable.from(parts), { format: 'wav' }));
}

async function measureGainDb(frequencyHz, inputRate) {
  const tone = createTone(1000, frequencyHz, inputRate);
  const [[{ samples }]] = await decodeParts([encodeWav([tone])]).toArray();
  // The filter extends before the input for the first samples.
  return 20 * Math.log10(Math.max(...samples.slice(100)) / Math.max(...tone.samples));
}

test.each([
  [8000, 8000],
  [11_025, 16_000],
  [22_050, 16_000],
  [44_100, 16_000],
  [48_000, 16_000],
])('decodes a %i Hz file at %i Hz', async (inputRate, sampleRate) => {
  const tone = createTone(100, 440, inputRate);

  const blocks = await decodeParts([encodeWav([tone, tone])]).toArray();

  expect(blocks).toMatchObject([[{ sampleRate }, { sampleRate }]]);
});

test.each([22_050, 44_100, 48_000])(
  'keeps 5 kHz of a %i Hz file within 0.5 dB',
  async (inputRate) => {
    expect(await measureGainDb(5001, inputRate)).toBeCloseTo(0, 0);
  },
);

test.each([44_100, 48_000])(
  'keeps aliases of a %i Hz file out of the telephone band',
  async (inputRate) => {
    expect(await measureGainDb(12_600, inputRate)).toBeLessThan(-40);
  },
);

test('stops after 3 hours of a file that does not declare its size', async () => {
  const oneMinute = new Uint8Array(8000 * 60 * 2);
  const parts = [encodeWavHeader(1, 8000, 0), ...Array(185).fill(oneMinute)];

  await expect(decodeParts(parts).forEach(() => {})).rejects.toThrow(RecordingTooLongError);
});
