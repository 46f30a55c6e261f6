import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createTone } from '../../../../tests/support/audioSignals';
import { concatenateSamples } from './PcmAudio';
import { createResampler, resampleAudio } from './resample';

/** Ignores both ends, where the filter extends beyond the input. */
function getPeak(samples) {
  return Math.max(...samples.slice(100, -100).map(Math.abs));
}

test.each([
  [8000, 16_000],
  [22_050, 8000],
  [44_100, 16_000],
  [48_000, 16_000],
])('keeps the pitch, level and timing of a tone from %i Hz to %i Hz', (inputRate, outputRate) => {
  const expectedSamples = createTone(100, 1000, outputRate).samples;

  const { samples } = resampleAudio(createTone(100, 1000, inputRate), outputRate);

  expect(samples).toHaveLength(expectedSamples.length);
  expect(getPeak(samples.map((sample, index) => sample - expectedSamples[index]))).toBeLessThan(40);
});

test('attenuates a tone that the output rate cannot represent by 40 dB', () => {
  const { samples } = resampleAudio(createTone(100, 6000, 48_000), 8000);

  expect(getPeak(samples)).toBeLessThan(80);
});

test('gives the same output however the input is split', () => {
  const sampleRate = fc.integer({ min: 8000, max: 48_000 });

  fc.assert(
    fc.property(sampleRate, sampleRate, fc.nat(200), (inputRate, outputRate, splitIndex) => {
      const audio = createTone(20, 700, inputRate);
      const resampler = createResampler(inputRate, outputRate);

      const samples = concatenateSamples([
        resampler.pushSamples(audio.samples.subarray(0, splitIndex)),
        resampler.pushSamples(audio.samples.subarray(splitIndex)),
        resampler.flush(),
      ]);

      expect(samples).toEqual(resampleAudio(audio, outputRate).samples);
    }),
    { seed: 1, numRuns: 30 },
  );
});
