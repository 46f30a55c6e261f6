import { setTimeout as delay } from 'node:timers/promises';

import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import type { Firestore } from 'firebase-admin/firestore';
import { expect, test, vi } from 'vitest';

import { buildAiTask, buildContact, TEST_TIME } from '../../../../../tests/support/documents';
import { createTaskBackend } from '../../../../../tests/support/taskBackend';
import { failTimedOutCalls } from '../calls/failTimedOutCalls';
import { cancelAiTask } from './cancelAiTask';
import { claimTask } from './claimTask';
import { dispatchDueTasks } from './dispatchDueTasks';
import { failTimedOutTasks } from './failTimedOutTasks';

const TASK_KEY = { orgId: 'org-1', taskId: 'task-1' };

/** Delays every commit, so that transactions of different lengths overlap. */
function delayCommits(firestore: Firestore) {
  const runTransaction = firestore.runTransaction.bind(firestore);
  vi.spyOn(firestore, 'runTransaction').mockImplementation((updateFunction) =>
    runTransaction((transaction) => updateFunction(transaction).finally(() => delay(300))),
  );
}

/** Starts an invocation that dials and never finishes, which is what a crash leaves behind. */
async function createBackendWithCrashedCall() {
  const backend = await createTaskBackend();
  backend.dial.mockReturnValue(new Promise(() => undefined));
  await backend.createTask();
  void backend.deliverTrigger();
  await vi.waitFor(() => expect(backend.dial).toHaveBeenCalled(), { timeout: 30_000 });
  return backend;
}

test('two dispatchers at once create one call', async () => {
  const { dependencies, writeDocuments, readCollection } = await createTaskBackend();
  await writeDocuments('aiTasks', buildAiTask());

  await Promise.all([dispatchDueTasks(dependencies), dispatchDueTasks(dependencies)]);

  expect(await readCollection('calls')).toHaveLength(1);
});

test("two claims at once do not exceed the organization's capacity", async () => {
  const { dependencies, writeDocuments, readCollection } = await createTaskBackend();
  await writeDocuments('contacts', buildContact({ id: 'contact-2', phones: ['+31687654321'] }));
  await writeDocuments(
    'aiTasks',
    buildAiTask(),
    buildAiTask({ id: 'task-2', contactId: 'contact-2' }),
    buildAiTask({ id: 'task-3', contactId: 'contact-3', status: 'underway' }),
    buildAiTask({ id: 'task-4', contactId: 'contact-4', status: 'underway' }),
  );

  await Promise.all([
    claimTask(dependencies, TASK_KEY),
    claimTask(dependencies, { ...TASK_KEY, taskId: 'task-2' }),
  ]);

  expect(await readCollection('calls')).toHaveLength(1);
});

test('a human and the dispatcher dialing at once create one call', async () => {
  const backend = await createTaskBackend();
  await backend.writeDocuments('aiTasks', buildAiTask());
  delayCommits(backend.dependencies.firestore);

  await Promise.allSettled([backend.startHumanCall(), claimTask(backend.dependencies, TASK_KEY)]);

  expect(await backend.readCollection('calls')).toHaveLength(1);
});

test('a cancellation during a claim either prevents the call or is refused', async () => {
  const backend = await createTaskBackend();
  await backend.writeDocuments('aiTasks', buildAiTask());

  const [cancellation] = await Promise.allSettled([
    cancelAiTask(backend.dependencies, backend.member, TASK_KEY),
    claimTask(backend.dependencies, TASK_KEY),
  ]);

  expect({
    cancellation: cancellation.status,
    status: (await backend.readTask()).status,
    callCount: (await backend.readCollection('calls')).length,
  }).toBeOneOf([
    { cancellation: 'fulfilled', status: 'cancelled', callCount: 0 },
    { cancellation: 'rejected', status: 'underway', callCount: 1 },
  ]);
});

test('two tasks created at once for one contact give one task and one call', async () => {
  const backend = await createTaskBackend();

  await Promise.allSettled([backend.createTask(), backend.createTask({ taskId: 'task-2' })]);

  expect(await backend.readCollection('aiTasks')).toHaveLength(1);
  expect(await backend.readCollection('calls')).toHaveLength(1);
});

test('tasks of two contacts that share a number are not dialed together', async () => {
  const backend = await createTaskBackend();
  await backend.writeDocuments('contacts', buildContact({ id: 'contact-2' }));
  await backend.createTask();

  await backend.createTask({ taskId: 'task-2', contactId: 'contact-2' });

  expect(await backend.readCollection('calls')).toHaveLength(1);
});

test('a trigger delivered twice at once dials once', async () => {
  const backend = await createTaskBackend();
  await backend.createTask();

  await Promise.all([backend.deliverTrigger(), backend.deliverTrigger()]);

  expect(backend.dial).toHaveBeenCalledOnce();
});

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
