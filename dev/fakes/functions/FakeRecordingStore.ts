import { createHmac, randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';

import type { RecordingStore } from '@callega/functions/src/services/RecordingStore';

const SIGNING_SECRET = 'dev-recording-secret';

export const RECORDINGS_PATH = '/recordings';

export function getObjectDirectory(dataDirectory: string): string {
  return resolve(dataDirectory, 'recordings');
}

export function signRequest(method: string, key: string, expiresAtMs: number): string {
  const hmac = createHmac('sha256', SIGNING_SECRET);
  return hmac.update(`${method} ${key} ${expiresAtMs}`).digest('hex');
}

/** Writes atomically, because a real object store never exposes a partial object. */
export async function writeObjectFile(
  dataDirectory: string,
  key: string,
  body: Uint8Array | AsyncIterable<Uint8Array>,
): Promise<void> {
  const path = join(getObjectDirectory(dataDirectory), key);
  const temporaryPath = `${path}.${randomUUID()}.tmp`;
  await mkdir(dirname(path), { recursive: true });
  try {
    await writeFile(temporaryPath, body);
    await rename(temporaryPath, path);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/** Keeps objects as files. The dev server at `baseUrl` serves its signed URLs. */
export class FakeRecordingStore implements RecordingStore {
  constructor(private readonly options: { dataDirectory: string; baseUrl: string }) {}

  async createUploadUrl(key: string, expiresInSec: number): Promise<string> {
    return this.createSignedUrl('PUT', key, expiresInSec);
  }

  async createDownloadUrl(key: string, expiresInSec: number): Promise<string> {
    return this.createSignedUrl('GET', key, expiresInSec);
  }

  async readObject(key: string): Promise<AsyncIterable<Uint8Array>> {
    const file = await open(this.getPath(key));
    return file.createReadStream();
  }

  async writeObject(key: string, body: Uint8Array): Promise<void> {
    await writeObjectFile(this.options.dataDirectory, key, body);
  }

  async deleteObject(key: string): Promise<void> {
    await rm(this.getPath(key), { force: true });
  }

  private getPath(key: string): string {
    return join(getObjectDirectory(this.options.dataDirectory), key);
  }

  private createSignedUrl(method: string, key: string, expiresInSec: number): string {
    const expiresAtMs = Date.now() + expiresInSec * 1000;
    const url = new URL(`${RECORDINGS_PATH}/${key}`, this.options.baseUrl);
    url.searchParams.set('expiresAtMs', String(expiresAtMs));
    url.searchParams.set('signature', signRequest(method, key, expiresAtMs));
    return url.href;
  }
}
