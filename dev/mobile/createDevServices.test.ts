import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { callFunction } from '@callega/mobile/src/services/callFunction';
import { inMemoryPersistence } from 'firebase/auth';
import { expect, onTestFinished, test, vi } from 'vitest';

import { MemoryStorage } from '../../tests/support/sync/MemoryStorage';
import { FakePushSender } from '../fakes/functions/FakePushSender';
import { FileClock } from '../fakes/functions/FileClock';
import { startDevServer } from '../server/startDevServer';
import { LOOPBACK_HOST } from '../shared/ports';
import { createDevServices } from './createDevServices';

/** Derived from the process id, so that concurrent test runs use different ports. */
let nextBasePort = 26_000 + (process.pid % 50) * 120;

async function startServerWithNewData() {
  const basePort = (nextBasePort += 12);
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'callega-test-'));
  const stopServer = await startDevServer({ basePort, dataDirectory, listenHost: LOOPBACK_HOST });
  onTestFinished(async () => {
    await stopServer();
    await rm(dataDirectory, { recursive: true });
  });

  async function startApp(storage = new MemoryStorage()) {
    const services = await createDevServices({
      host: LOOPBACK_HOST,
      basePort,
      storage,
      persistence: inMemoryPersistence,
      DateTimePicker: () => null,
      appName: crypto.randomUUID(),
    });
    onTestFinished(() => services.dispose());
    return services;
  }

  return { startApp, dataDirectory };
}

test('keeps the cache when the app restarts', async () => {
  const storage = new MemoryStorage();
  const server = await startServerWithNewData();
  await server.startApp(storage);
  await storage.setItem('cache', 'contacts');

  await server.startApp(storage);

  expect(await storage.getItem('cache')).toBe('contacts');
});

test('clears the cache after the data was reset', async () => {
  const storage = new MemoryStorage();
  await (await startServerWithNewData()).startApp(storage);
  await storage.setItem('cache', 'contacts');

  await (await startServerWithNewData()).startApp(storage);

  expect(await storage.getItem('cache')).toBeNull();
});

test('stays offline when the app restarts', async () => {
  const storage = new MemoryStorage();
  const server = await startServerWithNewData();
  (await server.startApp(storage)).deviceSettings.setState({ isOnline: false });

  const { networkService } = await server.startApp(storage);

  expect(networkService.isOnline()).toBe(false);
});

test('fails a callable while offline', async () => {
  const { deviceSettings, functions } = await (await startServerWithNewData()).startApp();
  deviceSettings.setState({ isOnline: false });

  const request = callFunction(functions, 'requestCode', { email: 'sanne@example.com' });

  await expect(request).rejects.toMatchObject({ code: 'functions/unavailable' });
});

test('reads the clock that the Functions use', async () => {
  const server = await startServerWithNewData();
  new FileClock(server.dataDirectory).setOffsetMs(Date.parse('2031-06-01T12:00Z') - Date.now());

  const { clock } = await server.startApp();

  expect(clock.now().toISOString()).toMatch(/^2031-06-01T12:0/);
});

test('relays a notification only to the device with its token', async () => {
  const { devClient, pushService } = await (await startServerWithNewData()).startApp();
  const pushSender = new FakePushSender(devClient);
  const titles: string[] = [];
  pushService.notifications.subscribe((notification) => titles.push(notification.title));
  const ownToken = await pushService.getNotificationToken();

  for (const token of ['other-token', ownToken]) {
    await pushSender.sendNotification(
      { platform: 'android', token },
      { title: token, body: '', badgeCount: 1, data: { type: 'missedCall', callId: 'call-1' } },
    );
  }

  await vi.waitFor(() => expect(titles).toEqual([ownToken]), { timeout: 10_000 });
});
