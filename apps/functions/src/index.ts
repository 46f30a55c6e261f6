import { initializeApp } from 'firebase-admin/app';
import { defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from './createFunctions';
import { createProductionDependencies } from './createProductionDependencies';
import { PARAMETER_NAMES, SECRET_NAMES } from './environment';
import type { Dependencies } from './services/Dependencies';

// Declaring the settings makes `firebase deploy` stop and ask for each one that has no value.
for (const name of PARAMETER_NAMES) defineString(name);
const secrets = SECRET_NAMES.map((name) => defineSecret(name));

const app = initializeApp();
let dependencies: Dependencies | undefined;

function getDependencies(): Dependencies {
  dependencies ??= createProductionDependencies(app, process.env);
  return dependencies;
}

export const {
  requestCode,
  verifyCode,
  provisionOrganization,
  updateCallingWindow,
  handleContactChange,
  updateLatestFacts,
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
  dispatchDueTasks,
  runAiCall,
  failTimedOutJobs,
} = createFunctions(getDependencies, { secrets, memory: '512MiB' });
