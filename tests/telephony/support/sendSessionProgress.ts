import { createSocket } from 'node:dgram';
import { once } from 'node:events';

import { onTestFinished } from 'vitest';

import { CARRIER_ADDRESS, GATEWAY_ADDRESS, GATEWAY_PORTS } from './addresses';

const COPIED_HEADER_LINE = /^(Via|Record-Route|From|To|Call-ID|CSeq): .*/gm;

/** Responds to `invite` with a 183 whose SDP has the port of a media server that discards audio. */
export async function sendSessionProgress(invite: string) {
  const socket = createSocket('udp4').bind(0, CARRIER_ADDRESS);
  onTestFinished(() => void socket.close());
  await once(socket, 'listening');

  const sdp = [
    'v=0',
    `o=- 1 1 IN IP4 ${CARRIER_ADDRESS}`,
    's=-',
    `c=IN IP4 ${CARRIER_ADDRESS}`,
    't=0 0',
    `m=audio ${socket.address().port} RTP/AVP 8`,
    '',
  ].join('\r\n');
  const response = [
    'SIP/2.0 183 Session Progress',
    ...(invite.replace(/^To: .*/m, '$&;tag=media-server').match(COPIED_HEADER_LINE) ?? []),
    'Content-Type: application/sdp',
    `Content-Length: ${sdp.length}`,
    '',
    sdp,
  ].join('\r\n');
  socket.send(response, GATEWAY_PORTS.SIP_PORT, GATEWAY_ADDRESS);
}
