import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { bundleFunctions } from '@callega/functions/scripts/bundleFunctions';

import { getStackEnv } from '../functions/stackSettings';
import { startDevServer } from '../server/startDevServer';
import type { SignInCode } from '../shared/devApi';
import { createDevClient, type DevClient } from '../shared/devClient';
import { getFunctionUrl, getPorts, LOOPBACK_HOST } from '../shared/ports';
import { REPOSITORY_DIRECTORY } from './paths';
import { assertPortsFree } from './prerequisites';
import { type Emulators, startEmulators } from './startEmulators';
import { StartupError } from './StartupError';

const DEV_FUNCTIONS_ENTRY = path.join(REPOSITORY_DIRECTORY, 'dev/functions/index.ts');

interface BackendOptions {
  basePort: number;
  /** Holds all state. A later start with the same directory continues from it. */
  dataDirectory: string;
  /** Replaces dev/functions/index.ts. */
  functionsEntry?: string;
  /** Additional variables for the Functions processes. */
  env?: Record<string, string>;
  /** This machine's LAN address. Without it, every server listens on loopback only. */
  lanHost?: string;
  onSignInCode?(signInCode: SignInCode): void;
}

export interface Backend extends Emulators {
  dataDirectory: string;
  devClient: DevClient;
  /** Bundles the Functions again. The emulator then reloads them by itself. */
  rebuildFunctions(): Promise<void>;
  /** Starts a process for each HTTP or callable function, so that its first request is fast. */
  warmFunctions(functionNames: string[]): Promise<void>;
}

/** Starts the emulators, the bundled Functions and the dev server, without any organization. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { basePort, lanHost, onSignInCode, functionsEntry = DEV_FUNCTIONS_ENTRY } = options;
  const { devServer, smtp } = getPorts(basePort);
  const dataDirectory = path.resolve(options.dataDirectory);
  const listenHost = lanHost === undefined ? LOOPBACK_HOST : '0.0.0.0';
  const stackEnv = getStackEnv({ basePort, dataDirectory, publicHost: lanHost ?? LOOPBACK_HOST });
  // Not in dataDirectory: the bundle needs the repository's node_modules, and the emulator does
  // not watch paths below a dot directory.
  const functionsDirectory = path.join(REPOSITORY_DIRECTORY, 'dist', `functions-${basePort}`);

  async function rebuildFunctions(): Promise<void> {
    await bundleFunctions({
      entryPoint: functionsEntry,
      outputDirectory: functionsDirectory,
      externalPackages: ['@echogarden/*'],
    });
  }

  await assertPortsFree([devServer, smtp]);
  await mkdir(dataDirectory, { recursive: true });
  await rebuildFunctions().catch((error: unknown) => {
    throw new StartupError('The Functions did not compile.', { cause: error });
  });
  const serverOptions = { basePort, dataDirectory, listenHost };
  const env = { ...options.env, ...stackEnv };
  const emulators = await startEmulators({ ...serverOptions, functionsDirectory, env });
  const stopDevServer = await startDevServer({ ...serverOptions, onSignInCode });

  return {
    ...emulators,
    env: { ...emulators.env, ...stackEnv },
    dataDirectory,
    devClient: createDevClient({ basePort }),
    rebuildFunctions,

    async warmFunctions(functionNames) {
      for (const functionName of functionNames) {
        const response = await fetch(getFunctionUrl(basePort, functionName), { method: 'OPTIONS' });
        await response.body?.cancel();
      }
    },

    async stop() {
      await stopDevServer();
      await emulators.stop();
      await rm(functionsDirectory, { recursive: true, force: true });
    },
  };
}
