import { describe, expect, test } from 'vitest';

import { buildOrganization, TEST_TIME } from '../../../../../tests/support/documents';
import {
  CALL_KEY,
  createProcessingBackend,
  SOURCE_KEY,
  WAV_BYTES,
} from '../../../../../tests/support/processingBackend';
import { deleteRecording } from './deleteRecording';
import { getRecordingUrl } from './getRecordingUrl';
import { getSavedChunks, getStateReference } from './recordingState';
import { handleUploadFailed, handleUploadRequest } from './uploadEvents';

const UNAVAILABLE = { details: { reason: 'recordingUnavailable' } };

async function createProcessedCall(organizationOverrides = {}) {
  const backend = await createProcessingBackend({}, organizationOverrides);
  await backend.uploadRecording();
  await backend.runAllJobs();
  return backend;
}

describe('getRecordingUrl', () => {
  test('gives a colleague the playback file, also during a subscription lapse', async () => {
    const { dependencies, colleague } = await createProcessedCall({ subscriptionActive: false });

    expect(await getRecordingUrl(dependencies, colleague, CALL_KEY)).toEqual({
      url: 'https://store.invalid/org-1/call-1.m4a?method=GET',
      expiresAt: '2027-01-12T09:15:06.000Z',
      durationMs: 5500,
      waveformPeaks: expect.arrayContaining([0, 1]),
    });
  });

  test('refuses a member of another organization', async () => {
    const { dependencies, member } = await createProcessedCall();
    const otherMember = { ...member, organization: buildOrganization({ id: 'org-2' }) };

    await expect(getRecordingUrl(dependencies, otherMember, CALL_KEY)).rejects.toMatchObject(
      UNAVAILABLE,
    );
  });

  test('refuses a deleted recording', async () => {
    const { dependencies, member } = await createProcessedCall();
    await deleteRecording(dependencies, member, CALL_KEY);

    await expect(getRecordingUrl(dependencies, member, CALL_KEY)).rejects.toMatchObject(
      UNAVAILABLE,
    );
  });
});

describe('deleteRecording', () => {
  test('removes the audio and the transcript, and keeps the summary', async () => {
    const backend = await createProcessedCall();

    await deleteRecording(backend.dependencies, backend.member, CALL_KEY);

    expect(backend.objects.size).toBe(0);
    expect(await backend.readTurns()).toBeUndefined();
    expect(await backend.readCall()).toMatchObject({
      recordingUrl: null,
      recordingDeletedAt: TEST_TIME,
      summary: { hoursPerWeek: 32 },
    });
  });

  test('refuses an admin who is not the owner', async () => {
    const { dependencies, member } = await createProcessingBackend({ userId: 'user-2' });

    await expect(deleteRecording(dependencies, member, CALL_KEY)).rejects.toMatchObject({
      details: { reason: 'notOwner' },
    });
  });

  test('takes a failed call out of Needs you', async () => {
    const { dependencies, member, readCall } = await createProcessingBackend();
    await handleUploadFailed(dependencies, { type: 'uploadFailed', ...CALL_KEY });

    await deleteRecording(dependencies, member, CALL_KEY);

    expect(await readCall()).toMatchObject({ processing: 'done', needsAttention: false });
  });

  test('tells the uploader to discard the recording', async () => {
    const { dependencies, member } = await createProcessingBackend();
    await deleteRecording(dependencies, member, CALL_KEY);

    const event = { type: 'requestUpload', format: 'wav', ...CALL_KEY } as const;

    expect(await handleUploadRequest(dependencies, event)).toEqual({ uploadUrl: null });
  });

  test('discards an upload that was already under way', async () => {
    const backend = await createProcessingBackend();
    await deleteRecording(backend.dependencies, backend.member, CALL_KEY);

    await backend.uploadRecording();

    expect(backend.objects.size).toBe(0);
    expect(await backend.listJobs()).toEqual([]);
  });

  test('later removes an upload that was never confirmed, and its own state', async () => {
    const { dependencies, member, objects, advanceMinutes } = await createProcessingBackend();
    await deleteRecording(dependencies, member, CALL_KEY);
    objects.set(SOURCE_KEY, WAV_BYTES);

    await advanceMinutes(30);

    expect(objects.size).toBe(0);
    expect((await getStateReference(dependencies.firestore, CALL_KEY).get()).exists).toBe(false);
  });

  test('later removes the audio when the store was down', async () => {
    const backend = await createProcessedCall();
    backend.recordingStore.deleteObject.mockRejectedValueOnce(new Error('ECONNREFUSED'));
    await deleteRecording(backend.dependencies, backend.member, CALL_KEY);

    await backend.advanceMinutes(30);

    expect(backend.objects.size).toBe(0);
  });

  test('leaves no text when it happens during transcription', async () => {
    const backend = await createProcessingBackend();
    const { dependencies, member } = backend;
    await backend.uploadRecording();
    backend.interceptNextRequest(() => deleteRecording(dependencies, member, CALL_KEY));

    await backend.runJob('transcript');

    expect((await getSavedChunks(dependencies.firestore, CALL_KEY).get()).size).toBe(0);
    expect(await backend.readTurns()).toBeUndefined();
    expect(await backend.readCall()).toMatchObject({ processing: 'done', summary: null });
  });

  test('leaves no audio when it happens while the playback file is written', async () => {
    const backend = await createProcessingBackend();
    await backend.uploadRecording();
    backend.recordingStore.writeObject.mockImplementationOnce(async (key, body) => {
      await deleteRecording(backend.dependencies, backend.member, CALL_KEY);
      backend.objects.set(key, body);
    });

    await backend.runJob('playback');

    expect(backend.objects.size).toBe(0);
  });
});
