import type { CallKey } from '@callega/core/api';
import type { DialogOptions } from '@callega/core/dialog';
import type { Language } from '@callega/core/documents';
import * as logger from 'firebase-functions/logger';

import { getCollection, SERVER_UPDATED_AT } from '../../platform/firestore';
import type { Dependencies } from '../../services/Dependencies';
import type { AiCallResult } from '../ai-calls/AiCallResult';
import { conductAiCall } from '../ai-calls/conductAiCall';
import { recordCallProgress } from '../calls/recordCallProgress';
import { eraseRecording } from '../processing/eraseRecording';
import { saveCallSummary } from '../processing/saveCallSummary';
import { type Attempt, beginAttempt } from './beginAttempt';
import { completeAttempt } from './completeAttempt';
import { dispatchOrganizations } from './dispatchDueTasks';
import { failAttempt } from './failAttempt';
import { getCallEndReason } from './getAttemptOutcome';
import { rescheduleTasksForNumber } from './rescheduleReadyTasks';
import type { AttemptKey } from './taskReference';

function getDialogOptions({ task, organization, contact }: Attempt): DialogOptions {
  return {
    taskType: task.type,
    language: contact.language ?? organization.language,
    organizationName: organization.name,
    contactName: contact.name,
    recruiterName: organization.memberNames[task.createdBy] ?? organization.name,
    instructions: task.instructions,
  };
}

async function recordDisclosure(
  { firestore, clock }: Dependencies,
  { orgId, callId }: CallKey,
): Promise<void> {
  const callReference = getCollection(firestore, orgId, 'calls').doc(callId);
  await callReference.update({ disclosedAt: clock.now(), ...SERVER_UPDATED_AT });
}

/** The next attempt is scheduled from the ended call, so this cannot wait for the gateway. */
async function recordCallEnd(
  dependencies: Dependencies,
  callKey: CallKey,
  result: AiCallResult,
): Promise<void> {
  const endedAt = dependencies.clock.now();
  await recordCallProgress(dependencies, callKey, () => ({
    end: { endedAt, endReason: getCallEndReason(result), isEstimated: true },
  }));
}

async function saveConversation(
  dependencies: Dependencies,
  { orgId, callId }: CallKey,
  language: Language,
  result: AiCallResult,
): Promise<void> {
  if (result.isRecordingRefused) {
    await eraseRecording(dependencies, { orgId, callId });
  } else if (getCallEndReason(result) === 'hangUp') {
    const { turns, confirmedFacts } = result;
    await saveCallSummary(dependencies, { orgId, callId, language, turns, confirmedFacts });
  }
}

async function runAttempt(
  dependencies: Dependencies,
  attemptKey: AttemptKey,
  attempt: Attempt,
): Promise<void> {
  const { orgId, callId } = attemptKey;
  const [phoneNumber] = attempt.contact.phones;
  const options = getDialogOptions(attempt);
  const result = await conductAiCall(dependencies, {
    dialRequest: { orgId, callId, userId: attempt.task.createdBy, phoneNumber },
    options,
    timeZone: attempt.organization.timeZone,
    shouldLeaveVoicemail: !attempt.task.voicemailLeft,
    onDisclosed: () => recordDisclosure(dependencies, attemptKey),
  });

  // An error in one step must not lose the outcome, an opt-out or the refusal of a recording.
  const logError = (error: unknown): void => logger.error(`Saving callId ${callId} failed`, error);
  await recordCallEnd(dependencies, attemptKey, result).catch(logError);
  await saveConversation(dependencies, attemptKey, options.language, result).catch(logError);
  await completeAttempt(dependencies, attemptKey, result);
  if (result.ending === 'optedOut') {
    await rescheduleTasksForNumber(dependencies, orgId, phoneNumber);
  }
}

/** Dials a claimed task at most once, however often it is invoked, and records the result. */
export async function runAiCall(dependencies: Dependencies, attemptKey: AttemptKey): Promise<void> {
  const attempt = await beginAttempt(dependencies, attemptKey);
  if (attempt === null) return;
  try {
    await runAttempt(dependencies, attemptKey, attempt);
  } catch (error) {
    logger.error(`runAttempt failed for callId ${attemptKey.callId}`, error);
    await failAttempt(dependencies, attemptKey);
  }
  await dispatchOrganizations(dependencies, [attemptKey.orgId]);
}
