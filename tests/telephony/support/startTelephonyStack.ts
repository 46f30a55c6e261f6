import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { json } from 'node:stream/consumers';

import { initializeEmulatorApp } from '@callega/dev/functions/initializeEmulatorApp';
import { DEV_PROJECT_ID } from '@callega/dev/shared/settings';
import { startBackend } from '@callega/dev/stack/startBackend';
import type { IncomingCallPush } from '@callega/functions/src/services/PushSender';
import { getFirestore } from 'firebase-admin/firestore';

import { startLoopbackServer } from '../../support/loopbackServer';
import { buildProductionEnvironment } from '../../support/productionEnvironment';
import { BACKEND_BASE_PORT, GATEWAY_ADDRESS, GATEWAY_PORTS } from './addresses';
import { createCertificate } from './createCertificate';
import { createOrganization } from './createOrganization';
import { launchPhones } from './launchPhones';
import type { ResourceGroup } from './resourceGroup';
import { startCarrier } from './startCarrier';
import { startFunctionsProxy } from './startFunctionsProxy';
import { startGateway } from './startGateway';
import { OBJECT_STORE_ENV, startObjectStore } from './startObjectStore';
import { type RemotePartyOptions, startRemoteParty } from './startRemoteParty';
import { startSpeechServers } from './startSpeechServers';

const TURN_URL = `turn:${GATEWAY_ADDRESS}:${GATEWAY_PORTS.TURN_PORT}`;
const SIP_ENV = {
  SIP_WEBSOCKET_URL: `wss://${GATEWAY_ADDRESS}:${GATEWAY_PORTS.WEBSOCKET_PORT}`,
  SIP_DOMAIN: GATEWAY_ADDRESS,
  TURN_URLS: `${TURN_URL}?transport=udp,${TURN_URL}?transport=tcp`,
};

async function startPushRelay() {
  const pushes: (IncomingCallPush & { token: string })[] = [];
  const server = await startLoopbackServer(async (request, response) => {
    pushes.push((await json(request)) as (typeof pushes)[number]);
    response.end();
  });
  return { ...server, pushes };
}

export type TelephonyStack = Awaited<ReturnType<typeof startTelephonyStack>>;

/** Starts everything that a call passes through. `directory` keeps the logs until the next run. */
export async function startTelephonyStack(directory: string, resources: ResourceGroup) {
  await rm(directory, { recursive: true, force: true });
  await mkdir(directory);
  const certificate = createCertificate(directory);
  const speechServers = resources.add(await startSpeechServers());
  const pushRelay = resources.add(await startPushRelay());
  const functionsProxy = resources.add(await startFunctionsProxy(certificate));
  const env = buildProductionEnvironment({
    ...SIP_ENV,
    ...OBJECT_STORE_ENV,
    ...speechServers.env,
    ...certificate.env,
  });

  const gatewayEnv = { ...env, GATEWAY_EVENT_URL: functionsProxy.url };
  const gateway = resources.add(await startGateway(directory, gatewayEnv));
  const [carrier, objectStore, phones, backend] = await Promise.all([
    startCarrier(directory).then(resources.add),
    startObjectStore(directory).then(resources.add),
    launchPhones().then(resources.add),
    startBackend({
      basePort: BACKEND_BASE_PORT,
      dataDirectory: path.join(directory, 'backend'),
      functionsEntry: path.join(import.meta.dirname, 'functionsEntry.ts'),
      env: { ...env, PUSH_RELAY_URL: pushRelay.url },
    }).then(resources.add),
  ]);
  await backend.warmFunctions(['handleGatewayEvent', 'getSipCredentials', 'startCall']);

  Object.assign(process.env, backend.env);
  const firestore = getFirestore(initializeEmulatorApp(DEV_PROJECT_ID));
  resources.add({ stop: () => firestore.terminate() });

  return {
    env,
    certificate,
    gateway,
    carrier,
    objectStore,
    functionsProxy,
    pushes: pushRelay.pushes,
    openPhone: phones.openPhone,
    createOrganization: () => createOrganization(firestore),
    startRemoteParty: (options?: RemotePartyOptions) => startRemoteParty(directory, options),
  };
}
