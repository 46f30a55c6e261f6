import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { AwsClient } from 'aws4fetch';

import { OBJECT_STORE_PORT } from './addresses';
import { isPortOpen, startProgram } from './programs';

export const OBJECT_STORE_ENV = {
  S3_ENDPOINT: `http://127.0.0.1:${OBJECT_STORE_PORT}`,
  S3_BUCKET: 'recordings',
  S3_REGION: 'us-east-1',
  S3_ACCESS_KEY_ID: 'callega',
  S3_SECRET_ACCESS_KEY: 's3-secret-access-key',
};

const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = OBJECT_STORE_ENV;

/** Creates the bucket if it is absent. The port opens before the store can write an object. */
async function isWritable() {
  if (!(await isPortOpen('127.0.0.1', OBJECT_STORE_PORT))) return false;
  const client = new AwsClient({ accessKeyId, secretAccessKey, service: 's3', retries: 0 });
  const bucketUrl = `${OBJECT_STORE_ENV.S3_ENDPOINT}/${OBJECT_STORE_ENV.S3_BUCKET}`;
  await client.fetch(bucketUrl, { method: 'PUT' });
  const response = await client.fetch(`${bucketUrl}/probe`, { method: 'PUT', body: 'probe' });
  return response.ok;
}

/** Runs SeaweedFS. After `stop()`, `start()` continues with the same data. */
export async function startObjectStore(parentDirectory: string) {
  const directory = path.join(parentDirectory, 'object-store');
  const credentials = [{ accessKey: accessKeyId, secretKey: secretAccessKey }];
  const identities = [{ name: 'callega', credentials, actions: ['Admin', 'Read', 'Write'] }];
  await mkdir(directory);
  await writeFile(path.join(directory, 's3.json'), JSON.stringify({ identities }));

  const portOptions = ['s3', 'master', 'volume', 'filer']
    .flatMap((service) => [`-${service}.port`, `-${service}.port.grpc`])
    .map((option, index) => `${option}=${OBJECT_STORE_PORT + index}`);
  const options = {
    command: [
      ...['weed', 'server', `-dir=${directory}`, '-ip=127.0.0.1', '-ip.bind=127.0.0.1'],
      ...['-master.telemetry=false', '-master.volumeSizeLimitMB=64', '-volume.max=32'],
      ...['-master.peers=none', '-volume.minFreeSpace=0'],
      ...['-s3', `-s3.config=${directory}/s3.json`, '-s3.port.iceberg=0', ...portOptions],
    ],
    logPath: path.join(directory, 'weed.log'),
    isReady: isWritable,
    stopSignal: 'SIGKILL' as const,
  };

  let program = await startProgram(options);
  return {
    stop: () => program.stop(),
    async start() {
      program = await startProgram(options);
    },
  };
}
