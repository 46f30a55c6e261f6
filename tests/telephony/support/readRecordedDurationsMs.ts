import type { CallKey } from '@callega/core/api';
import { createS3RecordingStore } from '@callega/functions/src/adapters/createS3RecordingStore';
import { decodePcap } from '@callega/functions/src/audio/pcap/decodePcap';
import { getSourceKey } from '@callega/functions/src/modules/processing/objectKeys';

import { measureTone } from './audio';
import { OBJECT_STORE_ENV } from './startObjectStore';

/** Returns for how long each party's tone is audible on its own channel of the stored capture. */
export async function readRecordedDurationsMs(callKey: CallKey) {
  const store = createS3RecordingStore({
    endpoint: OBJECT_STORE_ENV.S3_ENDPOINT,
    bucket: OBJECT_STORE_ENV.S3_BUCKET,
    region: OBJECT_STORE_ENV.S3_REGION,
    accessKeyId: OBJECT_STORE_ENV.S3_ACCESS_KEY_ID,
    secretAccessKey: OBJECT_STORE_ENV.S3_SECRET_ACCESS_KEY,
  });
  const bytes = await store.readObject(getSourceKey(callKey, 'pcap'));
  let memberDurationMs = 0;
  let remoteDurationMs = 0;
  for await (const [organization, remote] of decodePcap(bytes)) {
    memberDurationMs += measureTone(organization, 'member').durationMs;
    remoteDurationMs += measureTone(remote, 'remoteParty').durationMs;
  }
  return [memberDurationMs, remoteDurationMs];
}
