import type { TranscriptionSegment } from '../../../services/Transcriber';
import type { ChunkRange } from './chunks';

/** Recognizer times are inexact, and an utterance's first and last 200 ms are padding. */
const OVERLAP_TOLERANCE_MS = 300;

function getOverlapMs(segment: TranscriptionSegment, range: ChunkRange): number {
  const rangeEndMs = range.offsetMs + range.endMs - range.startMs;
  return Math.min(segment.endMs, rangeEndMs) - Math.max(segment.startMs, range.offsetMs);
}

/** Returns the ranges that may hold the words of `segment`; at least the nearest one. */
function findSourceRanges(segment: TranscriptionSegment, ranges: ChunkRange[]): ChunkRange[] {
  const largestOverlapMs = Math.max(...ranges.map((range) => getOverlapMs(segment, range)));
  const thresholdMs = Math.min(largestOverlapMs, OVERLAP_TOLERANCE_MS);
  return ranges.filter((range) => getOverlapMs(segment, range) >= thresholdMs);
}

function convertToRecordingTime(chunkTimeMs: number, range: ChunkRange): number {
  return Math.min(range.endMs, range.startMs + Math.max(0, chunkTimeMs - range.offsetMs));
}

/**
 * Returns the segments of each range, in recording time. The entry is empty for a range that
 * shares a segment with another, because it is unknown which words belong to which.
 */
export function alignSegments(
  segments: TranscriptionSegment[],
  ranges: ChunkRange[],
): TranscriptionSegment[][] {
  const matches = segments.map((segment) => ({
    segment,
    sourceRanges: findSourceRanges(segment, ranges),
  }));
  return ranges.map((range) => {
    const rangeMatches = matches.filter(({ sourceRanges }) => sourceRanges.includes(range));
    if (rangeMatches.some(({ sourceRanges }) => sourceRanges.length > 1)) return [];
    return rangeMatches.map(({ segment }, index) => ({
      // Speech detection locates the first word more precisely than the recognizer.
      startMs: index === 0 ? range.startMs : convertToRecordingTime(segment.startMs, range),
      endMs: convertToRecordingTime(segment.endMs, range),
      text: segment.text,
    }));
  });
}
