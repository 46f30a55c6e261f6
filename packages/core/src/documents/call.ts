import { z } from 'zod';

import { baseDocumentSchema, dateTimeSchema, languageSchema } from './fields';
import { summaryCorrectionsSchema, summarySchema } from './summary';

/** In display priority: a call with several reasons shows the first in this list. */
export const attentionReasonSchema = z.enum([
  'optedOut',
  'refusedRecording',
  'declinedAi',
  'requestedHuman',
  'wrongPerson',
  'processingFailed',
  'missed',
  'openQuestion',
]);
export type AttentionReason = z.infer<typeof attentionReasonSchema>;

/** `hangUp` ends an answered call; `cancelled` is the caller hanging up before an answer. */
export const callEndReasonSchema = z.enum([
  'hangUp',
  'cancelled',
  'noAnswer',
  'busy',
  'declined',
  'failed',
]);
export type CallEndReason = z.infer<typeof callEndReasonSchema>;

const processingErrorSchema = z.enum([
  'uploadFailed',
  'invalidAudio',
  'recordingTooLong',
  'transcriptionFailed',
  'timeout',
  'internal',
]);
export type ProcessingError = z.infer<typeof processingErrorSchema>;

export const callSchema = baseDocumentSchema.extend({
  contactId: z.string().nullable(),
  userId: z.string(),
  direction: z.enum(['in', 'out']),
  agent: z.enum(['human', 'ai']),
  taskId: z.string().nullable(),
  /** E.164, or null when the caller withheld the number. */
  remoteNumber: z.string().nullable(),
  startedAt: dateTimeSchema,
  answeredAt: dateTimeSchema.nullable(),
  endedAt: dateTimeSchema.nullable(),
  durationSec: z.int(),
  /** `missed` is a call in either direction that was not answered. */
  status: z.enum(['ringing', 'active', 'completed', 'missed', 'failed']),
  endReason: callEndReasonSchema.nullable(),
  /** The object key of the playback file, never a public link. Null until that file exists. */
  recordingUrl: z.string().nullable(),
  recordingDeletedAt: dateTimeSchema.nullable(),
  /** A call that was never answered ends as `done` with a null summary. */
  processing: z.enum(['pending', 'transcribing', 'summarizing', 'done', 'failed']),
  processingError: processingErrorSchema.nullable(),
  language: languageSchema.nullable(),
  /** Null until processing is done, and afterwards when the recording holds no speech. */
  summary: summarySchema.nullable(),
  summaryCorrections: summaryCorrectionsSchema,
  /** The time at which playback of the AI disclosure completed. */
  disclosedAt: dateTimeSchema.nullable(),
  needsAttention: z.boolean(),
  attentionReasons: z.array(attentionReasonSchema),
  reviewedAt: dateTimeSchema.nullable(),
  /** The time of the owner's last edit. */
  updatedAt: dateTimeSchema.nullable(),
});
export type Call = z.infer<typeof callSchema>;
