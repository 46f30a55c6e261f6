import type { CallEvent, LocalCallEndReason } from '../../services/CallService';
import { CallAudio } from './CallAudio';
import { CallRecovery } from './CallRecovery';
import type { GatewayConnection } from './GatewayConnection';
import { getEndReason, type SessionEndEvent } from './getEndReason';
import type { NativeCallScreen } from './NativeCallScreen';
import { declineSession, type SipSession } from './SipSession';
import type { WebRtc } from './WebRtc';

export interface CallContext {
  orgId: string;
  connection: GatewayConnection;
  webRtc: WebRtc;
  nativeCallScreen: NativeCallScreen;
  abortCall(callId: string): Promise<void>;
  emitEvent(event: CallEvent): void;
}

export interface MediaOptions {
  mediaStream: MediaStream;
  pcConfig: RTCConfiguration;
}

type ProgressPhase = 'connecting' | 'ringing' | 'active' | 'reconnecting';

/** What incoming and outgoing calls share: audio, DTMF, recovery and the end of the call. */
export abstract class SipCall {
  readonly audio: CallAudio;
  protected phase: 'new' | ProgressPhase | 'ended' = 'new';
  protected session: SipSession | null = null;
  private recovery: CallRecovery | null = null;
  private isSpeakerOn = false;

  constructor(
    readonly callId: string,
    protected readonly context: CallContext,
  ) {
    this.audio = new CallAudio(context.webRtc);
  }

  setMuted(isMuted: boolean): void {
    if (isMuted === this.audio.isMuted) return;
    this.audio.setMuted(isMuted);
    this.context.emitEvent({ type: 'muteChanged', callId: this.callId, isMuted });
  }

  handleAudioRoute(isSpeakerOn: boolean): void {
    if (isSpeakerOn === this.isSpeakerOn) return;
    this.isSpeakerOn = isSpeakerOn;
    this.context.emitEvent({ type: 'speakerChanged', callId: this.callId, isSpeakerOn });
  }

  sendDtmf(digits: string): void {
    // JsSIP ends the call when a request cannot be sent, as during `reconnecting`.
    if (this.phase === 'active' && /^[\d*#]+$/.test(digits)) this.session?.sendDTMF(digits);
  }

  handleNetworkChange(): void {
    void this.recovery?.start();
  }

  handleDisconnection(): void {
    void this.recovery?.start();
  }

  handleRegistration(): void {
    this.recovery?.restartIce();
  }

  hangUp(): void {
    const isEstablished = this.phase === 'active' || this.phase === 'reconnecting';
    this.end(isEstablished ? 'hangUp' : 'cancelled');
  }

  end(reason: LocalCallEndReason): void {
    if (this.hasEnded()) return;
    this.releaseResources(reason);
    this.context.emitEvent({ type: 'ended', callId: this.callId, reason });
  }

  protected hasEnded(): boolean {
    return this.phase === 'ended';
  }

  protected setPhase(phase: ProgressPhase): void {
    if (this.hasEnded() || phase === this.phase) return;
    this.phase = phase;
    this.context.emitEvent({ type: phase, callId: this.callId });
  }

  /** A microphone that opens before the audio session is active stays silent on a locked phone. */
  protected async prepareMedia(audioActivation: Promise<void>): Promise<MediaOptions> {
    await audioActivation;
    const mediaStream = await this.audio.openMicrophone();
    // Activation resets a route that the user chose while the call was connecting.
    if (this.isSpeakerOn) this.context.nativeCallScreen.setSpeaker(true);
    const { iceServers } = await this.context.connection.credentialCache.getCredentials();
    return { mediaStream, pcConfig: { iceServers } };
  }

  protected attachSession(session: SipSession): void {
    this.session = session;
    const handleEnd = (event: SessionEndEvent): void => {
      if (session === this.session) this.end(getEndReason(event));
    };
    session.on('ended', handleEnd);
    session.on('failed', handleEnd);
    session.on('confirmed', () => {
      this.recovery = new CallRecovery(session, this.context.connection, {
        onInterrupted: () => this.setPhase('reconnecting'),
        onRecovered: () => this.setPhase('active'),
        onTimeout: () => this.end('failed'),
      });
      this.setPhase('active');
    });
  }

  protected closeSession(): void {
    const { session } = this;
    this.session = null;
    if (session === null || session.isEnded()) return;
    if (session.direction === 'incoming' && session.isInProgress()) declineSession(session);
    else session.terminate();
  }

  protected releaseResources(reason: LocalCallEndReason): void {
    this.phase = 'ended';
    this.recovery?.stop();
    this.closeSession();
    this.audio.close();
    this.context.nativeCallScreen.reportEnded(this.callId, reason);
  }
}
