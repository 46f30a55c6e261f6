import type { CallIdentity } from './NativeCallScreen';
import { type CallContext, type MediaOptions, SipCall } from './SipCall';
import type { SipSession } from './SipSession';

/** The gateway sends a ringing call's INVITE as soon as the phone registers. */
const INVITE_TIMEOUT_MS = 10_000;

/** The push, the INVITE and the user's answer can arrive in any order. */
export class IncomingSipCall extends SipCall {
  private mediaOptions: MediaOptions | null = null;
  private inviteTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    readonly identity: CallIdentity,
    context: CallContext,
  ) {
    super(identity.callId, context);
  }

  /** Registers, and ends the call if no INVITE follows: no push tells that the caller hung up. */
  async requestInvite(): Promise<void> {
    const isReachable = await this.context.connection.verifyReachability();
    if (this.session !== null) return;
    clearTimeout(this.inviteTimer);
    this.inviteTimer = setTimeout(
      () => this.end(isReachable ? 'cancelled' : 'failed'),
      INVITE_TIMEOUT_MS,
    );
  }

  receiveInvite(session: SipSession): void {
    clearTimeout(this.inviteTimer);
    this.attachSession(session);
    // JsSIP sends its 180 after this handler returns, and that must precede the answer.
    queueMicrotask(() => this.acceptInvite());
  }

  async answer(): Promise<void> {
    this.setPhase('connecting');
    try {
      const audioActivation = this.context.nativeCallScreen.answerCall(this.identity);
      this.mediaOptions = await this.prepareMedia(audioActivation);
      this.acceptInvite();
    } catch (error) {
      if (this.hasEnded()) return;
      console.warn(`Answering call ${this.callId} failed`, error);
      this.end('failed');
    }
  }

  override hangUp(): void {
    if (this.phase === 'new') this.end('declined');
    else super.hangUp();
  }

  override handleDisconnection(): void {
    if (this.session === null || this.session.isInProgress()) {
      // An INVITE can be answered only on its own socket. The gateway repeats it on the next one.
      this.closeSession();
      void this.requestInvite();
    } else if (this.phase === 'connecting') {
      this.end('failed');
    } else {
      super.handleDisconnection();
    }
  }

  private acceptInvite(): void {
    if (this.mediaOptions === null || !this.session?.isInProgress()) return;
    this.session.answer(this.mediaOptions);
    this.audio.attachSession(this.session);
  }
}
