import { AwsClient } from 'aws4fetch';

import type { RecordingStore } from '../services/RecordingStore';

const RANGE_SIZE = 4 * 1024 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;
const RETRY_COUNT = 3;

interface S3Settings {
  /** The address at which Functions, the gateway and phones all reach the store. */
  endpoint: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** Reads the body, which also releases the connection. Rejects unless the status is 2xx. */
async function readBody(response: Response): Promise<Uint8Array> {
  if (response.ok) return new Uint8Array(await response.arrayBuffer());
  const detail = await response.text();
  throw new Error(`S3 request to ${response.url} failed with status ${response.status}: ${detail}`);
}

export function createS3RecordingStore(settings: S3Settings): RecordingStore {
  const { endpoint, bucket, ...credentials } = settings;
  const client = new AwsClient({ ...credentials, service: 's3', retries: RETRY_COUNT });

  function getObjectUrl(key: string): string {
    return `${endpoint.replace(/\/$/, '')}/${bucket}/${key}`;
  }

  function sendRequest(key: string, init: RequestInit): Promise<Response> {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    return client.fetch(getObjectUrl(key), { ...init, signal });
  }

  async function signUrl(method: string, key: string, expiresInSec: number): Promise<string> {
    const url = `${getObjectUrl(key)}?X-Amz-Expires=${expiresInSec}`;
    const request = await client.sign(url, { method, aws: { signQuery: true } });
    return request.url;
  }

  /** One response would be closed as idle while the reader waits for the recognizer. */
  async function* readRanges(key: string, size: number): AsyncIterable<Uint8Array> {
    for (let start = 0; start < size; start += RANGE_SIZE) {
      const end = Math.min(start + RANGE_SIZE, size) - 1;
      yield readBody(await sendRequest(key, { headers: { Range: `bytes=${start}-${end}` } }));
    }
  }

  return {
    createUploadUrl: (key, expiresInSec) => signUrl('PUT', key, expiresInSec),

    createDownloadUrl: (key, expiresInSec) => signUrl('GET', key, expiresInSec),

    async readObject(key) {
      const response = await sendRequest(key, { method: 'HEAD' });
      await readBody(response);
      const size = response.headers.get('Content-Length');
      if (size === null) throw new Error(`S3 returned no Content-Length for key ${key}`);
      return readRanges(key, Number(size));
    },

    async writeObject(key, body, contentType) {
      const headers = { 'Content-Type': contentType };
      await readBody(await sendRequest(key, { method: 'PUT', headers, body }));
    },

    async deleteObject(key) {
      await readBody(await sendRequest(key, { method: 'DELETE' }));
    },
  };
}
