import { setTimeout as delay } from 'node:timers/promises';

import type { Firestore } from 'firebase-admin/firestore';
import { expect, test, vi } from 'vitest';

import { buildAiTask, buildContact } from '../../../../../tests/support/documents';
import { createTaskBackend } from '../../../../../tests/support/taskBackend';
import { cancelAiTask } from './cancelAiTask';
import { claimTask } from './claimTask';
import { dispatchDueTasks } from './dispatchDueTasks';

const TASK_KEY = { orgId: 'org-1', taskId: 'task-1' };

/** Delays every commit, so that transactions of different lengths overlap. */
function delayCommits(firestore: Firestore) {
  const runTransaction = firestore.runTransaction.bind(firestore);
  vi.spyOn(firestore, 'runTransaction').mockImplementation((updateFunction) =>
    runTransaction((transaction) => updateFunction(transaction).finally(() => delay(300))),
  );
}

// Each race waits seconds for the emulator's lock timeout, so the tests run concurrently.

test.concurrent('two dispatchers at once create one call', async ({ onTestFinished }) => {
  const { dependencies, writeDocuments, readCollection } = await createTaskBackend(onTestFinished);
  await writeDocuments('aiTasks', buildAiTask());

  await Promise.all([dispatchDueTasks(dependencies), dispatchDueTasks(dependencies)]);

  expect(await readCollection('calls')).toHaveLength(1);
});

test.concurrent(
  "two claims at once do not exceed the organization's capacity",
  async ({ onTestFinished }) => {
    const { dependencies, writeDocuments, readCollection } =
      await createTaskBackend(onTestFinished);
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
  },
);

test.concurrent(
  'a human and the dispatcher dialing at once create one call',
  async ({ onTestFinished }) => {
    const backend = await createTaskBackend(onTestFinished);
    await backend.writeDocuments('aiTasks', buildAiTask());
    delayCommits(backend.dependencies.firestore);

    await Promise.allSettled([backend.startHumanCall(), claimTask(backend.dependencies, TASK_KEY)]);

    expect(await backend.readCollection('calls')).toHaveLength(1);
  },
);

test.concurrent(
  'a cancellation during a claim either prevents the call or is refused',
  async ({ onTestFinished }) => {
    const backend = await createTaskBackend(onTestFinished);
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
  },
);

test.concurrent(
  'two tasks created at once for one contact give one task and one call',
  async ({ onTestFinished }) => {
    const backend = await createTaskBackend(onTestFinished);

    await Promise.allSettled([backend.createTask(), backend.createTask({ taskId: 'task-2' })]);

    expect(await backend.readCollection('aiTasks')).toHaveLength(1);
    expect(await backend.readCollection('calls')).toHaveLength(1);
  },
);

test.concurrent('a trigger delivered twice at once dials once', async ({ onTestFinished }) => {
  const backend = await createTaskBackend(onTestFinished);
  await backend.createTask();

  await Promise.all([backend.deliverTrigger(), backend.deliverTrigger()]);

  expect(backend.dial).toHaveBeenCalledOnce();
});

test.concurrent(
  'tasks of two contacts that share a number are not dialed together',
  async ({ onTestFinished }) => {
    const backend = await createTaskBackend(onTestFinished);
    await backend.writeDocuments('contacts', buildContact({ id: 'contact-2' }));
    await backend.createTask();

    await backend.createTask({ taskId: 'task-2', contactId: 'contact-2' });

    expect(await backend.readCollection('calls')).toHaveLength(1);
  },
);

test.concurrent('two claims of one task at once create one call', async ({ onTestFinished }) => {
  const { dependencies, writeDocuments, readCollection } = await createTaskBackend(onTestFinished);
  await writeDocuments('aiTasks', buildAiTask());

  await Promise.all([claimTask(dependencies, TASK_KEY), claimTask(dependencies, TASK_KEY)]);

  expect(await readCollection('calls')).toHaveLength(1);
});
