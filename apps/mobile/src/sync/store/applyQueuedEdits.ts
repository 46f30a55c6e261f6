import { applyWrite } from '../queue/applyWrite';
import type { DocumentWrite, EditableDocument, QueuedEdit } from '../queue/QueuedEdit';
import { type DocumentMaps, type Replicas, SYNCED_COLLECTION_NAMES } from './collections';

interface Sources {
  replicas: Replicas;
  queuedEdits: readonly QueuedEdit[];
}
type OptionalDocument = EditableDocument | undefined;

/** Keeps the identity of a pending document while other documents change. */
const lastResults = new WeakMap<DocumentWrite, { input: unknown; output: OptionalDocument }>();

function applyWriteMemoized(input: OptionalDocument, write: DocumentWrite): OptionalDocument {
  const lastResult = lastResults.get(write);
  if (lastResult !== undefined && lastResult.input === input) return lastResult.output;
  const output = applyWrite(input, write);
  lastResults.set(write, { input, output });
  return output;
}

export function getQueuedWrites(
  queuedEdits: readonly QueuedEdit[],
  collectionName: string,
): DocumentWrite[] {
  return queuedEdits
    .flatMap((edit) => edit.writes)
    .filter((write) => write.collectionName === collectionName);
}

function applyWrites(
  documents: ReadonlyMap<string, unknown>,
  writes: DocumentWrite[],
): ReadonlyMap<string, unknown> {
  if (writes.length === 0) return documents;
  const result = new Map(documents);
  for (const write of writes) {
    const document = applyWriteMemoized(result.get(write.documentId) as OptionalDocument, write);
    if (document !== undefined) result.set(write.documentId, document);
  }
  return result;
}

/** Returns the maps that screens show, reusing those of `previous` whose sources are unchanged. */
export function applyQueuedEdits(
  next: Sources,
  previous: Sources & { documents: DocumentMaps },
): DocumentMaps {
  const entries = SYNCED_COLLECTION_NAMES.map((name) => {
    const serverDocuments = next.replicas[name]?.documents;
    const writes = getQueuedWrites(next.queuedEdits, name);
    const previousWrites = getQueuedWrites(previous.queuedEdits, name);
    const isUnchanged =
      serverDocuments === previous.replicas[name]?.documents &&
      writes.length === previousWrites.length &&
      writes.every((write, index) => write === previousWrites[index]);
    if (isUnchanged) return [name, previous.documents[name]];
    return [name, applyWrites(serverDocuments ?? new Map(), writes)];
  });
  return Object.fromEntries(entries) as DocumentMaps;
}
