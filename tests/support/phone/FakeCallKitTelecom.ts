import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import type { CallParticipant, CallSession, IncomingCallEvent } from 'expo-callkit-telecom';
import { vi } from 'vitest';

const INCOMING_CALL_TIMEOUT_MS = 45_000;
/** The module keeps the latest of these until JavaScript listens, and drops other events. */
const QUEUED_EVENT_NAMES = ['callAnswered', 'audioActivated', 'audioDeactivated'];

/** Follows CallManager, CallStore and CallEventEmitter of expo-callkit-telecom 0.4.0. */
export class FakeCallKitTelecom {
  readonly sessions: CallSession[] = [];
  readonly reportedEndReasons: string[] = [];
  isDoNotDisturbOn = false;
  isRingbackPlaying = false;
  isSpeakerOn = false;
  audioActivationDelayMs = 10;
  private isAudioActive = false;
  private readonly events = new EventEmitter();
  private readonly queuedEventsByName = new Map<string, object>();

  readonly addCallSessionAddedListener = this.createSubscriber('sessionAdded');
  readonly addCallSessionUpdatedListener = this.createSubscriber('sessionUpdated');
  readonly addCallSessionRemovedListener = this.createSubscriber('sessionRemoved');
  readonly addCallAnsweredListener = this.createSubscriber('callAnswered');
  readonly addCallEndedListener = this.createSubscriber('callEnded');
  readonly addReportedCallEndedListener = this.createSubscriber('callReportedEnded');
  readonly addSetMutedActionListener = this.createSubscriber('setMuted');
  readonly addSetHeldActionListener = this.createSubscriber('setHeld');
  readonly addDTMFListener = this.createSubscriber('dtmf');
  readonly addAudioRouteChangedListener = this.createSubscriber('audioRouteChanged');
  readonly addAudioSessionActivatedListener = this.createSubscriber('audioActivated');
  readonly addAudioSessionDeactivatedListener = this.createSubscriber('audioDeactivated');
  readonly prepareAudioSessionForCall = vi.fn();

  constructor(readonly platform: 'ios' | 'android') {}

  async getActiveCallSession() {
    return structuredClone(this.sessions[0]) ?? null;
  }

  getAudioSession() {
    return { isActive: this.isAudioActive };
  }

  async startOutgoingCall(recipient: CallParticipant) {
    if (this.sessions.length > 0) throw new Error('A call session already exists');
    this.isRingbackPlaying = true;
    this.activateAudio();
    return this.addSession({ origin: 'outgoingApp', status: 'connecting' }, recipient);
  }

  async reportIncomingCall(incomingCallEvent: IncomingCallEvent) {
    if (this.isDoNotDisturbOn) throw new Error('The call was filtered by Do Not Disturb');
    if (this.platform === 'android' && this.sessions.length > 0) {
      throw new Error('A call session already exists');
    }
    const fields = { origin: 'incoming', status: 'ringing', incomingCallEvent } as const;
    const id = this.addSession(fields, incomingCallEvent.caller);
    setTimeout(() => {
      if (this.findSession(id)?.status === 'ringing') void this.reportCallEnded(id, 'unanswered');
    }, INCOMING_CALL_TIMEOUT_MS);
  }

  async answerCall(id: string) {
    this.updateSession(id, { status: 'connecting' });
    if (this.platform === 'android') this.activateAudio();
    this.sendEvent('callAnswered', { id, requestId: `answer:${id}` });
  }

  async fulfillIncomingCallConnected(requestId: string) {
    this.updateSession(requestId.replace('answer:', ''), { status: 'connected' });
    if (this.platform === 'ios') this.activateAudio();
  }

  async reportOutgoingCallConnected(id: string) {
    this.isRingbackPlaying = false;
    this.updateSession(id, { status: 'connected' });
  }

  async endCall(id: string) {
    this.sendEvent('callEnded', { id });
    this.removeSession(id);
  }

  async reportCallEnded(id: string, reason: string) {
    await new Promise((resolve) => setTimeout(resolve));
    this.reportedEndReasons.push(reason);
    this.sendEvent('callReportedEnded', { id, reason });
    this.removeSession(id);
  }

  async setMuted(id: string, isMuted: boolean) {
    this.updateSession(id, { isMuted });
    this.sendEvent('setMuted', { id, isMuted });
  }

  async setHeld(id: string, isOnHold: boolean) {
    this.updateSession(id, { isOnHold });
    this.sendEvent('setHeld', { id, isOnHold });
  }

  async playDTMF(id: string, digits: string) {
    this.sendEvent('dtmf', { id, digits });
  }

  setAudioSessionPortOverride(isSpeakerOn: boolean) {
    if (!this.isAudioActive) return;
    this.isSpeakerOn = isSpeakerOn;
    const portType = isSpeakerOn ? 'builtInSpeaker' : 'builtInReceiver';
    this.sendEvent('audioRouteChanged', { currentRoute: { outputs: [{ portType }] } });
  }

  /** Called alone, this is what a reset of CallKit does. */
  removeSession(id: string) {
    const index = this.sessions.findIndex((session) => session.id === id);
    if (index === -1) return;
    const [session] = this.sessions.splice(index, 1);
    this.sendEvent('sessionRemoved', { id });
    if (session.status === 'ringing') return;
    this.isAudioActive = false;
    this.sendEvent('audioDeactivated', { calls: this.sessions });
  }

  private findSession(id: string) {
    return this.sessions.find((session) => session.id === id);
  }

  private addSession(fields: Pick<CallSession, 'origin' | 'status'>, participant: CallParticipant) {
    const defaults = { options: { hasVideo: false }, isMuted: false, isOnHold: false };
    const session = { id: randomUUID(), remoteParticipants: [participant], ...defaults, ...fields };
    this.sessions.push(session);
    this.sendEvent('sessionAdded', { session });
    return session.id;
  }

  private updateSession(id: string, changes: Partial<CallSession>) {
    const session = this.findSession(id);
    if (session) this.sendEvent('sessionUpdated', { session: Object.assign(session, changes) });
  }

  private activateAudio() {
    setTimeout(() => {
      if (this.sessions.length === 0) return;
      this.isAudioActive = true;
      this.sendEvent('audioActivated', { calls: this.sessions });
    }, this.audioActivationDelayMs);
  }

  private sendEvent(name: string, body: object) {
    const event = structuredClone(body);
    if (this.events.listenerCount(name) > 0) setTimeout(() => this.events.emit(name, event));
    else if (QUEUED_EVENT_NAMES.includes(name)) this.queuedEventsByName.set(name, event);
  }

  private createSubscriber(name: string) {
    return (listener: (event: object) => void) => {
      this.events.on(name, listener);
      const queuedEvent = this.queuedEventsByName.get(name);
      this.queuedEventsByName.delete(name);
      if (queuedEvent) this.sendEvent(name, queuedEvent);
    };
  }
}
