import type { SipCredentials } from '@callega/core/api';
import { logger } from 'firebase-functions';
import type { BodyAndContentType, SessionDescriptionHandler } from 'sip.js';
import {
  RTCPeerConnection,
  RTCRtpCodecParameters,
  type RTCRtpTransceiver,
  RtpHeader,
  RtpPacket,
} from 'werift';

import { decodeAlaw, encodeAlaw } from '../../audio/g711';
import { CALL_SAMPLE_RATE } from '../../services/AiCallDialer';

const SDP_CONTENT_TYPE = 'application/sdp';
const PCMA_PAYLOAD_TYPE = 8;
const CONNECTION_TIMEOUT_MS = 10_000;

/** The WebRTC audio of one call: PCMA, relayed by TURN. */
export class MediaSession implements SessionDescriptionHandler {
  private readonly peerConnection: RTCPeerConnection;
  private readonly transceiver: RTCRtpTransceiver;
  private sentPacketCount = 0;
  private sentSampleCount = 0;

  constructor(turnServer: SipCredentials['iceServers'][number]) {
    const codec = new RTCRtpCodecParameters({
      mimeType: 'audio/PCMA',
      clockRate: CALL_SAMPLE_RATE,
      payloadType: PCMA_PAYLOAD_TYPE,
    });
    this.peerConnection = new RTCPeerConnection({
      iceServers: [turnServer],
      iceTransportPolicy: 'relay',
      codecs: { audio: [codec] },
    });
    this.transceiver = this.peerConnection.addTransceiver('audio', { direction: 'sendrecv' });
    // werift substitutes a public STUN server when none is configured.
    for (const { connection } of this.peerConnection.iceTransports) {
      connection.stunServer = undefined;
    }
  }

  /** Rejects when the TURN server is unreachable, so that no phone rings for a silent call. */
  async createOffer(): Promise<void> {
    await this.peerConnection.setLocalDescription(await this.peerConnection.createOffer());
    if (!this.getLocalSdp().includes('typ relay')) {
      throw new Error('The TURN server allocated no relay candidate');
    }
  }

  async getDescription(): Promise<BodyAndContentType> {
    const { signalingState } = this.peerConnection;
    // The first offer exists already. A re-INVITE without SDP asks for another.
    if (signalingState === 'stable') await this.createOffer();
    if (signalingState === 'have-remote-offer') {
      await this.peerConnection.setLocalDescription(await this.peerConnection.createAnswer());
    }
    return { body: this.getLocalSdp(), contentType: SDP_CONTENT_TYPE };
  }

  hasDescription(contentType: string): boolean {
    return contentType === SDP_CONTENT_TYPE;
  }

  async setDescription(sdp: string): Promise<void> {
    await this.peerConnection.setRemoteDescription({
      type: this.peerConnection.signalingState === 'have-local-offer' ? 'answer' : 'offer',
      // werift cannot parse an a=rtcp line without an address; rtcp-mux makes the line redundant.
      sdp: sdp.replace(/^a=rtcp:.*\r\n/gm, ''),
    });
  }

  sendDtmf(): boolean {
    return false;
  }

  async waitUntilConnected(): Promise<void> {
    if (this.peerConnection.connectionState === 'connected') return;
    await this.peerConnection.connectionStateChange.watch(
      (state) => state === 'connected',
      CONNECTION_TIMEOUT_MS,
    );
  }

  sendSamples(samples: Int16Array): void {
    const header = new RtpHeader({
      payloadType: PCMA_PAYLOAD_TYPE,
      sequenceNumber: this.sentPacketCount % 2 ** 16,
      timestamp: this.sentSampleCount,
    });
    this.sentPacketCount += 1;
    this.sentSampleCount += samples.length;
    this.transceiver.sender
      .sendRtp(new RtpPacket(header, Buffer.from(encodeAlaw(samples))))
      .catch((error: unknown) => logger.warn('Sending an RTP packet failed', error));
  }

  onSamples(listener: (samples: Int16Array) => void): void {
    // werift's tracks drop packets whose SSRC is not in the SDP, and the gateway signals none.
    this.transceiver.dtlsTransport.onRtp.subscribe(({ header, payload }) => {
      if (header.payloadType === PCMA_PAYLOAD_TYPE) listener(decodeAlaw(payload));
    });
  }

  close(): void {
    this.peerConnection
      .close()
      .catch((error: unknown) => logger.warn('Closing the peer connection failed', error));
  }

  private getLocalSdp(): string {
    const description = this.peerConnection.localDescription;
    if (!description) throw new Error('createOffer() must be called first');
    return description.sdp;
  }
}
