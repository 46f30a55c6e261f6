import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { expect, test, vi } from 'vitest';

import { TEST_TIME } from '../../../../../tests/support/documents';
import { createTaskBackend } from '../../../../../tests/support/taskBackend';
import { failTimedOutCalls } from '../calls/failTimedOutCalls';
import { dispatchDueTasks } from './dispatchDueTasks';
import { failTimedOutTasks } from './failTimedOutTasks';

/** Starts an invocation that dials and never finishes, which is what a crash leaves behind. */
async function createBackendWithCrashedCall() {
  const backend = await createTaskBackend();
  backend.dial.mockReturnValue(new Promise(() => undefined));
  await backend.createTask();
  void backend.deliverTrigger();
  await vi.waitFor(() => expect(backend.dial).toHaveBeenCalled(), { timeout: 30_000 });
  return backend;
}

test('a trigger redelivered after the call changes nothing', async () => {
  const backend = await createTaskBackend();
  await backend.createTask();
  await backend.deliverTrigger();
  const expectedTask = await backend.readTask();

  await backend.deliverTrigger();

  expect(backend.dial).toHaveBeenCalledOnce();
  expect(await backend.readTask()).toEqual(expectedTask);
});

test('a lost dial response fails the task and counts the call', async () => {
  const backend = await createTaskBackend();
  backend.dial.mockRejectedValue(new Error('The WebSocket closed before a final response'));
  await backend.createTask();

  await backend.deliverTrigger();
  await backend.deliverTrigger();

  expect(backend.dial).toHaveBeenCalledOnce();
  expect(await backend.readTask()).toMatchObject({ status: 'failed', nextAttemptAt: null });
  expect(await backend.readLastCall()).toMatchObject({ status: 'missed', endReason: 'failed' });
});

test('a trigger redelivered after a crash does not dial again', async () => {
  const backend = await createBackendWithCrashedCall();

  await backend.deliverTrigger();

  expect(backend.dial).toHaveBeenCalledOnce();
});

test.each([
  ['underway', 10, []],
  ['failed', 11, ['taskReturned to user-1']],
])('a crashed task is %s after %i minutes', async (status, elapsedMin, expectedPushes) => {
  const backend = await createBackendWithCrashedCall();
  backend.setTime(addMinutes(TEST_TIME, elapsedMin));

  await failTimedOutTasks(backend.dependencies);

  expect(await backend.readTask()).toMatchObject({ status });
  expect(backend.pushes).toEqual(expectedPushes);
});

test('a task that timed out is never redialed', async () => {
  const backend = await createBackendWithCrashedCall();
  backend.setTime(addDays(TEST_TIME, 1));
  await failTimedOutTasks(backend.dependencies);

  await dispatchDueTasks(backend.dependencies);

  expect(await backend.readCollection('calls')).toHaveLength(1);
});

test('a trigger that arrives after its call timed out releases the task', async () => {
  const backend = await createTaskBackend();
  await backend.createTask();
  backend.setTime(addMinutes(TEST_TIME, 6));
  await failTimedOutCalls(backend.dependencies);

  await backend.deliverTrigger();

  expect(backend.dial).not.toHaveBeenCalled();
  expect(await backend.readTask()).toMatchObject({ status: 'ready', attemptCount: 0 });
});
