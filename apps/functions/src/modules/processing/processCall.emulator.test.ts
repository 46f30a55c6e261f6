import { describe, expect, test } from 'vitest';

import { createNoise, createVoice } from '../../../../../tests/support/audioSignals';
import { buildPcap, buildRtpPacket } from '../../../../../tests/support/pcap';
import {
  CALL_KEY,
  createProcessingBackend,
  SOURCE_KEY,
  TURNS,
  WAV_BYTES,
} from '../../../../../tests/support/processingBackend';
import { decodeWav, encodeWav } from '../../audio/wav';
import { encodeWavHeader } from '../../audio/wavHeader';
import { claimJob } from './jobs/jobDocuments';
import { getSavedChunks } from './recordingState';
import { handleRecordingUploaded } from './uploadEvents';

async function processRecording(bytes = WAV_BYTES) {
  const backend = await createProcessingBackend();
  await backend.uploadRecording(bytes);
  await backend.runAllJobs();
  return backend;
}

describe('a conversation', () => {
  test('gets a transcript, a summary, action items and a playback file', async () => {
    const backend = await processRecording();

    expect(await backend.readTurns()).toMatchObject(
      TURNS.map(({ speaker, text }) => ({ speaker, text })),
    );
    expect(await backend.readCall()).toMatchObject({
      processing: 'done',
      language: 'en',
      summary: { hoursPerWeek: 32 },
      recordingUrl: 'org-1/call-1.m4a',
      needsAttention: false,
    });
    expect(await backend.readCollection('actionItems')).toMatchObject([
      { ownerId: 'user-1', contactId: 'contact-1', source: 'ai', dueDate: '2027-01-13' },
    ]);
  });

  test('is summarized without waiting for the playback file', async () => {
    const backend = await createProcessingBackend();
    await backend.uploadRecording();

    await backend.runJob('transcript');

    expect(await backend.readCall()).toMatchObject({ processing: 'done', recordingUrl: null });
  });

  test('keeps no saved chunks once it has a transcript', async () => {
    const { dependencies } = await processRecording();

    expect((await getSavedChunks(dependencies.firestore, CALL_KEY).get()).size).toBe(0);
  });

  test('is transcribed once when its trigger is delivered twice', async () => {
    const backend = await createProcessingBackend();
    await backend.uploadRecording();
    backend.interceptNextRequest(() => backend.runJob('transcript'));

    await backend.runJob('transcript');

    expect(backend.transcribeAudio).toHaveBeenCalledTimes(2);
  });
});

describe('the language', () => {
  test('is detected by the first request only', async () => {
    const { transcribeAudio } = await processRecording();

    expect(transcribeAudio.mock.calls.map(([{ language }]) => language)).toEqual([null, 'en']);
  });

  test("is the organization's when the recognizer detects an unsupported one", async () => {
    const backend = await createProcessingBackend({}, { language: 'nl' });
    const segments = [{ startMs: 0, endMs: 1500, text: 'Hoeveel ure wil jy werk?' }];
    backend.transcribeAudio.mockResolvedValueOnce({ language: null, segments });
    await backend.uploadRecording();

    await backend.runJob('transcript');

    const languages = backend.transcribeAudio.mock.calls.map(([{ language }]) => language);
    expect(languages).toEqual([null, 'nl', 'nl']);
  });
});

describe('unusual audio', () => {
  test.each([
    ['a minute of line noise', encodeWav([createNoise(60_000), createNoise(60_000, 50)])],
    ['a file without samples', encodeWavHeader(2, 8000, 0)],
  ])('%s gives an empty transcript without a recognizer request', async (_, bytes) => {
    const backend = await processRecording(bytes);

    expect(backend.transcribeAudio).not.toHaveBeenCalled();
    expect(await backend.readTurns()).toEqual([]);
    expect(await backend.readCall()).toMatchObject({ processing: 'done', summary: null });
  });

  test.each([
    ['after', 1, 1000],
    ['during', 0, 9000],
  ])('a pcap with speech %s the notice takes %i requests', async (_, count, audioStartsAtMs) => {
    const backend = await createProcessingBackend();
    const payload = buildRtpPacket({ index: 0, samples: createVoice(200).samples });
    const pcap = buildPcap([{ receivedAtMs: 5000, destinationPort: 1, payload }]);
    backend.objects.set('org-1/call-1.pcap', pcap);
    const event = { type: 'recordingUploaded', format: 'pcap', ...CALL_KEY } as const;
    await handleRecordingUploaded(backend.dependencies, { ...event, audioStartsAtMs });

    await backend.runAllJobs();

    expect(backend.transcribeAudio).toHaveBeenCalledTimes(count);
    expect(await backend.readCall()).toMatchObject({ processing: 'done' });
  });

  test('a truncated file gives the turns that it holds', async () => {
    const backend = await processRecording(WAV_BYTES.subarray(0, 120_001));

    expect(await backend.readTurns()).toMatchObject([{ speaker: 'user' }, { speaker: 'remote' }]);
  });

  test.each([
    ['an empty file', 'invalidAudio', new Uint8Array(0)],
    ['a truncated header', 'invalidAudio', WAV_BYTES.subarray(0, 30)],
    ['a file of over 3 hours', 'recordingTooLong', encodeWavHeader(2, 8000, 8000 * 11_000)],
  ])('%s fails as %s and stays stored', async (_, processingError, bytes) => {
    const backend = await processRecording(bytes);

    expect(await backend.readCall()).toMatchObject({ processing: 'failed', processingError });
    expect(backend.objects.has(SOURCE_KEY)).toBe(true);
  });

  test('a call of over 3 hours fails before any recognizer request', async () => {
    const backend = await createProcessingBackend({ durationSec: 11_000 });
    await backend.uploadRecording();

    await backend.runJob('transcript');

    expect(await backend.readCall()).toMatchObject({ processingError: 'recordingTooLong' });
    expect(backend.transcribeAudio).not.toHaveBeenCalled();
  });

  test('a call that the gateway ended at its 3-hour limit is summarized', async () => {
    const backend = await createProcessingBackend({ durationSec: 10_802 });
    await backend.uploadRecording();

    await backend.runJob('transcript');

    expect(await backend.readCall()).toMatchObject({ summary: { hoursPerWeek: 32 } });
  });

  test('a mono file can be played but is not transcribed', async () => {
    const backend = await processRecording(encodeWav(decodeWav(WAV_BYTES).slice(0, 1)));

    expect(await backend.readCall()).toMatchObject({
      processingError: 'invalidAudio',
      recordingUrl: 'org-1/call-1.m4a',
    });
  });
});

describe('a slow recognizer', () => {
  test('makes a new job continue from the saved chunks', async () => {
    const backend = await createProcessingBackend();
    const timeout = new AbortController();
    backend.interceptNextRequest(() => timeout.abort());
    await backend.uploadRecording();

    await backend.runJob('transcript', timeout.signal);
    await backend.runJob('transcript');

    expect(await backend.readTurns()).toHaveLength(TURNS.length);
    expect(backend.transcribeAudio).toHaveBeenCalledTimes(2);
  });

  test('fails the call after two runs without progress', async () => {
    const backend = await createProcessingBackend();
    await backend.uploadRecording();

    await backend.runJob('transcript', AbortSignal.abort());
    await backend.runJob('transcript', AbortSignal.abort());

    expect(await backend.readCall()).toMatchObject({ processingError: 'timeout' });
  });
});

describe('a crashed job', () => {
  test.each(['transcript', 'playback'] as const)(
    'of type %s restarts after its deadline',
    async (type) => {
      const backend = await createProcessingBackend();
      await backend.uploadRecording();
      await claimJob(backend.dependencies, await backend.findJobId(type));
      await backend.runJob(type === 'transcript' ? 'playback' : 'transcript');

      await backend.advanceMinutes(10);
      await backend.runJob(type);

      expect(await backend.readCall()).toMatchObject({
        processing: 'done',
        recordingUrl: 'org-1/call-1.m4a',
      });
    },
  );

  test('fails the call when its restart also ends without a result', async () => {
    const backend = await createProcessingBackend();
    await backend.uploadRecording();
    await backend.runJob('playback');

    await backend.advanceMinutes(10);
    await backend.advanceMinutes(10);

    expect(await backend.readCall()).toMatchObject({ processingError: 'timeout' });
  });

  test('writes nothing when it turns out to be running after its restart', async () => {
    const backend = await createProcessingBackend();
    await backend.uploadRecording();
    await backend.runJob('playback');
    backend.interceptNextRequest(() => backend.advanceMinutes(10));

    await backend.runJob('transcript');

    expect(await backend.readCall()).toMatchObject({ processing: 'transcribing', summary: null });
  });

  test('restarts at once after a storage error', async () => {
    const backend = await createProcessingBackend();
    backend.recordingStore.readObject.mockRejectedValueOnce(new Error('ECONNRESET'));
    await backend.uploadRecording();

    await backend.runAllJobs();

    expect(await backend.readCall()).toMatchObject({ processing: 'done', needsAttention: false });
  });
});
