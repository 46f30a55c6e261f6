import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import type { CallKey } from '@callega/core/api';
import type { Clock } from '@callega/core/dates';
import type { CallEndReason } from '@callega/core/documents';
import { getDurationMs, type PcmAudio } from '@callega/functions/src/audio/PcmAudio';
import { encodeWav } from '@callega/functions/src/audio/wav';
import type {
  AiCallDialer,
  AiDialRequest,
  AiDialResult,
} from '@callega/functions/src/services/AiCallDialer';
import type { SpeechSynthesizer } from '@callega/functions/src/services/SpeechSynthesizer';
import { type GatewayClient, GatewayEventError } from '@callega/gateway/src/gatewayClient';
import { createUploader, type Uploader } from '@callega/gateway/src/uploader';

import type { CandidateScenarioName } from '../../shared/candidateScenarios';
import { type CandidateLine, SCENARIO_LINES } from './ai-call/candidateScripts';
import { FakeAiCallConnection } from './ai-call/FakeAiCallConnection';
import type { FakeLiveTranscriber } from './ai-call/FakeLiveTranscriber';
import type { PromptRegistry } from './ai-call/PromptRegistry';
import { ScriptedCandidate } from './ai-call/ScriptedCandidate';

const ANSWER_DELAY_MS = 2000;
/** Shorter than the gateway's ring timeout, so that an unanswered call is quick to try. */
const NO_ANSWER_DELAY_MS = 8000;

export interface FakeAiCallOptions {
  gatewayClient: GatewayClient;
  dataDirectory: string;
  clock: Clock;
  /** A `speedFactor` of 1 is real time. The events and the recording do not depend on it. */
  getScenario(
    request: AiDialRequest,
  ): Promise<{ scenarioName: CandidateScenarioName; speedFactor: number }>;
}

interface DialerOptions extends FakeAiCallOptions {
  promptRegistry: PromptRegistry;
  liveTranscriber: FakeLiveTranscriber;
  candidateVoice: SpeechSynthesizer;
}

/** Calls a scripted candidate, and reports and records the call as the gateway does. */
export class FakeAiCallDialer implements AiCallDialer {
  private readonly uploader: Uploader;

  constructor(private readonly options: DialerOptions) {
    const spoolDirectory = path.join(options.dataDirectory, 'ai-call-spool');
    this.uploader = createUploader({ client: options.gatewayClient, spoolDirectory });
  }

  async dial(request: AiDialRequest): Promise<AiDialResult> {
    const { gatewayClient, getScenario } = this.options;
    const callKey = { orgId: request.orgId, callId: request.callId };
    const { scenarioName, speedFactor } = await getScenario(request);
    if (!(await this.authorizeCall(request))) return { status: 'failed' };
    if (scenarioName === 'dialFailure') {
      await this.reportEnd(callKey, 'failed');
      return { status: 'failed' };
    }

    await gatewayClient.sendEvent({ type: 'ringing', ...callKey, occurredAtMs: this.getTimeMs() });
    if (scenarioName === 'noAnswer') {
      await setTimeout(NO_ANSWER_DELAY_MS / speedFactor);
      await this.reportEnd(callKey, 'noAnswer');
      return { status: 'unanswered' };
    }
    await setTimeout(ANSWER_DELAY_MS / speedFactor);
    return this.answerCall(callKey, SCENARIO_LINES[scenarioName], speedFactor);
  }

  private getTimeMs(): number {
    return this.options.clock.now().getTime();
  }

  private async authorizeCall(request: AiDialRequest): Promise<boolean> {
    try {
      await this.options.gatewayClient.sendEvent({
        type: 'authorizeCall',
        ...request,
        sipCallId: request.callId,
      });
      return true;
    } catch (error) {
      if (error instanceof GatewayEventError) return false;
      throw error;
    }
  }

  private async answerCall(
    callKey: CallKey,
    lines: CandidateLine[],
    speedFactor: number,
  ): Promise<AiDialResult> {
    const { gatewayClient, promptRegistry, liveTranscriber, candidateVoice } = this.options;
    const answeredAtMs = this.getTimeMs();
    await gatewayClient.sendEvent({ type: 'answered', ...callKey, occurredAtMs: answeredAtMs });
    const candidate = new ScriptedCandidate(lines, candidateVoice);
    liveTranscriber.candidatesByCallId.set(callKey.callId, candidate);

    const onEnded = (recording: [PcmAudio, PcmAudio]): Promise<void> =>
      this.finishCall(callKey, answeredAtMs, recording).catch((error: unknown) =>
        console.error(`finishCall failed for callId ${callKey.callId}: ${String(error)}`),
      );
    const connection = new FakeAiCallConnection({
      candidate,
      promptRegistry,
      speedFactor,
      onEnded,
    });
    return { status: 'answered', connection };
  }

  private async finishCall(
    callKey: CallKey,
    answeredAtMs: number,
    recording: [PcmAudio, PcmAudio],
  ): Promise<void> {
    const { dataDirectory } = this.options;
    await this.reportEnd(callKey, 'hangUp', answeredAtMs + Math.round(getDurationMs(recording[0])));
    const filePath = path.join(dataDirectory, `${callKey.callId}.wav`);
    await mkdir(dataDirectory, { recursive: true });
    await writeFile(filePath, encodeWav(recording));
    await this.uploader.enqueueRecording({ ...callKey, format: 'wav', filePath });
  }

  private async reportEnd(
    callKey: CallKey,
    endReason: CallEndReason,
    occurredAtMs = this.getTimeMs(),
  ): Promise<void> {
    await this.options.gatewayClient.sendEvent({
      type: 'ended',
      ...callKey,
      endReason,
      occurredAtMs,
    });
  }
}
