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
  type FieldPath,
  type FirestoreErrorCode,
  getDocsFromServer,
  limit,
  query,
  type QueryConstraint,
  startAfter,
  where,
} from 'firebase/firestore';
import type { z } from 'zod';

import { FULL_LOAD_PAGE_SIZE } from '../store/retentionLimits';
import type { SyncOptions } from '../SyncOptions';

/** Firestore's limit for the values of an `in` filter. */
const MAX_IN_FILTER_VALUES = 30;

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

export async function fetchAllDocuments<Name extends CollectionName>(
  options: SyncOptions,
  name: Name,
): Promise<DocumentsByCollection[Name][]> {
  const firstPageQuery = query(getCollectionReference(options, name), limit(FULL_LOAD_PAGE_SIZE));
  let page = await getDocsFromServer(firstPageQuery);
  const snapshots = [...page.docs];
  while (page.size === FULL_LOAD_PAGE_SIZE) {
    page = await getDocsFromServer(query(firstPageQuery, startAfter(snapshots.at(-1))));
    snapshots.push(...page.docs);
  }
  return parseSnapshots(documentSchemas[name], snapshots);
}

/** Fetches the documents whose `field` is one of `ids`. */
export async function fetchDocumentsByIds<Name extends CollectionName>(
  options: SyncOptions,
  name: Name,
  field: FieldPath | string,
  ids: string[],
): Promise<DocumentsByCollection[Name][]> {
  const requests: Promise<DocumentsByCollection[Name][]>[] = [];
  for (let offset = 0; offset < ids.length; offset += MAX_IN_FILTER_VALUES) {
    const filter = where(field, 'in', ids.slice(offset, offset + MAX_IN_FILTER_VALUES));
    requests.push(fetchDocuments(options, name, filter));
  }
  return (await Promise.all(requests)).flatMap((documents) => documents);
}

export function hasErrorCode(error: unknown, ...codes: FirestoreErrorCode[]): boolean {
  return error instanceof Error && 'code' in error && codes.some((code) => code === error.code);
}

export function isAuthenticated(options: SyncOptions): boolean {
  return options.getAuthenticatedUserId() === options.userId;
}
