import { describe, expect, test } from 'vitest';

import { FakeCallKitTelecom } from '../../../../../tests/support/phone/FakeCallKitTelecom';
import {
  advanceTime,
  sendCallPush,
  setUpPhoneEnvironment,
  startPhone,
} from '../../../../../tests/support/phone/startPhone';

setUpPhoneEnvironment();

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  async function startRingingPhone() {
    const phone = await startPhone({ callKit: new FakeCallKitTelecom(platform) });
    await sendCallPush(phone.callKit);
    await phone.receiveInvite();
    return { ...phone, sessionId: phone.callKit.sessions[0].id };
  }

  async function startAnsweredCall() {
    const phone = await startRingingPhone();
    await phone.callKit.answerCall(phone.sessionId);
    await advanceTime();
    return phone;
  }

  test('a native answer connects the call', async () => {
    const phone = await startAnsweredCall();

    expect(phone.listEvents()).toEqual(['incoming', 'connecting', 'active']);
    expect(phone.callKit.sessions).toMatchObject([{ status: 'connected' }]);
  });

  test('an answer from before the app started connects the call', async () => {
    const callKit = new FakeCallKitTelecom(platform);
    await sendCallPush(callKit);
    await callKit.answerCall(callKit.sessions[0].id);

    const phone = await startPhone({ callKit });
    await phone.receiveInvite();

    expect(phone.listEvents()).toEqual(['incoming', 'connecting', 'active']);
  });

  test('a native decline reaches the gateway', async () => {
    const phone = await startRingingPhone();

    await phone.callKit.endCall(phone.sessionId);
    await advanceTime();

    expect(phone.gateway.listMessages('SIP/2.0 486')).toHaveLength(1);
    expect(phone.listEvents()).toEqual(['incoming', 'ended:declined']);
  });

  test('the native ring timeout ends the call', async () => {
    const phone = await startRingingPhone();

    await advanceTime(45_000);

    expect(phone.listEvents()).toEqual(['incoming', 'ended:noAnswer']);
  });

  test('a native hang-up reaches the gateway', async () => {
    const phone = await startAnsweredCall();

    await phone.callKit.endCall(phone.sessionId);
    await advanceTime();

    expect(phone.gateway.listMessages('BYE')).toHaveLength(1);
    expect(phone.listEvents().at(-1)).toBe('ended:hangUp');
  });

  test('a call fails when the system drops its session', async () => {
    const phone = await startAnsweredCall();

    phone.callKit.removeSession(phone.sessionId);
    await advanceTime();

    expect(phone.listEvents().at(-1)).toBe('ended:failed');
  });

  test('a native mute silences the microphone and shows in the app', async () => {
    const phone = await startAnsweredCall();

    await phone.callKit.setMuted(phone.sessionId, true);
    await advanceTime();

    expect(phone.microphones).toMatchObject([{ enabled: false }]);
    expect(phone.listEvents().at(-1)).toBe('muted:true');
  });

  test('a native switch to the speaker shows in the app', async () => {
    const phone = await startAnsweredCall();

    phone.callKit.setAudioSessionPortOverride(true);
    await advanceTime();

    expect(phone.listEvents().at(-1)).toBe('speaker:true');
  });

  test('the native keypad sends DTMF', async () => {
    const phone = await startAnsweredCall();

    await phone.callKit.playDTMF(phone.sessionId, '7');
    await advanceTime();

    expect(phone.gateway.getLastMessage('INFO')).toContain('Signal=7');
  });

  test('a hold silences both directions', async () => {
    const phone = await startAnsweredCall();

    await phone.callKit.setHeld(phone.sessionId, true);
    await advanceTime();

    expect(phone.microphones).toMatchObject([{ enabled: false }]);
    expect(phone.peerConnections[0].remoteTrack.enabled).toBe(false);
  });

  test('opening the app resumes the audio of a held call', async () => {
    const phone = await startAnsweredCall();
    await phone.callKit.setHeld(phone.sessionId, true);
    await advanceTime();

    phone.foregroundEntries.emit();
    await advanceTime();

    expect(phone.microphones).toMatchObject([{ enabled: true }]);
    expect(phone.peerConnections[0].remoteTrack.enabled).toBe(true);
  });

  test('a repeated push leaves one native call ringing', async () => {
    const phone = await startRingingPhone();

    await sendCallPush(phone.callKit);

    expect(phone.callKit.sessions).toMatchObject([{ id: phone.sessionId }]);
    expect(phone.listEvents()).toEqual(['incoming']);
  });
});
