import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import {
  buildActionItem,
  buildAiTask,
  buildCall,
  buildContact,
} from '../../../../../tests/support/documents';
import {
  createSyncProject,
  type SyncProject,
} from '../../../../../tests/support/sync/createSyncProject';
import { ACTION_ITEM_FIELDS } from '../../../../../tests/support/sync/formFields';
import { MemoryStorage } from '../../../../../tests/support/sync/MemoryStorage';
import { renderSyncHook } from '../../../../../tests/support/sync/renderSyncHook';
import type { TestPhone } from '../../../../../tests/support/sync/TestPhone';
import { useCall } from '../react/useCall';
import { useOlderCalls } from '../react/useOlderCalls';
import { CALL_PAGE_SIZE } from '../server/CallHistory';
import { RECENT_ACTION_ITEM_LIMIT, RECENT_CALL_LIMIT, RECENT_TASK_LIMIT } from './retentionLimits';

// `npm run bench -- sync` runs with the real limits.
vi.mock('./retentionLimits', () => ({
  RECENT_CALL_LIMIT: 10,
  RECENT_ACTION_ITEM_LIMIT: 20,
  RECENT_TASK_LIMIT: 5,
  FULL_LOAD_PAGE_SIZE: 3,
}));

const OLD_TIME = new Date('2019-01-01');
const OLD_CALL_COUNT = CALL_PAGE_SIZE + 10;
const TASK_STATUSES = ['ready', 'underway', 'returned', 'failed', 'reviewed', 'cancelled'] as const;

function buildList<Item>(length: number, buildItem: (index: number) => Item) {
  return Array.from({ length }, (_, index) => buildItem(index));
}

const SEED = {
  contacts: buildList(7, (index) => buildContact({ id: `contact-${index}` })),
  calls: [
    buildCall({ id: 'needs-attention', startedAt: OLD_TIME, needsAttention: true }),
    buildCall({ id: 'has-open-item', startedAt: OLD_TIME, taskId: 'has-cached-call' }),
    buildCall({ id: 'has-returned-task', startedAt: OLD_TIME, taskId: 'own-returned' }),
    // Equal start times put a tie on the page boundary.
    ...buildList(OLD_CALL_COUNT, (index) =>
      buildCall({
        id: `old-${index}`,
        startedAt: OLD_TIME,
        contactId: 'contact-2',
        taskId: `old-task-${index}`,
      }),
    ),
    ...buildList(RECENT_CALL_LIMIT, (index) =>
      buildCall({ id: `recent-${index}`, startedAt: new Date(Date.UTC(2026, 0, 1, 0, index)) }),
    ),
  ],
  actionItems: [
    buildActionItem({ id: 'old-open', callId: 'has-open-item' }),
    buildActionItem({ id: 'old-done', callId: 'old-0', done: true }),
    ...buildList(RECENT_ACTION_ITEM_LIMIT, (index) =>
      buildActionItem({ id: `recent-${index}`, done: true }),
    ),
  ],
  aiTasks: [
    buildAiTask({ id: 'own-returned', status: 'returned', attemptCount: 1 }),
    buildAiTask({ id: 'own-failed', status: 'failed' }),
    buildAiTask({ id: 'has-cached-call', status: 'reviewed' }),
    ...TASK_STATUSES.map((status) =>
      buildAiTask({ id: `colleague-${status}`, createdBy: 'user-2', status }),
    ),
    ...buildList(OLD_CALL_COUNT, (index) =>
      buildAiTask({ id: `old-task-${index}`, status: 'reviewed' }),
    ),
    ...buildList(RECENT_TASK_LIMIT, (index) =>
      buildAiTask({ id: `recent-${index}`, status: 'reviewed' }),
    ),
  ],
};

let project: SyncProject;
let phone: TestPhone;
let initialCacheValues: Map<string, string>;

beforeAll(async () => {
  project = await createSyncProject(SEED);
  phone = await project.startPhone();
  await phone.waitUntil(
    ({ documents }) =>
      documents.calls.has('has-returned-task') && documents.aiTasks.has('has-cached-call'),
  );
  await phone.flushStorage();
  initialCacheValues = new Map(phone.storage.values);
});
beforeEach(async () => {
  phone.setOnline(false);
  phone.storage = new MemoryStorage(initialCacheValues);
  await phone.restartApp();
});
afterAll(() => project.dispose());

function getOldIds(name: 'calls' | 'actionItems' | 'aiTasks') {
  return [...phone.documents[name].keys()].filter((id) => !id.startsWith('recent-')).sort();
}

async function loadAllPages(contactId: string | null) {
  phone.setOnline(true);
  const hook = await renderSyncHook(phone, () => useOlderCalls(contactId));
  while (hook.current.hasMore) {
    const previous = hook.current;
    previous.loadMore();
    await phone.waitUntil(() => hook.current !== previous && !hook.current.isLoading);
    expect(hook.current.hasFailed).toBe(false);
  }
}

describe('the initial load caches', () => {
  test('the contacts of every page', () => {
    expect(phone.documents.contacts.size).toBe(SEED.contacts.length);
  });

  test('the recent calls and the older calls that need action', () => {
    expect(getOldIds('calls')).toEqual(['has-open-item', 'has-returned-task', 'needs-attention']);
    expect(phone.documents.calls.size).toBe(RECENT_CALL_LIMIT + 3);
  });

  test('the recent action items and the older open ones', () => {
    expect(getOldIds('actionItems')).toEqual(['old-open']);
    expect(phone.documents.actionItems.size).toBe(RECENT_ACTION_ITEM_LIMIT + 1);
  });

  test('the recent tasks, the open and undecided ones, and those of cached calls', () => {
    expect(getOldIds('aiTasks')).toEqual([
      'colleague-failed',
      'colleague-ready',
      'colleague-returned',
      'colleague-underway',
      'has-cached-call',
      'own-failed',
      'own-returned',
    ]);
    expect(phone.documents.aiTasks.size).toBe(RECENT_TASK_LIMIT + 7);
  });
});

test('an old task stays cached while its decision is queued', async () => {
  await phone.edits.decideTask('own-failed', 'decline');

  await phone.restartApp();

  expect(phone.documents.aiTasks.get('own-failed')?.decision).toBe('decline');
});

test.each([
  ['paged in', () => loadAllPages(null)],
  ['fetched singly', () => phone.engine.callHistory.loadCall('old-0')],
])('a call that is %s is never in the store without its task', async (_, loadCalls) => {
  const missingTaskIds = new Set<string>();
  phone.engine.store.api.subscribe(({ documents }) => {
    for (const { taskId } of documents.calls.values()) {
      if (taskId !== null && !documents.aiTasks.has(taskId)) missingTaskIds.add(taskId);
    }
  });
  phone.setOnline(true);

  await loadCalls();

  expect(getOldIds('aiTasks')).toContain('old-task-0');
  expect([...missingTaskIds]).toEqual([]);
});

describe('useOlderCalls', () => {
  test('pages in the whole history', async () => {
    await loadAllPages(null);

    expect(phone.documents.calls.size).toBe(SEED.calls.length);
  });

  test.each([
    ['contact-1', 0],
    ['contact-2', OLD_CALL_COUNT],
  ])('for %s pages in its %i calls', async (contactId, callCount) => {
    const initialCount = phone.documents.calls.size;

    await loadAllPages(contactId);

    expect(phone.documents.calls.size - initialCount).toBe(callCount);
  });

  test.each(['calls', 'aiTasks'] as const)('does not grow the cached %s', async (name) => {
    const initialCount = phone.documents[name].size;
    await loadAllPages(null);

    await phone.restartApp();

    expect(phone.documents[name].size).toBe(initialCount);
  });

  test('reports a failure offline', async () => {
    const hook = await renderSyncHook(phone, () => useOlderCalls(null));

    hook.current.loadMore();
    await phone.waitUntil(() => hook.current.hasFailed);

    expect(hook.current).toMatchObject({ hasMore: true, isLoading: false });
  });
});

describe('a call outside the cache', () => {
  test('is fetched with its closed action items after a reconnect', async () => {
    const hook = await renderSyncHook(phone, () => useCall('old-0'));
    await phone.waitUntil(() => hook.current.status === 'offline');

    phone.setOnline(true);
    await phone.waitUntil(
      ({ documents }) => hook.current.call && documents.actionItems.has('old-done'),
    );

    expect(hook.current).toMatchObject({ status: 'ready', call: { id: 'old-0' } });
  });

  test.each([
    ['a queued edit', () => phone.edits.correctSummary('old-0', 'hoursPerWeek', 24)],
    [
      'an open action item',
      () => phone.edits.createActionItem({ ...ACTION_ITEM_FIELDS, callId: 'old-0' }),
    ],
  ])('is cached once it has %s', async (_, submitEdit) => {
    phone.setOnline(true);
    await phone.engine.callHistory.loadCall('old-0');
    phone.setOnline(false);

    await submitEdit();
    await phone.restartApp();

    expect(getOldIds('calls')).toContain('old-0');
  });
});
