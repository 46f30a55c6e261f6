import { readFile } from 'node:fs/promises';

import { MAX_NOTICE_DURATION_MS } from './settings';

/** The gateway ends every call whose notice has no audio. */
const MIN_NOTICE_DURATION_MS = 1;

const CHUNK_HEADER_SIZE = 8;
/** The size of the shortest fmt chunk, and an offset in it. Both include its header. */
const FORMAT_CHUNK_SIZE = 24;
const BYTE_RATE_OFFSET = 16;

/**
 * Returns null when `content` is not a WAV file. The declared size is ignored, because a streaming
 * synthesizer writes a placeholder.
 */
function getWavDurationMs(content: Buffer): number | null {
  const formatOffset = content.indexOf('fmt ');
  const dataOffset = content.indexOf('data', formatOffset + FORMAT_CHUNK_SIZE);
  if (content.toString('latin1', 8, 12) !== 'WAVE' || formatOffset < 0 || dataOffset < 0) {
    return null;
  }
  const dataSize = content.length - dataOffset - CHUNK_HEADER_SIZE;
  return Math.round((dataSize / content.readUInt32LE(formatOffset + BYTE_RATE_OFFSET)) * 1000);
}

/** Returns the content of a recording notice, or throws when the gateway cannot use it. */
export async function readNotice(filePath: string): Promise<Buffer> {
  const content = await readFile(filePath);
  const durationMs = getWavDurationMs(content);
  if (durationMs === null) throw new Error(`The recording notice ${filePath} is not a WAV file`);
  if (durationMs >= MIN_NOTICE_DURATION_MS && durationMs <= MAX_NOTICE_DURATION_MS) return content;
  throw new Error(
    `The recording notice ${filePath} must last from ${MIN_NOTICE_DURATION_MS} to ${MAX_NOTICE_DURATION_MS} ms, received ${durationMs}`,
  );
}
