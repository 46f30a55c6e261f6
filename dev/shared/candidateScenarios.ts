/** How the scripted candidate responds to an AI call. */
export const CANDIDATE_SCENARIO_NAMES = [
  'reached',
  'correction',
  'asksQuestion',
  'declinesAi',
  'requestsHuman',
  'optsOut',
  'refusesRecording',
  'wrongPerson',
  'callLater',
  'voicemail',
  'screening',
  'noAnswer',
  'hangsUp',
  'dialFailure',
] as const;
export type CandidateScenarioName = (typeof CANDIDATE_SCENARIO_NAMES)[number];

export const DEFAULT_CANDIDATE_SCENARIO: CandidateScenarioName = 'reached';

export const CANDIDATE_SCENARIO_LABELS: Record<CandidateScenarioName, string> = {
  reached: 'Answers every question',
  correction: 'Corrects the read-back',
  asksQuestion: 'Asks a question',
  declinesAi: 'Declines to speak with an AI',
  requestsHuman: 'Asks for a human',
  optsOut: 'Asks never to be called again',
  refusesRecording: 'Refuses the recording',
  wrongPerson: 'Is the wrong person',
  callLater: 'Asks to be called later',
  voicemail: 'Goes to voicemail',
  screening: 'Has a call-screening assistant',
  noAnswer: 'Does not answer',
  hangsUp: 'Hangs up halfway',
  dialFailure: 'The call cannot be placed',
};
