import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import { describe, expect, test } from 'vitest';

import { CONTACT_NUMBER } from '../../../../../tests/support/callBackend';
import {
  buildAiTask,
  buildCall,
  buildContact,
  buildOrganization,
  TEST_TIME,
} from '../../../../../tests/support/documents';
import { buildOptOut, createTaskBackend } from '../../../../../tests/support/taskBackend';
import { getCollection, getOrganizations } from '../../platform/firestore';
import { cancelOpenTasks } from './cancelOpenTasks';
import { dispatchDueTasks } from './dispatchDueTasks';
import { RESCHEDULE_BATCH_SIZE, rescheduleReadyTasks } from './rescheduleReadyTasks';

type TaskBackend = Awaited<ReturnType<typeof createTaskBackend>>;

const TWO_ENDED_CALLS = ['first', 'second'].map((id) =>
  buildCall({ id, status: 'completed', endedAt: TEST_TIME }),
);

async function createBackendWithDueTask() {
  const backend = await createTaskBackend();
  await backend.writeDocuments('aiTasks', buildAiTask());
  return backend;
}

/** Creates five overdue tasks for five contacts; `task-1` is the oldest. */
async function createBackendWithBacklog() {
  const backend = await createTaskBackend();
  for (let index = 1; index <= 5; index += 1) {
    const contact = buildContact({ id: `contact-${index}`, phones: [`+3161234567${index}`] });
    const nextAttemptAt = subMinutes(TEST_TIME, 10 - index);
    const task = buildAiTask({ id: `task-${index}`, contactId: contact.id, nextAttemptAt });
    await backend.writeDocuments('contacts', contact);
    await backend.writeDocuments('aiTasks', task);
  }
  return backend;
}

async function readUnderwayTaskIds(backend: TaskBackend) {
  const tasks = await backend.readCollection('aiTasks');
  return tasks.filter((task) => task.status === 'underway').map((task) => task.id);
}

test('claims a due task and creates its call', async () => {
  const backend = await createBackendWithDueTask();

  await dispatchDueTasks(backend.dependencies);

  expect(await backend.readTask()).toMatchObject({ status: 'underway', nextAttemptAt: null });
  expect(await backend.readLastCall()).toMatchObject({
    agent: 'ai',
    taskId: 'task-1',
    userId: 'user-1',
    remoteNumber: CONTACT_NUMBER,
  });
});

describe.each<[string, (backend: TaskBackend) => unknown, object]>([
  [
    'the window has closed',
    (backend) => backend.setTime(new Date('2027-01-12T17:00+01:00')),
    { status: 'ready', waitReason: 'callingWindow' },
  ],
  [
    'the daily limit was reached',
    (backend) => backend.writeDocuments('calls', ...TWO_ENDED_CALLS),
    { status: 'ready', waitReason: 'dailyLimit' },
  ],
  [
    'a human is on a call with the contact',
    (backend) => backend.writeDocuments('calls', buildCall({ direction: 'in', status: 'active' })),
    { status: 'ready', nextAttemptAt: addMinutes(TEST_TIME, 1) },
  ],
  [
    'the subscription has lapsed',
    (backend) => backend.updateOrganization({ subscriptionActive: false }),
    { status: 'ready', nextAttemptAt: null },
  ],
  [
    'the number has opted out',
    (backend) => backend.writeDocuments('optOuts', buildOptOut()),
    { status: 'cancelled' },
  ],
  [
    'the contact was deleted',
    (backend) => backend.writeDocuments('contacts', buildContact({ deletedAt: TEST_TIME })),
    { status: 'cancelled' },
  ],
])('when %s', (_name, applyChange, expectedFields) => {
  test('the dispatcher creates no call', async () => {
    const backend = await createBackendWithDueTask();
    await applyChange(backend);

    await dispatchDueTasks(backend.dependencies);

    expect(await backend.readTask()).toMatchObject({ ...expectedFields, lastCallId: null });
  });

  test('a late trigger releases the claim without dialing', async () => {
    const backend = await createBackendWithDueTask();
    await dispatchDueTasks(backend.dependencies);
    await applyChange(backend);

    await backend.deliverTrigger();

    expect(backend.dial).not.toHaveBeenCalled();
    expect(await backend.readTask()).toMatchObject({ ...expectedFields, attemptCount: 0 });
    expect(await backend.readLastCall()).toMatchObject({ status: 'failed' });
  });
});

test('claims only the three oldest tasks of an organization', async () => {
  const backend = await createBackendWithBacklog();

  await dispatchDueTasks(backend.dependencies);

  expect(await readUnderwayTaskIds(backend)).toEqual(['task-1', 'task-2', 'task-3']);
});

test('concurrent dispatchers fill the capacity', async () => {
  const backend = await createBackendWithBacklog();

  await Promise.all([
    dispatchDueTasks(backend.dependencies),
    dispatchDueTasks(backend.dependencies),
  ]);

  expect(await readUnderwayTaskIds(backend)).toEqual(['task-1', 'task-2', 'task-3']);
});

test('claims the next task as soon as a call ends', async () => {
  const backend = await createBackendWithBacklog();
  await dispatchDueTasks(backend.dependencies);

  await backend.deliverTrigger();

  expect(await readUnderwayTaskIds(backend)).toEqual(['task-2', 'task-3', 'task-4']);
});

test("one organization's backlog does not delay another organization", async () => {
  const backend = await createBackendWithBacklog();
  const { firestore } = backend.dependencies;
  await getOrganizations(firestore)
    .doc('org-2')
    .set(buildOrganization({ id: 'org-2' }));
  await backend.writeDocuments('contacts', buildContact({ orgId: 'org-2' }));
  await backend.writeDocuments('aiTasks', buildAiTask({ orgId: 'org-2' }));

  await dispatchDueTasks(backend.dependencies);

  expect((await getCollection(firestore, 'org-2', 'calls').get()).size).toBe(1);
});

test('a task that a lapse paused resumes with the subscription', async () => {
  const backend = await createTaskBackend();
  await backend.writeDocuments('aiTasks', buildAiTask({ nextAttemptAt: null }));

  await rescheduleReadyTasks(backend.dependencies, 'org-1');

  expect((await backend.readTask()).nextAttemptAt).toEqual(TEST_TIME);
});

test('rescheduling follows a changed calling window', async () => {
  const backend = await createBackendWithDueTask();
  const callingWindow = [{ weekday: 4, start: '18:00', end: '20:00' }];
  await backend.updateOrganization({ callingWindow });

  await rescheduleReadyTasks(backend.dependencies, 'org-1');

  expect((await backend.readTask()).nextAttemptAt).toEqual(new Date('2027-01-14T18:00+01:00'));
});

test('rescheduling keeps the queue position of a task that stays due', async () => {
  const backend = await createBackendWithDueTask();
  backend.setTime(addMinutes(TEST_TIME, 5));

  await rescheduleReadyTasks(backend.dependencies, 'org-1');

  expect(await backend.readTask()).toEqual(buildAiTask());
});

test("rescheduling applies a contact's call and opt-out to that contact's task only", async () => {
  const backend = await createBackendWithBacklog();
  await backend.writeDocuments('calls', buildCall({ remoteNumber: '+31612345671' }));
  await backend.writeDocuments('optOuts', buildOptOut({ id: '+31612345672' }));
  const unaffectedTasks = (await backend.readCollection('aiTasks')).slice(2);

  await rescheduleReadyTasks(backend.dependencies, 'org-1');

  expect(await backend.readCollection('aiTasks')).toMatchObject([
    { nextAttemptAt: addMinutes(TEST_TIME, 1) },
    { status: 'cancelled' },
    ...unaffectedTasks,
  ]);
});

test('rescheduling covers more tasks than one batch holds', async () => {
  const backend = await createTaskBackend();
  const tasks = Array.from({ length: RESCHEDULE_BATCH_SIZE + 1 }, (_, index) =>
    buildAiTask({ id: `task-${index}` }),
  );
  await backend.writeDocuments('aiTasks', ...tasks);
  await backend.updateOrganization({ subscriptionActive: false });

  await rescheduleReadyTasks(backend.dependencies, 'org-1');

  expect(await backend.readCollection('aiTasks')).toMatchObject(
    tasks.map(() => ({ nextAttemptAt: null })),
  );
});

test('cancelOpenTasks stops a claimed task before it dials', async () => {
  const backend = await createTaskBackend();
  await backend.createTask();

  await cancelOpenTasks(backend.dependencies, 'org-1', 'contact-1');
  await backend.deliverTrigger();

  expect(await backend.readTask()).toMatchObject({ status: 'cancelled' });
  expect(backend.dial).not.toHaveBeenCalled();
});
