import type { SpeakerSegment } from './mergeTurns';

/** Both parties can say a shorter phrase, such as "yes" or "thank you", at the same time. */
const MIN_ECHO_WORD_COUNT = 3;
const MIN_ECHO_ATTENUATION_DB = 10;

export interface MeasuredSegment extends SpeakerSegment {
  /** The level of the utterance that holds the segment. */
  levelDb: number;
}

function listWords({ text }: SpeakerSegment): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

function getOverlapMs(left: SpeakerSegment, right: SpeakerSegment): number {
  return Math.min(left.endMs, right.endMs) - Math.max(left.startMs, right.startMs);
}

function isEchoOf(segment: MeasuredSegment, source: MeasuredSegment): boolean {
  const isSimultaneous = getOverlapMs(segment, source) > (segment.endMs - segment.startMs) / 2;
  const isAttenuated = source.levelDb - segment.levelDb >= MIN_ECHO_ATTENUATION_DB;
  if (segment.speaker === source.speaker || !isSimultaneous || !isAttenuated) return false;

  const words = listWords(segment);
  const sourceWords = new Set(listWords(source));
  return words.length >= MIN_ECHO_WORD_COUNT && words.every((word) => sourceWords.has(word));
}

/**
 * Removes what a speakerphone or a line leaks into the other party's channel, which would attribute
 * a promise to both. A segment stays unless its source has all of its words, so no word is lost.
 */
export function removeEchoes(segments: MeasuredSegment[]): SpeakerSegment[] {
  return segments
    .filter((segment) => !segments.some((source) => isEchoOf(segment, source)))
    .map(({ levelDb, ...segment }) => segment);
}
