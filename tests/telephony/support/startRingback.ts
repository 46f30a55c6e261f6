import { createSocket } from 'node:dgram';

import { createTone } from '../../support/audioSignals';
import { buildRtpPacket } from '../../support/pcap';
import { CARRIER_ADDRESS, GATEWAY_ADDRESS } from './addresses';
import { TONE_HZ } from './audio';

const PACKET_DURATION_MS = 20;

/**
 * Sends early media to the port that `invite` offers, as a carrier's media server does. baresip
 * signals early media but sends none. Returns a function that stops it.
 */
export function startRingback(invite: string) {
  const mediaPort = Number(/^m=audio (\d+)/m.exec(invite)?.[1]);
  const socket = createSocket('udp4').bind(0, CARRIER_ADDRESS);
  const { samples } = createTone(PACKET_DURATION_MS, TONE_HZ.ringback);
  let index = 0;
  const timer = setInterval(() => {
    index += 1;
    socket.send(buildRtpPacket({ index, samples }), mediaPort, GATEWAY_ADDRESS);
  }, PACKET_DURATION_MS);

  return () => {
    clearInterval(timer);
    socket.close();
  };
}
