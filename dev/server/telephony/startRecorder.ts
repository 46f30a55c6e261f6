import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { CallKey } from '@callega/core/api';
import type { GatewayClient } from '@callega/gateway/src/gatewayClient';
import { createUploader } from '@callega/gateway/src/uploader';

import { saveCannedTranscript } from '../../fakes/functions/cannedTranscripts';
import type { CallControls } from '../../shared/callControls';
import type { Recording } from './renderRecording';
import { startRenderer } from './startRenderer';

/** Shorter than the gateway's, so that a simulated failure and its retry take seconds. */
const UPLOADER_TIMINGS = { retryDelayMs: 250, pollIntervalMs: 1000 };

type RecordingControls = Pick<CallControls, 'script' | 'remoteBehavior'>;

export interface Recorder {
  /** Synthesizes the script. Its lines stay cached, so `uploadRecording` does not wait for them. */
  prepareRecording(controls: RecordingControls): Promise<Recording>;
  /** Saves the canned transcript and starts the upload, which continues in the background. */
  uploadRecording(callKey: CallKey, controls: RecordingControls): Promise<void>;
  stop(): Promise<void>;
}

/** Rejects each upload for `failingCallIds` until the uploader has given up on it once. */
function injectUploadFailures(client: GatewayClient, failingCallIds: Set<string>): GatewayClient {
  return {
    async sendEvent(event) {
      if (event.type === 'uploadFailed') failingCallIds.delete(event.callId);
      if (event.type === 'requestUpload' && failingCallIds.has(event.callId)) {
        throw new Error('Simulated failure: remoteBehavior is uploadFails');
      }
      return client.sendEvent(event);
    },
  };
}

export async function startRecorder(
  client: GatewayClient,
  dataDirectory: string,
): Promise<Recorder> {
  const failingCallIds = new Set<string>();
  const renderer = startRenderer();
  const uploader = createUploader({
    client: injectUploadFailures(client, failingCallIds),
    spoolDirectory: path.join(dataDirectory, 'simulator-spool'),
    ...UPLOADER_TIMINGS,
  });
  await uploader.start();

  function prepareRecording({ script, remoteBehavior }: RecordingControls): Promise<Recording> {
    return renderer.renderRecording(remoteBehavior === 'silent' ? { ...script, text: '' } : script);
  }

  return {
    prepareRecording,

    async uploadRecording(callKey, controls) {
      const { callId } = callKey;
      const { wavBytes, transcript } = await prepareRecording(controls);
      const failureCount = controls.remoteBehavior === 'transcriptionFails' ? 1 : 0;
      await saveCannedTranscript(dataDirectory, callId, { ...transcript, failureCount });

      const filePath = path.join(dataDirectory, `${callId}.wav`);
      await writeFile(filePath, wavBytes);
      if (controls.remoteBehavior === 'uploadFails') failingCallIds.add(callId);
      await uploader.enqueueRecording({ ...callKey, format: 'wav', filePath });
    },

    stop() {
      renderer.stop();
      return uploader.stop();
    },
  };
}
