import { expect } from 'vitest';

import { PHONE_ADDRESS } from './support/addresses';
import { measureTone, waitForTone } from './support/audio';
import type { Scenario } from './support/createScenario';
import { test } from './support/fixtures';
import { waitUntil } from './support/waitUntil';

/** The owner declines, which rings both colleagues without the usual delay. */
async function ringColleagues(scenario: Scenario) {
  const colleagues = [await scenario.addMember(), await scenario.addMember()];
  const [ownerPhone, ...phones] = await Promise.all(
    [scenario.admin, ...colleagues].map((member) => scenario.connectPhone(member)),
  );
  const caller = await scenario.placeIncomingCall();
  const { callId } = await ownerPhone.waitForEvent('incoming');
  await ownerPhone.declineCall(callId);
  await Promise.all(phones.map((phone) => phone.waitForEvent('incoming')));
  return { colleagues, phones, caller, callId };
}

test('an incoming call pushes, waits for the phone to register and connects', async ({
  scenario,
  stack,
}) => {
  const phone = await scenario.openPhone();
  const caller = await scenario.placeIncomingCall();
  await caller.waitForEvent('CALL_RINGING');
  const push = await waitUntil('a push is sent', () =>
    stack.pushes.find(({ token }) => token === scenario.admin.userId),
  );

  await phone.connect();
  await phone.receivePush(push);
  await phone.answerCall(push.callId);

  await waitForTone(caller, 'member');
  await waitForTone(phone, 'remoteParty');
  const call = await scenario.waitForDocument('calls', { status: 'active' });
  expect(call).toMatchObject({
    id: push.callId,
    direction: 'in',
    remoteNumber: caller.phoneNumber,
  });
});

test("a caller first hears the notice in the organization's language, also with PCMU", async ({
  scenario,
}) => {
  await scenario.update({ language: 'nl' });
  const phone = await scenario.connectPhone();
  const caller = await scenario.placeIncomingCall({ codec: 'PCMU' });

  await phone.answerCall((await phone.waitForEvent('incoming')).callId);

  const audio = await waitForTone(caller, 'member');
  const notice = measureTone(audio, 'dutchNotice');
  expect(notice.durationMs).toBeGreaterThan(1000);
  expect(measureTone(audio, 'member').startMs).toBeGreaterThanOrEqual(notice.endMs);
});

test('no message of an incoming call identifies the phone to the trunk', async ({
  scenario,
  stack,
}) => {
  const phone = await scenario.connectPhone();
  const caller = await scenario.placeIncomingCall();
  await phone.answerCall((await phone.waitForEvent('incoming')).callId);
  await phone.waitForEvent('active');
  await phone.hangUp();
  await caller.waitForEvent('CALL_CLOSED');

  const messages = stack.carrier.listMessages(caller.phoneNumber).join('');

  const contacts = messages.match(/(?<=^Contact: )[^@]*/gm);
  expect(new Set(contacts)).toEqual(new Set([`<sip:${scenario.businessNumber}`]));
  expect(messages).not.toContain(scenario.admin.userId);
  expect(messages).not.toContain(PHONE_ADDRESS);
});

test.for([
  ['parameters', (phoneNumber) => `${phoneNumber};npdi;rn=+31207999999`],
  ['an escaped plus sign', (phoneNumber) => encodeURIComponent(phoneNumber)],
])('a business number with %s is recognized', async ([, formatNumber], { scenario }) => {
  const caller = await scenario.startRemoteParty();

  caller.dial(formatNumber(scenario.businessNumber));

  const response = await waitUntil('the call rings or is refused', () =>
    caller.events.find(({ type }) => type === 'CALL_RINGING' || type === 'CALL_CLOSED'),
  );
  expect(response).toMatchObject({ type: 'CALL_RINGING' });
});

test('a call that the caller abandons is missed and appears in Needs you', async ({ scenario }) => {
  const caller = await scenario.placeIncomingCall();
  await caller.waitForEvent('CALL_RINGING');

  caller.hangUp();

  const call = await scenario.waitForDocument('calls', { status: 'missed' });
  expect(call).toMatchObject({ needsAttention: true, attentionReasons: ['missed'] });
});

test('of two ringing members, the one who answers owns the call', async ({ scenario }) => {
  const { colleagues, phones, caller, callId } = await ringColleagues(scenario);

  await phones[0].answerCall(callId);

  await waitForTone(caller, 'member');
  const call = await scenario.waitForDocument('calls', { status: 'active' });
  expect(call.userId).toBe(colleagues[0].userId);
  expect(await phones[1].waitForEvent('ended')).toMatchObject({ reason: 'answeredElsewhere' });
});

test('when two members answer at once, exactly one is connected', async ({ scenario }) => {
  const { colleagues, phones, callId } = await ringColleagues(scenario);

  await Promise.all(phones.map((phone) => phone.answerCall(callId)));

  const call = await scenario.waitForDocument('calls', { status: 'active' });
  const [ownerPhone, otherPhone] =
    call.userId === colleagues[0].userId ? phones : phones.toReversed();
  await waitForTone(ownerPhone, 'remoteParty');
  expect(await otherPhone.waitForEvent('ended')).toMatchObject({ reason: 'answeredElsewhere' });
});

test('a call that every member declines is missed at once', async ({ scenario }) => {
  const { phones, caller, callId } = await ringColleagues(scenario);

  await Promise.all(phones.map((phone) => phone.declineCall(callId)));

  expect(await caller.waitForEvent('CALL_CLOSED')).toMatchObject({ param: '486 Busy Here' });
  const call = await scenario.waitForDocument('calls', { status: 'missed' });
  expect(call.endReason).toBe('declined');
});

test('during a lapsed subscription a call is missed without ringing', async ({ scenario }) => {
  const phone = await scenario.connectPhone();
  await scenario.update({ subscriptionActive: false });

  const caller = await scenario.placeIncomingCall();

  await caller.waitForEvent('CALL_CLOSED');
  await scenario.waitForDocument('calls', { status: 'missed' });
  expect(await phone.getEvents()).toEqual([]);
});
