import type { CallEvent, LocalCallEndReason } from '../../services/CallService';

export interface IncomingCall {
  callId: string;
  remoteNumber: string | null;
}

export interface CurrentCall extends IncomingCall {
  direction: 'in' | 'out';
  contactId: string | null;
  /** `confirming` waits for the user to override the daily limit. */
  phase: 'connecting' | 'confirming' | 'ringing' | 'active' | 'reconnecting' | 'ended';
  /** Today's earlier calls to this contact; set when `phase` becomes `confirming`. */
  outgoingCallCount: number;
  answeredAt: Date | null;
  endReason: LocalCallEndReason | null;
  /** User-facing text that explains a failure. */
  failureMessage: string | null;
  isMuted: boolean;
  isSpeakerOn: boolean;
}

export interface CallState {
  currentCall: CurrentCall | null;
  /** A call that rings and is not answered yet, possibly during `currentCall`. */
  incomingCall: IncomingCall | null;
  isMicrophoneBlocked: boolean;
}

export const INITIAL_CALL_STATE: CallState = {
  currentCall: null,
  incomingCall: null,
  isMicrophoneBlocked: false,
};

export function createCurrentCall(
  fields: Pick<CurrentCall, 'callId' | 'remoteNumber' | 'direction' | 'contactId'>,
): CurrentCall {
  return {
    ...fields,
    phase: 'connecting',
    outgoingCallCount: 0,
    answeredAt: null,
    endReason: null,
    failureMessage: null,
    isMuted: false,
    isSpeakerOn: false,
  };
}

export function hasLiveCall({ currentCall, incomingCall }: CallState): boolean {
  return incomingCall !== null || (currentCall !== null && currentCall.phase !== 'ended');
}

function getCurrentCallChanges(
  call: CurrentCall,
  event: CallEvent,
  now: Date,
): Partial<CurrentCall> {
  switch (event.type) {
    case 'ringing':
    case 'reconnecting':
      return { phase: event.type };
    case 'active':
      return { phase: 'active', answeredAt: call.answeredAt ?? now };
    case 'muteChanged':
      return { isMuted: event.isMuted };
    case 'speakerChanged':
      return { isSpeakerOn: event.isSpeakerOn };
    case 'ended':
      return { phase: 'ended', endReason: event.reason };
    case 'incoming':
    case 'connecting':
      return {};
  }
}

/** Events of a call that has ended or was replaced leave the state unchanged. */
export function applyCallEvent(state: CallState, event: CallEvent, now: Date): CallState {
  const { currentCall, incomingCall } = state;

  if (event.callId === currentCall?.callId) {
    if (currentCall.phase === 'ended') return state;
    return {
      ...state,
      currentCall: { ...currentCall, ...getCurrentCallChanges(currentCall, event, now) },
    };
  }
  if (event.type === 'incoming') {
    return {
      ...state,
      currentCall: currentCall?.phase === 'ended' ? null : currentCall,
      incomingCall: { callId: event.callId, remoteNumber: event.remoteNumber },
    };
  }
  if (event.callId !== incomingCall?.callId) return state;
  if (event.type === 'connecting') {
    const answeredCall = createCurrentCall({ ...incomingCall, direction: 'in', contactId: null });
    return { ...state, currentCall: answeredCall, incomingCall: null };
  }
  return event.type === 'ended' ? { ...state, incomingCall: null } : state;
}
