import { getDurationMs } from '@callega/functions/src/audio/PcmAudio';
import type {
  Transcriber,
  Transcription,
  TranscriptionRequest,
} from '@callega/functions/src/services/Transcriber';

import type { ScriptedCandidate } from './ScriptedCandidate';

/** Returns the lines that the call's scripted candidate has spoken, whatever the audio holds. */
export class FakeLiveTranscriber implements Transcriber {
  /** A candidate stays after the call, because its last words are transcribed after the hang-up. */
  readonly candidatesByCallId = new Map<string, ScriptedCandidate>();

  async transcribeAudio({ audio, language, callId }: TranscriptionRequest): Promise<Transcription> {
    const text = this.candidatesByCallId.get(callId)?.takeSpokenText() ?? '';
    return {
      language,
      segments: text === '' ? [] : [{ startMs: 0, endMs: getDurationMs(audio), text }],
    };
  }
}
