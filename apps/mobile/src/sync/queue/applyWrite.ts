import { createSearchKey } from '@callega/core/contacts';
import { documentSchemas } from '@callega/core/documents';
import { ZodError } from 'zod';

import { setFieldValue } from './fieldPaths';
import type { CreateWrite, DocumentWrite, EditableDocument, UpdateWrite } from './QueuedEdit';

/** Older than every server version of the document. */
const UNCOMMITTED_VERSION = new Date(0);

export function applyCreate({ collectionName, fields }: CreateWrite): EditableDocument {
  return documentSchemas[collectionName].parse({ ...fields, serverUpdatedAt: UNCOMMITTED_VERSION });
}

export function applyUpdate(document: EditableDocument, write: UpdateWrite): EditableDocument {
  const fields = write.changes.reduce<Record<string, unknown>>(
    (result, { path, value }) => setFieldValue(result, path, value),
    document,
  );
  const updatedDocument = documentSchemas[write.collectionName].parse(fields);
  // Derived after the merge: name, company and phones may come from different phones.
  return 'searchKey' in updatedDocument
    ? { ...updatedDocument, searchKey: createSearchKey(updatedDocument) }
    : updatedDocument;
}

/** Skips a write that an earlier app version queued and the schema rejects. Replay reports it. */
export function applyWrite(
  document: EditableDocument | undefined,
  write: DocumentWrite,
): EditableDocument | undefined {
  try {
    if (write.type === 'create') return document ?? applyCreate(write);
    return document && applyUpdate(document, write);
  } catch (error) {
    if (error instanceof ZodError) return document;
    throw error;
  }
}
