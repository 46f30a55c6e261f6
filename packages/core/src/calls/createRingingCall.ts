import type { Call } from '../documents';

export type NewCallFields = Pick<
  Call,
  | 'id'
  | 'orgId'
  | 'userId'
  | 'contactId'
  | 'direction'
  | 'agent'
  | 'taskId'
  | 'remoteNumber'
  | 'startedAt'
>;

/** Returns a Call in its initial state. */
export function createRingingCall(fields: NewCallFields): Omit<Call, 'serverUpdatedAt'> {
  return {
    ...fields,
    answeredAt: null,
    endedAt: null,
    durationSec: 0,
    status: 'ringing',
    endReason: null,
    recordingUrl: null,
    recordingDeletedAt: null,
    processing: 'pending',
    processingError: null,
    language: null,
    summary: null,
    summaryCorrections: {},
    disclosedAt: null,
    needsAttention: false,
    attentionReasons: [],
    reviewedAt: null,
    updatedAt: null,
  };
}
