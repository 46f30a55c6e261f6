import { mkdtemp } from 'node:fs/promises';
import path from 'node:path';

import { CARRIER_ADDRESS, GATEWAY_ADDRESS, GATEWAY_PORTS, REMOTE_PARTY_ADDRESS } from './addresses';
import { startProgram } from './programs';

/** "$" and "#" have a meaning in Kamailio's syntax. */
export const TRUNK_PASSWORD = 'trunk$fU#password';

export async function startCarrier(parentDirectory: string) {
  const directory = await mkdtemp(path.join(parentDirectory, 'carrier-'));
  const defines = {
    GATEWAY_ADDRESS,
    GATEWAY_PORT: GATEWAY_PORTS.SIP_PORT,
    REMOTE_PARTY_ADDRESS,
    TRUNK_PASSWORD,
  };
  const { readLog, stop } = await startProgram({
    command: [
      ...['kamailio', '-DD', '-E', '-Y', directory],
      ...['-f', path.join(import.meta.dirname, 'carrier.cfg')],
      ...['-l', `udp:${CARRIER_ADDRESS}:${GATEWAY_PORTS.TRUNK_PORT}`],
      ...Object.entries(defines).flatMap(([name, value]) => ['-A', `${name}="${value}"`]),
    ],
    logPath: path.join(directory, 'kamailio.log'),
    isReady: (log) => log.includes('Listening on'),
  });

  /** Returns the SIP messages that the gateway has sent in calls with `phoneNumber`. */
  function listMessages(phoneNumber: string) {
    const messages = readLog().match(/(?<=<message>).*?(?=<\/message>)/gs) ?? [];
    return messages.filter((message) => message.includes(phoneNumber));
  }

  return { listMessages, stop };
}
