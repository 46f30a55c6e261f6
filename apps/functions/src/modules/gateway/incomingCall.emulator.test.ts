import type { GatewayEventOf, GatewayResponses } from '@callega/core/api';
import { subDays } from 'date-fns/subDays';
import { expect, test } from 'vitest';

import { CONTACT_NUMBER, createCallBackend } from '../../../../../tests/support/callBackend';
import {
  buildCall,
  buildContact,
  buildOrganization,
  TEST_TIME,
} from '../../../../../tests/support/documents';
import { getOrganizations } from '../../platform/firestore';

const INCOMING_EVENT: GatewayEventOf<'incomingCall'> = {
  type: 'incomingCall',
  sipCallId: 'sip-1@trunk.example.com',
  businessNumber: '+31201234567',
  remoteNumber: CONTACT_NUMBER,
};

async function receiveCall(
  backend: Awaited<ReturnType<typeof createCallBackend>>,
  overrides: Partial<typeof INCOMING_EVENT> = {},
) {
  const { body } = await backend.sendEvent({ ...INCOMING_EVENT, ...overrides });
  const { orgId, callId, userIds } = body as GatewayResponses['incomingCall'];
  return {
    userIds,
    event: { orgId, callId, occurredAtMs: TEST_TIME.getTime() },
    readCall: () => backend.readDocument('calls', callId),
  };
}

test('rings the member who last called the number', async () => {
  const backend = await createCallBackend();
  await backend.writeDocuments(
    'calls',
    buildCall({ id: 'older', userId: 'user-1', startedAt: subDays(TEST_TIME, 9) }),
    buildCall({ id: 'newer', userId: 'user-2', startedAt: subDays(TEST_TIME, 8) }),
    buildCall({ id: 'incoming', userId: 'user-1', direction: 'in' }),
  );

  expect((await receiveCall(backend)).userIds).toEqual(['user-2']);
});

test("rings the contact's owner when the last caller is no longer a member", async () => {
  const backend = await createCallBackend();
  await backend.writeDocuments('contacts', buildContact({ ownerId: 'user-2' }));
  await backend.writeDocuments('calls', buildCall({ userId: 'removed-user' }));

  const { readCall } = await receiveCall(backend);

  expect(await readCall()).toMatchObject({ userId: 'user-2', contactId: 'contact-1' });
});

test.each([
  ['an unknown', '0687654321', '+31687654321'],
  ['a withheld', 'anonymous', null],
])('rings an admin for %s number', async (_name, input, remoteNumber) => {
  const backend = await createCallBackend();
  await backend.writeDocuments(
    'users',
    { ...backend.member.user, isAdmin: false },
    { ...backend.colleague.user, isAdmin: true },
  );

  const { readCall } = await receiveCall(backend, { remoteNumber: input });

  expect(await readCall()).toMatchObject({ userId: 'user-2', contactId: null, remoteNumber });
});

test.each(['31201234567', '0031201234567', '0201234567'])(
  'finds the organization of the business number %s',
  async (businessNumber) => {
    const backend = await createCallBackend();

    expect((await receiveCall(backend, { businessNumber })).event.orgId).toBe('org-1');
  },
);

test('responds 404 to an unknown business number', async () => {
  const backend = await createCallBackend();

  const response = await backend.sendEvent({ ...INCOMING_EVENT, businessNumber: '+31207654321' });

  expect(response.status).toBe(404);
});

test('responds 404 to a national number that fits two organizations', async () => {
  const backend = await createCallBackend();
  const organization = buildOrganization({ id: 'org-2', businessNumber: '+49201234567' });
  await getOrganizations(backend.dependencies.firestore).doc('org-2').set(organization);

  const response = await backend.sendEvent({ ...INCOMING_EVENT, businessNumber: '0201234567' });

  expect(response.status).toBe(404);
});

test('a repeated event gives one call and one push', async () => {
  const backend = await createCallBackend();
  await receiveCall(backend);

  const { userIds } = await receiveCall(backend);

  expect(userIds).toEqual(['user-1']);
  expect(await backend.readCollection('calls')).toHaveLength(1);
  expect(backend.pushes).toEqual(['incomingCall to user-1']);
});

test('ringAllMembers pushes once to each member', async () => {
  const backend = await createCallBackend();
  const { event } = await receiveCall(backend);
  await backend.sendEvent({ ...event, type: 'ringAllMembers' });

  const { body } = await backend.sendEvent({ ...event, type: 'ringAllMembers' });

  expect(body).toEqual({ userIds: ['user-1', 'user-2'] });
  expect(backend.pushes).toEqual(['incomingCall to user-1', 'incomingCall to user-2']);
});

test('ringAllMembers rings nobody after the answer', async () => {
  const backend = await createCallBackend();
  const { event } = await receiveCall(backend);
  await backend.sendEvent({ ...event, type: 'answered', userId: 'user-1' });

  const { body } = await backend.sendEvent({ ...event, type: 'ringAllMembers' });

  expect(body).toEqual({ userIds: [] });
});

test('the member who answers owns the call', async () => {
  const backend = await createCallBackend();
  const { event, readCall } = await receiveCall(backend);

  await backend.sendEvent({ ...event, type: 'answered', userId: 'user-2' });

  expect(await readCall()).toMatchObject({ status: 'active', userId: 'user-2' });
});

test('a missed call needs attention and notifies its owner once', async () => {
  const backend = await createCallBackend();
  const { event, readCall } = await receiveCall(backend);

  await backend.sendEvent({ ...event, type: 'ended', endReason: 'noAnswer' });
  await backend.sendEvent({ ...event, type: 'ended', endReason: 'noAnswer' });

  expect(await readCall()).toMatchObject({ needsAttention: true, attentionReasons: ['missed'] });
  expect(backend.pushes).toEqual(['incomingCall to user-1', 'missedCall to user-1']);
});

test('a call during a subscription lapse is missed without ringing', async () => {
  const backend = await createCallBackend();
  await backend.updateOrganization({ subscriptionActive: false });

  const { userIds, readCall } = await receiveCall(backend);

  expect(userIds).toEqual([]);
  expect(await readCall()).toMatchObject({ status: 'missed', needsAttention: true });
  expect(backend.pushes).toEqual(['missedCall to user-1']);
});
