import { emailSchema, notificationDataSchema } from '@callega/core/api';
import { timeZoneSchema } from '@callega/core/dates';
import { idSchema, languageSchema, phoneNumberSchema } from '@callega/core/documents';
import type { CallEvent } from '@callega/mobile/src/services/CallService';
import { z } from 'zod';

import { type CallControls, callControlsSchema } from './callControls';

const organizationRequestSchema = z.object({ orgId: idSchema });
const callRequestSchema = z.object({ callId: idSchema });
const memberCallRequestSchema = callRequestSchema.extend({ userId: idSchema });

const memberSchema = z.object({ email: emailSchema, displayName: z.string() });

const organizationFieldsSchema = organizationRequestSchema.extend({
  name: z.string(),
  businessNumber: phoneNumberSchema,
  timeZone: timeZoneSchema,
  language: languageSchema,
  subscriptionActive: z.boolean(),
  admin: memberSchema,
  recruiters: z.array(memberSchema),
});
/** What the company website knows about an organization. */
export type OrganizationFields = z.infer<typeof organizationFieldsSchema>;

export interface DevOrganization extends OrganizationFields {
  /** User ids by e-mail address. */
  userIds: Record<string, string>;
}

const notificationSchema = z.object({
  title: z.string(),
  body: z.string(),
  badgeCount: z.int(),
  data: notificationDataSchema,
});
export type DevNotification = z.infer<typeof notificationSchema>;

/** Each entry is the JSON body of `POST /api/<name>` on the dev server. */
export const devRequestSchemas = {
  getStatus: z.object({}),
  /** Responds as soon as there is an event after `cursor`, or with none after a timeout. */
  pollEvents: z.object({ cursor: z.int() }),

  /** Provisions an organization. Each omitted field gets a unique or default value. */
  createOrganization: organizationFieldsSchema.partial(),
  /** Provisions the given changes, such as `subscriptionActive` or `recruiters`. */
  updateOrganization: organizationFieldsSchema.partial().required({ orgId: true }),
  getOrganization: organizationRequestSchema,
  /** Without `email`, the latest code for any address. */
  getLatestSignInCode: z.object({ email: emailSchema.optional() }),

  /** Sets the clock of all organizations, then runs the scheduled jobs. Null resets it. */
  setClock: z.object({ time: z.iso.datetime({ offset: true }).nullable() }),
  runScheduledJobs: z.object({}),

  /** Synthesizes the default script, so that the first call does not wait for it. */
  warmRecorder: z.object({}),
  getCallControls: organizationRequestSchema,
  setCallControls: callControlsSchema.partial().extend(organizationRequestSchema.shape),
  listCalls: organizationRequestSchema,
  /** Calls the business number. A null `remoteNumber` is withheld. */
  startIncomingCall: organizationRequestSchema.extend({
    remoteNumber: phoneNumberSchema.nullable(),
  }),
  startOutgoingCall: memberCallRequestSchema.extend({
    orgId: idSchema,
    phoneNumber: phoneNumberSchema,
  }),
  answerCall: memberCallRequestSchema,
  declineCall: memberCallRequestSchema,
  /** Either party hangs up. Before an answer, this cancels the call. */
  hangUpCall: callRequestSchema,

  relayNotification: z.object({ token: z.string(), notification: notificationSchema }),
};

export interface SignInCode {
  email: string;
  code: string;
}

export interface SimulatedCallRecord {
  orgId: string;
  callId: string;
  direction: 'in' | 'out';
  status: 'ringing' | 'active' | 'ended';
  remoteNumber: string | null;
  /** The number that the remote party's phone showed. Null for an incoming call. */
  callerId: string | null;
}

/** Sent to every app; each one picks the events that concern it. */
export type DevEvent =
  | { type: 'clock'; offsetMs: number }
  | { type: 'call'; userIds: string[]; callEvent: CallEvent }
  | { type: 'notification'; token: string; notification: DevNotification };

export interface DevResponses {
  /** `datasetId` changes when the data is reset. */
  getStatus: { datasetId: string; clockOffsetMs: number; cursor: number };
  pollEvents: { events: DevEvent[]; cursor: number };
  createOrganization: DevOrganization;
  updateOrganization: DevOrganization;
  getOrganization: DevOrganization;
  getLatestSignInCode: SignInCode | null;
  setClock: void;
  runScheduledJobs: void;
  warmRecorder: void;
  getCallControls: CallControls;
  setCallControls: void;
  listCalls: SimulatedCallRecord[];
  startIncomingCall: { callId: string };
  startOutgoingCall: void;
  answerCall: void;
  declineCall: void;
  hangUpCall: void;
  relayNotification: void;
}

export type DevMethodName = keyof typeof devRequestSchemas;
export type DevRequest<Name extends DevMethodName> = z.infer<(typeof devRequestSchemas)[Name]>;
