import { PRIVATE_NUMBER_LABEL } from '@callega/core/calls';
import type { CallEndedReason, CallParticipant } from 'expo-callkit-telecom';

import type { DialRequest, LocalCallEndReason } from '../../services/CallService';
import type { Unsubscribe } from '../../services/Unsubscribe';
import { Emitter } from '../Emitter';
import { limitDuration } from '../limitDuration';
import type { CallIdentity, NativeCallAction, NativeCallScreen } from '../sip/NativeCallScreen';
import { type CallKitTelecom, logNativeError } from './CallKitTelecom';
import { CallSessionTracker } from './CallSessionTracker';
import type { ForegroundService } from './createForegroundService';

/** How long an INVITE waits for its push, which carries the contact's name. */
const PUSH_TIMEOUT_MS = 1_500;
const AUDIO_ACTIVATION_TIMEOUT_MS = 10_000;

const NATIVE_END_REASONS: Record<LocalCallEndReason, CallEndedReason> = {
  hangUp: 'remoteEnded',
  cancelled: 'unanswered',
  noAnswer: 'unanswered',
  busy: 'unanswered',
  // Keeps a call that was declined in the app out of the phone's missed calls.
  declined: 'declinedElsewhere',
  answeredElsewhere: 'answeredElsewhere',
  failed: 'failed',
};

interface SystemCallScreenOptions {
  callKit: CallKitTelecom;
  /** Null on iOS, where CallKit keeps the app running. */
  foregroundService: ForegroundService | null;
  onForeground(listener: () => void): Unsubscribe;
}

/** Leaves out `phoneNumber`, because the module then hides `displayName` on iOS. */
function createParticipant(remoteNumber: string | null, displayName?: string): CallParticipant {
  return {
    id: remoteNumber ?? 'anonymous',
    displayName: displayName ?? remoteNumber ?? PRIVATE_NUMBER_LABEL,
  };
}

/** One instance lives as long as the app, so that it misses no native event. */
export class SystemCallScreen implements NativeCallScreen {
  private readonly callKit: CallKitTelecom;
  private readonly foregroundService: ForegroundService | null;
  private readonly tracker: CallSessionTracker;
  private readonly audioActivations = new Emitter();
  private readonly ringTimersByCallId = new Map<string, ReturnType<typeof setTimeout>>();
  private lastRequest: Promise<unknown> = Promise.resolve();

  constructor({ callKit, foregroundService, onForeground }: SystemCallScreenOptions) {
    this.callKit = callKit;
    this.foregroundService = foregroundService;
    this.tracker = new CallSessionTracker(callKit);
    this.tracker.sessionChanges.subscribe(() => this.updateForegroundService());
    callKit.addAudioSessionActivatedListener(() => {
      this.updateForegroundService();
      this.audioActivations.emit();
    });
    callKit.addAudioSessionDeactivatedListener(({ calls }) => {
      // The module has just restored the media configuration, although another call remains.
      if (calls.length > 0) callKit.prepareAudioSessionForCall(false);
    });
    onForeground(() => {
      this.updateForegroundService();
      this.resumeHeldCall();
    });
  }

  onAction(listener: (action: NativeCallAction) => void): Unsubscribe {
    return this.tracker.onAction(listener);
  }

  async startOutgoingCall({ callId, phoneNumber, displayName }: DialRequest): Promise<void> {
    const recipient = createParticipant(phoneNumber, displayName);
    await this.enqueueRequest(() => this.startSession(callId, recipient));
    await this.waitForAudioSession();
  }

  reportIncomingCall(call: CallIdentity): void {
    this.cancelRingTimer(call.callId);
    const timer = setTimeout(() => this.enqueueRequest(() => this.ringCall(call)), PUSH_TIMEOUT_MS);
    this.ringTimersByCallId.set(call.callId, timer);
  }

  async answerCall({ callId, remoteNumber }: CallIdentity): Promise<void> {
    this.cancelRingTimer(callId);
    const hasRung = await this.enqueueRequest(async () => {
      const session = this.tracker.findSession(callId);
      // Audio needs a native session. Do Not Disturb can block an incoming one, but no outgoing one.
      if (!session) await this.startSession(callId, createParticipant(remoteNumber));
      else if (!session.isAnswered) await this.callKit.answerCall(session.sessionId);
      return session !== undefined;
    });
    await this.waitForAudioSession();
    if (!hasRung) this.reportConnected(callId);
  }

  reportConnected(callId: string): void {
    this.updateSession(callId, (sessionId) => this.callKit.reportOutgoingCallConnected(sessionId));
  }

  reportEnded(callId: string, reason: LocalCallEndReason): void {
    this.cancelRingTimer(callId);
    this.updateSession(callId, (sessionId) => {
      this.tracker.removeSession(sessionId);
      return this.callKit.reportCallEnded(sessionId, NATIVE_END_REASONS[reason]);
    });
  }

  setMuted(callId: string, isMuted: boolean): void {
    this.updateSession(callId, (sessionId) => this.callKit.setMuted(sessionId, isMuted));
  }

  setSpeaker(isSpeakerOn: boolean): void {
    this.callKit.setAudioSessionPortOverride(isSpeakerOn);
  }

  /** Requests run in order: the module refuses a new session until the previous one has ended. */
  private enqueueRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
    const result = this.lastRequest.then(sendRequest);
    this.lastRequest = result.catch(logNativeError);
    return result;
  }

  private updateSession(callId: string, sendRequest: (sessionId: string) => Promise<void>): void {
    void this.enqueueRequest(async () => {
      const session = this.tracker.findSession(callId);
      if (session) await sendRequest(session.sessionId);
    });
  }

  private async startSession(callId: string, recipient: CallParticipant): Promise<void> {
    const sessionId = await this.callKit.startOutgoingCall(recipient, { hasVideo: false });
    this.tracker.addSession(sessionId, callId);
  }

  private async ringCall({ callId, remoteNumber }: CallIdentity): Promise<void> {
    if (this.tracker.findSession(callId)) return;
    await this.callKit.reportIncomingCall({
      eventId: callId,
      serverCallId: callId,
      hasVideo: false,
      caller: createParticipant(remoteNumber),
    });
  }

  private cancelRingTimer(callId: string): void {
    clearTimeout(this.ringTimersByCallId.get(callId));
    this.ringTimersByCallId.delete(callId);
  }

  private async waitForAudioSession(): Promise<void> {
    if (this.callKit.getAudioSession().isActive) return;
    const activation = this.audioActivations.waitForValue();
    await limitDuration(activation, AUDIO_ACTIVATION_TIMEOUT_MS, 'Audio session activation');
  }

  private updateForegroundService(): void {
    if (this.tracker.getSessions().length > 0) this.foregroundService?.start();
    else this.foregroundService?.stop();
  }

  /** Android holds the call for a cellular one, and does not always resume it afterwards. */
  private resumeHeldCall(): void {
    const session = this.tracker.getSessions().find(({ isOnHold }) => isOnHold);
    if (session) this.callKit.setHeld(session.sessionId, false).catch(logNativeError);
  }
}
