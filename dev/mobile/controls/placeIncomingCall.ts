import type { DevClient } from '../../shared/devClient';

const STEP_DELAY_MS = 5000;

export type RingOutcome = 'keepsRinging' | 'callerHangsUp' | 'colleagueAnswers';

interface IncomingCallPlan {
  orgId: string;
  remoteNumber: string | null;
  outcome: RingOutcome;
  colleagueId: string | undefined;
}

function waitForNextStep(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, STEP_DELAY_MS));
}

/** Rings the business number, and applies `outcome` unless the user responds first. */
export async function placeIncomingCall(
  devClient: DevClient,
  plan: IncomingCallPlan,
): Promise<void> {
  const { orgId, remoteNumber, outcome, colleagueId } = plan;
  const { callId } = await devClient.startIncomingCall({ orgId, remoteNumber });
  if (outcome === 'keepsRinging') return;

  await waitForNextStep();
  const calls = await devClient.listCalls({ orgId });
  if (calls.find((call) => call.callId === callId)?.status !== 'ringing') return;
  if (outcome === 'colleagueAnswers' && colleagueId !== undefined) {
    await devClient.answerCall({ callId, userId: colleagueId });
    await waitForNextStep();
  }
  await devClient.hangUpCall({ callId });
}
