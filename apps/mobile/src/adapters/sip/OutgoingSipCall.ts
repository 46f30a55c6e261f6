import type { UA } from 'jssip';

import type { DialRequest, LocalCallEndReason } from '../../services/CallService';
import { type MediaOptions, SipCall } from './SipCall';
import { CALL_ID_HEADER, ORG_ID_HEADER } from './SipSession';

export class OutgoingSipCall extends SipCall {
  /** Rejects, without an `ended` event, when the INVITE cannot be sent. */
  async dial(request: DialRequest): Promise<void> {
    const { connection, nativeCallScreen } = this.context;
    try {
      const [userAgent, mediaOptions] = await Promise.all([
        connection.getVerifiedUserAgent(),
        this.prepareMedia(nativeCallScreen.startOutgoingCall(request)),
      ]);
      if (!this.hasEnded()) this.sendInvite(userAgent, request.phoneNumber, mediaOptions);
    } catch (error) {
      if (this.hasEnded()) return;
      this.releaseResources('failed');
      throw error;
    }
  }

  override end(reason: LocalCallEndReason): void {
    // Before ringing, the gateway may not know the call. If this request fails too, the server
    // ends the call at its ring timeout.
    if (this.phase === 'new') this.context.abortCall(this.callId).catch(() => undefined);
    super.end(reason);
  }

  private sendInvite(userAgent: UA, phoneNumber: string, mediaOptions: MediaOptions): void {
    const { orgId, nativeCallScreen } = this.context;
    const session = userAgent.call(phoneNumber, {
      ...mediaOptions,
      extraHeaders: [`${ORG_ID_HEADER}: ${orgId}`, `${CALL_ID_HEADER}: ${this.callId}`],
    });
    this.attachSession(session);
    this.audio.attachSession(session);
    session.on('progress', () => {
      if (this.phase === 'new') this.setPhase('ringing');
    });
    // The remote SDP comes with the answer or with early media. Either replaces the ringback tone.
    session.on('sdp', ({ originator }) => {
      if (originator === 'remote') nativeCallScreen.reportConnected(this.callId);
    });
  }
}
