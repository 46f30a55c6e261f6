import { createHash } from 'node:crypto';

import type { GatewayEventOf, GatewayResponses } from '@callega/core/api';
import { createRingingCall, type NewCallFields } from '@callega/core/calls';
import { getDefaultCountry } from '@callega/core/contacts';
import type { Call } from '@callega/core/documents';
import type { Firestore } from 'firebase-admin/firestore';

import { getCollection, SERVER_UPDATED_AT } from '../../platform/firestore';
import type { Dependencies } from '../../services/Dependencies';
import { recordCallProgress } from '../calls/recordCallProgress';
import { ringUsers } from '../notifications/ringUsers';
import { findCalledOrganization } from './findCalledOrganization';
import { routeIncomingCall } from './routeIncomingCall';
import { parseCallerNumber } from './trunkNumbers';

/** The id is a hash of `sipCallId`, so a repeated event finds the call that the first created. */
function deriveCallId(sipCallId: string): string {
  return createHash('sha256').update(sipCallId).digest('hex').slice(0, 32);
}

async function getOrCreateCall(
  firestore: Firestore,
  fields: NewCallFields,
): Promise<{ call: Omit<Call, 'serverUpdatedAt'>; isCreated: boolean }> {
  const callReference = getCollection(firestore, fields.orgId, 'calls').doc(fields.id);
  return firestore.runTransaction(async (transaction) => {
    const existingCall = (await transaction.get(callReference)).data();
    if (existingCall !== undefined) return { call: existingCall, isCreated: false };
    const call = createRingingCall(fields);
    transaction.create(callReference, { ...call, ...SERVER_UPDATED_AT });
    return { call, isCreated: true };
  });
}

export async function handleIncomingCall(
  dependencies: Dependencies,
  event: GatewayEventOf<'incomingCall'>,
): Promise<GatewayResponses['incomingCall']> {
  const { firestore, clock } = dependencies;
  const organization = await findCalledOrganization(firestore, event.businessNumber);
  const defaultCountry = getDefaultCountry(organization.businessNumber);
  const remoteNumber = parseCallerNumber(event.remoteNumber, defaultCountry);
  const { userId, contact } = await routeIncomingCall(firestore, organization.id, remoteNumber);

  const { call, isCreated } = await getOrCreateCall(firestore, {
    id: deriveCallId(event.sipCallId),
    orgId: organization.id,
    userId,
    contactId: contact?.id ?? null,
    direction: 'in',
    agent: 'human',
    taskId: null,
    remoteNumber,
    startedAt: clock.now(),
  });
  const callKey = { orgId: call.orgId, callId: call.id };
  const response = { ...callKey, language: contact?.language ?? organization.language };

  if (call.status !== 'ringing') return { ...response, userIds: [] };
  if (!organization.subscriptionActive) {
    await recordCallProgress(dependencies, callKey, () => ({
      end: { endedAt: call.startedAt, endReason: 'noAnswer', isEstimated: true },
    }));
    return { ...response, userIds: [] };
  }
  if (isCreated) await ringUsers(dependencies, call, [call.userId]);
  return { ...response, userIds: [call.userId] };
}
