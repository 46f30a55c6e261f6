import { expect, test } from 'vitest';

import { buildContact } from '../../../../../tests/support/documents';
import { indexById } from './collections';
import { SyncStore } from './SyncStore';

function buildVersion(versionMs: number, notes: string) {
  return buildContact({ serverUpdatedAt: new Date(versionMs), notes });
}

function setUpStore() {
  const store = new SyncStore();
  const documents = indexById([buildVersion(10, 'stored')]);
  store.setReplica('contacts', { documents, cursorMs: 10, truncatedAtMs: null });
  return { store, getNotes: () => store.getState().documents.contacts.get('contact-1')?.notes };
}

test('ignores a snapshot that precedes a commit from this phone', () => {
  const { store, getNotes } = setUpStore();

  store.mergeCommittedDocument('contacts', buildVersion(30, 'committed'));
  store.mergeListenerDocuments('contacts', [buildVersion(20, 'snapshot')]);

  expect(getNotes()).toBe('committed');
});

test('ignores a commit result that arrives after a newer snapshot', () => {
  const { store, getNotes } = setUpStore();

  store.mergeListenerDocuments('contacts', [buildVersion(20, 'snapshot')]);
  store.mergeCommittedDocument('contacts', buildVersion(10, 'committed'));

  expect(getNotes()).toBe('snapshot');
});

test('follows the listener when writes commit out of timestamp order', () => {
  const { store, getNotes } = setUpStore();

  store.mergeListenerDocuments('contacts', [buildVersion(21, 'first')]);
  store.mergeListenerDocuments('contacts', [buildVersion(20, 'second')]);

  expect(getNotes()).toBe('second');
});

test('does not replace a stored document with a fetched one', () => {
  const { store, getNotes } = setUpStore();

  store.mergeFetchedDocuments('contacts', [buildVersion(5, 'fetched')]);

  expect(getNotes()).toBe('stored');
});
