import type { GatewayEvent } from '@callega/core/api';
import { systemClock } from '@callega/core/dates';
import { FakeCallService } from '@callega/dev/fakes/mobile/FakeCallService';
import { TelephonySimulator } from '@callega/dev/server/telephony/TelephonySimulator';
import { DEFAULT_CALL_CONTROLS, type RemoteBehavior } from '@callega/dev/shared/callControls';
import type { DevClient } from '@callega/dev/shared/devClient';
import type { GatewayClient } from '@callega/gateway/src/gatewayClient';
import { Emitter } from '@callega/mobile/src/adapters/Emitter';
import { vi } from 'vitest';

export const BUSINESS_NUMBER = '+31201234567';
export const RECORDING_DURATION_MS = 31_000;

function getGatewayResponse(event: GatewayEvent) {
  if (event.type === 'authorizeCall') return { callerId: BUSINESS_NUMBER };
  if (event.type === 'ringAllMembers') return { userIds: ['owner', 'colleague'] };
  if (event.type === 'incomingCall') {
    return { orgId: 'org-1', callId: event.sipCallId, userIds: ['owner'] };
  }
}

/** Connects FakeCallServices directly to a simulator whose gateway events are only logged. */
export function createSimulatedTelephony(remoteBehavior: RemoteBehavior = 'answers') {
  const controls = { ...DEFAULT_CALL_CONTROLS, remoteBehavior };
  const callServices: FakeCallService[] = [];
  const gatewayEvents: string[] = [];
  const eventTimesMs: Record<string, number> = {};
  const uploadRecording = vi.fn(async () => undefined);

  async function sendEvent(event: GatewayEvent) {
    gatewayEvents.push(event.type === 'ended' ? `ended:${event.endReason}` : event.type);
    if ('occurredAtMs' in event) eventTimesMs[event.type] = event.occurredAtMs;
    return getGatewayResponse(event);
  }

  const simulator = new TelephonySimulator(
    {
      gatewayClient: { sendEvent } as GatewayClient,
      recorder: {
        prepareRecording: vi.fn().mockResolvedValue({ durationMs: RECORDING_DURATION_MS }),
        uploadRecording,
        stop: vi.fn(),
      },
      clock: systemClock,
      reportError: (error) => {
        throw error;
      },
      publishEvent: (event) => {
        if (event.type !== 'call') return;
        for (const service of callServices) service.receiveEvent(event.userIds, event.callEvent);
      },
    },
    () => ({ ...controls }),
  );

  const devClient = {
    startOutgoingCall: (request) => simulator.startOutgoingCall(request),
    answerCall: ({ callId, userId }) => simulator.getIncomingCall(callId).answer(userId),
    declineCall: ({ callId, userId }) => simulator.getIncomingCall(callId).decline(userId),
    hangUpCall: ({ callId }) => simulator.getCall(callId).hangUp(),
  } as DevClient;

  function connectPhone(userId: 'owner' | 'colleague') {
    const onlineChanges = new Emitter<boolean>();
    const callService = new FakeCallService(devClient, {
      isOnline: () => true,
      onChange: (listener) => onlineChanges.subscribe(listener),
    });
    const events: string[] = [];
    callService.connect({ orgId: 'org-1', userId });
    callService.onEvent((event) => {
      events.push(event.type === 'ended' ? `ended:${event.reason}` : event.type);
    });
    callServices.push(callService);
    return { callService, events, onlineChanges };
  }

  return { simulator, controls, connectPhone, gatewayEvents, eventTimesMs, uploadRecording };
}
