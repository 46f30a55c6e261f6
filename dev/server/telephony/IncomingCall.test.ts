import { RING_ALL_MEMBERS_DELAY_MS, RING_TIMEOUT_MS } from '@callega/core/api';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import {
  BUSINESS_NUMBER,
  createSimulatedTelephony,
} from '../../../tests/support/simulatedTelephony';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function ringBusinessNumber() {
  const telephony = createSimulatedTelephony();
  const owner = telephony.connectPhone('owner');
  const ownerTablet = telephony.connectPhone('owner');
  const colleague = telephony.connectPhone('colleague');
  const callId = await telephony.simulator.startIncomingCall(BUSINESS_NUMBER, '+31612345678');
  return { ...telephony, owner, ownerTablet, colleague, callId };
}

test('rings only the owner at first', async () => {
  const { owner, colleague } = await ringBusinessNumber();

  await vi.advanceTimersByTimeAsync(RING_ALL_MEMBERS_DELAY_MS - 1);

  expect([owner.events, colleague.events]).toEqual([['incoming'], []]);
});

test('rings each member once after 15 s', async () => {
  const { owner, colleague } = await ringBusinessNumber();

  await vi.advanceTimersByTimeAsync(RING_ALL_MEMBERS_DELAY_MS);

  expect([owner.events, colleague.events]).toEqual([['incoming'], ['incoming']]);
});

test('is missed after 45 s', async () => {
  const { gatewayEvents } = await ringBusinessNumber();

  await vi.advanceTimersByTimeAsync(RING_TIMEOUT_MS);

  expect(gatewayEvents.at(-1)).toBe('ended:noAnswer');
});

test('stops ringing when the caller gives up', async () => {
  const { simulator, callId, owner } = await ringBusinessNumber();

  await simulator.getCall(callId).hangUp();

  expect(owner.events).toEqual(['incoming', 'ended:cancelled']);
});

test('stays connected past the ring timeout once answered', async () => {
  const { callId, owner } = await ringBusinessNumber();

  await owner.callService.answerCall(callId);
  await vi.runAllTimersAsync();

  expect(owner.events).toEqual(['incoming', 'connecting', 'active']);
});

test('tells the owner that a colleague answered', async () => {
  const { callId, owner, colleague } = await ringBusinessNumber();
  await vi.advanceTimersByTimeAsync(RING_ALL_MEMBERS_DELAY_MS);

  await colleague.callService.answerCall(callId);

  expect(owner.events).toEqual(['incoming', 'ended:answeredElsewhere']);
});

test("tells the member's other device that the call was answered", async () => {
  const { callId, owner, ownerTablet } = await ringBusinessNumber();

  await owner.callService.answerCall(callId);

  expect(ownerTablet.events).toEqual(['incoming', 'ended:answeredElsewhere']);
});

test('rings the colleagues at once when the owner declines', async () => {
  const { callId, owner, colleague } = await ringBusinessNumber();

  await owner.callService.declineCall(callId);

  expect(colleague.events).toEqual(['incoming']);
});

test('ends when every member has declined', async () => {
  const { callId, owner, colleague, gatewayEvents } = await ringBusinessNumber();

  await owner.callService.declineCall(callId);
  await colleague.callService.declineCall(callId);

  expect(gatewayEvents.at(-1)).toBe('ended:declined');
});

test('ends the current call when a second one is answered', async () => {
  const { simulator, callId, owner } = await ringBusinessNumber();
  await owner.callService.answerCall(callId);
  const secondCallId = await simulator.startIncomingCall(BUSINESS_NUMBER, null);

  await owner.callService.answerCall(secondCallId);

  expect(simulator.listCalls().map((call) => call.status)).toEqual(['ended', 'active']);
});
