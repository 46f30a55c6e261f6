import { type App, initializeApp } from 'firebase-admin/app';

/** Returns an Admin SDK app that never requests credentials from the cloud metadata server. */
export function initializeEmulatorApp(projectId: string, appName?: string): App {
  for (const variable of ['FIRESTORE_EMULATOR_HOST', 'FIREBASE_AUTH_EMULATOR_HOST']) {
    if (!process.env[variable]) throw new Error(`${variable} must be set to a running emulator`);
  }
  process.env.METADATA_SERVER_DETECTION = 'none';
  return initializeApp({ projectId, serviceAccountId: 'emulator@example.com' }, appName);
}
