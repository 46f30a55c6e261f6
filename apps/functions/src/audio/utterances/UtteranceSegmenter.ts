import type { PcmAudio } from '../PcmAudio';
import { getLevelDb } from '../signalFeatures';
import { FRAME_DURATION_MS, type VoiceDetector } from '../voiceActivity';
import { containsVoice } from './containsVoice';
import { type Frame, joinFrames } from './Frame';

/** A shorter run of speech frames is a click. */
const MIN_SPEECH_FRAME_COUNT = 3;
/** The audio kept on either side, which holds the consonants that the detector misses. */
const PADDING_MS = 200;
const ENDING_PAUSE_MS = 1200;
/** Applies once the other party has spoken, so that a reply is ordered after what it answers. */
const INTERRUPTED_PAUSE_MS = 300;
const MAX_FRAME_COUNT = 20_000 / FRAME_DURATION_MS;
/** An utterance of MAX_FRAME_COUNT frames is split at the quietest of this many last frames. */
const SPLIT_RANGE_FRAME_COUNT = 5000 / FRAME_DURATION_MS;

/** Uninterrupted speech on one channel. The utterances of a channel never overlap. */
export interface Utterance {
  channelIndex: number;
  /** The offset of `audio` from the start of the recording. */
  startMs: number;
  audio: PcmAudio;
}

/** Groups the consecutive frames of one channel into utterances. */
export class UtteranceSegmenter {
  /** The start of the latest frame that held speech. */
  lastSpeechMs = -Infinity;
  /** The open utterance; between utterances, the padding of the next one. */
  private frames: Frame[] = [];
  private nextFrameMs = 0;

  constructor(
    private readonly channelIndex: number,
    private readonly sampleRate: number,
    private readonly voiceDetector: VoiceDetector,
  ) {}

  /** Returns the utterance that `samples` completes, if any. */
  pushFrame(samples: Int16Array, otherChannelSpeechMs: number): Utterance | null {
    this.appendFrame(samples);
    if (!this.isOpen()) {
      this.frames = this.frames.slice(1 - MIN_SPEECH_FRAME_COUNT - PADDING_MS / FRAME_DURATION_MS);
      return null;
    }
    const isInterrupted = otherChannelSpeechMs > this.getStartMs() + PADDING_MS;
    const pauseMs = this.nextFrameMs - this.lastSpeechMs - FRAME_DURATION_MS;
    if (pauseMs >= (isInterrupted ? INTERRUPTED_PAUSE_MS : ENDING_PAUSE_MS)) return this.flush();
    return this.frames.length < MAX_FRAME_COUNT ? null : this.takeUtterance(this.findSplitMs());
  }

  /** Ends the open utterance, if any. */
  flush(): Utterance | null {
    return this.isOpen() ? this.takeUtterance(this.lastSpeechMs + PADDING_MS) : null;
  }

  private getStartMs(): number {
    return this.nextFrameMs - this.frames.length * FRAME_DURATION_MS;
  }

  private isOpen(): boolean {
    return this.lastSpeechMs >= this.getStartMs();
  }

  private appendFrame(samples: Int16Array): void {
    const startMs = this.nextFrameMs;
    const levelDb = getLevelDb({ sampleRate: this.sampleRate, samples });
    const isSpeech = this.voiceDetector.isSpeech(samples, levelDb);
    this.frames.push({ samples, startMs, levelDb, isSpeech });
    this.nextFrameMs += FRAME_DURATION_MS;

    const speechFrames = this.frames
      .slice(-MIN_SPEECH_FRAME_COUNT)
      .filter((frame) => frame.isSpeech);
    if (speechFrames.length === MIN_SPEECH_FRAME_COUNT) this.lastSpeechMs = startMs;
  }

  private findSplitMs(): number {
    const quietestFrame = this.frames
      .slice(-SPLIT_RANGE_FRAME_COUNT)
      .reduce((quietest, frame) => (frame.levelDb < quietest.levelDb ? frame : quietest));
    return quietestFrame.startMs;
  }

  /** Removes the frames before `endMs`, and returns them unless they are noise. */
  private takeUtterance(endMs: number): Utterance | null {
    const { channelIndex, sampleRate } = this;
    const startMs = this.getStartMs();
    const frames = this.frames.splice(0, (endMs - startMs) / FRAME_DURATION_MS);
    if (!containsVoice(frames, sampleRate)) return null;
    return { channelIndex, startMs, audio: joinFrames(frames, sampleRate) };
  }
}
