import type { RulesTestContext, RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore';
import { afterAll, beforeAll, beforeEach } from 'vitest';

import { buildOrganization, buildUser } from '../support/documents';
import { createRulesEnvironment } from '../support/rulesEnvironment';

export const ORGANIZATION_PATH = 'organizations/org-1';

const IDENTITIES = {
  'the owner': { userId: 'user-1', claims: { orgId: 'org-1', isAdmin: false } },
  'a colleague': { userId: 'user-2', claims: { orgId: 'org-1', isAdmin: false } },
  'an admin': { userId: 'user-3', claims: { orgId: 'org-1', isAdmin: true } },
  'a removed member': { userId: 'user-4', claims: { orgId: 'org-1', isAdmin: true } },
  'another organization': { userId: 'user-5', claims: { orgId: 'org-2', isAdmin: true } },
  'an account without claims': { userId: 'user-1', claims: {} },
  'a signed-out client': null,
};
type Actor = keyof typeof IDENTITIES;

export const MEMBERS: Actor[] = ['the owner', 'a colleague', 'an admin'];
export const NON_MEMBERS: Actor[] = [
  'a signed-out client',
  'an account without claims',
  'another organization',
  'a removed member',
];
export const NON_OWNERS: Actor[] = ['a colleague', 'an admin', ...NON_MEMBERS];

const MEMBERSHIP_DOCUMENTS = {
  [ORGANIZATION_PATH]: buildOrganization(),
  [`${ORGANIZATION_PATH}/users/user-1`]: buildUser(),
  [`${ORGANIZATION_PATH}/users/user-2`]: buildUser({ id: 'user-2' }),
  [`${ORGANIZATION_PATH}/users/user-3`]: buildUser({ id: 'user-3', isAdmin: true }),
  'organizations/org-2': buildOrganization({ id: 'org-2' }),
  'organizations/org-2/users/user-5': buildUser({ id: 'user-5', orgId: 'org-2', isAdmin: true }),
};

function createClient(context: RulesTestContext, onCommit: () => void) {
  const firestore = context.firestore();
  const updateDocument = (path: string, fields: object) =>
    firestore
      .doc(path)
      .update({ serverUpdatedAt: serverTimestamp(), ...fields })
      .then(onCommit);
  return {
    getDocument: (path: string) => firestore.doc(path).get({ source: 'server' }),
    listCollection: (path: string) => firestore.collection(path).get({ source: 'server' }),
    listCollectionGroup: (id: string) => firestore.collectionGroup(id).get({ source: 'server' }),
    setDocument: (path: string, document: object, overrides: object = {}) =>
      firestore
        .doc(path)
        .set({ ...document, serverUpdatedAt: serverTimestamp(), ...overrides })
        .then(onCommit),
    updateDocument,
    /** An update that also sets updatedAt, as the write queue does. */
    editDocument: (path: string, fields: object) =>
      updateDocument(path, { updatedAt: new Date(), ...fields }),
    deleteDocument: (path: string) => firestore.doc(path).delete().then(onCommit),
  };
}

/** Gives the test file its own project. Each test starts with the members and `documentsByPath`. */
export function setUpRulesProject(documentsByPath: Record<string, object> = {}) {
  const clients: Partial<Record<Actor, ReturnType<typeof createClient>>> = {};
  let environment: RulesTestEnvironment;
  // Most tests are denied and change nothing, so the next test needs no reset.
  let isDirty = true;

  beforeAll(async () => {
    environment = await createRulesEnvironment();
  });
  beforeEach(async () => {
    if (!isDirty) return;
    await environment.clearFirestore();
    await seedDocuments({ ...MEMBERSHIP_DOCUMENTS, ...documentsByPath });
    isDirty = false;
  });
  afterAll(() => environment.cleanup());

  function markDirty() {
    isDirty = true;
  }

  /** Writes with the rules disabled. A null document is deleted. */
  function seedDocuments(documents: Record<string, object | null>) {
    markDirty();
    return environment.withSecurityRulesDisabled((context) => {
      const firestore = context.firestore();
      const batch = firestore.batch();
      for (const [path, document] of Object.entries(documents)) {
        if (document === null) batch.delete(firestore.doc(path));
        else batch.set(firestore.doc(path), document);
      }
      return batch.commit();
    });
  }

  function createContext(actor: Actor) {
    const identity = IDENTITIES[actor];
    if (identity === null) return environment.unauthenticatedContext();
    return environment.authenticatedContext(identity.userId, identity.claims);
  }

  function getClient(actor: Actor) {
    clients[actor] ??= createClient(createContext(actor), markDirty);
    return clients[actor];
  }

  return { getClient, seedDocuments };
}
