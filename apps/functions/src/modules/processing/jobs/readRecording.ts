import { decodeRecording } from '../../../audio/decodeRecording';
import type { AudioBlock } from '../../../audio/PcmAudio';
import type { Dependencies } from '../../../services/Dependencies';
import { getSourceKey } from '../objectKeys';
import type { Job } from './jobDocuments';

export async function* readRecording(
  { recordingStore }: Dependencies,
  job: Job,
): AsyncIterable<AudioBlock> {
  const bytes = await recordingStore.readObject(getSourceKey(job, job.source.format));
  yield* decodeRecording(bytes, job.source);
}
