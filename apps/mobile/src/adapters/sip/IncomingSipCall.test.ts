import { expect, test } from 'vitest';

import {
  advanceTime,
  CALL_ID,
  sendCallPush,
  setUpPhoneEnvironment,
  startPhone,
} from '../../../../../tests/support/phone/startPhone';

setUpPhoneEnvironment();

test('a push and its INVITE are one call', async () => {
  const phone = await startPhone();

  await sendCallPush(phone.callKit);
  await phone.receiveInvite();
  await advanceTime(20_000);

  expect(phone.events).toEqual([
    { type: 'incoming', callId: CALL_ID, remoteNumber: '+31612345678' },
  ]);
});

test('a withheld caller has no remoteNumber', async () => {
  const phone = await startPhone();

  phone.gateway.sendInvite(CALL_ID, 'anonymous');

  expect(phone.events).toMatchObject([{ remoteNumber: null }]);
});

test('an answer waits for the INVITE', async () => {
  const phone = await startPhone();
  await sendCallPush(phone.callKit);

  await phone.answerCall();
  await phone.receiveInvite();

  expect(phone.listEvents()).toEqual(['incoming', 'connecting', 'active']);
});

test('a decline reaches the gateway when the INVITE arrives later', async () => {
  const phone = await startPhone();
  await sendCallPush(phone.callKit);

  await phone.callService.declineCall(CALL_ID);
  await phone.receiveInvite();

  expect(phone.gateway.listMessages('SIP/2.0 486')).toHaveLength(1);
  expect(phone.listEvents()).toEqual(['incoming', 'ended:declined']);
});

test('a push without an INVITE stops ringing after 10 s', async () => {
  const phone = await startPhone();

  await sendCallPush(phone.callKit);
  await advanceTime(10_000);

  expect(phone.listEvents()).toEqual(['incoming', 'ended:cancelled']);
  expect(phone.callKit.sessions).toEqual([]);
});

test('a push replaces a socket that died silently', async () => {
  const phone = await startPhone();
  phone.gateway.socket.isHalfOpen = true;

  await sendCallPush(phone.callKit);
  await advanceTime(2_000);

  expect(phone.gateway.sockets).toHaveLength(2);
});

test('a call can be answered after its socket was replaced', async () => {
  const phone = await startPhone();
  await phone.receiveInvite();

  phone.gateway.socket.close();
  await advanceTime();
  await phone.receiveInvite();
  await phone.answerCall();

  expect(phone.listEvents()).toEqual(['incoming', 'connecting', 'active']);
  expect(phone.gateway.listMessages('SIP/2.0 4')).toEqual([]);
});

test('a call that a colleague answered is not a missed call', async () => {
  const phone = await startPhone();
  await sendCallPush(phone.callKit);
  await phone.receiveInvite();

  phone.gateway.cancelInvite(CALL_ID, ['Reason: SIP;cause=200;text="Call completed elsewhere"']);
  await advanceTime();

  expect(phone.listEvents()).toEqual(['incoming', 'ended:answeredElsewhere']);
  expect(phone.callKit.reportedEndReasons).toEqual(['answeredElsewhere']);
});

test('a push that arrives after the caller hung up stops ringing at once', async () => {
  const phone = await startPhone();
  await phone.receiveInvite();
  phone.gateway.cancelInvite(CALL_ID);

  await sendCallPush(phone.callKit);

  expect(phone.listEvents()).toEqual(['incoming', 'ended:cancelled']);
  expect(phone.callKit.sessions).toEqual([]);
});

test('a call is refused as busy while another rings', async () => {
  const phone = await startPhone();
  await phone.receiveInvite();

  await phone.receiveInvite('call-2');

  expect(phone.gateway.getLastMessage('SIP/2.0 486')).toContain('call-2');
  expect(phone.listEvents('call-2')).toEqual([]);
});

test('a call passes to colleagues when the microphone cannot open', async () => {
  const phone = await startPhone();
  phone.openMicrophone.mockRejectedValue(new Error('Permission denied'));
  await phone.receiveInvite();

  await phone.answerCall();

  expect(phone.listEvents()).toEqual(['incoming', 'connecting', 'ended:failed']);
  expect(phone.gateway.listMessages('SIP/2.0 486')).toHaveLength(1);
});
