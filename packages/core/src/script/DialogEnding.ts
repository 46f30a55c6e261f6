export type DialogEnding =
  | 'completed'
  | 'declinedAi'
  | 'requestedHuman'
  | 'optedOut'
  | 'refusedRecording'
  | 'wrongPerson'
  | 'callLater'
  | 'voicemail'
  /** The replies before consent were silent or not understood. */
  | 'noConsent'
  /** The call reached MAX_AI_CALL_DURATION_MS. */
  | 'timeLimit'
  /** The remote party hung up, or the connection was lost, before the dialog had an ending. */
  | 'hungUp'
  /** The recognizer or the synthesizer failed during the call. */
  | 'speechFailed';

/** An ending that has a farewell. */
export type SpokenEnding = Exclude<DialogEnding, 'voicemail' | 'hungUp'>;
