import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { getOrganizationPath } from '@callega/core/documents';

import { LOOPBACK_HOST } from '../shared/ports';
import { DEV_PROJECT_ID } from '../shared/settings';
import type { Backend } from '../stack/startBackend';
import { AGENCY, EMPTY_ORGANIZATION } from './organizations';

async function isProvisioned({ ports }: Backend, orgId: string): Promise<boolean> {
  const projectUrl = `http://${LOOPBACK_HOST}:${ports.firestore}/v1/projects/${DEV_PROJECT_ID}`;
  const documentUrl = `${projectUrl}/databases/(default)/documents/${getOrganizationPath(orgId)}`;
  // "owner" is the Firestore emulator's documented administrator token.
  const response = await fetch(documentUrl, { headers: { Authorization: 'Bearer owner' } });
  await response.body?.cancel();
  return response.ok;
}

/** Provisions the organizations of the test logins, unless an earlier run did. */
export async function provisionSeedOrganizations(backend: Backend): Promise<void> {
  for (const organization of [AGENCY, EMPTY_ORGANIZATION]) {
    if (await isProvisioned(backend, organization.orgId)) continue;
    await backend.devClient.createOrganization(organization);
  }
}

/**
 * Adds the sample contacts, calls and tasks that the provisioned agency does not have yet. This
 * runs in a child process, because speech synthesis and audio encoding block the event loop.
 */
export async function seedAgency(backend: Backend, signal?: AbortSignal): Promise<void> {
  const child = fork(path.join(import.meta.dirname, 'seedProcess.ts'), {
    cwd: import.meta.dirname,
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, ...backend.env },
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    signal,
  });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`seedProcess ended with exitCode ${exitCode}`);
}
