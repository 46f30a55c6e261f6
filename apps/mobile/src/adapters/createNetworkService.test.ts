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

async function startService(initialState: object) {
  network.getNetworkStateAsync.mockResolvedValue(initialState);
  const service = createNetworkService();
  await network.getNetworkStateAsync();
  return { service, reportState: network.addNetworkStateListener.mock.lastCall?.[0] };
}

test('starts offline without a network', async () => {
  const { service } = await startService(OFFLINE);

  expect(service.isOnline()).toBe(false);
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
