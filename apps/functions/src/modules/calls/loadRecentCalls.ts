import type { Call } from '@callega/core/documents';
import { subHours } from 'date-fns';
import type { Firestore } from 'firebase-admin/firestore';

import { getCollection } from '../../platform/firestore';

/** Daylight saving lengthens a calendar day by at most two hours. */
const MAX_DAY_LENGTH_HOURS = 26;

/** Returns the calls with any of `phones` that may have started today, in any time zone. */
export async function loadRecentCalls(
  firestore: Firestore,
  orgId: string,
  phones: string[],
  now: Date,
): Promise<Call[]> {
  const snapshot = await getCollection(firestore, orgId, 'calls')
    .where('remoteNumber', 'in', phones)
    .where('startedAt', '>=', subHours(now, MAX_DAY_LENGTH_HOURS))
    .get();
  return snapshot.docs.map((document) => document.data());
}
