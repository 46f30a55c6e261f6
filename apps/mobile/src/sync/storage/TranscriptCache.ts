import { type TranscriptTurn, transcriptTurnSchema } from '@callega/core/documents';
import { z } from 'zod';

import type { SyncContext } from '../SyncOptions';
import { parseStoredValue } from './parseStoredValue';
import { runExclusive } from './runExclusive';
import { getCachePrefix, removeKeys } from './storageKeys';

export const MAX_CACHED_TRANSCRIPTS = 200;
/** In UTF-16 code units, each at most 3 bytes of UTF-8. Three hours of speech is about 200,000. */
const MAX_TRANSCRIPT_LENGTH = 330_000;

const turnsSchema = z.array(transcriptTurnSchema);
const indexSchema = z.array(z.string());

/** Stores the most recently opened transcripts, one value each. */
export class TranscriptCache {
  private readonly prefix: string;
  private readonly indexKey: string;

  constructor(private readonly context: SyncContext) {
    this.prefix = `${getCachePrefix(context)}transcripts/`;
    this.indexKey = `${getCachePrefix(context)}transcriptIndex`;
  }

  async loadTurns(callId: string): Promise<TranscriptTurn[] | undefined> {
    const { storage } = this.context;
    const json = await runExclusive(storage, () => storage.getItem(this.prefix + callId));
    return parseStoredValue(turnsSchema, json);
  }

  /** The caller must hold the storage lock. */
  async saveTurns(callId: string, turns: TranscriptTurn[]): Promise<void> {
    const { storage } = this.context;
    const key = this.prefix + callId;
    const json = JSON.stringify(turns);
    if (json.length > MAX_TRANSCRIPT_LENGTH || !this.hasRecording(key)) return;

    const previousKeys = parseStoredValue(indexSchema, await storage.getItem(this.indexKey)) ?? [];
    const keys = [...new Set([key, ...previousKeys])].slice(0, MAX_CACHED_TRANSCRIPTS);
    await removeKeys(storage, this.prefix, (storedKey) => keys.includes(storedKey));
    await storage.multiSet([
      [this.indexKey, JSON.stringify(keys)],
      [key, json],
    ]);
  }

  /** Removes the transcripts of deleted recordings and evicted calls. */
  removeObsoleteTurns(): Promise<void> {
    return removeKeys(this.context.storage, this.prefix, (key) => this.hasRecording(key));
  }

  private hasRecording(key: string): boolean {
    const call = this.context.store.getState().documents.calls.get(key.slice(this.prefix.length));
    return call?.recordingDeletedAt === null;
  }
}
