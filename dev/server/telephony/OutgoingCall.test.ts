import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import {
  BUSINESS_NUMBER,
  createSimulatedTelephony,
  RECORDING_DURATION_MS,
} from '../../../tests/support/simulatedTelephony';
import type { RemoteBehavior } from '../../shared/callControls';

const DIAL_REQUEST = { callId: 'call-1', phoneNumber: '+31612345678', displayName: 'Mila' };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function dialAndWait(remoteBehavior: RemoteBehavior) {
  const telephony = createSimulatedTelephony(remoteBehavior);
  const phone = telephony.connectPhone('owner');
  await phone.callService.dial(DIAL_REQUEST);
  await vi.runAllTimersAsync();
  return { ...telephony, ...phone };
}

test.each([
  ['answers', ['ringing', 'active']],
  ['noAnswer', ['ringing', 'ended:noAnswer']],
  ['busy', ['ended:busy']],
  ['fails', ['ended:failed']],
  ['hangsUp', ['ringing', 'active', 'ended:hangUp']],
  ['reconnects', ['ringing', 'active', 'reconnecting', 'active']],
] as const)('remoteBehavior %s gives the app %j', async (remoteBehavior, expectedEvents) => {
  const { events } = await dialAndWait(remoteBehavior);

  expect(events).toEqual(expectedEvents);
});

test("reports an answered call in the gateway's order", async () => {
  const { callService, gatewayEvents } = await dialAndWait('answers');

  await callService.hangUp();

  expect(gatewayEvents).toEqual(['authorizeCall', 'ringing', 'answered', 'ended:hangUp']);
});

test('reports the duration of the recording for a call that is hung up earlier', async () => {
  const { callService, eventTimesMs } = await dialAndWait('answers');

  await callService.hangUp();

  expect(eventTimesMs.ended - eventTimesMs.answered).toBe(RECORDING_DURATION_MS);
});

test('records the caller ID that Functions authorized', async () => {
  const { simulator } = await dialAndWait('answers');

  expect(simulator.listCalls()).toMatchObject([{ callId: 'call-1', callerId: BUSINESS_NUMBER }]);
});

test('uploads one recording when both parties hang up at once', async () => {
  const { callService, simulator, uploadRecording } = await dialAndWait('answers');

  await Promise.all([callService.hangUp(), simulator.getCall('call-1').hangUp()]);

  expect(uploadRecording).toHaveBeenCalledOnce();
});

test('uploads no recording of an unanswered call', async () => {
  const { uploadRecording } = await dialAndWait('noAnswer');

  expect(uploadRecording).not.toHaveBeenCalled();
});

test('cancels a call that is hung up before dial resolves', async () => {
  const { connectPhone, gatewayEvents } = createSimulatedTelephony();
  const { callService } = connectPhone('owner');

  await Promise.all([callService.dial(DIAL_REQUEST), callService.hangUp()]);
  await vi.runAllTimersAsync();

  expect(gatewayEvents).toEqual(['authorizeCall', 'ended:cancelled']);
});
