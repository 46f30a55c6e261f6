import path from 'node:path';

import { synthesizeVoice } from '@callega/dev/fakes/functions/synthesizeVoice';
import { getDurationMs, type PcmAudio } from '@callega/functions/src/audio/PcmAudio';
import { encodeWav } from '@callega/functions/src/audio/wav';
import type { IncomingCallPush } from '@callega/functions/src/services/PushSender';
import type { CallEvent, DialRequest } from '@callega/mobile/src/services/CallService';
import { chromium, type Page } from '@playwright/test';
import { build } from 'esbuild';

import { mixAudio } from '../../support/audioSignals';
import { findChromium } from '../../support/findChromium';
import { createToneFile, TONE_HZ } from './audio';
import type { Member } from './createOrganization';
import { waitUntil } from './waitUntil';

const CHROMIUM_ARGUMENTS = [
  '--allow-loopback-in-peer-connection',
  '--autoplay-policy=no-user-gesture-required',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-features=WebRtcHideLocalIpsWithMdns',
  '--disable-sync',
  // The gateway's certificate is self-signed.
  '--ignore-certificate-errors',
  '--no-proxy-server',
];

/** Keeps the tone out of the utterance that the recognizer receives. */
const PAUSE_BEFORE_SPEECH_MS = 1800;

/** The selected ICE candidate pair. */
interface MediaPath {
  isRelayed: boolean;
  answeredCheckCount: number;
  bytesReceived: number;
}

function createPhone(page: Page, { orgId, userId }: Member) {
  function invoke<Result = void>(functionPath: string, parameter?: unknown) {
    return page.evaluate<Result>(`${functionPath}(${JSON.stringify(parameter)})`);
  }

  function getEvents() {
    return invoke<CallEvent[]>('controls.getEvents');
  }

  function playIntoMicrophone(wav: Uint8Array, loop: boolean) {
    const wavBase64 = Buffer.from(wav).toString('base64');
    return invoke('controls.playIntoMicrophone', { wavBase64, loop });
  }

  return {
    connect: () => invoke('callService.connect', { orgId, userId }),
    dial: (request: DialRequest) => invoke('callService.dial', request),
    answerCall: (callId: string) => invoke('callService.answerCall', callId),
    declineCall: (callId: string) => invoke('callService.declineCall', callId),
    hangUp: () => invoke('callService.hangUp'),
    mute: (isMuted: boolean) => invoke('callService.mute', isMuted),
    setSpeaker: (isSpeakerOn: boolean) => invoke('callService.setSpeaker', isSpeakerOn),
    sendDtmf: (digit: string) => invoke('callService.sendDtmf', digit),

    getEvents,
    receivePush: (push: IncomingCallPush) => invoke('controls.receivePush', push),
    getMediaPath: () => invoke<MediaPath>('controls.getMediaPath'),
    startTone: () => playIntoMicrophone(createToneFile(TONE_HZ.member, 1000), true),
    /** Ends the app without a SIP message, as a crash or an empty battery does. */
    terminate: () => page.close(),

    /** Resolves when the call has recovered. */
    async changeNetwork() {
      const eventCount = (await getEvents()).length;
      await invoke('controls.changeNetwork');
      await waitUntil('the call is active again', async () =>
        (await getEvents()).slice(eventCount).some(({ type }) => type === 'active'),
      );
    },

    /** Replaces the tone, and resolves at the end of the speech. */
    async speak(text: string) {
      const audio = await synthesizeVoice(text, 'en', 'ai');
      const clip = { startMs: PAUSE_BEFORE_SPEECH_MS, audio };
      const speech = mixAudio([clip], PAUSE_BEFORE_SPEECH_MS + Math.ceil(getDurationMs(audio)));
      await playIntoMicrophone(encodeWav([speech]), false);
    },

    waitForEvent(type: CallEvent['type']) {
      return waitUntil(`the latest event of ${userId} is ${type}`, async () => {
        const event = (await getEvents()).at(-1);
        return event?.type === type && event;
      });
    },

    async readReceivedAudio(): Promise<PcmAudio> {
      const samples: number[] = JSON.parse(await invoke<string>('controls.getReceivedSamples'));
      return { sampleRate: 8000, samples: Int16Array.from(samples) };
    },

    async stop() {
      if (!page.isClosed()) await invoke('callService.hangUp');
      await page.close();
    },
  };
}

/** Starts Chromium, in which each page is one member's phone. */
export async function launchPhones() {
  const { outputFiles } = await build({
    entryPoints: [path.join(import.meta.dirname, 'phonePage.ts')],
    bundle: true,
    write: false,
  });
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: CHROMIUM_ARGUMENTS,
  });
  const context = await browser.newContext();

  async function openPhone(member: Member) {
    const page = await context.newPage();
    await page.exposeFunction('callFunction', member.callFunction);
    await page.addScriptTag({ content: outputFiles[0]?.text });
    const phone = createPhone(page, member);
    await phone.startTone();
    return phone;
  }

  return { openPhone, stop: () => browser.close() };
}
