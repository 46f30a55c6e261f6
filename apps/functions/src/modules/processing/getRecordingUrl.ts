import type { CallableRequest, RecordingPlayback } from '@callega/core/api';
import { addSeconds } from 'date-fns/addSeconds';

import type { Member } from '../../platform/membership';
import { createRefusal } from '../../platform/refusals';
import type { Dependencies } from '../../services/Dependencies';
import { getPlaybackKey } from './objectKeys';
import { getStateReference } from './recordingState';

/** Added to the recording's duration, because a player requests ranges throughout playback. */
const URL_MARGIN_SEC = 15 * 60;

/** Any member may listen, also during a subscription lapse. */
export async function getRecordingUrl(
  { firestore, clock, recordingStore }: Dependencies,
  { organization }: Member,
  { callId }: CallableRequest<'getRecordingUrl'>,
): Promise<RecordingPlayback> {
  const callKey = { orgId: organization.id, callId };
  const playback = (await getStateReference(firestore, callKey).get()).data()?.playback;
  if (!playback) {
    throw createRefusal('recordingUnavailable', `callId ${callId} has no playback file`);
  }
  const expiresInSec = Math.ceil(playback.durationMs / 1000) + URL_MARGIN_SEC;
  return {
    ...playback,
    url: await recordingStore.createDownloadUrl(getPlaybackKey(callKey), expiresInSec),
    expiresAt: addSeconds(clock.now(), expiresInSec).toISOString(),
  };
}
