// Usage: tests/run.ts [SUITE [FILE_NAME] [RUNNER_OPTIONS]], such as: acceptance calls -t 'check 4'
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runScript } from '@callega/dev/scripts/runScript';
import { getPorts } from '@callega/dev/shared/ports';
import { REPOSITORY_DIRECTORY } from '@callega/dev/stack/paths';
import { assertPortsFree, assertToolsInstalled } from '@callega/dev/stack/prerequisites';
import { readBasePort } from '@callega/dev/stack/readBasePort';
import { type Backend, startBackend } from '@callega/dev/stack/startBackend';
import { StartupError } from '@callega/dev/stack/StartupError';

/** Differs from the default of `npm run dev`, so that both can run at once. */
const TEST_BASE_PORT = 9100;

const UNIT_COMMAND = ['vitest', 'run', '--reporter=dot', '--project=core', '--project=unit'];
const EMULATOR_COMMAND = ['vitest', 'run', '--reporter=dot', '--project=emulator'];

/** The Jest suites differ only in their path filter, so that they share one transform cache. */
const SUITES = {
  unit: { command: UNIT_COMMAND, pathPrefix: '', needsBackend: false },
  emulator: { command: EMULATOR_COMMAND, pathPrefix: '', needsBackend: true },
  rules: { command: EMULATOR_COMMAND, pathPrefix: 'tests/rules/', needsBackend: true },
  components: { command: ['jest'], pathPrefix: 'apps/mobile/.*', needsBackend: false },
  acceptance: { command: ['jest'], pathPrefix: 'tests/acceptance/', needsBackend: true },
};
type SuiteName = keyof typeof SUITES;

/** The sequences run concurrently. `emulator` includes `rules`. */
const ALL_SEQUENCES: SuiteName[][] = [
  ['unit', 'emulator'],
  ['components', 'acceptance'],
];

const [selectedName, ...runnerOptions] = process.argv.slice(2);
const fileName = runnerOptions[0]?.startsWith('-') === false ? runnerOptions.shift() : '';
const abortController = new AbortController();

function getSequences(): SuiteName[][] {
  if (selectedName === undefined) return ALL_SEQUENCES;
  if (Object.hasOwn(SUITES, selectedName)) return [[selectedName as SuiteName]];
  const suiteNames = Object.keys(SUITES).join(', ');
  throw new StartupError(`The suite must be one of ${suiteNames}, received ${selectedName}`);
}

/** Returns true when the suite passed. */
async function runSuite(name: SuiteName, backend: Backend | undefined): Promise<boolean> {
  const { command, pathPrefix } = SUITES[name];
  const [runner, ...args] = [...command, pathPrefix + fileName, ...runnerOptions].filter(Boolean);
  console.log(`Running the ${name} tests...`);
  const child = spawn(path.join(REPOSITORY_DIRECTORY, 'node_modules/.bin', runner), args, {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, ...backend?.env },
    stdio: selectedName === undefined ? 'pipe' : 'inherit',
    signal: abortController.signal,
  });
  // Jest reports each file in one block. Vitest's dots are held back, so that the two do not mix.
  const heldChunks: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) {
    if (runner === 'jest') stream?.pipe(process.stdout);
    else stream?.on('data', (chunk) => heldChunks.push(chunk));
  }
  const [exitCode] = await once(child, 'close').catch((error: Error) => {
    throw new StartupError(`The ${name} tests did not finish: ${error.message}`);
  });
  const hasPassed = exitCode === 0;
  console.log(
    `${Buffer.concat(heldChunks)}The ${name} tests ${hasPassed ? 'passed' : 'failed'}.\n`,
  );
  return hasPassed;
}

async function runSequences(
  sequences: SuiteName[][],
  backendStarted?: Promise<Backend>,
): Promise<void> {
  const failedNames: SuiteName[] = [];
  await Promise.all(
    sequences.map(async (sequence) => {
      for (const name of sequence) {
        const backend = SUITES[name].needsBackend ? await backendStarted : undefined;
        if (!(await runSuite(name, backend))) failedNames.push(name);
      }
    }),
  );
  if (failedNames.length > 0) throw new StartupError(`Failed suites: ${failedNames.join(', ')}`);
}

/** The dev server runs in this process and logs the failures that tests simulate. */
async function printErrorsOnlyOnFailure(runTests: () => Promise<unknown>): Promise<void> {
  const printError = console.error;
  const loggedErrors: unknown[][] = [];
  console.error = (...args) => loggedErrors.push(args);
  try {
    await runTests();
  } catch (error) {
    for (const args of loggedErrors) printError(...args);
    throw error;
  } finally {
    console.error = printError;
  }
}

async function runWithBackend(sequences: SuiteName[][]): Promise<void> {
  process.env.CALLEGA_BASE_PORT ||= String(TEST_BASE_PORT);
  const basePort = readBasePort();
  assertToolsInstalled();
  await assertPortsFree(Object.values(getPorts(basePort)));

  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'callega-test-'));
  const backendStarted = startBackend({ basePort, dataDirectory });
  try {
    await Promise.all([backendStarted, runSequences(sequences, backendStarted)]);
  } finally {
    abortController.abort();
    // A failed start throws here, which keeps the log that its message names.
    const backend = await backendStarted;
    await backend.stop();
    await rm(dataDirectory, { recursive: true, force: true });
  }
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => abortController.abort());
}

await runScript(() => {
  const sequences = getSequences();
  const needsBackend = sequences.flat().some((name) => SUITES[name].needsBackend);
  if (!needsBackend) return runSequences(sequences);
  return printErrorsOnlyOnFailure(() => runWithBackend(sequences));
});
