import type { Backend } from './startBackend';

/** A process serves one request at a time, so each concurrent request starts its own. */
async function warmProcesses(backend: Backend, functionName: string, count: number): Promise<void> {
  await Promise.all(Array.from({ length: count }, () => backend.warmFunctions([functionName])));
}

/**
 * Starts the processes that a first session needs, in the order in which it needs them. The seed
 * starts those of the Firestore triggers.
 */
export async function warmBackend(backend: Backend): Promise<void> {
  await backend.warmFunctions(['requestCode', 'verifyCode', 'startCall']);
  // When the calling window opens, two sample tasks call at the same time as the user's.
  await warmProcesses(backend, 'handleGatewayEvent', 3);
  await backend.devClient.warmRecorder({});
  // The player can request a URL for playback while its preload is still running.
  await warmProcesses(backend, 'getRecordingUrl', 2);
  await backend.warmFunctions(['createAiTask']);
}
