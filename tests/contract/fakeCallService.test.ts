import { randomUUID } from 'node:crypto';

import { RING_ALL_MEMBERS_DELAY_MS } from '@callega/core/api';
import { afterEach, beforeEach, vi } from 'vitest';

import {
  type CallServiceHarness,
  describeCallServiceContract,
} from '../support/callServiceContract';
import { BUSINESS_NUMBER, createSimulatedTelephony } from '../support/simulatedTelephony';

const REMOTE_NUMBER = '+31612345678';
const REMOTE_BEHAVIORS = { answers: 'answers', rings: 'noAnswer', busy: 'busy' } as const;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function createHarness(): Promise<CallServiceHarness> {
  const { simulator, connectPhone, controls } = createSimulatedTelephony();
  const { callService, onlineChanges } = connectPhone('owner');
  const colleague = connectPhone('colleague');
  const handleEvent = vi.fn();
  callService.onEvent(handleEvent);

  return {
    callService,
    getEvents: async () => handleEvent.mock.calls.flat(),
    async prepareOutgoingCall(behavior) {
      controls.remoteBehavior = REMOTE_BEHAVIORS[behavior];
      controls.speedFactor = 20;
      return { callId: randomUUID(), phoneNumber: REMOTE_NUMBER, displayName: 'Mila' };
    },
    async placeIncomingCall() {
      await simulator.startIncomingCall(BUSINESS_NUMBER, REMOTE_NUMBER);
      return REMOTE_NUMBER;
    },
    hangUpRemoteParty: () => simulator.hangUpAllCalls(),
    async answerAsColleague(callId) {
      await vi.advanceTimersByTimeAsync(RING_ALL_MEMBERS_DELAY_MS);
      await colleague.callService.answerCall(callId);
    },
    getReceivedDtmfDigits: async () => callService.dtmfDigits,
    async interruptNetwork() {
      onlineChanges.emit(false);
      onlineChanges.emit(true);
    },
    dispose: () => simulator.hangUpAllCalls(),
  };
}

describeCallServiceContract('FakeCallService', createHarness);
