import {
  type CollectionName,
  documentSchemas,
  type DocumentsByCollection,
  getCollectionPath,
} from '@callega/core/documents';
import {
  collection,
  type CollectionReference,
  type DocumentSnapshot,
  type FirestoreErrorCode,
  getDocsFromServer,
  query,
  type QueryConstraint,
} from 'firebase/firestore';
import type { z } from 'zod';

import type { SyncOptions } from '../SyncOptions';

export function getCollectionReference(
  { firestore, orgId }: SyncOptions,
  name: CollectionName,
): CollectionReference {
  return collection(firestore, getCollectionPath(orgId, name));
}

/** Skips invalid documents, so that one written by a newer server does not stop a listener. */
export function parseSnapshots<Document>(
  schema: z.ZodType<Document>,
  snapshots: DocumentSnapshot[],
): Document[] {
  return snapshots.flatMap((snapshot) => {
    const result = schema.safeParse(snapshot.data());
    if (result.success) return [result.data];
    console.warn(`Document ${snapshot.ref.path} does not match its schema`, result.error);
    return [];
  });
}

export async function fetchDocuments<Name extends CollectionName>(
  options: SyncOptions,
  name: Name,
  ...constraints: QueryConstraint[]
): Promise<DocumentsByCollection[Name][]> {
  const reference = getCollectionReference(options, name);
  const snapshot = await getDocsFromServer(query(reference, ...constraints));
  return parseSnapshots(documentSchemas[name], snapshot.docs);
}

export function hasErrorCode(error: unknown, ...codes: FirestoreErrorCode[]): boolean {
  return error instanceof Error && 'code' in error && codes.some((code) => code === error.code);
}

export function isAuthenticated(options: SyncOptions): boolean {
  return options.getAuthenticatedUserId() === options.userId;
}
