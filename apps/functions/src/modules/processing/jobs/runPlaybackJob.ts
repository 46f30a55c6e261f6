import type { Dependencies } from '../../../services/Dependencies';
import { endRecordedCall } from '../../calls/endRecordedCall';
import { getPlaybackKey } from '../objectKeys';
import { finishJob } from './finishJob';
import type { Job } from './jobDocuments';
import { readRecording } from './readRecording';

export async function runPlaybackJob(dependencies: Dependencies, job: Job): Promise<void> {
  const { recordingStore } = dependencies;
  // Imported on demand, so that the encoder does not slow the cold start of other functions.
  const { encodePlayback } = await import('../../../audio/playback/encodePlayback');
  const { m4aBytes, ...playback } = await encodePlayback(readRecording(dependencies, job));
  await endRecordedCall(dependencies, job, {
    audioStartsAtMs: job.source.audioStartsAtMs,
    durationMs: playback.durationMs,
  });

  const key = getPlaybackKey(job);
  await recordingStore.writeObject(key, m4aBytes, 'audio/mp4');
  const call = await finishJob(dependencies, job, () => ({
    state: { playback },
    call: { recordingUrl: key },
  }));
  if (call.recordingDeletedAt !== null) await recordingStore.deleteObject(key);
}
