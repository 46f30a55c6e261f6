import { Readable } from 'node:stream';

import { BufferSource, Input, MP4 } from 'mediabunny';
import { expect, test } from 'vitest';

import { createConversationAudio, createNoise } from '../../../../../tests/support/audioSignals';
import { encodePlayback } from './encodePlayback';

const CONVERSATION = createConversationAudio([
  { speaker: 'user', startMs: 0, endMs: 1000 },
  { speaker: 'remote', startMs: 3000, endMs: 4000 },
]);

test('writes mono AAC with the duration of the recording', async () => {
  const { m4aBytes, durationMs } = await encodePlayback(Readable.from([CONVERSATION]));

  const input = new Input({ source: new BufferSource(m4aBytes), formats: [MP4] });
  expect(await input.getMimeType()).toBe('audio/mp4; codecs="mp4a.40.2"');
  expect(await input.computeDuration()).toBeCloseTo(4, 0);
  expect(durationMs).toBe(4000);
});

test('puts the index before the samples', async () => {
  const bytes = Buffer.from((await encodePlayback(Readable.from([CONVERSATION]))).m4aBytes);

  expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
});

test('has waveform peaks where either party speaks', async () => {
  const { waveformPeaks } = await encodePlayback(Readable.from([CONVERSATION]));

  const peaksBySecond = [0, 50, 100, 150].map((index) =>
    Math.max(...waveformPeaks.slice(index, index + 50)),
  );
  expect(peaksBySecond).toEqual([1, 0, 0, 1]);
});

test('keeps the waveform of line noise flat', async () => {
  const { waveformPeaks } = await encodePlayback(Readable.from([[createNoise(1000, 50)]]));

  expect(Math.max(...waveformPeaks)).toBeLessThan(0.05);
});
