import { getPeriodicity } from '../signalFeatures';
import { type Frame, joinFrames } from './Frame';

/** A shorter sound of constant level can be the vowel of a word such as "eight". */
const MIN_TONE_FRAME_COUNT = 15;
/** The two frequencies of a ringback tone beat, so its level is constant only after smoothing. */
const MIN_DUAL_TONE_FRAME_COUNT = 40;
const SMOOTHING_FRAME_COUNT = 4;
const MAX_TONE_LEVEL_SPREAD_DB = 1.5;
/** The share of frames ignored at either end of the level range, such as a tone's edges. */
const OUTLIER_SHARE = 0.15;
const MIN_PERIODICITY = 0.45;
const MIN_VOICED_FRAME_COUNT = 3;
/** Bounds the cost of the autocorrelation. */
const MAX_EXAMINED_FRAME_COUNT = 40;

function isConstantLevel(levelsDb: number[], minFrameCount: number): boolean {
  if (levelsDb.length < minFrameCount) return false;
  const outlierCount = Math.floor(levelsDb.length * OUTLIER_SHARE);
  const centralLevelsDb = levelsDb
    .toSorted((left, right) => left - right)
    .slice(outlierCount, levelsDb.length - outlierCount);
  return Math.max(...centralLevelsDb) - Math.min(...centralLevelsDb) < MAX_TONE_LEVEL_SPREAD_DB;
}

function smoothLevels(levelsDb: number[]): number[] {
  return levelsDb.map((_, index) => {
    const window = levelsDb.slice(index, index + SMOOTHING_FRAME_COUNT);
    const energy = window.reduce((sum, levelDb) => sum + 10 ** (levelDb / 10), 0);
    return 10 * Math.log10(energy / window.length);
  });
}

function isSteadyTone(frames: Frame[]): boolean {
  const levelsDb = frames.map((frame) => frame.levelDb);
  return (
    isConstantLevel(levelsDb, MIN_TONE_FRAME_COUNT) ||
    isConstantLevel(smoothLevels(levelsDb), MIN_DUAL_TONE_FRAME_COUNT)
  );
}

function hasPitch(frames: Frame[], sampleRate: number): boolean {
  const step = Math.ceil(frames.length / MAX_EXAMINED_FRAME_COUNT);
  let voicedFrameCount = 0;
  for (let index = 0; index + 1 < frames.length; index += step) {
    const framePair = joinFrames(frames.slice(index, index + 2), sampleRate);
    if (getPeriodicity(framePair) >= MIN_PERIODICITY) voicedFrameCount += 1;
    if (voicedFrameCount === MIN_VOICED_FRAME_COUNT) return true;
  }
  return false;
}

/** A voice varies in level, unlike a tone or hum, and has a pitch, unlike a burst of noise. */
export function containsVoice(frames: Frame[], sampleRate: number): boolean {
  const speechFrames = frames.filter((frame) => frame.isSpeech);
  return !isSteadyTone(speechFrames) && hasPitch(speechFrames, sampleRate);
}
