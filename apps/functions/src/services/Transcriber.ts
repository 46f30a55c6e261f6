import type { Language } from '@callega/core/documents';

import type { PcmAudio } from '../audio/PcmAudio';

export interface TranscriptionRequest {
  audio: PcmAudio;
  /** Null asks the recognizer to detect the language. */
  language: Language | null;
  /** The call that the audio belongs to. */
  callId: string;
}

export interface Transcription {
  /** Null when the detected language is neither English nor Dutch. */
  language: Language | null;
  /** Times are relative to the start of the request's audio. */
  segments: { startMs: number; endMs: number; text: string }[];
}

export interface Transcriber {
  transcribeAudio(request: TranscriptionRequest): Promise<Transcription>;
}
