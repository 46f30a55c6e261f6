import { expect } from 'vitest';

import { PHONE_ADDRESS } from './support/addresses';
import { measureTone, NOTICE_DURATION_MS, waitForTone } from './support/audio';
import { test } from './support/fixtures';
import { sendSessionProgress } from './support/sendSessionProgress';
import { startRingback } from './support/startRingback';

/** A receiver's jitter buffer discards a little audio when the source changes. */
const MIN_AUDIBLE_NOTICE_MS = NOTICE_DURATION_MS - 400;

test('every SIP message to the trunk shows the business number and nothing of the phone', async ({
  scenario,
  stack,
}) => {
  const { phone, remoteParty } = await scenario.placeOutgoingCall();
  await phone.waitForEvent('active');
  await phone.changeNetwork();
  await phone.hangUp();
  await remoteParty.waitForEvent('CALL_CLOSED');

  const messages = stack.carrier.listMessages(remoteParty.phoneNumber);

  const methods = new Set(messages.map((message) => message.split(' ')[0]));
  expect(methods).toEqual(new Set(['INVITE', 'ACK', 'BYE']));
  for (const message of messages) {
    const identities = message.match(/(?<=^(From|Contact|P-Asserted-Identity): )[^@]*/gm);
    expect(new Set(identities)).toEqual(new Set([`<sip:${scenario.businessNumber}`]));
    expect(message).not.toContain(scenario.admin.userId);
    expect(message).not.toContain(PHONE_ADDRESS);
    expect(message).not.toMatch(/JsSIP|X-Callega|a=(candidate|fingerprint|ssrc|msid)/);
  }
});

test('both parties hear the notice before they hear each other', async ({ scenario }) => {
  const { phone, remoteParty } = await scenario.placeOutgoingCall();

  const remoteAudio = await waitForTone(remoteParty, 'member');
  const phoneAudio = await waitForTone(phone, 'remoteParty');

  const remoteNotice = measureTone(remoteAudio, 'englishNotice');
  expect(remoteNotice.durationMs).toBeGreaterThan(MIN_AUDIBLE_NOTICE_MS);
  expect(measureTone(remoteAudio, 'member').startMs).toBeGreaterThanOrEqual(remoteNotice.endMs);
  const phoneNotice = measureTone(phoneAudio, 'englishNotice');
  expect(phoneNotice.durationMs).toBeGreaterThan(0);
  expect(measureTone(phoneAudio, 'remoteParty').startMs).toBeGreaterThan(phoneNotice.startMs);
});

test('early media reaches the phone, and the notice still plays at the answer', async ({
  scenario,
  stack,
}) => {
  const { phone, remoteParty } = await scenario.placeOutgoingCall({ answerMode: 'early' });
  await phone.waitForEvent('ringing');
  const stopRingback = startRingback(stack.carrier.listMessages(remoteParty.phoneNumber).at(-1));
  await waitForTone(phone, 'ringback').finally(stopRingback);

  remoteParty.answer();

  const phoneAudio = await waitForTone(phone, 'remoteParty');
  const remoteAudio = await waitForTone(remoteParty, 'member');
  expect(measureTone(phoneAudio, 'englishNotice').durationMs).toBeGreaterThan(0);
  expect(measureTone(remoteAudio, 'englishNotice').durationMs).toBeGreaterThan(
    MIN_AUDIBLE_NOTICE_MS,
  );
});

test('a 183 that is handled after the answer does not redirect the audio', async ({
  scenario,
  stack,
}) => {
  const { phone, remoteParty } = await scenario.placeOutgoingCall();
  await phone.waitForEvent('active');
  const messages = stack.carrier.listMessages(remoteParty.phoneNumber);

  await sendSessionProgress(messages.findLast((message) => message.startsWith('INVITE')));

  await waitForTone(remoteParty, 'member', 1000);
});

test('a busy number is logged as busy', async ({ scenario }) => {
  const { phone, remoteParty } = await scenario.placeOutgoingCall({ answerMode: 'manual' });
  await phone.waitForEvent('ringing');

  remoteParty.hangUp();

  const call = await scenario.waitForDocument('calls', { status: 'missed' });
  expect(call.endReason).toBe('busy');
});

test('a call that ends while Functions is unreachable is completed afterwards', async ({
  scenario,
  stack,
  onTestFinished,
}) => {
  const { phone, remoteParty } = await scenario.placeOutgoingCall();
  await scenario.waitForDocument('calls', { status: 'active' });
  const outage = stack.functionsProxy.startOutage();
  onTestFinished(outage.end);
  remoteParty.hangUp();
  await phone.waitForEvent('ended');
  await expect.poll(outage.getRefusedRequestCount).toBeGreaterThan(2);
  const outageEndMs = Date.now();

  outage.end();

  // The recording can arrive first, and completes the call with an estimate until the event does.
  const call = await scenario.waitForDocument('calls', {
    status: 'completed',
    endReason: 'hangUp',
  });
  expect(call.endedAt.getTime()).toBeLessThan(outageEndMs);
});
