import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { synthesizeVoice } from '@callega/dev/fakes/functions/synthesizeVoice';
import { AGENCY } from '@callega/dev/seed/organizations';
import { readBasePort } from '@callega/dev/stack/readBasePort';
import { startBackend } from '@callega/dev/stack/startBackend';
import { getDurationMs } from '@callega/functions/src/audio/PcmAudio';
import { resampleAudio } from '@callega/functions/src/audio/resample';
import { encodeWav } from '@callega/functions/src/audio/wav';
import { beforeAll, expect, test } from 'vitest';

import { createNoise, mixAudio } from '../support/audioSignals';
import { startPocketsphinxServer } from '../support/pocketsphinxServer';

const BASE_PORT = readBasePort(24_000);

const CONVERSATION = [
  ['user', 'How many hours a week do you want to work?'],
  ['remote', 'I want to work thirty two hours a week.'],
  ['user', 'And how long are you willing to travel?'],
  ['remote', 'I can travel forty minutes.'],
] as const;

let dataDirectory: string;

beforeAll(async () => {
  dataDirectory = await mkdtemp(join(tmpdir(), 'callega-speech-'));
  const recognizer = await startPocketsphinxServer();
  const env = { TRANSCRIBER_URL: recognizer.url };
  const backend = await startBackend({ basePort: BASE_PORT, dataDirectory, env });
  await backend.devClient.createOrganization(AGENCY);
  return async () => {
    await backend.stop();
    await recognizer.stop();
    await rm(dataDirectory, { recursive: true });
  };
});

async function synthesizeConversation() {
  const turns = [];
  let startMs = 500;
  for (const [speaker, text] of CONVERSATION) {
    const audio = await synthesizeVoice(text, 'en', speaker);
    turns.push({ speaker, startMs, audio });
    startMs += getDurationMs(audio) + 300;
  }
  return [
    mixAudio(
      turns.filter(({ speaker }) => speaker === 'user'),
      startMs,
    ),
    mixAudio(
      turns.filter(({ speaker }) => speaker === 'remote'),
      startMs,
    ),
  ];
}

async function runUploadCommand(fileContent: Uint8Array | string) {
  const filePath = join(dataDirectory, 'recording.wav');
  await writeFile(filePath, fileContent);
  const { stdout } = await promisify(execFile)(
    'npm',
    ['run', '--silent', 'dev:upload-recording', '--', filePath],
    { env: { ...process.env, CALLEGA_BASE_PORT: String(BASE_PORT) } },
  );
  return JSON.parse(stdout);
}

test.each([16_000, 44_100])(
  'gets the spoken hours and travel time from a %i Hz recording',
  async (sampleRate) => {
    const channels = await synthesizeConversation();

    const result = await runUploadCommand(
      encodeWav(channels.map((channel) => resampleAudio(channel, sampleRate))),
    );

    expect(result).toMatchObject({
      language: 'en',
      turns: CONVERSATION.map(([speaker]) => ({ speaker })),
      summary: { hoursPerWeek: 32, travelTimeMin: 40 },
    });
  },
);

test('gets no transcript and no summary from a minute of line noise', async () => {
  const noise = createNoise(60_000);

  const result = await runUploadCommand(encodeWav([noise, noise]));

  expect(result).toEqual({ language: null, turns: [], summary: null });
});

test('names the cause when the file is not a WAV file', async () => {
  await expect(runUploadCommand('This is a text file.')).rejects.toThrow('RIFF WAVE header');
});
