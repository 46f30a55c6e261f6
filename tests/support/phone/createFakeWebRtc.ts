import type { WebRtc } from '@callega/mobile/src/adapters/sip/WebRtc';
import { vi } from 'vitest';

interface Track {
  kind: 'audio';
  enabled: boolean;
}

/** Finds one host candidate and never completes ICE gathering, as with a dead interface. */
class FakePeerConnection extends EventTarget {
  iceConnectionState = 'new';
  iceGatheringState = 'new';
  localDescription: RTCSessionDescriptionInit | null = null;
  readonly remoteTrack: Track = { kind: 'audio', enabled: true };
  readonly createOffer = vi.fn(async () => ({ type: 'offer', sdp: 'v=0\r\n' }));
  readonly createAnswer = vi.fn(async () => ({ type: 'answer', sdp: 'v=0\r\n' }));
  readonly close = vi.fn();
  private readonly senders: { track: Track }[] = [];

  addTrack(track: Track) {
    this.senders.push({ track });
  }

  getSenders() {
    return this.senders;
  }

  getReceivers() {
    return [{ track: this.remoteTrack }];
  }

  async setLocalDescription(description: RTCSessionDescriptionInit) {
    this.localDescription = description;
    const candidate = { candidate: 'candidate:1 1 udp 1 127.0.0.1 9 typ host' };
    setTimeout(() => this.dispatchEvent(Object.assign(new Event('icecandidate'), { candidate })));
  }

  async setRemoteDescription() {
    this.setIceConnectionState('connected');
  }

  setIceConnectionState(state: RTCIceConnectionState) {
    this.iceConnectionState = state;
    this.dispatchEvent(new Event('iceconnectionstatechange'));
  }
}

export function createFakeWebRtc() {
  const peerConnections: FakePeerConnection[] = [];
  const microphones: (Track & { isOpen: boolean })[] = [];

  const openMicrophone = vi.fn(async () => {
    const microphone = { kind: 'audio' as const, enabled: true, isOpen: true };
    microphones.push(microphone);
    return {
      stream: { getTracks: () => [microphone] },
      close() {
        microphone.isOpen = false;
      },
    };
  });

  class RTCPeerConnection extends FakePeerConnection {
    constructor() {
      super();
      peerConnections.push(this);
    }
  }

  const webRtc = { RTCPeerConnection, RTCSessionDescription: vi.fn(), openMicrophone };
  return { webRtc: webRtc as unknown as WebRtc, openMicrophone, peerConnections, microphones };
}
