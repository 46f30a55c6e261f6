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
/** The shortest window in which every kind of tone is recognized. */
const WINDOW_FRAME_COUNT = MIN_DUAL_TONE_FRAME_COUNT;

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
  let voicedFrameCount = 0;
  for (let index = 0; index + 1 < frames.length; index += 1) {
    const framePair = joinFrames(frames.slice(index, index + 2), sampleRate);
    if (getPeriodicity(framePair) >= MIN_PERIODICITY) voicedFrameCount += 1;
    if (voicedFrameCount === MIN_VOICED_FRAME_COUNT) return true;
  }
  return false;
}

/** The last window overlaps the one before it, so that it is complete too. */
function splitIntoWindows(frames: Frame[]): Frame[][] {
  const windows: Frame[][] = [];
  for (let end = WINDOW_FRAME_COUNT; end < frames.length; end += WINDOW_FRAME_COUNT) {
    windows.push(frames.slice(end - WINDOW_FRAME_COUNT, end));
  }
  return [...windows, frames.slice(-WINDOW_FRAME_COUNT)];
}

/**
 * A voice varies in level, unlike a tone or hum, and has a pitch, unlike a burst of noise. Each
 * window is tested separately, so that a long tone or noise does not hide a word next to it.
 */
export function containsVoice(frames: Frame[], sampleRate: number): boolean {
  const windows = splitIntoWindows(frames.filter((frame) => frame.isSpeech));
  return windows.some((window) => !isSteadyTone(window) && hasPitch(window, sampleRate));
}
