import { getLevelDb } from '../signalFeatures';
import { type AudioPacket, SAMPLE_RATE } from './decodeRtpPacket';

/** The longest network stall whose packets are still put where they were spoken. */
export const MAX_DELAY_SAMPLES = 10 * SAMPLE_RATE;
const MAX_JITTER_SAMPLES = 2 * SAMPLE_RATE;
/** The packets of a stall arrive within this time. A delay that lasts longer is a timestamp gap. */
const MAX_BURST_SAMPLES = SAMPLE_RATE;
/** A stream that is further ahead of its arrival times had a delayed first packet. */
const MAX_LEAD_SAMPLES = SAMPLE_RATE / 10;
const MAX_SILENCE_LEVEL_DB = -50;

function isSilent({ samples }: AudioPacket): boolean {
  return getLevelDb({ sampleRate: SAMPLE_RATE, samples }) < MAX_SILENCE_LEVEL_DB;
}

/**
 * Converts the timestamps of one RTP stream to sample indexes in the recording. Timestamps position
 * the packets, which undoes jitter and reordering and leaves silence for loss. The arrival time
 * positions the stream itself, which aligns the two parties.
 */
export class RtpClock {
  private origin: { timestamp: number; sampleIndex: number } | null = null;
  /** The arrival of the first of the consecutive packets that exceed MAX_JITTER_SAMPLES. */
  private burstStartIndex: number | null = null;

  /** Takes every packet of the stream in the order of arrival, and returns its sample index. */
  positionPacket(packet: AudioPacket, arrivalIndex: number): number {
    const { timestamp } = packet;
    this.origin ??= { timestamp, sampleIndex: arrivalIndex };
    // "| 0" gives the signed 32-bit difference, because timestamps wrap around.
    const packetIndex = this.origin.sampleIndex + ((timestamp - this.origin.timestamp) | 0);
    const delay = arrivalIndex - packetIndex;

    if (this.detectDiscontinuity(delay, arrivalIndex)) {
      this.origin = { timestamp, sampleIndex: arrivalIndex };
      return arrivalIndex;
    }
    // The next packet overwrites this one, which reduces the lead without losing speech.
    if (delay < -MAX_LEAD_SAMPLES && isSilent(packet)) {
      this.origin.sampleIndex -= packet.samples.length;
    }
    return packetIndex;
  }

  private detectDiscontinuity(delay: number, arrivalIndex: number): boolean {
    if (delay <= MAX_JITTER_SAMPLES) {
      this.burstStartIndex = null;
      return delay < -MAX_JITTER_SAMPLES;
    }
    this.burstStartIndex ??= arrivalIndex;
    return delay > MAX_DELAY_SAMPLES || arrivalIndex - this.burstStartIndex > MAX_BURST_SAMPLES;
  }
}
