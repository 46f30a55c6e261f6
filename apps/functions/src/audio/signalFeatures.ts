import { FULL_SCALE, type PcmAudio } from './PcmAudio';

const HIGH_PASS_CUTOFF_HZ = 300;
const MIN_PITCH_HZ = 60;
const MAX_PITCH_HZ = 400;

/** Attenuates mains hum and rumble, which lie below the telephone band. */
function applyHighPassFilter({ samples, sampleRate }: PcmAudio): Float32Array {
  const decay = Math.exp((-2 * Math.PI * HIGH_PASS_CUTOFF_HZ) / sampleRate);
  const output = new Float32Array(samples.length);
  let value = 0;
  for (let index = 1; index < samples.length; index += 1) {
    value = decay * (value + (samples[index] ?? 0) - (samples[index - 1] ?? 0));
    output[index] = value;
  }
  return output;
}

function getDotProduct(left: Float32Array, right: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < left.length; index += 1) {
    sum += (left[index] ?? 0) * (right[index] ?? 0);
  }
  return sum;
}

/** Returns the RMS level in dBFS, which is -Infinity for digital silence. */
export function getLevelDb(audio: PcmAudio): number {
  const signal = applyHighPassFilter(audio);
  return 10 * Math.log10(getDotProduct(signal, signal) / signal.length / FULL_SCALE ** 2);
}

/**
 * Returns the highest normalized autocorrelation at a human pitch: near 1 for a vowel and near 0
 * for noise. `audio` must span two periods of MIN_PITCH_HZ.
 */
export function getPeriodicity(audio: PcmAudio): number {
  const signal = applyHighPassFilter(audio);
  const maxLag = Math.ceil(audio.sampleRate / MIN_PITCH_HZ);
  const reference = signal.subarray(0, signal.length - maxLag);
  const referenceEnergy = getDotProduct(reference, reference);
  let periodicity = 0;
  for (let lag = Math.floor(audio.sampleRate / MAX_PITCH_HZ); lag <= maxLag; lag += 1) {
    const delayed = signal.subarray(lag, lag + reference.length);
    const meanEnergy = (referenceEnergy + getDotProduct(delayed, delayed)) / 2;
    if (meanEnergy === 0) continue;
    periodicity = Math.max(periodicity, getDotProduct(reference, delayed) / meanEnergy);
  }
  return periodicity;
}
