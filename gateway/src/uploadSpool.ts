import { mkdir, open, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';

import { type CallKey, recordingFormatSchema } from '@callega/core/api';
import { idSchema } from '@callega/core/documents';
import { z } from 'zod';

const MANIFEST_SUFFIX = '.upload.json';

const manifestSchema = z.object({
  orgId: idSchema,
  callId: idSchema,
  format: recordingFormatSchema,
  audioStartsAtMs: z.int().optional(),
});
export type SpoolEntry = z.infer<typeof manifestSchema>;

export function getEntryId({ orgId, callId }: CallKey): string {
  return `${orgId}.${callId}`;
}

export function getAudioPath(spoolDirectory: string, callKey: CallKey): string {
  return join(spoolDirectory, `${getEntryId(callKey)}.audio`);
}

function getManifestPath(spoolDirectory: string, callKey: CallKey): string {
  return join(spoolDirectory, getEntryId(callKey) + MANIFEST_SUFFIX);
}

async function writeFileAtomically(path: string, content: string | Readable): Promise<void> {
  const temporaryPath = `${path}.tmp`;
  await writeFile(temporaryPath, content, { flush: true, mode: 0o600 });
  await rename(temporaryPath, path);
}

/**
 * Moves `filePath` into the spool, which may be on another file system. The manifest is written
 * after the audio and before the original is removed, so a crash at any point loses nothing.
 */
export async function addSpoolEntry(
  spoolDirectory: string,
  entry: SpoolEntry,
  filePath: string,
): Promise<void> {
  const manifest = JSON.stringify(manifestSchema.parse(entry));
  await mkdir(spoolDirectory, { recursive: true });
  const file = await open(filePath);
  await writeFileAtomically(getAudioPath(spoolDirectory, entry), file.createReadStream());
  await writeFileAtomically(getManifestPath(spoolDirectory, entry), manifest);
  await rm(filePath);
}

/** Removes the audio first, because only its manifest leads a restarted uploader to it. */
export async function removeSpoolEntry(spoolDirectory: string, callKey: CallKey): Promise<void> {
  await rm(getAudioPath(spoolDirectory, callKey), { force: true });
  await rm(getManifestPath(spoolDirectory, callKey), { force: true });
}

export async function listEntryIds(spoolDirectory: string): Promise<string[]> {
  await mkdir(spoolDirectory, { recursive: true });
  const fileNames = await readdir(spoolDirectory);
  return fileNames
    .filter((fileName) => fileName.endsWith(MANIFEST_SUFFIX))
    .map((fileName) => fileName.slice(0, -MANIFEST_SUFFIX.length));
}

export async function readSpoolEntry(spoolDirectory: string, entryId: string): Promise<SpoolEntry> {
  const manifest = await readFile(join(spoolDirectory, entryId + MANIFEST_SUFFIX), 'utf8');
  return manifestSchema.parse(JSON.parse(manifest));
}
