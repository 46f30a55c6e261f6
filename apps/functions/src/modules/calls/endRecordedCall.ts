import type { CallKey } from '@callega/core/api';
import type { Call } from '@callega/core/documents';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { min } from 'date-fns/min';

import type { Dependencies } from '../../services/Dependencies';
import type { CallProgress } from './applyCallProgress';
import { loadCallState } from './callSession';
import { recordCallProgress } from './recordCallProgress';

/** What is known of a recording so far. */
interface RecordingTiming {
  /** Unix time. Without it, the audio starts at the answer. */
  audioStartsAtMs?: number;
  durationMs?: number;
}

function getRecordedProgress(
  call: Call,
  { audioStartsAtMs, durationMs = 0 }: RecordingTiming,
  now: Date,
): CallProgress {
  const audioStartsAt = audioStartsAtMs === undefined ? call.answeredAt : new Date(audioStartsAtMs);
  if (audioStartsAt === null) return {};
  // For a call that ended during the notice, `audioStartsAtMs` can be in the future.
  const answeredAt = min([audioStartsAt, now]);
  const endedAt = min([addMilliseconds(audioStartsAt, durationMs), now]);
  return {
    // Only answered calls are recorded, and the `answered` event can be lost too.
    answer: { answeredAt },
    end: { endedAt, endReason: call.endReason ?? 'failed', isEstimated: true },
  };
}

/** Ends a call where its recording ends, because a gateway restart loses the `ended` event. */
export async function endRecordedCall(
  dependencies: Dependencies,
  callKey: CallKey,
  timing: RecordingTiming = {},
): Promise<void> {
  const { clock, firestore } = dependencies;
  // Nearly every call has ended already. A read-only check takes no lock that delays its summary.
  const stored = await firestore.runTransaction(
    (transaction) => loadCallState(firestore, transaction, callKey),
    { readOnly: true },
  );
  const isDurationReported = stored.call.durationSec > 0 && !stored.session.isEndEstimated;
  if (isDurationReported) return;
  await recordCallProgress(dependencies, callKey, ({ call }) =>
    getRecordedProgress(call, timing, clock.now()),
  );
}
