import { describe, expect, test } from 'vitest';

import { buildActionItem, buildContact } from '../../../../../tests/support/documents';
import { CONTACT_FIELDS } from '../../../../../tests/support/sync/formFields';
import { MemoryStorage } from '../../../../../tests/support/sync/MemoryStorage';
import { setUpSync } from '../../../../../tests/support/sync/setUpSync';
import { countPendingEdits } from '../store/SyncState';

const SEED = {
  contacts: [buildContact(), buildContact({ id: 'colleague-contact', ownerId: 'user-2' })],
  actionItems: [buildActionItem()],
};

async function setUpOfflineEdit() {
  const { project, phone } = await setUpSync(SEED);
  phone.setOnline(false);
  await phone.edits.updateContact('contact-1', { notes: 'Has a car' });
  const readServerNotes = async () => (await project.readDocument('contacts', 'contact-1'))?.notes;
  return { project, phone, readServerNotes };
}

describe('an offline edit', () => {
  test('shows as pending and does not reach the server', async () => {
    const { phone, readServerNotes } = await setUpOfflineEdit();

    expect(phone.documents.contacts.get('contact-1')?.notes).toBe('Has a car');
    expect(countPendingEdits(phone.state)).toBe(1);
    expect(await readServerNotes()).toBe('');
  });

  test('survives a restart', async () => {
    const { phone } = await setUpOfflineEdit();

    await phone.restartApp();

    expect(phone.documents.contacts.get('contact-1')?.notes).toBe('Has a car');
  });

  test('survives the loss of the cache', async () => {
    const { phone, readServerNotes } = await setUpOfflineEdit();
    await phone.flushStorage();
    await phone.storage.multiRemove(phone.storage.findKeys('cache'));

    await phone.restartApp();
    await phone.drainQueue();

    expect(await readServerNotes()).toBe('Has a car');
  });

  test('survives the corruption of another queue entry', async () => {
    const { phone, readServerNotes } = await setUpOfflineEdit();
    await phone.edits.updateActionItem('action-item-1', { done: true });
    phone.storage.values.set(phone.storage.findKeys('queue')[1], '{"sequenceNumber":');

    await phone.restartApp();
    await phone.drainQueue();

    expect(await readServerNotes()).toBe('Has a car');
  });

  test('survives another queue entry that the schema rejects', async () => {
    const { phone, readServerNotes } = await setUpOfflineEdit();
    const documentId = await phone.edits.createContact(CONTACT_FIELDS);
    const [, key] = phone.storage.findKeys('queue');
    phone.storage.values.set(key, phone.storage.values.get(key).replace('candidate', 'supplier'));

    await phone.restartApp();
    await phone.drainQueue();

    expect(await readServerNotes()).toBe('Has a car');
    expect(phone.refusals).toEqual([{ collectionName: 'contacts', documentId }]);
  });

  test('keeps its object identity while other documents are edited', async () => {
    const { phone } = await setUpOfflineEdit();
    const contact = phone.documents.contacts.get('contact-1');

    await phone.edits.createContact(CONTACT_FIELDS);

    expect(phone.documents.contacts.get('contact-1')).toBe(contact);
  });
});

describe('replay', () => {
  test('keeps the order of edits across a restart', async () => {
    const { phone, readServerNotes } = await setUpOfflineEdit();
    for (let index = 1; index <= 11; index += 1) {
      await phone.edits.updateContact('contact-1', { notes: `Version ${index}` });
    }

    await phone.restartApp();
    await phone.drainQueue();

    expect(await readServerNotes()).toBe('Version 11');
  });

  test('writes nothing again when the app ended before the acknowledgement', async () => {
    const { project, phone } = await setUpOfflineEdit();
    const createdId = await phone.edits.createContact(CONTACT_FIELDS);
    const readContacts = () =>
      Promise.all(['contact-1', createdId].map((id) => project.readDocument('contacts', id)));
    const unacknowledgedValues = new Map(phone.storage.values);
    await phone.drainQueue();
    const committedContacts = await readContacts();

    phone.storage = new MemoryStorage(unacknowledgedValues);
    await phone.restartApp();
    await phone.drainQueue();

    expect(await readContacts()).toEqual(committedContacts);
    expect(phone.refusals).toEqual([]);
  });

  test('never shows an earlier value between a commit and its snapshot', async () => {
    const { project, phone } = await setUpSync(SEED);
    const editedNotes = ['1', '2', '3', '4', '5'];
    const shownNotes = [''];
    phone.engine.store.api.subscribe(({ documents }) => {
      const { notes } = documents.contacts.get('contact-1');
      if (notes !== shownNotes.at(-1)) shownNotes.push(notes);
    });

    for (const notes of editedNotes) await phone.edits.updateContact('contact-1', { notes });
    await phone.drainQueue();
    await project.writeDocument('contacts', 'contact-1', { company: 'Haven BV' });
    await phone.waitUntil(({ documents }) => documents.contacts.get('contact-1')?.company);

    expect(shownNotes).toEqual(['', ...editedNotes]);
  });

  test('caches a committed edit before it leaves the queue', async () => {
    const { phone } = await setUpOfflineEdit();
    let valuesAtDequeue: Map<string, string> | undefined;
    phone.engine.store.api.subscribe(({ queuedEdits }) => {
      if (queuedEdits.length === 0) valuesAtDequeue ??= new Map(phone.storage.values);
    });
    await phone.drainQueue();

    phone.setOnline(false);
    phone.storage = new MemoryStorage(valuesAtDequeue);
    await phone.restartApp();

    expect(phone.documents.contacts.get('contact-1')?.notes).toBe('Has a car');
  });
});

describe('a refused edit', () => {
  test('is reported, reverted and removed from storage', async () => {
    const { project, phone } = await setUpOfflineEdit();
    await project.setSubscriptionActive(false);

    await phone.drainQueue();

    expect(phone.refusals).toEqual([{ collectionName: 'contacts', documentId: 'contact-1' }]);
    expect(phone.documents.contacts.get('contact-1')?.notes).toBe('');
    expect(phone.storage.findKeys('queue')).toEqual([]);
  });

  test('does not block the next edit', async () => {
    const { project, phone } = await setUpSync(SEED);

    await phone.edits.deleteContact('colleague-contact');
    await phone.edits.updateActionItem('action-item-1', { done: true });
    await phone.drainQueue();

    expect(phone.refusals).toHaveLength(1);
    expect((await project.readDocument('actionItems', 'action-item-1'))?.done).toBe(true);
  });

  test('includes an edit of a document that no longer exists', async () => {
    const { project, phone } = await setUpOfflineEdit();
    await project.deleteDocument('contacts', 'contact-1');

    await phone.drainQueue();

    expect(phone.refusals).toHaveLength(1);
  });
});

describe('full storage', () => {
  test('rejects the edit without showing it', async () => {
    const { phone } = await setUpSync(SEED);
    phone.storage.remainingWriteCount = 0;

    await expect(phone.edits.deleteContact('contact-1')).rejects.toThrow('disk is full');

    expect(phone.documents.contacts.get('contact-1')?.deletedAt).toBeNull();
  });

  test('still replays the edits that were accepted', async () => {
    const { phone, readServerNotes } = await setUpOfflineEdit();
    phone.storage.remainingWriteCount = 0;

    await phone.drainQueue();

    expect(await readServerNotes()).toBe('Has a car');
  });
});

describe('another user on the same phone', () => {
  test("neither sees nor replays the first user's edits", async () => {
    const { phone, readServerNotes } = await setUpOfflineEdit();

    await phone.restartApp('user-2');
    await phone.drainQueue();

    expect(phone.documents.contacts.get('contact-1')?.notes).toBe('');
    expect(await readServerNotes()).toBe('');
    expect(phone.refusals).toEqual([]);
  });

  test("removes the first user's cache", async () => {
    const { phone } = await setUpOfflineEdit();

    await phone.restartApp('user-2');

    expect(phone.documents.contacts.size).toBe(0);
    expect(phone.storage.findKeys('cache')).toEqual([]);
  });

  test("leaves the first user's edits for their next sign-in", async () => {
    const { phone, readServerNotes } = await setUpOfflineEdit();
    await phone.restartApp('user-2');
    await phone.engine.prepareSignOut();

    await phone.restartApp('user-1');
    await phone.drainQueue();

    expect(await readServerNotes()).toBe('Has a car');
  });

  test('does not cause a commit while the first engine is still running', async () => {
    const { phone, readServerNotes } = await setUpOfflineEdit();
    phone.authenticatedUserId = 'user-2';

    phone.setOnline(true);
    await phone.waitUntil((state) => state.failure === 'unreachable');

    expect(await readServerNotes()).toBe('');
    expect(countPendingEdits(phone.state)).toBe(1);
  });
});
