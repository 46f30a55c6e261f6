import { expect, test, vi } from 'vitest';

import {
  advanceTime,
  setUpPhoneEnvironment,
  startPhone,
} from '../../../../../tests/support/phone/startPhone';

setUpPhoneEnvironment();

async function startCall() {
  const phone = await startPhone();
  await phone.establishCall();
  return phone;
}

async function startInterruptedCall() {
  const phone = await startCall();
  phone.gateway.isReachable = false;
  phone.gateway.socket.close();
  return phone;
}

test('a network change replaces the dead socket and then restarts ICE', async () => {
  const phone = await startCall();
  phone.gateway.socket.isHalfOpen = true;

  phone.networkChanges.emit();
  await advanceTime(3_000);
  await phone.respondToInvite(200);

  expect(phone.peerConnections[0].createOffer).toHaveBeenLastCalledWith({ iceRestart: true });
  expect(phone.listEvents()).toEqual(['active', 'reconnecting', 'active']);
});

test('a closed socket causes exactly one re-INVITE', async () => {
  const phone = await startCall();

  phone.gateway.socket.close();
  await advanceTime();
  await phone.respondToInvite(200);
  await advanceTime(120_000);

  expect(phone.gateway.listMessages('INVITE')).toHaveLength(2);
  expect(phone.listEvents()).toEqual(['active', 'reconnecting', 'active']);
});

test('lost media restarts ICE on the same socket', async () => {
  const phone = await startCall();

  phone.peerConnections[0].setIceConnectionState('disconnected');
  await advanceTime();
  await phone.respondToInvite(200);

  expect(phone.gateway.sockets).toHaveLength(1);
  expect(phone.listEvents()).toEqual(['active', 'reconnecting', 'active']);
});

test('a call survives 20 s without a network', async () => {
  const phone = await startInterruptedCall();
  await advanceTime(20_000);

  phone.gateway.isReachable = true;
  phone.networkChanges.emit();
  await advanceTime();
  await phone.respondToInvite(200);

  expect(phone.listEvents()).toEqual(['active', 'reconnecting', 'active']);
});

test('a call recovers when its credentials fall due during the outage', async () => {
  const phone = await startCall();
  vi.setSystemTime(Date.now() + 40 * 60_000);
  phone.gateway.isReachable = false;
  phone.peerConnections[0].setIceConnectionState('disconnected');
  await advanceTime();

  phone.gateway.isReachable = true;
  await advanceTime(2_000);
  await phone.respondToInvite(200);

  expect(phone.listEvents()).toEqual(['active', 'reconnecting', 'active']);
});

test('a call fails after 60 s without a network', async () => {
  const phone = await startInterruptedCall();

  await advanceTime(60_000);

  expect(phone.listEvents()).toEqual(['active', 'reconnecting', 'ended:failed']);
});

test('a keypad digit does not end a call that is reconnecting', async () => {
  const phone = await startInterruptedCall();

  phone.callService.sendDtmf('1');

  expect(phone.listEvents()).toEqual(['active', 'reconnecting']);
});

test('a muted microphone stays muted after recovery', async () => {
  const phone = await startCall();
  await phone.callService.mute(true);

  phone.gateway.socket.close();
  await advanceTime();
  await phone.respondToInvite(200);

  expect(phone.microphones).toMatchObject([{ enabled: false }]);
});
