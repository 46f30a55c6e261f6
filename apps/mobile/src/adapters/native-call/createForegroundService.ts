import { requireNativeModule } from 'expo';
import { AppRegistry } from 'react-native';

import { Emitter } from '../Emitter';
import { logNativeError } from './CallKitTelecom';

/** Names both the native module and its headless task in modules/call-foreground-service. */
const SERVICE_NAME = 'CallForegroundService';

/** Keeps Android's microphone and JavaScript's timers running while a call is in the background. */
export interface ForegroundService {
  /** Each call asks for microphone access again, which Android grants only to a visible app. */
  start(): void;
  stop(): void;
}

export function createForegroundService(): ForegroundService {
  const nativeModule = requireNativeModule<{ start(): Promise<void> }>(SERVICE_NAME);
  const stopRequests = new Emitter();
  let isRunning = false;

  // The service stops itself when its tasks have finished.
  AppRegistry.registerHeadlessTask(SERVICE_NAME, () => async () => {
    if (isRunning) await stopRequests.waitForValue();
  });

  return {
    start() {
      isRunning = true;
      nativeModule.start().catch(logNativeError);
    },
    stop() {
      isRunning = false;
      stopRequests.emit();
    },
  };
}
