import type { GatewayConnection } from './GatewayConnection';
import type { SipSession } from './SipSession';

/** The gateway ends a call this long after its socket closed. */
const RECOVERY_TIMEOUT_MS = 60_000;
const RENEGOTIATION_RETRY_DELAY_MS = 500;

interface RecoveryListener {
  onInterrupted(): void;
  onRecovered(): void;
  onTimeout(): void;
}

/** Restores an established call: first the socket, then the media with an ICE restart. */
export class CallRecovery {
  private step: 'idle' | 'reconnecting' | 'renegotiating' | 'awaitingMedia' = 'idle';
  private timeoutTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly session: SipSession,
    private readonly connection: GatewayConnection,
    private readonly listener: RecoveryListener,
  ) {
    session.connection.addEventListener('iceconnectionstatechange', () => {
      if (session.connection.iceConnectionState === 'disconnected') void this.start();
      else this.finishIfConnected();
    });
  }

  async start(): Promise<void> {
    if (this.session.isEnded()) return;
    if (this.step === 'idle') {
      this.timeoutTimer = setTimeout(() => this.listener.onTimeout(), RECOVERY_TIMEOUT_MS);
      this.listener.onInterrupted();
    }
    this.step = 'reconnecting';
    if (await this.connection.verifyReachability()) this.restartIce();
  }

  /** The re-INVITE also tells the gateway the call's new socket, so it is sent even if audio flows. */
  restartIce(): void {
    if (this.step !== 'reconnecting' || !this.connection.isRegistered()) return;
    const isSent = this.session.renegotiate({ rtcOfferConstraints: { iceRestart: true } }, () => {
      void this.handleRestartAnswer();
    });
    if (isSent) this.step = 'renegotiating';
    else setTimeout(() => this.restartIce(), RENEGOTIATION_RETRY_DELAY_MS);
  }

  stop(): void {
    this.step = 'idle';
    clearTimeout(this.timeoutTimer);
  }

  private async handleRestartAnswer(): Promise<void> {
    try {
      await this.renewCandidatePairs();
    } catch (error) {
      if (!this.session.isEnded()) console.warn('Renewing the ICE candidate pairs failed', error);
    }
    if (this.step === 'renegotiating') this.step = 'awaitingMedia';
    this.finishIfConnected();
  }

  /**
   * While the re-INVITE is under way, WebRTC selects a new pair that has the gateway's previous ICE
   * credentials, and it never updates a selected pair. A second restart creates pairs with the new
   * ones. It needs no signaling, because the gateway is ICE-lite and only answers checks.
   */
  private async renewCandidatePairs(): Promise<void> {
    const peerConnection = this.session.connection;
    const answer = peerConnection.remoteDescription;
    if (answer?.type !== 'answer') return;
    await peerConnection.setLocalDescription(
      await peerConnection.createOffer({ iceRestart: true }),
    );
    await peerConnection.setRemoteDescription(answer);
  }

  private finishIfConnected(): void {
    const hasMedia = ['connected', 'completed'].includes(
      this.session.connection.iceConnectionState,
    );
    if (this.step !== 'awaitingMedia' || !hasMedia) return;
    this.stop();
    this.listener.onRecovered();
  }
}
