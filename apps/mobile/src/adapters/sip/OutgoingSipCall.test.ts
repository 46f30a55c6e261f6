import { expect, test } from 'vitest';

import { getHeader } from '../../../../../tests/support/phone/FakeGateway';
import {
  advanceTime,
  CALL_ID,
  DIAL_REQUEST,
  setUpPhoneEnvironment,
  startPhone,
} from '../../../../../tests/support/phone/startPhone';

setUpPhoneEnvironment();

test('sends the INVITE with its ids although ICE gathering never completes', async () => {
  const phone = await startPhone();

  await phone.dialCall();

  const invite = phone.gateway.getLastMessage('INVITE sip:+31612345678@');
  expect(getHeader(invite, 'X-Callega-Org-Id')).toBe('org-1');
  expect(getHeader(invite, 'X-Callega-Call-Id')).toBe(CALL_ID);
});

test.each([
  [486, 'busy'],
  [603, 'declined'],
  [408, 'noAnswer'],
  [480, 'noAnswer'],
  [403, 'failed'],
  [503, 'failed'],
])('status %i ends the call as %s', async (statusCode, reason) => {
  const phone = await startPhone();
  await phone.dialCall();

  await phone.respondToInvite(statusCode);

  expect(phone.events).toEqual([{ type: 'ended', callId: CALL_ID, reason }]);
});

test('a hang-up before the INVITE aborts the call everywhere', async () => {
  const phone = await startPhone();

  void phone.callService.dial(DIAL_REQUEST);
  await phone.callService.hangUp();
  await advanceTime(15_000);

  expect(phone.listEvents()).toEqual(['ended:cancelled']);
  expect(phone.gateway.listMessages('INVITE')).toEqual([]);
  expect(phone.abortCall).toHaveBeenCalledExactlyOnceWith(CALL_ID);
  expect(phone.callKit.sessions).toEqual([]);
});

test('leaves the end of a call that rang to the gateway', async () => {
  const phone = await startPhone();
  await phone.dialCall();
  await phone.respondToInvite(180);

  await phone.callService.hangUp();
  await advanceTime();

  expect(phone.gateway.listMessages('CANCEL')).toHaveLength(1);
  expect(phone.abortCall).not.toHaveBeenCalled();
});

test('dial rejects and frees the phone when the gateway is unreachable', async () => {
  const phone = await startPhone();
  phone.gateway.isReachable = false;
  phone.gateway.socket.isHalfOpen = true;

  await expect(phone.dialCall(3_000)).rejects.toThrow('WebSocket to the gateway closed');
  await advanceTime();

  expect(phone.events).toEqual([]);
  expect(phone.microphones).toMatchObject([{ isOpen: false }]);
  expect(phone.callKit.sessions).toEqual([]);
});

test('dials on a new socket when the old one died silently', async () => {
  const phone = await startPhone();
  phone.gateway.socket.isHalfOpen = true;

  await phone.dialCall(3_000);

  expect(phone.gateway.listMessages('INVITE')).toHaveLength(1);
});

test('fails when the socket closes before the answer', async () => {
  const phone = await startPhone();
  await phone.dialCall();
  await phone.respondToInvite(180);

  phone.gateway.socket.close();

  expect(phone.listEvents()).toEqual(['ringing', 'ended:failed']);
});

test('applies a mute from before the microphone opened', async () => {
  const phone = await startPhone();

  await Promise.all([phone.establishCall(), phone.callService.mute(true)]);

  expect(phone.microphones).toMatchObject([{ enabled: false }]);
});

test('signing out hangs up and closes the microphone', async () => {
  const phone = await startPhone();
  await phone.establishCall();

  phone.disconnect();
  await advanceTime();

  expect(phone.gateway.listMessages('BYE')).toHaveLength(1);
  expect(phone.microphones).toMatchObject([{ isOpen: false }]);
});
