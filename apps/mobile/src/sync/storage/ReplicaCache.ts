import { documentSchemas } from '@callega/core/documents';
import { z } from 'zod';

import {
  type DocumentMap,
  indexById,
  type Replica,
  type SyncedCollectionName,
} from '../store/collections';
import type { SyncOptions } from '../SyncOptions';
import { parseStoredValue } from './parseStoredValue';
import { isShardReusable, packShards, serializeDocument, type ShardContent } from './shards';
import { getCachePrefix, removeKeys } from './storageKeys';

const manifestSchema = z.object({
  cursorMs: z.number().nullable(),
  truncatedAtMs: z.number().nullable(),
  shardKeys: z.array(z.string()),
});

interface Shard extends ShardContent {
  key: string;
}

function areDocumentsIdentical(left: DocumentMap, right: DocumentMap | undefined): boolean {
  if (left === right) return true;
  return (
    left.size === right?.size && [...left].every(([id, document]) => right.get(id) === document)
  );
}

/**
 * Stores one replica as immutable shards and a manifest. The manifest holds the cursor and is
 * written last, so an interrupted save never leaves the cursor ahead of the documents.
 */
export class ReplicaCache {
  private readonly prefix: string;
  private readonly manifestKey: string;
  private shards: Shard[] = [];
  private savedReplica: Replica | undefined;

  constructor(
    private readonly options: SyncOptions,
    readonly name: SyncedCollectionName,
  ) {
    this.prefix = `${getCachePrefix(options)}${name}/`;
    this.manifestKey = `${this.prefix}manifest`;
  }

  /** With a corrupt or missing shard, returns the remaining documents and a null cursor. */
  async loadReplica(): Promise<Replica | undefined> {
    const { storage } = this.options;
    const manifest = parseStoredValue(manifestSchema, await storage.getItem(this.manifestKey));
    if (manifest === undefined) return undefined;

    // Validating every document dominates the load time unless the schema is compiled.
    const shardSchema = z.compile(z.array(documentSchemas[this.name]));
    const entries = manifest.shardKeys.length > 0 ? await storage.multiGet(manifest.shardKeys) : [];
    this.shards = entries.flatMap(([key, json]) => {
      const documents = parseStoredValue(shardSchema, json);
      return documents && json ? [{ key, documents, jsonLength: json.length }] : [];
    });
    this.savedReplica = {
      documents: indexById(this.shards.flatMap((shard) => shard.documents)),
      cursorMs: this.shards.length === manifest.shardKeys.length ? manifest.cursorMs : null,
      truncatedAtMs: manifest.truncatedAtMs,
    };
    return this.savedReplica;
  }

  async saveReplica(replica: Replica): Promise<void> {
    const { storage } = this.options;
    const { documents, cursorMs, truncatedAtMs } = replica;
    const hasSameDocuments = areDocumentsIdentical(documents, this.savedReplica?.documents);
    if (hasSameDocuments && cursorMs === this.savedReplica?.cursorMs) return;

    try {
      const shards = hasSameDocuments ? this.shards : await this.writeShards(documents);
      const shardKeys = shards.map((shard) => shard.key);
      await storage.setItem(
        this.manifestKey,
        JSON.stringify({ cursorMs, truncatedAtMs, shardKeys }),
      );
      this.shards = shards;
      this.savedReplica = replica;
    } finally {
      const referencedKeys = new Set([this.manifestKey, ...this.shards.map((shard) => shard.key)]);
      await removeKeys(storage, this.prefix, (key) => referencedKeys.has(key));
    }
  }

  /** Writes the documents that no reusable shard holds, and returns the new list of shards. */
  private async writeShards(documents: DocumentMap): Promise<Shard[]> {
    const shards = this.shards.filter((shard) => isShardReusable(shard, documents));
    const storedDocuments = new Set(shards.flatMap((shard) => shard.documents));
    const unstoredDocuments = [...documents.values()].filter(
      (document) => !storedDocuments.has(document),
    );
    for (const content of packShards(unstoredDocuments)) {
      const key = `${this.prefix}shards/${this.options.generateId()}`;
      const json = `[${content.documents.map(serializeDocument).join(',')}]`;
      await this.options.storage.setItem(key, json);
      shards.push({ ...content, key });
    }
    return shards;
  }
}
