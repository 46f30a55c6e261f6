import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createNoise } from '../../../../tests/support/audioSignals';
import { Decimator } from './Decimator';
import { concatenateSamples } from './PcmAudio';
import { createResampler } from './resample';

const INPUT = createNoise(50, 32_000).samples;

function resampleInTwoParts(resampler, splitIndex) {
  return concatenateSamples([
    resampler.pushSamples(INPUT.subarray(0, splitIndex)),
    resampler.pushSamples(INPUT.subarray(splitIndex)),
    resampler.flush(),
  ]);
}

test('differs from the general resampler only by rounding', () => {
  const expectedSamples = resampleInTwoParts(createResampler(48_000, 16_000, 4), 0);

  const samples = resampleInTwoParts(new Decimator(), 0);

  const errors = samples.map((sample, index) => Math.abs(sample - expectedSamples[index]));
  expect(samples).toHaveLength(expectedSamples.length);
  expect(Math.max(...errors)).toBeLessThanOrEqual(1);
});

test('gives the same output however the input is split', () => {
  const expectedSamples = resampleInTwoParts(new Decimator(), 0);

  fc.assert(
    fc.property(fc.nat(INPUT.length), (splitIndex) => {
      expect(resampleInTwoParts(new Decimator(), splitIndex)).toEqual(expectedSamples);
    }),
    { seed: 1 },
  );
});
