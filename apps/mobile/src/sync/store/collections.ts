import type { DocumentsByCollection } from '@callega/core/documents';

export const SYNCED_COLLECTION_NAMES = [
  'contacts',
  'calls',
  'actionItems',
  'aiTasks',
  'optOuts',
] as const;
export type SyncedCollectionName = (typeof SYNCED_COLLECTION_NAMES)[number];
export type SyncedDocument = DocumentsByCollection[SyncedCollectionName];

export type DocumentMap<Name extends SyncedCollectionName = SyncedCollectionName> = ReadonlyMap<
  string,
  DocumentsByCollection[Name]
>;
export type DocumentMaps = { [Name in SyncedCollectionName]: DocumentMap<Name> };

/** The local copy of one server collection, without queued edits. */
export interface Replica<Name extends SyncedCollectionName = SyncedCollectionName> {
  documents: DocumentMap<Name>;
  /** `documents` reflects every write up to this serverUpdatedAt. Null requires an initial load. */
  cursorMs: number | null;
  /** Documents from this time or earlier may be absent. Null when the replica is complete. */
  truncatedAtMs: number | null;
}
export type Replicas = { [Name in SyncedCollectionName]?: Replica<Name> };

export function isTruncated(replica: Replica | undefined): boolean {
  return replica !== undefined && replica.truncatedAtMs !== null;
}

export function indexById<Document extends { id: string }>(
  documents: readonly Document[],
): Map<string, Document> {
  return new Map(documents.map((document) => [document.id, document]));
}
