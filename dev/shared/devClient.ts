import {
  type DevMethodName,
  type DevRequest,
  devRequestSchemas,
  type DevResponses,
} from './devApi';
import { getPorts, LOOPBACK_HOST } from './ports';

/** One method per entry of `devRequestSchemas`. */
export type DevClient = {
  [Name in DevMethodName]: (
    request: DevRequest<Name>,
    signal?: AbortSignal,
  ) => Promise<DevResponses[Name]>;
};

/** Returns a client of the dev server that needs only `fetch`. */
export function createDevClient(address: { basePort: number; host?: string }): DevClient {
  const origin = `http://${address.host ?? LOOPBACK_HOST}:${getPorts(address.basePort).devServer}`;

  async function sendRequest(
    name: string,
    request: object,
    signal?: AbortSignal,
  ): Promise<unknown> {
    const response = await fetch(`${origin}/api/${name}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(request),
      signal,
    });
    if (!response.ok) throw new Error(`${name} failed: ${await response.text()}`);
    const body = (await response.json()) as { result?: unknown };
    return body.result;
  }

  const methodNames = Object.keys(devRequestSchemas);
  return Object.fromEntries(
    methodNames.map((name) => [name, sendRequest.bind(null, name)]),
  ) as DevClient;
}
