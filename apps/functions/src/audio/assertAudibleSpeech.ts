import { getDurationMs, type PcmAudio } from './PcmAudio';
import { getLevelDb } from './signalFeatures';

const MIN_LEVEL_DB = -50;
/** Fast speech takes about 50 ms per character, so audio below this bound is truncated. */
const MIN_DURATION_MS_PER_CHARACTER = 25;

/** Throws when `audio` is too quiet or too short to hold `text`. */
export function assertAudibleSpeech(audio: PcmAudio, text: string): void {
  const durationMs = getDurationMs(audio);
  const levelDb = getLevelDb(audio);
  if (durationMs < text.length * MIN_DURATION_MS_PER_CHARACTER || levelDb < MIN_LEVEL_DB) {
    throw new Error(
      `Inaudible speech for ${text.length} characters: durationMs ${durationMs}, levelDb ${levelDb}`,
    );
  }
}
