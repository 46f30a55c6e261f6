import type { Language } from '@callega/core/documents';
import pLimit from 'p-limit';

import { assertAudibleSpeech } from '../../audio/assertAudibleSpeech';
import type { PcmAudio } from '../../audio/PcmAudio';
import { resampleAudio } from '../../audio/resample';
import { CALL_SAMPLE_RATE } from '../../services/AiCallDialer';
import type { SpeechSynthesizer } from '../../services/SpeechSynthesizer';

const MAX_CONCURRENT_REQUESTS = 4;

/** The synthesized texts of one call, at the call's sample rate. */
export class PromptCache {
  private readonly audioByText = new Map<string, Promise<PcmAudio>>();
  private readonly limitConcurrency = pLimit(MAX_CONCURRENT_REQUESTS);

  constructor(
    private readonly synthesizer: SpeechSynthesizer,
    private readonly language: Language,
  ) {}

  /** Rejects when the synthesizer fails, or returns audio in which `text` cannot be heard. */
  getAudio(text: string): Promise<PcmAudio> {
    const audio =
      this.audioByText.get(text) ?? this.limitConcurrency(() => this.synthesizeText(text));
    this.audioByText.set(text, audio);
    return audio;
  }

  async loadTexts(texts: string[]): Promise<void> {
    await Promise.all(texts.map((text) => this.getAudio(text)));
  }

  /** Drops the requests that have not started; their promises stay pending. */
  cancelRequests(): void {
    this.limitConcurrency.clearQueue();
  }

  private async synthesizeText(text: string): Promise<PcmAudio> {
    const speech = await this.synthesizer.synthesizeSpeech(text, this.language);
    const audio = resampleAudio(speech, CALL_SAMPLE_RATE);
    assertAudibleSpeech(audio, text);
    return audio;
  }
}
