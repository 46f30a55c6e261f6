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
    value = decay * (value + ((samples[index] ?? 0) - (samples[index - 1] ?? 0)));
    output[index] = value;
  }
  return output;
}

/** Returns the dot product of the first `length` values of `signal` and those `lag` later. */
function getAutocorrelation(signal: Float32Array, lag: number, length: number): number {
  let sum = 0;
  for (let index = 0; index < length; index += 1) {
    sum += (signal[index] ?? 0) * (signal[index + lag] ?? 0);
  }
  return sum;
}

/** Returns the RMS level in dBFS, which is -Infinity for digital silence. */
export function getLevelDb(audio: PcmAudio): number {
  const signal = applyHighPassFilter(audio);
  const energy = getAutocorrelation(signal, 0, signal.length);
  return 10 * Math.log10(energy / signal.length / FULL_SCALE ** 2);
}

/**
 * Returns the highest normalized autocorrelation at a human pitch: near 1 for a vowel and near 0
 * for noise. `audio` must span two periods of MIN_PITCH_HZ.
 */
export function getPeriodicity(audio: PcmAudio): number {
  const signal = applyHighPassFilter(audio);
  const minLag = Math.floor(audio.sampleRate / MAX_PITCH_HZ);
  const maxLag = Math.ceil(audio.sampleRate / MIN_PITCH_HZ);
  const length = signal.length - maxLag;
  const referenceEnergy = getAutocorrelation(signal, 0, length);
  if (referenceEnergy === 0) return 0;

  let delayedEnergy = referenceEnergy;
  let periodicity = 0;
  for (let lag = 1; lag <= maxLag; lag += 1) {
    // With each lag, one sample enters the delayed window and one leaves it.
    delayedEnergy += (signal[lag - 1 + length] ?? 0) ** 2 - (signal[lag - 1] ?? 0) ** 2;
    if (lag < minLag) continue;
    const meanEnergy = (referenceEnergy + delayedEnergy) / 2;
    periodicity = Math.max(periodicity, getAutocorrelation(signal, lag, length) / meanEnergy);
  }
  return periodicity;
}
