import { setTimeout as delay } from 'node:timers/promises';

import type { CollectionName, DocumentsByCollection } from '@callega/core/documents';
import { initializeEmulatorApp } from '@callega/dev/functions/initializeEmulatorApp';
import {
  getCollection,
  getOrganizations,
  SERVER_UPDATED_AT,
} from '@callega/functions/src/platform/firestore';
import { deleteApp } from 'firebase-admin/app';
import { getFirestore, GrpcStatus } from 'firebase-admin/firestore';

import { buildOrganization, buildUser } from '../documents';
import { createRulesEnvironment } from '../rulesEnvironment';
import { TestPhone } from './TestPhone';

const MAX_WRITE_ATTEMPTS = 5;
const WRITE_RETRY_DELAY_MS = 100;
const SEED_BATCH_SIZE = 500;
const SEED_START_MS = Date.UTC(2020, 0, 1);
const SEED_INTERVAL_MS = 60_000;

export type SeedDocuments = { [Name in CollectionName]?: DocumentsByCollection[Name][] };

/** The emulator fails a commit with UNKNOWN when a listen stream closes at the same moment. */
async function retryWrite(write: () => Promise<unknown>) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await write();
    } catch (error) {
      const isUnknown = (error as { code?: number }).code === GrpcStatus.UNKNOWN;
      if (!isUnknown || attemptCount === MAX_WRITE_ATTEMPTS) throw error;
      await delay(WRITE_RETRY_DELAY_MS);
    }
  }
}

/** Creates an emulator project with the real rules, the members user-1 and user-2, and `seed`. */
export async function createSyncProject(seed: SeedDocuments = {}) {
  const { projectId } = await createRulesEnvironment();
  const app = initializeEmulatorApp(projectId, projectId);
  const firestore = getFirestore(app);
  const organization = getOrganizations(firestore).doc('org-1');
  const phones: TestPhone[] = [];

  /** Seeded documents get ascending versions in the past, before any real server time. */
  async function seedCollection(name: string, documents: { id: string }[]) {
    for (let offset = 0; offset < documents.length; offset += SEED_BATCH_SIZE) {
      const batch = firestore.batch();
      documents.slice(offset, offset + SEED_BATCH_SIZE).forEach((document, index) => {
        const serverUpdatedAt = new Date(SEED_START_MS + (offset + index) * SEED_INTERVAL_MS);
        batch.set(organization.collection(name).doc(document.id), { ...document, serverUpdatedAt });
      });
      await batch.commit();
    }
  }

  const collections = { users: [buildUser(), buildUser({ id: 'user-2' })], ...seed };
  await Promise.all([
    organization.set(buildOrganization()),
    ...Object.entries(collections).map(([name, documents]) => seedCollection(name, documents)),
  ]);

  function createPhone() {
    const phone = new TestPhone(projectId);
    phones.push(phone);
    return phone;
  }

  return {
    createPhone,
    async startPhone() {
      const phone = createPhone();
      await phone.restartApp();
      return phone;
    },
    /** Merges `fields` into the document, as Cloud Functions would. */
    writeDocument: (name: CollectionName, id: string, fields: object) =>
      retryWrite(() =>
        organization
          .collection(name)
          .doc(id)
          .set({ ...fields, ...SERVER_UPDATED_AT }, { merge: true }),
      ),
    deleteDocument: (name: CollectionName, id: string) =>
      retryWrite(() => organization.collection(name).doc(id).delete()),
    async readDocument<Name extends CollectionName>(name: Name, id: string) {
      return (await getCollection(firestore, organization.id, name).doc(id).get()).data();
    },
    setSubscriptionActive: (subscriptionActive: boolean) =>
      retryWrite(() => organization.update({ subscriptionActive, ...SERVER_UPDATED_AT })),
    async dispose() {
      await Promise.all(phones.map((phone) => phone.dispose()));
      await firestore.terminate();
      await deleteApp(app);
    },
  };
}

export type SyncProject = Awaited<ReturnType<typeof createSyncProject>>;
