import { z } from 'zod';

import { callScriptSchema } from './callScript';
import { CANDIDATE_SCENARIO_NAMES, DEFAULT_CANDIDATE_SCENARIO } from './candidateScenarios';
import { DEFAULT_SCRIPT } from './scriptPresets';

/** `uploadFails` and `transcriptionFails` fail each call once, so "Retry processing" succeeds. */
const remoteBehaviorSchema = z.enum([
  'answers',
  'noAnswer',
  'busy',
  'fails',
  'hangsUp',
  'silent',
  'reconnects',
  'uploadFails',
  'transcriptionFails',
]);
export type RemoteBehavior = z.infer<typeof remoteBehaviorSchema>;

/** How one organization's simulated calls go. Each value applies until it is changed. */
export const callControlsSchema = z.object({
  script: callScriptSchema,
  remoteBehavior: remoteBehaviorSchema,
  /** Divides every delay of a human call, including the ring timeouts. */
  speedFactor: z.number().positive(),
  candidateScenario: z.enum(CANDIDATE_SCENARIO_NAMES),
  /** Divides the time that an AI call takes. */
  aiSpeedFactor: z.number().positive(),
});
export type CallControls = z.infer<typeof callControlsSchema>;

export const DEFAULT_CALL_CONTROLS: CallControls = {
  script: DEFAULT_SCRIPT,
  remoteBehavior: 'answers',
  speedFactor: 1,
  candidateScenario: DEFAULT_CANDIDATE_SCENARIO,
  aiSpeedFactor: 5,
};

/** For tests and the seed, which do not watch an AI call while it is underway. */
export const FAST_AI_SPEED_FACTOR = 50;
