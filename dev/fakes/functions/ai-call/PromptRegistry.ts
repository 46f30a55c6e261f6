import { createHash } from 'node:crypto';

import type { Language } from '@callega/core/documents';
import type { PcmAudio } from '@callega/functions/src/audio/PcmAudio';
import { resampleAudio } from '@callega/functions/src/audio/resample';
import { CALL_SAMPLE_RATE } from '@callega/functions/src/services/AiCallDialer';
import type { SpeechSynthesizer } from '@callega/functions/src/services/SpeechSynthesizer';

export interface Prompt {
  text: string;
  language: Language;
}

function hashAudio({ samples }: PcmAudio): string {
  return createHash('sha1').update(samples).digest('hex');
}

/** A synthesizer that remembers its output, which is how the candidate understands a prompt. */
export class PromptRegistry implements SpeechSynthesizer {
  private readonly promptsByHash = new Map<string, Prompt>();

  constructor(private readonly synthesizer: SpeechSynthesizer) {}

  async synthesizeSpeech(text: string, language: Language): Promise<PcmAudio> {
    // At the call's sample rate, the audio reaches the connection unchanged.
    const audio = resampleAudio(
      await this.synthesizer.synthesizeSpeech(text, language),
      CALL_SAMPLE_RATE,
    );
    this.promptsByHash.set(hashAudio(audio), { text, language });
    return audio;
  }

  getPrompt(audio: PcmAudio): Prompt {
    const prompt = this.promptsByHash.get(hashAudio(audio));
    if (prompt === undefined) throw new Error('audio was not synthesized by this PromptRegistry');
    return prompt;
  }
}
