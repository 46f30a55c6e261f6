import { documentSchemas } from '@callega/core/documents';
import {
  deleteField,
  doc,
  type DocumentSnapshot,
  runTransaction,
  serverTimestamp,
  type Transaction,
} from 'firebase/firestore';

import { getCollectionReference, isAuthenticated } from '../server/firestoreAccess';
import type { Connection } from '../SyncOptions';
import { applyCreate } from './applyWrite';
import { getFieldValue } from './fieldPaths';
import type {
  DocumentWrite,
  EditableCollectionName,
  EditableDocument,
  QueuedEdit,
} from './QueuedEdit';
import { resolveUpdate } from './resolveUpdate';

interface WriteResult {
  collectionName: EditableCollectionName;
  document: EditableDocument;
}

function createPatch(document: EditableDocument, paths: string[]): Record<string, unknown> {
  const entries = paths.map((path) => {
    const value = getFieldValue(document, path);
    return [path, value === undefined ? deleteField() : value];
  });
  return { ...Object.fromEntries(entries), serverUpdatedAt: serverTimestamp() };
}

/** Adds `write` to `transaction` unless it has no effect, and returns the resulting document. */
function stageWrite(
  transaction: Transaction,
  snapshot: DocumentSnapshot,
  write: DocumentWrite,
  editedAtMs: number,
): EditableDocument {
  const serverFields = snapshot.data();
  if (write.type === 'create' && serverFields === undefined) {
    const document = applyCreate(write);
    transaction.set(snapshot.ref, { ...document, serverUpdatedAt: serverTimestamp() });
    return document;
  }
  const serverDocument = documentSchemas[write.collectionName].parse(serverFields);
  if (write.type === 'create') return serverDocument;

  const { document, changedPaths } = resolveUpdate(serverDocument, write, editedAtMs);
  if (changedPaths.length > 0) {
    transaction.update(snapshot.ref, createPatch(document, changedPaths));
  }
  return document;
}

/** Idempotent: repeating a commit whose acknowledgement was lost writes nothing. */
export function commitEdit(connection: Connection, edit: QueuedEdit): Promise<WriteResult[]> {
  return runTransaction(connection.firestore, async (transaction) => {
    const reads = await Promise.all(
      edit.writes.map(async (write) => {
        const collection = getCollectionReference(connection, write.collectionName);
        return { write, snapshot: await transaction.get(doc(collection, write.documentId)) };
      }),
    );
    // Transactions ignore disableNetwork, and the SDK retries them with the current credentials.
    if (connection.signal.aborted || !isAuthenticated(connection)) {
      throw new Error(`The connection of userId ${connection.userId} closed before the commit`);
    }
    return reads.map(({ write, snapshot }) => ({
      collectionName: write.collectionName,
      document: stageWrite(transaction, snapshot, write, edit.editedAtMs),
    }));
  });
}
