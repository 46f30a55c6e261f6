import { InvalidAudioError } from '../InvalidAudioError';

/** A little-endian pcap file with microsecond timestamps. */
const MAGIC_NUMBER = 0xa1b2c3d4;
const LINK_TYPE_RAW_IP = 101;
const FILE_HEADER_LENGTH = 24;
const RECORD_HEADER_LENGTH = 16;
const IPV4_HEADER_LENGTH = 20;
const UDP_HEADER_LENGTH = 8;
const MIN_PACKET_LENGTH = IPV4_HEADER_LENGTH + UDP_HEADER_LENGTH;
const MAX_PACKET_LENGTH = 65_535;

interface Datagram {
  /** Unix time. */
  receivedAtMs: number;
  destinationPort: number;
  payload: Buffer;
}

function validateFileHeader(header: Buffer): void {
  const magicNumber = header.readUInt32LE(0);
  if (magicNumber !== MAGIC_NUMBER) {
    throw new InvalidAudioError(`Unknown pcap magic number 0x${magicNumber.toString(16)}`);
  }
  const linkType = header.readUInt32LE(20);
  if (linkType !== LINK_TYPE_RAW_IP) {
    throw new InvalidAudioError(`pcap link type must be ${LINK_TYPE_RAW_IP}, received ${linkType}`);
  }
}

function parseRecord(record: Buffer): Datagram {
  const udpOffset = RECORD_HEADER_LENGTH + IPV4_HEADER_LENGTH;
  return {
    receivedAtMs: record.readUInt32LE(0) * 1000 + record.readUInt32LE(4) / 1000,
    destinationPort: record.readUInt16BE(udpOffset + 2),
    payload: record.subarray(udpOffset + UDP_HEADER_LENGTH),
  };
}

/**
 * Streams a pcap of UDP over IPv4. It ends at the first incomplete or corrupt record, because a full
 * disk truncates a capture and a power failure can fill its end with zeros.
 */
export async function* readDatagrams(bytes: AsyncIterable<Uint8Array>): AsyncIterable<Datagram> {
  let buffer = Buffer.alloc(0);
  let hasFileHeader = false;
  let hasValidRecord = false;
  for await (const chunk of bytes) {
    buffer = Buffer.concat([buffer, chunk]);
    if (!hasFileHeader) {
      if (buffer.length < FILE_HEADER_LENGTH) continue;
      validateFileHeader(buffer);
      hasFileHeader = true;
      buffer = buffer.subarray(FILE_HEADER_LENGTH);
    }
    while (buffer.length >= RECORD_HEADER_LENGTH) {
      const packetLength = buffer.readUInt32LE(8);
      if (packetLength < MIN_PACKET_LENGTH || packetLength > MAX_PACKET_LENGTH) {
        if (hasValidRecord) return;
        throw new InvalidAudioError(
          `pcap packet length must be ${MIN_PACKET_LENGTH} to ${MAX_PACKET_LENGTH}, received ${packetLength}`,
        );
      }
      const recordLength = RECORD_HEADER_LENGTH + packetLength;
      if (buffer.length < recordLength) break;
      yield parseRecord(buffer.subarray(0, recordLength));
      hasValidRecord = true;
      buffer = buffer.subarray(recordLength);
    }
  }
  if (!hasFileHeader) {
    throw new InvalidAudioError(`pcap ends inside its file header, after ${buffer.length} bytes`);
  }
}
