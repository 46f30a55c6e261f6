import { type CollectionName, getCollectionPath } from '@callega/core/documents';
import { readStackSettings } from '@callega/dev/functions/stackSettings';
import { type CallControls, FAST_AI_SPEED_FACTOR } from '@callega/dev/shared/callControls';
import type { DevOrganization } from '@callega/dev/shared/devApi';
import { createDevClient } from '@callega/dev/shared/devClient';
import { getPorts, LOOPBACK_HOST } from '@callega/dev/shared/ports';
import { DEV_PROJECT_ID } from '@callega/dev/shared/settings';
import { expect } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDocs,
  getFirestore,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore/lite';

import { TEST_TIME } from '../../support/documents';

const POLL_INTERVAL_MS = 150;

export const { basePort } = readStackSettings();
export const devClient = createDevClient({ basePort });

const firestore = getFirestore(initializeApp({ projectId: DEV_PROJECT_ID }, 'server'));
// "owner" is the emulator's administrator token, to which the rules do not apply.
connectFirestoreEmulator(firestore, LOOPBACK_HOST, getPorts(basePort).firestore, {
  mockUserToken: 'owner',
});

/** The current test's organization, with the admin Sanne Verhoeven and Thomas de Wit. */
export let organization: DevOrganization & { adminId: string; recruiterId: string };

export async function setUpOrganization() {
  await setClock(TEST_TIME.toISOString());
  const provisioned = await devClient.createOrganization({});
  const { admin, recruiters, userIds } = provisioned;
  organization = {
    ...provisioned,
    adminId: userIds[admin.email],
    recruiterId: userIds[recruiters[0].email],
  };
  await setCallControls({ speedFactor: 10, aiSpeedFactor: FAST_AI_SPEED_FACTOR });
}

/** Ends the calls and deletes the waiting tasks, which a later test's clock would make due. */
export async function tearDownOrganization() {
  for (const { callId } of await listGatewayCalls()) await devClient.hangUpCall({ callId });
  for (const { id, status } of await readDocuments('aiTasks')) {
    if (status === 'ready') await deleteDoc(doc(getCollection('aiTasks'), id));
  }
}

export function setClock(time: string) {
  return devClient.setClock({ time });
}

export function setCallControls(controls: Partial<CallControls>) {
  return devClient.setCallControls({ orgId: organization.orgId, ...controls });
}

export function setSubscriptionActive(subscriptionActive: boolean) {
  return devClient.updateOrganization({ orgId: organization.orgId, subscriptionActive });
}

/** Returns the calls between people as the phone network saw them. */
export function listGatewayCalls() {
  return devClient.listCalls({ orgId: organization.orgId });
}

function getCollection(collectionName: CollectionName) {
  return collection(firestore, getCollectionPath(organization.orgId, collectionName));
}

export async function readDocuments(collectionName: CollectionName) {
  const snapshot = await getDocs(getCollection(collectionName));
  return snapshot.docs.map((document) => document.data());
}

/** Waits until the server's collection matches `expectedDocuments` in length and given fields. */
export function expectDocuments(collectionName: CollectionName, expectedDocuments: object[]) {
  return waitFor(
    async () => expect(await readDocuments(collectionName)).toMatchObject(expectedDocuments),
    { interval: POLL_INTERVAL_MS },
  );
}

async function readCallTokens() {
  const users = await readDocuments('users');
  return users.flatMap((user) => user.deviceCallToken ?? []);
}

/** Waits until the server holds the push token of `tokenCount` members. */
export function expectPushTokenCount(tokenCount: number) {
  return waitFor(async () => expect(await readCallTokens()).toHaveLength(tokenCount), {
    interval: POLL_INTERVAL_MS,
  });
}

export function writeDocument(collectionName: CollectionName, document: { id: string }) {
  return setDoc(doc(getCollection(collectionName), document.id), {
    ...document,
    orgId: organization.orgId,
    serverUpdatedAt: serverTimestamp(),
  });
}
