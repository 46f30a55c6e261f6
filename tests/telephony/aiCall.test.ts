import { createHttpTranscriber } from '@callega/functions/src/adapters/createHttpTranscriber';
import { expect } from 'vitest';

import type { Scenario } from './support/createScenario';
import { test } from './support/fixtures';
import type { RemotePartyOptions } from './support/startRemoteParty';
import { SENTENCES } from './support/startSpeechServers';
import { waitUntil } from './support/waitUntil';

async function startAiCall(scenario: Scenario, options?: RemotePartyOptions) {
  const candidate = await scenario.startRemoteParty({ isSilent: true, ...options });
  const contact = await scenario.addCandidate(candidate.phoneNumber);
  await scenario.admin.callFunction('createAiTask', {
    taskId: 'task-1',
    contactId: contact.id,
    type: 'availability',
    instructions: '',
    notBefore: null,
  });
  return candidate;
}

function waitForDisclosure(scenario: Scenario) {
  return waitUntil(
    'disclosedAt is set',
    async () => (await scenario.waitForDocument('calls')).disclosedAt,
  );
}

test('the first speech that the candidate receives is the disclosure', async ({
  scenario,
  stack,
}) => {
  const candidate = await startAiCall(scenario);
  await waitForDisclosure(scenario);

  const audio = await candidate.readReceivedAudio();
  const transcriber = createHttpTranscriber({ url: stack.env.TRANSCRIBER_URL });
  const { segments } = await transcriber.transcribeAudio({ audio, language: 'en', callId: 'test' });

  expect(segments.map(({ text }) => text).join(' ')).toMatch(/^hello i am a digital colleague/);
});

test('a spoken refusal ends the call and returns the task as declinedAi', async ({ scenario }) => {
  const candidate = await startAiCall(scenario);
  await waitForDisclosure(scenario);

  await candidate.speak(SENTENCES.refusal);

  await candidate.waitForEvent('CALL_CLOSED');
  const task = await scenario.waitForDocument('aiTasks', { status: 'returned' });
  const call = await scenario.waitForDocument('calls', {
    status: 'completed',
    needsAttention: true,
  });
  expect(task.outcome).toBe('declinedAi');
  expect(call.attentionReasons).toEqual(['declinedAi']);
});

test('a busy candidate leaves the task ready for another attempt', async ({ scenario }) => {
  const candidate = await startAiCall(scenario, { answerMode: 'manual' });
  await candidate.waitForEvent('CALL_INCOMING');

  candidate.hangUp();

  await scenario.waitForDocument('calls', { status: 'missed' });
  const task = await scenario.waitForDocument('aiTasks', { status: 'ready' });
  expect(task.attemptsToday).toBe(1);
});
