import { once } from 'node:events';

import {
  type DialogOptions,
  getDialogAnswers,
  listFixedTexts,
  startDialog,
} from '@callega/core/dialog';
import { MAX_AI_CALL_DURATION_MS } from '@callega/core/documents';
import * as logger from 'firebase-functions/logger';

import type { PcmAudio } from '../../audio/PcmAudio';
import { createVoiceDetector, type VoiceDetector } from '../../audio/voiceActivity';
import {
  type AiCallConnection,
  type AiDialRequest,
  CALL_SAMPLE_RATE,
} from '../../services/AiCallDialer';
import type { Dependencies } from '../../services/Dependencies';
import type { AiCallEnding, AiCallResult } from './AiCallResult';
import { CallListener } from './CallListener';
import { PromptCache } from './PromptCache';
import { runDialog } from './runDialog';
import { SpeechSegmenter } from './SpeechSegmenter';

/** Leaves time for the ringing and a call of the maximum length within the function's 540 s. */
const SYNTHESIS_TIMEOUT_MS = 90_000;

type AiCallDependencies = Pick<
  Dependencies,
  'aiCallDialer' | 'liveTranscriber' | 'speechSynthesizer' | 'clock'
>;

interface AiCallRequest {
  dialRequest: AiDialRequest;
  options: DialogOptions;
  timeZone: string;
  shouldLeaveVoicemail: boolean;
  /** Called once, when playback of the disclosure and the notice first completes. */
  onDisclosed(): Promise<void>;
}

interface AnsweredCall {
  connection: AiCallConnection;
  prompts: PromptCache;
  detector: VoiceDetector;
}

function createEmptyResult(ending: AiCallEnding): AiCallResult {
  return {
    ending,
    hasConsent: false,
    isRecordingRefused: false,
    turns: [],
    confirmedFacts: null,
    answers: [],
    voicemailLeft: false,
  };
}

function logFailure(operation: string, request: AiCallRequest, error: unknown): void {
  logger.error(`${operation} failed for callId ${request.dialRequest.callId}`, error);
}

/** Returns false when a fixed text could not be synthesized in time. */
async function loadFixedPrompts(prompts: PromptCache, request: AiCallRequest): Promise<boolean> {
  const timeoutSignal = AbortSignal.timeout(SYNTHESIS_TIMEOUT_MS);
  try {
    await Promise.race([
      prompts.loadTexts(listFixedTexts(request.options)),
      once(timeoutSignal, 'abort'),
    ]);
    timeoutSignal.throwIfAborted();
    return true;
  } catch (error) {
    prompts.cancelRequests();
    logFailure('Synthesis of the script', request, error);
    return false;
  }
}

async function holdConversation(
  { liveTranscriber, clock }: AiCallDependencies,
  request: AiCallRequest,
  { connection, prompts, detector }: AnsweredCall,
): Promise<AiCallResult> {
  const { options, timeZone, shouldLeaveVoicemail } = request;
  const listener = new CallListener(new SpeechSegmenter(detector), recognizeSpeech);
  let disclosureWrite: Promise<void> | undefined;

  function onSpeechError(error: unknown): void {
    logFailure('Speech', request, error);
    listener.terminate('speechFailed');
  }

  function onOpeningPlayed(): void {
    disclosureWrite ??= request
      .onDisclosed()
      .catch((error: unknown) => logFailure('onDisclosed', request, error));
  }

  async function recognizeSpeech(audio: PcmAudio): Promise<string> {
    try {
      const { callId } = request.dialRequest;
      const { segments } = await liveTranscriber.transcribeAudio({
        audio,
        language: options.language,
        callId,
      });
      return segments
        .map(({ text }) => text)
        .join(' ')
        .trim();
    } catch (error) {
      onSpeechError(error);
      return '';
    }
  }

  connection.onAudioFrame((frame) => listener.pushFrame(frame));
  void connection.ended.then(() => listener.terminate('hungUp'));
  const { state, turns } = await runDialog(
    { connection, listener, prompts, onOpeningPlayed, onSpeechError },
    startDialog(options, { startedAt: clock.now(), timeZone, shouldLeaveVoicemail }),
    // Frames that arrive during the hang-up must not reach the detector after its disposal.
  ).finally(() => listener.terminate('hungUp'));
  await disclosureWrite;

  const { ending, hasConsent, isRecordingRefused, voicemailLeft } = state;
  return {
    ending: ending ?? 'hungUp',
    hasConsent,
    isRecordingRefused,
    voicemailLeft,
    turns,
    ...getDialogAnswers(state),
  };
}

async function placeCall(
  dependencies: AiCallDependencies,
  request: AiCallRequest,
  resources: Omit<AnsweredCall, 'connection'>,
): Promise<AiCallResult> {
  const dialResult = await dependencies.aiCallDialer.dial(request.dialRequest);
  if (dialResult.status === 'unanswered') return createEmptyResult('unanswered');
  if (dialResult.status === 'failed') return createEmptyResult('dialFailed');

  const { connection } = dialResult;
  // A failed hang-up must not lose the answers or an opt-out.
  const hangUp = (): Promise<void> =>
    connection.hangUp().catch((error: unknown) => logFailure('hangUp', request, error));
  // The dialog keeps time by audio frames; this timer holds the limit if they stop arriving.
  const limitTimer = setTimeout(hangUp, MAX_AI_CALL_DURATION_MS);
  try {
    return await holdConversation(dependencies, request, { ...resources, connection });
  } finally {
    clearTimeout(limitTimer);
    await hangUp();
  }
}

/**
 * Synthesizes the script, dials and holds the conversation. Nothing is dialed unless the disclosure
 * and every other fixed text are ready to play. Rejects when `dial` does.
 */
export async function conductAiCall(
  dependencies: AiCallDependencies,
  request: AiCallRequest,
): Promise<AiCallResult> {
  const prompts = new PromptCache(dependencies.speechSynthesizer, request.options.language);
  if (!(await loadFixedPrompts(prompts, request))) return createEmptyResult('synthesisFailed');
  const detector = await createVoiceDetector(CALL_SAMPLE_RATE);
  try {
    return await placeCall(dependencies, request, { prompts, detector });
  } finally {
    detector.dispose();
  }
}
