import { type Call, MAX_RECORDING_DURATION_MS } from '@callega/core/documents';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { subMilliseconds } from 'date-fns/subMilliseconds';

import { getCollectionGroup, listDocuments } from '../../platform/firestore';
import { runIsolatedJobs } from '../../platform/runIsolatedJobs';
import type { Dependencies } from '../../services/Dependencies';
import { getFailedEnd } from './applyCallProgress';
import { recordCallProgress } from './recordCallProgress';

const RINGING_CALL_TIMEOUT_MS = minutesToMilliseconds(5);
const ACTIVE_CALL_TIMEOUT_MS = RINGING_CALL_TIMEOUT_MS + MAX_RECORDING_DURATION_MS;

function findTimedOutCalls(
  { firestore, clock }: Dependencies,
  status: Call['status'],
  timeoutMs: number,
): Promise<Call[]> {
  return listDocuments(
    getCollectionGroup(firestore, 'calls')
      .where('status', '==', status)
      .where('startedAt', '<', subMilliseconds(clock.now(), timeoutMs)),
  );
}

async function failCall(dependencies: Dependencies, { orgId, id, status }: Call): Promise<void> {
  await recordCallProgress(dependencies, { orgId, callId: id }, ({ call, session }) => {
    if (call.status !== status) return {};
    // An authorized call may have rung, so it keeps counting toward the daily limit.
    return { hasRung: session.sipCallId !== null, end: getFailedEnd(call) };
  });
}

/** Ends the calls whose `ended` event never arrived. */
export async function failTimedOutCalls(dependencies: Dependencies): Promise<void> {
  const timedOutCalls = await Promise.all([
    findTimedOutCalls(dependencies, 'ringing', RINGING_CALL_TIMEOUT_MS),
    findTimedOutCalls(dependencies, 'active', ACTIVE_CALL_TIMEOUT_MS),
  ]);
  await runIsolatedJobs('failCall', timedOutCalls.flat(), (call) => failCall(dependencies, call));
}
