export interface Microphone {
  stream: MediaStream;
  close(): void;
}

export interface WebRtc {
  RTCPeerConnection: typeof RTCPeerConnection;
  RTCSessionDescription: typeof RTCSessionDescription;
  openMicrophone(): Promise<Microphone>;
}
