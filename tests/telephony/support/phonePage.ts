// Runs in Chromium: the app's SipCallService, with Web Audio as its microphone and speaker.

import { systemClock } from '@callega/core/dates';
import { SipCallService } from '@callega/mobile/src/adapters/sip/SipCallService';

const INT16_SCALE = 32_767;

const audioContext = new AudioContext({ sampleRate: 8000, latencyHint: 'playback' });
const microphoneInput = new GainNode(audioContext);
const recorder = audioContext.createScriptProcessor(4096, 1, 1);
// Chromium decodes a remote track only while a media element plays it.
const speaker = new Audio();
const receivedSamples = [];
const events = [];
let microphoneSource;
let socket;
let signalingDelayMs = 0;
let getStats;
let emitNativeAction;

recorder.connect(audioContext.destination);
recorder.onaudioprocess = ({ inputBuffer }) => {
  if (!speaker.srcObject) return;
  for (const value of inputBuffer.getChannelData(0)) {
    receivedSamples.push(Math.round(value * INT16_SCALE));
  }
};

globalThis.WebSocket = class extends WebSocket {
  constructor(...parameters) {
    super(...parameters);
    socket = { close: () => this.close() };
  }

  send(message) {
    setTimeout(() => super.send(message), signalingDelayMs);
  }
};

class RecordingPeerConnection extends RTCPeerConnection {
  constructor(configuration) {
    super(configuration);
    getStats = () => this.getStats();
    this.addEventListener('track', ({ track }) => {
      speaker.srcObject = new MediaStream([track]);
      speaker.autoplay = true;
      audioContext.createMediaStreamSource(speaker.srcObject).connect(recorder);
    });
  }
}

async function openMicrophone() {
  const destination = microphoneInput.connect(audioContext.createMediaStreamDestination());
  return { stream: destination.stream, close: () => microphoneInput.disconnect(destination) };
}

async function doNothing() {}

const callService = new SipCallService({
  webRtc: { RTCPeerConnection: RecordingPeerConnection, RTCSessionDescription, openMicrophone },
  nativeCallScreen: {
    onAction(listener) {
      emitNativeAction = listener;
      return doNothing;
    },
    startOutgoingCall: doNothing,
    reportIncomingCall: doNothing,
    answerCall: doNothing,
    reportConnected: doNothing,
    reportEnded: doNothing,
    setMuted: doNothing,
    setSpeaker: doNothing,
  },
  clock: systemClock,
  fetchCredentials: () => globalThis.callFunction('getSipCredentials', {}),
  abortCall: (callId) => globalThis.callFunction('abortCall', { callId }),
  onNetworkChange: () => doNothing,
});
callService.onEvent((event) => events.push(event));

globalThis.callService = callService;
globalThis.controls = {
  getEvents: () => events,
  getReceivedSamples: () => JSON.stringify(receivedSamples),
  receivePush: (push) => emitNativeAction({ type: 'ring', ...push }),

  /** The new network has latency, so that connectivity checks overtake the re-INVITE. */
  changeNetwork() {
    signalingDelayMs = 150;
    socket.close();
  },

  async getMediaPath() {
    const stats = await getStats();
    const transport = [...stats.values()].find(({ type }) => type === 'transport');
    const { localCandidateId, responsesReceived, bytesReceived } = stats.get(
      transport.selectedCandidatePairId,
    );
    const isRelayed = stats.get(localCandidateId).candidateType === 'relay';
    return { isRelayed, answeredCheckCount: responsesReceived, bytesReceived };
  },

  async playIntoMicrophone({ wavBase64, loop }) {
    const buffer = await audioContext.decodeAudioData(Uint8Array.fromBase64(wavBase64).buffer);
    microphoneSource?.stop();
    microphoneSource = new AudioBufferSourceNode(audioContext, { buffer, loop });
    microphoneSource.connect(microphoneInput);
    microphoneSource.start();
    if (!loop) await new Promise((resolve) => (microphoneSource.onended = resolve));
  },
};
