import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { RING_TIMEOUT_MS } from '@callega/core/api';

import { conductInterview } from './support/conductInterview';
import { test } from './support/fixtures';

// These tests wait for the production timeouts and retries, so they run at the same time.

test.concurrent(
  'an incoming call that nobody answers is missed after 45 seconds',
  async ({ expect, scenario }) => {
    const caller = await scenario.placeIncomingCall();
    const ringing = await caller.waitForEvent('CALL_RINGING');

    const closed = await caller.waitForEvent('CALL_CLOSED');

    expect(closed.receivedAtMs - ringing.receivedAtMs).toBeCloseTo(RING_TIMEOUT_MS, -4);
    const call = await scenario.waitForDocument('calls', { status: 'missed' });
    expect(call).toMatchObject({ endReason: 'noAnswer', needsAttention: true });
  },
);

test.concurrent(
  'an outgoing call that nobody answers ends as noAnswer',
  async ({ expect, scenario }) => {
    const { phone, remoteParty } = await scenario.placeOutgoingCall({ answerMode: 'manual' });

    await remoteParty.waitForEvent('CALL_CLOSED');

    expect(await phone.waitForEvent('ended')).toMatchObject({ reason: 'noAnswer' });
    const call = await scenario.waitForDocument('calls', { status: 'missed' });
    expect(call.endReason).toBe('noAnswer');
  },
);

test.concurrent(
  'the gateway ends the call of a phone that stays offline',
  async ({ expect, scenario, stack }) => {
    const { phone, remoteParty } = await scenario.placeOutgoingCall({ isSilent: true });
    await phone.waitForEvent('active');

    await phone.terminate();

    await remoteParty.waitForEvent('CALL_CLOSED');
    await scenario.waitForDocument('calls', { status: 'completed' });
    const bye = stack.carrier.listMessages(remoteParty.phoneNumber).at(-1);
    expect(bye).toContain(`From: <sip:${scenario.businessNumber}@`);
  },
);

test.concurrent(
  'a recording survives an outage of the object store',
  async ({ expect, scenario, stack }) => {
    await stack.objectStore.stop();
    const callId = await conductInterview(scenario);
    await scenario.waitForDocument('calls', { processingError: 'uploadFailed' });

    await stack.objectStore.start();
    await scenario.admin.callFunction('retryProcessing', { callId });

    const call = await scenario.waitForDocument('calls', { processing: 'done' });
    expect(call.summary).toMatchObject({ hoursPerWeek: 32, travelTimeMin: 40 });
    const spoolDirectory = path.join(stack.gateway.recordingDirectory, 'uploads');
    await expect.poll(async () => (await readdir(spoolDirectory)).join()).not.toContain(callId);
  },
);
