import { clampSample, getSampleCount, type PcmAudio } from '@callega/functions/src/audio/PcmAudio';

const DEFAULT_SAMPLE_RATE = 8000;

export function createSignal(
  durationMs: number,
  getValue: (timeSec: number) => number,
  sampleRate = DEFAULT_SAMPLE_RATE,
): PcmAudio {
  const samples = new Int16Array(getSampleCount(durationMs, sampleRate));
  for (let index = 0; index < samples.length; index += 1) {
    samples[index] = clampSample(getValue(index / sampleRate));
  }
  return { sampleRate, samples };
}

export function getSine(frequencyHz: number, timeSec: number) {
  return Math.sin(2 * Math.PI * frequencyHz * timeSec);
}

export function createTone(durationMs: number, frequencyHz: number, sampleRate?: number) {
  return createSignal(durationMs, (timeSec) => 8000 * getSine(frequencyHz, timeSec), sampleRate);
}

/** Returns seeded white noise. */
export function createNoise(durationMs: number, amplitude = 2000) {
  let state = 1;
  return createSignal(durationMs, () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) | 0;
    return (amplitude * state) / 2 ** 31;
  });
}

/** Returns a vowel-like sound with four syllables a second, far faster than a synthesizer does. */
export function createVoice(durationMs: number) {
  return createSignal(durationMs, (timeSec) => {
    const harmonics = getSine(375, timeSec) + getSine(500, timeSec) + getSine(1125, timeSec);
    return 3000 * harmonics * Math.abs(getSine(2, timeSec));
  });
}

/** Returns one channel that holds the sum of `clips`, at the sample rate of the first. */
export function mixAudio(clips: { startMs: number; audio: PcmAudio }[], durationMs: number) {
  const sampleRate = clips[0]?.audio.sampleRate ?? DEFAULT_SAMPLE_RATE;
  const samples = new Int16Array(getSampleCount(durationMs, sampleRate));
  for (const { startMs, audio } of clips) {
    const target = samples.subarray(getSampleCount(startMs, sampleRate));
    target.set(audio.samples.map((sample, index) => clampSample(sample + (target[index] ?? 0))));
  }
  return { sampleRate, samples };
}

/** Returns the channels of the user and the remote party, with a voice during each of `turns`. */
export function createConversationAudio(
  turns: { speaker: string; startMs: number; endMs: number }[],
): [PcmAudio, PcmAudio] {
  const durationMs = Math.max(...turns.map(({ endMs }) => endMs));
  function createChannel(speaker: string) {
    const clips = turns
      .filter((turn) => turn.speaker === speaker)
      .map(({ startMs, endMs }) => ({ startMs, audio: createVoice(endMs - startMs) }));
    return mixAudio(clips, durationMs);
  }
  return [createChannel('user'), createChannel('remote')];
}
