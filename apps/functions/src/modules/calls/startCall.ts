import type { CallableRequest, CallableResponses } from '@callega/core/api';
import { createRingingCall } from '@callega/core/calls';
import { countOutgoingCallsToday, isDailyLimitReached } from '@callega/core/scheduling';
import type { Firestore } from 'firebase-admin/firestore';

import { acquireLocks } from '../../platform/acquireLocks';
import { getCollection, SERVER_UPDATED_AT } from '../../platform/firestore';
import { loadOrganization } from '../../platform/loadOrganization';
import { assertOwner, assertSubscriptionActive, type Member } from '../../platform/membership';
import { createRefusal } from '../../platform/refusals';
import type { Dependencies } from '../../services/Dependencies';
import { findContactsByNumber } from './findContactsByNumber';
import { getNumberRefusalReason } from './getNumberRefusalReason';
import { loadRecentCalls, type RecentCall } from './loadRecentCalls';

interface Callee {
  contactId: string | null;
  /** The numbers that share the dialed number's daily limit, itself included. */
  phones: string[];
}

async function resolveCallee(
  firestore: Firestore,
  orgId: string,
  { contactId, phoneNumber }: CallableRequest<'startCall'>,
): Promise<Callee> {
  const [requestedSnapshot, [matchingContact]] = await Promise.all([
    contactId === null ? null : getCollection(firestore, orgId, 'contacts').doc(contactId).get(),
    findContactsByNumber(firestore, orgId, phoneNumber),
  ]);
  const requestedContact = requestedSnapshot?.data();
  const contact = requestedContact?.deletedAt === null ? requestedContact : matchingContact;
  // A contact that was just created can still be in the phone's write queue.
  const isUnsynced = contactId !== null && requestedContact === undefined;
  return {
    contactId: isUnsynced ? contactId : (contact?.id ?? null),
    phones: [...new Set([phoneNumber, ...(contact?.phones ?? [])])],
  };
}

function assertCallableNumber(phoneNumber: string): void {
  const reason = getNumberRefusalReason(phoneNumber);
  if (reason !== null) throw createRefusal(reason, `phoneNumber ${phoneNumber} cannot be dialed`);
}

function assertNoAiCallInProgress(recentCalls: RecentCall[]): void {
  const aiCall = recentCalls.find((call) => call.agent === 'ai' && call.endedAt === null);
  if (aiCall !== undefined) {
    throw createRefusal('aiCallInProgress', `AI callId ${aiCall.id} to this contact has not ended`);
  }
}

/** Approves one outgoing call. The gateway dials only calls that were created here. */
export async function startCall(
  { firestore, clock }: Dependencies,
  { user }: Member,
  request: CallableRequest<'startCall'>,
): Promise<CallableResponses['startCall']> {
  const { orgId } = user;
  assertCallableNumber(request.phoneNumber);
  const { contactId, phones } = await resolveCallee(firestore, orgId, request);
  const callReference = getCollection(firestore, orgId, 'calls').doc(request.callId);

  return firestore.runTransaction(async (transaction) => {
    const existingCall = (await transaction.get(callReference)).data();
    if (existingCall !== undefined) {
      assertOwner(user, existingCall.userId);
      return { status: 'started' };
    }
    const organization = await loadOrganization(firestore, orgId, transaction);
    assertSubscriptionActive(organization);

    await acquireLocks(firestore, transaction, orgId, phones);
    const now = clock.now();
    const calls = await loadRecentCalls(firestore, orgId, phones, now);
    assertNoAiCallInProgress(calls);
    const outgoingCallCount = countOutgoingCallsToday(calls, phones, now, organization.timeZone);
    if (isDailyLimitReached(outgoingCallCount) && !request.overrideDailyLimit) {
      return { status: 'dailyLimitReached', outgoingCallCount };
    }

    const call = createRingingCall({
      id: request.callId,
      orgId,
      userId: user.id,
      contactId,
      direction: 'out',
      agent: 'human',
      taskId: null,
      remoteNumber: request.phoneNumber,
      startedAt: now,
    });
    transaction.create(callReference, { ...call, ...SERVER_UPDATED_AT });
    return { status: 'started' };
  });
}
