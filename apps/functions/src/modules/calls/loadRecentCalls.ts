import { callSchema } from '@callega/core/documents';
import { subHours } from 'date-fns/subHours';
import type { Firestore } from 'firebase-admin/firestore';
import type { z } from 'zod';

import {
  createConverter,
  getCollection,
  listDocuments,
  MAX_IN_FILTER_LENGTH,
} from '../../platform/firestore';

/** Daylight saving lengthens a calendar day by at most two hours. */
const MAX_DAY_LENGTH_HOURS = 26;

const recentCallSchema = callSchema.pick({
  id: true,
  agent: true,
  direction: true,
  status: true,
  remoteNumber: true,
  taskId: true,
  startedAt: true,
  endedAt: true,
});
/** The fields that the dialing rules read. */
export type RecentCall = z.infer<typeof recentCallSchema>;

/** Returns the calls with any of `phones` that may have started today, in any time zone. */
export async function loadRecentCalls(
  firestore: Firestore,
  orgId: string,
  phones: string[],
  now: Date,
): Promise<RecentCall[]> {
  if (phones.length === 0) return [];
  const uniquePhones = new Set(phones);
  const query = getCollection(firestore, orgId, 'calls')
    .where('startedAt', '>=', subHours(now, MAX_DAY_LENGTH_HOURS))
    .select(...recentCallSchema.keyof().options)
    .withConverter(createConverter(recentCallSchema));
  if (uniquePhones.size <= MAX_IN_FILTER_LENGTH) {
    return listDocuments(query.where('remoteNumber', 'in', [...uniquePhones]));
  }
  // One query for the organization's day replaces one query per MAX_IN_FILTER_LENGTH numbers.
  const calls = await listDocuments(query);
  return calls.filter(
    ({ remoteNumber }) => remoteNumber !== null && uniquePhones.has(remoteNumber),
  );
}
