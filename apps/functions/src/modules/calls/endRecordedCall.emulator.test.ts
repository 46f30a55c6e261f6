import { addMinutes } from 'date-fns/addMinutes';
import { expect, test } from 'vitest';

import { createTone } from '../../../../../tests/support/audioSignals';
import { TEST_TIME } from '../../../../../tests/support/documents';
import {
  CALL_KEY,
  createProcessingBackend,
  SOURCE_KEY,
} from '../../../../../tests/support/processingBackend';
import { encodeWav } from '../../audio/wav';
import { handleGatewayEvent } from '../gateway/handleGatewayEvent';
import { failTimedOutCalls } from './failTimedOutCalls';

const ANSWERED_AT_MS = TEST_TIME.getTime() + 5000;
const NOTICE_DURATION_MS = 3000;
const FOUR_SECOND_WAV = encodeWav([createTone(4000, 440), createTone(4000, 440)]);

const ANSWERED = { type: 'answered', occurredAtMs: ANSWERED_AT_MS };
const UPLOADED = {
  type: 'recordingUploaded',
  format: 'wav',
  audioStartsAtMs: ANSWERED_AT_MS + NOTICE_DURATION_MS,
};

function buildEndedEvent(durationSec: number) {
  return { type: 'ended', endReason: 'hangUp', occurredAtMs: ANSWERED_AT_MS + durationSec * 1000 };
}

async function createRingingCallBackend() {
  const backend = await createProcessingBackend({ status: 'ringing', direction: 'in' });
  backend.objects.set(SOURCE_KEY, FOUR_SECOND_WAV);
  backend.setTime(addMinutes(TEST_TIME, 1));

  async function sendEvents(...events) {
    for (const event of events) {
      await handleGatewayEvent(backend.dependencies, { ...CALL_KEY, ...event });
    }
  }

  return { ...backend, sendEvents };
}

test('an upload ends an active call', async () => {
  const backend = await createRingingCallBackend();

  await backend.sendEvents(ANSWERED, UPLOADED);

  expect(await backend.readCall()).toMatchObject({
    status: 'completed',
    processing: 'transcribing',
  });
});

test('an audioStartsAtMs in the future ends the call at the current time', async () => {
  const backend = await createRingingCallBackend();
  const now = new Date(ANSWERED_AT_MS + 1000);
  backend.setTime(now);

  await backend.sendEvents(UPLOADED);

  expect(await backend.readCall()).toMatchObject({ answeredAt: now, endedAt: now });
});

test('a failed upload ends an active call', async () => {
  const backend = await createRingingCallBackend();

  await backend.sendEvents(ANSWERED, { type: 'uploadFailed' });

  expect(await backend.readCall()).toMatchObject({ status: 'completed', processing: 'failed' });
});

test('without an ended event, the duration is that of the notice and the recording', async () => {
  const backend = await createRingingCallBackend();
  await backend.sendEvents(ANSWERED, UPLOADED);

  await backend.runAllJobs();

  expect(await backend.readCall()).toMatchObject({ durationSec: 7, processing: 'done' });
});

test('a recording without audioStartsAtMs starts at the answer', async () => {
  const backend = await createRingingCallBackend();
  await backend.sendEvents(ANSWERED, { ...UPLOADED, audioStartsAtMs: undefined });

  await backend.runJob('playback');

  expect(await backend.readCall()).toMatchObject({ durationSec: 4 });
});

test('repeated upload events do not shorten the call', async () => {
  const backend = await createRingingCallBackend();
  await backend.sendEvents(ANSWERED, UPLOADED);
  await backend.runJob('playback');

  await backend.sendEvents(UPLOADED, { type: 'uploadFailed' });

  expect(await backend.readCall()).toMatchObject({ durationSec: 7 });
});

test.each([6, 9])('a late ended event sets the duration to %i s', async (durationSec) => {
  const backend = await createRingingCallBackend();
  await backend.sendEvents(ANSWERED, UPLOADED);
  await backend.runAllJobs();

  await backend.sendEvents(buildEndedEvent(durationSec));

  expect(await backend.readCall()).toMatchObject({
    durationSec,
    endReason: 'hangUp',
    processing: 'done',
  });
});

test('a recording does not change the duration of an ended event', async () => {
  const backend = await createRingingCallBackend();
  await backend.sendEvents(ANSWERED, UPLOADED, buildEndedEvent(6));

  await backend.runJob('playback');

  expect(await backend.readCall()).toMatchObject({ durationSec: 6, endReason: 'hangUp' });
});

test('a late answered event adds the notice to the duration', async () => {
  const backend = await createRingingCallBackend();
  await backend.sendEvents(UPLOADED);
  await backend.runJob('playback');

  await backend.sendEvents(ANSWERED);

  expect(await backend.readCall()).toMatchObject({ status: 'completed', durationSec: 7 });
});

test('a recording completes a call that timed out as missed', async () => {
  const backend = await createRingingCallBackend();
  backend.setTime(addMinutes(TEST_TIME, 6));
  await failTimedOutCalls(backend.dependencies);

  await backend.sendEvents(UPLOADED);
  await backend.runAllJobs();

  expect(await backend.readCall()).toMatchObject({
    status: 'completed',
    durationSec: 4,
    needsAttention: false,
  });
});
