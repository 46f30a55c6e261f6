import { initializeApp } from 'firebase-admin/app';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { defineSecret, defineString } from 'firebase-functions/params';

import { MAIL_COLLECTION } from './adapters/mail-queue/MailQueue';
import { createFunctions } from './createFunctions';
import {
  createProductionDependencies,
  type ProductionDependencies,
} from './createProductionDependencies';
import { PARAMETER_NAMES, SECRET_NAMES } from './environment';

// Declaring the settings makes `firebase deploy` stop and ask for each one that has no value.
for (const name of PARAMETER_NAMES) defineString(name);
const secrets = SECRET_NAMES.map((name) => defineSecret(name));

const app = initializeApp();
let dependencies: ProductionDependencies | undefined;

function getDependencies(): ProductionDependencies {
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
  releasePushTokens,
  removeDuplicatePushTokens,
  failTimedOutJobs,
} = createFunctions(getDependencies, { secrets, memory: '512MiB' });

export const deliverMail = onDocumentCreated(
  { document: `${MAIL_COLLECTION}/{mailId}`, retry: true },
  ({ params }) => getDependencies().mailer.deliverMail(params.mailId),
);
