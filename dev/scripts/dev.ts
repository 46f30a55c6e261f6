import path from 'node:path';

import { AGENCY, EMPTY_ORGANIZATION } from '../seed/organizations';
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
import { watchFunctions } from '../stack/watchFunctions';
import { runScript } from './runScript';

/** In the order in which a first session needs them. */
const WARMED_FUNCTIONS = [
  'requestCode',
  'verifyCode',
  'startCall',
  'handleGatewayEvent',
  'getRecordingUrl',
];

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

function printInstructions(expo: Expo, backend: Backend): void {
  const logins = [AGENCY, EMPTY_ORGANIZATION].flatMap((organization) => {
    const { admin, recruiters, name } = organization;
    const content = organization === AGENCY ? 'with sample calls' : 'empty';
    return [admin, ...recruiters].map((member) => {
      const role = member === admin ? 'admin' : 'recruiter';
      return `  ${member.email.padEnd(28)}${role} at ${name}, ${content}`;
    });
  });
  const expoGoHint = expo.expoGoUrl === null ? '' : `, and in Expo Go at ${expo.expoGoUrl}`;
  console.log(`
Callega is running at ${expo.webUrl}${expoGoHint}

Test logins (each sign-in code is printed here):
${logins.join('\n')}

Functions log to ${path.relative('.', backend.logPath)}
Ctrl-C stops everything and keeps the data.
`);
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
  printInstructions(expo, backend);
  seedAgency(backend, signal).catch(() => {
    if (!signal.aborted)
      console.error('The sample data is incomplete; the next start continues it.');
  });
  await backend.warmFunctions(WARMED_FUNCTIONS);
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
