import type { DialogOptions } from '@callega/core/dialog';
import { vi } from 'vitest';

import type { PcmAudio } from '../../apps/functions/src/audio/PcmAudio';
import { conductAiCall } from '../../apps/functions/src/modules/ai-calls/conductAiCall';
import {
  type AiCallDialer,
  CALL_SAMPLE_RATE,
} from '../../apps/functions/src/services/AiCallDialer';
import type { SpeechSynthesizer } from '../../apps/functions/src/services/SpeechSynthesizer';
import type { CandidateLine } from '../../dev/fakes/functions/ai-call/candidateScripts';
import { FakeAiCallConnection } from '../../dev/fakes/functions/ai-call/FakeAiCallConnection';
import { FakeLiveTranscriber } from '../../dev/fakes/functions/ai-call/FakeLiveTranscriber';
import { PromptRegistry } from '../../dev/fakes/functions/ai-call/PromptRegistry';
import { ScriptedCandidate } from '../../dev/fakes/functions/ai-call/ScriptedCandidate';
import { CALL_START, createDialogOptions } from './dialog';

export const CHARACTER_DURATION_MS = 60;
const CHARACTER_LENGTH = (CHARACTER_DURATION_MS * CALL_SAMPLE_RATE) / 1000;

/** Returns a buzz that the voice detector takes for speech: one pitch per letter, spaces silent. */
export async function synthesizeBuzz(text: string): Promise<PcmAudio> {
  const samples = new Int16Array(text.length * CHARACTER_LENGTH);
  for (let index = 0; index < samples.length; index += 1) {
    const characterCode = text.charCodeAt(Math.floor(index / CHARACTER_LENGTH));
    const period = 40 + (characterCode % 31);
    if (characterCode !== 32) samples[index] = ((index % period) / period - 0.5) * 16_000;
  }
  return { sampleRate: CALL_SAMPLE_RATE, samples };
}

export function createLine(
  prompt: RegExp,
  text: string,
  fields: Partial<CandidateLine> = {},
): CandidateLine {
  return { prompt, en: text, nl: text, ...fields };
}

/** Sets up `conductAiCall` against a candidate who cooperates wherever `lines` do not apply. */
export function createTestCall(lines: CandidateLine[] = [], options: Partial<DialogOptions> = {}) {
  const synthesizeSpeech = vi.fn<SpeechSynthesizer['synthesizeSpeech']>(synthesizeBuzz);
  const promptRegistry = new PromptRegistry({ synthesizeSpeech });
  const candidate = new ScriptedCandidate(lines, { synthesizeSpeech: synthesizeBuzz });
  const liveTranscriber = new FakeLiveTranscriber();
  liveTranscriber.candidatesByCallId.set('call-1', candidate);
  const onEnded = vi.fn<(recording: [PcmAudio, PcmAudio]) => Promise<void>>(async () => {});
  const onDisclosed = vi.fn(async () => {});
  const createConnection = () =>
    new FakeAiCallConnection({ candidate, promptRegistry, speedFactor: Infinity, onEnded });
  const dial = vi.fn<AiCallDialer['dial']>(async () => ({
    status: 'answered',
    connection: createConnection(),
  }));

  const conductCall = () =>
    conductAiCall(
      {
        aiCallDialer: { dial },
        liveTranscriber,
        speechSynthesizer: promptRegistry,
        clock: { now: () => CALL_START },
      },
      {
        dialRequest: {
          orgId: 'org-1',
          callId: 'call-1',
          userId: 'user-1',
          phoneNumber: '+31612345678',
        },
        options: createDialogOptions(options),
        timeZone: 'Europe/Amsterdam',
        shouldLeaveVoicemail: true,
        onDisclosed,
      },
    );

  return {
    conductCall,
    createConnection,
    dial,
    synthesizeSpeech,
    liveTranscriber,
    onDisclosed,
    onEnded,
  };
}
