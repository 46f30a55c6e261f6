import { phoneNumberSchema } from '@callega/core/documents';
import type { CallSession } from 'expo-callkit-telecom';

import type { Unsubscribe } from '../../services/Unsubscribe';
import { Emitter } from '../Emitter';
import type { NativeCallAction } from '../sip/NativeCallScreen';
import { type CallKitTelecom, logNativeError } from './CallKitTelecom';

interface TrackedSession {
  /** The operating system's id for the call. */
  sessionId: string;
  callId: string;
  isAnswered: boolean;
  isOnHold: boolean;
}

/** Maps native call sessions to calls, and turns their events into NativeCallActions. */
export class CallSessionTracker {
  readonly sessionChanges = new Emitter();
  private readonly sessionsById = new Map<string, TrackedSession>();
  private readonly undeliveredActions: NativeCallAction[] = [];
  private listener: ((action: NativeCallAction) => void) | null = null;

  constructor(private readonly callKit: CallKitTelecom) {
    this.observeLifecycle();
    this.observeControls();
    // A push rings, and can be answered, before JavaScript runs.
    callKit.getActiveCallSession().then((session) => {
      if (session !== null) this.trackIncomingSession(session);
    }, logNativeError);
  }

  onAction(listener: (action: NativeCallAction) => void): Unsubscribe {
    this.listener = listener;
    for (const action of this.undeliveredActions.splice(0)) listener(action);
    return () => {
      this.listener = null;
    };
  }

  getSessions(): TrackedSession[] {
    return [...this.sessionsById.values()];
  }

  findSession(callId: string): TrackedSession | undefined {
    return this.getSessions().find((session) => session.callId === callId);
  }

  addSession(sessionId: string, callId: string): void {
    this.sessionsById.set(sessionId, { sessionId, callId, isAnswered: false, isOnHold: false });
    this.sessionChanges.emit();
  }

  removeSession(sessionId: string): void {
    this.sessionsById.delete(sessionId);
    this.sessionChanges.emit();
  }

  private observeLifecycle(): void {
    const { callKit } = this;
    callKit.addCallSessionAddedListener(({ session }) => this.trackIncomingSession(session));
    callKit.addCallSessionUpdatedListener(({ session }) => this.trackIncomingSession(session));
    // iOS activates the audio session only after the answer is fulfilled.
    callKit.addCallAnsweredListener(({ requestId }) => {
      callKit.fulfillIncomingCallConnected(requestId).catch(logNativeError);
    });
    callKit.addCallEndedListener(({ id }) => this.handleEnd(id, 'hangUp'));
    callKit.addReportedCallEndedListener(({ id, reason }) => {
      this.handleEnd(id, reason === 'unanswered' ? 'noAnswer' : 'failed');
    });
    // A CallKit reset removes sessions without either event above.
    callKit.addCallSessionRemovedListener(({ id }) => this.handleEnd(id, 'failed'));
  }

  private observeControls(): void {
    const { callKit, sessionsById } = this;
    callKit.addSetMutedActionListener(({ id, isMuted }) => {
      const session = sessionsById.get(id);
      if (session) this.emitAction({ type: 'mute', callId: session.callId, isMuted });
    });
    callKit.addDTMFListener(({ id, digits }) => {
      const session = sessionsById.get(id);
      if (session) this.emitAction({ type: 'sendDtmf', callId: session.callId, digits });
    });
    callKit.addSetHeldActionListener(({ id, isOnHold }) => {
      const session = sessionsById.get(id);
      if (!session) return;
      session.isOnHold = isOnHold;
      this.emitAction({ type: 'hold', callId: session.callId, isOnHold });
    });
    callKit.addAudioRouteChangedListener(({ currentRoute: { outputs } }) => {
      // Outside a call, iOS routes all audio to the speaker.
      if (!callKit.getAudioSession().isActive) return;
      const isSpeakerOn = outputs.some(({ portType }) => portType === 'builtInSpeaker');
      for (const { callId } of this.getSessions()) {
        this.emitAction({ type: 'routeAudio', callId, isSpeakerOn });
      }
    });
  }

  private trackIncomingSession({ id, status, incomingCallEvent }: CallSession): void {
    if (!incomingCallEvent || status === 'ended') return;
    const { serverCallId: callId, caller } = incomingCallEvent;
    if (!this.findSession(callId)) {
      this.addSession(id, callId);
      const remoteNumber = phoneNumberSchema.safeParse(caller.id).data ?? null;
      this.emitAction({ type: 'ring', callId, remoteNumber });
    }

    const session = this.sessionsById.get(id);
    if (!session) {
      // iOS must report every VoIP push as a new call, even when that call is already known.
      this.callKit.reportCallEnded(id, 'answeredElsewhere').catch(logNativeError);
    } else if (status !== 'ringing' && !session.isAnswered) {
      session.isAnswered = true;
      this.emitAction({ type: 'answer', callId });
    }
  }

  private handleEnd(sessionId: string, reason: 'hangUp' | 'noAnswer' | 'failed'): void {
    const callId = this.sessionsById.get(sessionId)?.callId;
    if (callId === undefined) return;
    this.removeSession(sessionId);
    if (reason === 'hangUp') this.emitAction({ type: 'hangUp', callId });
    else this.emitAction({ type: 'abort', callId, reason });
  }

  private emitAction(action: NativeCallAction): void {
    if (this.listener === null) this.undeliveredActions.push(action);
    else this.listener(action);
  }
}
