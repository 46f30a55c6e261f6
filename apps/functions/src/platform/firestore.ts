import {
  type CollectionName,
  documentSchemas,
  type DocumentsByCollection,
  getCollectionPath,
  type Organization,
  organizationSchema,
} from '@callega/core/documents';
import {
  type CollectionReference,
  type DocumentData,
  FieldValue,
  type Firestore,
  type FirestoreDataConverter,
  type Query,
  type Transaction,
  type WithFieldValue,
} from 'firebase-admin/firestore';
import type { z } from 'zod';

export const MAX_IN_FILTER_LENGTH = 30;

/** Spread into every write to a document that phones listen to. */
export const SERVER_UPDATED_AT = { serverUpdatedAt: FieldValue.serverTimestamp() };

/** Returns a converter that validates each document read and turns its Timestamps into Dates. */
export function createConverter<Document extends DocumentData>(
  schema: z.ZodType<Document>,
): FirestoreDataConverter<Document, Document> {
  return {
    toFirestore: (document) => document as WithFieldValue<Document>,
    fromFirestore: (snapshot) => schema.parse(snapshot.data()),
  };
}

export function getOrganizations(
  firestore: Firestore,
): CollectionReference<Organization, Organization> {
  return firestore.collection('organizations').withConverter(createConverter(organizationSchema));
}

export function getCollection<Name extends CollectionName>(
  firestore: Firestore,
  orgId: string,
  collectionName: Name,
): CollectionReference<DocumentsByCollection[Name], DocumentsByCollection[Name]> {
  return firestore
    .collection(getCollectionPath(orgId, collectionName))
    .withConverter(createConverter(documentSchemas[collectionName]));
}

/** Returns a query over `collectionName` in all organizations. */
export function getCollectionGroup<Name extends CollectionName>(
  firestore: Firestore,
  collectionName: Name,
): Query<DocumentsByCollection[Name], DocumentsByCollection[Name]> {
  return firestore
    .collectionGroup(collectionName)
    .withConverter(createConverter(documentSchemas[collectionName]));
}

export async function listDocuments<Document>(query: Query<Document>): Promise<Document[]> {
  const snapshot = await query.get();
  return snapshot.docs.map((document) => document.data());
}

/** Applies an `in` filter with any number of `values`. */
export async function listDocumentsWhereIn<Document>(
  query: Query<Document>,
  field: string,
  values: string[],
): Promise<Document[]> {
  const uniqueValues = [...new Set(values)];
  const documents: Document[] = [];
  for (let index = 0; index < uniqueValues.length; index += MAX_IN_FILTER_LENGTH) {
    const batch = uniqueValues.slice(index, index + MAX_IN_FILTER_LENGTH);
    documents.push(...(await listDocuments(query.where(field, 'in', batch))));
  }
  return documents;
}

/** Returns those documents with `ids` that exist. */
export async function loadDocuments<Document>(
  transaction: Transaction,
  collection: CollectionReference<Document>,
  ids: string[],
): Promise<Document[]> {
  if (ids.length === 0) return [];
  const snapshots = await transaction.getAll(...ids.map((id) => collection.doc(id)));
  return snapshots.map((snapshot) => snapshot.data()).filter((document) => document !== undefined);
}
