import type { DialRequest, LocalCallEndReason } from '../../services/CallService';
import type { Unsubscribe } from '../../services/Unsubscribe';

export interface CallIdentity {
  callId: string;
  remoteNumber: string | null;
}

/** What the user or the operating system did outside the app's own screens. */
export type NativeCallAction = { callId: string } & (
  | { type: 'ring'; remoteNumber: string | null }
  | { type: 'answer' }
  | { type: 'hangUp' }
  | { type: 'abort'; reason: LocalCallEndReason }
  | { type: 'mute'; isMuted: boolean }
  | { type: 'hold'; isOnHold: boolean }
  | { type: 'routeAudio'; isSpeakerOn: boolean }
  | { type: 'sendDtmf'; digits: string }
);

/** CallKit or Android Telecom. */
export interface NativeCallScreen {
  /** `listener` first receives the actions that happened while the app was starting. */
  onAction(listener: (action: NativeCallAction) => void): Unsubscribe;
  /** Resolves when the audio session is active. */
  startOutgoingCall(request: DialRequest): Promise<void>;
  /** Rings, unless a push has already done so. */
  reportIncomingCall(call: CallIdentity): void;
  /** Resolves when the audio session is active. Also valid after a native answer. */
  answerCall(call: CallIdentity): Promise<void>;
  /** Stops the ringback tone of an outgoing call. */
  reportConnected(callId: string): void;
  reportEnded(callId: string, reason: LocalCallEndReason): void;
  setMuted(callId: string, isMuted: boolean): void;
  setSpeaker(isSpeakerOn: boolean): void;
}
