import type { CallableRequest, CallableResponses } from '@callega/core/api';
import { createStore, type StoreApi } from 'zustand';

import type { CallEvent } from '../../services/CallService';
import { getErrorMessage, getRefusalReason } from '../../services/getErrorMessage';
import type { Services } from '../../services/Services';
import {
  applyCallEvent,
  type CallState,
  createCurrentCall,
  type CurrentCall,
  hasLiveCall,
  INITIAL_CALL_STATE,
} from './callState';

interface CallControllerDependencies extends Pick<
  Services,
  'callService' | 'permissionService' | 'clock'
> {
  createCallId(): string;
  startCall(request: CallableRequest<'startCall'>): Promise<CallableResponses['startCall']>;
  abortCall(request: CallableRequest<'abortCall'>): Promise<void>;
}

interface CallTarget {
  phoneNumber: string;
  contactId: string | null;
  displayName: string;
}

type OutgoingCall = CallTarget & { callId: string };

/** Holds the call state outside React, so that a call outlives its screen. */
export interface CallController {
  store: StoreApi<CallState>;
  handleEvent(event: CallEvent): void;
  placeCall(target: CallTarget): Promise<void>;
  overrideDailyLimit(): Promise<void>;
  answerCall(callId: string): Promise<void>;
  hangUp(): Promise<void>;
  dismissCall(): void;
  dismissMicrophoneDialog(): void;
}

export function createCallController(dependencies: CallControllerDependencies): CallController {
  const { callService, permissionService, clock } = dependencies;
  const store = createStore(() => INITIAL_CALL_STATE);
  /** The outgoing call that CallService does not know about yet. */
  let undialedCall: OutgoingCall | null = null;

  function updateCall(callId: string, changes: Partial<CurrentCall>): void {
    const { currentCall } = store.getState();
    if (currentCall?.callId === callId) {
      store.setState({ currentCall: { ...currentCall, ...changes } });
    }
  }

  async function requestMicrophone(): Promise<boolean> {
    const isGranted = (await permissionService.requestPermission('microphone')) === 'granted';
    store.setState({ isMicrophoneBlocked: !isGranted });
    return isGranted;
  }

  function abortCall(callId: string): void {
    // If this request is lost as well, the server ends the call at its ring timeout.
    dependencies.abortCall({ callId }).catch(() => undefined);
  }

  async function dialCall(call: OutgoingCall, overrideDailyLimit: boolean): Promise<void> {
    const { callId, phoneNumber, contactId, displayName } = call;
    try {
      const response = await dependencies.startCall({
        callId,
        phoneNumber,
        contactId,
        overrideDailyLimit,
      });
      if (response.status === 'dailyLimitReached') {
        updateCall(callId, { phase: 'confirming', outgoingCallCount: response.outgoingCallCount });
      } else if (undialedCall === call) {
        undialedCall = null;
        await callService.dial({ callId, phoneNumber, displayName });
      } else {
        abortCall(callId);
      }
    } catch (error) {
      if (undialedCall === call) undialedCall = null;
      updateCall(callId, {
        phase: 'ended',
        endReason: 'failed',
        failureMessage: getErrorMessage(error),
      });
      if (getRefusalReason(error) === null) abortCall(callId);
    }
  }

  function dismissCall(): void {
    undialedCall = null;
    store.setState({ currentCall: null });
  }

  return {
    store,
    dismissCall,

    handleEvent(event) {
      store.setState((state) => applyCallEvent(state, event, clock.now()));
      // An answered incoming call replaces an outgoing call that is still being started.
      if (store.getState().currentCall?.callId !== undialedCall?.callId) undialedCall = null;
    },

    async placeCall(target) {
      const hasMicrophone = await requestMicrophone();
      if (!hasMicrophone || hasLiveCall(store.getState())) return;
      const callId = dependencies.createCallId();
      const { phoneNumber: remoteNumber, contactId } = target;
      undialedCall = { ...target, callId };
      store.setState({
        currentCall: createCurrentCall({ callId, direction: 'out', remoteNumber, contactId }),
      });
      await dialCall(undialedCall, false);
    },

    async overrideDailyLimit() {
      if (undialedCall === null || store.getState().currentCall?.phase !== 'confirming') return;
      updateCall(undialedCall.callId, { phase: 'connecting' });
      await dialCall(undialedCall, true);
    },

    async answerCall(callId) {
      if (await requestMicrophone()) await callService.answerCall(callId);
    },

    async hangUp() {
      if (undialedCall === null) await callService.hangUp();
      else dismissCall();
    },

    dismissMicrophoneDialog() {
      store.setState({ isMicrophoneBlocked: false });
    },
  };
}
