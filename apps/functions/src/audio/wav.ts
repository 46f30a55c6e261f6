import { InvalidAudioError } from './InvalidAudioError';
import type { AudioBlock, PcmAudio } from './PcmAudio';
import { assertRecordingDuration } from './RecordingTooLongError';
import { encodeWavHeader, parseWavHeader, type WavFormat, type WavHeader } from './wavHeader';

/** Bounds the metadata that is buffered before the samples begin. */
const MAX_HEADER_SIZE = 4 * 1024 * 1024;

function createMissingDataError(byteCount: number): InvalidAudioError {
  return new InvalidAudioError(`No WAV data chunk was found in ${byteCount} bytes`);
}

function decodeChannel(data: Uint8Array, format: WavFormat, channelIndex: number): PcmAudio {
  const { sampleRate, bytesPerSample, bytesPerFrame, readSample } = format;
  const view = new DataView(data.buffer, data.byteOffset, data.length);
  const samples = new Int16Array(Math.floor(data.length / bytesPerFrame));
  for (let index = 0; index < samples.length; index += 1) {
    samples[index] = readSample(view, index * bytesPerFrame + channelIndex * bytesPerSample);
  }
  return { sampleRate, samples };
}

/** Ignores an incomplete frame at the end of `data`. */
function decodeFrames(data: Uint8Array, format: WavFormat): AudioBlock {
  const block: AudioBlock = [decodeChannel(data, format, 0)];
  if (format.channelCount === 2) block.push(decodeChannel(data, format, 1));
  return block;
}

function getDeclaredDurationMs({ dataSize, bytesPerFrame, sampleRate }: WavHeader): number {
  return ((dataSize ?? 0) / bytesPerFrame / sampleRate) * 1000;
}

/** Returns one PcmAudio per channel. A truncated file gives the samples that it holds. */
export function decodeWav(bytes: Uint8Array): AudioBlock {
  const header = parseWavHeader(bytes);
  if (header === null) throw createMissingDataError(bytes.length);
  const dataEnd = header.dataOffset + (header.dataSize ?? Infinity);
  return decodeFrames(bytes.subarray(header.dataOffset, dataEnd), header);
}

/** Decodes like decodeWav, holding only one part of `parts` in memory at a time. */
export async function* decodeWavStream(
  parts: AsyncIterable<Uint8Array>,
): AsyncIterable<AudioBlock> {
  let header: WavHeader | null = null;
  let pendingBytes = Buffer.alloc(0);
  let remainingSize = Infinity;
  for await (const part of parts) {
    pendingBytes = Buffer.concat([pendingBytes, part]);
    if (header === null) {
      header = parseWavHeader(pendingBytes);
      if (header === null && pendingBytes.length > MAX_HEADER_SIZE) break;
      if (header === null) continue;
      assertRecordingDuration(getDeclaredDurationMs(header));
      pendingBytes = pendingBytes.subarray(header.dataOffset);
      remainingSize = header.dataSize ?? Infinity;
    }
    const block = decodeFrames(pendingBytes.subarray(0, remainingSize), header);
    const decodedSize = block[0].samples.length * header.bytesPerFrame;
    pendingBytes = pendingBytes.subarray(decodedSize);
    remainingSize -= decodedSize;
    yield block;
    if (remainingSize < header.bytesPerFrame) return;
  }
  if (header === null) throw createMissingDataError(pendingBytes.length);
}

/** Returns a 16-bit PCM file. A shorter channel is padded with silence. */
export function encodeWav(channels: PcmAudio[]): Uint8Array<ArrayBuffer> {
  const sampleRates = [...new Set(channels.map((channel) => channel.sampleRate))];
  const [sampleRate] = sampleRates;
  if (sampleRate === undefined || sampleRates.length > 1) {
    throw new RangeError(`channels must share one sampleRate, received [${sampleRates.join()}]`);
  }
  const frameCount = Math.max(...channels.map((channel) => channel.samples.length));
  const interleaved = new Int16Array(frameCount * channels.length);
  channels.forEach(({ samples }, channelIndex) => {
    for (let index = 0; index < samples.length; index += 1) {
      interleaved[index * channels.length + channelIndex] = samples[index] ?? 0;
    }
  });
  const header = encodeWavHeader(channels.length, sampleRate, frameCount);
  return Buffer.concat([header, new Uint8Array(interleaved.buffer)]);
}
