import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { getPorts } from '../shared/ports';
import { REPOSITORY_DIRECTORY } from './paths';

const CONNECT_RETRY_DELAY_MS = 250;
const MAX_WORKER_COUNT = 8;

export interface Expo {
  webUrl: string;
  expoGoUrl: string | null;
  /** Resolves when Metro has built the web bundle, so that the first page load is fast. */
  webBundleBuilt: Promise<void>;
  /** Resolves when Expo has exited, for any reason. */
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

async function fetchWhenListening(url: string): Promise<Response> {
  for (;;) {
    const response = await fetch(url).catch(() => null);
    if (response !== null) return response;
    await delay(CONNECT_RETRY_DELAY_MS);
  }
}

async function buildWebBundle(webUrl: string): Promise<void> {
  const html = await (await fetchWhenListening(webUrl)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (bundlePath === undefined) throw new Error(`The page at ${webUrl} has no script`);
  await (await fetch(new URL(bundlePath, webUrl))).arrayBuffer();
}

/** Serves the dev entry point. With `lanHost`, it also serves Expo Go and prints the phone's log. */
export function startExpo(basePort: number, lanHost: string | undefined): Expo {
  const port = getPorts(basePort).expo;
  const webUrl = `http://localhost:${port}`;
  const isLan = lanHost !== undefined;
  const options = [
    '--go',
    isLan ? '--lan' : '--localhost',
    `--port=${port}`,
    // Metro's default leaves one of two cores idle during the first bundle.
    `--max-workers=${Math.min(availableParallelism(), MAX_WORKER_COUNT)}`,
  ];
  const expo = spawn('expo', ['start', ...options], {
    cwd: path.join(REPOSITORY_DIRECTORY, 'dev'),
    stdio: ['ignore', isLan ? 'inherit' : 'ignore', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Otherwise Expo downloads its debugger at startup and announces itself over Bonjour.
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_BASE_PORT: String(basePort),
      REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
    },
  });
  const exited = once(expo, 'exit');

  return {
    webUrl,
    expoGoUrl: isLan ? `exp://${lanHost}:${port}` : null,
    exited,
    // Expo prints a build error itself, and the next edit may fix it.
    webBundleBuilt: buildWebBundle(webUrl).catch(() => undefined),

    async stop() {
      expo.kill();
      await exited;
    },
  };
}
