import { once } from 'node:events';
import { createServer, type IncomingMessage, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

/** Serves `handleRequest` on a free loopback port. */
export async function startLoopbackServer(handleRequest: RequestListener) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  async function stop() {
    server.close().closeAllConnections();
    await once(server, 'close');
  }

  return { url: `http://127.0.0.1:${port}`, stop };
}

export async function readFormData(request: IncomingMessage) {
  const headers = { 'Content-Type': request.headers['content-type'] ?? '' };
  return new Response(await buffer(request), { headers }).formData();
}
