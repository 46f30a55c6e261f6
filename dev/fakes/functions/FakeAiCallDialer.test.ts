import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { GatewayEvent } from '@callega/core/api';
import type { DialogOptions } from '@callega/core/dialog';
import { getDurationMs } from '@callega/functions/src/audio/PcmAudio';
import { getLevelDb } from '@callega/functions/src/audio/signalFeatures';
import { decodeWav } from '@callega/functions/src/audio/wav';
import { conductAiCall } from '@callega/functions/src/modules/ai-calls/conductAiCall';
import { type GatewayClient, GatewayEventError } from '@callega/gateway/src/gatewayClient';
import { getAudioPath } from '@callega/gateway/src/uploadSpool';
import { describe, expect, test, vi } from 'vitest';

import { CALL_START, createDialogOptions } from '../../../tests/support/dialog';
import { createTemporaryDirectory } from '../../../tests/support/temporaryDirectory';
import type { CandidateScenarioName } from '../../shared/candidateScenarios';
import { createFakeAiCallServices } from './createFakeAiCallServices';

const DIAL_REQUEST = {
  orgId: 'org-1',
  callId: 'call-1',
  userId: 'user-1',
  phoneNumber: '+31612345678',
};

const EXPECTED_RESULTS: Record<CandidateScenarioName, object> = {
  reached: {
    ending: 'completed',
    confirmedFacts: { availableFrom: '2027-01-22', hoursPerWeek: 32, travelTimeMin: 40 },
  },
  correction: { ending: 'completed', confirmedFacts: { hoursPerWeek: 36 } },
  asksQuestion: { ending: 'completed', confirmedFacts: { travelTimeMin: 40 } },
  declinesAi: { ending: 'declinedAi' },
  requestsHuman: { ending: 'requestedHuman', hasConsent: true },
  optsOut: { ending: 'optedOut' },
  refusesRecording: { ending: 'refusedRecording', isRecordingRefused: true },
  wrongPerson: { ending: 'wrongPerson' },
  callLater: { ending: 'callLater' },
  voicemail: { ending: 'voicemail', voicemailLeft: true },
  screening: { ending: 'completed' },
  noAnswer: { ending: 'unanswered' },
  hangsUp: { ending: 'hungUp', confirmedFacts: { hoursPerWeek: 32, travelTimeMin: null } },
  dialFailure: { ending: 'dialFailed' },
};

async function runScenario(
  scenarioName: CandidateScenarioName,
  options: Partial<DialogOptions> = {},
  isAuthorized = true,
) {
  const dataDirectory = await createTemporaryDirectory();
  const events: GatewayEvent[] = [];
  async function sendEvent(event: GatewayEvent) {
    events.push(event);
    if (!isAuthorized) throw new GatewayEventError('Refused', 403);
    // An upload that never starts leaves the recording in the spool.
    if (event.type === 'requestUpload') await new Promise(() => {});
  }
  const clock = { now: () => CALL_START };
  const services = createFakeAiCallServices({
    gatewayClient: { sendEvent } as GatewayClient,
    dataDirectory,
    clock,
    getScenario: async () => ({ scenarioName, speedFactor: Infinity }),
  });

  const result = await conductAiCall(
    { ...services, clock },
    {
      dialRequest: DIAL_REQUEST,
      options: createDialogOptions(options),
      timeZone: 'Europe/Amsterdam',
      shouldLeaveVoicemail: true,
      onDisclosed: async () => {},
    },
  );
  if (result.turns.length > 0) {
    await vi.waitUntil(() => events.at(-1)?.type === 'requestUpload', {
      interval: 2,
      timeout: 10_000,
    });
  }
  const readRecording = async () =>
    decodeWav(
      await readFile(getAudioPath(path.join(dataDirectory, 'ai-call-spool'), DIAL_REQUEST)),
    );
  return { result, events, readRecording };
}

describe.each(['en', 'nl'] as const)('a call in %s', (language) => {
  test.each(Object.entries(EXPECTED_RESULTS))(
    'follows the scenario %s',
    async (scenarioName, expected) => {
      const { result } = await runScenario(scenarioName as CandidateScenarioName, { language });

      expect(result).toMatchObject(expected);
    },
  );

  test('answers each intake question the first time', async () => {
    const { result } = await runScenario('reached', { language, taskType: 'intake' });

    // The identity question, the request for consent, eight questions and the read-back.
    expect(
      result.turns.filter(({ speaker, text }) => speaker === 'ai' && /[?…]$/.test(text)),
    ).toHaveLength(11);
  });

  test('is audible on the channel of the speaker at the start of each turn', async () => {
    const { result, readRecording } = await runScenario('reached', { language });

    const channels = await readRecording();
    for (const { speaker, startMs } of result.turns) {
      const samples = channels[speaker === 'ai' ? 0 : 1].samples.subarray(
        startMs * 8,
        (startMs + 500) * 8,
      );
      expect(getLevelDb({ sampleRate: 8000, samples })).toBeGreaterThan(-45);
    }
  });
});

test.each([
  ['declinesAi', ['authorizeCall', 'ringing', 'answered', 'ended', 'requestUpload']],
  ['noAnswer', ['authorizeCall', 'ringing', 'ended']],
  ['dialFailure', ['authorizeCall', 'ended']],
] as const)('sends the events of the gateway for %s', async (scenarioName, expected) => {
  const { events } = await runScenario(scenarioName);

  expect(events.map(({ type }) => type)).toEqual(expected);
});

test('reports the duration of the recording, whatever the speed', async () => {
  const { events, readRecording } = await runScenario('declinesAi');

  const [audio] = await readRecording();
  expect(events[3]).toMatchObject({
    type: 'ended',
    occurredAtMs: CALL_START.getTime() + Math.round(getDurationMs(audio)),
  });
});

test('does not ring when the call is not authorized', async () => {
  const { result, events } = await runScenario('reached', {}, false);

  expect(result.ending).toBe('dialFailed');
  expect(events).toHaveLength(1);
});
