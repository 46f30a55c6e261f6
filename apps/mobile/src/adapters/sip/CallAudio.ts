import type { SipSession } from './SipSession';
import type { Microphone, WebRtc } from './WebRtc';

/** Long enough for a TURN allocation, which a network that blocks UDP needs. */
const RELAY_CANDIDATE_TIMEOUT_MS = 300;

/** The microphone and the audio tracks of one call. */
export class CallAudio {
  isMuted = false;
  private isOnHold = false;
  private isClosed = false;
  private microphone: Microphone | null = null;
  private session: SipSession | null = null;

  constructor(private readonly webRtc: WebRtc) {}

  async openMicrophone(): Promise<MediaStream> {
    const microphone = await this.webRtc.openMicrophone();
    if (this.isClosed) {
      microphone.close();
      throw new Error('The call ended while the microphone was opening');
    }
    this.microphone = microphone;
    this.updateTracks();
    return microphone.stream;
  }

  /** `session` must have its peer connection, which JsSIP creates in call() and answer(). */
  attachSession(session: SipSession): void {
    this.session = session;
    this.updateTracks();
    // JsSIP otherwise waits for the end of ICE gathering, which takes 40 s with a dead interface.
    session.on('icecandidate', ({ candidate, ready }) => {
      if (candidate.candidate.includes(' typ relay')) return ready();
      setTimeout(() => {
        if (!this.isClosed) ready();
      }, RELAY_CANDIDATE_TIMEOUT_MS);
    });
  }

  setMuted(isMuted: boolean): void {
    this.isMuted = isMuted;
    this.updateTracks();
  }

  /** Silences both directions, so that the call that caused the hold is never recorded. */
  setOnHold(isOnHold: boolean): void {
    this.isOnHold = isOnHold;
    this.updateTracks();
  }

  close(): void {
    this.isClosed = true;
    this.microphone?.close();
    this.microphone = null;
    this.session = null;
  }

  private updateTracks(): void {
    const isSending = !this.isMuted && !this.isOnHold;
    for (const track of this.microphone?.stream.getTracks() ?? []) track.enabled = isSending;
    if (this.session === null) return;
    // JsSIP enables the microphone on each re-INVITE unless it knows of the mute.
    if (isSending) this.session.unmute();
    else this.session.mute();
    for (const { track } of this.session.connection.getReceivers()) track.enabled = !this.isOnHold;
  }
}
