import type { CallKey, GatewayEventOf, GatewayResponses } from '@callega/core/api';

import { listDocuments } from '../../platform/firestore';
import type { Dependencies } from '../../services/Dependencies';
import { endRecordedCall } from '../calls/endRecordedCall';
import { purgeRecording } from './eraseRecording';
import { createJob } from './jobs/jobDocuments';
import { getSourceKey } from './objectKeys';
import { getRecordingStates, getUploadDeadline, UPLOAD_TIMEOUT_MIN } from './recordingState';
import { type GetChanges, updateRecording } from './updateRecording';

/** The transcript is first, so that the summary does not wait where triggers run in sequence. */
const JOB_TYPES = { human: ['transcript', 'playback'], ai: ['playback'] } as const;

/**
 * Applies an upload event, unless it arrives after the upload was confirmed. For a deleted
 * recording it removes whatever was uploaded. Returns true while an upload is still needed.
 */
async function applyUploadEvent(
  dependencies: Dependencies,
  callKey: CallKey,
  getChanges: GetChanges,
): Promise<boolean> {
  const { call, state } = await updateRecording(dependencies, callKey, (recording, transaction) =>
    recording.state.uploadStatus === 'uploaded' ? null : getChanges(recording, transaction),
  );
  if (call.recordingDeletedAt === null) return state.uploadStatus !== 'uploaded';
  await purgeRecording(dependencies, callKey);
  return false;
}

export async function handleUploadRequest(
  dependencies: Dependencies,
  event: GatewayEventOf<'requestUpload'>,
): Promise<GatewayResponses['requestUpload']> {
  const { clock, recordingStore } = dependencies;
  const isUploadNeeded = await applyUploadEvent(dependencies, event, ({ state }) => {
    // The uploader also retries unasked. That stays invisible, so a failure notifies only once.
    if (state.uploadStatus === 'failed') return null;
    return { state: { uploadStatus: 'expected', deadlineAt: getUploadDeadline(clock.now()) } };
  });
  if (!isUploadNeeded) return { uploadUrl: null };
  const key = getSourceKey(event, event.format);
  return { uploadUrl: await recordingStore.createUploadUrl(key, UPLOAD_TIMEOUT_MIN * 60) };
}

export async function handleRecordingUploaded(
  dependencies: Dependencies,
  { orgId, callId, format, audioStartsAtMs }: GatewayEventOf<'recordingUploaded'>,
): Promise<void> {
  const source = audioStartsAtMs === undefined ? { format } : { format, audioStartsAtMs };
  // This is first, because the uploader does not repeat the event once the upload is confirmed.
  await endRecordedCall(dependencies, { orgId, callId }, { audioStartsAtMs });
  await applyUploadEvent(dependencies, { orgId, callId }, ({ call }, transaction) => {
    for (const type of JOB_TYPES[call.agent]) {
      createJob(dependencies, transaction, { orgId, callId, type, source });
    }
    if (call.agent === 'ai') {
      // The deadline covers a dialog that crashes before it saves its transcript.
      const deadlineAt = getUploadDeadline(dependencies.clock.now());
      return { state: { uploadStatus: 'uploaded', source, deadlineAt } };
    }
    return { state: { uploadStatus: 'uploaded', source, stage: 'transcribing', deadlineAt: null } };
  });
}

export async function handleUploadFailed(
  dependencies: Dependencies,
  event: GatewayEventOf<'uploadFailed'>,
): Promise<void> {
  await endRecordedCall(dependencies, event);
  await applyUploadEvent(dependencies, event, () => ({
    state: { uploadStatus: 'failed', deadlineAt: null },
  }));
}

export async function listUploadRetries({
  firestore,
}: Dependencies): Promise<GatewayResponses['listUploadRetries']> {
  const query = getRecordingStates(firestore).where('uploadStatus', '==', 'retryRequested');
  const states = await listDocuments(query);
  return { calls: states.map(({ orgId, callId }) => ({ orgId, callId })) };
}
