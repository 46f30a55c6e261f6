import type { Dependencies } from '@callega/functions/src/services/Dependencies';

import { FakeLiveTranscriber } from './ai-call/FakeLiveTranscriber';
import { PromptRegistry } from './ai-call/PromptRegistry';
import { FakeAiCallDialer, type FakeAiCallOptions } from './FakeAiCallDialer';
import { FakeSpeechSynthesizer } from './FakeSpeechSynthesizer';
import { synthesizeVoice } from './synthesizeVoice';

/** The three services share memory, so a call needs all three from the same invocation. */
export function createFakeAiCallServices(
  options: FakeAiCallOptions,
): Pick<Dependencies, 'aiCallDialer' | 'liveTranscriber' | 'speechSynthesizer'> {
  const promptRegistry = new PromptRegistry(new FakeSpeechSynthesizer());
  const liveTranscriber = new FakeLiveTranscriber();
  const aiCallDialer = new FakeAiCallDialer({
    ...options,
    promptRegistry,
    liveTranscriber,
    candidateVoice: {
      synthesizeSpeech: (text, language) => synthesizeVoice(text, language, 'remote'),
    },
  });
  return { aiCallDialer, liveTranscriber, speechSynthesizer: promptRegistry };
}
