import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';

import { LOOPBACK_HOST } from '../shared/ports';
import { StartupError } from './StartupError';

function isCommandSuccessful(command: string): boolean {
  return spawnSync(command, { shell: true, stdio: 'ignore' }).status === 0;
}

export function assertToolsInstalled(): void {
  if (!isCommandSuccessful('command -v firebase')) {
    throw new StartupError('The Firebase CLI is not on PATH: npm install -g firebase-tools');
  }
  // macOS has a `java` on PATH that fails when no runtime is installed.
  if (!isCommandSuccessful('java -version')) {
    throw new StartupError('Java is not on PATH: install a JDK for the Firestore emulator.');
  }
}

export function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, LOOPBACK_HOST, () => server.close(() => resolve(true)));
  });
}

export async function assertPortsFree(ports: number[]): Promise<void> {
  for (const port of ports) {
    if (!(await isPortFree(port))) {
      throw new StartupError(
        `Port ${port} is in use: stop the program that uses it, or set CALLEGA_BASE_PORT.`,
      );
    }
  }
}
