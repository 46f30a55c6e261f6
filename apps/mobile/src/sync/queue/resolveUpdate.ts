import { applyUpdate } from './applyWrite';
import { areValuesEqual, getFieldValue } from './fieldPaths';
import type { EditableDocument, UpdateWrite } from './QueuedEdit';

const DERIVED_FIELDS = ['searchKey', 'updatedAt'];

interface ResolvedUpdate {
  document: EditableDocument;
  /** Empty when each change is already applied or lost its conflict. */
  changedPaths: string[];
}

/** No edit is later than its commit, which limits an updatedAt from a clock set in the future. */
function getLastEditTimeMs(document: EditableDocument): number {
  if (!('updatedAt' in document) || document.updatedAt === null) return -Infinity;
  return Math.min(document.updatedAt.getTime(), document.serverUpdatedAt.getTime());
}

/**
 * Three-way merge of `write` into `serverDocument`. Times are compared only for a field whose
 * server value is no longer the one that the user saw.
 */
export function resolveUpdate(
  serverDocument: EditableDocument,
  write: UpdateWrite,
  editedAtMs: number,
): ResolvedUpdate {
  const lastEditTimeMs = getLastEditTimeMs(serverDocument);
  const changes = write.changes.filter(({ path, baseValue, value }) => {
    const serverValue = getFieldValue(serverDocument, path);
    if (areValuesEqual(serverValue, value)) return false;
    return areValuesEqual(serverValue, baseValue) || editedAtMs >= lastEditTimeMs;
  });
  if (changes.length === 0) return { document: serverDocument, changedPaths: [] };

  const timeChange = { path: 'updatedAt', value: new Date(Math.max(editedAtMs, lastEditTimeMs)) };
  const document = applyUpdate(serverDocument, { ...write, changes: [...changes, timeChange] });
  const derivedPaths = DERIVED_FIELDS.filter((field) => field in document);
  return { document, changedPaths: [...changes.map(({ path }) => path), ...derivedPaths] };
}
