import type { DocumentMap, SyncedDocument } from '../store/collections';

/** In UTF-16 code units, each at most 3 bytes of UTF-8. */
const MAX_SHARD_LENGTH = 128_000;

export interface ShardContent {
  documents: SyncedDocument[];
  jsonLength: number;
}

/** Stores dates as Unix milliseconds, which load faster than ISO strings. */
export function serializeDocument(document: SyncedDocument): string {
  const entries = Object.entries(document).map(([field, value]) => [
    field,
    value instanceof Date ? value.getTime() : value,
  ]);
  return JSON.stringify(Object.fromEntries(entries));
}

/** A shard under half of the maximum is repacked, so that small shards do not accumulate. */
export function isShardReusable(shard: ShardContent, documents: DocumentMap): boolean {
  return (
    shard.jsonLength >= MAX_SHARD_LENGTH / 2 &&
    shard.documents.every((document) => documents.get(document.id) === document)
  );
}

export function packShards(documents: Iterable<SyncedDocument>): ShardContent[] {
  const shards: ShardContent[] = [];
  let shard: ShardContent | undefined;
  for (const document of documents) {
    const jsonLength = serializeDocument(document).length + ','.length;
    if (shard === undefined || shard.jsonLength + jsonLength > MAX_SHARD_LENGTH) {
      shard = { documents: [], jsonLength: 0 };
      shards.push(shard);
    }
    shard.documents.push(document);
    shard.jsonLength += jsonLength;
  }
  return shards;
}
