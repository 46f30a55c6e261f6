import { createSearchKey } from '@callega/core/contacts';
import type { Call, DocumentsByCollection } from '@callega/core/documents';
import type { ContactFields } from '@callega/core/forms';

import { applyCreate, applyUpdate } from '../queue/applyWrite';
import { areValuesEqual, getFieldValue } from '../queue/fieldPaths';
import type {
  CreateWrite,
  EditableCollectionName,
  EditableDocument,
  UpdateWrite,
} from '../queue/QueuedEdit';
import type { DocumentMaps, SyncedCollectionName } from '../store/collections';
import type { SyncOptions } from '../SyncOptions';
import type { NewActionItemFields } from './Edits';

export function getRequiredDocument<Name extends SyncedCollectionName>(
  documents: DocumentMaps,
  name: Name,
  id: string,
): DocumentsByCollection[Name] {
  const document = documents[name].get(id);
  if (document === undefined) throw new Error(`Document ${name}/${id} is not in the store`);
  return document;
}

/** Includes only the paths whose value differs. Throws if the result violates the schema. */
export function buildUpdate(
  collectionName: EditableCollectionName,
  document: EditableDocument,
  valuesByPath: Record<string, unknown>,
): UpdateWrite {
  const changes = Object.entries(valuesByPath)
    .map(([path, value]) => ({ path, value, baseValue: getFieldValue(document, path) }))
    .filter(({ value, baseValue }) => !areValuesEqual(value, baseValue));
  const write: UpdateWrite = { type: 'update', collectionName, documentId: document.id, changes };
  applyUpdate(document, write);
  return write;
}

/** Throws if the new document violates the schema. */
function buildCreate(
  { orgId, userId, clock, generateId }: SyncOptions,
  collectionName: EditableCollectionName,
  ownFields: Record<string, unknown>,
): CreateWrite {
  const id = generateId();
  const now = clock.now();
  const times = { deletedAt: null, createdAt: now, updatedAt: now };
  const fields = { ...ownFields, ...times, id, orgId, ownerId: userId };
  const write: CreateWrite = { type: 'create', collectionName, documentId: id, fields };
  applyCreate(write);
  return write;
}

export function buildContactCreate(options: SyncOptions, fields: ContactFields): CreateWrite {
  const searchKey = createSearchKey(fields);
  return buildCreate(options, 'contacts', { ...fields, searchKey, latestFacts: null });
}

export function buildActionItemCreate(
  options: SyncOptions,
  fields: NewActionItemFields,
): CreateWrite {
  const defaults = { done: false, source: 'user', evidence: null };
  return buildCreate(options, 'actionItems', { ...fields, ...defaults });
}

export function buildCallReviews(calls: Call[], now: Date): UpdateWrite[] {
  return calls
    .filter((call) => call.needsAttention)
    .map((call) => buildUpdate('calls', call, { needsAttention: false, reviewedAt: now }));
}
