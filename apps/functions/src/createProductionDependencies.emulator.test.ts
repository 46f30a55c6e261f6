import { initializeEmulatorApp } from '@callega/dev/functions/initializeEmulatorApp';
import { afterEach, expect, test, vi } from 'vitest';

import { buildProductionEnvironment } from '../../../tests/support/productionEnvironment';
import { createProductionDependencies } from './createProductionDependencies';

const dependencies = createProductionDependencies(
  initializeEmulatorApp('demo-production-dependencies'),
  buildProductionEnvironment({
    TRANSCRIBER_URL: 'http://127.0.0.1/recordings',
    LIVE_TRANSCRIBER_URL: 'http://127.0.0.1/live',
  }),
);

afterEach(() => {
  vi.restoreAllMocks();
});

test.each([
  ['transcriber', 'http://127.0.0.1/recordings'],
  ['liveTranscriber', 'http://127.0.0.1/live'],
] as const)('points %s at %s with the API key', async (serviceName, expectedUrl) => {
  const response = Response.json({ language: 'english', segments: [] });
  const fetchSpy = vi.spyOn(globalThis, 'fetch').mockResolvedValue(response);
  const audio = { sampleRate: 16_000, samples: new Int16Array(16_000) };

  await dependencies[serviceName].transcribeAudio({ audio, language: 'en', callId: 'call-1' });

  expect(fetchSpy).toHaveBeenCalledExactlyOnceWith(
    expectedUrl,
    expect.objectContaining({ headers: { Authorization: 'Bearer speech-api-key' } }),
  );
});

test('signs download URLs for the configured bucket', async () => {
  const url = new URL(await dependencies.recordingStore.createDownloadUrl('call.m4a', 60));

  expect(url.origin + url.pathname).toBe('https://127.0.0.1/callega-recordings/call.m4a');
  expect(url.searchParams.get('X-Amz-Credential')).toMatch(/^callega\/\d{8}\/us-east-1\//);
});
