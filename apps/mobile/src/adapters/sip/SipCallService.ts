import type { SipCredentials } from '@callega/core/api';
import type { Clock } from '@callega/core/dates';

import type {
  CallEvent,
  CallService,
  DialRequest,
  LocalCallEndReason,
} from '../../services/CallService';
import type { Unsubscribe } from '../../services/Unsubscribe';
import { Emitter } from '../Emitter';
import { CredentialCache } from './CredentialCache';
import { GatewayConnection, type Invite } from './GatewayConnection';
import { IncomingSipCall } from './IncomingSipCall';
import type { CallIdentity, NativeCallAction, NativeCallScreen } from './NativeCallScreen';
import { OutgoingSipCall } from './OutgoingSipCall';
import type { CallContext, SipCall } from './SipCall';
import { declineSession } from './SipSession';
import type { WebRtc } from './WebRtc';

interface SipCallServiceOptions {
  webRtc: WebRtc;
  nativeCallScreen: NativeCallScreen;
  clock: Clock;
  fetchCredentials(): Promise<SipCredentials>;
  /** Ends a started call that may not have reached the gateway. */
  abortCall(callId: string): Promise<void>;
  /** `listener` runs when the phone joins another network, such as from Wi-Fi to cellular. */
  onNetworkChange(listener: () => void): Unsubscribe;
}

export class SipCallService implements CallService {
  private readonly events = new Emitter<CallEvent>();
  /** Keeps a late push or INVITE from ringing for a call that is over. */
  private readonly endReasonsByCallId = new Map<string, LocalCallEndReason>();
  private context: CallContext | null = null;
  private currentCall: SipCall | null = null;
  private ringingCall: IncomingSipCall | null = null;

  constructor(private readonly options: SipCallServiceOptions) {
    // JsSIP reads these two constructors from the global scope.
    const { RTCPeerConnection, RTCSessionDescription } = options.webRtc;
    Object.assign(globalThis, { RTCPeerConnection, RTCSessionDescription });
  }

  connect({ orgId }: { orgId: string }): Unsubscribe {
    const { webRtc, nativeCallScreen, clock, fetchCredentials, abortCall } = this.options;
    const connection = new GatewayConnection(new CredentialCache(fetchCredentials, clock));
    const emitEvent = (event: CallEvent): void => this.emitEvent(event);
    this.context = { orgId, connection, webRtc, nativeCallScreen, abortCall, emitEvent };

    const subscriptions = [
      connection.invites.subscribe((invite) => this.handleInvite(invite)),
      connection.statusChanges.subscribe((status) => {
        if (status === 'registered') this.currentCall?.handleRegistration();
        else for (const call of this.getCalls()) call.handleDisconnection();
      }),
      this.options.onNetworkChange(() => {
        void connection.verifyReachability();
        this.currentCall?.handleNetworkChange();
      }),
      nativeCallScreen.onAction((action) => this.handleNativeAction(action)),
    ];
    void connection.verifyReachability();

    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      for (const call of this.getCalls()) call.hangUp();
      connection.close();
      this.context = null;
    };
  }

  onEvent(listener: (event: CallEvent) => void): Unsubscribe {
    return this.events.subscribe(listener);
  }

  async dial(request: DialRequest): Promise<void> {
    if (this.currentCall !== null) {
      throw new Error(`Cannot dial call ${request.callId} during call ${this.currentCall.callId}`);
    }
    const call = new OutgoingSipCall(request.callId, this.getContext());
    this.currentCall = call;
    try {
      await call.dial(request);
    } catch (error) {
      if (this.currentCall === call) this.currentCall = null;
      throw error;
    }
  }

  async answerCall(callId: string): Promise<void> {
    const call = this.ringingCall;
    if (call?.callId !== callId) return;
    this.ringingCall = null;
    this.currentCall?.hangUp();
    this.currentCall = call;
    await call.answer();
  }

  async declineCall(callId: string): Promise<void> {
    if (this.ringingCall?.callId === callId) this.ringingCall.hangUp();
  }

  async hangUp(): Promise<void> {
    this.currentCall?.hangUp();
  }

  async mute(isMuted: boolean): Promise<void> {
    if (this.currentCall === null) return;
    this.options.nativeCallScreen.setMuted(this.currentCall.callId, isMuted);
    this.currentCall.setMuted(isMuted);
  }

  async setSpeaker(isSpeakerOn: boolean): Promise<void> {
    if (this.currentCall === null) return;
    this.options.nativeCallScreen.setSpeaker(isSpeakerOn);
    this.currentCall.handleAudioRoute(isSpeakerOn);
  }

  sendDtmf(digit: string): void {
    this.currentCall?.sendDtmf(digit);
  }

  private getContext(): CallContext {
    if (this.context === null) throw new Error('connect must be called before a call is made');
    return this.context;
  }

  private getCalls(): SipCall[] {
    return [this.ringingCall, this.currentCall].filter((call) => call !== null);
  }

  private findCall(callId: string): SipCall | undefined {
    return this.getCalls().find((call) => call.callId === callId);
  }

  private emitEvent(event: CallEvent): void {
    if (event.type === 'ended') this.removeCall(event.callId, event.reason);
    this.events.emit(event);
  }

  private removeCall(callId: string, reason: LocalCallEndReason): void {
    this.endReasonsByCallId.set(callId, reason);
    if (this.ringingCall?.callId === callId) this.ringingCall = null;
    if (this.currentCall?.callId === callId) this.currentCall = null;
    // Android has one native call at a time, so a waiting call can ring there only now.
    if (this.ringingCall !== null) {
      this.options.nativeCallScreen.reportIncomingCall(this.ringingCall.identity);
    }
  }

  /** Returns null for a call that is over, and for a new one while another rings. */
  private findOrCreateIncomingCall({ callId, remoteNumber }: CallIdentity): IncomingSipCall | null {
    const knownCall = this.findCall(callId);
    if (knownCall instanceof IncomingSipCall) return knownCall;
    if (this.ringingCall !== null || this.endReasonsByCallId.has(callId)) return null;
    const call = new IncomingSipCall({ callId, remoteNumber }, this.getContext());
    this.ringingCall = call;
    this.options.nativeCallScreen.reportIncomingCall(call.identity);
    this.emitEvent({ type: 'incoming', callId, remoteNumber });
    return call;
  }

  private handleInvite(invite: Invite): void {
    const call = this.findOrCreateIncomingCall(invite);
    if (call === null) declineSession(invite.session);
    else call.receiveInvite(invite.session);
  }

  private handleNativeRing(identity: CallIdentity): void {
    const call = this.findOrCreateIncomingCall(identity);
    if (call !== null) return void call.requestInvite();
    const reason = this.endReasonsByCallId.get(identity.callId) ?? 'busy';
    this.options.nativeCallScreen.reportEnded(identity.callId, reason);
  }

  private handleNativeAction(action: NativeCallAction): void {
    const call = this.findCall(action.callId);
    switch (action.type) {
      case 'ring':
        return this.handleNativeRing(action);
      case 'answer':
        return void this.answerCall(action.callId);
      case 'hangUp':
        return call?.hangUp();
      case 'abort':
        return call?.end(action.reason);
      case 'mute':
        return call?.setMuted(action.isMuted);
      case 'hold':
        return call?.audio.setOnHold(action.isOnHold);
      case 'routeAudio':
        return call?.handleAudioRoute(action.isSpeakerOn);
      case 'sendDtmf':
        return call?.sendDtmf(action.digits);
    }
  }
}
