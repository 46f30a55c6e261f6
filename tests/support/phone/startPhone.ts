import { systemClock } from '@callega/core/dates';
import { createIncomingCallEvent } from '@callega/functions/src/adapters/push/createIncomingCallEvent';
import { Emitter } from '@callega/mobile/src/adapters/Emitter';
import type { CallKitTelecom } from '@callega/mobile/src/adapters/native-call/CallKitTelecom';
import { SystemCallScreen } from '@callega/mobile/src/adapters/native-call/SystemCallScreen';
import { SipCallService } from '@callega/mobile/src/adapters/sip/SipCallService';
import type { CallEvent } from '@callega/mobile/src/services/CallService';
import { afterEach, beforeEach, vi } from 'vitest';

import { formatCallEvents } from '../callServiceContract';
import { createFakeWebRtc } from './createFakeWebRtc';
import { FakeCallKitTelecom } from './FakeCallKitTelecom';
import { FakeGateway } from './FakeGateway';

export const CALL_ID = 'call-1';
export const DIAL_REQUEST = { callId: CALL_ID, phoneNumber: '+31612345678', displayName: 'Mila' };

export function setUpPhoneEnvironment() {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => {
    vi.useRealTimers();
    vi.unstubAllGlobals();
  });
}

/** The default is enough for a SIP exchange with ICE gathering, and too short for any timeout. */
export async function advanceTime(durationMs = 400) {
  await vi.advanceTimersByTimeAsync(durationMs);
}

export async function sendCallPush(callKit: FakeCallKitTelecom, callId = CALL_ID) {
  const push = { orgId: 'org-1', callId, remoteNumber: '+31612345678', displayName: 'Mila' };
  // The module only logs a push that it cannot report.
  await callKit.reportIncomingCall(createIncomingCallEvent(push)).catch(() => undefined);
  await advanceTime();
}

/** Runs the real SipCallService, SystemCallScreen and JsSIP between fakes of their boundaries. */
export async function startPhone({
  callKit = new FakeCallKitTelecom('ios'),
  gateway = new FakeGateway(),
  clock = systemClock,
} = {}) {
  vi.stubGlobal('window', globalThis);
  vi.stubGlobal('WebSocket', function WebSocket() {
    return gateway.createSocket();
  });
  const { webRtc, ...media } = createFakeWebRtc();
  const networkChanges = new Emitter();
  const foregroundEntries = new Emitter();
  const foregroundService = { start: vi.fn(), stop: vi.fn() };
  const abortCall = vi.fn(async () => undefined);
  const callService = new SipCallService({
    webRtc,
    clock,
    abortCall,
    onNetworkChange: (listener) => networkChanges.subscribe(listener),
    async fetchCredentials() {
      if (!gateway.isReachable) throw new Error('Functions is unreachable');
      return gateway.issueCredentials();
    },
    nativeCallScreen: new SystemCallScreen({
      callKit: callKit as unknown as CallKitTelecom,
      foregroundService: callKit.platform === 'android' ? foregroundService : null,
      onForeground: (listener) => foregroundEntries.subscribe(listener),
    }),
  });

  // The app restores its session before it connects.
  await advanceTime();
  const events: CallEvent[] = [];
  callService.onEvent((event) => events.push(event));
  const disconnect = callService.connect({ orgId: 'org-1' });
  await advanceTime();

  async function dialCall(durationMs?: number) {
    await Promise.all([callService.dial(DIAL_REQUEST), advanceTime(durationMs)]);
  }

  async function respondToInvite(statusCode: number) {
    gateway.respondToInvite(statusCode);
    await advanceTime();
  }

  return {
    ...media,
    abortCall,
    callKit,
    callService,
    dialCall,
    disconnect,
    events,
    foregroundEntries,
    foregroundService,
    gateway,
    networkChanges,
    respondToInvite,
    listEvents: (callId = CALL_ID) => formatCallEvents(events, callId),

    async establishCall() {
      await dialCall();
      await respondToInvite(200);
    },

    async receiveInvite(callId = CALL_ID) {
      gateway.sendInvite(callId);
      await advanceTime();
    },

    async answerCall(callId = CALL_ID) {
      await Promise.all([callService.answerCall(callId), advanceTime()]);
    },
  };
}
