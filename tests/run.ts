// Usage: tests/run.ts [suite name] [arguments for that suite's test runner]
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

const SUITES = {
  unit: { runner: 'vitest', args: ['run', '--project=unit'], needsBackend: false },
  emulator: { runner: 'vitest', args: ['run', '--project=emulator'], needsBackend: true },
  rules: {
    runner: 'vitest',
    args: ['run', '--project=emulator', '--exclude={apps,dev}/**'],
    needsBackend: true,
  },
  components: {
    runner: 'jest',
    args: ['--testPathIgnorePatterns=/tests/acceptance/'],
    needsBackend: false,
  },
  acceptance: {
    runner: 'jest',
    args: ['--testPathIgnorePatterns=/apps/mobile/'],
    needsBackend: true,
  },
};
type SuiteName = keyof typeof SUITES;

/** The sequences run concurrently. `emulator` includes `rules`. */
const ALL_SEQUENCES: SuiteName[][] = [
  ['unit', 'emulator'],
  ['components', 'acceptance'],
];

const [selectedName, ...filterArgs] = process.argv.slice(2);
const abortController = new AbortController();

function getSequences(): SuiteName[][] {
  if (selectedName === undefined) return ALL_SEQUENCES;
  if (Object.hasOwn(SUITES, selectedName)) return [[selectedName as SuiteName]];
  const suiteNames = Object.keys(SUITES).join(', ');
  throw new StartupError(`The suite must be one of ${suiteNames}, received ${selectedName}`);
}

/** Returns true when the suite passed. Concurrent suites print their output when they end. */
async function runSuite(name: SuiteName, backend: Backend | undefined): Promise<boolean> {
  const { runner, args } = SUITES[name];
  const command = path.join(REPOSITORY_DIRECTORY, 'node_modules/.bin', runner);
  console.log(`Running the ${name} tests...`);
  const child = spawn(command, [...args, ...filterArgs], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, ...backend?.env },
    stdio: selectedName === undefined ? 'pipe' : 'inherit',
    signal: abortController.signal,
  });
  const outputChunks: Buffer[] = [];
  child.stdout?.on('data', (chunk) => outputChunks.push(chunk));
  child.stderr?.on('data', (chunk) => outputChunks.push(chunk));
  const [exitCode] = await once(child, 'close');
  console.log(
    `${Buffer.concat(outputChunks)}The ${name} tests ${exitCode === 0 ? 'passed' : 'failed'}.\n`,
  );
  return exitCode === 0;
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
