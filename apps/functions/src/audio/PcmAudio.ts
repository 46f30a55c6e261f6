/** One channel of 16-bit linear audio. */
export interface PcmAudio {
  sampleRate: number;
  samples: Int16Array;
}

/** The equally long channels of one part of a recording. */
export type AudioBlock = [PcmAudio, ...PcmAudio[]];

/** The magnitude of the smallest 16-bit sample. */
export const FULL_SCALE = 32_768;

export function getDurationMs(audio: PcmAudio): number {
  return (audio.samples.length / audio.sampleRate) * 1000;
}

export function getSampleCount(durationMs: number, sampleRate: number): number {
  return Math.round((durationMs * sampleRate) / 1000);
}

/** Rounds `value` and limits it to the 16-bit range, in which it would otherwise wrap around. */
export function clampSample(value: number): number {
  // Math.round is several times slower than Math.floor, and this runs for every sample.
  return Math.max(-FULL_SCALE, Math.min(FULL_SCALE - 1, Math.floor(value + 0.5)));
}

export function concatenateSamples(parts: Int16Array[]): Int16Array {
  const samples = new Int16Array(parts.reduce((total, part) => total + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    samples.set(part, offset);
    offset += part.length;
  }
  return samples;
}
