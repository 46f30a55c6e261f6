import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { Language, TranscriptTurn } from '@callega/core/documents';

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
  await writeFile(path, JSON.stringify(transcript));
}

export async function loadCannedTranscript(
  dataDirectory: string,
  callId: string,
): Promise<CannedTranscript | null> {
  const path = getTranscriptPath(dataDirectory, callId);
  if (!existsSync(path)) return null;
  return JSON.parse(await readFile(path, 'utf8')) as CannedTranscript;
}
