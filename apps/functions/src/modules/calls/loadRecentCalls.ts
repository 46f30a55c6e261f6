import type { Call } from '@callega/core/documents';
import { subHours } from 'date-fns/subHours';
import type { Firestore } from 'firebase-admin/firestore';

import { getCollection, listDocumentsWhereIn } from '../../platform/firestore';

/** Daylight saving lengthens a calendar day by at most two hours. */
const MAX_DAY_LENGTH_HOURS = 26;

/** Returns the calls with any of `phones` that may have started today, in any time zone. */
export function loadRecentCalls(
  firestore: Firestore,
  orgId: string,
  phones: string[],
  now: Date,
): Promise<Call[]> {
  const calls = getCollection(firestore, orgId, 'calls');
  const recentCalls = calls.where('startedAt', '>=', subHours(now, MAX_DAY_LENGTH_HOURS));
  return listDocumentsWhereIn(recentCalls, 'remoteNumber', phones);
}
