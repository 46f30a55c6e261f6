import type { CallEndReason } from '@callega/core/documents';

import type { Unsubscribe } from './Unsubscribe';

/** A call that `startCall` has approved. */
export interface DialRequest {
  callId: string;
  phoneNumber: string;
  /** Shown on the native call screen. */
  displayName: string;
}

export type LocalCallEndReason = CallEndReason | 'answeredElsewhere';

export type CallEvent = { callId: string } & (
  | { type: 'incoming'; remoteNumber: string | null }
  /** An incoming call was accepted, in the app or on the native call screen. */
  | { type: 'connecting' }
  | { type: 'ringing' }
  /** Audio flows. Also follows `reconnecting` when the connection recovers. */
  | { type: 'active' }
  | { type: 'reconnecting' }
  | { type: 'muteChanged'; isMuted: boolean }
  | { type: 'speakerChanged'; isSpeakerOn: boolean }
  | { type: 'ended'; reason: LocalCallEndReason }
);

/** Carries one call at a time. One more incoming call can ring during it. */
export interface CallService {
  /** Makes this device reachable as the given member until the returned function is called. */
  connect(member: { orgId: string; userId: string }): Unsubscribe;
  onEvent(listener: (event: CallEvent) => void): Unsubscribe;
  /** Rejects when the call cannot be sent to the gateway. Later failures are `ended` events. */
  dial(request: DialRequest): Promise<void>;
  /** Ends the current call first, if there is one. */
  answerCall(callId: string): Promise<void>;
  declineCall(callId: string): Promise<void>;
  hangUp(): Promise<void>;
  mute(isMuted: boolean): Promise<void>;
  setSpeaker(isSpeakerOn: boolean): Promise<void>;
  sendDtmf(digit: string): void;
}
