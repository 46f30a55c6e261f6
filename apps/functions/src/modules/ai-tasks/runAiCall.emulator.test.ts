import { addHours } from 'date-fns/addHours';
import { expect, test, vi } from 'vitest';

import { CONTACT_NUMBER } from '../../../../../tests/support/callBackend';
import { buildAiTask, buildContact, TEST_TIME } from '../../../../../tests/support/documents';
import { createTaskBackend } from '../../../../../tests/support/taskBackend';
import type { AiCallResult } from '../ai-calls/AiCallResult';
import { conductAiCall } from '../ai-calls/conductAiCall';
import { recordCallProgress } from '../calls/recordCallProgress';
import { saveCallSummary } from '../processing/saveCallSummary';
import { cancelOpenTasks } from './cancelOpenTasks';

vi.mock('../ai-calls/conductAiCall', () => ({ conductAiCall: vi.fn() }));
vi.mock('../calls/recordCallProgress', { spy: true });
vi.mock('../processing/saveCallSummary', { spy: true });

function buildResult(overrides: Partial<AiCallResult>): AiCallResult {
  return {
    ending: 'completed',
    hasConsent: false,
    isRecordingRefused: false,
    turns: [
      { speaker: 'ai', startMs: 0, text: 'How many hours a week would you like to work?' },
      { speaker: 'remote', startMs: 3000, text: '32 hours a week.' },
    ],
    confirmedFacts: null,
    answers: [],
    voicemailLeft: false,
    ...overrides,
  };
}

async function createBackendWithResult(overrides: Partial<AiCallResult> = {}) {
  vi.mocked(conductAiCall).mockReset().mockResolvedValue(buildResult(overrides));
  const backend = await createTaskBackend();
  await backend.writeDocuments('aiTasks', buildAiTask());
  return backend;
}

async function runAttempts(attemptCount: number, overrides: Partial<AiCallResult> = {}) {
  const backend = await createBackendWithResult(overrides);
  for (let index = 0; index < attemptCount; index += 1) await backend.runNextAttempt();
  return backend;
}

test.each([
  ['completed', true, 'reached', []],
  ['hungUp', true, 'reached', []],
  ['declinedAi', false, 'declinedAi', ['declinedAi']],
  ['optedOut', true, 'declinedAi', ['optedOut']],
  ['refusedRecording', false, 'declinedAi', ['refusedRecording']],
  ['requestedHuman', false, 'declinedAi', ['requestedHuman']],
  ['requestedHuman', true, 'reached', ['requestedHuman']],
  ['wrongPerson', false, 'noAnswer', ['wrongPerson']],
] as const)('%s with consent %s returns as %s', async (ending, hasConsent, outcome, reasons) => {
  const backend = await runAttempts(1, { ending, hasConsent });

  expect(await backend.readTask()).toMatchObject({ status: 'returned', outcome, decision: null });
  expect(await backend.readLastCall()).toMatchObject({
    status: 'completed',
    needsAttention: reasons.length > 0,
    attentionReasons: reasons,
  });
  expect(backend.pushes).toEqual(['taskReturned to user-1']);
});

test.each(['unanswered', 'voicemail', 'callLater', 'noConsent', 'hungUp', 'dialFailed'] as const)(
  '%s without consent is tried again after two hours',
  async (ending) => {
    const backend = await runAttempts(1, { ending });

    expect(await backend.readTask()).toMatchObject({
      status: 'ready',
      outcome: null,
      attemptsToday: 1,
      nextAttemptAt: addHours(TEST_TIME, 2),
    });
    expect(backend.pushes).toEqual([]);
  },
);

test('the third attempt waits for the next day', async () => {
  const backend = await runAttempts(2, { ending: 'unanswered' });

  expect(await backend.readTask()).toMatchObject({
    attemptsToday: 2,
    nextAttemptAt: new Date('2027-01-13T09:00+01:00'),
    waitReason: 'dailyLimit',
  });
});

test('attempts that never rang do not use the daily limit', async () => {
  const backend = await runAttempts(2, { ending: 'synthesisFailed' });

  expect((await backend.readTask()).nextAttemptAt).toEqual(addHours(TEST_TIME, 4));
});

test.each([
  ['unanswered', 'returned', 'noAnswer'],
  ['voicemail', 'returned', 'voicemail'],
  ['dialFailed', 'failed', null],
] as const)('after three times %s the task is %s as %s', async (ending, status, outcome) => {
  const backend = await runAttempts(3, { ending });

  expect(await backend.readTask()).toMatchObject({ status, outcome });
  expect(backend.pushes).toEqual(['taskReturned to user-1']);
});

test('a call that never rang is not one of the three attempts', async () => {
  const backend = await runAttempts(2, { ending: 'dialFailed' });
  vi.mocked(conductAiCall).mockResolvedValue(buildResult({ ending: 'unanswered' }));

  await backend.runNextAttempt();

  expect(await backend.readTask()).toMatchObject({ status: 'ready', attemptCount: 1 });
});

test('a third attempt that never rang is repeated', async () => {
  const backend = await runAttempts(2, { ending: 'unanswered' });
  vi.mocked(conductAiCall).mockResolvedValue(buildResult({ ending: 'dialFailed' }));

  await backend.runNextAttempt();

  expect(await backend.readTask()).toMatchObject({ status: 'ready', attemptCount: 2 });
});

test('leaves one voicemail per task', async () => {
  await runAttempts(2, { ending: 'voicemail', voicemailLeft: true });

  const requests = vi.mocked(conductAiCall).mock.calls.map(([, request]) => request);
  expect(requests.map((request) => request.shouldLeaveVoicemail)).toEqual([true, false]);
});

test("speaks the contact's language on behalf of the task's owner", async () => {
  const backend = await createBackendWithResult();
  await backend.writeDocuments('contacts', buildContact({ language: 'nl' }));

  await backend.runNextAttempt();

  expect(vi.mocked(conductAiCall).mock.lastCall?.[1].options).toMatchObject({
    language: 'nl',
    organizationName: 'Noord Talent',
    recruiterName: 'Sanne Verhoeven',
  });
});

test('sets disclosedAt when the disclosure has played', async () => {
  const backend = await createBackendWithResult();
  vi.mocked(conductAiCall).mockImplementation(async (_dependencies, { onDisclosed }) => {
    await onDisclosed();
    return buildResult({});
  });

  await backend.runNextAttempt();

  expect((await backend.readLastCall()).disclosedAt).toEqual(TEST_TIME);
});

test("summarizes the dialog's turns", async () => {
  const backend = await runAttempts(1);

  expect(await backend.readLastCall()).toMatchObject({
    processing: 'done',
    summary: { hoursPerWeek: 32 },
  });
});

test('keeps the answers given before a hang-up', async () => {
  const answers = [{ question: 'Do you have a car?', answer: 'Yes', startMs: 9000 }];

  const backend = await runAttempts(1, { ending: 'hungUp', hasConsent: true, answers });

  expect((await backend.readTask()).answers).toEqual(answers);
});

test('stores no transcript after a refused recording', async () => {
  const backend = await runAttempts(1, { ending: 'refusedRecording', isRecordingRefused: true });

  expect(await backend.readCollection('transcripts')).toEqual([]);
  expect(await backend.readLastCall()).toMatchObject({
    recordingDeletedAt: TEST_TIME,
    processing: 'done',
  });
});

test('erases a refused recording although recordCallProgress fails', async () => {
  vi.mocked(recordCallProgress).mockRejectedValueOnce(new Error('DEADLINE_EXCEEDED'));

  const backend = await runAttempts(1, { ending: 'refusedRecording', isRecordingRefused: true });

  expect(await backend.readLastCall()).toMatchObject({ recordingDeletedAt: TEST_TIME });
});

test.each([
  ['recordCallProgress', recordCallProgress],
  ['saveCallSummary', saveCallSummary],
])('records an opt-out although %s fails', async (_name, failingStep) => {
  vi.mocked(failingStep).mockRejectedValueOnce(new Error('DEADLINE_EXCEEDED'));

  const backend = await runAttempts(1, { ending: 'optedOut' });

  expect(await backend.readDocument('optOuts', CONTACT_NUMBER)).toMatchObject({ deletedAt: null });
});

test('records an opt-out although the task was cancelled during the call', async () => {
  const backend = await createBackendWithResult();
  vi.mocked(conductAiCall).mockImplementation(async () => {
    await cancelOpenTasks(backend.dependencies, 'org-1', 'contact-1');
    return buildResult({ ending: 'optedOut' });
  });

  await backend.runNextAttempt();

  expect(await backend.readDocument('optOuts', CONTACT_NUMBER)).toMatchObject({ deletedAt: null });
  expect(await backend.readTask()).toMatchObject({ status: 'cancelled' });
});

test('an opt-out cancels the task of another contact with that number', async () => {
  const backend = await createBackendWithResult({ ending: 'optedOut' });
  const nextAttemptAt = addHours(TEST_TIME, 1);
  await backend.writeDocuments('contacts', buildContact({ id: 'contact-2' }));
  await backend.writeDocuments(
    'aiTasks',
    buildAiTask({ id: 'task-2', contactId: 'contact-2', notBefore: nextAttemptAt, nextAttemptAt }),
  );

  await backend.runNextAttempt();

  expect(await backend.readTask('task-2')).toMatchObject({ status: 'cancelled' });
});
