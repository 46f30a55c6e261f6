import { getOrganizationPath } from '@callega/core/documents';
import { SERVER_UPDATED_AT } from '@callega/functions/src/platform/firestore';
import type { Firestore, WriteBatch } from 'firebase-admin/firestore';

import type { StagingProject } from './stagingProject';

/** The collections that a staging project receives from the dev project. */
const INPUT_COLLECTIONS = ['organizations', 'users', 'contacts'];

/** Adds every document that the handlers created to `batch`, which belongs to `target`. */
export async function copyCreatedDocuments(
  project: StagingProject,
  target: Firestore,
  batch: WriteBatch,
): Promise<void> {
  const { firestore } = project.dependencies;
  const organization = firestore.doc(getOrganizationPath(project.member.organization.id));
  const collections = [
    ...(await firestore.listCollections()),
    ...(await organization.listCollections()),
  ];

  for (const collection of collections.filter(({ id }) => !INPUT_COLLECTIONS.includes(id))) {
    for (const snapshot of (await collection.get()).docs) {
      batch.set(target.doc(snapshot.ref.path), { ...snapshot.data(), ...SERVER_UPDATED_AT });
    }
  }
}
