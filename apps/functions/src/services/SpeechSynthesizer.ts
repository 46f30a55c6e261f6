import type { Language } from '@callega/core/documents';

import type { PcmAudio } from '../audio/PcmAudio';

export interface SpeechSynthesizer {
  synthesizeSpeech(text: string, language: Language): Promise<PcmAudio>;
}
