import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { Language, TranscriptTurn } from '@callega/core/documents';

import { readJsonFile, writeJsonFile } from './jsonFile';

/** `startMs` and `endMs` enclose the turn's audio in the recording. */
export type CannedTurn = TranscriptTurn & { endMs: number };

export interface CannedTranscript {
  language: Language;
  turns: CannedTurn[];
  /** The number of requests that fail before one succeeds. Each fails the call's processing. */
  failureCount?: number;
}

function getTranscriptPath(dataDirectory: string, callId: string): string {
  return join(dataDirectory, 'canned-transcripts', `${callId}.json`);
}

export async function saveCannedTranscript(
  dataDirectory: string,
  callId: string,
  transcript: CannedTranscript,
): Promise<void> {
  const path = getTranscriptPath(dataDirectory, callId);
  await mkdir(dirname(path), { recursive: true });
  writeJsonFile(path, transcript);
}

export function loadCannedTranscript(
  dataDirectory: string,
  callId: string,
): CannedTranscript | null {
  return readJsonFile(getTranscriptPath(dataDirectory, callId));
}
