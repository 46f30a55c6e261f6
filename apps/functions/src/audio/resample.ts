import { clampSample, concatenateSamples, type PcmAudio } from './PcmAudio';

/** Keeps the telephone band flat at 8 kHz. */
const DEFAULT_FILTER_RADIUS = 6;
/** The number of positions between two input samples for which a filter is precomputed. */
const PHASE_COUNT = 256;

export interface Resampler {
  /** Returns the output that is complete after `samples` was appended to the input. */
  pushSamples(samples: Int16Array): Int16Array;
  /** Ends the input and returns the remaining output. */
  flush(): Int16Array;
}

/** Returns a Hann-windowed sinc filter with unit gain, centered on index `radius - 1 + phase`. */
function createFilter(radius: number, cutoff: number, phase: number): Float64Array {
  const weights = Float64Array.from({ length: 2 * radius }, (_, index) => {
    const angle = Math.PI * (index - (radius - 1 + phase));
    const sinc = angle === 0 ? 1 : Math.sin(angle * cutoff) / (angle * cutoff);
    return sinc * (1 + Math.cos(angle / radius));
  });
  const gain = weights.reduce((total, weight) => total + weight, 0);
  return weights.map((weight) => weight / gain);
}

/** Takes four weights per iteration, which halves the cost of decoding a 48 kHz recording. */
function applyFilter(filter: Float64Array, samples: Float64Array, offset: number): number {
  let sum = 0;
  for (let index = 0; index < filter.length; index += 4) {
    sum +=
      (filter[index] ?? 0) * (samples[offset + index] ?? 0) +
      (filter[index + 1] ?? 0) * (samples[offset + index + 1] ?? 0) +
      (filter[index + 2] ?? 0) * (samples[offset + index + 2] ?? 0) +
      (filter[index + 3] ?? 0) * (samples[offset + index + 3] ?? 0);
  }
  return clampSample(sum);
}

/**
 * Returns a streaming resampler, whose output does not depend on how the input is split.
 * `filterRadius` is the half-width of its low-pass filter, in samples at the lower of the two rates.
 */
export function createResampler(
  inputRate: number,
  outputRate: number,
  filterRadius = DEFAULT_FILTER_RADIUS,
): Resampler {
  if (inputRate === outputRate) {
    return { pushSamples: (samples) => samples, flush: () => new Int16Array(0) };
  }
  const cutoff = Math.min(1, outputRate / inputRate);
  // An even radius makes the filter's length a multiple of four.
  const radius = 2 * Math.ceil(filterRadius / cutoff / 2);
  const filters = new Array<Float64Array | undefined>(PHASE_COUNT);
  let pendingInput = new Float64Array(radius - 1);
  // The next output's position in pendingInput, multiplied by outputRate to keep it an integer.
  let scaledPosition = 0;

  function pushSamples(samples: Int16Array): Int16Array {
    const input = new Float64Array(pendingInput.length + samples.length);
    input.set(pendingInput);
    input.set(samples, pendingInput.length);
    const scaledEnd = (input.length - 2 * radius + 1) * outputRate;
    const output = new Int16Array(Math.max(0, Math.ceil((scaledEnd - scaledPosition) / inputRate)));
    for (let index = 0; index < output.length; index += 1) {
      const position = (scaledPosition + index * inputRate) / outputRate;
      const offset = Math.floor(position);
      const phaseIndex = Math.floor((position - offset) * PHASE_COUNT);
      filters[phaseIndex] ??= createFilter(radius, cutoff, phaseIndex / PHASE_COUNT);
      output[index] = applyFilter(filters[phaseIndex], input, offset);
    }
    scaledPosition += output.length * inputRate;
    pendingInput = input.subarray(Math.floor(scaledPosition / outputRate));
    scaledPosition %= outputRate;
    return output;
  }

  return { pushSamples, flush: () => pushSamples(new Int16Array(radius)) };
}

export function resampleAudio(audio: PcmAudio, sampleRate: number): PcmAudio {
  const resampler = createResampler(audio.sampleRate, sampleRate);
  const samples = concatenateSamples([resampler.pushSamples(audio.samples), resampler.flush()]);
  return { sampleRate, samples };
}
