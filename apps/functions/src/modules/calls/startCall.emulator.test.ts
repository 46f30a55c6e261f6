import { expect, test } from 'vitest';

import { CONTACT_NUMBER, createCallBackend } from '../../../../../tests/support/callBackend';
import { buildCall, buildContact, TEST_TIME } from '../../../../../tests/support/documents';

const OTHER_NUMBER = '+31201112233';
const ENDED = { status: 'completed', endedAt: TEST_TIME } as const;
const HUMAN_CALL = buildCall({ ...ENDED, id: 'human-call' });
const AI_CALL = buildCall({ ...ENDED, id: 'ai-call', agent: 'ai' });

test('creates a ringing call', async () => {
  const backend = await createCallBackend();

  const response = await backend.startHumanCall();

  expect(response).toEqual({ status: 'started' });
  expect(await backend.readCollection('calls')).toEqual([
    buildCall({ serverUpdatedAt: expect.any(Date) }),
  ]);
});

test.each([
  ['links the contact that has the number', { contactId: null }, 'contact-1'],
  ['links no contact to an unsaved number', { contactId: null, phoneNumber: OTHER_NUMBER }, null],
  ['keeps a contactId that has not synced yet', { contactId: 'unsynced' }, 'unsynced'],
])('%s', async (_name, request, expectedContactId) => {
  const backend = await createCallBackend();

  await backend.startHumanCall(request);

  expect((await backend.readDocument('calls', 'call-1'))?.contactId).toBe(expectedContactId);
});

test('does not link a deleted contact', async () => {
  const backend = await createCallBackend();
  await backend.writeDocuments('contacts', buildContact({ deletedAt: TEST_TIME }));

  await backend.startHumanCall();

  expect(await backend.readDocument('calls', 'call-1')).toMatchObject({ contactId: null });
});

test.each([
  ['+31112', 'emergencyNumber'],
  ['+319001234567', 'premiumNumber'],
])('refuses %s as %s', async (phoneNumber, reason) => {
  const backend = await createCallBackend();

  const response = backend.startHumanCall({ phoneNumber });

  await expect(response).rejects.toMatchObject({ details: { reason } });
});

test('refuses a call during a subscription lapse', async () => {
  const backend = await createCallBackend();
  await backend.updateOrganization({ subscriptionActive: false });

  const response = backend.startHumanCall();

  await expect(response).rejects.toMatchObject({ details: { reason: 'subscriptionInactive' } });
});

test('refuses a contact that the digital colleague is calling', async () => {
  const backend = await createCallBackend();
  await backend.writeDocuments('calls', buildCall({ id: 'ai-call', agent: 'ai' }));

  const response = backend.startHumanCall();

  await expect(response).rejects.toMatchObject({ details: { reason: 'aiCallInProgress' } });
});

test('creates no third call after a human call and an AI call', async () => {
  const backend = await createCallBackend();
  await backend.writeDocuments('calls', HUMAN_CALL, AI_CALL);

  const response = await backend.startHumanCall();

  expect(response).toEqual({ status: 'dailyLimitReached', outgoingCallCount: 2 });
  expect(await backend.readDocument('calls', 'call-1')).toBeUndefined();
});

test("sums the limit over the contact's numbers, also from the dial pad", async () => {
  const backend = await createCallBackend();
  await backend.writeDocuments(
    'contacts',
    buildContact({ phones: [CONTACT_NUMBER, OTHER_NUMBER] }),
  );
  await backend.writeDocuments('calls', HUMAN_CALL, { ...AI_CALL, remoteNumber: OTHER_NUMBER });

  const response = await backend.startHumanCall({ contactId: null });

  expect(response.status).toBe('dailyLimitReached');
});

test('overrideDailyLimit allows a third call', async () => {
  const backend = await createCallBackend();
  await backend.writeDocuments('calls', HUMAN_CALL, AI_CALL);

  await backend.startHumanCall({ overrideDailyLimit: true });

  expect(await backend.readCollection('calls')).toHaveLength(3);
});

test("resets the limit at midnight in the organization's time zone", async () => {
  const backend = await createCallBackend();
  await backend.writeDocuments('calls', HUMAN_CALL, AI_CALL);
  backend.setTime(new Date('2027-01-13T00:00+01:00'));

  expect(await backend.startHumanCall()).toEqual({ status: 'started' });
});

test('a repeated request does not count against itself', async () => {
  const backend = await createCallBackend();
  await backend.writeDocuments('calls', HUMAN_CALL);
  await backend.startHumanCall();

  expect(await backend.startHumanCall()).toEqual({ status: 'started' });
  expect(await backend.readCollection('calls')).toHaveLength(2);
});

test('only one of two concurrent requests gets the last call of the day', async () => {
  const backend = await createCallBackend();
  await backend.writeDocuments('calls', HUMAN_CALL);

  const responses = await Promise.all([
    backend.startHumanCall({ callId: 'call-1' }),
    backend.startHumanCall({ callId: 'call-2' }),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual(['dailyLimitReached', 'started']);
});
