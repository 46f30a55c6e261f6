import { once } from 'node:events';
import { mkdtemp, readdir, readFile, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import path from 'node:path';

import { synthesizeVoice } from '@callega/dev/fakes/functions/synthesizeVoice';
import { getDurationMs, type PcmAudio } from '@callega/functions/src/audio/PcmAudio';
import { resampleAudio } from '@callega/functions/src/audio/resample';
import { encodeWav } from '@callega/functions/src/audio/wav';

import { createTone } from '../../support/audioSignals';
import {
  CARRIER_ADDRESS,
  FIRST_REMOTE_PARTY_PORT,
  GATEWAY_PORTS,
  REMOTE_PARTY_ADDRESS,
  REMOTE_PARTY_RTP_PORTS,
} from './addresses';
import { TONE_HZ } from './audio';
import { startProgram } from './programs';
import { waitUntil } from './waitUntil';

const SAMPLE_RATE = 8000;
const WAV_HEADER_LENGTH = 44;
/** baresip hangs up at the end of its source file. */
const SOURCE_DURATION_MS = 120_000;
/** An upper bound of the time until a new source file is audible. */
const SOURCE_CHANGE_MS = 500;
/** SIP, SIP over TLS and the control socket. */
const PORTS_PER_PARTY = 3;

interface BaresipEvent {
  type?: string;
  param?: string;
  peeruri?: string;
  receivedAtMs: number;
}

let nextSipPort = FIRST_REMOTE_PARTY_PORT;

async function writeSource(filePath: string, leadingSamples: Int16Array) {
  const samples = new Int16Array((SOURCE_DURATION_MS * SAMPLE_RATE) / 1000);
  samples.set(leadingSamples);
  await writeFile(filePath, encodeWav([{ sampleRate: SAMPLE_RATE, samples }]));
}

function createConfig(directory: string, sipPort: number, controlPort: number) {
  return `
    net_interface ${REMOTE_PARTY_ADDRESS}
    sip_listen ${REMOTE_PARTY_ADDRESS}:${sipPort}
    ctrl_tcp_listen ${REMOTE_PARTY_ADDRESS}:${controlPort}
    rtp_ports ${REMOTE_PARTY_RTP_PORTS}
    audio_source aufile,${directory}/initial.wav
    audio_player aubridge,unused
    snd_path ${directory}
    module_path /usr/lib/baresip/modules
    module g711.so
    module aufile.so
    module aubridge.so
    module sndfile.so
    module_tmp account.so
    module_app menu.so
    module_app ctrl_tcp.so
  `;
}

/** Connects to baresip's control socket, which exchanges JSON objects as netstrings. */
async function connectControlSocket(port: number) {
  const socket = connect(port, REMOTE_PARTY_ADDRESS).setEncoding('utf8');
  await once(socket, 'connect');
  const events: BaresipEvent[] = [];
  let receivedText = '';
  socket.on('data', (text) => {
    receivedText += text;
    const messages = receivedText.match(/(?<=\d:)\{.*?\}(?=,(\d|$))/g) ?? [];
    for (const message of messages.slice(events.length)) {
      events.push({ ...JSON.parse(message), receivedAtMs: Date.now() });
    }
  });

  function sendCommand(command: string, params = '') {
    const message = JSON.stringify({ command, params });
    socket.write(`${message.length}:${message},`);
  }

  return { events, sendCommand, close: () => socket.destroy() };
}

/** Reads the audio that baresip has sent (`-enc.wav`) or received (`-dec.wav`) so far. */
async function readAudioDump(directory: string, suffix: string): Promise<PcmAudio> {
  const fileName = (await readdir(directory)).find((name) => name.endsWith(suffix));
  // The header has no length until the call ends, so the samples are read without a decoder.
  const file = fileName ? await readFile(path.join(directory, fileName)) : Buffer.alloc(0);
  const { buffer } = new Uint8Array(file.subarray(WAV_HEADER_LENGTH));
  return { sampleRate: SAMPLE_RATE, samples: new Int16Array(buffer) };
}

export interface RemotePartyOptions {
  /** `early` sends 183 with SDP and waits for `answer()`, as `manual` does after 180. */
  answerMode?: 'auto' | 'early' | 'manual';
  codec?: 'PCMA' | 'PCMU';
  /** Without this the party sounds its tone until it speaks. */
  isSilent?: boolean;
}

export type RemoteParty = Awaited<ReturnType<typeof startRemoteParty>>;

/** Runs baresip as a subscriber of the carrier, with a phone number of its own. */
export async function startRemoteParty(
  parentDirectory: string,
  { answerMode = 'auto', codec = 'PCMA', isSilent = false }: RemotePartyOptions = {},
) {
  const sipPort = nextSipPort;
  nextSipPort += PORTS_PER_PARTY;
  const controlPort = nextSipPort - 1;
  const phoneNumber = `+316123${sipPort}`;
  const directory = await mkdtemp(path.join(parentDirectory, `remote-party-${sipPort}-`));

  const account = `<sip:${phoneNumber}@${CARRIER_ADDRESS}>;regint=0;answermode=${answerMode}`;
  const tone = createTone(isSilent ? 0 : SOURCE_DURATION_MS, TONE_HZ.remoteParty, SAMPLE_RATE);
  await writeFile(path.join(directory, 'accounts'), `${account};audio_codecs=${codec}\n`);
  await writeFile(path.join(directory, 'config'), createConfig(directory, sipPort, controlPort));
  await writeSource(path.join(directory, 'initial.wav'), tone.samples);
  const baresip = await startProgram({
    command: ['baresip', '-4', '-s', '-f', directory],
    logPath: path.join(directory, 'baresip.log'),
    isReady: (log) => log.includes('baresip is ready'),
    // After SIGTERM baresip waits for its open transactions.
    stopSignal: 'SIGKILL',
  });
  const { events, sendCommand, close } = await connectControlSocket(controlPort);

  async function getSentDurationMs() {
    return getDurationMs(await readAudioDump(directory, '-enc.wav'));
  }

  function findEvent(type: string) {
    return events.find((event) => event.type === type);
  }

  return {
    phoneNumber,
    events,
    readLog: baresip.readLog,
    readReceivedAudio: () => readAudioDump(directory, '-dec.wav'),
    answer: () => sendCommand('accept'),
    hangUp: () => sendCommand('hangup'),
    sendReinvite: () => sendCommand('reinvite'),

    dial(businessNumber: string, host = `${CARRIER_ADDRESS}:${GATEWAY_PORTS.TRUNK_PORT}`) {
      sendCommand('dial', `sip:${businessNumber}@${host}`);
    },

    async speak(text: string) {
      const speech = resampleAudio(await synthesizeVoice(text, 'en', 'remote'), SAMPLE_RATE);
      await writeSource(path.join(directory, 'speech.wav'), speech.samples);
      sendCommand('ausrc', `aufile,${directory}/speech.wav`);
      const speechEndMs = (await getSentDurationMs()) + getDurationMs(speech) + SOURCE_CHANGE_MS;
      await waitUntil(
        'the speech is sent',
        async () => findEvent('CALL_CLOSED') || (await getSentDurationMs()) > speechEndMs,
      );
    },

    waitForEvent(type: 'CALL_INCOMING' | 'CALL_RINGING' | 'CALL_ESTABLISHED' | 'CALL_CLOSED') {
      return waitUntil(`${phoneNumber} reports ${type}`, () => findEvent(type));
    },

    async stop() {
      const eventCount = events.length;
      sendCommand('hangup');
      await waitUntil('baresip responds to hangup', () => events.length > eventCount);
      close();
      await baresip.stop();
    },
  };
}
