import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import express from 'express';
import { expect, onTestFinished, test } from 'vitest';

import { startLoopbackServer } from '../../tests/support/loopbackServer';
import { createTemporaryDirectory } from '../../tests/support/temporaryDirectory';
import { FakeRecordingStore } from '../fakes/functions/FakeRecordingStore';
import { createRecordingRoutes } from './recordingRoutes';

const KEY = 'org-1/call-1.m4a';

async function startStore() {
  const dataDirectory = join(await createTemporaryDirectory(), '.data');
  const server = await startLoopbackServer(express().use(createRecordingRoutes(dataDirectory)));
  onTestFinished(server.stop);
  const store = new FakeRecordingStore({ dataDirectory, baseUrl: server.url });
  await store.writeObject(KEY, Buffer.from('0123456789'));
  return store;
}

test('stores the body of a PUT to an upload URL', async () => {
  const store = await startStore();

  await fetch(await store.createUploadUrl(KEY, 60), { method: 'PUT', body: 'audio' });

  expect(await text(await store.readObject(KEY))).toBe('audio');
});

test('serves a range, which a player needs to seek', async () => {
  const store = await startStore();

  const response = await fetch(await store.createDownloadUrl(KEY, 60), {
    headers: { Range: 'bytes=2-4' },
  });

  expect([response.status, await response.text()]).toEqual([206, '234']);
});

test('refuses an expired URL', async () => {
  const store = await startStore();

  const response = await fetch(await store.createDownloadUrl(KEY, -1));

  expect(response.status).toBe(403);
});

test('refuses a PUT to a download URL', async () => {
  const store = await startStore();

  const response = await fetch(await store.createDownloadUrl(KEY, 60), { method: 'PUT' });

  expect(response.status).toBe(403);
});
