import type { PcmAudio } from '../PcmAudio';
import { type AudioPacket, SAMPLE_RATE } from './decodeRtpPacket';
import { RtpClock } from './RtpClock';

const BLOCK_LENGTH = SAMPLE_RATE / 5;

/** One party's audio that has not been read yet, by sample index in the recording. */
export class ChannelTimeline {
  /** The index of the first sample of the next block. */
  readIndex = 0;
  /** The index after the last sample written. */
  endIndex = 0;
  private readonly blocksByStartIndex = new Map<number, Int16Array>();
  private readonly clocksBySsrc = new Map<number, RtpClock>();

  writePacket(packet: AudioPacket, arrivalIndex: number): void {
    const packetIndex = this.getClock(packet.ssrc).positionPacket(packet, arrivalIndex);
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

  private getClock(ssrc: number): RtpClock {
    const clock = this.clocksBySsrc.get(ssrc) ?? new RtpClock();
    this.clocksBySsrc.set(ssrc, clock);
    return clock;
  }

  private getBlock(startIndex: number): Int16Array {
    const block = this.blocksByStartIndex.get(startIndex) ?? new Int16Array(BLOCK_LENGTH);
    this.blocksByStartIndex.set(startIndex, block);
    return block;
  }
}
