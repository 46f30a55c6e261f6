import { Emitter } from '@callega/mobile/src/adapters/Emitter';
import type { CallEvent, CallService, DialRequest } from '@callega/mobile/src/services/CallService';
import type { NetworkService } from '@callega/mobile/src/services/NetworkService';
import type { Unsubscribe } from '@callega/mobile/src/services/Unsubscribe';

import type { DevClient } from '../../shared/devClient';

type Member = Parameters<CallService['connect']>[0];

/** The phone's side of the telephony simulator. */
export class FakeCallService implements CallService {
  /** Every keypad digit that was sent, for tests. */
  dtmfDigits = '';
  private member: Member | null = null;
  private currentCallId: string | null = null;
  private isCurrentCallActive = false;
  /** Settles when the simulator knows the call that is being dialed. */
  private pendingDial: Promise<unknown> = Promise.resolve();
  private readonly ringingCallIds = new Set<string>();
  private readonly events = new Emitter<CallEvent>();

  constructor(
    private readonly devClient: DevClient,
    private readonly networkService: NetworkService,
  ) {
    networkService.onChange((isOnline) => {
      if (this.currentCallId === null || !this.isCurrentCallActive) return;
      this.events.emit({ type: isOnline ? 'active' : 'reconnecting', callId: this.currentCallId });
    });
  }

  connect(member: Member): Unsubscribe {
    this.member = member;
    return () => {
      this.member = null;
    };
  }

  onEvent(listener: (event: CallEvent) => void): Unsubscribe {
    return this.events.subscribe(listener);
  }

  async dial({ callId, phoneNumber }: DialRequest): Promise<void> {
    if (!this.networkService.isOnline()) throw new Error('No connection – calls need internet');
    const request = this.devClient.startOutgoingCall({ ...this.getMember(), callId, phoneNumber });
    this.setCurrentCall(callId);
    this.pendingDial = request.catch(() => this.setCurrentCall(null));
    await request;
  }

  async answerCall(callId: string): Promise<void> {
    await this.hangUp();
    if (!this.ringingCallIds.delete(callId)) return;
    this.setCurrentCall(callId);
    this.events.emit({ type: 'connecting', callId });
    await this.devClient.answerCall({ callId, userId: this.getMember().userId });
  }

  declineCall(callId: string): Promise<void> {
    return this.devClient.declineCall({ callId, userId: this.getMember().userId });
  }

  async hangUp(): Promise<void> {
    await this.pendingDial;
    const callId = this.currentCallId;
    if (callId === null) return;
    const reason = this.isCurrentCallActive ? 'hangUp' : 'cancelled';
    this.handleCurrentCallEvent({ type: 'ended', callId, reason });
    await this.devClient.hangUpCall({ callId });
  }

  async mute(isMuted: boolean): Promise<void> {
    if (this.currentCallId === null) return;
    this.events.emit({ type: 'muteChanged', callId: this.currentCallId, isMuted });
  }

  async setSpeaker(isSpeakerOn: boolean): Promise<void> {
    if (this.currentCallId === null) return;
    this.events.emit({ type: 'speakerChanged', callId: this.currentCallId, isSpeakerOn });
  }

  sendDtmf(digit: string): void {
    this.dtmfDigits += digit;
  }

  /** Handles an event that the simulator addressed to every device of `userIds`. */
  receiveEvent(userIds: string[], event: CallEvent): void {
    if (this.member === null || !userIds.includes(this.member.userId)) return;
    if (event.callId === this.currentCallId) {
      this.handleCurrentCallEvent(event);
    } else if (event.type === 'incoming' && this.networkService.isOnline()) {
      this.ringingCallIds.add(event.callId);
      this.events.emit(event);
    } else if (this.ringingCallIds.delete(event.callId)) {
      // Any event but `ended` means that another device of the same member has the call.
      const reason = event.type === 'ended' ? event.reason : 'answeredElsewhere';
      this.events.emit({ type: 'ended', callId: event.callId, reason });
    }
  }

  private handleCurrentCallEvent(event: CallEvent): void {
    if (event.type === 'active') this.isCurrentCallActive = true;
    if (event.type === 'ended') this.setCurrentCall(null);
    this.events.emit(event);
  }

  private setCurrentCall(callId: string | null): void {
    this.currentCallId = callId;
    this.isCurrentCallActive = false;
  }

  private getMember(): Member {
    if (this.member === null) throw new Error('connect must be called before a call is made');
    return this.member;
  }
}
