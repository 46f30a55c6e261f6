import { once } from 'node:events';

import { FileClock } from '../fakes/functions/FileClock';
import { createDevGatewayClient } from '../functions/createDevGatewayClient';
import type { SignInCode } from '../shared/devApi';
import { getPorts } from '../shared/ports';
import { createApiHandlers } from './createApiHandlers';
import { createHttpApp } from './createHttpApp';
import { DevState } from './DevState';
import { EventLog } from './EventLog';
import { postToFunction } from './postToFunction';
import { startMailInbox } from './startMailInbox';
import { startRecorder } from './telephony/startRecorder';
import { TelephonySimulator } from './telephony/TelephonySimulator';

const SCHEDULE_INTERVAL_MS = 15_000;

interface DevServerOptions {
  basePort: number;
  dataDirectory: string;
  listenHost: string;
  onSignInCode?(signInCode: SignInCode): void;
}

function reportError(error: unknown): void {
  console.error(`Dev server: ${String(error)}`);
}

/** Starts everything that surrounds Firebase in production. Returns a function that stops it. */
export async function startDevServer(options: DevServerOptions): Promise<() => Promise<void>> {
  const { basePort, dataDirectory, listenHost } = options;
  const ports = getPorts(basePort);
  const state = new DevState(dataDirectory);
  const clock = new FileClock(dataDirectory);
  const eventLog = new EventLog();
  const gatewayClient = createDevGatewayClient(basePort);

  const inbox = await startMailInbox(ports.smtp, options.onSignInCode);
  const recorder = await startRecorder(gatewayClient, dataDirectory);
  const simulator = new TelephonySimulator(
    {
      gatewayClient,
      recorder,
      clock,
      reportError,
      publishEvent: (event) => eventLog.publishEvent(event),
    },
    (orgId) => state.getCallControls(orgId),
  );

  // The Functions emulator never fires `onSchedule`.
  async function runScheduledJobs(): Promise<void> {
    await postToFunction(basePort, 'runScheduledJobs');
  }
  const timer = setInterval(() => runScheduledJobs().catch(reportError), SCHEDULE_INTERVAL_MS);

  const services = {
    basePort,
    state,
    clock,
    eventLog,
    inbox,
    recorder,
    simulator,
    runScheduledJobs,
  };
  const app = createHttpApp(createApiHandlers(services), dataDirectory);
  const httpServer = app.listen(ports.devServer, listenHost);
  await once(httpServer, 'listening');

  return async () => {
    clearInterval(timer);
    await simulator.hangUpAllCalls();
    await Promise.all([recorder.stop(), inbox.stop()]);
    httpServer.close();
    httpServer.closeAllConnections();
  };
}
