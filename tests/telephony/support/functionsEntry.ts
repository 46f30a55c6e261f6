import { createDevFunctions } from '@callega/dev/functions/createDevFunctions';
import { initializeEmulatorApp } from '@callega/dev/functions/initializeEmulatorApp';
import { DEV_PROJECT_ID } from '@callega/dev/shared/settings';
import { createProductionDependencies } from '@callega/functions/src/createProductionDependencies';
import type { PushSender } from '@callega/functions/src/services/PushSender';

// Function discovery does not inherit this variable from the emulator.
process.env.METADATA_SERVER_DETECTION = 'none';

/** The only fake adapter. It posts each incoming call push to the test process. */
const pushSender: PushSender = {
  sendNotification: async () => 'sent',
  async sendIncomingCall({ token }, call) {
    const body = JSON.stringify({ token, ...call });
    await fetch(`${process.env.PUSH_RELAY_URL}`, { method: 'POST', body });
    return 'sent';
  },
};

export const {
  abortCall,
  createAiTask,
  getRecordingUrl,
  getSipCredentials,
  handleGatewayEvent,
  processCall,
  retryProcessing,
  runAiCall,
  runScheduledJobs,
  startCall,
} = createDevFunctions(() => ({
  ...createProductionDependencies(initializeEmulatorApp(DEV_PROJECT_ID), process.env),
  pushSender,
}));
