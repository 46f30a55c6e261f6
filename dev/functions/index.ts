import { createDevDependencies } from './createDevDependencies';
import { createDevFunctions } from './createDevFunctions';

// Function discovery does not inherit this variable from the emulator.
process.env.METADATA_SERVER_DETECTION = 'none';

export const {
  requestCode,
  verifyCode,
  provisionOrganization,
  updateCallingWindow,
  handleContactChange,
  updateLatestFacts,
  removeDuplicatePushTokens,
  releasePushTokens,
  startCall,
  abortCall,
  getSipCredentials,
  handleGatewayEvent,
  processCall,
  getRecordingUrl,
  retryProcessing,
  deleteRecording,
  createAiTask,
  cancelAiTask,
  clearOptOut,
  runAiCall,
  runScheduledJobs,
} = createDevFunctions(createDevDependencies);
