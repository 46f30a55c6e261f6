import { randomUUID } from 'node:crypto';

import type { CallKey } from '@callega/core/api';
import type { Call } from '@callega/core/documents';
import { getCollection } from '@callega/functions/src/platform/firestore';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

import { createDevGatewayClient } from '../functions/createDevGatewayClient';
import { initializeEmulatorApp } from '../functions/initializeEmulatorApp';
import { AGENCY } from '../seed/organizations';
import { createDevClient } from '../shared/devClient';
import { getEmulatorEnv } from '../shared/ports';
import { DEV_PROJECT_ID } from '../shared/settings';

export function connectFirestore(basePort: number): Firestore {
  Object.assign(process.env, getEmulatorEnv(basePort));
  return getFirestore(initializeEmulatorApp(DEV_PROJECT_ID));
}

/** Reports a finished call from a withheld number to the sample agency, as the gateway would. */
export async function reportFinishedCall(basePort: number, durationMs: number): Promise<CallKey> {
  const client = createDevGatewayClient(basePort);
  const { clockOffsetMs } = await createDevClient({ basePort }).getStatus({});
  const { orgId, callId } = await client.sendEvent({
    type: 'incomingCall',
    sipCallId: randomUUID(),
    businessNumber: AGENCY.businessNumber,
    remoteNumber: 'anonymous',
  });
  const callKey = { orgId, callId };
  const answeredAtMs = Date.now() + clockOffsetMs;
  const endedAtMs = answeredAtMs + Math.round(durationMs);
  await client.sendEvent({ type: 'answered', ...callKey, occurredAtMs: answeredAtMs });
  await client.sendEvent({
    type: 'ended',
    ...callKey,
    occurredAtMs: endedAtMs,
    endReason: 'hangUp',
  });
  return callKey;
}

/** Listens to the call, as the app does, and resolves with its first state that matches. */
export function waitForCall(
  firestore: Firestore,
  { orgId, callId }: CallKey,
  isExpected: (call: Call) => boolean,
): Promise<Call> {
  const reference = getCollection(firestore, orgId, 'calls').doc(callId);
  return new Promise((resolve, reject) => {
    const unsubscribe = reference.onSnapshot((snapshot) => {
      const call = snapshot.data();
      if (call === undefined || !isExpected(call)) return;
      unsubscribe();
      resolve(call);
    }, reject);
  });
}

export function isProcessed({ processing }: Call): boolean {
  return processing === 'done' || processing === 'failed';
}
