import { expect } from 'vitest';

import { waitForTone } from './support/audio';
import { test } from './support/fixtures';
import { waitUntil } from './support/waitUntil';

/** A pair with outdated ICE credentials gets fewer answers before the gateway rejects it. */
const MIN_ANSWERED_CHECK_COUNT = 4;

test('after each network change, the audio moves to a new direct path', async ({ scenario }) => {
  const { phone } = await scenario.placeOutgoingCall();
  await waitForTone(phone, 'remoteParty');

  for (const changeCount of [1, 2]) {
    await phone.changeNetwork();

    const path = await waitUntil('the new path is stable', async () => {
      const currentPath = await phone.getMediaPath();
      return currentPath.answeredCheckCount >= MIN_ANSWERED_CHECK_COUNT && currentPath;
    });
    const reconnections = (await phone.getEvents()).filter(({ type }) => type === 'reconnecting');
    expect(path.isRelayed).toBe(false);
    expect(path.bytesReceived).toBeGreaterThan(0);
    expect(reconnections).toHaveLength(changeCount);
  }
});

test("the caller's hang-up reaches a phone that has changed networks", async ({ scenario }) => {
  const phone = await scenario.connectPhone();
  const caller = await scenario.placeIncomingCall();
  await phone.answerCall((await phone.waitForEvent('incoming')).callId);
  await phone.waitForEvent('active');
  await phone.changeNetwork();
  await waitForTone(caller, 'member');

  caller.hangUp();

  expect(await phone.waitForEvent('ended')).toMatchObject({ reason: 'hangUp' });
});

test("audio continues in both directions after the trunk's re-INVITE", async ({
  scenario,
  stack,
}) => {
  const { phone, remoteParty } = await scenario.placeOutgoingCall();
  await waitForTone(phone, 'remoteParty');

  remoteParty.sendReinvite();

  const getLastMessage = () => stack.carrier.listMessages(remoteParty.phoneNumber).at(-1);
  await expect.poll(getLastMessage).toMatch(/^SIP\/2.0 200/);
  await waitForTone(phone, 'remoteParty', 1000);
  await waitForTone(remoteParty, 'member');
});
