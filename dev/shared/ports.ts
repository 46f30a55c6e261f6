import { FUNCTIONS_REGION } from '@callega/core/api';

import { DEV_PROJECT_ID } from './settings';

export const DEFAULT_BASE_PORT = 9000;
export const LOOPBACK_HOST = '127.0.0.1';

/** In port order: the first is `basePort` itself. */
const PORT_NAMES = [
  'expo',
  'devServer',
  'auth',
  'firestore',
  'functions',
  'smtp',
  'firestoreWebsocket',
  'hub',
  'logging',
  'eventarc',
  'tasks',
] as const;

export type Ports = Record<(typeof PORT_NAMES)[number], number>;

export function getPorts(basePort: number): Ports {
  return Object.fromEntries(PORT_NAMES.map((name, index) => [name, basePort + index])) as Ports;
}

/** Returns the variables that point the Admin SDK and the rules tests at the emulators. */
export function getEmulatorEnv(basePort: number): Record<string, string> {
  const ports = getPorts(basePort);
  return {
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}

export function getFunctionUrl(basePort: number, functionName: string): string {
  const origin = `http://${LOOPBACK_HOST}:${getPorts(basePort).functions}`;
  return `${origin}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}/${functionName}`;
}
