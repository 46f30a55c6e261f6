import { createHttpTranscriber } from '@callega/functions/src/adapters/createHttpTranscriber';
import { createSmtpMailer } from '@callega/functions/src/adapters/createSmtpMailer';
import type { Dependencies } from '@callega/functions/src/services/Dependencies';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createFakeAiCallServices } from '../fakes/functions/createFakeAiCallServices';
import { FakePushSender } from '../fakes/functions/FakePushSender';
import { FakeRecordingStore } from '../fakes/functions/FakeRecordingStore';
import { FakeTranscriber } from '../fakes/functions/FakeTranscriber';
import { FileClock } from '../fakes/functions/FileClock';
import { createDevClient } from '../shared/devClient';
import { getPorts, LOOPBACK_HOST } from '../shared/ports';
import { DEV_PROJECT_ID, DEV_SETTINGS } from '../shared/settings';
import { createDevGatewayClient } from './createDevGatewayClient';
import { initializeEmulatorApp } from './initializeEmulatorApp';
import { readStackSettings } from './stackSettings';

/** Call once per process: the fake dialer and the live transcriber share memory. */
export function createDevDependencies(): Dependencies {
  const { basePort, dataDirectory, publicHost } = readStackSettings();
  const ports = getPorts(basePort);
  const app = initializeEmulatorApp(DEV_PROJECT_ID);
  const clock = new FileClock(dataDirectory);
  const devClient = createDevClient({ basePort });
  const transcriberUrl = process.env.TRANSCRIBER_URL;

  return {
    settings: DEV_SETTINGS,
    firestore: getFirestore(app),
    auth: getAuth(app),
    clock,
    mailer: createSmtpMailer({
      url: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
      from: 'Callega <no-reply@callega.example>',
    }),
    pushSender: new FakePushSender(devClient),
    recordingStore: new FakeRecordingStore({
      dataDirectory,
      baseUrl: `http://${publicHost}:${ports.devServer}`,
    }),
    transcriber: transcriberUrl
      ? createHttpTranscriber({ url: transcriberUrl })
      : new FakeTranscriber({ dataDirectory }),
    ...createFakeAiCallServices({
      gatewayClient: createDevGatewayClient(basePort),
      dataDirectory,
      clock,
      async getScenario({ orgId }) {
        const controls = await devClient.getCallControls({ orgId });
        return { scenarioName: controls.candidateScenario, speedFactor: controls.aiSpeedFactor };
      },
    }),
  };
}
