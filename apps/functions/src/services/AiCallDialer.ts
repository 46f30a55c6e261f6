import type { PcmAudio } from '../audio/PcmAudio';

/** The sample rate of all audio that an AiCallConnection sends and receives. */
export const CALL_SAMPLE_RATE = 8000;

export interface AiDialRequest {
  orgId: string;
  callId: string;
  /** The owner of the task. */
  userId: string;
  phoneNumber: string;
}

export interface AiCallConnection {
  /**
   * Sends `audio` in real time. Resolves with the number of samples sent, which is less than
   * `audio.samples.length` when `signal` aborts or the call ends during playback.
   */
  playAudio(audio: PcmAudio, signal?: AbortSignal): Promise<number>;
  /** `listener` receives the remote party's audio in 20 ms frames, silence included. */
  onAudioFrame(listener: (frame: PcmAudio) => void): void;
  /** Resolves when either party hangs up or the connection is lost. */
  ended: Promise<void>;
  hangUp(): Promise<void>;
}

export type AiDialResult =
  | { status: 'answered'; connection: AiCallConnection }
  /** The call rang out, was busy or was declined. */
  | { status: 'unanswered' }
  /** The call certainly did not ring. */
  | { status: 'failed' };

export interface AiCallDialer {
  /** Rejects when it is unknown whether the remote phone rang. */
  dial(request: AiDialRequest): Promise<AiDialResult>;
}
