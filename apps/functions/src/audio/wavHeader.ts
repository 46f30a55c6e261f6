import { decodeAlawSample, decodeMulawSample } from './g711';
import { InvalidAudioError } from './InvalidAudioError';
import { clampSample, FULL_SCALE } from './PcmAudio';

/** Returns the sample at byte `offset` as a 16-bit value. */
type SampleReader = (view: DataView, offset: number) => number;

export interface WavFormat {
  channelCount: number;
  sampleRate: number;
  bytesPerSample: number;
  /** The size of one sample of every channel. */
  bytesPerFrame: number;
  readSample: SampleReader;
}

export interface WavHeader extends WavFormat {
  dataOffset: number;
  /** Null when the writer did not know the size, so that the data ends with the file. */
  dataSize: number | null;
}

const RIFF_HEADER_SIZE = 12;
const CHUNK_HEADER_SIZE = 8;
const FORMAT_SIZE = 16;
const EXTENSIBLE_FORMAT_SIZE = 40;
const SUBFORMAT_OFFSET = 24;
/** Writers that cannot seek declare a size of 0, or one just below 2 GiB or 4 GiB. */
const MIN_PLACEHOLDER_SIZE = 0x7fff_0000;
const MIN_SAMPLE_RATE = 8000;
const MAX_SAMPLE_RATE = 48_000;

const FORMAT_TAGS = { pcm: 1, float: 3, alaw: 6, mulaw: 7, extensible: 0xfffe };

/** By format tag, then by bit depth. Wider integers are read from their two highest bytes. */
const SAMPLE_READERS: Record<number, Record<number, SampleReader>> = {
  [FORMAT_TAGS.pcm]: {
    8: (view, offset) => (view.getUint8(offset) - 128) << 8,
    16: (view, offset) => view.getInt16(offset, true),
    24: (view, offset) => view.getInt16(offset + 1, true),
    32: (view, offset) => view.getInt16(offset + 2, true),
  },
  [FORMAT_TAGS.float]: {
    32: (view, offset) => clampSample(view.getFloat32(offset, true) * FULL_SCALE),
    64: (view, offset) => clampSample(view.getFloat64(offset, true) * FULL_SCALE),
  },
  [FORMAT_TAGS.alaw]: { 8: (view, offset) => decodeAlawSample(view.getUint8(offset)) },
  [FORMAT_TAGS.mulaw]: { 8: (view, offset) => decodeMulawSample(view.getUint8(offset)) },
};

function readFormatTag(chunk: Buffer): number {
  const formatTag = chunk.readUInt16LE(0);
  const isExtensible =
    formatTag === FORMAT_TAGS.extensible && chunk.length >= EXTENSIBLE_FORMAT_SIZE;
  return isExtensible ? chunk.readUInt16LE(SUBFORMAT_OFFSET) : formatTag;
}

function parseFormat(chunk: Buffer | null): WavFormat {
  if (chunk === null || chunk.length < FORMAT_SIZE) {
    throw new InvalidAudioError('The WAV data chunk must follow a complete fmt chunk');
  }
  const formatTag = readFormatTag(chunk);
  const channelCount = chunk.readUInt16LE(2);
  const sampleRate = chunk.readUInt32LE(4);
  const blockAlign = chunk.readUInt16LE(12);
  const bitDepth = chunk.readUInt16LE(14);
  const readSample = SAMPLE_READERS[formatTag]?.[bitDepth];
  if (readSample === undefined) {
    throw new InvalidAudioError(`Unsupported WAV formatTag ${formatTag} with bitDepth ${bitDepth}`);
  }
  if (channelCount !== 1 && channelCount !== 2) {
    throw new InvalidAudioError(`channelCount must be 1 or 2, received ${channelCount}`);
  }
  if (sampleRate < MIN_SAMPLE_RATE || sampleRate > MAX_SAMPLE_RATE) {
    throw new InvalidAudioError(
      `sampleRate must be from ${MIN_SAMPLE_RATE} to ${MAX_SAMPLE_RATE}, received ${sampleRate}`,
    );
  }
  const bytesPerSample = bitDepth / 8;
  const bytesPerFrame = bytesPerSample * channelCount;
  // Samples that are padded beyond bitDepth would decode as noise, and so as a call without speech.
  if (blockAlign > bytesPerFrame) {
    throw new InvalidAudioError(
      `blockAlign must be at most ${bytesPerFrame}, received ${blockAlign}`,
    );
  }
  return { channelCount, sampleRate, bytesPerSample, bytesPerFrame, readSample };
}

/** Parses the start of a WAV file. Returns null when `bytes` ends before the samples begin. */
export function parseWavHeader(bytes: Uint8Array): WavHeader | null {
  if (bytes.length < RIFF_HEADER_SIZE) return null;
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  if (buffer.toString('latin1', 0, 4) !== 'RIFF' || buffer.toString('latin1', 8, 12) !== 'WAVE') {
    throw new InvalidAudioError('The file does not start with a RIFF WAVE header');
  }

  let formatChunk: Buffer | null = null;
  let offset = RIFF_HEADER_SIZE;
  while (offset + CHUNK_HEADER_SIZE <= buffer.length) {
    const chunkId = buffer.toString('latin1', offset, offset + 4);
    const size = buffer.readUInt32LE(offset + 4);
    offset += CHUNK_HEADER_SIZE;
    if (chunkId === 'data') {
      const dataSize = size === 0 || size >= MIN_PLACEHOLDER_SIZE ? null : size;
      return { ...parseFormat(formatChunk), dataOffset: offset, dataSize };
    }
    if (chunkId === 'fmt ') formatChunk = buffer.subarray(offset, offset + size);
    // A chunk of odd size is followed by a padding byte.
    offset += size + (size % 2);
  }
  return null;
}

/** Returns the header of a 16-bit PCM file with `frameCount` samples in each channel. */
export function encodeWavHeader(
  channelCount: number,
  sampleRate: number,
  frameCount: number,
): Buffer {
  const bytesPerFrame = channelCount * Int16Array.BYTES_PER_ELEMENT;
  const dataSize = frameCount * bytesPerFrame;
  const header = Buffer.alloc(RIFF_HEADER_SIZE + FORMAT_SIZE + 2 * CHUNK_HEADER_SIZE);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - CHUNK_HEADER_SIZE + dataSize, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(FORMAT_SIZE, 16);
  header.writeUInt16LE(FORMAT_TAGS.pcm, 20);
  header.writeUInt16LE(channelCount, 22);
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(sampleRate * bytesPerFrame, 28);
  header.writeUInt16LE(bytesPerFrame, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataSize, 40);
  return header;
}
