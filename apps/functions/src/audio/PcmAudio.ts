/** One channel of 16-bit linear audio. */
export interface PcmAudio {
  sampleRate: number;
  samples: Int16Array;
}

export function getDurationMs(audio: PcmAudio): number {
  return (audio.samples.length / audio.sampleRate) * 1000;
}
