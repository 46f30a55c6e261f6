import { FUNCTIONS_REGION } from '@callega/core/api';
import type { Services } from '@callega/mobile/src/services/Services';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  disableNetwork,
  enableNetwork,
  getFirestore,
} from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { getPorts } from '../shared/ports';
import { DEV_PROJECT_ID } from '../shared/settings';

export interface EmulatorConnectionOptions {
  host: string;
  basePort: number;
  persistence: Persistence;
  /** Lets several apps run in one process. A saved session is found under the same name only. */
  appName?: string;
}

interface EmulatorConnection extends Pick<Services, 'auth' | 'firestore' | 'functions'> {
  setOnline(isOnline: boolean): Promise<void>;
  disconnect(): Promise<void>;
}

export function connectEmulators(options: EmulatorConnectionOptions): EmulatorConnection {
  const { host, basePort, persistence, appName } = options;
  const ports = getPorts(basePort);
  const app = initializeApp({ projectId: DEV_PROJECT_ID, apiKey: 'dev-api-key' }, appName);
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);

  return {
    auth,
    firestore,
    functions,
    setOnline(isOnline) {
      // The dev server answers every callable with 503, which the SDK reports as `unavailable`.
      connectFunctionsEmulator(functions, host, isOnline ? ports.functions : ports.devServer);
      return isOnline ? enableNetwork(firestore) : disableNetwork(firestore);
    },
    disconnect: () => deleteApp(app),
  };
}
