import type { PcmAudio } from '../PcmAudio';
import type { AudioPacket } from './decodeRtpPacket';

export const SAMPLE_RATE = 8000;
const BLOCK_LENGTH = SAMPLE_RATE / 5;

/** A timestamp that is more samples than this from its arrival time is a discontinuity. */
export const MAX_JITTER_SAMPLES = 2 * SAMPLE_RATE;

/**
 * One party's audio, by sample index in the recording. RTP timestamps position the packets of a
 * stream, which undoes jitter and reordering and leaves silence for loss. The arrival time
 * positions the stream itself, which aligns the two parties.
 */
export class ChannelTimeline {
  /** The index of the first sample of the next block. */
  readIndex = 0;
  /** The index after the last sample written. */
  endIndex = 0;
  private readonly blocksByStartIndex = new Map<number, Int16Array>();
  private readonly originsBySsrc = new Map<number, { timestamp: number; sampleIndex: number }>();

  writePacket(packet: AudioPacket, arrivalIndex: number): void {
    const packetIndex = this.getPacketIndex(packet, arrivalIndex);
    const packetEndIndex = packetIndex + packet.samples.length;
    let sampleIndex = Math.max(packetIndex, this.readIndex);
    while (sampleIndex < packetEndIndex) {
      const blockOffset = sampleIndex % BLOCK_LENGTH;
      const samples = packet.samples
        .subarray(sampleIndex - packetIndex)
        .subarray(0, BLOCK_LENGTH - blockOffset);
      this.getBlock(sampleIndex - blockOffset).set(samples, blockOffset);
      sampleIndex += samples.length;
    }
    this.endIndex = Math.max(this.endIndex, packetEndIndex);
  }

  readBlock(): PcmAudio {
    const samples = this.getBlock(this.readIndex);
    this.blocksByStartIndex.delete(this.readIndex);
    this.readIndex += BLOCK_LENGTH;
    return { sampleRate: SAMPLE_RATE, samples };
  }

  hasBlockBefore(sampleIndex: number): boolean {
    return this.readIndex + BLOCK_LENGTH <= sampleIndex;
  }

  private getPacketIndex({ ssrc, timestamp }: AudioPacket, arrivalIndex: number): number {
    const origin = this.originsBySsrc.get(ssrc);
    if (origin) {
      // "| 0" gives the signed 32-bit difference, because timestamps wrap around.
      const packetIndex = origin.sampleIndex + ((timestamp - origin.timestamp) | 0);
      if (Math.abs(packetIndex - arrivalIndex) <= MAX_JITTER_SAMPLES) return packetIndex;
    }
    this.originsBySsrc.set(ssrc, { timestamp, sampleIndex: arrivalIndex });
    return arrivalIndex;
  }

  private getBlock(startIndex: number): Int16Array {
    const block = this.blocksByStartIndex.get(startIndex) ?? new Int16Array(BLOCK_LENGTH);
    this.blocksByStartIndex.set(startIndex, block);
    return block;
  }
}
