import { readFileSync } from 'node:fs';
import { readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { encodeWav } from '@callega/functions/src/audio/wav';
import { PARAMETER_NAMES, SECRET_NAMES } from '@callega/functions/src/environment';
import { expect, test } from 'vitest';

import { createTone } from '../../tests/support/audioSignals';
import { createTemporaryDirectory } from '../../tests/support/temporaryDirectory';
import { parseSettings } from './settings';
import { writeConfiguration } from './writeConfiguration';

function readRepositoryFile(filePath: string) {
  return readFileSync(path.join(import.meta.dirname, '../..', filePath), 'utf8');
}

const EXAMPLE_ENV = parseEnv(readRepositoryFile('gateway/.env.example'));
const COMPLETE_ENV = {
  ...EXAMPLE_ENV,
  TRUNK_PASSWORD: 'pa$$word$&',
  GATEWAY_SECRET: 'a'.repeat(32),
  SIP_CREDENTIAL_SECRET: 'b'.repeat(32),
  TURN_SECRET: 'c'.repeat(32),
};

const NOTICE = encodeWav([createTone(2000, 440)]);

async function configureGateway(notice = NOTICE) {
  const directory = await createTemporaryDirectory();
  const noticePath = path.join(directory, 'notice.wav');
  await writeFile(noticePath, notice);
  const env = { ...COMPLETE_ENV, NOTICE_FILE_EN: noticePath, NOTICE_FILE_NL: noticePath };
  await writeConfiguration(parseSettings(env), directory);
  return path.join(directory, 'kamailio/settings.cfg');
}

test('names every secret that the example file leaves empty', () => {
  expect(() => parseSettings(EXAMPLE_ENV)).toThrow(
    /Missing setting.*TRUNK_PASSWORD.*GATEWAY_SECRET.*SIP_CREDENTIAL_SECRET.*TURN_SECRET/s,
  );
});

test('accepts trunk networks with spaces and single addresses', () => {
  const settings = parseSettings({
    ...COMPLETE_ENV,
    TRUNK_NETWORKS: ' 192.0.2.0/24 , 198.51.100.7',
  });

  expect(settings.TRUNK_NETWORKS).toEqual(['192.0.2.0/24', '198.51.100.7/32']);
});

test.each([
  ['TRUNK_PASSWORD', 'quote"inside'],
  ['TRUNK_NETWORKS', 'trunk.example.com'],
  ['NOTICE_FILE_EN', '/etc/my notice.wav'],
  ['TURN_SECRET', 'short'],
  ['SIP_PORT', '70000'],
])('rejects %s=%s', (name, value) => {
  expect(() => parseSettings({ ...COMPLETE_ENV, [name]: value })).toThrow(name);
});

test('docs/deployment.md describes every setting of the gateway, Functions and the app', () => {
  const names = [
    ...Object.keys(parseSettings(COMPLETE_ENV)),
    ...PARAMETER_NAMES,
    ...SECRET_NAMES,
    ...Object.keys(parseEnv(readRepositoryFile('apps/mobile/.env.example'))),
  ];

  const manual = readRepositoryFile('docs/deployment.md');

  expect(names.filter((name) => !manual.includes(`\`${name}\``))).toEqual([]);
});

test('writes a setting literally', async () => {
  const settingsPath = await configureGateway();

  expect(await readFile(settingsPath, 'utf8')).toContain('TRUNK_PASSWORD "pa$$word$&"');
});

test('denies other users access to the secrets', async () => {
  const settingsPath = await configureGateway();

  expect((await stat(settingsPath)).mode & 0o007).toBe(0);
});

test('rejects a notice that is not a WAV file', async () => {
  await expect(configureGateway(Buffer.from('{"error":"unknown voice"}'))).rejects.toThrow(
    'is not a WAV file',
  );
});

test.each([0, 11_000])('rejects a notice of %i ms', async (durationMs) => {
  await expect(configureGateway(encodeWav([createTone(durationMs, 440)]))).rejects.toThrow(
    'must last from 1 to 10000 ms',
  );
});

test('accepts a short beep as a notice', async () => {
  await expect(configureGateway(encodeWav([createTone(200, 1400)]))).resolves.toBeDefined();
});

test('rejects a notice that ends inside its header', async () => {
  await expect(configureGateway(NOTICE.subarray(0, 24))).rejects.toThrow('is not a WAV file');
});

test('accepts a notice whose first chunk is padding', async () => {
  const paddingChunk = Buffer.alloc(8 + 200_000);
  paddingChunk.write('JUNK');
  paddingChunk.writeUInt32LE(200_000, 4);
  const notice = Buffer.concat([NOTICE.subarray(0, 12), paddingChunk, NOTICE.subarray(12)]);

  await expect(configureGateway(notice)).resolves.toBeDefined();
});
