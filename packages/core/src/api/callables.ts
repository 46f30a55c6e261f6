import { z } from 'zod';

import { timeZoneSchema } from '../dates';
import {
  aiTaskTypeSchema,
  callingWindowSchema,
  idSchema,
  MAX_INSTRUCTIONS_LENGTH,
  phoneNumberSchema,
} from '../documents';
import {
  emailSchema,
  type RequestCodeResponse,
  signInCodeSchema,
  type VerifyCodeResponse,
} from './signIn';

/** The region of every Cloud Function. */
export const FUNCTIONS_REGION = 'europe-west1';

const callRequestSchema = z.object({ callId: idSchema });

/** The caller generates `callId` and `taskId`, so a repeated request creates no second document. */
export const callableRequestSchemas = {
  requestCode: z.object({ email: emailSchema }),
  verifyCode: z.object({ email: emailSchema, code: signInCodeSchema }),
  /** Needs no sign-in: only the device that holds a token can know it. */
  releasePushTokens: z.object({ tokens: z.array(z.string().min(1).max(1024)).max(2) }),
  updateCallingWindow: z.object({ callingWindow: callingWindowSchema, timeZone: timeZoneSchema }),
  getSipCredentials: z.object({}),
  startCall: callRequestSchema.extend({
    phoneNumber: phoneNumberSchema,
    contactId: idSchema.nullable(),
    overrideDailyLimit: z.boolean(),
  }),
  /** Ends a started call that never reached the gateway. */
  abortCall: callRequestSchema,
  getRecordingUrl: callRequestSchema,
  retryProcessing: callRequestSchema,
  deleteRecording: callRequestSchema,
  createAiTask: z.object({
    taskId: idSchema,
    contactId: idSchema,
    type: aiTaskTypeSchema,
    instructions: z.string().trim().max(MAX_INSTRUCTIONS_LENGTH),
    /** Null means as soon as possible. */
    notBefore: z.iso.datetime().nullable(),
  }),
  cancelAiTask: z.object({ taskId: idSchema }),
  clearOptOut: z.object({ phoneNumber: phoneNumberSchema }),
};

export interface SipCredentials {
  websocketUrl: string;
  sipUri: string;
  username: string;
  password: string;
  /** ISO 8601. */
  expiresAt: string;
  iceServers: { urls: string; username: string; credential: string }[];
}

export interface RecordingPlayback {
  url: string;
  /** ISO 8601. */
  expiresAt: string;
  durationMs: number;
  /** Amplitudes from 0 to 1 at equal intervals. */
  waveformPeaks: number[];
}

export interface CallableResponses {
  requestCode: RequestCodeResponse;
  verifyCode: VerifyCodeResponse;
  releasePushTokens: void;
  updateCallingWindow: void;
  getSipCredentials: SipCredentials;
  startCall: { status: 'started' } | { status: 'dailyLimitReached'; outgoingCallCount: number };
  abortCall: void;
  getRecordingUrl: RecordingPlayback;
  retryProcessing: void;
  deleteRecording: void;
  createAiTask: void;
  cancelAiTask: void;
  clearOptOut: void;
}

type RequestSchemas = typeof callableRequestSchemas;
export type CallableName = keyof RequestSchemas;
export type CallableRequest<Name extends CallableName> = z.infer<RequestSchemas[Name]>;
