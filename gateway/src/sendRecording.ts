import { openAsBlob } from 'node:fs';

import type { GatewayClient } from './gatewayClient';
import type { SpoolEntry } from './uploadSpool';

/** Makes one attempt. Resolves once Functions has confirmed the upload, or has no use for it. */
export async function sendRecording(
  client: GatewayClient,
  entry: SpoolEntry,
  filePath: string,
  signal?: AbortSignal,
): Promise<void> {
  signal?.throwIfAborted();
  const { orgId, callId, format } = entry;
  const { uploadUrl } = await client.sendEvent({ type: 'requestUpload', orgId, callId, format });
  if (uploadUrl === null) return;
  const body = await openAsBlob(filePath);
  const response = await fetch(uploadUrl, { method: 'PUT', body, signal });
  await response.body?.cancel();
  if (!response.ok) throw new Error(`PUT to uploadUrl failed with status ${response.status}`);
  await client.sendEvent({ type: 'recordingUploaded', ...entry });
}
