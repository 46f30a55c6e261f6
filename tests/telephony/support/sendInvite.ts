import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';

import type { SipCredentials } from '@callega/core/api';
import { WebSocket } from 'ws';

import { GATEWAY_ADDRESS, PHONE_ADDRESS } from './addresses';
import type { TelephonyStack } from './startTelephonyStack';
import { waitUntil } from './waitUntil';

const SDP = `v=0\r\no=- 1 1 IN IP4 ${PHONE_ADDRESS}\r\ns=-\r\nc=IN IP4 0.0.0.0\r\nt=0 0\r\nm=audio 9 RTP/AVP 8\r\n`;

export interface InviteOptions {
  credentials: SipCredentials;
  orgId: string;
  callId: string;
  phoneNumber: string;
  /** Added to the INVITE, or replacing its headers of the same name. */
  headers?: Record<string, string>;
}

function hashFields(...fields: string[]) {
  return createHash('md5').update(fields.join(':')).digest('hex');
}

/** RFC 2617 digest authentication with qop=auth. */
function answerChallenge({ username, password }: SipCredentials, uri: string, challenge: string) {
  const [, realm, nonce] = /realm="(.+?)", nonce="(.+?)"/.exec(challenge);
  const secretHash = hashFields(username, realm, password);
  const response = hashFields(
    secretHash,
    nonce,
    '00000001',
    'a',
    'auth',
    hashFields('INVITE', uri),
  );
  const fields = Object.entries({ username, realm, nonce, uri, response, cnonce: 'a' });
  const quotedFields = fields.map(([name, value]) => `${name}="${value}"`);
  return `Digest ${quotedFields.join(', ')}, qop=auth, nc=00000001`;
}

/**
 * Sends an INVITE that the app itself would not send, and answers one challenge. Resolves with the
 * first status code after 100 Trying, and closes the connection.
 */
export async function sendInvite({ certificate }: TelephonyStack, options: InviteOptions) {
  const { credentials } = options;
  const uri = `sip:${options.phoneNumber}@${GATEWAY_ADDRESS}`;
  const sipCallId = randomUUID();
  const socket = new WebSocket(credentials.websocketUrl, 'sip', { ca: certificate.cert });
  const responses: string[] = [];
  socket.on('message', (data) => {
    if (!String(data).startsWith('SIP/2.0 100')) responses.push(String(data));
  });
  await once(socket, 'open');

  function sendRequest(cseq: number, authorization = {}) {
    const headers = {
      Via: `SIP/2.0/WSS client.invalid;branch=z9hG4bK${randomUUID()}`,
      From: `<${credentials.sipUri}>;tag=1`,
      To: `<${uri}>`,
      'Call-ID': sipCallId,
      CSeq: `${cseq} INVITE`,
      Contact: '<sip:client@client.invalid;transport=ws>',
      'Content-Type': 'application/sdp',
      'Content-Length': SDP.length,
      'X-Callega-Org-Id': options.orgId,
      'X-Callega-Call-Id': options.callId,
      ...authorization,
      ...options.headers,
    };
    const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}`);
    socket.send([`INVITE ${uri} SIP/2.0`, ...headerLines, '', SDP].join('\r\n'));
    return waitUntil(`INVITE ${cseq} has a response`, () => responses[cseq - 1]);
  }

  const authorization = answerChallenge(credentials, uri, await sendRequest(1));
  const response = await sendRequest(2, { 'Proxy-Authorization': authorization });
  socket.close();
  return Number(response.split(' ')[1]);
}
