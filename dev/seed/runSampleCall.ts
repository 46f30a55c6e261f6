import type { CallKey } from '@callega/core/api';
import { startCall } from '@callega/functions/src/modules/calls/startCall';
import { getSourceKey } from '@callega/functions/src/modules/processing/objectKeys';

import { saveCannedTranscript } from '../fakes/functions/cannedTranscripts';
import { renderRecording } from '../server/telephony/renderRecording';
import type { CallScript } from '../shared/callScript';
import { processRecording } from './processRecording';
import type { SampleCall } from './samples';
import type { StagingProject } from './stagingProject';

const UNKNOWN_NUMBER = '+31624681357';
const ANSWER_DELAY_MS = 6000;
const NO_ANSWER_DELAY_MS = 30_000;

async function startRinging(project: StagingProject, sample: SampleCall): Promise<CallKey> {
  const { dependencies, gatewayClient, member, contact, sampleId } = project;
  const phoneNumber = contact?.phones[0] ?? UNKNOWN_NUMBER;
  if (sample.type === 'incomingCall') {
    const { orgId, callId } = await gatewayClient.sendEvent({
      type: 'incomingCall',
      sipCallId: sampleId,
      businessNumber: member.organization.businessNumber,
      remoteNumber: phoneNumber,
    });
    return { orgId, callId };
  }

  const callKey = { orgId: member.organization.id, callId: sampleId };
  const request = { callId: sampleId, phoneNumber, contactId: sample.contactId };
  await startCall(dependencies, member, { ...request, overrideDailyLimit: false });
  await gatewayClient.sendEvent({
    type: 'ringing',
    ...callKey,
    occurredAtMs: project.time.getTime(),
  });
  return callKey;
}

async function playScript(
  project: StagingProject,
  callKey: CallKey,
  script: CallScript,
): Promise<void> {
  const { dependencies, gatewayClient } = project;
  const { wavBytes, durationMs, transcript } = await renderRecording(script);
  const answeredAtMs = project.time.getTime() + ANSWER_DELAY_MS;
  await gatewayClient.sendEvent({ type: 'answered', ...callKey, occurredAtMs: answeredAtMs });
  await gatewayClient.sendEvent({
    type: 'ended',
    ...callKey,
    endReason: 'hangUp',
    occurredAtMs: answeredAtMs + durationMs,
  });

  await saveCannedTranscript(project.dataDirectory, callKey.callId, transcript);
  await dependencies.recordingStore.writeObject(
    getSourceKey(callKey, 'wav'),
    wavBytes,
    'audio/wav',
  );
  await gatewayClient.sendEvent({ type: 'recordingUploaded', ...callKey, format: 'wav' });
  await processRecording(dependencies);
}

export async function runSampleCall(project: StagingProject, sample: SampleCall): Promise<void> {
  const callKey = await startRinging(project, sample);
  if (sample.script !== undefined) return playScript(project, callKey, sample.script);

  const occurredAtMs = project.time.getTime() + NO_ANSWER_DELAY_MS;
  await project.gatewayClient.sendEvent({
    type: 'ended',
    ...callKey,
    endReason: 'noAnswer',
    occurredAtMs,
  });
}
