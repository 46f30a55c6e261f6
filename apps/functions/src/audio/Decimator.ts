import { clampSample, concatenateSamples } from './PcmAudio';
import type { Resampler } from './resample';

export const DECIMATION_FACTOR = 3;
/** The largest distance from the center at which the filter has a weight. */
const RADIUS = 11;

function addPair(samples: Int16Array, centerIndex: number, distance: number): number {
  return (samples[centerIndex - distance] ?? 0) + (samples[centerIndex + distance] ?? 0);
}

/** A Hann-windowed sinc filter. It is symmetric, and its weight is 0 at every third distance. */
function applyFilter(samples: Int16Array, centerIndex: number): number {
  return clampSample(
    0.332814 * (samples[centerIndex] ?? 0) +
      0.270546 * addPair(samples, centerIndex, 1) +
      0.128399 * addPair(samples, centerIndex, 2) +
      -0.051607 * addPair(samples, centerIndex, 4) +
      -0.034647 * addPair(samples, centerIndex, 5) +
      0.014571 * addPair(samples, centerIndex, 7) +
      0.008601 * addPair(samples, centerIndex, 8) +
      -0.001844 * addPair(samples, centerIndex, 10) +
      -0.000426 * addPair(samples, centerIndex, 11),
  );
}

/**
 * Resamples to a third of the input rate, such as 48 kHz to 16 kHz. The output is that of
 * createResampler with a `filterRadius` of 4, for 9 multiplications per sample instead of 24.
 */
export class Decimator implements Resampler {
  private pendingInput: Int16Array = new Int16Array(RADIUS);

  pushSamples(samples: Int16Array): Int16Array {
    const input = concatenateSamples([this.pendingInput, samples]);
    const outputLength = Math.max(0, Math.ceil((input.length - 2 * RADIUS) / DECIMATION_FACTOR));
    const output = new Int16Array(outputLength);
    for (let index = 0; index < outputLength; index += 1) {
      output[index] = applyFilter(input, RADIUS + index * DECIMATION_FACTOR);
    }
    this.pendingInput = input.subarray(outputLength * DECIMATION_FACTOR);
    return output;
  }

  flush(): Int16Array {
    return this.pushSamples(new Int16Array(RADIUS));
  }
}
