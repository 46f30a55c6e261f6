import type { DialogEnding } from '@callega/core/dialog';
import type { TaskAnswer, TranscriptTurn } from '@callega/core/documents';
import type { ConfirmedFacts } from '@callega/core/summary';

/** A DialogEnding means that the call was answered. */
export type AiCallEnding =
  | DialogEnding
  /** The call rang out, was busy or was declined. */
  | 'unanswered'
  /** The call was dialed and certainly did not ring. */
  | 'dialFailed'
  /** The script could not be synthesized, so nothing was dialed. */
  | 'synthesisFailed';

export interface AiCallResult {
  ending: AiCallEnding;
  /** The candidate agreed to the questions. It stays true when they withdraw later. */
  hasConsent: boolean;
  /** True for the ending `refusedRecording`, and for an opt-out that also refused the recording. */
  isRecordingRefused: boolean;
  /** What was played and heard, with `startMs` counted from the answer. */
  turns: TranscriptTurn[];
  /** Null without consent. The evidence indexes `turns`. */
  confirmedFacts: ConfirmedFacts | null;
  /** Every intake and instruction question, answered or not. Empty without consent. */
  answers: TaskAnswer[];
  /** The mailbox message was played to its end. */
  voicemailLeft: boolean;
}
