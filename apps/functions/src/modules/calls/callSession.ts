import type { CallKey } from '@callega/core/api';
import { type Call, getOrganizationPath } from '@callega/core/documents';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { createConverter, getCollection } from '../../platform/firestore';
import { createRefusal } from '../../platform/refusals';

/** The signalling state of a call, which only the server reads. */
const callSessionSchema = z.object({
  /** The SIP Call-ID that the gateway was authorized to dial this call with. */
  sipCallId: z.string().nullable(),
  /** An invocation of `runAiCall` has taken this call. */
  isDialStarted: z.boolean(),
  /** The remote phone rang, or may have. */
  hasRung: z.boolean(),
  hasRungAllMembers: z.boolean(),
  /** The server ended the call, and an `ended` event may still correct the time and reason. */
  isEndEstimated: z.boolean(),
});
export type CallSession = z.infer<typeof callSessionSchema>;

export const INITIAL_CALL_SESSION: CallSession = {
  sipCallId: null,
  isDialStarted: false,
  hasRung: false,
  hasRungAllMembers: false,
  isEndEstimated: false,
};

export interface CallState {
  call: Call;
  session: CallSession;
}

export function getSessionReference(
  firestore: Firestore,
  { orgId, callId }: CallKey,
): DocumentReference<CallSession, CallSession> {
  return firestore
    .doc(`${getOrganizationPath(orgId)}/callSessions/${callId}`)
    .withConverter(createConverter(callSessionSchema));
}

export async function loadCallState(
  firestore: Firestore,
  transaction: Transaction,
  callKey: CallKey,
): Promise<CallState> {
  const callReference = getCollection(firestore, callKey.orgId, 'calls').doc(callKey.callId);
  const call = (await transaction.get(callReference)).data();
  if (call === undefined) throw createRefusal('notFound', `No call has callId ${callKey.callId}`);
  const sessionSnapshot = await transaction.get(getSessionReference(firestore, callKey));
  return { call, session: sessionSnapshot.data() ?? INITIAL_CALL_SESSION };
}
