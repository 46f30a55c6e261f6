import { concatenateSamples, type PcmAudio } from '../../audio/PcmAudio';
import { FRAME_DURATION_MS, type VoiceDetector } from '../../audio/voiceActivity';
import { CALL_SAMPLE_RATE } from '../../services/AiCallDialer';

/** Less voiced audio than this is a click. A short "ja" is longer. */
const MIN_SPEECH_FRAME_COUNT = 120 / FRAME_DURATION_MS;
/** The detector reports speech for up to 100 ms after it ends, which makes 500 ms in all. */
const END_OF_SPEECH_FRAME_COUNT = 400 / FRAME_DURATION_MS;
/** The audio kept before the first voiced frame, which holds a soft first consonant. */
const LEAD_IN_FRAME_COUNT = 200 / FRAME_DURATION_MS;
/** Whisper transcribes at most 30 s at once. */
const MAX_SEGMENT_FRAME_COUNT = 28_000 / FRAME_DURATION_MS;

export interface SpeechSegment {
  /** The position of the first voiced frame. */
  startMs: number;
  audio: PcmAudio;
}

/** Cuts the remote party's audio into segments of speech as the frames arrive. */
export class SpeechSegmenter {
  /** The duration of all frames so far. */
  positionMs = 0;
  private frames: Int16Array[] = [];
  private speechStartMs = 0;
  private voicedFrameCount = 0;
  private silentFrameCount = 0;

  constructor(private readonly detector: Pick<VoiceDetector, 'isSpeech'>) {}

  get isSpeaking(): boolean {
    return this.voicedFrameCount >= MIN_SPEECH_FRAME_COUNT;
  }

  /** Returns the segment that `frame` completes, if any. */
  pushFrame(frame: Int16Array): SpeechSegment | null {
    this.frames.push(frame);
    if (this.detector.isSpeech(frame)) {
      if (this.voicedFrameCount === 0) this.speechStartMs = this.positionMs;
      this.voicedFrameCount += 1;
      this.silentFrameCount = 0;
    } else {
      this.silentFrameCount += 1;
    }
    this.positionMs += FRAME_DURATION_MS;

    if (this.voicedFrameCount === 0) {
      this.frames = this.frames.slice(-LEAD_IN_FRAME_COUNT);
      return null;
    }
    if (this.silentFrameCount >= END_OF_SPEECH_FRAME_COUNT) return this.endSpeech();
    return this.frames.length >= MAX_SEGMENT_FRAME_COUNT ? this.takeSegment() : null;
  }

  /** Treats the speech as finished and returns its last segment, or null when there is none. */
  endSpeech(): SpeechSegment | null {
    const segment = this.takeSegment();
    this.voicedFrameCount = 0;
    return segment;
  }

  private takeSegment(): SpeechSegment | null {
    const audio = { sampleRate: CALL_SAMPLE_RATE, samples: concatenateSamples(this.frames) };
    const segment = this.isSpeaking ? { startMs: this.speechStartMs, audio } : null;
    this.frames = [];
    this.speechStartMs = this.positionMs;
    return segment;
  }
}
