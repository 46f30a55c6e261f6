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
  type WithFieldValue,
} from 'firebase-admin/firestore';
import type { z } from 'zod';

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
