import loadFvad, { type FvadModule } from '@echogarden/fvad-wasm';

import { getSampleCount } from './PcmAudio';
import { getLevelDb } from './signalFeatures';

export const FRAME_DURATION_MS = 20;

/** libfvad's modes range from 0, which misses the least speech, to 3. */
const FVAD_MODE = 1;
const MIN_SPEECH_LEVEL_DB = -58;
const MIN_SIGNAL_TO_NOISE_DB = 6;
/** Even fluent speech drops to the noise level within this many frames. */
const NOISE_WINDOW_FRAME_COUNT = 2000 / FRAME_DURATION_MS;

export interface VoiceDetector {
  /**
   * Takes every consecutive 20 ms frame of one channel, because it tracks the noise level. A caller
   * that already has the result of getLevelDb for `frame` passes it as `levelDb`.
   */
  isSpeech(frame: Int16Array, levelDb?: number): boolean;
  dispose(): void;
}

let fvadModule: Promise<FvadModule> | undefined;

/**
 * Combines WebRTC's detector with a noise gate, because that detector alone reports loud steady
 * noise as speech. `sampleRate` is 8000, 16000, 32000 or 48000.
 */
export async function createVoiceDetector(sampleRate: number): Promise<VoiceDetector> {
  fvadModule ??= loadFvad();
  const fvad = await fvadModule;
  const instance = fvad._fvad_new();
  fvad._fvad_set_mode(instance, FVAD_MODE);
  if (fvad._fvad_set_sample_rate(instance, sampleRate) !== 0) {
    fvad._fvad_free(instance);
    throw new RangeError(`sampleRate must be 8000, 16000, 32000 or 48000, received ${sampleRate}`);
  }
  const frameLength = getSampleCount(FRAME_DURATION_MS, sampleRate);
  const frameAddress = fvad._malloc(frameLength * Int16Array.BYTES_PER_ELEMENT);
  const recentLevelsDb: number[] = [];

  function isSpeech(
    frame: Int16Array,
    levelDb = getLevelDb({ sampleRate, samples: frame }),
  ): boolean {
    if (frame.length !== frameLength) {
      throw new RangeError(`frame.length must be ${frameLength}, received ${frame.length}`);
    }
    recentLevelsDb.push(levelDb);
    if (recentLevelsDb.length > NOISE_WINDOW_FRAME_COUNT) recentLevelsDb.shift();

    fvad.HEAP16.set(frame, frameAddress / Int16Array.BYTES_PER_ELEMENT);
    return (
      fvad._fvad_process(instance, frameAddress, frameLength) === 1 &&
      levelDb >= MIN_SPEECH_LEVEL_DB &&
      levelDb >= Math.min(...recentLevelsDb) + MIN_SIGNAL_TO_NOISE_DB
    );
  }

  function dispose(): void {
    fvad._free(frameAddress);
    fvad._fvad_free(instance);
  }

  return { isSpeech, dispose };
}
