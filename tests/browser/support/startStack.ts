import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { provisionSeedOrganizations, seedAgency } from '@callega/dev/seed/seedBackend';
import { startBackend } from '@callega/dev/stack/startBackend';
import { startExpo } from '@callega/dev/stack/startExpo';

import { BASE_PORT, START_TIME } from './settings';

/** Starts the same stack as `npm run dev`, with temporary data, and returns its teardown. */
export default async function startStack() {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'callega-browser-'));
  const backend = await startBackend({ basePort: BASE_PORT, dataDirectory });
  Object.assign(process.env, backend.env);
  await backend.devClient.setClock({ time: START_TIME });
  await provisionSeedOrganizations(backend);

  const expo = startExpo(BASE_PORT, undefined);
  await Promise.all([seedAgency(backend), expo.webBundleBuilt]);

  return async () => {
    await Promise.all([expo.stop(), backend.stop()]);
    await rm(dataDirectory, { recursive: true, force: true });
  };
}
