import { expect, test } from 'vitest';

import { CONTACT_NUMBER, createCallBackend } from '../../../../../tests/support/callBackend';
import { buildContact, TEST_TIME } from '../../../../../tests/support/documents';
import { getCollection } from '../../platform/firestore';
import { handleGatewayRequest } from './handleGatewayRequest';

const CALL_KEY = { orgId: 'org-1', callId: 'call-1' };
const AUTHORIZE_EVENT = {
  ...CALL_KEY,
  type: 'authorizeCall',
  sipCallId: 'sip-1',
  userId: 'user-1',
  phoneNumber: CONTACT_NUMBER,
} as const;

async function createBackendWithCall() {
  const backend = await createCallBackend();
  await backend.startHumanCall();
  return backend;
}

test.each([undefined, 'Bearer wrong-secret'])(
  'responds 401 to the authorization %s',
  async (authorization) => {
    const { dependencies } = await createBackendWithCall();

    const response = await handleGatewayRequest(dependencies, {
      authorization,
      body: AUTHORIZE_EVENT,
    });

    expect(response.status).toBe(401);
  },
);

test('responds 400 and names the malformed field', async () => {
  const backend = await createCallBackend();

  const response = await backend.sendEvent({ ...AUTHORIZE_EVENT, sipCallId: '' });

  expect(response).toEqual({ status: 400, body: { error: expect.stringContaining('sipCallId') } });
});

test('responds 400 to a time in microseconds', async () => {
  const backend = await createBackendWithCall();
  const occurredAtMs = TEST_TIME.getTime() * 1000;

  const response = await backend.sendEvent({ ...CALL_KEY, type: 'answered', occurredAtMs });

  expect(response.status).toBe(400);
});

test('responds 404 to an unknown call', async () => {
  const backend = await createCallBackend();

  expect((await backend.sendEvent(AUTHORIZE_EVENT)).status).toBe(404);
});

test("authorizes with the business number and the contact's language", async () => {
  const backend = await createBackendWithCall();
  await backend.writeDocuments('contacts', buildContact({ language: 'nl' }));

  expect(await backend.sendEvent(AUTHORIZE_EVENT)).toEqual({
    status: 200,
    body: { callerId: '+31201234567', agent: 'human', language: 'nl' },
  });
});

test.each([
  ['the same sipCallId', 200, 'sip-1'],
  ['another sipCallId', 403, 'sip-2'],
])('responds to a second authorization for %s with %i', async (_name, status, sipCallId) => {
  const backend = await createBackendWithCall();
  await backend.sendEvent(AUTHORIZE_EVENT);

  expect((await backend.sendEvent({ ...AUTHORIZE_EVENT, sipCallId })).status).toBe(status);
});

test.each([
  ['number', { phoneNumber: '+31687654321' }],
  ['user', { userId: 'user-2' }],
])('refuses a %s other than the approved one', async (_name, overrides) => {
  const backend = await createBackendWithCall();

  expect((await backend.sendEvent({ ...AUTHORIZE_EVENT, ...overrides })).status).toBe(403);
});

test('refuses a call whose subscription lapsed after the approval', async () => {
  const backend = await createBackendWithCall();
  await backend.updateOrganization({ subscriptionActive: false });

  expect((await backend.sendEvent(AUTHORIZE_EVENT)).status).toBe(403);
});

test('refuses a member who was removed after the approval', async () => {
  const backend = await createBackendWithCall();
  await getCollection(backend.dependencies.firestore, 'org-1', 'users').doc('user-1').delete();

  expect((await backend.sendEvent(AUTHORIZE_EVENT)).status).toBe(403);
});

test('a live call finishes during a subscription lapse', async () => {
  const backend = await createBackendWithCall();
  const answeredAtMs = TEST_TIME.getTime();
  await backend.sendEvent({ ...CALL_KEY, type: 'answered', occurredAtMs: answeredAtMs });
  await backend.updateOrganization({ subscriptionActive: false });

  const occurredAtMs = answeredAtMs + 90_000;
  await backend.sendEvent({ ...CALL_KEY, type: 'ended', endReason: 'hangUp', occurredAtMs });

  expect(await backend.readDocument('calls', 'call-1')).toMatchObject({
    status: 'completed',
    durationSec: 90,
    processing: 'pending',
  });
});
