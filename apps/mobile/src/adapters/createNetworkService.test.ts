import { expect, test, vi } from 'vitest';

import { createNetworkService } from './createNetworkService';

const WIFI = { type: 'WIFI', isConnected: true };
const CELLULAR = { type: 'CELLULAR', isConnected: true };
const OFFLINE = { type: 'NONE', isConnected: false };

const network = vi.hoisted(() => ({
  addNetworkStateListener: vi.fn(),
  getNetworkStateAsync: vi.fn(),
}));
vi.mock('expo-network', () => network);

const onForeground = vi.hoisted(() => vi.fn());
vi.mock('./onForeground', () => ({ onForeground }));

async function startService(initialState: object) {
  network.getNetworkStateAsync.mockResolvedValue(initialState);
  const service = createNetworkService();
  await network.getNetworkStateAsync();
  return {
    service,
    reportState: network.addNetworkStateListener.mock.lastCall?.[0],
    enterForeground: onForeground.mock.lastCall?.[0],
  };
}

test('starts offline without a network', async () => {
  const { service } = await startService(OFFLINE);

  expect(service.isOnline()).toBe(false);
});

test('a return to the foreground corrects a stale offline state', async () => {
  const { service, enterForeground } = await startService(OFFLINE);
  network.getNetworkStateAsync.mockResolvedValue(WIFI);

  await enterForeground();

  expect(service.isOnline()).toBe(true);
});

test('a reported state takes precedence over a request in flight', async () => {
  const { service, reportState, enterForeground } = await startService(OFFLINE);

  const request = enterForeground();
  reportState(WIFI);
  await request;

  expect(service.isOnline()).toBe(true);
});

test('onChange reports only changes between online and offline', async () => {
  const { service, reportState } = await startService(WIFI);
  const listener = vi.fn();
  service.onChange(listener);

  for (const state of [WIFI, CELLULAR, OFFLINE, OFFLINE, WIFI]) reportState(state);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('onNetworkJoin reports each new network once', async () => {
  const { service, reportState } = await startService(WIFI);
  const listener = vi.fn();
  service.onNetworkJoin(listener);

  for (const state of [WIFI, CELLULAR, CELLULAR, OFFLINE, CELLULAR]) reportState(state);

  expect(listener).toHaveBeenCalledTimes(2);
});
