import { Readable } from 'node:stream';

import type { Call, Organization } from '@callega/core/documents';
import {
  type CannedTurn,
  saveCannedTranscript,
} from '@callega/dev/fakes/functions/cannedTranscripts';
import { FakeTranscriber } from '@callega/dev/fakes/functions/FakeTranscriber';
import { encodeWav } from '@callega/functions/src/audio/wav';
import { failTimedOutProcessing } from '@callega/functions/src/modules/processing/failTimedOutProcessing';
import { getJobs, type Job } from '@callega/functions/src/modules/processing/jobs/jobDocuments';
import { getSourceKey } from '@callega/functions/src/modules/processing/objectKeys';
import { processCall } from '@callega/functions/src/modules/processing/processCall';
import { handleRecordingUploaded } from '@callega/functions/src/modules/processing/uploadEvents';
import { addMinutes } from 'date-fns/addMinutes';
import { assert, vi } from 'vitest';

import { createConversationAudio } from './audioSignals';
import { createTestBackend } from './backend';
import { buildCall, buildContact, buildUser } from './documents';
import { createTemporaryDirectory } from './temporaryDirectory';

export const CALL_KEY = { orgId: 'org-1', callId: 'call-1' };
export const SOURCE_KEY = getSourceKey(CALL_KEY, 'wav');

/** Takes two recognizer requests: one for each speaker. */
export const TURNS: CannedTurn[] = [
  { speaker: 'user', startMs: 500, endMs: 2000, text: 'How many hours a week do you want?' },
  { speaker: 'remote', startMs: 2500, endMs: 3500, text: '32 hours a week.' },
  { speaker: 'user', startMs: 4000, endMs: 5500, text: 'I will send you the contract tomorrow.' },
];

export const WAV_BYTES = encodeWav(createConversationAudio(TURNS));

function createMemoryStore(objects: Map<string, Uint8Array>) {
  return {
    createUploadUrl: async (key: string) => `https://store.invalid/${key}?method=PUT`,
    createDownloadUrl: async (key: string) => `https://store.invalid/${key}?method=GET`,
    readObject: vi.fn(async (key: string) => {
      assert(objects.has(key), `No object has key ${key}`);
      return Readable.from([objects.get(key)]);
    }),
    writeObject: vi.fn(async (key: string, body: Uint8Array) => void objects.set(key, body)),
    deleteObject: vi.fn(async (key: string) => void objects.delete(key)),
  };
}

/** Creates a completed call in which TURNS was said. Tests run the jobs in place of the trigger. */
export async function createProcessingBackend(
  callOverrides: Partial<Call> = {},
  organizationOverrides: Partial<Organization> = {},
) {
  const dataDirectory = await createTemporaryDirectory();
  await saveCannedTranscript(dataDirectory, CALL_KEY.callId, { language: 'en', turns: TURNS });
  const fakeTranscriber = new FakeTranscriber({ dataDirectory });
  const transcribeAudio = vi.fn(fakeTranscriber.transcribeAudio.bind(fakeTranscriber));
  const sendNotification = vi.fn(async () => 'sent' as const);
  const objects = new Map<string, Uint8Array>();
  const recordingStore = createMemoryStore(objects);
  const pushSender = { sendNotification, sendIncomingCall: vi.fn() };
  const backend = await createTestBackend(
    { recordingStore, transcriber: { transcribeAudio }, pushSender },
    organizationOverrides,
  );
  const { dependencies } = backend;
  await Promise.all([
    backend.writeDocuments('calls', buildCall({ status: 'completed', ...callOverrides })),
    backend.writeDocuments('contacts', buildContact()),
    backend.writeDocuments('users', buildUser({ platform: 'ios', notificationToken: 'token' })),
  ]);

  async function uploadRecording(bytes: Uint8Array = WAV_BYTES) {
    objects.set(SOURCE_KEY, bytes);
    await handleRecordingUploaded(dependencies, {
      type: 'recordingUploaded',
      format: 'wav',
      ...CALL_KEY,
    });
  }

  async function listJobs() {
    const snapshot = await getJobs(dependencies.firestore).get();
    return snapshot.docs.map((document) => document.data());
  }

  async function findJobId(type: Job['type']) {
    const job = (await listJobs()).find((candidate) => candidate.type === type);
    assert(job, `No job has type ${type}`);
    return job.id;
  }

  async function runJob(type: Job['type'], signal = new AbortController().signal) {
    await processCall(dependencies, await findJobId(type), signal);
  }

  async function runAllJobs() {
    const [job] = await listJobs();
    if (job === undefined) return;
    await runJob(job.type);
    await runAllJobs();
  }

  /** Advances the clock, then runs the scheduled timeout check. */
  async function advanceMinutes(minuteCount: number) {
    backend.setTime(addMinutes(dependencies.clock.now(), minuteCount));
    await failTimedOutProcessing(dependencies);
  }

  /** Runs `action` during the next recognizer request, which then succeeds. */
  function interceptNextRequest(action: () => unknown) {
    transcribeAudio.mockImplementationOnce(async (request) => {
      await action();
      return fakeTranscriber.transcribeAudio(request);
    });
  }

  return {
    ...backend,
    objects,
    recordingStore,
    transcribeAudio,
    sendNotification,
    uploadRecording,
    listJobs,
    findJobId,
    runJob,
    runAllJobs,
    advanceMinutes,
    interceptNextRequest,
    readCall: () => backend.readDocument('calls', CALL_KEY.callId),
    readTurns: async () => (await backend.readDocument('transcripts', CALL_KEY.callId))?.turns,
  };
}
