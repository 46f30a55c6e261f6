import { setImmediate } from 'node:timers/promises';

import { expect, test, vi } from 'vitest';

import { createForegroundService } from './createForegroundService';

const registerHeadlessTask = vi.hoisted(() => vi.fn());
vi.mock('react-native', () => ({ AppRegistry: { registerHeadlessTask } }));
vi.mock('expo', () => ({ requireNativeModule: () => ({ start: async () => undefined }) }));

/** Returns a mock that is called when the task finishes, which stops the native service. */
async function runHeadlessTask() {
  const handleFinish = vi.fn();
  const runTask = registerHeadlessTask.mock.lastCall?.[1]();
  runTask().then(handleFinish);
  await setImmediate();
  return handleFinish;
}

test('the headless task runs until stop', async () => {
  const service = createForegroundService();
  service.start();

  const handleFinish = await runHeadlessTask();
  expect(handleFinish).not.toHaveBeenCalled();

  service.stop();
  await setImmediate();
  expect(handleFinish).toHaveBeenCalledOnce();
});

test('a headless task that starts after stop finishes at once', async () => {
  const service = createForegroundService();
  service.start();
  service.stop();

  expect(await runHeadlessTask()).toHaveBeenCalledOnce();
});
