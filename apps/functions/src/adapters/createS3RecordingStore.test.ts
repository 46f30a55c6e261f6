import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import { expect, onTestFinished, test } from 'vitest';

import { startLoopbackServer } from '../../../../tests/support/loopbackServer';
import { createS3RecordingStore } from './createS3RecordingStore';

const KEY = 'org-1/call-1.pcap';
const SETTINGS = {
  bucket: 'recordings',
  region: 'us-east-1',
  accessKeyId: 'id',
  secretAccessKey: 'secret',
};

async function startStore(handleRequest) {
  const server = await startLoopbackServer(handleRequest);
  onTestFinished(server.stop);
  return createS3RecordingStore({ ...SETTINGS, endpoint: server.url });
}

test('signs a path-style URL that expires', async () => {
  const store = createS3RecordingStore({ ...SETTINGS, endpoint: 'https://store.invalid/' });

  const url = new URL(await store.createDownloadUrl(KEY, 900));

  expect(url.pathname).toBe('/recordings/org-1/call-1.pcap');
  expect(Object.fromEntries(url.searchParams)).toMatchObject({
    'X-Amz-Expires': '900',
    'X-Amz-Signature': expect.stringMatching(/^[0-9a-f]{64}$/),
  });
});

test.each([0, 5_000_000])('reads an object of %i bytes through range requests', async (size) => {
  const content = randomBytes(size);
  const store = await startStore((request, response) => {
    if (request.method === 'HEAD') return response.writeHead(200, { 'Content-Length': size }).end();
    const [start, end] = request.headers.range.match(/\d+/g).map(Number);
    response.writeHead(206).end(content.subarray(start, end + 1));
  });

  const bytes = await buffer(await store.readObject(KEY));

  expect(bytes.equals(content)).toBe(true);
});

test('rejects a refused write with the status and the reason', async () => {
  const store = await startStore((_, response) => response.writeHead(403).end('AccessDenied'));

  await expect(store.writeObject(KEY, new Uint8Array(1), 'audio/mp4')).rejects.toThrow(
    'status 403: AccessDenied',
  );
});
