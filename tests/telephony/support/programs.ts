import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';
import { connect } from 'node:net';

import { waitUntil } from './waitUntil';

/** Debian installs Kamailio and nginx outside an ordinary user's PATH. */
const ENV = { ...process.env, PATH: `${process.env.PATH}:/usr/sbin` };

const PROGRAM_NAMES = `baresip firebase java kamailio nginx openssl pocketsphinx_batch rtpengine
  setpriv turnserver weed`.split(/\s+/);

export function getMissingProgramsMessage() {
  const missingNames = PROGRAM_NAMES.filter(
    (name) => spawnSync('which', [name], { env: ENV }).status !== 0,
  );
  if (missingNames.length === 0) return null;
  return `Real calls on loopback need these programs on PATH: ${missingNames.join(', ')}`;
}

export async function isPortOpen(host: string, port: number) {
  const socket = connect(port, host);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

interface ProgramOptions {
  command: string[];
  logPath: string;
  isReady(log: string): boolean | Promise<boolean>;
  env?: NodeJS.ProcessEnv;
  stopSignal?: NodeJS.Signals;
}

export async function startProgram(options: ProgramOptions) {
  const { command, logPath, isReady, env, stopSignal = 'SIGTERM' } = options;
  const logDescriptor = openSync(logPath, 'w');
  // The parent-death signal ends the program even when the test process is killed.
  const child = spawn('setpriv', [`--pdeathsig=${stopSignal}`, ...command], {
    stdio: ['ignore', logDescriptor, logDescriptor],
    env: { ...ENV, ...env },
    // Kamailio signals its whole process group when it exits.
    detached: true,
  });
  closeSync(logDescriptor);
  const exited = once(child, 'exit');

  function readLog() {
    return readFileSync(logPath, 'utf8');
  }

  async function stop() {
    child.kill(stopSignal);
    await exited;
  }

  await waitUntil(`${command[0]} is ready (see ${logPath})`, () => {
    if (child.exitCode !== null) throw new Error(`${command[0]} exited:\n${readLog()}`);
    return isReady(readLog());
  });
  return { readLog, stop };
}
