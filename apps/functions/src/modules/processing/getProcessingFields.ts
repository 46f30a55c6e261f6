import type { Call, ProcessingError } from '@callega/core/documents';

import { getAttentionFields } from '../calls/getAttentionFields';
import type { RecordingState } from './recordingState';

function getProcessingError(state: RecordingState): ProcessingError | null {
  if (state.uploadStatus === 'failed') return 'uploadFailed';
  // A playback error is reported after the summary, so that a retry never meets a running job.
  return state.stage === 'done' ? state.playbackError : state.transcriptError;
}

function getClearedAttentionFields(call: Call, { review }: RecordingState): Partial<Call> {
  if (!call.attentionReasons.includes('processingFailed')) return {};
  const attentionReasons = call.attentionReasons.filter((reason) => reason !== 'processingFailed');
  const isReviewed = attentionReasons.every((reason) => review?.attentionReasons.includes(reason));
  if (!isReviewed) return { attentionReasons };
  return { attentionReasons, needsAttention: false, reviewedAt: review?.reviewedAt ?? null };
}

/** Returns the fields of `call` that must change to reflect `state`. */
export function getProcessingFields(call: Call, state: RecordingState): Partial<Call> {
  const processingError = getProcessingError(state);
  const processing = processingError === null ? state.stage : 'failed';
  if (processing === call.processing && processingError === call.processingError) return {};
  return {
    processing,
    processingError,
    ...(processing === 'failed' && getAttentionFields(call, 'processingFailed')),
    ...(processing === 'done' && getClearedAttentionFields(call, state)),
  };
}
