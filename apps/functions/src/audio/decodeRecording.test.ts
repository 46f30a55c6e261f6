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

test.each([
  [8000, 8000],
  [11_025, 16_000],
  [48_000, 16_000],
])('decodes a %i Hz file at %i Hz', async (inputRate, sampleRate) => {
  const tone = createTone(100, 440, inputRate);

  const blocks = await decodeParts([encodeWav([tone, tone])]).toArray();

  expect(blocks).toMatchObject([[{ sampleRate }, { sampleRate }]]);
});

test('stops after 3 hours of a file that does not declare its size', async () => {
  const oneMinute = new Uint8Array(8000 * 60 * 2);
  const parts = [encodeWavHeader(1, 8000, 0), ...Array(181).fill(oneMinute)];

  await expect(decodeParts(parts).forEach(() => {})).rejects.toThrow(RecordingTooLongError);
});
