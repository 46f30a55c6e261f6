import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { expect, test } from 'vitest';

import { CONTACT_NUMBER, createCallBackend } from '../../../../../tests/support/callBackend';
import { buildAiTask, buildCall, TEST_TIME } from '../../../../../tests/support/documents';
import { abortCall } from './abortCall';
import { failTimedOutCalls } from './failTimedOutCalls';

const CALL_EVENT = { orgId: 'org-1', callId: 'call-1', occurredAtMs: TEST_TIME.getTime() };

/** Starts `call-1` as the contact's second call of the day. */
async function startSecondCall() {
  const backend = await createCallBackend();
  const firstCall = buildCall({ id: 'first', status: 'completed', endedAt: TEST_TIME });
  await backend.writeDocuments('calls', firstCall);
  await backend.startHumanCall();
  return {
    ...backend,
    readCall: () => backend.readDocument('calls', 'call-1'),
    authorizeCall: () =>
      backend.sendEvent({
        ...CALL_EVENT,
        type: 'authorizeCall',
        sipCallId: 'sip-1',
        userId: 'user-1',
        phoneNumber: CONTACT_NUMBER,
      }),
  };
}

test('a call that failed before ringing is not counted', async () => {
  const backend = await startSecondCall();

  await backend.sendEvent({ ...CALL_EVENT, type: 'ended', endReason: 'failed' });

  expect((await backend.startHumanCall({ callId: 'third' })).status).toBe('started');
});

test('a failed call is counted when its ringing event arrives late', async () => {
  const backend = await startSecondCall();
  await backend.sendEvent({ ...CALL_EVENT, type: 'ended', endReason: 'failed' });

  await backend.sendEvent({ ...CALL_EVENT, type: 'ringing' });

  expect((await backend.startHumanCall({ callId: 'third' })).status).toBe('dailyLimitReached');
});

test("the end of the day's second call moves a ready task to the next day", async () => {
  const backend = await startSecondCall();
  await backend.writeDocuments('aiTasks', buildAiTask());

  await backend.sendEvent({ ...CALL_EVENT, type: 'ended', endReason: 'noAnswer' });

  expect(await backend.readDocument('aiTasks', 'task-1')).toMatchObject({
    nextAttemptAt: new Date('2027-01-13T09:00+01:00'),
    waitReason: 'dailyLimit',
  });
});

test('abortCall fails a call that never reached the gateway', async () => {
  const backend = await startSecondCall();

  await abortCall(backend.dependencies, backend.member, { callId: 'call-1' });

  expect(await backend.readCall()).toMatchObject({ status: 'failed', processing: 'done' });
});

test('abortCall leaves a dialed call to the gateway', async () => {
  const backend = await startSecondCall();
  await backend.authorizeCall();

  await abortCall(backend.dependencies, backend.member, { callId: 'call-1' });

  expect(await backend.readCall()).toMatchObject({ status: 'ringing' });
});

test("abortCall refuses a colleague's call", async () => {
  const backend = await startSecondCall();

  const response = abortCall(backend.dependencies, backend.colleague, { callId: 'call-1' });

  await expect(response).rejects.toMatchObject({ details: { reason: 'notOwner' } });
});

test('an aborted call is not authorized', async () => {
  const backend = await startSecondCall();
  await abortCall(backend.dependencies, backend.member, { callId: 'call-1' });

  expect((await backend.authorizeCall()).status).toBe(403);
});

test.each([
  ['ringing', 5],
  ['failed', 6],
])('a call that was never dialed is %s after %i minutes', async (status, elapsedMin) => {
  const backend = await startSecondCall();
  backend.setTime(addMinutes(TEST_TIME, elapsedMin));

  await failTimedOutCalls(backend.dependencies);

  expect(await backend.readCall()).toMatchObject({ status });
});

test('a dialed call that timed out is still counted', async () => {
  const backend = await startSecondCall();
  await backend.authorizeCall();
  backend.setTime(addMinutes(TEST_TIME, 6));

  await failTimedOutCalls(backend.dependencies);

  expect(await backend.readCall()).toMatchObject({ status: 'missed', endReason: 'failed' });
});

test.each([
  ['active', 3],
  ['completed', 4],
])('an answered call without an end is %s after %i hours', async (status, elapsedHours) => {
  const backend = await startSecondCall();
  await backend.sendEvent({ ...CALL_EVENT, type: 'answered' });
  backend.setTime(addHours(TEST_TIME, elapsedHours));

  await failTimedOutCalls(backend.dependencies);

  expect(await backend.readCall()).toMatchObject({ status });
});
