import type { TranscriptTurn } from '@callega/core/documents';

const SENTENCE_END = /(?<!\.\.)[.?!]["'”’]?$/;
const MAX_PAUSE_MS = 2500;
/** Bounds the turns of a recognizer that does not punctuate. */
const MAX_TURN_DURATION_MS = 30_000;

export type SpeakerSegment = TranscriptTurn & { endMs: number };

function continuesSentence(turn: SpeakerSegment, segment: SpeakerSegment): boolean {
  return (
    segment.speaker === turn.speaker &&
    !SENTENCE_END.test(turn.text) &&
    segment.startMs - turn.endMs <= MAX_PAUSE_MS &&
    segment.endMs - turn.startMs <= MAX_TURN_DURATION_MS
  );
}

/** Orders both speakers' segments by start time, and rejoins a sentence that a pause split. */
export function mergeTurns(segments: SpeakerSegment[]): TranscriptTurn[] {
  const turns: SpeakerSegment[] = [];
  for (const segment of segments.toSorted((left, right) => left.startMs - right.startMs)) {
    const lastTurn = turns.at(-1);
    if (lastTurn !== undefined && continuesSentence(lastTurn, segment)) {
      lastTurn.text += ` ${segment.text}`;
      lastTurn.endMs = segment.endMs;
    } else {
      turns.push({ ...segment });
    }
  }
  return turns.map(({ endMs, ...turn }) => turn);
}
