import { mkdir, realpath, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { getPorts, LOOPBACK_HOST } from '../shared/ports';
import { REPOSITORY_DIRECTORY } from './paths';

export interface FirebaseConfigOptions {
  basePort: number;
  /** A Functions bundle to serve beside Auth and Firestore. */
  functionsDirectory?: string;
  listenHost?: string;
}

export async function writeFirebaseConfig(
  directory: string,
  { basePort, functionsDirectory, listenHost = LOOPBACK_HOST }: FirebaseConfigOptions,
): Promise<void> {
  await mkdir(directory, { recursive: true });
  const ports = getPorts(basePort);
  const config = {
    firestore: { rules: path.join(REPOSITORY_DIRECTORY, 'firestore.rules') },
    functions: functionsDirectory && {
      source: path.relative(await realpath(directory), functionsDirectory),
    },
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
  await writeFile(path.join(directory, 'firebase.json'), JSON.stringify(config, null, 2));
}

/**
 * Gives the CLI settings of its own: no login, no usage reporting, and a message of the day that
 * counts as fetched, so that it does not request one from Firebase.
 */
export async function writeCliSettings(configHome: string): Promise<void> {
  const settingsPath = path.join(configHome, 'configstore', 'firebase-tools.json');
  await mkdir(path.dirname(settingsPath));
  await writeFile(settingsPath, JSON.stringify({ motd: { fetched: Date.now() } }));
}
