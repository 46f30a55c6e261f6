import { expect, onTestFinished, test } from 'vitest';

import { createVoice } from '../../../../tests/support/audioSignals';
import { readFormData, startLoopbackServer } from '../../../../tests/support/loopbackServer';
import { decodeWav } from '../audio/wav';
import { createHttpTranscriber } from './createHttpTranscriber';

const REQUEST = { audio: createVoice(500), language: null, callId: 'call-1' };

function respondWith(texts, language = 'dutch') {
  const segments = texts.map((text) => ({ start: 0.12, end: 0.48, text }));
  return (response) => response.end(JSON.stringify({ language, segments }));
}

/** Each request takes the next of `responders`; the last one answers all further requests. */
async function startTranscriber(responders, options = {}) {
  const forms = [];
  const server = await startLoopbackServer(async (request, response) => {
    forms.push(await readFormData(request));
    (responders[forms.length - 1] ?? responders.at(-1))(response);
  });
  onTestFinished(server.stop);
  const transcriber = createHttpTranscriber({ url: server.url, retryDelayMs: 1, ...options });
  return { transcriber, forms };
}

test('returns the language and the segments in milliseconds', async () => {
  const { transcriber } = await startTranscriber([respondWith([' Nee, 32.'])]);

  expect(await transcriber.transcribeAudio(REQUEST)).toEqual({
    language: 'nl',
    segments: [{ startMs: 120, endMs: 480, text: 'Nee, 32.' }],
  });
});

test('sends 16 kHz audio and asks for language detection', async () => {
  const { transcriber, forms } = await startTranscriber([respondWith([])]);

  await transcriber.transcribeAudio(REQUEST);

  const { file, ...fields } = Object.fromEntries(forms[0]);
  expect(fields).toMatchObject({ language: 'auto', response_format: 'verbose_json' });
  expect(decodeWav(new Uint8Array(await file.arrayBuffer()))).toMatchObject([
    { sampleRate: 16_000 },
  ]);
});

test('reports an unsupported language as null', async () => {
  const { transcriber } = await startTranscriber([respondWith(['Dankie.'], 'afrikaans')]);

  expect(await transcriber.transcribeAudio(REQUEST)).toMatchObject({ language: null });
});

test('drops sound annotations and subtitle credits', async () => {
  const texts = [
    ' [BLANK_AUDIO]',
    '(muziek)',
    '...',
    ' Ondertiteld door de Amara.org gemeenschap',
    '*hoest* Ja.',
  ];
  const { transcriber } = await startTranscriber([respondWith(texts)]);

  expect((await transcriber.transcribeAudio(REQUEST)).segments).toMatchObject([{ text: 'Ja.' }]);
});

test('rejects status 200 with an error', async () => {
  const { transcriber } = await startTranscriber([
    (response) => response.end('{"error":"failed to read audio data"}'),
  ]);

  await expect(transcriber.transcribeAudio(REQUEST)).rejects.toThrow('failed to read audio data');
});

test('retries after an error status and a closed connection', async () => {
  const { transcriber } = await startTranscriber([
    (response) => response.writeHead(503).end(),
    (response) => response.destroy(),
    respondWith(['Ja.']),
  ]);

  expect((await transcriber.transcribeAudio(REQUEST)).segments).toHaveLength(1);
});

test('retries after a response that breaks off', async () => {
  const { transcriber } = await startTranscriber([
    (response) => response.write('{"language":', () => response.destroy()),
    respondWith(['Ja.']),
  ]);

  expect((await transcriber.transcribeAudio(REQUEST)).segments).toHaveLength(1);
});

test('times out when the server does not respond', async () => {
  const server = await startLoopbackServer(() => {});
  onTestFinished(server.stop);
  const transcriber = createHttpTranscriber({ url: server.url, timeoutMs: 20, retryCount: 0 });

  await expect(transcriber.transcribeAudio(REQUEST)).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});

test('stops without a retry when the caller aborts', async () => {
  const controller = new AbortController();
  const { transcriber, forms } = await startTranscriber([() => controller.abort()]);

  const result = transcriber.transcribeAudio({ ...REQUEST, signal: controller.signal });

  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  expect(forms).toHaveLength(1);
});

test('keeps recognized speech out of the error for a response without segments', async () => {
  const { transcriber } = await startTranscriber([
    (response) => response.end('{"text":"Ik ben ziek"}'),
  ]);

  const error = await transcriber.transcribeAudio(REQUEST).catch(String);

  expect(error).toContain('returned no segments');
  expect(error).not.toContain('ziek');
});
