import { randomUUID } from 'node:crypto';

import { type Contact, MAX_NOTES_LENGTH } from '@callega/core/documents';
import { expect, test } from 'vitest';

import { buildContact } from '../../../../../tests/support/documents';
import { MemoryStorage } from '../../../../../tests/support/sync/MemoryStorage';
import { indexById } from '../store/collections';
import type { SyncOptions } from '../SyncOptions';
import { ReplicaCache } from './ReplicaCache';

function createCache(storage: MemoryStorage) {
  const options = { orgId: 'org-1', userId: 'user-1', storage, generateId: randomUUID };
  return new ReplicaCache(options as SyncOptions, 'contacts');
}

function buildContacts(count: number, notes = '') {
  return Array.from({ length: count }, (_, index) =>
    buildContact({ id: `contact-${index}`, notes }),
  );
}

function buildReplica(contacts: Contact[], cursorMs = 1) {
  return { documents: indexById(contacts), cursorMs, truncatedAtMs: null };
}

async function setUpSavedCache(contacts: Contact[]) {
  const storage = new MemoryStorage();
  const cache = createCache(storage);
  await cache.saveReplica(buildReplica(contacts));
  return { storage, cache };
}

test('restores the saved documents and cursor', async () => {
  const contacts = buildContacts(1000);
  const { storage } = await setUpSavedCache(contacts);

  expect(await createCache(storage).loadReplica()).toEqual(buildReplica(contacts));
});

test.each(['語', '\u0001'])(
  'keeps each value under 1 MB with the longest notes of %j',
  async (character) => {
    const { storage } = await setUpSavedCache(
      buildContacts(200, character.repeat(MAX_NOTES_LENGTH)),
    );

    expect(storage.getLargestValueBytes()).toBeLessThan(1_000_000);
  },
);

test('rewrites at most two shards for one changed document', async () => {
  const contacts = buildContacts(3000);
  const { storage, cache } = await setUpSavedCache(contacts);
  const previousKeys = storage.findKeys('shards');

  await cache.saveReplica(buildReplica(contacts.with(0, { ...contacts[0], notes: 'Changed' })));

  const newKeys = storage.findKeys('shards').filter((key) => !previousKeys.includes(key));
  expect(previousKeys.length).toBeGreaterThan(5);
  expect(newKeys.length).toBeLessThanOrEqual(2);
});

test('does not accumulate shards when documents arrive one at a time', async () => {
  const contacts = buildContacts(50);
  const { storage, cache } = await setUpSavedCache([]);

  for (let count = 1; count <= contacts.length; count += 1) {
    await cache.saveReplica(buildReplica(contacts.slice(0, count)));
  }

  expect(storage.findKeys('shards')).toHaveLength(1);
});

test.each([0, 1, 2, 3])(
  'keeps the previous cursor and documents when a save fails after %i writes',
  async (writeCount) => {
    const contacts = buildContacts(1000);
    const { storage, cache } = await setUpSavedCache(contacts);
    const previousValues = new Map(storage.values);
    storage.remainingWriteCount = writeCount;

    await expect(
      cache.saveReplica(buildReplica(buildContacts(1000, 'Changed'), 2)),
    ).rejects.toThrow('disk is full');

    expect(storage.values).toEqual(previousValues);
  },
);

test.each(['', 'null', '[{"id":"contact-0"}]'])(
  'returns the other shards without a cursor when one holds %j',
  async (json) => {
    const { storage } = await setUpSavedCache(buildContacts(1000));
    storage.values.set(storage.findKeys('shards')[0], json);

    const replica = await createCache(storage).loadReplica();

    expect(replica?.cursorMs).toBeNull();
    expect(replica?.documents.has('contact-0')).toBe(false);
    expect(replica?.documents.has('contact-999')).toBe(true);
  },
);
