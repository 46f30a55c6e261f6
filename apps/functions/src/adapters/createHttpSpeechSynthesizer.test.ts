import { json } from 'node:stream/consumers';

import { expect, onTestFinished, test } from 'vitest';

import { createTone } from '../../../../tests/support/audioSignals';
import { startLoopbackServer } from '../../../../tests/support/loopbackServer';
import { encodeWav } from '../audio/wav';
import { createHttpSpeechSynthesizer } from './createHttpSpeechSynthesizer';

const AUDIO = createTone(500, 440, 24_000);

function sendAudio(response) {
  response.end(encodeWav([AUDIO]));
}

function sendError(response) {
  response.writeHead(503).end('Loading');
}

async function startSynthesizer(respond, options = {}) {
  const requests = [];
  const { url, stop } = await startLoopbackServer(async (request, response) => {
    requests.push({ authorization: request.headers.authorization, body: await json(request) });
    respond(response, requests.length);
  });
  onTestFinished(stop);
  const settings = {
    url,
    apiKey: 'key',
    model: 'tts',
    voices: { en: 'amy', nl: 'pim' },
    retryDelayMs: 1,
  };
  return { synthesizer: createHttpSpeechSynthesizer({ ...settings, ...options }), requests };
}

test('requests a WAV file in the voice of the language', async () => {
  const { synthesizer, requests } = await startSynthesizer(sendAudio);

  await synthesizer.synthesizeSpeech('Spreek ik met Zoë?', 'nl');

  expect(requests).toEqual([
    {
      authorization: 'Bearer key',
      body: { model: 'tts', input: 'Spreek ik met Zoë?', voice: 'pim', response_format: 'wav' },
    },
  ]);
});

test('returns the audio at the sample rate of the server', async () => {
  const { synthesizer } = await startSynthesizer(sendAudio);

  expect(await synthesizer.synthesizeSpeech('Hello', 'en')).toEqual(AUDIO);
});

test('retries a failed request once', async () => {
  const { synthesizer } = await startSynthesizer((response, requestCount) =>
    requestCount === 1 ? sendError(response) : sendAudio(response),
  );

  expect(await synthesizer.synthesizeSpeech('Hello', 'en')).toEqual(AUDIO);
});

test('names the status of a lasting failure', async () => {
  const { synthesizer } = await startSynthesizer(sendError);

  await expect(synthesizer.synthesizeSpeech('Hello', 'en')).rejects.toThrow('status 503: Loading');
});

test('rejects a response that is not a WAV file', async () => {
  const { synthesizer } = await startSynthesizer((response) =>
    response.end('{"error":"Unknown voice"}'),
  );

  await expect(synthesizer.synthesizeSpeech('Hello', 'en')).rejects.toThrow('RIFF WAVE');
});

test('times out when the server does not respond', async () => {
  const { synthesizer } = await startSynthesizer(() => {}, { timeoutMs: 20 });

  await expect(synthesizer.synthesizeSpeech('Hello', 'en')).rejects.toThrow('timeout');
});

test('requests a text once per language', async () => {
  const { synthesizer, requests } = await startSynthesizer(sendAudio);

  for (const language of ['en', 'nl', 'en']) await synthesizer.synthesizeSpeech('Sorry', language);

  expect(requests.map(({ body }) => body.voice)).toEqual(['amy', 'pim']);
});

test('requests a text again after 100 other texts', async () => {
  const { synthesizer, requests } = await startSynthesizer(sendAudio);
  const otherTexts = Array.from({ length: 100 }, (_, index) => `${index}`);

  for (const text of ['Hello', ...otherTexts, 'Hello']) {
    await synthesizer.synthesizeSpeech(text, 'en');
  }

  expect(requests).toHaveLength(102);
});

test('retries silent audio instead of keeping it', async () => {
  const silence = { ...AUDIO, samples: new Int16Array(AUDIO.samples.length) };
  const { synthesizer } = await startSynthesizer((response, requestCount) =>
    response.end(encodeWav([requestCount === 1 ? silence : AUDIO])),
  );

  expect(await synthesizer.synthesizeSpeech('Hello', 'en')).toEqual(AUDIO);
});
