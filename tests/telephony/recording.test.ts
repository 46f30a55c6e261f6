import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { expect } from 'vitest';

import { NOTICE_DURATION_MS, waitForTone } from './support/audio';
import type { Scenario } from './support/createScenario';
import { test } from './support/fixtures';
import { SENTENCES } from './support/startSpeechServers';

async function conductInterview(scenario: Scenario) {
  const { phone, remoteParty, callId } = await scenario.placeOutgoingCall({ isSilent: true });
  await waitForTone(remoteParty, 'member');
  await phone.speak(SENTENCES.question);
  await remoteParty.speak(SENTENCES.answer);
  await phone.hangUp();
  return callId;
}

test('speech on a call is recognized per speaker and reaches the summary', async ({ scenario }) => {
  await conductInterview(scenario);

  const call = await scenario.waitForDocument('calls', { processing: 'done' });
  const { turns } = await scenario.waitForDocument('transcripts');

  expect(call.summary).toMatchObject({ hoursPerWeek: 32, travelTimeMin: 40, availability: null });
  expect(turns.find(({ text }) => text.includes('how many')).speaker).toBe('user');
  expect(turns.find(({ text }) => text.includes('thirty two')).speaker).toBe('remote');
});

test('the recording starts where the notice ended', async ({ scenario }) => {
  const { phone, remoteParty, callId } = await scenario.placeOutgoingCall();
  await waitForTone(remoteParty, 'member', 1500);
  await phone.hangUp();

  const recordingUrl = `${scenario.admin.orgId}/${callId}.m4a`;
  const call = await scenario.waitForDocument('calls', { status: 'completed', recordingUrl });
  const { durationMs } = await scenario.admin.callFunction('getRecordingUrl', { callId });

  const callDurationMs = call.endedAt.getTime() - call.answeredAt.getTime();
  expect(durationMs).toBeGreaterThanOrEqual(1500);
  expect(durationMs).toBeLessThan(callDurationMs - NOTICE_DURATION_MS);
});

test('a call that ends during the notice is done without a summary', async ({ scenario }) => {
  const { phone } = await scenario.placeOutgoingCall();
  await phone.waitForEvent('active');

  await phone.hangUp();

  const call = await scenario.waitForDocument('calls', { status: 'completed', processing: 'done' });
  expect(call.summary).toBeNull();
});

test('a recording survives an outage of the object store', async ({ scenario, stack }) => {
  await stack.objectStore.stop();
  const callId = await conductInterview(scenario);
  await scenario.waitForDocument('calls', { processingError: 'uploadFailed' });

  await stack.objectStore.start();
  await scenario.admin.callFunction('retryProcessing', { callId });

  const call = await scenario.waitForDocument('calls', { processing: 'done' });
  expect(call.summary).toMatchObject({ hoursPerWeek: 32, travelTimeMin: 40 });
  const spoolDirectory = path.join(stack.gateway.recordingDirectory, 'uploads');
  await expect.poll(async () => (await readdir(spoolDirectory)).join()).not.toContain(callId);
});
