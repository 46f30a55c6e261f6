import { onTestFinished } from 'vitest';

import { createSyncProject, type SeedDocuments } from './createSyncProject';

/** Creates a project for the current test, and a phone of user-1 that has loaded it. */
export async function setUpSync(seed?: SeedDocuments) {
  const project = await createSyncProject(seed);
  onTestFinished(() => project.dispose());
  return { project, phone: await project.startPhone() };
}
