import { concatenateSamples, getSampleCount } from '@callega/functions/src/audio/PcmAudio';
import { resampleAudio } from '@callega/functions/src/audio/resample';
import { CALL_SAMPLE_RATE } from '@callega/functions/src/services/AiCallDialer';
import type { SpeechSynthesizer } from '@callega/functions/src/services/SpeechSynthesizer';

import { type CandidateLine, COOPERATIVE_LINES } from './candidateScripts';
import type { Prompt } from './PromptRegistry';

const DEFAULT_DELAY_MS = 300;

/** Replies to each prompt with its scenario's line, or else with the cooperative one. */
export class ScriptedCandidate {
  private readonly unusedLines: CandidateLine[];
  private pendingSamples: Int16Array = new Int16Array(0);
  private unrecognizedTexts: string[] = [];
  private isLastLine = false;

  constructor(
    scenarioLines: CandidateLine[],
    private readonly voice: SpeechSynthesizer,
  ) {
    this.unusedLines = [...scenarioLines];
  }

  get hasHungUp(): boolean {
    return this.isLastLine && this.pendingSamples.length === 0;
  }

  /** Called when `prompt` starts, and again when it has been played to its end. */
  async hearPrompt({ text, language }: Prompt, moment: 'start' | 'end'): Promise<void> {
    const line = this.takeLine(
      ({ prompt, interrupts }) => prompt.test(text) && moment === (interrupts ? 'start' : 'end'),
    );
    if (line === undefined) return;
    this.isLastLine = line.hangsUp ?? false;
    const speech = await this.voice.synthesizeSpeech(line[language], language);
    const silence = new Int16Array(
      getSampleCount(line.delayMs ?? DEFAULT_DELAY_MS, CALL_SAMPLE_RATE),
    );
    this.pendingSamples = concatenateSamples([
      this.pendingSamples,
      silence,
      resampleAudio(speech, CALL_SAMPLE_RATE).samples,
    ]);
    this.unrecognizedTexts.push(line[language]);
  }

  /** Returns the next `frameLength` samples, padded with silence. */
  readFrame(frameLength: number): Int16Array {
    const frame = new Int16Array(frameLength);
    frame.set(this.pendingSamples.subarray(0, frameLength));
    this.pendingSamples = this.pendingSamples.subarray(frameLength);
    return frame;
  }

  /** Returns what a faultless recognizer would have heard since the previous call. */
  takeSpokenText(): string {
    return this.unrecognizedTexts.splice(0).join(' ');
  }

  private takeLine(isDue: (line: CandidateLine) => boolean): CandidateLine | undefined {
    const index = this.unusedLines.findIndex(isDue);
    return index === -1 ? COOPERATIVE_LINES.find(isDue) : this.unusedLines.splice(index, 1)[0];
  }
}
