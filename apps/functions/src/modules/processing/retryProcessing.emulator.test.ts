import { describe, expect, test } from 'vitest';

import { TEST_TIME } from '../../../../../tests/support/documents';
import { CALL_KEY, createProcessingBackend } from '../../../../../tests/support/processingBackend';
import { expectRecording } from './expectRecording';
import { retryProcessing } from './retryProcessing';
import { handleUploadFailed, handleUploadRequest, listUploadRetries } from './uploadEvents';

const UPLOAD_REQUEST = { type: 'requestUpload', format: 'wav', ...CALL_KEY } as const;
const UPLOAD_FAILED = { type: 'uploadFailed', ...CALL_KEY } as const;

describe('a recognizer failure', () => {
  /** The first of the two requests succeeds. */
  async function failTranscription(callOverrides = {}) {
    const backend = await createProcessingBackend(callOverrides);
    backend.interceptNextRequest(() =>
      backend.transcribeAudio.mockRejectedValueOnce(new Error('ECONNREFUSED')),
    );
    await backend.uploadRecording();
    await backend.runJob('transcript');
    return backend;
  }

  test('puts the call in Needs you and notifies its owner', async () => {
    const backend = await failTranscription();

    expect(await backend.readCall()).toMatchObject({
      processing: 'failed',
      processingError: 'transcriptionFailed',
      needsAttention: true,
      attentionReasons: ['processingFailed'],
    });
    expect(backend.sendNotification).toHaveBeenCalledOnce();
  });

  test('is cleared by a successful retry', async () => {
    const backend = await failTranscription();

    await retryProcessing(backend.dependencies, backend.member, CALL_KEY);
    await backend.runJob('transcript');

    expect(await backend.readCall()).toMatchObject({
      processing: 'done',
      processingError: null,
      needsAttention: false,
      attentionReasons: [],
    });
  });

  test('keeps another attention reason after a successful retry', async () => {
    const backend = await failTranscription({ attentionReasons: ['requestedHuman'] });

    await retryProcessing(backend.dependencies, backend.member, CALL_KEY);
    await backend.runJob('transcript');

    expect(await backend.readCall()).toMatchObject({
      needsAttention: true,
      attentionReasons: ['requestedHuman'],
    });
  });

  test('leaves an earlier review in effect after a successful retry', async () => {
    const review = {
      attentionReasons: ['declinedAi'],
      needsAttention: false,
      reviewedAt: TEST_TIME,
    };
    const backend = await failTranscription(review);

    await retryProcessing(backend.dependencies, backend.member, CALL_KEY);
    await backend.runJob('transcript');

    expect(await backend.readCall()).toMatchObject(review);
  });

  test('is retried from the first unfinished chunk, in the detected language', async () => {
    const backend = await failTranscription();
    backend.transcribeAudio.mockClear();

    await retryProcessing(backend.dependencies, backend.member, CALL_KEY);
    await backend.runJob('transcript');

    expect(backend.transcribeAudio.mock.calls).toMatchObject([[{ language: 'en' }]]);
  });

  test('starts one job when Retry is tapped twice', async () => {
    const backend = await failTranscription();

    await retryProcessing(backend.dependencies, backend.member, CALL_KEY);
    await retryProcessing(backend.dependencies, backend.member, CALL_KEY);

    expect((await backend.listJobs()).filter(({ type }) => type === 'transcript')).toHaveLength(1);
  });
});

describe('a failed upload', () => {
  async function failUpload() {
    const backend = await createProcessingBackend();
    await handleUploadFailed(backend.dependencies, UPLOAD_FAILED);
    return backend;
  }

  test('is listed for the uploader after Retry', async () => {
    const { dependencies, member, readCall } = await failUpload();

    await retryProcessing(dependencies, member, CALL_KEY);

    expect(await listUploadRetries(dependencies)).toEqual({ calls: [CALL_KEY] });
    expect(await readCall()).toMatchObject({ processing: 'pending', processingError: null });
  });

  test('is no longer listed once the uploader has started', async () => {
    const { dependencies, member } = await failUpload();
    await retryProcessing(dependencies, member, CALL_KEY);

    await handleUploadRequest(dependencies, UPLOAD_REQUEST);

    expect(await listUploadRetries(dependencies)).toEqual({ calls: [] });
  });

  test('fails again when the uploader does not react to Retry', async () => {
    const backend = await failUpload();
    await retryProcessing(backend.dependencies, backend.member, CALL_KEY);

    await backend.advanceMinutes(10);

    expect(await backend.readCall()).toMatchObject({ processingError: 'uploadFailed' });
  });

  test('recovers when the recording arrives after all', async () => {
    const backend = await failUpload();

    await backend.uploadRecording();
    await backend.runJob('transcript');

    expect(await backend.readCall()).toMatchObject({ processing: 'done', needsAttention: false });
  });

  test('notifies once, however often the uploader tries by itself', async () => {
    const { dependencies, sendNotification } = await failUpload();

    await handleUploadRequest(dependencies, UPLOAD_REQUEST);
    await handleUploadFailed(dependencies, UPLOAD_FAILED);

    expect(sendNotification).toHaveBeenCalledOnce();
  });

  test.each([
    [9, 'pending'],
    [10, 'failed'],
  ])(
    'without any upload event, processing after %i minutes is %s',
    async (minuteCount, processing) => {
      const backend = await createProcessingBackend();
      await expectRecording(backend.dependencies, CALL_KEY);

      await backend.advanceMinutes(minuteCount);

      expect(await backend.readCall()).toMatchObject({ processing });
    },
  );
});

describe('a confirmed upload', () => {
  test('is not affected by repeated or late events', async () => {
    const backend = await createProcessingBackend();
    await backend.uploadRecording();
    await backend.runAllJobs();
    const processedCall = await backend.readCall();

    await backend.uploadRecording();
    await handleUploadFailed(backend.dependencies, UPLOAD_FAILED);
    await expectRecording(backend.dependencies, CALL_KEY);
    await backend.advanceMinutes(60);

    expect(await backend.listJobs()).toEqual([]);
    expect(await backend.readCall()).toEqual(processedCall);
  });

  test('cannot be overwritten', async () => {
    const { dependencies, uploadRecording } = await createProcessingBackend();
    await uploadRecording();

    expect(await handleUploadRequest(dependencies, UPLOAD_REQUEST)).toEqual({ uploadUrl: null });
  });
});

test('a retry repeats only the playback file when only that failed', async () => {
  const backend = await createProcessingBackend();
  const error = new Error('ECONNREFUSED');
  backend.recordingStore.writeObject.mockRejectedValueOnce(error).mockRejectedValueOnce(error);
  await backend.uploadRecording();
  await backend.runAllJobs();

  await retryProcessing(backend.dependencies, backend.member, CALL_KEY);

  expect(await backend.listJobs()).toMatchObject([{ type: 'playback' }]);
});

test('a colleague cannot retry', async () => {
  const { dependencies, colleague } = await createProcessingBackend();

  await expect(retryProcessing(dependencies, colleague, CALL_KEY)).rejects.toMatchObject({
    details: { reason: 'notOwner' },
  });
});

test('a retry is refused during a subscription lapse', async () => {
  const { dependencies, member } = await createProcessingBackend({}, { subscriptionActive: false });

  await expect(retryProcessing(dependencies, member, CALL_KEY)).rejects.toMatchObject({
    details: { reason: 'subscriptionInactive' },
  });
});
