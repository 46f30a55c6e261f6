import pLimit from 'p-limit';
import pRetry from 'p-retry';

import type { GatewayClient } from './gatewayClient';
import { sendRecording } from './sendRecording';
import {
  addSpoolEntry,
  getAudioPath,
  getEntryId,
  listEntryIds,
  readSpoolEntry,
  removeSpoolEntry,
  type SpoolEntry,
} from './uploadSpool';

const RETRY_COUNT = 3;
const MAX_CONCURRENT_UPLOADS = 4;

const DEFAULT_TIMINGS = {
  /** The delay before the first retry. Each later delay is twice the previous one. */
  retryDelayMs: 2000,
  /** How often "Retry processing" requests are fetched while an upload is in the failed state. */
  pollIntervalMs: 5000,
  /** The time after which a failed upload restarts without such a request. */
  restartDelayMs: 15 * 60 * 1000,
};

interface UploaderOptions extends Partial<typeof DEFAULT_TIMINGS> {
  client: GatewayClient;
  spoolDirectory: string;
}

export interface Uploader {
  /** Moves `filePath` into the spool and resolves; the upload continues in the background. */
  enqueueRecording(recording: SpoolEntry & { filePath: string }): Promise<void>;
  /** Resumes the uploads that an earlier process left in the spool, and starts polling. */
  start(): Promise<void>;
  /** Aborts the running uploads, which stay in the spool. The uploader cannot be restarted. */
  stop(): Promise<void>;
}

export function createUploader(options: UploaderOptions): Uploader {
  const { client, spoolDirectory, ...timings } = { ...DEFAULT_TIMINGS, ...options };
  const limitConcurrency = pLimit(MAX_CONCURRENT_UPLOADS);
  const stopController = new AbortController();
  const runningUploads = new Map<string, Promise<void>>();
  /** The Unix time at which each failed upload restarts, by entry id. */
  const restartTimesMs = new Map<string, number>();
  let pollTimer: NodeJS.Timeout | undefined;

  async function uploadEntry(entryId: string): Promise<void> {
    // A signal per upload keeps the listener count of the shared signal below Node's limit.
    const signal = AbortSignal.any([stopController.signal]);
    const entry = await readSpoolEntry(spoolDirectory, entryId);
    const filePath = getAudioPath(spoolDirectory, entry);
    try {
      const retryOptions = { retries: RETRY_COUNT, minTimeout: timings.retryDelayMs, signal };
      await pRetry(
        () => limitConcurrency(sendRecording, client, entry, filePath, signal),
        retryOptions,
      );
    } catch (error) {
      if (signal.aborted) return;
      await client.sendEvent({ type: 'uploadFailed', orgId: entry.orgId, callId: entry.callId });
      throw error;
    }
    await removeSpoolEntry(spoolDirectory, entry);
  }

  function startUpload(entryId: string): void {
    if (runningUploads.has(entryId) || stopController.signal.aborted) return;
    restartTimesMs.delete(entryId);
    const upload = uploadEntry(entryId)
      .catch((error: unknown) => {
        console.error(`Upload of ${entryId} failed: ${String(error)}`);
        restartTimesMs.set(entryId, Date.now() + timings.restartDelayMs);
      })
      .finally(() => runningUploads.delete(entryId));
    runningUploads.set(entryId, upload);
  }

  async function restartFailedUploads(): Promise<void> {
    if (restartTimesMs.size === 0) return;
    try {
      const { calls } = await client.sendEvent({ type: 'listUploadRetries' });
      const requestedIds = new Set(calls.map(getEntryId));
      for (const [entryId, restartTimeMs] of restartTimesMs) {
        if (requestedIds.has(entryId) || restartTimeMs <= Date.now()) startUpload(entryId);
      }
    } catch (error) {
      console.error(`Polling for upload retries failed: ${String(error)}`);
    }
  }

  return {
    async enqueueRecording({ filePath, ...entry }) {
      await addSpoolEntry(spoolDirectory, entry, filePath);
      startUpload(getEntryId(entry));
    },

    async start() {
      pollTimer = setInterval(restartFailedUploads, timings.pollIntervalMs);
      for (const entryId of await listEntryIds(spoolDirectory)) startUpload(entryId);
    },

    async stop() {
      clearInterval(pollTimer);
      stopController.abort();
      await Promise.all(runningUploads.values());
    },
  };
}
