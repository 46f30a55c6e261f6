import type { Language } from '@callega/core/documents';
import type { PcmAudio } from '@callega/functions/src/audio/PcmAudio';
import type { SpeechSynthesizer } from '@callega/functions/src/services/SpeechSynthesizer';

import { synthesizeVoice } from './synthesizeVoice';

export class FakeSpeechSynthesizer implements SpeechSynthesizer {
  synthesizeSpeech(text: string, language: Language): Promise<PcmAudio> {
    return synthesizeVoice(text, language, 'ai');
  }
}
