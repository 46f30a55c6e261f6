import { describe, expect, test } from 'vitest';

import { TEST_TIME } from '../../../../../tests/support/documents';
import {
  CALL_KEY,
  createProcessingBackend,
  TURNS,
} from '../../../../../tests/support/processingBackend';
import { retryProcessing } from './retryProcessing';
import { saveCallSummary } from './saveCallSummary';
import { handleUploadFailed } from './uploadEvents';

const INPUT = {
  ...CALL_KEY,
  language: 'en',
  turns: TURNS.map(({ endMs, ...turn }) => turn),
} as const;
const OPEN_QUESTION_INPUT = {
  ...INPUT,
  turns: [
    { speaker: 'remote' as const, startMs: 0, text: 'Is there a travel allowance?' },
    { speaker: 'user' as const, startMs: 3000, text: "I don't know, I will find out." },
  ],
};

test('an open question puts the call in Needs you', async () => {
  const { dependencies, readCall } = await createProcessingBackend();

  await saveCallSummary(dependencies, OPEN_QUESTION_INPUT);

  expect(await readCall()).toMatchObject({
    needsAttention: true,
    attentionReasons: ['openQuestion'],
  });
});

test('the transcript of 3 hours of fast speech fits', async () => {
  const { dependencies, readTurns } = await createProcessingBackend();
  const turns = Array.from({ length: 3600 }, (_, index) => ({
    speaker: index % 2 === 0 ? ('user' as const) : ('remote' as const),
    startMs: index * 3000,
    text: 'The warehouse was reorganized completely during the previous summer, I believe.',
  }));

  await saveCallSummary(dependencies, { ...INPUT, turns });

  expect(await readTurns()).toHaveLength(3600);
});

test('a transcript that does not fit is refused with the limit', async () => {
  const { dependencies } = await createProcessingBackend();
  const turns = [{ speaker: 'remote' as const, startMs: 0, text: 'yes '.repeat(300_000) }];

  await expect(saveCallSummary(dependencies, { ...INPUT, turns })).rejects.toThrow(
    'at most 1000000 bytes',
  );
});

describe('reprocessing', () => {
  test('keeps an edited action item and adds no copy', async () => {
    const { dependencies, readCollection, writeDocuments } = await createProcessingBackend();
    await saveCallSummary(dependencies, INPUT);
    const edit = { text: 'Post the contract', done: true, updatedAt: TEST_TIME };
    const items = await readCollection('actionItems');
    await writeDocuments('actionItems', ...items.map((item) => ({ ...item, ...edit })));

    await saveCallSummary(dependencies, INPUT);

    expect(await readCollection('actionItems')).toMatchObject([edit]);
  });

  test('keeps corrections', async () => {
    const summaryCorrections = { hoursPerWeek: 36 };
    const { dependencies, readCall } = await createProcessingBackend({ summaryCorrections });

    await saveCallSummary(dependencies, INPUT);

    expect(await readCall()).toMatchObject({ summary: { hoursPerWeek: 32 }, summaryCorrections });
  });

  test('does not reopen a reviewed call', async () => {
    const backend = await createProcessingBackend();
    await saveCallSummary(backend.dependencies, OPEN_QUESTION_INPUT);
    const review = { needsAttention: false, reviewedAt: TEST_TIME };
    const calls = await backend.readCollection('calls');
    await backend.writeDocuments('calls', ...calls.map((call) => ({ ...call, ...review })));

    await saveCallSummary(backend.dependencies, OPEN_QUESTION_INPUT);

    expect(await backend.readCall()).toMatchObject(review);
  });
});

describe('an AI call', () => {
  const PLAYABLE_RESULT = {
    processing: 'done',
    summary: { hoursPerWeek: 32 },
    recordingUrl: 'org-1/call-1.m4a',
  };

  test('is not transcribed when the upload comes first', async () => {
    const backend = await createProcessingBackend({ agent: 'ai' });

    await backend.uploadRecording();
    await backend.runAllJobs();
    await saveCallSummary(backend.dependencies, INPUT);
    await backend.advanceMinutes(60);

    expect(await backend.readCall()).toMatchObject(PLAYABLE_RESULT);
    expect(backend.transcribeAudio).not.toHaveBeenCalled();
  });

  test('is not transcribed when the summary comes first', async () => {
    const backend = await createProcessingBackend({ agent: 'ai' });

    await saveCallSummary(backend.dependencies, INPUT);
    await backend.uploadRecording();
    await backend.runAllJobs();
    await backend.advanceMinutes(60);

    expect(await backend.readCall()).toMatchObject(PLAYABLE_RESULT);
    expect(backend.transcribeAudio).not.toHaveBeenCalled();
  });

  test('still reports a failed upload after its summary was saved', async () => {
    const { dependencies, readCall } = await createProcessingBackend({ agent: 'ai' });
    await handleUploadFailed(dependencies, { type: 'uploadFailed', ...CALL_KEY });

    await saveCallSummary(dependencies, INPUT);

    expect(await readCall()).toMatchObject({
      processingError: 'uploadFailed',
      summary: { hoursPerWeek: 32 },
    });
  });

  test('whose dialog crashed is transcribed from its recording on Retry', async () => {
    const backend = await createProcessingBackend({ agent: 'ai' });
    await backend.uploadRecording();
    await backend.runAllJobs();
    await backend.advanceMinutes(10);

    await retryProcessing(backend.dependencies, backend.member, CALL_KEY);
    await backend.runAllJobs();

    expect(await backend.readCall()).toMatchObject(PLAYABLE_RESULT);
  });
});
