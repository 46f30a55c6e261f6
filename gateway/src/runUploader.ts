import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { collectRecordings } from './collectRecordings';
import { createGatewayClient } from './gatewayClient';
import { parseSettings } from './settings';
import { createUploader } from './uploader';

const POLL_INTERVAL_MS = 500;

const settings = parseSettings(process.env);
const uploader = createUploader({
  client: createGatewayClient({ url: settings.GATEWAY_EVENT_URL, secret: settings.GATEWAY_SECRET }),
  spoolDirectory: path.join(settings.RECORDING_DIRECTORY, 'uploads'),
});

// Every step resumes from the files on disk, so a signal may end this process at any point.
await uploader.start();
console.log(`Watching ${settings.RECORDING_DIRECTORY} for finished recordings`);
for (;;) {
  await collectRecordings(settings.RECORDING_DIRECTORY, uploader);
  await delay(POLL_INTERVAL_MS);
}
