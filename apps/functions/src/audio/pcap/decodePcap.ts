import { InvalidAudioError } from '../InvalidAudioError';
import type { PcmAudio } from '../PcmAudio';
import { ChannelTimeline } from './ChannelTimeline';
import { decodeRtpPacket, SAMPLE_RATE } from './decodeRtpPacket';
import { readDatagrams } from './readDatagrams';
import { MAX_DELAY_SAMPLES } from './RtpClock';

/**
 * Decodes a gateway recording to consecutive, equally long blocks of [organization's side, remote
 * party]. The gateway has set each packet's UDP destination port to its channel index. Audio
 * starts at `audioStartsAtMs` (Unix time), or else at the first packet.
 */
export async function* decodePcap(
  bytes: AsyncIterable<Uint8Array>,
  audioStartsAtMs?: number,
): AsyncIterable<[PcmAudio, PcmAudio]> {
  const organization = new ChannelTimeline();
  const remote = new ChannelTimeline();
  const channels = [organization, remote];
  let startsAtMs = audioStartsAtMs;

  for await (const { receivedAtMs, destinationPort, payload } of readDatagrams(bytes)) {
    const packet = decodeRtpPacket(payload);
    const channel = channels[destinationPort];
    if (!channel) {
      throw new InvalidAudioError(`pcap channel index must be 0 or 1, received ${destinationPort}`);
    }
    if (!packet) continue;
    startsAtMs ??= receivedAtMs;
    const arrivalIndex = Math.round(((receivedAtMs - startsAtMs) * SAMPLE_RATE) / 1000);
    channel.writePacket(packet, arrivalIndex);
    while (channel.hasBlockBefore(arrivalIndex - MAX_DELAY_SAMPLES)) {
      yield [organization.readBlock(), remote.readBlock()];
    }
  }
  while (channels.some((channel) => channel.readIndex < channel.endIndex)) {
    yield [organization.readBlock(), remote.readBlock()];
  }
}
