import type { Language, Speaker } from '@callega/core/documents';

import type { PcmAudio } from '../audio/PcmAudio';

/** The part `startMs` to `endMs` of a recording, found at `offsetMs` in the request's audio. */
export interface RecordingExcerpt {
  speaker: Speaker;
  startMs: number;
  endMs: number;
  offsetMs: number;
}

export interface TranscriptionRequest {
  audio: PcmAudio;
  /** Null asks the recognizer to detect the language. */
  language: Language | null;
  /** The call that the audio belongs to. */
  callId: string;
  /** The origin of `audio` in the call's recording. Absent during a live call. */
  excerpts?: RecordingExcerpt[];
  signal?: AbortSignal;
}

export interface TranscriptionSegment {
  startMs: number;
  endMs: number;
  text: string;
}

export interface Transcription {
  /** Null when the detected language is neither English nor Dutch. */
  language: Language | null;
  /** Times are relative to the start of the request's audio. */
  segments: TranscriptionSegment[];
}

export interface Transcriber {
  transcribeAudio(request: TranscriptionRequest): Promise<Transcription>;
}
