import { expect } from 'vitest';

import { NOTICE_DURATION_MS, waitForTone } from './support/audio';
import { conductInterview } from './support/conductInterview';
import { test } from './support/fixtures';
import { SENTENCES } from './support/startSpeechServers';

const EXPECTED_TURNS = [
  // pocketsphinx sometimes gets one word of the question wrong; either phrase identifies it.
  expect.objectContaining({ speaker: 'user', text: expect.stringMatching(/how many|do you want/) }),
  expect.objectContaining({ speaker: 'remote', text: expect.stringContaining('thirty two') }),
];

test('speech on a call is recognized per speaker and reaches the summary', async ({ scenario }) => {
  await conductInterview(scenario);

  const call = await scenario.waitForDocument('calls', { processing: 'done' });
  const { turns } = await scenario.waitForDocument('transcripts');

  expect(call.summary).toMatchObject({ hoursPerWeek: 32, travelTimeMin: 40, availability: null });
  expect(turns.slice(0, 2)).toEqual(EXPECTED_TURNS);
});

test('an incoming call is still recorded per speaker after a network change', async ({
  scenario,
}) => {
  const phone = await scenario.connectPhone();
  const caller = await scenario.placeIncomingCall({ isSilent: true });
  await phone.answerCall((await phone.waitForEvent('incoming')).callId);
  await waitForTone(caller, 'member');
  await phone.changeNetwork();
  await waitForTone(caller, 'member');

  await phone.speak(SENTENCES.question);
  await caller.speak(SENTENCES.answer);
  await phone.hangUp();

  const { turns } = await scenario.waitForDocument('transcripts');
  expect(turns).toEqual(expect.arrayContaining(EXPECTED_TURNS));
});

test('the recording starts where the notice ended', async ({ scenario }) => {
  const { phone, remoteParty, callId } = await scenario.placeOutgoingCall();
  await waitForTone(remoteParty, 'member', 1500);
  await phone.hangUp();

  const recordingUrl = `${scenario.admin.orgId}/${callId}.m4a`;
  const call = await scenario.waitForDocument('calls', { endReason: 'hangUp', recordingUrl });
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
