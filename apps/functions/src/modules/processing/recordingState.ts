import { type CallKey, recordingFormatSchema } from '@callega/core/api';
import { type Call, callSchema, dateTimeSchema, languageSchema } from '@callega/core/documents';
import { addMinutes } from 'date-fns/addMinutes';
import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { createConverter } from '../../platform/firestore';

/** How long an upload may take, and how long its URL is valid. */
export const UPLOAD_TIMEOUT_MIN = 10;

export const recordingSourceSchema = z.object({
  format: recordingFormatSchema,
  audioStartsAtMs: z.int().optional(),
});

/** A server-only document, from which the processing fields of the Call are derived. */
const recordingStateSchema = z.object({
  orgId: z.string(),
  callId: z.string(),
  uploadStatus: z.enum(['expected', 'failed', 'retryRequested', 'uploaded']),
  /** Null until the upload is confirmed. */
  source: recordingSourceSchema.nullable(),
  stage: callSchema.shape.processing.exclude(['failed']),
  transcriptError: callSchema.shape.processingError,
  playbackError: callSchema.shape.processingError,
  playback: z.object({ durationMs: z.number(), waveformPeaks: z.array(z.number()) }).nullable(),
  /** The owner's latest review, which a failure reopens and a successful retry restores. */
  review: callSchema.pick({ reviewedAt: true, attentionReasons: true }).optional(),
  /** When the wait for the upload or an AI call's summary ends, or a deletion is repeated. */
  deadlineAt: dateTimeSchema.nullable(),
});
export type RecordingState = z.infer<typeof recordingStateSchema>;

const savedChunkSchema = z.object({
  language: languageSchema,
  segments: z.array(z.object({ startMs: z.number(), endMs: z.number(), text: z.string() })),
});
export type SavedChunk = z.infer<typeof savedChunkSchema>;

export function getRecordingStates(
  firestore: Firestore,
): CollectionReference<RecordingState, RecordingState> {
  return firestore.collection('recordings').withConverter(createConverter(recordingStateSchema));
}

export function getStateReference(
  firestore: Firestore,
  { orgId, callId }: CallKey,
): DocumentReference<RecordingState, RecordingState> {
  return getRecordingStates(firestore).doc(`${orgId}.${callId}`);
}

export function getSavedChunks(
  firestore: Firestore,
  callKey: CallKey,
): CollectionReference<SavedChunk, SavedChunk> {
  return getStateReference(firestore, callKey)
    .collection('chunks')
    .withConverter(createConverter(savedChunkSchema));
}

export function getUploadDeadline(now: Date): Date {
  return addMinutes(now, UPLOAD_TIMEOUT_MIN);
}

export function createRecordingState(call: Call): RecordingState {
  return {
    orgId: call.orgId,
    callId: call.id,
    uploadStatus: 'expected',
    source: null,
    stage: call.processing === 'done' ? 'done' : 'pending',
    transcriptError: null,
    playbackError: null,
    playback: null,
    deadlineAt: null,
  };
}
