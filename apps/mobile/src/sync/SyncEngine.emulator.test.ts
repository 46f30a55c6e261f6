import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { describe, expect, onTestFinished, test } from 'vitest';

import { buildCall, buildContact, buildSummary } from '../../../../tests/support/documents';
import { CONTACT_FIELDS } from '../../../../tests/support/sync/formFields';
import { listDocumentReads } from '../../../../tests/support/sync/listDocumentReads';
import { setUpSync } from '../../../../tests/support/sync/setUpSync';

const SEED = {
  contacts: [buildContact(), buildContact({ id: 'contact-2' })],
  calls: [buildCall({ summary: buildSummary() })],
};

/** Returns the address of a server that closes each connection. */
async function startFailingServer() {
  const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}

describe('a launch', () => {
  test('without network shows the cached documents', async () => {
    const { phone } = await setUpSync(SEED);
    const { member, documents } = phone.state;

    phone.setOnline(false);
    await phone.restartApp();

    expect(phone.status).toBe('ready');
    expect(phone.state).toMatchObject({ member, documents });
    expect(phone.documents.calls.get('call-1')?.summary?.hoursPerWeek).toBe(32);
  });

  test('without cache or network is an error until the phone reconnects', async () => {
    const { project } = await setUpSync(SEED);
    const phone = project.createPhone();

    phone.setOnline(false);
    await phone.restartApp();
    expect(phone.status).toBe('error');

    phone.setOnline(true);
    await phone.waitUntil(() => phone.status === 'ready');
    expect(phone.documents.contacts.size).toBe(2);
  });

  test('without cache is an error when the server is unreachable', async () => {
    const { project } = await setUpSync();
    const phone = project.createPhone();
    phone.emulatorHost = await startFailingServer();

    await phone.restartApp();

    expect(phone.status).toBe('error');
  });

  test('keeps the cache and the queue when the server is unreachable', async () => {
    const { phone } = await setUpSync(SEED);
    phone.emulatorHost = await startFailingServer();

    await phone.restartApp();
    await phone.edits.updateContact('contact-1', { notes: 'Has a car' });
    await phone.waitUntil((state) => state.failure === 'unreachable');

    expect(phone.status).toBe('ready');
    expect(phone.documents.contacts.size).toBe(2);
    expect(phone.state.queuedEdits).toHaveLength(1);
  });

  test('reads only the member and the documents that changed', async () => {
    const { project, phone } = await setUpSync(SEED);
    await phone.waitForCursors();
    phone.engine.stop();
    await project.writeDocument('contacts', 'contact-1', { notes: 'Changed' });

    const documentIds = await listDocumentReads(async () => {
      await phone.restartApp();
      await phone.waitUntil(({ documents }) => documents.contacts.get('contact-1')?.notes);
    });

    expect(documentIds).toEqual(['contact-1', 'org-1', 'user-1']);
  });

  test.each(['contacts/shards/', 'contacts/manifest', '/member'])(
    'refetches the corrupt entry %s',
    async (keyPart) => {
      const { phone } = await setUpSync(SEED);
      await phone.flushStorage();
      const [key] = phone.storage.findKeys(keyPart);
      phone.storage.values.set(key, phone.storage.values.get(key).slice(0, -5));

      await phone.restartApp();
      await phone.waitUntil(({ documents }) => documents.contacts.has('contact-1'));
      phone.setOnline(false);
      await phone.restartApp();

      expect(phone.status).toBe('ready');
      expect(phone.documents.contacts.size).toBe(2);
    },
  );
});

describe('a listener', () => {
  test('keeps the identity of unchanged documents and collections', async () => {
    const { project, phone } = await setUpSync(SEED);
    const previous = phone.documents;

    await project.writeDocument('contacts', 'contact-1', { notes: 'Changed' });
    await phone.waitUntil(({ documents }) => documents.contacts.get('contact-1')?.notes);

    expect(phone.documents.contacts.get('contact-2')).toBe(previous.contacts.get('contact-2'));
    expect(phone.documents.calls).toBe(previous.calls);
  });

  test('skips a document that does not match its schema', async () => {
    const { project, phone } = await setUpSync();

    await project.writeDocument('contacts', 'invalid', { id: 'invalid', kind: 'supplier' });
    await project.writeDocument('contacts', 'contact-1', buildContact());
    await phone.waitUntil(({ documents }) => documents.contacts.has('contact-1'));

    expect([...phone.documents.contacts.keys()]).toEqual(['contact-1']);
  });

  test('delivers a subscription lapse without ending access', async () => {
    const { project, phone } = await setUpSync();

    await project.setSubscriptionActive(false);
    await phone.waitUntil(({ member }) => member?.organization.subscriptionActive === false);

    expect(phone.status).toBe('ready');
  });
});

describe('a removed member', () => {
  test('loses the cache while the app is open', async () => {
    const { project, phone } = await setUpSync(SEED);

    await project.deleteDocument('users', 'user-1');
    await phone.waitUntil(() => phone.status === 'accessRevoked');
    await phone.flushStorage();

    expect(phone.storage.findKeys('cache')).toEqual([]);
  });

  test('loses the cache at the next launch', async () => {
    const { project, phone } = await setUpSync(SEED);
    phone.engine.stop();
    await project.deleteDocument('users', 'user-1');

    await phone.restartApp();
    await phone.waitUntil(() => phone.status === 'accessRevoked');
    await phone.flushStorage();

    expect(phone.storage.findKeys('cache')).toEqual([]);
  });
});

describe('prepareSignOut', () => {
  test('deletes the cache and the queue, also offline', async () => {
    const { phone } = await setUpSync(SEED);
    phone.setOnline(false);
    await phone.edits.createContact(CONTACT_FIELDS);

    await phone.engine.prepareSignOut();
    await phone.flushStorage();

    expect(phone.storage.values.size).toBe(0);
  });

  test('rejects later edits', async () => {
    const { phone } = await setUpSync();

    await phone.engine.prepareSignOut();

    await expect(phone.edits.createContact(CONTACT_FIELDS)).rejects.toThrow('deleted at sign-out');
  });
});
