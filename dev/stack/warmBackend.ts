import type { Backend } from './startBackend';

/**
 * Starts the processes that a first session needs, in the order in which it needs them. The seed
 * starts those of the Firestore triggers.
 */
export async function warmBackend({ warmFunctions, devClient }: Backend): Promise<void> {
  await warmFunctions(['requestCode', 'verifyCode', 'startCall', 'handleGatewayEvent']);
  await devClient.warmRecorder({});
  // A process serves one request at a time, and the player can send two at once.
  await Promise.all([warmFunctions(['getRecordingUrl']), warmFunctions(['getRecordingUrl'])]);
  await warmFunctions(['createAiTask']);
}
