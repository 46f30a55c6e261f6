import { watch } from 'chokidar';
import debounce from 'lodash.debounce';
import pLimit from 'p-limit';

import { REPOSITORY_DIRECTORY } from './paths';
import type { Backend } from './startBackend';

const DEBOUNCE_MS = 500;
const SOURCE_DIRECTORIES = [
  'apps/functions/src',
  'packages/core/src',
  'dev/functions',
  'dev/fakes/functions',
];

async function rebuildFunctions(backend: Backend): Promise<void> {
  try {
    await backend.rebuildFunctions();
    console.log('Functions rebuilt.');
  } catch {
    // esbuild has printed the error with its location.
    console.error('Functions were not rebuilt.');
  }
}

/** Rebuilds the Functions after each source change, until `signal` aborts. */
export function watchFunctions(backend: Backend, signal: AbortSignal): void {
  const runSerially = pLimit(1);
  const scheduleRebuild = debounce(() => runSerially(rebuildFunctions, backend), DEBOUNCE_MS);
  const watcher = watch(SOURCE_DIRECTORIES, {
    cwd: REPOSITORY_DIRECTORY,
    ignored: /\.test\.ts$/,
    ignoreInitial: true,
  });
  watcher.on('all', scheduleRebuild);
  signal.addEventListener('abort', () => {
    scheduleRebuild.cancel();
    void watcher.close();
  });
}
