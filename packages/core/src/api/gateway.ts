import { z } from 'zod';

import { callEndReasonSchema, idSchema, type Language } from '../documents';

const callKeySchema = z.object({ orgId: idSchema, callId: idSchema });
export type CallKey = z.infer<typeof callKeySchema>;

/** The latest time that Firestore can store. */
const MAX_TIMESTAMP_MS = Date.UTC(9999, 11, 31);

/** `occurredAtMs` is Unix time at the gateway, so a late event still gives the right duration. */
const callEventSchema = callKeySchema.extend({
  occurredAtMs: z.coerce.number<number>().int().positive().max(MAX_TIMESTAMP_MS),
});

const sipCallIdSchema = z.string().min(1).max(256);

/** In a two-channel `wav`, channel 0 is the organization's side and channel 1 the remote party. */
export const recordingFormatSchema = z.enum(['wav', 'pcap']);
export type RecordingFormat = z.infer<typeof recordingFormatSchema>;

/**
 * The JSON body of a POST to `handleGatewayEvent`, sent with `Authorization: Bearer <secret>`.
 * Every event is idempotent. The status is 401 for a wrong secret, 400 for a malformed event,
 * 403 for a refused `authorizeCall` and 404 for an unknown call or business number.
 */
export const gatewayEventSchema = z.discriminatedUnion('type', [
  callKeySchema.extend({
    type: z.literal('authorizeCall'),
    sipCallId: sipCallIdSchema,
    userId: idSchema,
    phoneNumber: z.string().max(64),
  }),
  z.object({
    type: z.literal('incomingCall'),
    sipCallId: sipCallIdSchema,
    /** Both numbers are as the trunk sent them; `remoteNumber` may be "anonymous". */
    businessNumber: z.string().max(64),
    remoteNumber: z.string().max(64),
  }),
  callKeySchema.extend({ type: z.literal('ringAllMembers') }),
  callEventSchema.extend({ type: z.literal('ringing') }),
  /** `userId` is the member who answered an incoming call. */
  callEventSchema.extend({ type: z.literal('answered'), userId: idSchema.optional() }),
  callEventSchema.extend({ type: z.literal('ended'), endReason: callEndReasonSchema }),
  callKeySchema.extend({ type: z.literal('requestUpload'), format: recordingFormatSchema }),
  callKeySchema.extend({
    type: z.literal('recordingUploaded'),
    format: recordingFormatSchema,
    /** For a `pcap`: the Unix time before which audio is discarded. */
    audioStartsAtMs: z.int().optional(),
  }),
  callKeySchema.extend({ type: z.literal('uploadFailed') }),
  z.object({ type: z.literal('listUploadRetries') }),
]);
export type GatewayEvent = z.infer<typeof gatewayEventSchema>;
export type GatewayEventType = GatewayEvent['type'];
export type GatewayEventOf<Type extends GatewayEventType> = Extract<GatewayEvent, { type: Type }>;

export interface GatewayResponses {
  authorizeCall: { callerId: string; agent: 'human' | 'ai'; language: Language };
  /** `userIds` is empty when the call was logged as missed without ringing. */
  incomingCall: CallKey & { userIds: string[]; language: Language };
  ringAllMembers: { userIds: string[] };
  ringing: void;
  answered: void;
  ended: void;
  /** `uploadUrl` takes one PUT. It is null when the recording is to be discarded. */
  requestUpload: { uploadUrl: string | null };
  recordingUploaded: void;
  uploadFailed: void;
  listUploadRetries: { calls: CallKey[] };
}

/** An incoming call rings its owner alone for this long, then all members. */
export const RING_ALL_MEMBERS_DELAY_MS = 15_000;
export const RING_TIMEOUT_MS = 45_000;
