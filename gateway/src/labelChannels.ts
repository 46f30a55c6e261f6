const FILE_HEADER_LENGTH = 24;
const RECORD_HEADER_LENGTH = 16;

// Offsets within a pcap record that holds a UDP datagram over IPv4.
const PACKET_LENGTH_OFFSET = 8;
const SOURCE_ADDRESS_OFFSET = 28;
const DESTINATION_PORT_OFFSET = 38;
const PAYLOAD_OFFSET = 44;

const ORGANIZATION_CHANNEL = 0;
const REMOTE_CHANNEL = 1;

/**
 * Modifies an rtpengine recording in place: each packet's destination port becomes its channel
 * index, and the parties' IP addresses are erased, so that they never reach the recording store.
 */
export function labelChannels(pcap: Buffer, memberPorts: Set<number>): void {
  let record = pcap.subarray(FILE_HEADER_LENGTH);
  while (record.length >= PAYLOAD_OFFSET) {
    const isFromMember = memberPorts.has(record.readUInt16BE(DESTINATION_PORT_OFFSET));
    const channelIndex = isFromMember ? ORGANIZATION_CHANNEL : REMOTE_CHANNEL;
    record.fill(0, SOURCE_ADDRESS_OFFSET, DESTINATION_PORT_OFFSET);
    record.writeUInt16BE(channelIndex, DESTINATION_PORT_OFFSET);
    record = record.subarray(RECORD_HEADER_LENGTH + record.readUInt32LE(PACKET_LENGTH_OFFSET));
  }
}
