import type { Call } from '@callega/core/documents';
import { expect, test } from 'vitest';

import { buildCall, TEST_TIME } from '../../../../../tests/support/documents';
import { MemoryStorage } from '../../../../../tests/support/sync/MemoryStorage';
import { indexById } from '../store/collections';
import { SyncStore } from '../store/SyncStore';
import type { SyncContext } from '../SyncOptions';
import { MAX_CACHED_TRANSCRIPTS, TranscriptCache } from './TranscriptCache';

const TURN = { speaker: 'remote', startMs: 0, text: '32 hours.' } as const;

function createCache(calls: Call[]) {
  const store = new SyncStore();
  store.setReplica('calls', { documents: indexById(calls), cursorMs: 0, truncatedAtMs: null });
  const context = { orgId: 'org-1', userId: 'user-1', storage: new MemoryStorage(), store };
  return new TranscriptCache(context as SyncContext);
}

test('evicts the least recently opened transcript', async () => {
  const calls = Array.from({ length: MAX_CACHED_TRANSCRIPTS }, (_, index) =>
    buildCall({ id: `call-${index}` }),
  );
  const cache = createCache([...calls, buildCall({ id: 'excess-call' })]);

  for (const callId of [...calls.map((call) => call.id), 'call-0', 'excess-call']) {
    await cache.saveTurns(callId, [TURN]);
  }

  expect(await cache.loadTurns('call-0')).toEqual([TURN]);
  expect(await cache.loadTurns('call-1')).toBeUndefined();
});

test('does not store a transcript of more than 1 MB', async () => {
  const cache = createCache([buildCall()]);

  await cache.saveTurns('call-1', [{ ...TURN, text: '語'.repeat(340_000) }]);

  expect(await cache.loadTurns('call-1')).toBeUndefined();
});

test('does not store a transcript that arrives after its recording was deleted', async () => {
  const cache = createCache([buildCall({ recordingDeletedAt: TEST_TIME })]);

  await cache.saveTurns('call-1', [TURN]);

  expect(await cache.loadTurns('call-1')).toBeUndefined();
});
