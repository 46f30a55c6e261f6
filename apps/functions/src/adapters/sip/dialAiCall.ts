import type { SipCredentials } from '@callega/core/api';
import { logger } from 'firebase-functions';

import type { AiCallConnection, AiDialRequest, AiDialResult } from '../../services/AiCallDialer';
import { AudioReceiver } from './AudioReceiver';
import { AudioSender } from './AudioSender';
import { MediaSession } from './MediaSession';
import { SipCall } from './SipCall';

/** Cloud Functions cannot rely on UDP, so media takes TURN over TCP or TLS. */
function getTcpTurnServer({ iceServers }: SipCredentials): SipCredentials['iceServers'][number] {
  const turnServer = iceServers.find(({ urls }) => /^turns:|transport=tcp$/.test(urls));
  if (!turnServer) throw new Error('turnUrls must include a turns: or a ?transport=tcp URL');
  return turnServer;
}

function createConnection(call: SipCall, media: MediaSession): AiCallConnection {
  const sender = new AudioSender((samples) => media.sendSamples(samples));
  const receiver = new AudioReceiver();
  media.onSamples((samples) => receiver.receiveSamples(samples));
  const ended = call.ended.then(() => {
    sender.stop();
    receiver.stop();
    return call.close();
  });
  return {
    playAudio: (audio, signal) => sender.playAudio(audio, signal),
    onAudioFrame: (listener) => receiver.addListener(listener),
    ended,
    hangUp: () => call.close(),
  };
}

async function establishCall(call: SipCall, media: MediaSession): Promise<AiDialResult['status']> {
  try {
    await media.createOffer();
    await call.connect();
  } catch (error) {
    logger.error('Connecting to the gateway failed', error);
    return 'failed';
  }
  const status = await call.invite();
  if (status !== 'answered') return status;
  try {
    // Audio sent before the DTLS handshake completes is lost, which would cut the disclosure.
    await media.waitUntilConnected();
    return 'answered';
  } catch (error) {
    logger.error('Media did not connect after the call was answered', error);
    return 'unanswered';
  }
}

export async function dialAiCall(
  credentials: SipCredentials,
  request: AiDialRequest,
): Promise<AiDialResult> {
  const media = new MediaSession(getTcpTurnServer(credentials));
  const call = new SipCall(credentials, request, media);
  const status = await establishCall(call, media).catch(async (error: unknown) => {
    await call.close();
    throw error;
  });
  if (status === 'answered') return { status, connection: createConnection(call, media) };
  await call.close();
  return { status };
}
