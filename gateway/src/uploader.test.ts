import { readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { json, text } from 'node:stream/consumers';

import { expect, onTestFinished, test, vi } from 'vitest';

import { startLoopbackServer } from '../../tests/support/loopbackServer';
import { createTemporaryDirectory } from '../../tests/support/temporaryDirectory';
import { createGatewayClient } from './gatewayClient';
import { createUploader } from './uploader';
import { getAudioPath } from './uploadSpool';

const RECORDING = { orgId: 'org-1', callId: 'call-1', format: 'pcap', audioStartsAtMs: 5 } as const;
const WAIT_OPTIONS = { timeout: 10_000, interval: 5 };

/** Starts one server that acts as both Functions and the object store. */
async function createEnvironment(overrides = {}) {
  const remote = {
    storeStatus: 200,
    functionsStatus: 200,
    isUploadNeeded: true,
    retries: [],
    ...overrides,
  };
  const events = [];
  const uploads = [];
  const server = await startLoopbackServer(async (request, response) => {
    if (request.method === 'PUT') {
      uploads.push({ body: await text(request), timeMs: performance.now() });
      return response.writeHead(remote.storeStatus).end();
    }
    events.push(await json(request));
    const body = { uploadUrl: remote.isUploadNeeded ? server.url : null, calls: remote.retries };
    response.writeHead(remote.functionsStatus).end(JSON.stringify(body));
  });
  onTestFinished(server.stop);
  const spoolDirectory = await createTemporaryDirectory();
  const client = createGatewayClient({ url: server.url, secret: 'secret' });

  async function startUploader(timings = {}) {
    const uploader = createUploader({
      client,
      spoolDirectory,
      retryDelayMs: 1,
      pollIntervalMs: 10,
      ...timings,
    });
    onTestFinished(uploader.stop);
    await uploader.start();
    return uploader;
  }

  async function enqueueRecording(timings = {}) {
    const filePath = join(await createTemporaryDirectory(), 'recording');
    await writeFile(filePath, 'audio');
    const uploader = await startUploader(timings);
    await uploader.enqueueRecording({ ...RECORDING, filePath });
    return uploader;
  }

  function waitForEvent(type) {
    return vi.waitUntil(() => events.find((event) => event.type === type), WAIT_OPTIONS);
  }

  function waitForEmptySpool() {
    return vi.waitUntil(async () => (await readdir(spoolDirectory)).length === 0, WAIT_OPTIONS);
  }

  return {
    remote,
    uploads,
    spoolDirectory,
    startUploader,
    enqueueRecording,
    waitForEvent,
    waitForEmptySpool,
  };
}

test('uploads a recording, confirms it and then removes it from the spool', async () => {
  const environment = await createEnvironment();

  await environment.enqueueRecording();
  await environment.waitForEmptySpool();

  expect(environment.uploads).toMatchObject([{ body: 'audio' }]);
  expect(await environment.waitForEvent('recordingUploaded')).toMatchObject(RECORDING);
});

test('reports the failure after 3 retries with growing delays', async () => {
  const { uploads, enqueueRecording, waitForEvent } = await createEnvironment({ storeStatus: 503 });

  await enqueueRecording({ retryDelayMs: 25 });
  await waitForEvent('uploadFailed');

  expect(uploads).toHaveLength(4);
  expect(uploads[3].timeMs - uploads[2].timeMs).toBeGreaterThan(95);
});

test('uploads a failed recording again on "Retry processing"', async () => {
  const environment = await createEnvironment({ storeStatus: 503 });
  await environment.enqueueRecording();
  await environment.waitForEvent('uploadFailed');

  Object.assign(environment.remote, { storeStatus: 200, retries: [RECORDING] });

  expect(await environment.waitForEvent('recordingUploaded')).toMatchObject(RECORDING);
});

test('uploads by itself when Functions is reachable again', async () => {
  const environment = await createEnvironment({ functionsStatus: 503 });
  await environment.enqueueRecording({ restartDelayMs: 20 });
  await environment.waitForEvent('uploadFailed');

  environment.remote.functionsStatus = 200;

  expect(await environment.waitForEvent('recordingUploaded')).toMatchObject(RECORDING);
});

test('resumes an upload after a restart', async () => {
  const environment = await createEnvironment({ functionsStatus: 503 });
  const uploader = await environment.enqueueRecording({ retryDelayMs: 60_000 });
  await uploader.stop();
  environment.remote.functionsStatus = 200;

  await environment.startUploader();
  await environment.waitForEmptySpool();

  expect(environment.uploads).toMatchObject([{ body: 'audio' }]);
});

test('discards a recording that its owner deleted', async () => {
  const environment = await createEnvironment({ isUploadNeeded: false });

  await environment.enqueueRecording();
  await environment.waitForEmptySpool();

  expect(environment.uploads).toEqual([]);
});

test('completes a removal from the spool that a crash interrupted', async () => {
  const environment = await createEnvironment({ functionsStatus: 503, isUploadNeeded: false });
  const uploader = await environment.enqueueRecording({ retryDelayMs: 60_000 });
  await uploader.stop();
  await rm(getAudioPath(environment.spoolDirectory, RECORDING));
  environment.remote.functionsStatus = 200;

  await environment.startUploader();

  await expect.poll(() => readdir(environment.spoolDirectory), WAIT_OPTIONS).toEqual([]);
});
