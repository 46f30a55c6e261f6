export const PROMPT_TYPES = [
  /** Speech that replies to no question, such as speech during the disclosure. */
  'greeting',
  'identity',
  'consent',
  'availability',
  'days',
  'hours',
  'travel',
  /** An intake or instruction question, which takes any answer. */
  'open',
  'readBack',
] as const;
export type PromptType = (typeof PROMPT_TYPES)[number];

export type ReplyIntent =
  | 'consent'
  | 'answer'
  | 'declineAi'
  | 'requestHuman'
  | 'askIdentity'
  | 'callLater'
  | 'wrongPerson'
  | 'optOut'
  | 'refuseRecording'
  | 'voicemail'
  | 'requestRepeat'
  | 'askQuestion'
  /** Yes to the identity question or to the read-back. */
  | 'confirm'
  /** No to the read-back, or a correction of it. */
  | 'correct'
  /** A call-screening assistant asks who is calling. */
  | 'screening'
  /** "One moment" or "Please stay on the line". */
  | 'hold'
  /** The phone is being passed to someone else. */
  | 'handOver'
  | 'unknown';

export function isRefusal(intent: string): boolean {
  return ['declineAi', 'requestHuman', 'optOut', 'refuseRecording'].includes(intent);
}
