import { randomUUID } from 'node:crypto';

import type { CollectionName, DocumentsByCollection, Organization } from '@callega/core/documents';
import { initializeEmulatorApp } from '@callega/dev/functions/initializeEmulatorApp';
import { DEV_SETTINGS } from '@callega/dev/shared/settings';
import { getCollection, getOrganizations } from '@callega/functions/src/platform/firestore';
import type { Dependencies } from '@callega/functions/src/services/Dependencies';
import { deleteApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onTestFinished } from 'vitest';

import { buildOrganization, buildUser, TEST_TIME } from './documents';

/**
 * Creates an empty emulator project for the current test, with one organization, an admin
 * (`member`) and a recruiter (`colleague`). Pass the services that the code under test uses.
 */
export async function createTestBackend(
  services: Partial<Dependencies> = {},
  organizationOverrides: Partial<Organization> = {},
  registerCleanup = onTestFinished,
) {
  const projectId = `demo-${randomUUID()}`;
  const app = initializeEmulatorApp(projectId, projectId);
  const firestore = getFirestore(app);
  registerCleanup(async () => {
    await firestore.terminate();
    await deleteApp(app);
  });

  let currentTime = TEST_TIME;
  const dependencies = {
    settings: DEV_SETTINGS,
    firestore,
    auth: getAuth(app),
    clock: { now: () => currentTime },
    ...services,
  } as Dependencies;

  const organization = buildOrganization(organizationOverrides);
  const admin = buildUser({ isAdmin: true });
  const recruiter = buildUser({
    id: 'user-2',
    email: 'thomas@example.com',
    displayName: 'Thomas de Wit',
  });

  async function writeDocuments<Name extends CollectionName>(
    collectionName: Name,
    ...documents: DocumentsByCollection[Name][]
  ) {
    const batch = firestore.batch();
    for (const document of documents) {
      const collection = getCollection(firestore, document.orgId, collectionName);
      batch.set(collection.doc(document.id), document);
    }
    await batch.commit();
  }

  async function readDocument<Name extends CollectionName>(collectionName: Name, id: string) {
    const snapshot = await getCollection(firestore, organization.id, collectionName).doc(id).get();
    return snapshot.data();
  }

  async function readCollection<Name extends CollectionName>(collectionName: Name) {
    const snapshot = await getCollection(firestore, organization.id, collectionName).get();
    return snapshot.docs.map((document) => document.data());
  }

  function setTime(time: Date) {
    currentTime = time;
  }

  await Promise.all([
    getOrganizations(firestore).doc(organization.id).set(organization),
    writeDocuments('users', admin, recruiter),
  ]);

  return {
    dependencies,
    member: { user: admin, organization },
    colleague: { user: recruiter, organization },
    writeDocuments,
    readDocument,
    readCollection,
    setTime,
  };
}
