import path from 'node:path';

import { LOOPBACK_HOST, type Ports } from '../shared/ports';
import { REPOSITORY_DIRECTORY } from './paths';

interface FirebaseConfigOptions {
  ports: Ports;
  /** The address on which the emulators that the app uses listen. */
  listenHost: string;
  /** The Functions bundle, relative to firebase.json. */
  functionsSource: string | undefined;
}

/** Returns the content of a firebase.json for one set of emulators. */
export function createFirebaseConfig(options: FirebaseConfigOptions): object {
  const { ports, listenHost, functionsSource } = options;
  return {
    firestore: { rules: path.join(REPOSITORY_DIRECTORY, 'firestore.rules') },
    functions: functionsSource === undefined ? undefined : { source: functionsSource },
    emulators: {
      auth: { host: listenHost, port: ports.auth },
      firestore: {
        host: listenHost,
        port: ports.firestore,
        websocketPort: ports.firestoreWebsocket,
      },
      functions: { host: listenHost, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      // Emulator tests give each test its own project.
      singleProjectMode: false,
    },
  };
}
