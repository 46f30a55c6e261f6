import { decodeAlaw, decodeMulaw } from '../g711';

/** The rate of G.711, and of its RTP timestamps. */
export const SAMPLE_RATE = 8000;

const RTP_VERSION = 2;
const FIXED_HEADER_LENGTH = 12;
const WORD_LENGTH = 4;
const PADDING_BIT = 0x20;
const EXTENSION_BIT = 0x10;
const CSRC_COUNT_MASK = 0x0f;
const PAYLOAD_TYPE_MASK = 0x7f;

/** The static payload types of RFC 3551. */
const DECODERS_BY_PAYLOAD_TYPE = new Map([
  [0, decodeMulaw],
  [8, decodeAlaw],
]);

export interface AudioPacket {
  ssrc: number;
  timestamp: number;
  samples: Int16Array;
}

function getPayload(packet: Buffer): Buffer {
  const flags = packet.readUInt8(0);
  let payload = packet.subarray(FIXED_HEADER_LENGTH + (flags & CSRC_COUNT_MASK) * WORD_LENGTH);
  if (flags & EXTENSION_BIT && payload.length >= WORD_LENGTH) {
    payload = payload.subarray((1 + payload.readUInt16BE(2)) * WORD_LENGTH);
  }
  return flags & PADDING_BIT ? payload.subarray(0, -packet.readUInt8(packet.length - 1)) : payload;
}

/** Returns null for anything but G.711 audio, such as RTCP, DTMF and comfort noise. */
export function decodeRtpPacket(packet: Buffer): AudioPacket | null {
  if (packet.length < FIXED_HEADER_LENGTH || packet.readUInt8(0) >> 6 !== RTP_VERSION) return null;
  const decodePayload = DECODERS_BY_PAYLOAD_TYPE.get(packet.readUInt8(1) & PAYLOAD_TYPE_MASK);
  if (!decodePayload) return null;
  return {
    ssrc: packet.readUInt32BE(8),
    timestamp: packet.readUInt32BE(4),
    samples: decodePayload(getPayload(packet)),
  };
}
