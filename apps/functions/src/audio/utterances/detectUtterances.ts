import { InvalidAudioError } from '../InvalidAudioError';
import { type AudioBlock, concatenateSamples, getSampleCount } from '../PcmAudio';
import { createVoiceDetector, FRAME_DURATION_MS, type VoiceDetector } from '../voiceActivity';
import { type Utterance, UtteranceSegmenter } from './UtteranceSegmenter';

interface FramePair {
  sampleRate: number;
  frames: [Int16Array, Int16Array];
}

/** Omits an incomplete frame at the end of the recording. */
async function* splitIntoFrames(blocks: AsyncIterable<AudioBlock>): AsyncIterable<FramePair> {
  let first: Int16Array = new Int16Array(0);
  let second: Int16Array = new Int16Array(0);
  for await (const [firstChannel, secondChannel] of blocks) {
    if (secondChannel === undefined) {
      throw new InvalidAudioError('channelCount must be 2 to identify the speakers, received 1');
    }
    const { sampleRate } = firstChannel;
    const length = getSampleCount(FRAME_DURATION_MS, sampleRate);
    first = concatenateSamples([first, firstChannel.samples]);
    second = concatenateSamples([second, secondChannel.samples]);
    while (first.length >= length) {
      yield { sampleRate, frames: [first.subarray(0, length), second.subarray(0, length)] };
      first = first.subarray(length);
      second = second.subarray(length);
    }
  }
}

/** Yields the utterances of a two-channel recording, in the order in which they end. */
export async function* detectUtterances(
  blocks: AsyncIterable<AudioBlock>,
): AsyncIterable<Utterance> {
  const voiceDetectors: VoiceDetector[] = [];
  let first: UtteranceSegmenter | undefined;
  let second: UtteranceSegmenter | undefined;

  async function createSegmenter(
    channelIndex: number,
    sampleRate: number,
  ): Promise<UtteranceSegmenter> {
    const voiceDetector = await createVoiceDetector(sampleRate);
    voiceDetectors.push(voiceDetector);
    return new UtteranceSegmenter(channelIndex, sampleRate, voiceDetector);
  }

  try {
    for await (const { sampleRate, frames } of splitIntoFrames(blocks)) {
      first ??= await createSegmenter(0, sampleRate);
      second ??= await createSegmenter(1, sampleRate);
      const firstUtterance = first.pushFrame(frames[0], second.lastSpeechMs);
      const secondUtterance = second.pushFrame(frames[1], first.lastSpeechMs);
      if (firstUtterance) yield firstUtterance;
      if (secondUtterance) yield secondUtterance;
    }
    for (const utterance of [first?.flush(), second?.flush()]) {
      if (utterance) yield utterance;
    }
  } finally {
    for (const voiceDetector of voiceDetectors) voiceDetector.dispose();
  }
}
