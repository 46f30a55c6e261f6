import { encodeAlaw } from '@callega/functions/src/audio/g711';

export const PACKET_SAMPLE_COUNT = 160;

interface RtpFields {
  /** The position in the stream, which sets the sequence number and the default timestamp. */
  index: number;
  samples: Int16Array;
  ssrc?: number;
  timestamp?: number;
  payloadType?: number;
}

export interface CapturedPacket {
  receivedAtMs: number;
  destinationPort: number;
  payload: Buffer;
}

export function buildRtpPacket(fields: RtpFields) {
  const { index, ssrc = 1, timestamp = index * PACKET_SAMPLE_COUNT, payloadType = 8 } = fields;
  const header = Buffer.alloc(12);
  header.writeUInt16BE(0x8000 + payloadType, 0);
  header.writeUInt16BE(index % 2 ** 16, 2);
  header.writeUInt32BE(timestamp >>> 0, 4);
  header.writeUInt32BE(ssrc, 8);
  return Buffer.concat([header, encodeAlaw(fields.samples)]);
}

/** Every packet that buildPcap writes comes from this IPv4 address. */
export const SOURCE_ADDRESS = Buffer.from([198, 51, 100, 7]);

function buildRecord({ receivedAtMs, destinationPort, payload }: CapturedPacket) {
  const ipAndUdpHeaders = Buffer.alloc(28);
  ipAndUdpHeaders.set(SOURCE_ADDRESS, 12);
  ipAndUdpHeaders.writeUInt16BE(destinationPort, 22);
  const packet = Buffer.concat([ipAndUdpHeaders, payload]);
  const time = [Math.floor(receivedAtMs / 1000), (receivedAtMs % 1000) * 1000];
  const header = Uint32Array.from([...time, packet.length, packet.length]);
  return Buffer.concat([Buffer.from(header.buffer), packet]);
}

/** Returns a capture in the format that rtpengine records. */
export function buildPcap(packets: CapturedPacket[]) {
  const fileHeader = Buffer.from('d4c3b2a1020004000000000000000000ffff000065000000', 'hex');
  return Buffer.concat([fileHeader, ...packets.map(buildRecord)]);
}
