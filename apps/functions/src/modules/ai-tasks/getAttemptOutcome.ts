import type { AttentionReason, CallEndReason, TaskOutcome } from '@callega/core/documents';

import type { AiCallResult } from '../ai-calls/AiCallResult';

export interface AttemptOutcome {
  /** The task's outcome if this attempt is its last; null when the phone never rang. */
  outcome: TaskOutcome | null;
  /** False when the task is tried again while it has attempts left. */
  isFinal: boolean;
  attentionReason?: AttentionReason;
}

const UNANSWERED: AttemptOutcome = { outcome: 'noAnswer', isFinal: false };
const REACHED: AttemptOutcome = { outcome: 'reached', isFinal: true };

export function getAttemptOutcome({ ending, hasConsent }: AiCallResult): AttemptOutcome {
  switch (ending) {
    case 'completed':
      return REACHED;
    case 'declinedAi':
    case 'optedOut':
    case 'refusedRecording':
      return { outcome: 'declinedAi', isFinal: true, attentionReason: ending };
    case 'requestedHuman':
      return {
        outcome: hasConsent ? 'reached' : 'declinedAi',
        isFinal: true,
        attentionReason: ending,
      };
    case 'wrongPerson':
      return { outcome: 'noAnswer', isFinal: true, attentionReason: ending };
    case 'voicemail':
      return { outcome: 'voicemail', isFinal: false };
    case 'callLater':
    case 'noConsent':
    case 'unanswered':
      return UNANSWERED;
    case 'hungUp':
    case 'timeLimit':
    case 'speechFailed':
      return hasConsent ? REACHED : UNANSWERED;
    case 'dialFailed':
    case 'synthesisFailed':
      return { outcome: null, isFinal: false };
  }
}

export function getCallEndReason({ ending }: AiCallResult): CallEndReason {
  if (ending === 'dialFailed' || ending === 'synthesisFailed') return 'failed';
  return ending === 'unanswered' ? 'noAnswer' : 'hangUp';
}
