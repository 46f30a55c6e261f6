import { RING_TIMEOUT_MS } from '@callega/core/api';
import { expect } from 'vitest';

import { test } from './support/fixtures';

// These tests wait for the production timeouts, so they run at the same time.

test.concurrent(
  'an incoming call that nobody answers is missed after 45 seconds',
  async ({ scenario }) => {
    const caller = await scenario.placeIncomingCall();
    const ringing = await caller.waitForEvent('CALL_RINGING');

    const closed = await caller.waitForEvent('CALL_CLOSED');

    expect(closed.receivedAtMs - ringing.receivedAtMs).toBeCloseTo(RING_TIMEOUT_MS, -4);
    const call = await scenario.waitForDocument('calls', { status: 'missed' });
    expect(call).toMatchObject({ endReason: 'noAnswer', needsAttention: true });
  },
);

test.concurrent('an outgoing call that nobody answers ends as noAnswer', async ({ scenario }) => {
  const { phone, remoteParty } = await scenario.placeOutgoingCall({ answerMode: 'manual' });

  await remoteParty.waitForEvent('CALL_CLOSED');

  expect(await phone.waitForEvent('ended')).toMatchObject({ reason: 'noAnswer' });
  const call = await scenario.waitForDocument('calls', { status: 'missed' });
  expect(call.endReason).toBe('noAnswer');
});

test.concurrent(
  'the gateway ends the call of a phone that stays offline',
  async ({ scenario, stack }) => {
    const { phone, remoteParty } = await scenario.placeOutgoingCall({ isSilent: true });
    await phone.waitForEvent('active');

    await phone.terminate();

    await remoteParty.waitForEvent('CALL_CLOSED');
    await scenario.waitForDocument('calls', { status: 'completed' });
    const bye = stack.carrier.listMessages(remoteParty.phoneNumber).at(-1);
    expect(bye).toContain(`From: <sip:${scenario.businessNumber}@`);
  },
);
