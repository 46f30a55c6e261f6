import type { RecordingFormat } from '@callega/core/api';

import { DECIMATION_FACTOR, Decimator } from './Decimator';
import { decodePcap } from './pcap/decodePcap';
import type { AudioBlock } from './PcmAudio';
import { assertRecordingDuration } from './RecordingTooLongError';
import { createResampler, type Resampler } from './resample';
import { decodeWavStream } from './wav';

const NARROWBAND_SAMPLE_RATE = 8000;
const WIDEBAND_SAMPLE_RATE = 16_000;
/** Flat up to 5 kHz at WIDEBAND_SAMPLE_RATE. The cost of resampling is proportional to it. */
const FILTER_RADIUS = 4;

function createChannelResampler(inputRate: number, outputRate: number): Resampler {
  if (inputRate === DECIMATION_FACTOR * outputRate) return new Decimator();
  return createResampler(inputRate, outputRate, FILTER_RADIUS);
}

/**
 * Decodes a recording to consecutive blocks at 8 kHz, or at 16 kHz when its own rate is higher.
 * The resamplers are not flushed, which omits at most the last millisecond.
 */
export async function* decodeRecording(
  bytes: AsyncIterable<Uint8Array>,
  { format, audioStartsAtMs }: { format: RecordingFormat; audioStartsAtMs?: number },
): AsyncIterable<AudioBlock> {
  const blocks = format === 'wav' ? decodeWavStream(bytes) : decodePcap(bytes, audioStartsAtMs);
  const resamplers: Resampler[] = [];
  let frameCount = 0;
  for await (const block of blocks) {
    const inputRate = block[0].sampleRate;
    const sampleRate = inputRate === NARROWBAND_SAMPLE_RATE ? inputRate : WIDEBAND_SAMPLE_RATE;
    frameCount += block[0].samples.length;
    assertRecordingDuration((frameCount / inputRate) * 1000);
    yield block.map(({ samples }, channelIndex) => {
      resamplers[channelIndex] ??= createChannelResampler(inputRate, sampleRate);
      return { sampleRate, samples: resamplers[channelIndex].pushSamples(samples) };
    }) as AudioBlock;
  }
}
