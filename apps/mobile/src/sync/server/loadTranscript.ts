import { transcriptSchema, type TranscriptTurn } from '@callega/core/documents';
import { doc, getDocFromServer } from 'firebase/firestore';

import type { SyncCache } from '../storage/SyncCache';
import type { SyncOptions } from '../SyncOptions';
import { getCollectionReference } from './firestoreAccess';

async function fetchTurns(options: SyncOptions, callId: string): Promise<TranscriptTurn[]> {
  const reference = doc(getCollectionReference(options, 'transcripts'), callId);
  const snapshot = await getDocFromServer(reference);
  return snapshot.exists() ? transcriptSchema.parse(snapshot.data()).turns : [];
}

/** The call's processing must be done: its transcript is then immutable, so the cache is current. */
export async function loadTranscript(
  options: SyncOptions,
  cache: SyncCache,
  callId: string,
): Promise<TranscriptTurn[]> {
  const turns = (await cache.loadTranscript(callId)) ?? (await fetchTurns(options, callId));
  void cache.saveTranscript(callId, turns);
  return turns;
}
