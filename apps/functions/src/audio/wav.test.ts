import { Readable } from 'node:stream';

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { WaveFile } from 'wavefile';

import { createTone } from '../../../../tests/support/audioSignals';
import { InvalidAudioError } from './InvalidAudioError';
import { concatenateSamples } from './PcmAudio';
import { decodeWav, decodeWavStream, encodeWav } from './wav';

const CHANNELS = [createTone(10, 440), createTone(10, 1000)];
const WAV = Buffer.from(encodeWav(CHANNELS));
const FORMAT_END = 36;

function patchWav(offset, value) {
  const bytes = Buffer.from(WAV);
  bytes.set(value, offset);
  return bytes;
}

async function decodeInParts(bytes, partSize) {
  const parts = Array.from({ length: Math.ceil(bytes.length / partSize) }, (_, index) =>
    bytes.subarray(index * partSize, (index + 1) * partSize),
  );
  const blocks = await Readable.from(decodeWavStream(Readable.from(parts))).toArray();
  return [0, 1].map((index) => concatenateSamples(blocks.map((block) => block[index].samples)));
}

test.each([
  ['8-bit PCM', 512, (file) => file.toBitDepth('8')],
  ['16-bit PCM', 0, () => {}],
  ['24-bit PCM', 1, (file) => file.toBitDepth('24')],
  ['32-bit PCM', 1, (file) => file.toBitDepth('32')],
  [
    '20-bit PCM with an extensible header',
    1,
    (file) => {
      file.toBitDepth('24');
      file.fromScratch(2, 8000, '20', file.getSamples());
    },
  ],
  ['32-bit float', 1, (file) => file.toBitDepth('32f')],
  ['64-bit float', 1, (file) => file.toBitDepth('64')],
  ['A-law', 256, (file) => file.toALaw()],
  ['μ-law', 256, (file) => file.toMuLaw()],
])('decodes %s from another encoder to within %i', (_, tolerance, convertFile) => {
  const file = new WaveFile(WAV);
  convertFile(file);

  const channels = decodeWav(file.toBuffer());

  const errors = CHANNELS.flatMap(({ samples }, channelIndex) =>
    Array.from(samples, (sample, index) =>
      Math.abs(sample - channels[channelIndex].samples[index]),
    ),
  );
  expect(Math.max(...errors)).toBeLessThanOrEqual(tolerance);
});

test('skips chunks around the samples, however the stream is split', async () => {
  const oddSizedChunk = Buffer.from('LIST\x03\0\0\0abc\0', 'latin1');
  const bytes = Buffer.concat([
    WAV.subarray(0, FORMAT_END),
    oddSizedChunk,
    WAV.subarray(FORMAT_END),
    oddSizedChunk,
  ]);

  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: bytes.length }), async (partSize) => {
      expect(await decodeInParts(bytes, partSize)).toEqual(CHANNELS.map(({ samples }) => samples));
    }),
    { seed: 1, numRuns: 50 },
  );
});

test.each([[[0, 0, 0, 0]], [[0xff, 0xff, 0xff, 0xff]]])(
  'reads to the end of a file whose data size is the placeholder %j',
  async (size) => {
    expect(await decodeInParts(patchWav(40, size), 100)).toEqual(
      CHANNELS.map(({ samples }) => samples),
    );
  },
);

test('returns the complete frames of a truncated file', () => {
  const [first] = decodeWav(WAV.subarray(0, -3));

  expect(first.samples).toEqual(CHANNELS[0].samples.slice(0, -1));
});

test.each([
  ['RIFF WAVE header', Buffer.from('ID3 and the rest of an MP3 file')],
  ['No WAV data chunk was found in 0 bytes', Buffer.alloc(0)],
  ['Unsupported WAV formatTag 2', patchWav(20, [2])],
  ['channelCount must be 1 or 2, received 6', patchWav(22, [6])],
  ['blockAlign must be at most 4, received 8', patchWav(32, [8])],
  ['sampleRate must be from 8000 to 48000, received 96000', patchWav(24, [0x00, 0x77, 0x01])],
])('names the cause: %s', async (message, bytes) => {
  await expect(decodeInParts(bytes, 16)).rejects.toThrow(message);
});

test('throws only InvalidAudioError for a corrupt header', () => {
  fc.assert(
    fc.property(fc.nat(43), fc.uint8Array({ maxLength: 4 }), (offset, value) => {
      try {
        decodeWav(patchWav(offset, value));
        return true;
      } catch (error) {
        return error instanceof InvalidAudioError;
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
