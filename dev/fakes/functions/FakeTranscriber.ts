import type {
  RecordingExcerpt,
  Transcriber,
  Transcription,
  TranscriptionRequest,
  TranscriptionSegment,
} from '@callega/functions/src/services/Transcriber';

import { type CannedTurn, loadCannedTranscript, saveCannedTranscript } from './cannedTranscripts';

/** A synthesized turn starts with silence; its first word is audible at this offset. */
const FIRST_WORD_OFFSET_MS = 400;

/** A long turn spans several excerpts, of which exactly one contains its first word. */
function containsFirstWord(excerpt: RecordingExcerpt, turn: CannedTurn): boolean {
  const timeMs = turn.startMs + Math.min(FIRST_WORD_OFFSET_MS, (turn.endMs - turn.startMs) / 2);
  return turn.speaker === excerpt.speaker && excerpt.startMs <= timeMs && timeMs < excerpt.endMs;
}

function getSegments(excerpt: RecordingExcerpt, turns: CannedTurn[]): TranscriptionSegment[] {
  const shiftMs = excerpt.offsetMs - excerpt.startMs;
  return turns
    .filter((turn) => containsFirstWord(excerpt, turn))
    .map((turn) => ({
      startMs: Math.max(turn.startMs, excerpt.startMs) + shiftMs,
      endMs: Math.min(turn.endMs, excerpt.endMs) + shiftMs,
      text: turn.text,
    }));
}

/** Returns the canned turns whose audio is in the request, and no text for any other call. */
export class FakeTranscriber implements Transcriber {
  constructor(private readonly options: { dataDirectory: string }) {}

  async transcribeAudio({ callId, excerpts = [] }: TranscriptionRequest): Promise<Transcription> {
    const { dataDirectory } = this.options;
    const transcript = loadCannedTranscript(dataDirectory, callId);
    if (transcript === null) return { language: null, segments: [] };

    const { language, turns, failureCount = 0 } = transcript;
    if (failureCount > 0) {
      const nextTranscript = { ...transcript, failureCount: failureCount - 1 };
      await saveCannedTranscript(dataDirectory, callId, nextTranscript);
      throw new Error(`Simulated failure: failureCount is ${failureCount} for callId ${callId}`);
    }
    return { language, segments: excerpts.flatMap((excerpt) => getSegments(excerpt, turns)) };
  }
}
