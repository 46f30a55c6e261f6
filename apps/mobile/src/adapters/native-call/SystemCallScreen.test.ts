import { describe, expect, test } from 'vitest';

import { FakeCallKitTelecom } from '../../../../../tests/support/phone/FakeCallKitTelecom';
import {
  advanceTime,
  CALL_ID,
  sendCallPush,
  setUpPhoneEnvironment,
  startPhone,
} from '../../../../../tests/support/phone/startPhone';

setUpPhoneEnvironment();

function startPhoneOn(platform: 'ios' | 'android') {
  return startPhone({ callKit: new FakeCallKitTelecom(platform) });
}

async function startWaitingCall(platform: 'ios' | 'android') {
  const phone = await startPhoneOn(platform);
  await phone.establishCall();
  await sendCallPush(phone.callKit, 'call-2');
  await phone.receiveInvite('call-2');
  await advanceTime(2_000);
  return phone;
}

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  test("an outgoing call shows the contact's name", async () => {
    const phone = await startPhoneOn(platform);

    await phone.dialCall();

    expect(phone.callKit.sessions[0].remoteParticipants).toEqual([
      { id: '+31612345678', displayName: 'Mila' },
    ]);
  });

  test.each([
    [180, true],
    [183, false],
    [200, false],
  ])('after status %i, the ringback tone plays: %s', async (statusCode, expected) => {
    const phone = await startPhoneOn(platform);
    await phone.dialCall();

    await phone.respondToInvite(statusCode);

    expect(phone.callKit.isRingbackPlaying).toBe(expected);
  });

  test('an INVITE rings natively when its push does not arrive', async () => {
    const phone = await startPhoneOn(platform);

    await phone.receiveInvite();
    await advanceTime(1_500);

    expect(phone.callKit.sessions).toMatchObject([{ status: 'ringing' }]);
    expect(phone.listEvents()).toEqual(['incoming']);
  });

  test('an answer in the app answers the native call', async () => {
    const phone = await startPhoneOn(platform);
    await sendCallPush(phone.callKit);
    await phone.receiveInvite();

    await phone.answerCall();

    expect(phone.callKit.sessions).toMatchObject([{ origin: 'incoming', status: 'connected' }]);
    expect(phone.listEvents()).toEqual(['incoming', 'connecting', 'active']);
  });

  test('the microphone stays closed until the audio session is active', async () => {
    const phone = await startPhoneOn(platform);
    phone.callKit.audioActivationDelayMs = 3_000;
    await sendCallPush(phone.callKit);
    await phone.receiveInvite();

    void phone.callService.answerCall(CALL_ID);

    await advanceTime(2_900);
    expect(phone.microphones).toHaveLength(0);
    await advanceTime(200);
    expect(phone.microphones).toHaveLength(1);
  });

  test('dial rejects when the audio session never becomes active', async () => {
    const phone = await startPhoneOn(platform);
    phone.callKit.audioActivationDelayMs = 60_000;

    await expect(phone.dialCall(10_000)).rejects.toThrow('Audio session activation timed out');
  });

  test('a mute in the app shows natively, and is reported once', async () => {
    const phone = await startPhoneOn(platform);
    await phone.establishCall();

    await phone.callService.mute(true);
    await advanceTime();

    expect(phone.callKit.sessions).toMatchObject([{ isMuted: true }]);
    expect(phone.listEvents()).toEqual(['active', 'muted:true']);
  });

  test('the speaker can be chosen before the audio session is active', async () => {
    const phone = await startPhoneOn(platform);

    await Promise.all([phone.dialCall(), phone.callService.setSpeaker(true)]);

    expect(phone.callKit.isSpeakerOn).toBe(true);
  });

  test('answering a second call replaces the first', async () => {
    const phone = await startWaitingCall(platform);

    await phone.answerCall('call-2');

    expect(phone.listEvents()).toEqual(['active', 'ended:hangUp']);
    expect(phone.listEvents('call-2')).toEqual(['incoming', 'connecting', 'active']);
    expect(phone.callKit.sessions).toMatchObject([{ status: 'connected' }]);
  });

  test('a second call rings natively after the first has ended', async () => {
    const phone = await startWaitingCall(platform);

    await phone.callService.hangUp();
    await advanceTime(2_000);

    expect(phone.callKit.sessions).toMatchObject([{ status: 'ringing' }]);
  });
});

test('iOS keeps the audio configuration of a call while a second one waits', async () => {
  const phone = await startWaitingCall('ios');

  await phone.callService.hangUp();
  await advanceTime();

  expect(phone.callKit.prepareAudioSessionForCall).toHaveBeenCalledOnce();
});

test('a call that Do Not Disturb silenced can be answered in the app', async () => {
  const phone = await startPhoneOn('ios');
  phone.callKit.isDoNotDisturbOn = true;
  await phone.receiveInvite();
  await advanceTime(2_000);

  await phone.answerCall();

  expect(phone.listEvents()).toEqual(['incoming', 'connecting', 'active']);
  expect(phone.callKit.isRingbackPlaying).toBe(false);
});

test("Android's foreground service runs for as long as the call", async () => {
  const { establishCall, callService, foregroundService } = await startPhoneOn('android');

  await establishCall();
  expect(foregroundService.start).toHaveBeenCalled();
  expect(foregroundService.stop).not.toHaveBeenCalled();

  await callService.hangUp();
  await advanceTime();
  expect(foregroundService.stop).toHaveBeenCalledOnce();
});

test("Android's foreground service asks for the microphone again when the app opens", async () => {
  const { establishCall, foregroundEntries, foregroundService } = await startPhoneOn('android');
  await establishCall();
  foregroundService.start.mockClear();

  foregroundEntries.emit();

  expect(foregroundService.start).toHaveBeenCalledOnce();
});
