import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, open, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { getEmulatorEnv, getPorts, type Ports } from '../shared/ports';
import { DEV_PROJECT_ID } from '../shared/settings';
import {
  type FirebaseConfigOptions,
  writeCliSettings,
  writeFirebaseConfig,
} from './firebaseConfig';
import { assertPortsFree, assertToolsInstalled } from './prerequisites';
import { StartupError } from './StartupError';

const LOG_POLL_INTERVAL_MS = 100;
const READY_LINE = /^emulators-ready$/m;
const FAILURE_LINE = /^Error: .*|Failed to load function definition.*/m;

/**
 * `emulators:exec` stops the emulators when this script ends, and `cat` ends when this process
 * closes the pipe or dies. The emulators therefore never outlive their owner.
 */
const KEEP_ALIVE_SCRIPT = 'echo emulators-ready && cat';

export interface EmulatorOptions extends FirebaseConfigOptions {
  /** Keeps firebase.json, the logs and the data between runs. Without it nothing is kept. */
  dataDirectory?: string;
  /** Additional variables for the Functions processes. */
  env?: Record<string, string>;
}

export interface Emulators {
  ports: Ports;
  /** The variables for a process that uses these emulators. */
  env: Record<string, string>;
  logPath: string;
  /** Resolves when the emulators have exited, for any reason. */
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

function getFirebaseArguments({ dataDirectory, functionsDirectory }: EmulatorOptions): string[] {
  return [
    'emulators:exec',
    `--project=${DEV_PROJECT_ID}`,
    `--only=auth,firestore${functionsDirectory === undefined ? '' : ',functions'}`,
    ...(dataDirectory === undefined ? [] : ['--import=export', '--export-on-exit=export']),
    KEEP_ALIVE_SCRIPT,
  ];
}

async function waitUntilReady(firebase: ChildProcess, logPath: string): Promise<void> {
  for (;;) {
    const hasExited = firebase.exitCode !== null || firebase.signalCode !== null;
    const log = await readFile(logPath, 'utf8');
    const failure = FAILURE_LINE.exec(log)?.[0];
    if (hasExited || failure !== undefined) {
      throw new StartupError(`The emulators did not start (see ${logPath}). ${failure ?? ''}`);
    }
    if (READY_LINE.test(log)) return;
    await delay(LOG_POLL_INTERVAL_MS);
  }
}

/** Starts the Auth and Firestore emulators, with the repository's Firestore rules. */
export async function startEmulators(options: EmulatorOptions): Promise<Emulators> {
  const ports = getPorts(options.basePort);
  const { expo, devServer, smtp, ...emulatorPorts } = ports;
  assertToolsInstalled();
  await assertPortsFree(Object.values(emulatorPorts));

  // The CLI finds its hub through a file in TMPDIR, so concurrent stacks each need their own.
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'callega-'));
  const workingDirectory = path.resolve(options.dataDirectory ?? temporaryDirectory, 'emulators');
  await writeFirebaseConfig(workingDirectory, options);
  await writeCliSettings(temporaryDirectory);

  const logPath = path.join(workingDirectory, 'emulators.log');
  const logFile = await open(logPath, 'w');
  const firebase = spawn('firebase', getFirebaseArguments(options), {
    cwd: workingDirectory,
    // In its own process group, so that Ctrl-C cannot interrupt the export.
    detached: true,
    stdio: ['pipe', logFile.fd, logFile.fd],
    env: {
      ...process.env,
      ...options.env,
      TMPDIR: temporaryDirectory,
      XDG_CONFIG_HOME: temporaryDirectory,
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
    },
  });
  const exited = once(firebase, 'exit');
  await logFile.close();

  try {
    await waitUntilReady(firebase, logPath);
  } catch (error) {
    firebase.stdin?.end();
    await exited;
    throw error;
  }

  return {
    ports,
    env: getEmulatorEnv(options.basePort),
    logPath,
    exited,
    async stop() {
      firebase.stdin?.end();
      await exited;
      await rm(temporaryDirectory, { recursive: true, force: true });
    },
  };
}
