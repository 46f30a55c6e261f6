import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createTone } from '../../../../../tests/support/audioSignals';
import { buildPcap, buildRtpPacket, PACKET_SAMPLE_COUNT } from '../../../../../tests/support/pcap';
import { decodeAlaw, decodeMulaw } from '../g711';
import { InvalidAudioError } from '../InvalidAudioError';
import { decodePcap } from './decodePcap';

const START_MS = 1_800_000_000_000;
const ORGANIZATION = 0;
const REMOTE = 1;

/** Returns a sample value that identifies a packet, is not 0 and survives A-law unchanged. */
function getLevel(index: number) {
  return decodeAlaw(Uint8Array.of(index))[0];
}

/** Returns the packet for the 20 ms that start `index * 20` ms into the call. */
function buildPacket(index: number, { channel = REMOTE, delayMs = 0, ...rtpFields } = {}) {
  const samples = new Int16Array(PACKET_SAMPLE_COUNT).fill(getLevel(index));
  return {
    receivedAtMs: START_MS + index * 20 + delayMs,
    destinationPort: channel,
    payload: buildRtpPacket({ index, samples, ...rtpFields }),
  };
}

async function* splitBytes(bytes: Buffer, chunkLength = 4096) {
  for (let offset = 0; offset < bytes.length; offset += chunkLength) {
    yield bytes.subarray(offset, offset + chunkLength);
  }
}

/** Returns, per channel, the level of every 20 ms that is not silent, by its index. */
async function decodeLevels(bytes: Buffer, { audioStartsAtMs, chunkLength } = {}) {
  const channels = [[], []];
  for await (const blocks of decodePcap(splitBytes(bytes, chunkLength), audioStartsAtMs)) {
    blocks.forEach((block, channel) => channels[channel].push(...block.samples));
  }
  return channels.map((samples) =>
    Object.fromEntries(
      samples.flatMap((sample, index) =>
        sample === 0 ? [] : [[Math.floor(index / PACKET_SAMPLE_COUNT), sample]],
      ),
    ),
  );
}

function listIndexes(length: number) {
  return Array.from({ length }, (_, index) => index);
}

function getExpectedLevels(...indexes: number[]) {
  return Object.fromEntries(indexes.map((index) => [index, getLevel(index)]));
}

test('aligns the two parties by arrival time, whatever their RTP timestamps', async () => {
  const pcap = buildPcap([
    buildPacket(0, { channel: ORGANIZATION, timestamp: 5_000_000 }),
    buildPacket(30, { timestamp: 77 }),
  ]);

  expect(await decodeLevels(pcap)).toEqual([getExpectedLevels(0), getExpectedLevels(30)]);
});

test('restores the audio despite loss, duplicates, jitter and reordering', async () => {
  const arrival = fc.record({ index: fc.nat(250), delayMs: fc.nat(1500) });

  await fc.assert(
    fc.asyncProperty(
      fc.array(arrival, { size: 'medium' }),
      fc.integer({ min: 1, max: 500 }),
      async (arrivals, chunkLength) => {
        const packets = [{ index: 0, delayMs: 0 }, ...arrivals]
          .map(({ index, delayMs }) => buildPacket(index, { delayMs }))
          .toSorted((left, right) => left.receivedAtMs - right.receivedAtMs);

        const [, remote] = await decodeLevels(buildPcap(packets), { chunkLength });

        expect(remote).toEqual(getExpectedLevels(0, ...arrivals.map(({ index }) => index)));
      },
    ),
    { seed: 1, numRuns: 30 },
  );
});

test.each([
  ['a changed SSRC', {}, { ssrc: 2, timestamp: 8000 }],
  ['a timestamp jump', {}, { timestamp: 900_000_000 }],
  ['a timestamp that wraps around', { timestamp: 2 ** 32 - 160 }, { timestamp: 0, delayMs: 300 }],
])('continues without a gap after %s', async (_name, firstFields, secondFields) => {
  const pcap = buildPcap([buildPacket(0, firstFields), buildPacket(1, secondFields)]);

  expect(await decodeLevels(pcap)).toEqual([{}, getExpectedLevels(0, 1)]);
});

test('keeps all audio that arrives in a burst after a network stall of 5 seconds', async () => {
  const indexes = listIndexes(300);
  const packets = indexes.map((index) =>
    buildPacket(index, { delayMs: index === 0 ? 0 : Math.max(0, 5000 - index * 19) }),
  );

  const [, remote] = await decodeLevels(buildPcap(packets));

  expect(remote).toEqual(getExpectedLevels(...indexes));
});

test('realigns a party whose first packets were delayed, once it is silent', async () => {
  const samples = new Int16Array(PACKET_SAMPLE_COUNT);
  const silence = listIndexes(100).map((index) =>
    buildPacket(index, { samples, delayMs: Math.max(0, 1500 - index * 20) }),
  );
  const pcap = buildPcap([...silence, buildPacket(100)]);

  const [, remote] = await decodeLevels(pcap, { audioStartsAtMs: START_MS });

  const lastIndex = Number(Object.keys(remote).at(-1));
  expect((lastIndex - 100) * 20).toBeLessThanOrEqual(100);
});

test('drops no speech of a party whose first packets were delayed', async () => {
  const { samples } = createTone(20, 1000);
  const speech = listIndexes(100).map((index) =>
    buildPacket(index, { samples, delayMs: Math.max(0, 1500 - index * 20) }),
  );

  const [, remote] = await decodeLevels(buildPcap(speech));

  expect(Object.keys(remote)).toHaveLength(100);
});

test('realigns a party whose timestamps stood still for 5 seconds', async () => {
  const laterPackets = listIndexes(150).map((index) =>
    buildPacket(251 + index, { timestamp: (1 + index) * PACKET_SAMPLE_COUNT }),
  );

  const [, remote] = await decodeLevels(buildPcap([buildPacket(0), ...laterPackets]));

  expect(remote).toMatchObject(getExpectedLevels(400));
});

test('discards the audio before audioStartsAtMs, also when it arrives later', async () => {
  const pcap = buildPcap([buildPacket(0), buildPacket(100), buildPacket(99, { delayMs: 60 })]);

  const [, remote] = await decodeLevels(pcap, { audioStartsAtMs: START_MS + 2000 });

  expect(remote).toEqual({ 0: getLevel(100) });
});

test('yields no block when all audio precedes audioStartsAtMs', async () => {
  const blocks = decodePcap(splitBytes(buildPcap([buildPacket(0)])), START_MS + 2000);

  expect(await blocks[Symbol.asyncIterator]().next()).toMatchObject({ done: true });
});

test('decodes PCMU', async () => {
  const [, remote] = await decodeLevels(buildPcap([buildPacket(0, { payloadType: 0 })]));

  expect(remote).toEqual({ 0: decodeMulaw(Uint8Array.of(0))[0] });
});

test('ignores DTMF, comfort noise and RTCP', async () => {
  const otherPackets = [101, 13, 200].map((payloadType) => buildPacket(1, { payloadType }));

  const [, remote] = await decodeLevels(buildPcap([buildPacket(0), ...otherPackets]));

  expect(remote).toEqual(getExpectedLevels(0));
});

test('skips the CSRC list, the header extension and the padding', async () => {
  const packet = buildPacket(0);
  const payload = Buffer.concat([
    Buffer.of(0b10_1_1_0001),
    packet.payload.subarray(1, 12),
    Buffer.from('00000002' + 'bede0001' + '10ff0000', 'hex'),
    packet.payload.subarray(12),
    Buffer.of(9, 9, 3),
  ]);

  expect(await decodeLevels(buildPcap([{ ...packet, payload }]))).toEqual([
    {},
    getExpectedLevels(0),
  ]);
});

test('keeps the audio before a truncated last record', async () => {
  const pcap = buildPcap([buildPacket(0), buildPacket(1)]).subarray(0, -50);

  expect(await decodeLevels(pcap)).toEqual([{}, getExpectedLevels(0)]);
});

test.each([0x00, 0xff])('keeps the audio before a tail of bytes with value %i', async (value) => {
  const pcap = Buffer.concat([buildPcap([buildPacket(0)]), Buffer.alloc(8192, value)]);

  expect(await decodeLevels(pcap)).toEqual([{}, getExpectedLevels(0)]);
});

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['another file format', Buffer.from('RIFF....WAVEfmt ........')],
  ['an impossible packet length', Buffer.concat([buildPcap([]), Buffer.alloc(16, 0xff)])],
  ['a capture without channel labels', buildPcap([buildPacket(0, { channel: 10_000 })])],
])('rejects %s', async (_name, bytes) => {
  await expect(decodeLevels(bytes)).rejects.toThrow(InvalidAudioError);
});

test('tolerates any payload after a valid RTP version and payload type', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.nat(63),
      fc.uint8Array({ maxLength: 90, size: 'max' }),
      async (flags, rest) => {
        const payload = Buffer.from([0x80 + flags, 8, ...rest]);
        const pcap = buildPcap([
          { ...buildPacket(0), payload },
          buildPacket(0, { channel: ORGANIZATION }),
        ]);

        const [organization] = await decodeLevels(pcap);

        expect(organization).toEqual(getExpectedLevels(0));
      },
    ),
    { seed: 1 },
  );
});
