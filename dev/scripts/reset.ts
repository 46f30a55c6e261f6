import { rm } from 'node:fs/promises';

import { getPorts } from '../shared/ports';
import { getDataDirectory } from '../stack/paths';
import { isPortFree } from '../stack/prerequisites';
import { readBasePort } from '../stack/readBasePort';
import { StartupError } from '../stack/StartupError';
import { runScript } from './runScript';

await runScript(async () => {
  const basePort = readBasePort();
  if (!(await isPortFree(getPorts(basePort).firestore))) {
    throw new StartupError('Stop `npm run dev` first, because it saves its data when it exits.');
  }
  await rm(getDataDirectory(basePort), { recursive: true, force: true });
  console.log('The dev data is deleted. The next `npm run dev` starts from the seed.');
});
