import type { PcmAudio } from '@callega/functions/src/audio/PcmAudio';
import { encodeWav } from '@callega/functions/src/audio/wav';

import { createTone } from '../../support/audioSignals';
import { waitUntil } from './waitUntil';

/** Each source sounds its own tone, so a test can measure who was audible, when and how long. */
export const TONE_HZ = {
  englishNotice: 400,
  dutchNotice: 700,
  member: 1100,
  remoteParty: 1700,
  ringback: 2300,
};
type ToneName = keyof typeof TONE_HZ;

export const NOTICE_DURATION_MS = 1500;

const FILE_SAMPLE_RATE = 16_000;
const MIN_AUDIBLE_AMPLITUDE = 1500;
const FRAME_DURATION_MS = 20;

export function createToneFile(frequencyHz: number, durationMs: number) {
  return encodeWav([createTone(durationMs, frequencyHz, FILE_SAMPLE_RATE)]);
}

/** Returns one bin of the discrete Fourier transform. */
function getAmplitude({ sampleRate, samples }: PcmAudio, frequencyHz: number) {
  let real = 0;
  let imaginary = 0;
  for (const [index, sample] of samples.entries()) {
    const angle = (2 * Math.PI * frequencyHz * index) / sampleRate;
    real += sample * Math.cos(angle);
    imaginary += sample * Math.sin(angle);
  }
  return (2 * Math.hypot(real, imaginary)) / samples.length;
}

/** Returns when a tone is first and last audible, and its total duration. */
export function measureTone({ sampleRate, samples }: PcmAudio, toneName: ToneName) {
  const frameLength = (sampleRate * FRAME_DURATION_MS) / 1000;
  const audibleFrames = Array.from({ length: samples.length / frameLength }, (_, frameIndex) => {
    const frame = samples.subarray(frameIndex * frameLength, (frameIndex + 1) * frameLength);
    return getAmplitude({ sampleRate, samples: frame }, TONE_HZ[toneName]) > MIN_AUDIBLE_AMPLITUDE;
  });
  return {
    startMs: audibleFrames.indexOf(true) * FRAME_DURATION_MS,
    endMs: audibleFrames.lastIndexOf(true) * FRAME_DURATION_MS,
    durationMs: audibleFrames.filter(Boolean).length * FRAME_DURATION_MS,
  };
}

/** Resolves with all audio that `listener` has received, after `durationMs` more of the tone. */
export async function waitForTone(
  listener: { readReceivedAudio(): Promise<PcmAudio> },
  toneName: ToneName,
  durationMs = 200,
) {
  const initialDurationMs = measureTone(await listener.readReceivedAudio(), toneName).durationMs;
  return waitUntil(`the ${toneName} tone is audible for ${durationMs} ms`, async () => {
    const audio = await listener.readReceivedAudio();
    return measureTone(audio, toneName).durationMs >= initialDurationMs + durationMs && audio;
  });
}
