import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { parseSettings } from '@callega/gateway/src/settings';
import { writeConfiguration } from '@callega/gateway/src/writeConfiguration';

import { CARRIER_ADDRESS, GATEWAY_ADDRESS, GATEWAY_PORTS } from './addresses';
import { createToneFile, NOTICE_DURATION_MS, TONE_HZ } from './audio';
import { isPortOpen, startProgram } from './programs';
import { TRUNK_PASSWORD } from './startCarrier';

const UPLOADER_PATH = path.join(import.meta.dirname, '../../../gateway/src/runUploader.ts');

/** Writes the files that the settings name. `sharedEnv` has the URL, secrets and certificate. */
async function createSettings(directory: string, sharedEnv: NodeJS.ProcessEnv) {
  const env = {
    ...sharedEnv,
    ...Object.fromEntries(Object.entries(GATEWAY_PORTS).map(([name, port]) => [name, `${port}`])),
    SIP_DOMAIN: GATEWAY_ADDRESS,
    LISTEN_ADDRESS: GATEWAY_ADDRESS,
    PUBLIC_ADDRESS: GATEWAY_ADDRESS,
    TRUNK_HOST: CARRIER_ADDRESS,
    TRUNK_NETWORKS: `127.0.1.0/24,${CARRIER_ADDRESS}`,
    TRUNK_USERNAME: 'callega',
    TRUNK_PASSWORD,
    NOTICE_FILE_EN: path.join(directory, 'notice-en.wav'),
    NOTICE_FILE_NL: path.join(directory, 'notice-nl.wav'),
    RECORDING_DIRECTORY: path.join(directory, 'recordings'),
  };
  await mkdir(directory, { recursive: true });
  await writeFile(env.NOTICE_FILE_EN, createToneFile(TONE_HZ.englishNotice, NOTICE_DURATION_MS));
  await writeFile(env.NOTICE_FILE_NL, createToneFile(TONE_HZ.dutchNotice, NOTICE_DURATION_MS));
  return env;
}

/** The production file is a server block, which the main configuration of the host includes. */
async function startNginx(directory: string) {
  const temporaryPaths = ['client_body', 'fastcgi', 'proxy', 'scgi', 'uwsgi'].map(
    (name) => `${name}_temp_path ${directory}/nginx-temp;`,
  );
  const mainConfig = `daemon off; master_process off; pid ${directory}/nginx.pid; events {}
    http { ${temporaryPaths.join(' ')} proxy_bind ${GATEWAY_ADDRESS}; include nginx.conf; }`;
  await writeFile(`${directory}/nginx-main.conf`, mainConfig);
  return startProgram({
    command: ['nginx', '-e', 'stderr', '-c', `${directory}/nginx-main.conf`],
    logPath: path.join(directory, 'nginx.log'),
    isReady: () => isPortOpen(GATEWAY_ADDRESS, GATEWAY_PORTS.WEBSOCKET_PORT),
  });
}

/** Runs the programs of the gateway host with the production configuration. */
export async function startGateway(parentDirectory: string, sharedEnv: NodeJS.ProcessEnv) {
  const directory = path.join(parentDirectory, 'gateway');
  const env = await createSettings(directory, sharedEnv);
  await writeConfiguration(parseSettings(env), directory);

  const rtpengine = await startProgram({
    command: ['rtpengine', '-f', '-E', `--config-file=${directory}/rtpengine.conf`],
    logPath: path.join(directory, 'rtpengine.log'),
    isReady: () => existsSync(path.join(env.RECORDING_DIRECTORY, 'tmp')),
    stopSignal: 'SIGKILL',
  });
  const coturn = await startProgram({
    command: [
      ...['turnserver', '-c', `${directory}/turnserver.conf`, '--allow-loopback-peers'],
      ...[`--pidfile=${directory}/turnserver.pid`, `--db=${directory}/turnserver.db`],
    ],
    logPath: path.join(directory, 'turnserver.log'),
    isReady: () => isPortOpen(GATEWAY_ADDRESS, GATEWAY_PORTS.TURN_PORT),
    stopSignal: 'SIGKILL',
  });
  const kamailio = await startProgram({
    command: ['kamailio', '-DD', '-E', '-Y', directory, '-f', `${directory}/kamailio/kamailio.cfg`],
    logPath: path.join(directory, 'kamailio.log'),
    isReady: () => isPortOpen('127.0.0.1', GATEWAY_PORTS.KAMAILIO_WEBSOCKET_PORT),
  });
  const nginx = await startNginx(directory);
  const uploader = await startProgram({
    command: [process.execPath, '--import', 'tsx', UPLOADER_PATH],
    env,
    logPath: path.join(directory, 'uploader.log'),
    isReady: (log) => log.includes('Watching'),
  });

  return {
    recordingDirectory: env.RECORDING_DIRECTORY,
    async stop() {
      await Promise.all(
        [uploader, nginx, kamailio, coturn, rtpengine].map((program) => program.stop()),
      );
    },
  };
}
