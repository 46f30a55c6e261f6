import type { GatewayEventOf, GatewayResponses } from '@callega/core/api';
import { HttpsError } from 'firebase-functions/https';

import { getCollection } from '../../platform/firestore';
import { loadMember, type Member } from '../../platform/membership';
import type { Dependencies } from '../../services/Dependencies';
import { type CallState, getSessionReference, loadCallState } from '../calls/callSession';

function getAuthorizationError(
  event: GatewayEventOf<'authorizeCall'>,
  { organization }: Member,
  { call, session }: CallState,
): string | null {
  if (!organization.subscriptionActive) return 'subscriptionActive is false';
  if (call.direction !== 'out') return `direction is ${call.direction}`;
  if (call.status !== 'ringing') return `status is ${call.status}`;
  if (call.userId !== event.userId) return `userId ${event.userId} did not start it`;
  if (call.remoteNumber !== event.phoneNumber) return 'phoneNumber is not the approved number';
  if (session.sipCallId !== null && session.sipCallId !== event.sipCallId) {
    return 'it was authorized for another sipCallId';
  }
  return null;
}

/** Lets the gateway dial an approved call once. A repeat with the same `sipCallId` is a retry. */
export async function authorizeCall(
  { firestore }: Dependencies,
  event: GatewayEventOf<'authorizeCall'>,
): Promise<GatewayResponses['authorizeCall']> {
  const { orgId, callId, sipCallId } = event;
  const member = await loadMember(firestore, orgId, event.userId);

  const { agent, contactId } = await firestore.runTransaction(async (transaction) => {
    const state = await loadCallState(firestore, transaction, event);
    const error = getAuthorizationError(event, member, state);
    if (error !== null) {
      throw new HttpsError('permission-denied', `callId ${callId} is refused: ${error}`);
    }
    transaction.set(getSessionReference(firestore, event), { ...state.session, sipCallId });
    return state.call;
  });

  const contacts = getCollection(firestore, orgId, 'contacts');
  const contact = contactId === null ? undefined : (await contacts.doc(contactId).get()).data();
  const { businessNumber, language } = member.organization;
  return { callerId: businessNumber, agent, language: contact?.language ?? language };
}
