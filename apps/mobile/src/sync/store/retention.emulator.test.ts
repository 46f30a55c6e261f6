import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { buildActionItem, buildAiTask, buildCall } from '../../../../../tests/support/documents';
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
import { RECENT_ACTION_ITEM_LIMIT, RECENT_CALL_LIMIT } from './retention';

const OLD_TIME = new Date('2019-01-01');
const OLD_CALL_COUNT = CALL_PAGE_SIZE + 10;

function buildList<Item>(length: number, buildItem: (index: number) => Item) {
  return Array.from({ length }, (_, index) => buildItem(index));
}

const SEED = {
  calls: [
    buildCall({ id: 'needs-attention', startedAt: OLD_TIME, needsAttention: true }),
    buildCall({ id: 'has-open-item', startedAt: OLD_TIME }),
    buildCall({ id: 'has-returned-task', startedAt: OLD_TIME, taskId: 'task-1' }),
    // Equal start times put a tie on the page boundary.
    ...buildList(OLD_CALL_COUNT, (index) =>
      buildCall({ id: `old-${index}`, startedAt: OLD_TIME, contactId: 'contact-2' }),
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
  aiTasks: [buildAiTask({ status: 'returned', attemptCount: 1 })],
};

let project: SyncProject;
let phone: TestPhone;
let initialCacheValues: Map<string, string>;

beforeAll(async () => {
  project = await createSyncProject(SEED);
  phone = await project.startPhone();
  await phone.waitUntil(({ documents }) => documents.calls.has('has-returned-task'));
  await phone.flushStorage();
  initialCacheValues = new Map(phone.storage.values);
});
beforeEach(async () => {
  phone.setOnline(false);
  phone.storage = new MemoryStorage(initialCacheValues);
  await phone.restartApp();
});
afterAll(() => project.dispose());

function getOldIds(name: 'calls' | 'actionItems') {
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
  test('the recent calls and the older calls that need action', () => {
    expect(getOldIds('calls')).toEqual(['has-open-item', 'has-returned-task', 'needs-attention']);
    expect(phone.documents.calls.size).toBe(RECENT_CALL_LIMIT + 3);
  });

  test('the recent action items and the older open ones', () => {
    expect(getOldIds('actionItems')).toEqual(['old-open']);
    expect(phone.documents.actionItems.size).toBe(RECENT_ACTION_ITEM_LIMIT + 1);
  });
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

  test('does not grow the cache', async () => {
    const initialCount = phone.documents.calls.size;
    await loadAllPages(null);

    await phone.restartApp();

    expect(phone.documents.calls.size).toBe(initialCount);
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
