import { networkInterfaces } from 'node:os';

import { StartupError } from './StartupError';

/** Returns the address at which a phone on the same network reaches this machine. */
export function getLanHost(): string {
  const firstExternalAddress = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal);
  const lanHost = process.env.CALLEGA_LAN_HOST || firstExternalAddress?.address;
  if (lanHost === undefined) {
    throw new StartupError('--lan found no IPv4 address: join a network, or set CALLEGA_LAN_HOST.');
  }
  return lanHost;
}
