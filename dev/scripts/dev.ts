import { provisionSeedOrganizations, seedAgency } from '../seed/seedBackend';
import type { SignInCode } from '../shared/devApi';
import { getPorts } from '../shared/ports';
import { getLanHost } from '../stack/getLanHost';
import { getDataDirectory } from '../stack/paths';
import { assertPortsFree, assertToolsInstalled } from '../stack/prerequisites';
import { readBasePort } from '../stack/readBasePort';
import { type Backend, startBackend } from '../stack/startBackend';
import { type Expo, startExpo } from '../stack/startExpo';
import { StartupError } from '../stack/StartupError';
import { warmBackend } from '../stack/warmBackend';
import { watchFunctions } from '../stack/watchFunctions';
import { printInstructions } from './printInstructions';
import { runScript } from './runScript';

/** Without the optimizing compiler, the Firestore emulator starts with less CPU time. */
const JAVA_TOOL_OPTIONS = '-XX:TieredStopAtLevel=1';

function readLanHost(): string | undefined {
  const options = process.argv.slice(2);
  const unknownOption = options.find((option) => option !== '--lan');
  if (unknownOption !== undefined) {
    throw new StartupError(`Unknown option ${unknownOption}: the only option is --lan.`);
  }
  return options.length > 0 ? getLanHost() : undefined;
}

function printSignInCode({ email, code }: SignInCode): void {
  console.log(`Sign-in code for ${email}: ${code}`);
}

/** The listeners stay, so that a second signal cannot end the process during the export. */
function waitForStopSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
  });
}

async function serveApp(expo: Expo, backend: Backend, signal: AbortSignal): Promise<void> {
  watchFunctions(backend, signal);
  await provisionSeedOrganizations(backend);
  await expo.webBundleBuilt;
  printInstructions(expo, backend.logPath);
  seedAgency(backend, signal).catch(() => {
    if (!signal.aborted) {
      console.error('The sample data is incomplete; the next start continues it.');
    }
  });
  await warmBackend(backend);
  await backend.exited;
  throw new StartupError(`The emulators exited unexpectedly (see ${backend.logPath}).`);
}

await runScript(async () => {
  const basePort = readBasePort();
  const lanHost = readLanHost();
  const dataDirectory = getDataDirectory(basePort);
  assertToolsInstalled();
  await assertPortsFree(Object.values(getPorts(basePort)));

  console.log('Starting the Firebase emulators and bundling the app...');
  const stopSignalReceived = waitForStopSignal();
  const controller = new AbortController();
  const expo = startExpo(basePort, lanHost);
  const backendStarted = startBackend({
    basePort,
    dataDirectory,
    lanHost,
    env: { JAVA_TOOL_OPTIONS },
    onSignInCode: printSignInCode,
  });
  try {
    const served = backendStarted.then((backend) => serveApp(expo, backend, controller.signal));
    await Promise.race([stopSignalReceived, expo.exited, served]);
    console.log('\nSaving the data and stopping...');
  } finally {
    controller.abort();
    await Promise.allSettled([expo.stop(), backendStarted.then((backend) => backend.stop())]);
  }
});
